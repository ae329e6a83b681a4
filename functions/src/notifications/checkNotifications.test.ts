import {
  CUSTOMER,
  FOLLOW_UP_ID,
  REMINDER_TIME,
  createContextWithFollowUp,
  insertFollowUp,
} from '../../../test/support/followUpContext';
import {readNotificationKinds} from '../../../test/support/testContext';
import {dispatchReminders} from '../followUps/dispatchReminders';
import {checkNotifications} from './checkNotifications';

it.each([
  [REMINDER_TIME - 1, [], REMINDER_TIME],
  [REMINDER_TIME, [{kind: 'followUpReminder', recipientId: 'customer-1'}], null],
])('at %i returns %j and reminderDueAt %s', async (serverTime, notifications, reminderDueAt) => {
  const context = await createContextWithFollowUp({state: 'Confirmed'});
  context.clock.setTime(serverTime);

  const check = await checkNotifications(context, CUSTOMER, {linkedFollowUpIds: []});

  expect(check).toMatchObject({serverTime, notifications, upcomingFollowUps: [{reminderDueAt}]});
});

it('dispatches one reminder when it overlaps the scheduled task', async () => {
  const context = await createContextWithFollowUp({state: 'Confirmed'});
  context.clock.setTime(REMINDER_TIME);

  await Promise.all([
    checkNotifications(context, CUSTOMER, {linkedFollowUpIds: []}),
    dispatchReminders(context),
  ]);

  expect(await readNotificationKinds(context, CUSTOMER.userId)).toEqual(['followUpReminder']);
});

it("returns only the caller's own linked follow-ups", async () => {
  const context = await createContextWithFollowUp({state: 'Cancelled'});
  await insertFollowUp(context, {id: 'foreign', customerId: 'customer-2'});

  const check = await checkNotifications(context, CUSTOMER, {
    linkedFollowUpIds: ['foreign', 'deleted', FOLLOW_UP_ID],
  });

  expect(check.linkedFollowUps).toMatchObject([{id: FOLLOW_UP_ID, state: 'Cancelled'}]);
});
