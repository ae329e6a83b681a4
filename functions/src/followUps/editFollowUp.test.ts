import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  createContextWithFollowUp,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {FOLLOW_UP_FIELDS_BY_DISPLAY_STATE} from '../../../test/support/followUpFixtures';
import {readNotificationKinds} from '../../../test/support/testContext';
import {blockCustomer} from '../moderation/blocks';
import {editFollowUp} from './editFollowUp';

const UNCHANGED_INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, revision: 1};
const MOVED_INPUT = {...UNCHANGED_INPUT, scheduledAt: Date.parse('2027-01-12T16:00+03:30')};

describe('editFollowUp', () => {
  it('reschedules the reminder in a new revision', async () => {
    const context = await createContextWithFollowUp();

    await editFollowUp(context, CUSTOMER, MOVED_INPUT);

    expect(await readFollowUp(context)).toMatchObject({
      revision: 2,
      reminderDueAt: Date.parse('2027-01-12T15:00+03:30'),
    });
  });

  it.each([
    ['time', 'Confirmed', true, MOVED_INPUT],
    ['time', 'Pending', false, MOVED_INPUT],
    ['title', 'Confirmed', false, {...UNCHANGED_INPUT, title: 'Replace the faucet'}],
  ] as const)(
    'after a new %s keeps state %s with isTimeChanged %s',
    async (_field, state, isTimeChanged, input) => {
      const context = await createContextWithFollowUp({state});

      await editFollowUp(context, CUSTOMER, input);

      expect(await readFollowUp(context)).toMatchObject({state, isTimeChanged});
    },
  );

  it('keeps an unacknowledged time change through a note edit', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed', isTimeChanged: true});

    await editFollowUp(context, CUSTOMER, {...UNCHANGED_INPUT, note: 'Second floor'});

    expect(await readFollowUp(context)).toMatchObject({revision: 2, isTimeChanged: true});
  });

  it('returns a rescheduled unanswered item to Upcoming', async () => {
    const context = await createContextWithFollowUp(FOLLOW_UP_FIELDS_BY_DISPLAY_STATE.NotAnswered);

    await editFollowUp(context, CUSTOMER, MOVED_INPUT);

    expect(await readFollowUp(context)).toMatchObject({state: 'Pending', isUpcoming: true});
  });

  it('notifies the provider once when the edit is retried', async () => {
    const context = await createContextWithFollowUp();
    await editFollowUp(context, CUSTOMER, MOVED_INPUT);

    await editFollowUp(context, CUSTOMER, MOVED_INPUT);

    expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual(['followUpMoved']);
  });

  it('rejects a delayed retry that would undo a newer edit', async () => {
    const context = await createContextWithFollowUp();
    await editFollowUp(context, CUSTOMER, MOVED_INPUT);
    await editFollowUp(context, CUSTOMER, {...UNCHANGED_INPUT, revision: 2});

    const result = editFollowUp(context, CUSTOMER, MOVED_INPUT);

    await expect(result).rejects.toMatchObject({code: 'staleRevision'});
  });

  it.each([
    ['timeInPast', {scheduledAt: Date.parse('2027-01-09T08:00Z')}],
    ['timeTooFarAhead', {scheduledAt: Date.parse('2027-04-10T08:00Z')}],
    ['notFound', {id: 'unknown'}],
  ])('rejects with %s for %j', async (code, overrides) => {
    const context = await createContextWithFollowUp();

    const result = editFollowUp(context, CUSTOMER, {...MOVED_INPUT, ...overrides});

    await expect(result).rejects.toMatchObject({code});
  });

  it('rejects a customer whom the provider has blocked', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed'});
    await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

    const result = editFollowUp(context, CUSTOMER, MOVED_INPUT);

    await expect(result).rejects.toMatchObject({code: 'blockedByProvider'});
  });

  it("rejects a customer's 21st edit in an hour", async () => {
    const context = await createContextWithFollowUp();
    for (let revision = 1; revision <= 20; revision++) {
      await editFollowUp(context, CUSTOMER, {...UNCHANGED_INPUT, revision, note: `${revision}`});
    }

    const result = editFollowUp(context, CUSTOMER, {...MOVED_INPUT, revision: 21});

    await expect(result).rejects.toMatchObject({code: 'rateLimited'});
  });
});
