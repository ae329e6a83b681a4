import {expect, test} from '@playwright/test';
import {backend, getVisibleText, launchApp, pressControl} from '../browser/app';
import {saveAndCallNewProvider} from '../browser/directory';
import {insertUser} from '../support/insertFixtures';

for (const controlName of ['Urgent: Locks', /^This season/]) {
  test(`${controlName} on Home leads to a provider to call`, async ({page}) => {
    await launchApp(page);

    await pressControl(page, controlName);

    await expect(page.getByRole('button', {name: /^Call /}).first()).toBeVisible();
  });
}

test('the invitation for providers asks a guest to sign in', async ({page}) => {
  await launchApp(page);

  await pressControl(page, /^Are you a specialist/);

  await expect(page.getByRole('textbox', {name: 'Mobile number'})).toBeVisible();
});

test('a double tap on Remove in My specialists removes one row', async ({page}) => {
  const user = await insertUser(backend, {savedProviderIds: ['deleted-1', 'deleted-2']});
  const removeButtons = page.getByRole('button', {name: 'Remove'});
  await launchApp(page, {userId: user.id});
  await pressControl(page, 'My specialists');
  await expect(getVisibleText(page, 'No longer listed')).toBeVisible();

  await removeButtons.first().dblclick({delay: 100});

  await expect(removeButtons).toHaveCount(1);
  await expect(removeButtons).toBeEnabled();
});

test('a provider that is removed from Saved stays in Recently called', async ({page}) => {
  await launchApp(page);
  await saveAndCallNewProvider(page);
  await pressControl(page, 'My specialists');

  await pressControl(page, /^Remove .*Bahram Tavakoli/);
  await pressControl(page, 'Remove');
  await expect(getVisibleText(page, 'Nobody saved yet')).toBeVisible();
  await pressControl(page, 'Recently called', 'tab');

  await expect(getVisibleText(page, 'Bahram Tavakoli')).toBeVisible();
});
