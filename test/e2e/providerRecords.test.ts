import {expect, test} from '@playwright/test';
import {CALLABLES} from '../../functions/src/registry';
import {backend, launchApp, pressControl, readDevice} from '../browser/app';
import {saveAndCallNewProvider} from '../browser/directory';
import {insertAdminCaller} from '../support/insertFixtures';

test('a saved and recently called provider follows a suspension and a reinstatement', async ({
  page,
}) => {
  const admin = await insertAdminCaller(backend);
  const callButton = page.getByRole('button', {name: 'Call Bahram Tavakoli'});
  await launchApp(page);
  const providerId = await saveAndCallNewProvider(page);
  await expect(callButton).toHaveCount(1);

  await CALLABLES.suspendProvider(backend, admin, {providerId, reason: 'Complaints'});
  await page.reload();
  await expect(page.getByText('No longer listed')).toHaveCount(1);
  await expect(callButton).toHaveCount(0);

  await pressControl(page, 'Profile', 'tab');
  await CALLABLES.reinstateProvider(backend, admin, {providerId});
  await pressControl(page, 'Home', 'tab');
  await expect(callButton).toHaveCount(1);
  await callButton.click();
  expect((await readDevice(page)).dialedNumbers).toEqual(['09123456789', '09123456789']);
});
