import {expect, type Page} from '@playwright/test';
import {insertUser} from '../support/insertFixtures';
import {backend, getVisibleText, launchApp, pressControl} from './app';

/** Opens the wizard as a new user, and returns that user's id. */
export async function launchWizard(page: Page, displayName: string, cityId: string) {
  const {id: userId} = await insertUser(backend, {displayName, cityId});
  await launchApp(page, {userId, settings: {cityId}});
  await pressControl(page, 'Profile', 'tab');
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
