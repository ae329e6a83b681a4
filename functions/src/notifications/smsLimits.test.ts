import {MINUTE_MS} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER_ID,
  createContextWithFollowUp,
  createContextWithParties,
  insertFollowUp,
} from '../../../test/support/followUpContext';
import {insertUser} from '../../../test/support/insertFixtures';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {listSmsTexts, runSmsSweeps} from '../../../test/support/smsSweeps';
import {createCaller} from '../../../test/support/testContext';
import {BUDGET_SUBJECT} from '../core/rateLimit';
import {createFollowUp} from '../followUps/createFollowUp';
import {editFollowUp} from '../followUps/editFollowUp';
import {cancelFollowUp} from '../followUps/transitions';
import {NOTIFICATION_SMS_BUDGET, UNRESERVED_SMS_BUDGET} from './smsLimits';

jest.mock('firebase-functions/logger');

const INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID};

async function createContextAfterMoves(moveCount: number, state = 'Pending') {
  const context = await createContextWithFollowUp({state});
  for (let revision = 1; revision <= moveCount; revision++) {
    const scheduledAt = INPUT.scheduledAt + revision * MINUTE_MS;
    await editFollowUp(context, CUSTOMER, {...INPUT, revision, scheduledAt});
    await runSmsSweeps(context);
  }
  return context;
}

it('sends nothing for 20 requests that are cancelled at once', async () => {
  const context = await createContextWithParties();
  for (let index = 0; index < 20; index++) {
    await createFollowUp(context, CUSTOMER, {...INPUT, id: `request-${index}`});
    await cancelFollowUp(context, CUSTOMER, {id: `request-${index}`});
  }

  await runSmsSweeps(context);

  expect(listSmsTexts(context)).toEqual([]);
});

it("limits one customer's requests to 6 SMS a day for one provider", async () => {
  expect(listSmsTexts(await createContextAfterMoves(8))).toHaveLength(6);
});

it('sends the limited changes as one SMS the next morning', async () => {
  const context = await createContextAfterMoves(8);
  context.clock.setTime(Date.parse('2027-01-10T07:55+03:30'));

  await runSmsSweeps(context);

  expect(listSmsTexts(context).slice(6)).toEqual([
    'Havali: The customer moved the job on 10 Jan at 10:06 to 10 Jan at 10:08.',
  ]);
});

it("sends another customer's request after one customer has reached the limit", async () => {
  const context = await createContextAfterMoves(8);
  const otherCustomer = await insertUser(context, {phone: '09350000002'});
  await createFollowUp(context, createCaller(otherCustomer.id), {...INPUT, id: 'other'});

  await runSmsSweeps(context);

  expect(listSmsTexts(context).slice(6)).toEqual([
    'Havali: New job request for 10 Jan at 10:00. Answer in the app.',
  ]);
});

it('limits one customer to 20 SMS a day across providers', async () => {
  const context = await createContextWithParties();
  for (let index = 0; index < 21; index++) {
    const {id} = await insertFollowUp(context, {
      id: `request-${index}`,
      providerId: `provider-${index}`,
    });
    await cancelFollowUp(context, CUSTOMER, {id});
  }

  await runSmsSweeps(context);

  expect(listSmsTexts(context)).toHaveLength(20);
});

it('sends the cancellation of a Confirmed follow-up after its moves have reached their limit', async () => {
  const context = await createContextAfterMoves(13, 'Confirmed');
  await cancelFollowUp(context, CUSTOMER, INPUT);

  await runSmsSweeps(context);

  expect(listSmsTexts(context).slice(12).sort()).toEqual([
    'Havali: The job on 10 Jan at 10:12 was cancelled by the customer.',
    'Havali: The job on 10 Jan at 10:13 was cancelled by the customer.',
  ]);
});

it.each([
  [0, 'Pending', UNRESERVED_SMS_BUDGET],
  [1, 'Confirmed', UNRESERVED_SMS_BUDGET],
  [0, 'Confirmed', NOTIFICATION_SMS_BUDGET],
])('sends %i SMS for a %s follow-up when %j is exhausted', async (expectedCount, state, budget) => {
  const context = await createContextWithFollowUp({state});
  await exhaustRateLimit(context, budget, BUDGET_SUBJECT);
  await cancelFollowUp(context, CUSTOMER, INPUT);

  await runSmsSweeps(context);

  expect(listSmsTexts(context)).toHaveLength(expectedCount);
});
