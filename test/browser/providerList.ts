import {expect, type Page} from '@playwright/test';
import {pressControl} from './app';

export async function openListFromSearch(page: Page, query: string, categoryName: RegExp) {
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill(query);
  await pressControl(page, categoryName);
  await expect(page.getByRole('button', {name: 'Filters', exact: true})).toBeVisible();
  await expect(getListedNames(page).first()).toBeVisible();
}

export function getListedNames(page: Page) {
  return page.getByTestId('provider-name').filter({visible: true});
}
