import {test} from '@playwright/test';
import {CALLABLES} from '../../functions/src/registry';
import {launchAsNewUser, sendSupportMessage} from '../browser/account';
import {backend, getVisibleText, launchApp, pressControl} from '../browser/app';
import {saveAndCallNewProvider} from '../browser/directory';
import {insertAdminCaller} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

function refuseCallables(page) {
  const error = {status: 'PERMISSION_DENIED', message: 'Refused', details: {code: 'forbidden'}};
  return page.route('**/europe-west3/**', route => route.fulfill({status: 403, json: {error}}));
}

test('a saved provider that is no longer listed', async ({page}) => {
  await launchApp(page);
  const providerId = await saveAndCallNewProvider(page);
  await CALLABLES.suspendProvider(backend, await insertAdminCaller(backend), {
    providerId,
    reason: 'Complaints',
  });
  await pressControl(page, 'My specialists');
  await getVisibleText(page, 'No longer listed').waitFor();
  await captureScreen(page, 'my-providers-unlisted');
});

test('refused writes', async ({page}) => {
  await launchAsNewUser(page);
  await refuseCallables(page);
  await saveAndCallNewProvider(page);
  await pressControl(page, 'My specialists');
  await captureScreen(page, 'my-providers-failed-write');
  await pressControl(page, 'Support', 'tab');
  await sendSupportMessage(page, 'سلام، یک سؤال دارم.');
  await getVisibleText(page, 'Not sent').waitFor();
  await captureScreen(page, 'support-failed-message');
});
