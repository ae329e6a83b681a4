import {expect, type Page} from '@playwright/test';
import {insertUser} from '../support/insertFixtures';
import {backend, getVisibleText, launchApp, pressControl} from './app';

/** Opens the wizard as a new user, and returns that user's id. */
export async function launchWizard(page: Page, displayName: string, cityId: string) {
  const {id: userId} = await insertUser(backend, {displayName, cityId});
  await launchApp(page, {userId, settings: {cityId}});
  await pressControl(page, 'Profile', 'tab');
  // The wizard preselects only a city that the phone's catalogue has.
  const {name} = (await backend.collections.cities.doc(cityId).get()).data();
  await expect(page.getByRole('button', {name: `City, ${name.en}`})).toBeVisible();
  await pressControl(page, 'Become a specialist');
  return userId;
}

export async function chooseBaseDistrict(page: Page, districtName: string) {
  await pressControl(page, /^Your district/);
  await page.getByRole('dialog').getByRole('textbox').fill(districtName);
  await pressControl(page, new RegExp(`^${districtName}`), 'radio');
}

export async function uploadPhoto(page: Page) {
  await pressControl(page, 'Camera');
  await expect(getVisibleText(page, 'Uploaded')).toBeVisible();
}

export async function continueTo(page: Page, headerSubtitle: string) {
  await pressControl(page, 'Continue');
  await expect(getVisibleText(page, headerSubtitle)).toBeVisible();
}

export async function completeWizard(page: Page, cityName: string) {
  await page.getByLabel('Search skills').fill('faucet');
  await pressControl(page, 'Faucet installation', 'checkbox');
  await continueTo(page, 'Step 2 of 7');
  await expect(page.getByRole('radio', {name: cityName, checked: true})).toBeVisible();
  await continueTo(page, 'Step 3 of 7');
  await chooseBaseDistrict(page, 'Vanak');
  await pressControl(page, `All of ${cityName}`, 'checkbox');
  await continueTo(page, 'Step 4 of 7');
  await page.getByLabel('About your work').fill('I have installed faucets for 18 years.');
  await continueTo(page, 'Step 5 of 7');
  await uploadPhoto(page);
  await continueTo(page, 'Step 6 of 7');
  await continueTo(page, 'Step 7 of 7');
  await uploadPhoto(page);
  await continueTo(page, 'Final check');
  await pressControl(page, 'Send for review');
}
