import {DAY_MS, createFollowUpNotification} from '@havali/domain';
import {FOLLOW_UP_ID, PROVIDER, insertFollowUp} from '../../../test/support/followUpContext';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {insertUser} from '../../../test/support/insertFixtures';
import {TEST_START_TIME, createTestContext} from '../../../test/support/testContext';
import {reportAlarms} from './alarmReports';
import {isSmsRequired} from './isSmsRequired';

const FIRST_REVISION = createFollowUpFixture({id: FOLLOW_UP_ID});

async function createContextWithRecipient() {
  const context = createTestContext();
  return {context, recipient: await insertUser(context, {id: PROVIDER.userId})};
}

describe('isSmsRequired', () => {
  it.each([
    [true, 'followUpRequested', {state: 'Pending'}],
    [false, 'followUpRequested', {revision: 2}],
    [false, 'followUpRequested', {state: 'Confirmed'}],
    [true, 'followUpNudge', {state: 'Pending'}],
    [false, 'followUpNudge', {state: 'Declined'}],
    [true, 'followUpEdited', {state: 'Confirmed', isTimeChanged: true}],
    [false, 'followUpEdited', {revision: 2}],
    [true, 'followUpConfirmed', {state: 'Confirmed'}],
    [false, 'followUpConfirmed', {state: 'Cancelled'}],
    [true, 'followUpReminder', {state: 'Confirmed'}],
    [false, 'followUpReminder', {state: 'Cancelled'}],
    [false, 'followUpReminder', {state: 'Confirmed', scheduledAt: TEST_START_TIME}],
    [true, 'followUpDeclined', {state: 'Declined'}],
  ] as const)(
    'is %s for %s of revision 1 when the item has %j',
    async (expectedResult, kind, storedFields) => {
      const {context, recipient} = await createContextWithRecipient();
      await insertFollowUp(context, storedFields);
      const content = createFollowUpNotification(kind, 'provider', FIRST_REVISION);

      expect(await isSmsRequired(context, recipient, content)).toBe(expectedResult);
    },
  );

  it.each([
    [true, 'followUpCancelled'],
    [false, 'followUpRequested'],
  ] as const)('is %s for %s of a deleted follow-up', async (expectedResult, kind) => {
    const {context, recipient} = await createContextWithRecipient();
    const content = createFollowUpNotification(kind, 'provider', FIRST_REVISION);

    expect(await isSmsRequired(context, recipient, content)).toBe(expectedResult);
  });

  it('is false for a cancellation 24 hours after scheduledAt', async () => {
    const {context, recipient} = await createContextWithRecipient();
    const content = createFollowUpNotification('followUpCancelled', 'provider', FIRST_REVISION);
    context.clock.setTime(FIRST_REVISION.scheduledAt + DAY_MS);

    expect(await isSmsRequired(context, recipient, content)).toBe(false);
  });

  it('is false when the recipient has disabled notifications', async () => {
    const context = createTestContext();
    const recipient = await insertUser(context, {areNotificationsEnabled: false});
    const content = createFollowUpNotification('followUpCancelled', 'provider', FIRST_REVISION);

    expect(await isSmsRequired(context, recipient, content)).toBe(false);
  });

  it.each([
    [false, 'followUpReminder', {followUpId: FOLLOW_UP_ID, revision: 2}],
    [true, 'followUpReminder', {followUpId: FOLLOW_UP_ID, revision: 1}],
    [true, 'followUpReminder', {followUpId: 'other', revision: 2}],
    [true, 'followUpEdited', {followUpId: FOLLOW_UP_ID, revision: 2}],
  ] as const)(
    'is %s for %s of revision 2 after a report of alarm %j',
    async (expectedResult, kind, alarm) => {
      const {context, recipient} = await createContextWithRecipient();
      const followUp = await insertFollowUp(context, {state: 'Confirmed', revision: 2});
      await reportAlarms(context, PROVIDER, {alarms: [alarm]});
      const content = createFollowUpNotification(kind, 'provider', followUp);

      expect(await isSmsRequired(context, recipient, content)).toBe(expectedResult);
    },
  );

  it('is true for a reminder whose alarm a newer report omits', async () => {
    const {context, recipient} = await createContextWithRecipient();
    const followUp = await insertFollowUp(context, {state: 'Confirmed'});
    await reportAlarms(context, PROVIDER, {alarms: [{followUpId: FOLLOW_UP_ID, revision: 1}]});
    await reportAlarms(context, PROVIDER, {alarms: []});
    const content = createFollowUpNotification('followUpReminder', 'provider', followUp);

    expect(await isSmsRequired(context, recipient, content)).toBe(true);
  });
});
