import {MINUTE_MS} from '@havali/domain';
import {expect, type Page} from '@playwright/test';
import {insertSupportThread, launchAsNewUser} from './account';
import {backend, getVisibleText, pressControl} from './app';

export async function insertSupportReply(userId: string, text: string) {
  const {supportMessages, users} = backend.collections;
  const id = `${userId}-reply`;
  await backend.firestore
    .batch()
    .set(supportMessages.doc(id), {id, userId, text, fromSupport: true, sentAt: Date.now()})
    .update(users.doc(userId), {unreadSupportCount: 1})
    .commit();
}

/** Opens the Support tab on a long thread, and scrolls to its first message. */
export async function launchOnScrolledThread(page: Page, messageCount = 25) {
  const user = await launchAsNewUser(page);
  const texts = Array.from({length: messageCount}, (_, index) => `Message ${index + 1}`);
  await insertSupportThread(user.id, texts, MINUTE_MS);
  await pressControl(page, 'Support', 'tab');
  await getVisibleText(page, `Message ${messageCount}`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getVisibleText(page, 'Message 1')).toBeInViewport({timeout: 500});
  }).toPass();
  return user;
}
