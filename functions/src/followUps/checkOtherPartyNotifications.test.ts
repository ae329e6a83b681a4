import {
  CUSTOMER,
  FOLLOW_UP_ID,
  PROVIDER,
  createContextWithFollowUp,
} from '../../../test/support/followUpContext';
import {insertUser} from '../../../test/support/insertFixtures';
import {createCaller} from '../../../test/support/testContext';
import {checkOtherPartyNotifications} from './checkOtherPartyNotifications';

const INPUT = {id: FOLLOW_UP_ID};

it.each([
  [CUSTOMER, false],
  [PROVIDER, true],
])('with the provider’s toggle off, answers %j with %s', async (caller, expectedValue) => {
  const context = await createContextWithFollowUp();
  await context.collections.users.doc(PROVIDER.userId).update({areNotificationsEnabled: false});

  expect(await checkOtherPartyNotifications(context, caller, INPUT)).toEqual({
    areNotificationsEnabled: expectedValue,
  });
});

it('forbids a caller who is not a party', async () => {
  const context = await createContextWithFollowUp();
  const {id} = await insertUser(context);

  await expect(
    checkOtherPartyNotifications(context, createCaller(id), INPUT),
  ).rejects.toMatchObject({code: 'forbidden'});
});

it('reveals nothing once the follow-up is closed', async () => {
  const context = await createContextWithFollowUp({state: 'Done'});

  await expect(checkOtherPartyNotifications(context, CUSTOMER, INPUT)).rejects.toMatchObject({
    code: 'invalidState',
  });
});
