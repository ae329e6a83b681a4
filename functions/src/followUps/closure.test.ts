import {
  CUSTOMER,
  FOLLOW_UP_ID,
  PROVIDER,
  createContextWithFollowUp,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {cancelFollowUp, declineFollowUp} from './transitions';

it.each([
  ['provider', 'outsideArea', declineFollowUp, PROVIDER],
  ['customer', 'foundAnother', cancelFollowUp, CUSTOMER],
  ['provider', null, cancelFollowUp, PROVIDER],
])('records the actor %s and the reason %s', async (actor, reason, callHandler, caller) => {
  const context = await createContextWithFollowUp();

  await callHandler(context, caller, {id: FOLLOW_UP_ID, reason});

  expect((await readFollowUp(context)).closure).toEqual({actor, reason, isSeriesEnd: false});
});

it("refuses the other role's reason", async () => {
  const context = await createContextWithFollowUp();

  await expect(
    cancelFollowUp(context, CUSTOMER, {id: FOLLOW_UP_ID, reason: 'fullyBooked'}),
  ).rejects.toMatchObject({code: 'invalidInput'});
});
