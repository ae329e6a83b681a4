import {expect, test} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/testLogins';
import {openLink, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';

test('a typed license title survives a link to the dashboard', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, /^Licenses/);
  await pressControl(page, 'Add a license');
  await page.getByLabel('License title').fill('Gas fitting');
  await openLink(page, 'havali://dashboard');

  await pressControl(page, 'Keep editing');

  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(page.getByLabel('License title')).toHaveValue('Gas fitting');
});

test('a reply sheet makes way for a linked screen and returns with its text', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, /^Reviews/);
  await pressControl(page, 'Reply');
  await page.getByLabel('Your reply').fill('Thank you');
  await openLink(page, 'havali://support');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressControl(page, 'Back');

  await expect(page.getByLabel('Your reply')).toHaveValue('Thank you');
});
