import type {Page} from '@playwright/test';
import {createUniquePhone} from '../support/fixtures';
import {insertProvider} from '../support/insertFixtures';
import {backend, launchApp, pressControl} from './app';

/** Opens Change number as a provider whose contact number is the sign-in number. */
export async function launchOnChangePhone(page: Page) {
  const phone = createUniquePhone();
  const {userId} = await insertProvider(
    backend,
    {status: 'PendingVerification', contactPhone: phone},
    {phone},
  );
  await launchApp(page, {userId});
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Change number');
  return userId;
}
