import {HOUR_MS, createProviderLink} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {DEV_MEDIA_BASE_URL} from '../../dev/connectEmulators';
import {callAsAdmin} from '../../dev/devServerClient';
import {launchAsNewUser, sendSupportMessage, submitPhone} from '../browser/account';
import {deleteOwnAccount, insertRegisteredUser} from '../browser/accountSessions';
import {
  backend,
  expectText,
  launchApp,
  openLink,
  pressControl,
  reloadApp,
  updateDevice,
  waitForServerData,
} from '../browser/app';
import {insertCity} from '../browser/insertCity';
import {completeWizard, launchWizard} from '../browser/providerWizard';
import {insertProvider} from '../support/insertFixtures';

/** Returns a list that receives the URL, headers and body of each later request. */
function recordRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', request => {
    const body = decodeURIComponent(request.postData() ?? '');
    requests.push(
      `${decodeURIComponent(request.url())} ${JSON.stringify(request.headers())} ${body}`,
    );
  });
  return requests;
}

async function listCallerIds(providerId: string) {
  const events = await backend.collections.contactEvents
    .where('providerId', '==', providerId)
    .get();
  return events.docs.map(event => event.data().customerId);
}

test('a search by name is sent without the account or the position', async ({page}) => {
  const {id} = await launchAsNewUser(page);
  const requests = recordRequests(page);
  await pressControl(page, 'Search');

  await page.getByRole('textbox').fill('Daneshvar');

  const listSearches = () => requests.filter(request => request.includes('nameListings'));
  await expect.poll(listSearches).not.toEqual([]);
  expect(listSearches().join()).not.toMatch(new RegExp(`Bearer|${id}|35\\.73|51\\.41`));
});

test('a list shows distances without sending the position', async ({page}) => {
  const requests = recordRequests(page);
  await launchApp(page, {device: {position: {lat: 35.731234, lng: 51.415678}}});

  await pressControl(page, 'Plumbing');

  await expectText(page, /\d\skm/);
  expect(requests.join()).not.toMatch(/35\.73|51\.41/);
});

test("a guest's call joins the account at sign-in, and leaves it at deletion", async ({page}) => {
  const user = await insertRegisteredUser();
  const provider = await insertProvider(backend, {cityId: await insertCity()});
  await launchApp(page);
  await openLink(page, createProviderLink(provider.id));
  await pressControl(page, 'Call');
  await expect.poll(() => listCallerIds(provider.id)).toEqual([null]);
  await reloadApp(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign in');

  await page.getByLabel('Verification code').fill(await submitPhone(page, user.phone));
  await expect.poll(() => listCallerIds(provider.id)).toEqual([user.id]);

  await deleteOwnAccount(page);
  await expect.poll(() => listCallerIds(provider.id)).toEqual([null]);
});

test("deletion removes a provider's photo and identity document from storage", async ({page}) => {
  const userId = await launchWizard(page, 'Kaveh Daneshvar', await insertCity());
  await completeWizard(page, 'Test City');
  await expectText(page, 'We are checking your document');
  const {identityDocuments, providers} = backend.collections;
  const [provider] = (await providers.where('userId', '==', userId).get()).docs;
  const [{id}] = (await identityDocuments.where('providerId', '==', provider.id).get()).docs;
  const {url: identityUrl} = await callAsAdmin('createDocumentUrl', {kind: 'identity', id});
  const urls = [identityUrl, `${DEV_MEDIA_BASE_URL}/${provider.data().photoKey}`];
  const fetchStatuses = () => Promise.all(urls.map(async url => (await fetch(url)).status));
  expect(await fetchStatuses()).toEqual([200, 200]);

  await deleteOwnAccount(page);

  await expect.poll(fetchStatuses).toEqual([404, 404]);
});

test('the age of cached follow-ups survives two offline restarts', async ({page}) => {
  await launchAsNewUser(page);
  await pressControl(page, 'Follow-ups', 'tab');
  await waitForServerData(page);
  await updateDevice(page, {isOnline: false});
  await page.clock.setSystemTime(Date.now() + 3.5 * HOUR_MS);
  await reloadApp(page);
  await pressControl(page, 'Follow-ups', 'tab');
  await expectText(page, /^Offline/);

  await reloadApp(page);

  await pressControl(page, 'Follow-ups', 'tab');
  await expectText(page, 'Offline. Last updated 3 hours ago.');
});

test('the update screen stops offering a provider whom the operator suspends', async ({page}) => {
  const provider = await insertProvider(backend, {cityId: await insertCity()});
  await launchApp(page);
  await openLink(page, createProviderLink(provider.id));
  await pressControl(page, 'Call');
  const minimumBuild = {buildNumber: 9999, updateUrl: 'https://store.example.test/havali'};
  const minimumBuilds = {android: minimumBuild, ios: minimumBuild};
  // The stored minimum would apply to every other test.
  await page.route('**/getServerStatus', route =>
    route.fulfill({json: {result: {serverTime: Date.now(), minimumBuilds}}}),
  );
  await reloadApp(page);
  await expectText(page, 'You can still call');

  await callAsAdmin('suspendProvider', {providerId: provider.id, reason: 'A complaint is open'});

  await reloadApp(page);
  await expectText(page, 'Time to update Havali');
  await expect(page.getByText('You can still call')).toBeHidden();
});

test('an unsent message is sent after a crash and Restart', async ({page}) => {
  const {id} = await launchAsNewUser(page);
  await pressControl(page, 'Support', 'tab');
  await updateDevice(page, {isOnline: false});
  await sendSupportMessage(page, 'Do you list piano tuners?');
  await expectText(page, 'Queued · waiting to send');
  await pressControl(page, 'Profile', 'tab');
  await page.evaluate(() => {
    const {sessionStore} = window.previewControls;
    sessionStore.setState({user: {...sessionStore.getState().user, phone: null}});
  });
  await expectText(page, 'Your follow-ups and unsent messages are safe.');

  await pressControl(page, 'Restart');

  await updateDevice(page, {isOnline: true});
  const thread = backend.firestore.doc(`supportThreads/${id}`);
  await expect
    .poll(async () => (await thread.get()).get('lastText'))
    .toBe('Do you list piano tuners?');
});
