import {HOUR_MS} from '@havali/domain';
import {
  CUSTOMER,
  CUSTOMER_PHONE,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  PROVIDER_USER_PHONE,
  REMINDER_TIME,
  createContextWithFollowUp,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {runSmsSweeps} from '../../../test/support/smsSweeps';
import {readNotificationKinds} from '../../../test/support/testContext';
import {blockCustomer} from '../moderation/blocks';
import {FOLLOW_UP_CHANGE_LIMIT} from './changeRateLimit';
import {dispatchReminders} from './dispatchReminders';
import {editFollowUp} from './editFollowUp';
import {acceptProposedTime, proposeFollowUpTime} from './proposals';
import {cancelFollowUp, confirmFollowUp} from './transitions';

const PROPOSAL = {
  id: FOLLOW_UP_ID,
  revision: 1,
  proposedTime: Date.parse('2027-01-12T16:00+03:30'),
};

async function createContextWithProposal(overrides = {}) {
  const context = await createContextWithFollowUp(overrides);
  await proposeFollowUpTime(context, PROVIDER, PROPOSAL);
  return context;
}

describe.each(['Pending', 'Confirmed'])('on a %s follow-up', state => {
  it('keeps the time, state and reminder until the customer accepts', async () => {
    const context = await createContextWithProposal({state});

    expect(await readFollowUp(context)).toMatchObject({
      state,
      scheduledAt: FORM_VALUES.scheduledAt,
      reminderDueAt: REMINDER_TIME,
    });
  });

  it('moves and confirms it once when the customer accepts twice', async () => {
    const context = await createContextWithProposal({state});

    await acceptProposedTime(context, CUSTOMER, PROPOSAL);
    await acceptProposedTime(context, CUSTOMER, PROPOSAL);

    expect(await readFollowUp(context)).toMatchObject({
      state: 'Confirmed',
      isTimeChanged: false,
      revision: 2,
      scheduledAt: PROPOSAL.proposedTime,
      reminderDueAt: Date.parse('2027-01-12T15:00+03:30'),
    });
  });
});

it('sends the customer one SMS with the proposed time for a repeated call', async () => {
  const context = await createContextWithProposal();
  await runSmsSweeps(context);

  await proposeFollowUpTime(context, PROVIDER, PROPOSAL);
  await runSmsSweeps(context);

  expect(context.smsSender.messages).toMatchObject([
    {
      phone: CUSTOMER_PHONE,
      templateName: 'followUpProposed',
      parameters: {date: '12 Jan', time: '16:00'},
    },
  ]);
});

it('tells the provider of an acceptance that follows the requested time', async () => {
  const context = await createContextWithProposal();
  context.clock.setTime(FORM_VALUES.scheduledAt + HOUR_MS);

  await acceptProposedTime(context, CUSTOMER, PROPOSAL);

  expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual([
    'followUpProposalAccepted',
  ]);
});

it('does not nudge a provider who has proposed a time', async () => {
  const context = await createContextWithProposal();
  context.clock.setTime(REMINDER_TIME);

  await dispatchReminders(context);

  expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual([]);
});

it.each([
  [
    'an edit',
    'staleRevision',
    context => editFollowUp(context, CUSTOMER, {...FORM_VALUES, ...PROPOSAL, note: 'Bell'}),
  ],
  ['a confirmation', 'staleRevision', context => confirmFollowUp(context, PROVIDER, PROPOSAL)],
  [
    'a newer proposal',
    'staleRevision',
    context =>
      proposeFollowUpTime(context, PROVIDER, {
        ...PROPOSAL,
        proposedTime: PROPOSAL.proposedTime + HOUR_MS,
      }),
  ],
  ['a cancellation', 'invalidState', context => cancelFollowUp(context, PROVIDER, PROPOSAL)],
  ['the proposed time', 'timeInPast', context => context.clock.setTime(PROPOSAL.proposedTime)],
])('refuses an acceptance after %s with %s', async (_title, code, endProposal) => {
  const context = await createContextWithProposal();
  await endProposal(context);

  await expect(acceptProposedTime(context, CUSTOMER, PROPOSAL)).rejects.toMatchObject({code});
});

it.each([
  ['an acceptance by the provider', acceptProposedTime, PROVIDER],
  ['a proposal by the customer', proposeFollowUpTime, CUSTOMER],
])('forbids %s', async (_title, callHandler, caller) => {
  const context = await createContextWithProposal();

  await expect(callHandler(context, caller, PROPOSAL)).rejects.toMatchObject({code: 'forbidden'});
});

it('refuses a proposal for a closed follow-up', async () => {
  await expect(createContextWithProposal({state: 'Done'})).rejects.toMatchObject({
    code: 'invalidState',
  });
});

it.each([
  [{revision: 2}, 'staleRevision'],
  [{proposedTime: Date.parse('2027-01-01T10:00+03:30')}, 'timeInPast'],
  [{proposedTime: Date.parse('2027-06-01T10:00+03:30')}, 'timeTooFarAhead'],
])('refuses a proposal of %j with %s', async (overrides, code) => {
  const context = await createContextWithFollowUp();

  await expect(
    proposeFollowUpTime(context, PROVIDER, {...PROPOSAL, ...overrides}),
  ).rejects.toMatchObject({code});
});

it('refuses a proposal by a Suspended provider', async () => {
  const context = await createContextWithFollowUp();
  await context.collections.providers.doc(PROVIDER_ID).update({status: 'Suspended'});

  await expect(proposeFollowUpTime(context, PROVIDER, PROPOSAL)).rejects.toMatchObject({
    code: 'providerUnavailable',
  });
});

it('refuses a proposal above the hourly limit', async () => {
  const context = await createContextWithFollowUp();
  await exhaustRateLimit(context, FOLLOW_UP_CHANGE_LIMIT, PROVIDER_USER_PHONE);

  await expect(proposeFollowUpTime(context, PROVIDER, PROPOSAL)).rejects.toMatchObject({
    code: 'rateLimited',
  });
});

it('refuses an acceptance by a customer who was blocked after the proposal', async () => {
  const context = await createContextWithProposal({state: 'Confirmed'});
  await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

  await expect(acceptProposedTime(context, CUSTOMER, PROPOSAL)).rejects.toMatchObject({
    code: 'blockedByProvider',
  });
});

it('accepts a proposal that the provider made after a block', async () => {
  const context = await createContextWithFollowUp({state: 'Confirmed'});
  await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});
  await proposeFollowUpTime(context, PROVIDER, PROPOSAL);

  await acceptProposedTime(context, CUSTOMER, PROPOSAL);

  expect((await readFollowUp(context)).scheduledAt).toBe(PROPOSAL.proposedTime);
});

