import {MINUTE_MS} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {insertSupportThread, launchAsNewUser, sendSupportMessage} from '../browser/account';
import {getVisibleText, pressControl, updateDevice, updateSettings} from '../browser/app';
import {insertSupportReply, launchOnScrolledThread} from '../browser/support';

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

test('a reply below a thread that was left scrolled up stays unread until it is shown', async ({
  page,
}) => {
  const user = await launchOnScrolledThread(page);
  await pressControl(page, 'Home', 'tab');
  await insertSupportReply(user.id, 'We have added it');
  await pressControl(page, /^Support/, 'tab');

  await pressControl(page, 'New reply');

  await expect(getVisibleText(page, 'We have added it')).toBeInViewport();
  await expect(page.getByRole('tab', {name: 'Support', exact: true})).toBeVisible();
});

test('a reply is announced on the city picker', async ({page}) => {
  const user = await launchAsNewUser(page);
  await updateSettings(page, {cityId: null});
  await insertSupportReply(user.id, 'Shiraz is next');

  await pressControl(page, 'Read it');

  await expect(getVisibleText(page, 'Shiraz is next')).toBeVisible();
});
