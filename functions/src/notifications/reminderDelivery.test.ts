import {DAY_MS, HOUR_MS, MINUTE_MS} from '@havali/domain';
import {
  FOLLOW_UP_INPUT,
  listReceived,
  runWithConfirmedFollowUp,
} from '../../../test/reminders/scenarios';
import {runSimulation} from '../../../test/reminders/Simulation';
import {CUSTOMER, PROVIDER, REMINDER_TIME} from '../../../test/support/followUpContext';

jest.mock('firebase-functions/logger');

const REMINDER_ALERT = '9:00 Job reminder';
const REMINDER_SMS = '9:02 Havali reminder: You have a job on 10 Jan at 10:00.';

describe('acceptance 6 with both apps closed', () => {
  it.each([
    ['android', REMINDER_ALERT],
    ['ios', REMINDER_SMS],
  ])('reminds each party once on %s', (platform, expectedReminder) =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone, providerPhone}) => {
      await simulation.closeApps();

      await simulation.runMinutes(REMINDER_TIME - MINUTE_MS, 6);

      expect(listReceived(simulation, customerPhone)).toEqual([expectedReminder]);
      expect(listReceived(simulation, providerPhone)).toEqual([expectedReminder]);
    }, platform),
  );

  it('alerts a customer whose app closed before the confirmation', () =>
    runSimulation(async simulation => {
      const phone = await simulation.addPhone(CUSTOMER.userId);
      await simulation.callFunction(CUSTOMER, 'createFollowUp', FOLLOW_UP_INPUT);
      await simulation.closeApps();
      await simulation.callFunction(PROVIDER, 'confirmFollowUp', FOLLOW_UP_INPUT);

      await simulation.runMinute(REMINDER_TIME);

      expect(listReceived(simulation, phone)).toContain(REMINDER_ALERT);
    }));
});

describe('a change while the other app is closed', () => {
  it.each([
    [
      'cancelFollowUp',
      {},
      ['12:05 Havali: The job on 10 Jan at 10:00 was cancelled by the customer.'],
    ],
    [
      'editFollowUp',
      {scheduledAt: FOLLOW_UP_INPUT.scheduledAt + DAY_MS},
      ['12:05 Havali: The customer moved the job on 10 Jan at 10:00 to 11 Jan at 10:00.'],
    ],
    [
      'editFollowUp',
      {note: 'Third bell'},
      [REMINDER_ALERT, '12:05 Havali: The job on 10 Jan at 10:00 was edited by the customer.'],
    ],
  ])('by %s with %j delivers only %j', (name, changes, expectedReceived) =>
    runWithConfirmedFollowUp(async ({simulation, providerPhone}) => {
      await simulation.closeApps();

      await simulation.callFunction(CUSTOMER, name, {...FOLLOW_UP_INPUT, ...changes});
      await simulation.runMinute(simulation.now + 5 * MINUTE_MS);
      await simulation.runMinutes(REMINDER_TIME, 3);

      expect(listReceived(simulation, providerPhone)).toEqual(expectedReceived);
    }),
  );

  it('moves the alarm when the old one fires', () =>
    runWithConfirmedFollowUp(async ({simulation, providerPhone}) => {
      await simulation.closeApps();
      const scheduledAt = FOLLOW_UP_INPUT.scheduledAt + DAY_MS;
      await simulation.callFunction(CUSTOMER, 'editFollowUp', {...FOLLOW_UP_INPUT, scheduledAt});

      await simulation.runMinute(REMINDER_TIME);

      expect(providerPhone.state.alarms).toMatchObject([{at: REMINDER_TIME + DAY_MS}]);
    }));
});

