import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@havali/domain';
import type {Query} from 'firebase-admin/firestore';
import {CALLABLES} from '../../functions/src/registry';
import {logCall} from './contactEvents';
import {AGENDA_ENTRY_VALUES} from './followUpContext';
import {insertAdminCaller, insertUser} from './insertFixtures';
import {uploadImage} from './providerFixtures';
import {OWNER_CALLER, PROVIDER_ID, callSubmitReview} from './reviews';
import {signInWithCode} from './signInCodes';
import {createCaller, type TestContext} from './testContext';

export const PERSONAL_DATA = {
  phone: '09351234567',
  displayName: 'Shirin Kamali',
  providerName: 'Kamali Plumbing',
  contactPhone: '02188776655',
};

const PERSONAL_TEXT = `I am ${PERSONAL_DATA.displayName}. Call me on ${PERSONAL_DATA.phone}.`;

async function createVerifiedProfile(context: TestContext, caller, admin) {
  await CALLABLES.publishCatalog(context, admin, {});
  const profile = {
    categoryIds: ['faucet-installation'],
    cityId: 'tehran',
    baseDistrictId: 'vanak',
    districts: ['all'],
    position: null,
    displayName: PERSONAL_DATA.providerName,
    description: PERSONAL_TEXT,
    photoKey: await uploadImage(context, caller, 'profile'),
    contactPhone: PERSONAL_DATA.contactPhone,
  };
  const identityFileKey = await uploadImage(context, caller, 'identity');
  const {providerId} = await CALLABLES.registerProvider(context, caller, {
    ...profile,
    identityFileKey,
  });
  const [{id, fingerprint}] = await CALLABLES.listPendingApprovals(context, admin, {});
  await CALLABLES.decideIdentityDocument(context, admin, {
    id,
    fingerprint,
    decision: {status: 'Approved'},
  });
  await CALLABLES.updateProviderProfile(context, caller, {
    ...profile,
    contactPhone: PERSONAL_DATA.phone,
  });
  await CALLABLES.addLicense(context, caller, {
    id: randomUUID(),
    title: PERSONAL_TEXT,
    fileKey: await uploadImage(context, caller, 'license'),
  });
  await CALLABLES.addPortfolioItem(context, caller, {
    id: randomUUID(),
    caption: PERSONAL_TEXT,
    imageKey: await uploadImage(context, caller, 'portfolio'),
  });
  return providerId;
}

export async function requestFollowUp(context: TestContext, customer, providerId = PROVIDER_ID) {
  const id = randomUUID();
  await CALLABLES.createFollowUp(context, customer, {
    id,
    providerId,
    title: 'Fix the kitchen faucet',
    note: '',
    address: {district: null, text: PERSONAL_TEXT, position: null},
    scheduledAt: context.clock.now() + DAY_MS,
    leadMinutes: 60,
  });
  return id;
}

/** Creates every kind of document that links a customer with a provider. */
async function createInteractions(context: TestContext, customer, owner, providerId: string) {
  await context.collections.users.doc(customer.userId).update({savedProviderIds: [providerId]});
  await logCall(context, customer, {providerId});
  const followUpId = await requestFollowUp(context, customer, providerId);
  await CALLABLES.confirmFollowUp(context, owner, {id: followUpId, revision: 1});
  await CALLABLES.declineFollowUp(context, owner, {
    id: await requestFollowUp(context, customer, providerId),
  });
  const doneId = await requestFollowUp(context, customer, providerId);
  await CALLABLES.confirmFollowUp(context, owner, {id: doneId, revision: 1});
  await CALLABLES.markFollowUpDone(context, customer, {id: doneId});
  const review = await callSubmitReview(context, customer, {providerId, rating: 4});
  await CALLABLES.replyToReview(context, owner, {reviewId: review.id, reply: 'Thank you.'});
  await CALLABLES.submitReport(context, customer, {
    targetKind: 'provider',
    targetId: providerId,
    reason: 'other',
    text: PERSONAL_TEXT,
  });
  await CALLABLES.blockCustomer(context, owner, {followUpId});
}

/** Rate limits and run time rule out creating this many documents through the callables. */
async function copyFirstDocument(query: Query, copyCount: number) {
  const [original] = (await query.limit(1).get()).docs;
  const batch = query.firestore.batch();
  for (let index = 0; index < copyCount; index++) {
    const id = randomUUID();
    batch.create(original.ref.parent.doc(id), {...original.data(), id});
  }
  await batch.commit();
}

/**
 * Creates an account with PERSONAL_DATA that is a customer of PROVIDER_ID, a provider and an admin.
 * It has used every feature and owns over 1,000 documents.
 */
export async function createPopulatedAccount(context: TestContext) {
  const {phone, displayName} = PERSONAL_DATA;
  const {userId} = await signInWithCode(context, {phone, displayName});
  await context.auth.createUser({uid: userId});
  const caller = createCaller(userId);
  const admin = await insertAdminCaller(context);
  const otherCustomer = createCaller((await insertUser(context)).id);

  const providerId = await createVerifiedProfile(context, caller, admin);
  await uploadImage(context, caller, 'identity');
  await createInteractions(context, caller, OWNER_CALLER, PROVIDER_ID);
  await createInteractions(context, otherCustomer, caller, providerId);
  await CALLABLES.saveAgendaEntry(context, caller, {
    ...AGENDA_ENTRY_VALUES,
    addressText: PERSONAL_TEXT,
  });
  await CALLABLES.sendSupportMessage(context, caller, {id: randomUUID(), text: PERSONAL_TEXT});
  await CALLABLES.replyToSupportThread(context, admin, {
    id: randomUUID(),
    userId,
    text: `Hello, ${displayName}.`,
  });
  await CALLABLES.listReports(context, {...caller, isAdmin: true}, {});

  const {contactEvents, followUps, supportMessages} = context.collections;
  await copyFirstDocument(contactEvents.where('customerId', '==', userId), 450);
  await copyFirstDocument(supportMessages.where('userId', '==', userId), 450);
  await copyFirstDocument(
    followUps.where('customerId', '==', userId).where('state', '==', 'Declined'),
    150,
  );
  return {caller, providerId};
}
