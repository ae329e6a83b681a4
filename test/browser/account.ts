import type {User} from '@havali/domain';
import type {Page} from '@playwright/test';
import {fetchInboxMessages} from '../../dev/devServerClient';
import {insertUser} from '../support/insertFixtures';
import {backend, getVisibleText, launchApp, pressControl} from './app';

export async function launchAsNewUser(page: Page, overrides: Partial<User> = {}) {
  const user = await insertUser(backend, overrides);
  await launchApp(page, {userId: user.id});
  return user;
}

/** Completes the number step of the open Sign-in screen, and returns the code from the SMS inbox. */
export async function submitPhone(page: Page, phone: string) {
  await page.getByLabel('Mobile number').fill(phone);
  await pressControl(page, 'Send code');
  await getVisibleText(page, 'Enter the code').waitFor();
  const [message] = await fetchInboxMessages(phone);
  return message.text.match(/\d{6}/)[0];
}

export async function sendSupportMessage(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await pressControl(page, 'Send');
}

/** Inserts a thread that ends now, in which the user and support alternate. */
export async function insertSupportThread(userId: string, texts: string[], intervalMs: number) {
  const batch = backend.firestore.batch();
  const firstSentAt = Date.now() - (texts.length - 1) * intervalMs;
  texts.forEach((text, index) => {
    const id = `${userId}-${index}`;
    batch.set(backend.collections.supportMessages.doc(id), {
      id,
      userId,
      text,
      fromSupport: index % 2 === 1,
      sentAt: firstSentAt + index * intervalMs,
    });
  });
  await batch.commit();
}
