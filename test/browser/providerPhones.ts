import {randomUUID} from 'node:crypto';
import {createProviderLink, type ProviderProfile} from '@havali/domain';
import {expect, type Page} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {DEV_PAGES_URL} from '../../dev/ports';
import {insertUser} from '../support/insertFixtures';
import {
  backend,
  expectText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  updateDevice,
} from './app';
import {insertCity} from './insertCity';
import {launchAsNewProvider} from './providerAccount';

const CALLABLE_NAMES_BY_KIND = {
  identity: 'decideIdentityDocument',
  license: 'decideLicense',
  profileChange: 'decideProfileChange',
} as const;

type SubmissionKind = keyof typeof CALLABLE_NAMES_BY_KIND;

/** Opens the dashboard of Reza Ahmadi, by default Verified, the only provider of Test City. */
export async function launchProviderPhone(page: Page, overrides: Partial<ProviderProfile> = {}) {
  return launchAsNewProvider(page, {status: 'Verified', cityId: await insertCity(), ...overrides});
}

/** Opens Home as a new user in the provider's city, and returns that user's id. */
export async function launchCustomerPhone(page: Page, {cityId}: {cityId: string}) {
  const {id: userId} = await insertUser(backend, {cityId});
  await launchApp(page, {userId, settings: {cityId}});
  await expectText(page, 'Test City');
  return userId;
}

export function openProviderPage(page: Page, {id}: ProviderProfile) {
  return openLink(page, createProviderLink(id));
}

/** Opens the provider's page on the phone of a new customer, and returns that customer's id. */
export async function launchOnProviderPage(page: Page, provider: ProviderProfile) {
  const userId = await launchCustomerPhone(page, provider);
  await openProviderPage(page, provider);
  return userId;
}

/** Starts a new process on Home, with the phone's stored data. */
export async function restartApp(page: Page) {
  await updateDevice(page, {isAppOpen: false});
  await updateDevice(page, {isAppOpen: true});
}

export async function searchFor(page: Page, query: string) {
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill(query);
}

export function fetchPublicPage({id}: ProviderProfile) {
  return fetch(`${DEV_PAGES_URL}/provider/${id}?lang=en`);
}

export function insertIdentityDocument({id: providerId, userId}: ProviderProfile) {
  const id = randomUUID();
  return backend.collections.identityDocuments.doc(id).set({
    id,
    providerId,
    userId,
    fileKey: `identity/${id}`,
    status: 'Pending',
    rejectReason: null,
    createdAt: Date.now(),
  });
}

async function decideSubmission(provider: ProviderProfile, kind: SubmissionKind, decision) {
  const approvals = await callAsAdmin('listPendingApprovals', {});
  const {id, fingerprint} = approvals.find(
    approval => approval.providerId === provider.id && approval.kind === kind,
  );
  await callAsAdmin(CALLABLE_NAMES_BY_KIND[kind], {id, fingerprint, decision});
  return id;
}

/** Returns the submission's id. */
export function approveSubmission(provider: ProviderProfile, kind: SubmissionKind) {
  return decideSubmission(provider, kind, {status: 'Approved'});
}

export function rejectSubmission(provider: ProviderProfile, kind: SubmissionKind, reason: string) {
  return decideSubmission(provider, kind, {status: 'Rejected', reason});
}

export function suspendProvider({id}: ProviderProfile) {
  return callAsAdmin('suspendProvider', {providerId: id, reason: 'A complaint is being checked'});
}

/** Compares once the server has no undelivered notification left for `userId`. */
export async function expectNotifications(page: Page, userId: string, expectedTexts: string[]) {
  const undeliveredNotifications = backend.firestore
    .collection('notifications')
    .where('recipientId', '==', userId)
    .where('isAcknowledged', '==', false);
  await expect.poll(async () => (await undeliveredNotifications.get()).size).toBe(0);
  const {notifications} = await readDevice(page);
  expect(notifications.map(({title, body}) => `${title}: ${body}`)).toEqual(expectedTexts);
}

export async function pressLastNotification(page: Page) {
  const {url} = (await readDevice(page)).notifications.at(-1);
  await updateDevice(page, {pendingNotificationUrl: url});
}
