import {
  DAY_MS,
  createFollowUpLink,
  createProviderLink,
  getDefaultVisitTime,
  type FollowUp,
} from '@havali/domain';
import {expect, type Page} from '@playwright/test';
import {createFollowUpFixture} from '../support/followUpFixtures';
import {insertProvider, insertUser} from '../support/insertFixtures';
import {backend, launchApp, openLink, pressControl, updateDevice, waitForServerData} from './app';

/** Inserts a new customer and a new provider, and returns their ids as follow-up fields. */
export async function insertParties() {
  const customer = await insertUser(backend);
  const provider = await insertProvider(backend);
  return {customerId: customer.id, providerId: provider.id, providerUserId: provider.userId};
}

export async function insertFollowUp(overrides: Partial<FollowUp>) {
  const followUp = createFollowUpFixture(overrides, Date.now());
  await backend.collections.followUps.doc(followUp.id).set(followUp);
  return followUp;
}

/** Inserts a follow-up between new parties, by default Pending and for tomorrow at 10:00. */
export async function insertVisit(overrides: Partial<FollowUp> = {}) {
  return insertFollowUp({
    ...(await insertParties()),
    scheduledAt: getDefaultVisitTime(Date.now() + DAY_MS),
    ...overrides,
  });
}

export async function launchOnFollowUp(page: Page, userId: string, followUpId: string) {
  await launchApp(page, {userId});
  await openLink(page, createFollowUpLink(followUpId));
  await expect(page.getByRole('button', {name: 'More actions', exact: true})).toBeVisible();
  await waitForServerData(page);
}

export function launchOnBothPhones(customerPage: Page, providerPage: Page, followUp: FollowUp) {
  return Promise.all([
    launchOnFollowUp(customerPage, followUp.customerId, followUp.id),
    launchOnFollowUp(providerPage, followUp.providerUserId, followUp.id),
  ]);
}

export async function pressMenuCommand(page: Page, label: string) {
  await pressControl(page, 'More actions');
  await page.getByTestId('follow-up-commands').getByRole('button', {name: label}).click();
}

export async function chooseTime(page: Page, time: string) {
  await pressControl(page, /^Time, /);
  await page.getByLabel('HH:MM').fill(time);
  await pressControl(page, 'OK');
}

export async function openFollowUpForm(page: Page, providerId: string) {
  await openLink(page, createProviderLink(providerId));
  await pressControl(page, 'Register follow-up');
}

export async function chooseLastMidnight(page: Page) {
  await page.getByRole('radio').filter({hasText: 'Today'}).click();
  await chooseTime(page, '0:00');
}

/** The stand-in dialer does not cover the app by itself. */
export async function returnFromDialer(page: Page) {
  await updateDevice(page, {isInForeground: false});
  await updateDevice(page, {isInForeground: true});
}
