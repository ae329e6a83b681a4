import {expect, test, type Page} from '@playwright/test';
import {TEST_LOGINS, getTestProviderId} from '../../dev/testLogins';
import {backend, getVisibleText, launchApp, pressControl, updateDevice} from '../browser/app';
import {insertUser} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

async function findSeededProviderId(groupId: string) {
  const {docs} = await backend.collections.providers
    .where('status', '==', 'Verified')
    .where('groupIds', 'array-contains', groupId)
    .limit(1)
    .get();
  return docs[0].id;
}

async function launchWithSavedProviders(page: Page) {
  const otherIds = await Promise.all(['cleaning', 'electrical'].map(findSeededProviderId));
  const savedProviderIds = [getTestProviderId(TEST_LOGINS.provider), ...otherIds];
  const user = await insertUser(backend, {savedProviderIds});
  await launchApp(page, {userId: user.id});
  await pressControl(page, /^Call .*رضا احمدی/);
}

test('no saved providers', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'My specialists');
  await captureScreen(page, 'saved-empty');
});

test('saved and recently called providers', async ({page}) => {
  await launchWithSavedProviders(page);
  await captureScreen(page, 'home-with-providers', getVisibleText(page, 'Recently called'));
  await pressControl(page, 'My specialists');
  await captureScreen(page, 'saved');
});

test('recent calls offline', async ({page}) => {
  await launchWithSavedProviders(page);
  await pressControl(page, 'My specialists');
  await pressControl(page, 'Recently called', 'tab');
  await updateDevice(page, {isOnline: false});
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await captureScreen(page, 'recent-offline');
  await pressControl(page, /^Remove /);
  await captureScreen(page, 'recent-removal');
});
