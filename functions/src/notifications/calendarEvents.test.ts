import {DAY_MS} from '@havali/domain';
import {FOLLOW_UP_INPUT, runWithConfirmedFollowUp} from '../../../test/reminders/scenarios';
import {CUSTOMER, REMINDER_TIME, readFollowUp} from '../../../test/support/followUpContext';

async function addEvent(simulation, phone) {
  const followUp = await readFollowUp(simulation.context);
  await phone.runAction(() => phone.app.addCalendarEvent(phone.sync.services.calendar, followUp));
  await simulation.waitUntilIdle();
}

function listEventTimes(phone) {
  return Object.values(phone.state.calendarEvents).map(({startsAt}) => startsAt);
}

const MOVED_TIME = FOLLOW_UP_INPUT.scheduledAt + DAY_MS;

it('removes the event at sign-out, also offline', () =>
  runWithConfirmedFollowUp(async ({simulation, providerPhone}) => {
    await addEvent(simulation, providerPhone);
    providerPhone.updateDevice({isOnline: false});

    await providerPhone.signOut();
    await simulation.waitUntilIdle();

    expect(listEventTimes(providerPhone)).toEqual([]);
  }));

it.each(['granted', 'blocked'])(
  'leaves no event after a sign-out with calendar permission %s, a second addition and a cancellation',
  calendarPermission =>
    runWithConfirmedFollowUp(async ({simulation, providerPhone}) => {
      await addEvent(simulation, providerPhone);
      providerPhone.updateDevice({calendarPermission});
      await providerPhone.signOut();
      await simulation.waitUntilIdle();
      providerPhone.signIn();
      await simulation.updateDevice(providerPhone, {calendarPermission: 'granted'});
      await addEvent(simulation, providerPhone);

      await simulation.callFunction(CUSTOMER, 'cancelFollowUp', FOLLOW_UP_INPUT);

      expect(listEventTimes(providerPhone)).toEqual([]);
    }),
);

it.each([
  ['cancelFollowUp', []],
  ['editFollowUp', [MOVED_TIME]],
])('applies %s to the event when an alarm starts the closed app', (name, expectedTimes) =>
  runWithConfirmedFollowUp(async ({simulation, providerPhone}) => {
    await addEvent(simulation, providerPhone);
    await simulation.closeApps();
    await simulation.callFunction(CUSTOMER, name, {...FOLLOW_UP_INPUT, scheduledAt: MOVED_TIME});

    await simulation.runMinute(REMINDER_TIME);

    expect(listEventTimes(providerPhone)).toEqual(expectedTimes);
  }),
);

describe("a suspended iPhone's background task", () => {
  it.each([
    ['cancelFollowUp', []],
    ['editFollowUp', [MOVED_TIME]],
  ])('applies %s to the event', (name, expectedTimes) =>
    runWithConfirmedFollowUp(async ({simulation, providerPhone}) => {
      await addEvent(simulation, providerPhone);
      providerPhone.isSuspended = true;
      await simulation.callFunction(CUSTOMER, name, {...FOLLOW_UP_INPUT, scheduledAt: MOVED_TIME});

      await providerPhone.runBackgroundTask();

      expect(listEventTimes(providerPhone)).toEqual(expectedTimes);
    }, 'ios'),
  );

  it('keeps the event when the server gives no answer', () =>
    runWithConfirmedFollowUp(async ({simulation, providerPhone}) => {
      await addEvent(simulation, providerPhone);
      providerPhone.updateDevice({isOnline: false});

      await providerPhone.runBackgroundTask();

      expect(listEventTimes(providerPhone)).toEqual([FOLLOW_UP_INPUT.scheduledAt]);
    }, 'ios'));
});
