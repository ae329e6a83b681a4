// Runs the shell blocks of the deployment and operations pages on an empty project, with the release functions.
import {rmSync} from 'node:fs';
import {expect, test} from '@playwright/test';
import {DEV_PAGES_URL} from '../../dev/ports';
import {backend, getVisibleText, launchApp, pressControl, readDevice} from '../browser/app';
import {completeWizard} from '../browser/providerWizard';
import {startKannel, stopKannel} from '../sms/kannel';
import {createCheckout, readShellBlock, reviewWithKey, runOperatorCommands} from './checkout';
import {
  S3_ENDPOINT,
  startEmulators,
  startPreviewMediaServer,
  startSeaweedFs,
  stopServers,
} from './servers';

const ADMIN_PHONE = '09123456789';
const PROVIDER_PHONE = '09351112233';
// The emulators have no Cloud Scheduler.
const RUN_SCHEDULED_FUNCTIONS = `node --eval "Object.values(require('./functions/lib'))
  .filter(({__endpoint}) => __endpoint.scheduleTrigger).forEach(({run}) => run())"`;

let directory;
let kannel;

test.describe.configure({mode: 'serial'});

test.beforeAll(async () => {
  directory = await createCheckout();
  startPreviewMediaServer();
  [kannel] = await Promise.all([
    startKannel(),
    startSeaweedFs(directory),
    startEmulators(directory),
  ]);
});

test.afterAll(async () => {
  stopKannel();
  await stopServers();
  rmSync(directory, {recursive: true});
});

async function registerAccount(page, phone, displayName) {
  await launchApp(page);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Sign in');
  await page.getByLabel('Mobile number').fill(phone);
  await pressControl(page, 'Send code');
  await getVisibleText(page, 'Enter the code').waitFor();
  await page.getByRole('textbox').fill((await kannel.receiveText(phone)).match(/\d{6}/)[0]);
  await page.getByRole('textbox', {name: /name/i}).fill(displayName);
  await page.keyboard.press('Enter');
  await getVisibleText(page, 'Sign out').waitFor();
}

test('the documented steps lead to a deployment that passes every check', async ({page}) => {
  await registerAccount(page, ADMIN_PHONE, 'Sara Moradi');
  const commands = readShellBlock('docs/deployment.md', 'Steps').replace(
    /.*check-deployment/,
    `${RUN_SCHEDULED_FUNCTIONS}\n$&`,
  );

  expect(await runOperatorCommands(directory, commands)).toContain('Every check passed.');
});

test('a provider registers', async ({page}) => {
  await registerAccount(page, PROVIDER_PHONE, 'Kaveh Daneshvar');
  await pressControl(page, 'Become a specialist');

  await completeWizard(page, 'Tehran');

  await expect(page.getByRole('tab', {name: 'Dashboard'})).toBeVisible();
});

test('review opens both images and approves with one key', async () => {
  expect(await reviewWithKey(directory, 'a')).toEqual(['image/jpeg', 'image/jpeg']);
});

test('a guest finds the provider, with a photo, and calls', async ({page}) => {
  await launchApp(page);
  const photoResponse = page.waitForResponse(`${S3_ENDPOINT}/havali/profile/*`);
  await pressControl(page, 'Plumbing');

  await pressControl(page, /^Call .*Kaveh/);

  expect((await photoResponse).status()).toBe(200);
  expect((await readDevice(page)).dialedNumbers).toEqual([PROVIDER_PHONE]);
  await expect.poll(async () => (await backend.collections.contactEvents.get()).size).toBe(1);
});

test('a friend without the app sees the page', async ({page}) => {
  const [{id}] = (await backend.collections.providers.get()).docs;

  await page.goto(`${DEV_PAGES_URL}/provider/${id}`);

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 360);
  await expect(page.getByRole('link', {name: 'تماس'})).toHaveAttribute(
    'href',
    `tel:${PROVIDER_PHONE}`,
  );
});
