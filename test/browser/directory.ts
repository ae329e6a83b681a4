import {createProviderLink} from '@havali/domain';
import type {Page} from '@playwright/test';
import {insertProvider} from '../support/insertFixtures';
import {backend, openLink, pressControl} from './app';

/** Returns the id of Bahram Tavakoli, whom Home then shows as saved and as recently called. */
export async function saveAndCallNewProvider(page: Page) {
  const {id} = await insertProvider(backend, {
    displayName: 'Bahram Tavakoli',
    photoKey: 'profile/sample-m1',
  });
  await openLink(page, createProviderLink(id));
  await pressControl(page, 'Save specialist');
  await pressControl(page, 'Call');
  await pressControl(page, 'Back');
  return id;
}
