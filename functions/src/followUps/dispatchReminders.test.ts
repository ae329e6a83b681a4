import {MINUTE_MS} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  REMINDER_TIME,
  createContextWithFollowUp,
  injectPushFailure,
  insertFollowUp,
} from '../../../test/support/followUpContext';
import {readNotificationKinds, type TestContext} from '../../../test/support/testContext';
import {dispatchReminders} from './dispatchReminders';
import {confirmFollowUp} from './transitions';

jest.mock('firebase-functions/logger');

const ONE_REMINDER_EACH = {customer: ['followUpReminder'], provider: ['followUpReminder']};
const NO_NOTIFICATIONS = {customer: [], provider: []};

async function readKindsByRole(context: TestContext) {
  return {
    customer: await readNotificationKinds(context, CUSTOMER.userId),
    provider: await readNotificationKinds(context, PROVIDER.userId),
  };
}

async function createContextAtReminderTime(state: 'Pending' | 'Confirmed') {
  const context = await createContextWithFollowUp({state});
  context.clock.setTime(REMINDER_TIME);
  return context;
}

describe('dispatchReminders', () => {
  it.each([
    ['sends nothing before the reminder time', REMINDER_TIME - 1, NO_NOTIFICATIONS],
    ['reminds both parties at 09:00 of a 10:00 job', REMINDER_TIME, ONE_REMINDER_EACH],
    ['reminds both parties in a late run', REMINDER_TIME + 59 * MINUTE_MS, ONE_REMINDER_EACH],
    ['sends nothing once scheduledAt has passed', FORM_VALUES.scheduledAt, NO_NOTIFICATIONS],
  ])('%s', async (_title, now, expectedKinds) => {
    const context = await createContextWithFollowUp({state: 'Confirmed'});
    context.clock.setTime(now);

    await dispatchReminders(context);

    expect(await readKindsByRole(context)).toEqual(expectedKinds);
  });

  it('nudges only the provider of a Pending item', async () => {
    const context = await createContextAtReminderTime('Pending');

    await dispatchReminders(context);

    expect(await readKindsByRole(context)).toEqual({customer: [], provider: ['followUpNudge']});
  });

  it('sends a reminder for an item confirmed between the reminder time and the run', async () => {
    const context = await createContextAtReminderTime('Pending');
    await confirmFollowUp(context, PROVIDER, {id: FOLLOW_UP_ID, revision: 1});

    await dispatchReminders(context);

    expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual(['followUpReminder']);
  });

  it('repeats nothing in overlapping runs', async () => {
    const context = await createContextAtReminderTime('Confirmed');

    await Promise.all([dispatchReminders(context), dispatchReminders(context)]);

    expect(await readKindsByRole(context)).toEqual(ONE_REMINDER_EACH);
  });

  it('reminds each party once after a run that failed between the two', async () => {
    const context = await createContextAtReminderTime('Confirmed');
    await dispatchReminders(injectPushFailure(context, PROVIDER.userId));

    await dispatchReminders(context);

    expect(await readKindsByRole(context)).toEqual(ONE_REMINDER_EACH);
  });

  it('continues after a failed recipient', async () => {
    const context = await createContextAtReminderTime('Confirmed');
    await insertFollowUp(context, {id: 'failing', state: 'Confirmed', customerId: 'customer-2'});

    await dispatchReminders(injectPushFailure(context, 'customer-2'));

    expect(await readKindsByRole(context)).toEqual(ONE_REMINDER_EACH);
  });
});
