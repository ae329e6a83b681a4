import {HOUR_MS} from '@havali/domain';
import {test} from '@playwright/test';
import {insertSupportThread, launchAsNewUser, sendSupportMessage} from '../browser/account';
import {getVisibleText, launchApp, pressControl, updateDevice} from '../browser/app';
import {captureScreen} from './captureScreen';

const THREAD_TEXTS = [
  'سلام، برای تعمیر چرخ خیاطی هم متخصص دارید؟',
  'سلام، بله. در دستهٔ «لوازم خانگی» پیدایش می‌کنید.',
];

test('support thread', async ({page}) => {
  const user = await launchAsNewUser(page);
  await insertSupportThread(user.id, THREAD_TEXTS, 24 * HOUR_MS);
  await pressControl(page, 'Support', 'tab');
  await getVisibleText(page, THREAD_TEXTS[1]).waitFor();
  await updateDevice(page, {isOnline: false});
  await sendSupportMessage(page, 'پیدا کردم، ممنون!');
  await captureScreen(page, 'support-offline');
  await page.getByRole('textbox').fill('یک پیشنهاد دارم. '.repeat(60));
  await captureScreen(page, 'support-too-long');
});

test('empty support thread', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Support', 'tab');
  await captureScreen(page, 'support-empty');
  await pressControl(page, 'Help topics');
  await pressControl(page, 'What does Havali cost?');
  await captureScreen(page, 'support-help');
});
