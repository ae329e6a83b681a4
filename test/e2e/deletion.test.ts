import {DAY_MS} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {deleteAccount} from '../../functions/src/deletion/deleteAccount';
import {launchAsNewUser} from '../browser/account';
import {backend, getVisibleText, openLink} from '../browser/app';
import {createFollowUpFixture} from '../support/followUpFixtures';
import {insertProvider} from '../support/insertFixtures';

function deleteUser(userId: string) {
  return deleteAccount(backend, {userId, isAdmin: false, ipAddress: '127.0.0.1'}, {});
}

test('an open app says that its account was deleted on another phone', async ({page}) => {
  const user = await launchAsNewUser(page);

  await deleteUser(user.id);

  await expect(getVisibleText(page, 'This account was deleted')).toBeVisible();
});

test('an app that was closed during the deletion explains it at launch', async ({page}) => {
  const user = await launchAsNewUser(page);
  await page.goto('about:blank');
  await deleteUser(user.id);

  await page.goto('/');

  await expect(getVisibleText(page, /account was deleted/)).toBeVisible();
});

test("the other party's notification opens the reason for the cancellation", async ({page}) => {
  const customer = await launchAsNewUser(page);
  const provider = await insertProvider(backend, {status: 'PendingVerification'});
  const followUp = createFollowUpFixture({
    id: `deleted-${provider.id}`,
    customerId: customer.id,
    providerId: provider.id,
    providerUserId: provider.userId,
    scheduledAt: Date.now() + 3 * DAY_MS,
  });
  await backend.collections.followUps.doc(followUp.id).set(followUp);
  await deleteUser(provider.userId);

  await openLink(page, `havali://follow-up/${followUp.id}`);

  await expect(getVisibleText(page, 'The specialist deleted their account')).toBeVisible();
});
