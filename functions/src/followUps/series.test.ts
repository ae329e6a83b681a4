import {DAY_MS} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  REMINDER_TIME,
  createContextWithParties,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {ADDRESS_VALUES} from '../../../test/support/followUpFixtures';
import {listSmsTexts, runSmsSweeps} from '../../../test/support/smsSweeps';
import {readNotificationKinds} from '../../../test/support/testContext';
import {blockCustomer} from '../moderation/blocks';
import {getFollowUpAddresses} from './addresses';
import {cancelOpenFollowUps} from './cancelOpenFollowUps';
import {createFollowUp} from './createFollowUp';
import {editFollowUp} from './editFollowUp';
import {expireFollowUps} from './expireFollowUps';
import {continueSeries} from './series';
import {cancelFollowUp, confirmFollowUp, markFollowUpDone} from './transitions';

const FIRST_TIME = FORM_VALUES.scheduledAt;
const WEEK_MS = 7 * DAY_MS;
const FIRST_VISIT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID, revision: 1};

async function createContextWithRequest(recurrence = {intervalDayCount: 7, visitCount: 3}) {
  const context = await createContextWithParties();
  await createFollowUp(context, CUSTOMER, {...FIRST_VISIT, address: ADDRESS_VALUES, recurrence});
  return context;
}

async function createContextWithSeries(recurrence?) {
  const context = await createContextWithRequest(recurrence);
  await confirmFollowUp(context, PROVIDER, FIRST_VISIT);
  return context;
}

async function readVisits(context) {
  const {docs} = await context.collections.followUps.orderBy('scheduledAt').get();
  return docs.map(snapshot => snapshot.data());
}

/** Returns each visit as its state and its distance in days from FIRST_TIME. */
async function describeVisits(context) {
  return (await readVisits(context)).map(
    ({state, scheduledAt}) => `${state} +${(scheduledAt - FIRST_TIME) / DAY_MS}`,
  );
}

function continueSeriesAt(context, time: number) {
  context.clock.setTime(time);
  return continueSeries(context);
}

it('creates each Confirmed visit when the previous one passes, up to visitCount', async () => {
  const context = await createContextWithSeries();

  for (const weekIndex of [0, 1, 2, 3]) {
    await continueSeriesAt(context, FIRST_TIME + weekIndex * WEEK_MS);
  }

  expect(await describeVisits(context)).toEqual(['Confirmed +0', 'Confirmed +7', 'Confirmed +14']);
});

it('creates one visit in overlapping runs', async () => {
  const context = await createContextWithSeries({intervalDayCount: 14, visitCount: 12});

  await Promise.all([continueSeriesAt(context, FIRST_TIME), continueSeries(context)]);

  expect(await describeVisits(context)).toEqual(['Confirmed +0', 'Confirmed +14']);
});

it('gives the next visit its own reminder and address', async () => {
  const context = await createContextWithSeries();

  await continueSeriesAt(context, FIRST_TIME);

  const [, {id, reminderDueAt}] = await readVisits(context);
  expect(reminderDueAt).toBe(REMINDER_TIME + WEEK_MS);
  expect((await getFollowUpAddresses(context).doc(id).get()).data()).toMatchObject({
    text: '13th Street, No. 8',
    readerId: 'provider-user-1',
  });
});

it('does not continue a series that was never confirmed', async () => {
  const context = await createContextWithRequest();

  await continueSeriesAt(context, FIRST_TIME);

  expect(await describeVisits(context)).toEqual(['Pending +0']);
});

it('applies a recurrence that was corrected after a lost response', async () => {
  const context = await createContextWithRequest();

  await createFollowUp(context, CUSTOMER, {...FIRST_VISIT, recurrence: null});

  expect(await readFollowUp(context)).not.toHaveProperty('series');
});

it('keeps the recurrence that the provider confirmed', async () => {
  const context = await createContextWithSeries();

  await createFollowUp(context, CUSTOMER, {
    ...FIRST_VISIT,
    recurrence: {intervalDayCount: 7, visitCount: 12},
  });

  expect((await readFollowUp(context)).series.visitCount).toBe(3);
});

it('keeps the regular time after one visit is moved', async () => {
  const context = await createContextWithSeries();
  await editFollowUp(context, CUSTOMER, {...FIRST_VISIT, scheduledAt: FIRST_TIME + DAY_MS});

  await continueSeriesAt(context, FIRST_TIME + DAY_MS);

  expect(await describeVisits(context)).toEqual(['Confirmed +1', 'Confirmed +7']);
});

it('continues at once after a visit is marked done early', async () => {
  const context = await createContextWithSeries();

  await markFollowUpDone(context, CUSTOMER, FIRST_VISIT);

  expect(await describeVisits(context)).toEqual(['Done +0', 'Confirmed +7']);
});

