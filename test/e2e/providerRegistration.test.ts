import {createProviderLink} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {
  backend,
  getVisibleText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  updateDevice,
} from '../browser/app';
import {insertCity} from '../browser/insertCity';
import {insertPortfolio, launchAsNewProvider} from '../browser/providerAccount';
import {completeWizard, launchWizard, uploadPhoto} from '../browser/providerWizard';

/** Searches on a new installation, which has no cached index. */
async function searchAsGuest(browser, cityId: string, query: string) {
  const page = await browser.newPage();
  await launchApp(page, {settings: {cityId}});
  await expect(page.getByRole('button', {name: /Test City/})).toBeVisible();
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill(query);
  return page;
}

async function readDocumentsWhere(collectionName: string, fieldName: string, value: string) {
  const {docs} = await backend.firestore
    .collection(collectionName)
    .where(fieldName, '==', value)
    .get();
  return docs.map(snapshot => snapshot.data());
}

async function approveSubmission(callableName, providerId: string) {
  const approvals = await callAsAdmin('listPendingApprovals', {});
  const {id, fingerprint} = approvals.find(approval => approval.providerId === providerId);
  await callAsAdmin(callableName, {id, fingerprint, decision: {status: 'Approved'}});
}

test('acceptance 2: a new provider is findable only after an admin approves', async ({
  page,
  browser,
}) => {
  test.slow();
  const cityId = await insertCity();
  const userId = await launchWizard(page, 'Kaveh Daneshvar', cityId);
  await completeWizard(page, 'Test City');

  await expect(page.getByRole('tab', {name: 'Dashboard'})).toBeVisible();
  const [provider] = await readDocumentsWhere('providers', 'userId', userId);
  expect(provider.status).toBe('PendingVerification');
  const pageBeforeApproval = await searchAsGuest(browser, cityId, 'Daneshvar');
  await expect(getVisibleText(pageBeforeApproval, 'No match — try another word')).toBeVisible();
  await expect(pageBeforeApproval.getByText(/Names come only from lists/)).toBeHidden();
  await pageBeforeApproval.close();

  await approveSubmission('decideIdentityDocument', provider.id);

  const pageAfterApproval = await searchAsGuest(browser, cityId, 'Daneshvar');
  const result = pageAfterApproval.getByRole('button', {name: /Kaveh Daneshvar/});
  await expect(result.getByLabel('Identity verified')).toBeVisible();
  await pageAfterApproval.close();
});

test('acceptance 11: a 31st portfolio image shows the limit and uploads nothing', async ({
  page,
}) => {
  const {id, userId} = await launchAsNewProvider(page);
  await insertPortfolio(id, 30);
  await pressControl(page, /^Portfolio/);

  await pressControl(page, 'Add photos');

  await expect(
    getVisibleText(page, 'A portfolio holds up to 30 photos. Delete one to add another.'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Gallery'})).toBeHidden();
  expect(await readDocumentsWhere('uploads', 'userId', userId)).toEqual([]);
});

test('a multiple selection uploads each photo to the storage server', async ({page}) => {
  const {id} = await launchAsNewProvider(page);
  await updateDevice(page, {pickedImageCount: 2});
  await pressControl(page, /^Portfolio/);
  await pressControl(page, 'Add photos');

  await pressControl(page, 'Gallery');

  await expect(page.getByLabel('Photo 2: Add a caption')).toBeVisible();
  const items = await readDocumentsWhere('portfolio', 'providerId', id);
  expect(
    await Promise.all(
      items.map(({imageKey}) => backend.objectStorage.hasObject('public', imageKey)),
    ),
  ).toEqual([true, true]);
});

// A browser test, because a sheet never finishes closing under Jest, which has no layout.
test('a typed caption is saved after the user declines to discard it', async ({page}) => {
  const {id} = await launchAsNewProvider(page);
  await insertPortfolio(id, 1);
  await pressControl(page, /^Portfolio/);
  await pressControl(page, 'Photo 1: Job 1');
  await page.getByRole('textbox', {name: 'Caption'}).fill('Kitchen faucet');
  await pressControl(page, 'Close');
  await pressControl(page, 'Keep editing');

  await pressControl(page, 'Save');

  await expect(page.getByLabel('Photo 1: Kitchen faucet')).toBeVisible();
});

test('a Rejected provider sends a new identity document', async ({page}) => {
  const {userId} = await launchAsNewProvider(page, {status: 'Rejected', statusReason: 'Blurred'});
  await uploadPhoto(page);

  await pressControl(page, 'Send for review');

  await expect
    .poll(() => readDocumentsWhere('providers', 'userId', userId))
    .toMatchObject([{status: 'PendingVerification'}]);
});

test('an approval that arrives while the app is closed shows at the next connection', async ({
  page,
}) => {
  test.slow();
  const cityId = await insertCity();
  const userId = await launchWizard(page, 'Kaveh Daneshvar', cityId);
  await completeWizard(page, 'Test City');
  await expect(getVisibleText(page, 'We are checking your document')).toBeVisible();
  const [provider] = await readDocumentsWhere('providers', 'userId', userId);
  await updateDevice(page, {isAppOpen: false});
  await approveSubmission('decideIdentityDocument', provider.id);

  await updateDevice(page, {isAppOpen: true, isOnline: false});
  await expect(getVisibleText(page, /^Offline\. Last updated/)).toBeVisible();
  await updateDevice(page, {isOnline: true});

  await expect(getVisibleText(page, 'Your page is live in Test City')).toBeVisible();
  await expect
    .poll(async () => (await readDevice(page)).notifications)
    .toMatchObject([{title: 'Your identity is verified'}]);
});

test("an approved license shows its chosen type on a customer's phone", async ({page, browser}) => {
  test.slow();
  const {id} = await launchAsNewProvider(page, {status: 'Verified', cityId: await insertCity()});
  await pressControl(page, /^Licenses/);
  await pressControl(page, 'Add a license');
  await pressControl(page, 'Vocational certificate', 'radio');
  await page.getByLabel('License title').fill('Gas fitting');
  await uploadPhoto(page);
  await pressControl(page, 'Send for review');
  await expect(getVisibleText(page, 'Under review')).toBeVisible();

  await approveSubmission('decideLicense', id);

  const customerPage = await browser.newPage();
  await launchApp(customerPage);
  await openLink(customerPage, createProviderLink(id));
  await expect(getVisibleText(customerPage, /Vocational certificate/)).toBeVisible();
  await customerPage.close();
});
