import {DAY_MS} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  PROVIDER_USER_PHONE,
  REMINDER_TIME,
  createContextWithFollowUp,
  createContextWithParties,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {listSmsTexts, runSmsSweeps} from '../../../test/support/smsSweeps';
import {readNotificationKinds} from '../../../test/support/testContext';
import {createFollowUp} from './createFollowUp';
import {dispatchReminders} from './dispatchReminders';
import {editFollowUp} from './editFollowUp';
import {proposeFollowUpTime} from './proposals';
import {cancelFollowUp, confirmFollowUp, markFollowUpDone} from './transitions';

jest.mock('firebase-functions/logger');

const INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID};

async function applyEdit(context, changes: object) {
  await editFollowUp(context, CUSTOMER, {...(await readFollowUp(context)), ...changes});
}

const STEPS = {
  request: context => createFollowUp(context, CUSTOMER, INPUT),
  confirm: async context => confirmFollowUp(context, PROVIDER, await readFollowUp(context)),
  editNote: context => applyEdit(context, {note: 'Third bell'}),
  moveTo10Jan: context => applyEdit(context, {scheduledAt: INPUT.scheduledAt}),
  moveTo12Jan: context => applyEdit(context, {scheduledAt: INPUT.scheduledAt + 2 * DAY_MS}),
  moveTo14Jan: context => applyEdit(context, {scheduledAt: INPUT.scheduledAt + 4 * DAY_MS}),
  propose12Jan: async context =>
    proposeFollowUpTime(context, PROVIDER, {
      ...(await readFollowUp(context)),
      proposedTime: INPUT.scheduledAt + 2 * DAY_MS,
    }),
  cancel: context => cancelFollowUp(context, CUSTOMER, INPUT),
  cancelAsProvider: context => cancelFollowUp(context, PROVIDER, INPUT),
  markDone: context => markFollowUpDone(context, CUSTOMER, INPUT),
  sendSms: runSmsSweeps,
  sendSmsWithTimeout(context) {
    context.smsSender.timeoutPhones.add(PROVIDER_USER_PHONE);
    return runSmsSweeps(context);
  },
  reachScheduledTime: context => context.clock.setTime(INPUT.scheduledAt),
  dispatchReminder(context) {
    context.clock.setTime(REMINDER_TIME);
    return dispatchReminders(context);
  },
};

async function applySteps(context, stepNames: string[]) {
  for (const name of stepNames) {
    await STEPS[name](context);
  }
}

describe('a Confirmed follow-up', () => {
  it.each([
    [
      ['moveTo12Jan', 'moveTo10Jan'],
      ['Havali: The customer moved the job on 12 Jan at 10:00 to 10 Jan at 10:00.'],
    ],
    [['cancelAsProvider'], ['Havali: The job on 10 Jan at 10:00 was cancelled by the specialist.']],
    [
      ['moveTo12Jan', 'moveTo14Jan', 'editNote'],
      ['Havali: The customer moved the job on 10 Jan at 10:00 to 14 Jan at 10:00.'],
    ],
    [
      ['moveTo12Jan', 'sendSms', 'cancel'],
      [
        'Havali: The customer moved the job on 10 Jan at 10:00 to 12 Jan at 10:00.',
        'Havali: The job on 12 Jan at 10:00 was cancelled by the customer.',
      ],
    ],
    [['markDone'], ['Havali: The job on 10 Jan at 10:00 was marked done by the customer.']],
    [['reachScheduledTime', 'markDone'], []],
  ])('after %j sends %j', async (stepNames, expectedTexts) => {
    const context = await createContextWithFollowUp({state: 'Confirmed'});

    await applySteps(context, [...stepNames, 'sendSms']);

    expect(listSmsTexts(context)).toEqual(expectedTexts);
  });

  it.each([
    ['editNote', ['followUpReminder']],
    ['moveTo12Jan', []],
    ['cancel', []],
  ])(
    'with an undelivered reminder and then %s leaves the customer %j',
    async (name, expectedKinds) => {
      const context = await createContextWithFollowUp({state: 'Confirmed'});

      await applySteps(context, ['dispatchReminder', name]);

      expect(await readNotificationKinds(context, CUSTOMER.userId)).toEqual(expectedKinds);
    },
  );
});

it('cancels both times after a move that a phone may have shown without acknowledging it', async () => {
  const context = await createContextWithFollowUp({state: 'Confirmed'});

  await applySteps(context, ['moveTo12Jan', 'cancel', 'sendSms']);

  expect(listSmsTexts(context).sort()).toEqual([
    'Havali: The job on 10 Jan at 10:00 was cancelled by the customer.',
    'Havali: The job on 12 Jan at 10:00 was cancelled by the customer.',
  ]);
});

it('cancels both times after the SMS of a move has timed out', async () => {
  const context = await createContextWithFollowUp({state: 'Confirmed'});

  await applySteps(context, ['moveTo12Jan', 'sendSmsWithTimeout', 'cancel', 'sendSms']);

  expect(listSmsTexts(context).slice(1).sort()).toEqual([
    'Havali: The job on 10 Jan at 10:00 was cancelled by the customer.',
    'Havali: The job on 12 Jan at 10:00 was cancelled by the customer.',
  ]);
});

it('cancels all three times after two moves that were not acknowledged', async () => {
  const context = await createContextWithFollowUp({state: 'Confirmed'});

  await applySteps(context, ['moveTo12Jan', 'moveTo14Jan', 'cancel', 'sendSms']);

  expect(listSmsTexts(context).sort()).toEqual([
    'Havali: The job on 10 Jan at 10:00 was cancelled by the customer.',
    'Havali: The job on 12 Jan at 10:00 was cancelled by the customer.',
    'Havali: The job on 14 Jan at 10:00 was cancelled by the customer.',
  ]);
});

it("cancels a request's first time after its SMS timed out and it was moved", async () => {
  const context = await createContextWithParties();

  await applySteps(context, ['request', 'sendSmsWithTimeout', 'moveTo12Jan', 'cancel', 'sendSms']);

  expect(listSmsTexts(context).at(-1)).toBe(
    'Havali: The job on 10 Jan at 10:00 was cancelled by the customer.',
  );
});

it('cancels the proposed time of a request whose own time has passed', async () => {
  const context = await createContextWithFollowUp({state: 'Pending'});

  await applySteps(context, ['propose12Jan', 'reachScheduledTime', 'cancel', 'sendSms']);

  expect(listSmsTexts(context)).toEqual([
    'Havali: The job on 12 Jan at 10:00 was cancelled by the customer.',
  ]);
});

describe('a new request', () => {
  it.each([
    [['moveTo12Jan'], ['Havali: New job request for 12 Jan at 10:00. Answer in the app.']],
    [['cancel'], []],
    [['confirm'], ['Havali: The job on 10 Jan at 10:00 was confirmed by the specialist.']],
    [
      ['sendSms', 'reachScheduledTime', 'moveTo12Jan'],
      [
        'Havali: New job request for 10 Jan at 10:00. Answer in the app.',
        'Havali: New job request for 12 Jan at 10:00. Answer in the app.',
      ],
    ],
  ])('after %j sends %j', async (stepNames, expectedTexts) => {
    const context = await createContextWithParties();

    await applySteps(context, ['request', ...stepNames, 'sendSms']);

    expect(listSmsTexts(context)).toEqual(expectedTexts);
  });

  it("leaves the provider's backlog with its nudge once it is answered", async () => {
    const context = await createContextWithParties();

    await applySteps(context, ['request', 'dispatchReminder', 'confirm']);

    expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual([]);
  });
});
