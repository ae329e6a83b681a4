import {test} from '@playwright/test';
import {launchAsNewUser, submitPhone} from '../browser/account';
import {backend, getVisibleText, launchApp, openLink, updateSettings} from '../browser/app';
import {launchOnChangePhone} from '../browser/changePhone';
import {insertSupportReply, launchOnScrolledThread} from '../browser/support';
import {createUniquePhone} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('change number', async ({page}) => {
  await launchOnChangePhone(page);
  await captureScreen(page, 'change-number');
  const code = await submitPhone(page, createUniquePhone());
  await captureScreen(page, 'change-number-code');
  await page.getByLabel('Verification code').fill(code);
  await getVisibleText(page, 'Your page still shows the old number').waitFor();
  await captureScreen(page, 'change-number-done');
});

test('signed out', async ({page}) => {
  await launchApp(page, {settings: {signOutReason: 'phoneChanged'}});
  await captureScreen(page, 'signed-out');
});

test('deleted party', async ({page}) => {
  const user = await launchAsNewUser(page);
  await backend.firestore.collection('notifications').add({
    recipientId: user.id,
    recipientRole: 'customer',
    isAcknowledged: true,
    createdAt: Date.now(),
    followUp: {
      id: 'deleted',
      title: 'تعویض شیر آشپزخانه',
      scheduledAt: Date.now(),
      state: 'Cancelled',
    },
  });
  await openLink(page, 'havali://follow-up/deleted');
  await getVisibleText(page, 'The specialist deleted their account').waitFor();
  await captureScreen(page, 'follow-up-deleted');
});

test('unread reply', async ({page}) => {
  const user = await launchOnScrolledThread(page);
  await insertSupportReply(user.id, 'اضافه شد');
  await getVisibleText(page, 'New reply').waitFor();
  await captureScreen(page, 'support-new-reply');
  await updateSettings(page, {cityId: null});
  await captureScreen(page, 'city-picker-reply');
});
