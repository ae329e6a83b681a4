import {
  CUSTOMER,
  FOLLOW_UP_ID,
  PROVIDER,
  PROVIDER_ID,
  createContextWithFollowUp,
  injectPushFailure,
  readFollowUp,
} from '../../../test/support/followUpContext';
import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {deleteAccount} from '../deletion/deleteAccount';
import {confirmFollowUp} from '../followUps/transitions';
import {reinstateProvider, resumeSuspensions, suspendProvider} from './suspension';

jest.mock('firebase-functions/logger');

async function interruptSuspension() {
  const context = await createContextWithFollowUp();
  const admin = await insertAdminCaller(context);
  const input = {providerId: PROVIDER_ID, reason: 'Repeated complaints'};
  await expect(
    suspendProvider(injectPushFailure(context, CUSTOMER.userId), admin, input),
  ).rejects.toThrow('Failed to cancel');
  return {context, admin};
}

describe('an interrupted suspension', () => {
  it('allows no confirmation', async () => {
    const {context} = await interruptSuspension();

    const result = confirmFollowUp(context, PROVIDER, {id: FOLLOW_UP_ID, revision: 1});

    await expect(result).rejects.toMatchObject({code: 'providerUnavailable'});
  });

  it('is finished by resumeSuspensions', async () => {
    const {context} = await interruptSuspension();

    await resumeSuspensions(context);

    expect(await readFollowUp(context)).toMatchObject({state: 'Cancelled'});
  });

  it('cancels nothing after a reinstatement', async () => {
    const {context, admin} = await interruptSuspension();
    await reinstateProvider(context, admin, {providerId: PROVIDER_ID});

    await resumeSuspensions(context);

    expect(await readFollowUp(context)).toMatchObject({state: 'Pending'});
  });

  it('leaves no record of a provider who has deleted the account', async () => {
    const {context} = await interruptSuspension();
    await deleteAccount(context, PROVIDER, {});

    await resumeSuspensions(context);

    expect(await readDocuments(context.firestore.collection('pendingSuspensions'))).toEqual([]);
  });
});
