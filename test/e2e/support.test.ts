import {MINUTE_MS} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {insertSupportThread, launchAsNewUser, sendSupportMessage} from '../browser/account';
import {getVisibleText, pressControl, updateDevice} from '../browser/app';

test('acceptance 1: Electrical in Karaj has no providers and links to support', async ({page}) => {
  await page.goto('/');
  await pressControl(page, 'English');
  await pressControl(page, /^Karaj/);
  await pressControl(page, 'Electrical');
  await expect(getVisibleText(page, 'No specialists here yet')).toBeVisible();

  await pressControl(page, 'Message support');

  await expect(page.getByRole('textbox')).toHaveValue(
    'Hello, I am looking for a specialist in “Electrical” in Karaj.',
  );
});

test('acceptance 10: a message sent offline is Queued, then Sent after reconnecting', async ({
  page,
}) => {
  await launchAsNewUser(page);
  await pressControl(page, 'Support', 'tab');
  await updateDevice(page, {isOnline: false});
  await sendSupportMessage(page, 'Please add piano tuning');
  await expect(getVisibleText(page, 'Queued · waiting to send')).toBeVisible();

  await updateDevice(page, {isOnline: true});

  await expect(getVisibleText(page, /^Sent · /)).toBeVisible();
  await expect(getVisibleText(page, /^Queued/)).toBeHidden();
});

test('a long thread opens at its newest message and scrolls back to its first', async ({page}) => {
  const user = await launchAsNewUser(page);
  const texts = Array.from({length: 70}, (_, index) => `Message ${index + 1}`);
  await insertSupportThread(user.id, texts, MINUTE_MS);
  await pressControl(page, 'Support', 'tab');
  await expect(getVisibleText(page, 'Message 70')).toBeInViewport();

  await getVisibleText(page, 'Message 70').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getVisibleText(page, 'Message 1')).toBeInViewport({timeout: 500});
  }).toPass();
});
