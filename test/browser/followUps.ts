import {createProviderLink, type FollowUp} from '@havali/domain';
import type {Page} from '@playwright/test';
import {createFollowUpFixture} from '../support/followUpFixtures';
import {insertProvider, insertUser} from '../support/insertFixtures';
import {backend, openLink, pressControl, updateDevice} from './app';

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

export async function openFollowUpForm(page: Page, providerId: string) {
  await openLink(page, createProviderLink(providerId));
  await pressControl(page, 'Register follow-up');
}

export async function chooseLastMidnight(page: Page) {
  await page.getByRole('radio').filter({hasText: 'Today'}).click();
  await pressControl(page, 'Time, 10:00');
  await page.getByLabel('HH:MM').fill('0:00');
  await pressControl(page, 'OK');
}

/** The stand-in dialer does not cover the app by itself. */
export async function returnFromDialer(page: Page) {
  await updateDevice(page, {isInForeground: false});
  await updateDevice(page, {isInForeground: true});
}
