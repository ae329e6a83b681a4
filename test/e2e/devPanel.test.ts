import {randomUUID} from 'node:crypto';
import {createProviderLink, summarizeRatings} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {createIdentityDocument} from '../../dev/seed/providerDocuments';
import {CALLABLES} from '../../functions/src/registry';
import {backend, getVisibleText, launchApp, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {createReviewFixture, createUniquePhone} from '../support/fixtures';
import {insertProvider, insertUser} from '../support/insertFixtures';

test.use({viewport: {width: 1280, height: 880}});

async function insertCaller() {
  return {userId: (await insertUser(backend)).id, isAdmin: false, ipAddress: '127.0.0.1'};
}

function getEntry(page: Page, text: string) {
  return page.getByRole('complementary').getByRole('listitem').filter({hasText: text});
}

async function runAdminAction(page: Page, entryText: string, buttonName: string) {
  await pressControl(page, 'Admin', 'tab');
  await getEntry(page, entryText).getByRole('button', {name: buttonName}).click();
}

test('the dev panel signs in a test login', async ({page}) => {
  await launchApp(page);

  await pressControl(page, /^Customer 0912/);

  await expect
    .poll(() => page.evaluate(() => window.previewControls.sessionStore.getState().user?.phone))
    .toBe('09120000001');
});

test('the dev panel opens a link and lists the number that the app dials', async ({page}) => {
  const {id} = await insertProvider(backend, {contactPhone: '09123456789'});
  await launchApp(page);

  await page.getByRole('textbox', {name: 'Link'}).fill(createProviderLink(id));
  await pressControl(page, 'Open');
  await pressControl(page, 'Call');

  await expect(getEntry(page, 'Dialled')).toContainText('09123456789');
});

test('the dev panel shows a sign-in code', async ({page}) => {
  const phone = createUniquePhone();
  await launchApp(page);

  await CALLABLES.requestCode(backend, await insertCaller(), {phone});

  await expect(getEntry(page, phone)).toContainText(/Code: \d{6}/);
});

test('the dev panel taps a notification', async ({page}) => {
  const notification = {id: '1', title: 'Title', body: 'Body', url: 'havali://provider/deleted'};
  await launchApp(page, {device: {notifications: [notification]}});

  await pressControl(page, 'Title Body');

  await expect(getVisibleText(page, 'No longer listed')).toBeVisible();
});

test('the dev panel approves an identity document', async ({page}) => {
  const provider = await insertProvider(backend, {
    displayName: randomUUID(),
    status: 'PendingVerification',
  });
  const identityDocument = createIdentityDocument(provider);
  await backend.collections.identityDocuments.doc(identityDocument.id).set(identityDocument);
  await launchOnDashboard(page, provider);

  await runAdminAction(page, provider.displayName, 'Approve');

  await expect(getVisibleText(page, 'Your page is live in Tehran')).toBeVisible();
});

test('the dev panel answers a support thread', async ({page}) => {
  const message = {id: randomUUID(), text: randomUUID()};
  await CALLABLES.sendSupportMessage(backend, await insertCaller(), message);
  await launchApp(page);

  await runAdminAction(page, message.text, 'Reply');

  await expect(getEntry(page, message.text)).toBeHidden();
});

test('the dev panel hides a reported review', async ({page}) => {
  const provider = await insertProvider(backend, summarizeRatings([0, 0, 0, 0, 1]));
  const review = createReviewFixture({providerId: provider.id, text: randomUUID()});
  const reviewReference = backend.collections.reviews.doc(review.id);
  await reviewReference.set(review);
  const report = {targetKind: 'review', targetId: review.id, reason: 'spam'};
  await CALLABLES.submitReport(backend, await insertCaller(), report);
  await launchApp(page);

  await runAdminAction(page, review.text, 'Hide review');

  await expect.poll(async () => (await reviewReference.get()).get('hidden')).toBe(true);
});