it('continues at once after a visit that was moved earlier becomes Missed', async () => {
  const context = await createContextWithSeries();
  await markFollowUpDone(context, CUSTOMER, FIRST_VISIT);
  const [, secondVisit] = await readVisits(context);
  await editFollowUp(context, CUSTOMER, {...secondVisit, scheduledAt: FIRST_TIME + DAY_MS});
  context.clock.setTime(FIRST_TIME + 2 * DAY_MS);

  await expireFollowUps(context);

  expect(await describeVisits(context)).toEqual(['Done +0', 'Missed +1', 'Confirmed +14']);
  expect((await readVisits(context))[1].series.nextVisitDueAt).toBeNull();
});

describe.each([
  [CUSTOMER, PROVIDER],
  [PROVIDER, CUSTOMER],
])('as %j', (caller, otherParty) => {
  it('skips one visit for a repeated cancellation', async () => {
    const context = await createContextWithSeries();

    await cancelFollowUp(context, caller, FIRST_VISIT);
    await cancelFollowUp(context, caller, FIRST_VISIT);
    await continueSeriesAt(context, FIRST_TIME);

    expect(await describeVisits(context)).toEqual(['Cancelled +0', 'Confirmed +7']);
  });

  it('ends the series and tells the other party', async () => {
    const context = await createContextWithSeries();

    await cancelFollowUp(context, caller, {...FIRST_VISIT, isSeriesEnd: true});
    await continueSeriesAt(context, FIRST_TIME);

    expect(await describeVisits(context)).toEqual(['Cancelled +0']);
    expect(await readNotificationKinds(context, otherParty.userId)).toEqual([
      'followUpSeriesEnded',
    ]);
  });
});

it.each([
  ['the visit passed', context => continueSeriesAt(context, FIRST_TIME)],
  ['the other party skipped the visit', context => cancelFollowUp(context, PROVIDER, FIRST_VISIT)],
])('ends the series although %s just before', async (_title, createSecondVisit) => {
  const context = await createContextWithSeries();
  await createSecondVisit(context);

  await cancelFollowUp(context, CUSTOMER, {...FIRST_VISIT, isSeriesEnd: true});

  expect(await describeVisits(context)).toEqual(['Cancelled +0', 'Cancelled +7']);
});

it('ends the series when skipping would exceed 90 days', async () => {
  const context = await createContextWithSeries({intervalDayCount: 14, visitCount: 12});

  for (let index = 0; index < 7; index++) {
    await cancelFollowUp(context, CUSTOMER, (await readVisits(context)).at(-1));
  }

  expect((await readVisits(context)).at(-1)).toMatchObject({
    scheduledAt: FIRST_TIME + 84 * DAY_MS,
    closure: {isSeriesEnd: true},
  });
});

it.each([
  [
    'a block',
    'Confirmed +0',
    context => blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID}),
  ],
  [
    'a suspension',
    'Cancelled +0',
    context => cancelOpenFollowUps(context, {providerId: PROVIDER_ID}, 'system'),
  ],
  [
    'an interrupted suspension',
    'Confirmed +0',
    context => context.collections.providers.doc(PROVIDER_ID).update({status: 'Suspended'}),
  ],
  [
    'an interrupted deletion',
    'Confirmed +0',
    context => context.collections.users.doc(CUSTOMER.userId).delete(),
  ],
])('creates no visit after %s', async (_title, expectedVisit, endSeries) => {
  const context = await createContextWithSeries();
  await endSeries(context);

  await continueSeriesAt(context, FIRST_TIME);

  expect(await describeVisits(context)).toEqual([expectedVisit]);
});

it.each([
  ['nothing', () => {}],
  ['a cancellation', context => cancelFollowUp(context, PROVIDER, FIRST_VISIT)],
])('tells a blocked customer where the series ends when %s follows', async (_title, applyStep) => {
  const context = await createContextWithSeries();
  await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});
  await applyStep(context);

  await runSmsSweeps(context);

  expect(listSmsTexts(context)).toContain(
    'Havali: The job on 17 Jan at 10:00 and its later visits were cancelled by the specialist.',
  );
});

it('refuses to skip a visit after the other party has ended the series', async () => {
  const context = await createContextWithSeries();
  await cancelFollowUp(context, PROVIDER, {...FIRST_VISIT, isSeriesEnd: true});

  await expect(cancelFollowUp(context, CUSTOMER, FIRST_VISIT)).rejects.toMatchObject({
    code: 'invalidState',
  });
});

it('ends the series with an earlier visit that was moved past the ended one', async () => {
  const context = await createContextWithSeries();
  await editFollowUp(context, CUSTOMER, {...FIRST_VISIT, scheduledAt: FIRST_TIME + 9 * DAY_MS});
  await continueSeriesAt(context, FIRST_TIME);
  const [{id}] = await readVisits(context);

  await cancelFollowUp(context, CUSTOMER, {id, isSeriesEnd: true});

  expect(await describeVisits(context)).toEqual(['Cancelled +7', 'Cancelled +9']);
});