describe('a phone that cannot show the reminder', () => {
  it.each([
    ['notifications are blocked', {notificationPermission: 'blocked'}],
    ['it is offline', {isOnline: false}],
    ['the alarm is dropped', {alarms: []}],
  ])('leaves it to the SMS when %s', (_title, deviceState) =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      await simulation.closeApps();
      customerPhone.updateDevice(deviceState);

      await simulation.runMinutes(REMINDER_TIME, 3);

      expect(listReceived(simulation, customerPhone)).toEqual([REMINDER_SMS]);
    }),
  );

  it('leaves it to the SMS after signing out offline', () =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      customerPhone.updateDevice({isOnline: false});
      await customerPhone.signOut();

      await simulation.runMinutes(REMINDER_TIME, 3);

      expect(listReceived(simulation, customerPhone)).toEqual([REMINDER_SMS]);
    }));

  it('does not repeat the SMS when its alarm fires late', () =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      await simulation.closeApps();
      customerPhone.alarmDelayMs = 4 * MINUTE_MS;

      await simulation.runMinutes(REMINDER_TIME, 5);

      expect(listReceived(simulation, customerPhone)).toEqual([REMINDER_SMS]);
    }));

  it('says silently that it could not check, and links to the follow-up', () =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      await simulation.updateDevice(customerPhone, {isAppOpen: false, isOnline: false});

      await simulation.runMinute(REMINDER_TIME);

      expect(customerPhone.state.notifications).toMatchObject([
        {
          title: 'We could not check your jobs',
          url: 'havali://follow-up/follow-up-1',
          isSilent: true,
        },
      ]);
    }));

  it('does not show it from memory when permission returns offline', () =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      customerPhone.changeSystemSettings({notificationPermission: 'blocked'});
      await simulation.runMinute(REMINDER_TIME);
      customerPhone.updateDevice({isOnline: false});
      await simulation.callFunction(PROVIDER, 'cancelFollowUp', FOLLOW_UP_INPUT);

      customerPhone.changeSystemSettings({notificationPermission: 'granted'});
      await simulation.waitUntilIdle();

      expect(customerPhone.alerts).toEqual([]);
    }));
});

describe.each([-HOUR_MS, 12 * HOUR_MS])('a phone whose clock is off by %i ms', clockErrorMs => {
  it('measures the server time', () =>
    runSimulation(async simulation => {
      const phone = await simulation.addPhone(PROVIDER.userId);

      phone.changeSystemSettings({clockErrorMs});
      await simulation.waitUntilIdle();

      expect(phone.runAction(phone.app.getServerTime)).toBe(simulation.now);
    }));

  it('keeps the server time across an offline restart', () =>
    runSimulation(async simulation => {
      const phone = await simulation.addPhone(PROVIDER.userId);
      phone.changeSystemSettings({clockErrorMs});
      await simulation.waitUntilIdle();
      await simulation.closeApps();

      await simulation.updateDevice(phone, {isOnline: false, isAppOpen: true});

      expect(phone.runAction(phone.app.getServerTime)).toBe(simulation.now);
    }));

  it('reminds on time with the app closed', () =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      customerPhone.changeSystemSettings({clockErrorMs});
      await simulation.waitUntilIdle();
      await simulation.closeApps();

      await simulation.runMinutes(REMINDER_TIME - MINUTE_MS, 4);

      expect(listReceived(simulation, customerPhone)).toEqual([REMINDER_ALERT]);
    }));

  it('shows a request before the offset is measured', () =>
    runSimulation(async simulation => {
      const phone = await simulation.addPhone(PROVIDER.userId);
      phone.clockErrorMs = clockErrorMs;
      const scheduledAt = simulation.now + 2 * HOUR_MS;

      await simulation.callFunction(CUSTOMER, 'createFollowUp', {...FOLLOW_UP_INPUT, scheduledAt});

      expect(listReceived(simulation, phone)).toEqual(['12:00 New job request']);
    }));
});

it('sets the alarm again when a clock change fires it early in a closed app', () =>
  runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
    await simulation.closeApps();
    customerPhone.changeSystemSettings({clockErrorMs: 12 * HOUR_MS});
    await simulation.runMinute(REMINDER_TIME - 12 * HOUR_MS);

    await simulation.runMinutes(REMINDER_TIME, 3);

    expect(listReceived(simulation, customerPhone)).toEqual([REMINDER_ALERT]);
  }));

describe('an acknowledgement that is lost', () => {
  it('is repeated on reconnection, without a second alert', () =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      customerPhone.losesNextAcknowledgement = true;
      await simulation.runMinute(REMINDER_TIME);

      await simulation.updateDevice(customerPhone, {isOnline: true});
      await simulation.runMinutes(simulation.now, 3);

      expect(listReceived(simulation, customerPhone)).toEqual([REMINDER_ALERT]);
    }));

  it('is not sent as the next account on the phone', () =>
    runWithConfirmedFollowUp(async ({simulation, customerPhone}) => {
      const {auth} = customerPhone.connection;
      // The account changes while the acknowledgement waits for its ID token.
      auth.currentUser.getIdToken = async () => customerPhone.signIn(PROVIDER.userId);

      await simulation.callFunction(PROVIDER, 'cancelFollowUp', FOLLOW_UP_INPUT);

      expect(customerPhone.connection.calls).not.toContainEqual({
        name: 'acknowledgeNotifications',
        userId: PROVIDER.userId,
      });
      expect(customerPhone.sync.outbox.store.getState().items).toContainEqual(
        expect.objectContaining({
          kind: 'notificationAcknowledgement',
          authorId: CUSTOMER.userId,
          failureCode: null,
        }),
      );
    }));
});
