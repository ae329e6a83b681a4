import {DAY_MS, EMPTY_ADDRESS} from '@havali/domain';
import {
  CUSTOMER,
  FOLLOW_UP_ID,
  FORM_VALUES,
  PROVIDER,
  PROVIDER_ID,
  createContextWithParties,
  insertFollowUp,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {ADDRESS_VALUES} from '../../../test/support/followUpFixtures';
import {readNotificationKinds} from '../../../test/support/testContext';
import {getFollowUpAddresses} from './addresses';
import {createFollowUp} from './createFollowUp';
import {editFollowUp} from './editFollowUp';
import {expireFollowUps} from './expireFollowUps';
import {cancelFollowUp, confirmFollowUp, markFollowUpDone} from './transitions';

const INPUT = {...FORM_VALUES, id: FOLLOW_UP_ID, providerId: PROVIDER_ID, revision: 1};

async function createContextWithRequest() {
  const context = await createContextWithParties();
  await createFollowUp(context, CUSTOMER, {...INPUT, address: ADDRESS_VALUES});
  return context;
}

async function createContextWithConfirmation() {
  const context = await createContextWithRequest();
  await confirmFollowUp(context, PROVIDER, INPUT);
  return context;
}

async function readAddress(context) {
  return (await getFollowUpAddresses(context).doc(FOLLOW_UP_ID).get()).data();
}

it('shows only the district in a request', async () => {
  const context = await createContextWithRequest();

  const followUp = await readFollowUp(context);

  expect(followUp.district).toEqual({cityId: 'tehran', id: 'vanak'});
  expect(JSON.stringify(followUp)).not.toMatch(/13th Street|35\.7575/);
  expect(await readAddress(context)).toMatchObject({readerId: null});
});

it('lets the provider read the address after confirming', async () => {
  const context = await createContextWithConfirmation();

  expect(await readAddress(context)).toMatchObject({
    readerId: 'provider-user-1',
    text: '13th Street, No. 8',
  });
});

it.each([
  ['Done', context => markFollowUpDone(context, CUSTOMER, INPUT)],
  ['Cancelled', context => cancelFollowUp(context, PROVIDER, INPUT)],
  [
    'Missed',
    context => {
      context.clock.setTime(INPUT.scheduledAt + DAY_MS);
      return expireFollowUps(context);
    },
  ],
])('revokes the access of the provider when the follow-up is %s', async (_state, closeFollowUp) => {
  const context = await createContextWithConfirmation();

  await closeFollowUp(context);

  expect(await readAddress(context)).toMatchObject({readerId: null});
});

it('treats a repeated creation with the same address as a retry', async () => {
  const context = await createContextWithRequest();

  await createFollowUp(context, CUSTOMER, {...INPUT, address: ADDRESS_VALUES});

  expect(await readFollowUp(context)).toMatchObject({revision: 1});
});

it('tells the provider of an edit that changes only the street address', async () => {
  const context = await createContextWithConfirmation();

  await editFollowUp(context, CUSTOMER, {...INPUT, address: {...ADDRESS_VALUES, text: 'No. 9'}});

  expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual(['followUpEdited']);
});

it('keeps the address when an edit omits it', async () => {
  const context = await createContextWithRequest();

  await editFollowUp(context, CUSTOMER, {...INPUT, note: 'Third bell'});

  expect(await readAddress(context)).toMatchObject({text: '13th Street, No. 8'});
});

it('deletes the address when an edit empties it', async () => {
  const context = await createContextWithConfirmation();

  await editFollowUp(context, CUSTOMER, {...INPUT, address: EMPTY_ADDRESS});

  expect(await readAddress(context)).toBeUndefined();
});

it('leaves a follow-up without the optional fields unchanged when its form is saved as it opened', async () => {
  const context = await createContextWithParties();
  const followUp = await insertFollowUp(context);

  await editFollowUp(context, CUSTOMER, {...INPUT, address: EMPTY_ADDRESS, amountToman: null});

  expect(await readFollowUp(context)).toEqual(followUp);
});