it('withdraws a proposal and its undelivered notification with a block', async () => {
  const context = await createContextWithProposal({state: 'Confirmed'});

  await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

  expect(await readFollowUp(context)).not.toHaveProperty('proposedTime');
  expect(await readNotificationKinds(context, CUSTOMER.userId)).toEqual([]);
});

it('restores the confirmation that a withdrawn proposal had replaced', async () => {
  const context = await createContextWithProposal();
  await confirmFollowUp(context, PROVIDER, {id: FOLLOW_UP_ID, revision: 1});
  await proposeFollowUpTime(context, PROVIDER, PROPOSAL);

  await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

  expect(await readNotificationKinds(context, CUSTOMER.userId)).toEqual(['followUpConfirmed']);
});

it('declines a request that only its proposal keeps open with a block', async () => {
  const context = await createContextWithProposal();
  context.clock.setTime(FORM_VALUES.scheduledAt + HOUR_MS);

  await blockCustomer(context, PROVIDER, {followUpId: FOLLOW_UP_ID});

  expect((await readFollowUp(context)).state).toBe('Declined');
});

it('needs no acknowledgement of an edit to the proposed time', async () => {
  const context = await createContextWithProposal({state: 'Confirmed'});

  await editFollowUp(context, CUSTOMER, {
    ...FORM_VALUES,
    ...PROPOSAL,
    scheduledAt: PROPOSAL.proposedTime,
  });

  expect((await readFollowUp(context)).isTimeChanged).toBe(false);
});

it.each([
  ['a proposal', proposeFollowUpTime, PROVIDER],
  ['an acceptance', acceptProposedTime, CUSTOMER],
])(
  'refuses %s of the time to which the customer has just moved it',
  async (_title, callHandler, caller) => {
    const context = await createContextWithFollowUp({state: 'Confirmed'});
    await editFollowUp(context, CUSTOMER, {
      ...FORM_VALUES,
      ...PROPOSAL,
      scheduledAt: PROPOSAL.proposedTime,
    });

    await expect(callHandler(context, caller, PROPOSAL)).rejects.toMatchObject({
      code: 'staleRevision',
    });
  },
);

it.each([
  ['has passed', PROPOSAL.proposedTime, []],
  ['is ahead', FORM_VALUES.scheduledAt, ['followUpCancelled']],
])(
  'notifies of the closure of a past request only while its proposal is ahead: it %s',
  async (_title, now, expectedKinds) => {
    const context = await createContextWithFollowUp({proposedTime: PROPOSAL.proposedTime});
    context.clock.setTime(now);

    await cancelFollowUp(context, PROVIDER, PROPOSAL);

    expect(await readNotificationKinds(context, CUSTOMER.userId)).toEqual(expectedKinds);
  },
);
