import {expect, type Page} from '@playwright/test';
import {launchApp, openLink, waitForServerData} from './app';

export async function launchOnDashboard(page: Page, {userId}: {userId: string}) {
  await launchApp(page, {userId});
  await openLink(page, 'havali://dashboard');
  await expect(page.getByRole('heading', {name: /^Hello/})).toBeVisible();
  await waitForServerData(page);
}
