import {getErrorCode} from '@havali/domain';
import {createReviewFixture} from '../../../test/support/fixtures';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  createContextWithFollowUp,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {FOLLOW_UP_FIELDS_BY_DISPLAY_STATE} from '../../../test/support/followUpFixtures';
import {readDocuments, readNotificationKinds} from '../../../test/support/testContext';
import {getNotifications} from '../notifications/collection';
import {editFollowUp} from './editFollowUp';
import {
  acknowledgeTimeChange,
  cancelFollowUp,
  confirmFollowUp,
  declineFollowUp,
  markFollowUpDone,
} from './transitions';

const INPUT = {id: FOLLOW_UP_ID, revision: 1};

describe.each([
  ['confirmFollowUp', confirmFollowUp, PROVIDER, CUSTOMER, 'Confirmed', 'followUpConfirmed'],
  ['declineFollowUp', declineFollowUp, PROVIDER, CUSTOMER, 'Declined', 'followUpDeclined'],
  ['a provider cancellation', cancelFollowUp, PROVIDER, CUSTOMER, 'Cancelled', 'followUpCancelled'],
  ['a customer cancellation', cancelFollowUp, CUSTOMER, PROVIDER, 'Cancelled', 'followUpCancelled'],
])('%s', (_title, runCallable, caller, otherParty, state, kind) => {
  it(`moves a Pending item to ${state}`, async () => {
    const context = await createContextWithFollowUp();

    await runCallable(context, caller, INPUT);

    expect(await readFollowUp(context)).toMatchObject({state});
  });

  it('notifies the other party once when retried', async () => {
    const context = await createContextWithFollowUp();
    await runCallable(context, caller, INPUT);

    await runCallable(context, caller, INPUT);

    expect(await readDocuments(getNotifications(context.firestore))).toMatchObject([
      {recipientId: otherParty.userId, kind},
    ]);
  });
});

describe('a refused transition', () => {
  it.each([
    ['forbidden', 'Confirmed', confirmFollowUp, CUSTOMER],
    ['invalidState', 'NotAnswered', confirmFollowUp, PROVIDER],
    ['invalidState', 'Pending', acknowledgeTimeChange, PROVIDER],
    ['invalidState', 'Missed', markFollowUpDone, CUSTOMER],
  ] as const)('reports %s in state %s', async (code, displayState, runCallable, caller) => {
    const context = await createContextWithFollowUp(
      FOLLOW_UP_FIELDS_BY_DISPLAY_STATE[displayState],
    );

    await expect(runCallable(context, caller, INPUT)).rejects.toMatchObject({code});
  });

  it.each([
    ['Pending', confirmFollowUp],
    ['TimeChanged', acknowledgeTimeChange],
  ] as const)('reports staleRevision for an edited %s item', async (displayState, runCallable) => {
    const fields = FOLLOW_UP_FIELDS_BY_DISPLAY_STATE[displayState];
    const context = await createContextWithFollowUp({...fields, revision: 2});

    const result = runCallable(context, PROVIDER, INPUT);

    await expect(result).rejects.toMatchObject({code: 'staleRevision'});
  });
});

describe('acknowledgeTimeChange', () => {
  it('tells the customer that the new time is confirmed', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed', isTimeChanged: true});

    await acknowledgeTimeChange(context, PROVIDER, INPUT);

    expect(await readNotificationKinds(context, CUSTOMER.userId)).toEqual(['followUpConfirmed']);
  });

  it('clears isTimeChanged', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed', isTimeChanged: true});

    await acknowledgeTimeChange(context, PROVIDER, INPUT);

    expect(await readFollowUp(context)).toMatchObject({state: 'Confirmed', isTimeChanged: false});
  });

  it('succeeds when retried', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed', isTimeChanged: true});
    await acknowledgeTimeChange(context, PROVIDER, INPUT);

    await expect(acknowledgeTimeChange(context, PROVIDER, INPUT)).resolves.toBeUndefined();
  });
});

describe('markFollowUpDone', () => {
  it('moves a Confirmed item to Done', async () => {
    const context = await createContextWithFollowUp({state: 'Confirmed'});

    await markFollowUpDone(context, CUSTOMER, INPUT);

    expect(await readFollowUp(context)).toMatchObject({state: 'Done', isUpcoming: false});
  });

  it('increments doneFollowUpCount once when retried', async () => {
    const context = await createContextWithFollowUp(FOLLOW_UP_FIELDS_BY_DISPLAY_STATE.AwaitingDone);
    await markFollowUpDone(context, CUSTOMER, INPUT);

    await markFollowUpDone(context, CUSTOMER, INPUT);

    expect(await readDocuments(context.collections.providers)).toMatchObject([
      {doneFollowUpCount: 1},
    ]);
  });

  it("sets hasDoneFollowUp only on the customer's review of this provider", async () => {
    const context = await createContextWithFollowUp(FOLLOW_UP_FIELDS_BY_DISPLAY_STATE.AwaitingDone);
    const {reviews} = context.collections;
    for (const review of [
      createReviewFixture({id: 'matching', providerId: PROVIDER_ID, authorId: CUSTOMER.userId}),
      createReviewFixture({id: 'other-author', providerId: PROVIDER_ID}),
      createReviewFixture({id: 'other-provider', authorId: CUSTOMER.userId}),
    ]) {
      await reviews.doc(review.id).set(review);
    }

    await markFollowUpDone(context, CUSTOMER, INPUT);

    expect(await readDocuments(reviews.where('hasDoneFollowUp', '==', true))).toMatchObject([
      {id: 'matching'},
    ]);
  });
});

describe('concurrent changes', () => {
  it('end Cancelled without a reminder when a confirmation races a cancellation', async () => {
    const context = await createContextWithFollowUp();

    await Promise.allSettled([
      confirmFollowUp(context, PROVIDER, INPUT),
      cancelFollowUp(context, CUSTOMER, INPUT),
    ]);

    expect(await readFollowUp(context)).toMatchObject({state: 'Cancelled', reminderDueAt: null});
  });

  it('never confirm an unseen time when a confirmation races an edit', async () => {
    const context = await createContextWithFollowUp();
    const scheduledAt = Date.parse('2027-01-12T16:00+03:30');

    const [errorCode] = await Promise.all([
      confirmFollowUp(context, PROVIDER, INPUT).catch(getErrorCode),
      editFollowUp(context, CUSTOMER, {...FORM_VALUES, ...INPUT, scheduledAt}),
    ]);

    const {state, revision, isTimeChanged} = await readFollowUp(context);
    expect([
      {errorCode: undefined, state: 'Confirmed', revision: 2, isTimeChanged: true},
      {errorCode: 'staleRevision', state: 'Pending', revision: 2, isTimeChanged: false},
    ]).toContainEqual({errorCode, state, revision, isTimeChanged});
  });
});
