import {createProviderLink} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {
  backend,
  getVisibleText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  updateDevice,
} from '../browser/app';
import {insertCity} from '../browser/insertCity';
import {insertProvider} from '../support/insertFixtures';

// The stand-in phone is at latitude 35.73, and 0.009 degree is 1 km.
async function openListOfTwo(page: Page, device = {}) {
  const cityId = await insertCity();
  const fields = {cityId, lng: 51.41, reviewCount: 1};
  await insertProvider(backend, {
    ...fields,
    displayName: 'Seven km',
    lat: 35.793,
    ratingAvg: 5,
    workingHours: Array(7).fill({opensAt: 0, closesAt: 1440}),
  });
  await insertProvider(backend, {...fields, displayName: 'Two km', lat: 35.748, ratingAvg: 4});
  await launchApp(page, {settings: {cityId}, device});
  await pressControl(page, 'Plumbing');
  await expect(getVisibleText(page, 'Two km')).toBeVisible();
}

async function openNewProviderPage(page: Page) {
  const {id} = await insertProvider(backend, {displayName: 'Navid Rahimi'});
  await launchApp(page);
  await openLink(page, createProviderLink(id));
  return id;
}

test('a newcomer finds and calls a water heater provider in Persian', async ({page}) => {
  await page.goto('/');
  await pressControl(page, /^تهران/);
  await pressControl(page, 'جست‌وجو');
  await page.getByRole('textbox').fill('آبگرمکن');
  await pressControl(page, /^تعمیر آبگرمکن دیواری/);
  await pressControl(page, /کیلومتر/);
  await pressControl(page, 'تماس رایگان');

  expect((await readDevice(page)).dialedNumbers).toEqual([expect.stringMatching(/^0\d{10}$/)]);
});

test('acceptance 3: Nearest lists the provider at 2 km before the one at 7 km', async ({page}) => {
  await openListOfTwo(page);

  await expect(page.getByTestId('provider-name')).toHaveText(['Two km', 'Seven km']);
});

test('acceptance 4: with location denied, the list is sorted by rating and offers location', async ({
  page,
}) => {
  await openListOfTwo(page, {locationPermission: 'denied'});

  await expect(page.getByTestId('provider-name')).toHaveText(['Seven km', 'Two km']);
  await expect(getVisibleText(page, 'Turn on location to see who is nearest.')).toBeVisible();
});

test('acceptance 5: a guest’s Call opens the dialer and stores one ContactEvent', async ({
  page,
}) => {
  const providerId = await openNewProviderPage(page);

  await pressControl(page, 'Call');

  const events = backend.collections.contactEvents.where('providerId', '==', providerId);
  await expect.poll(async () => (await events.get()).size).toBe(1);
  expect((await readDevice(page)).dialedNumbers).toEqual(['09123456789']);
});

test('Open now keeps the providers who are working', async ({page}) => {
  await openListOfTwo(page);

  await pressControl(page, 'Open now', 'checkbox');

  await expect(page.getByText(/^(Seven km|Two km|Others in Plumbing)$/)).toHaveText([
    'Seven km',
    'Others in Plumbing',
    'Two km',
  ]);
});

test('a saved provider is callable from Home offline after a restart', async ({page}) => {
  await openNewProviderPage(page);
  await pressControl(page, 'Save specialist');
  await pressControl(page, 'Back');
  await updateDevice(page, {isOnline: false});
  await page.reload();

  await pressControl(page, 'Call Navid Rahimi');

  expect((await readDevice(page)).dialedNumbers).toEqual(['09123456789']);
});

test('a shared link opens the page on another phone at first launch', async ({page, browser}) => {
  await openNewProviderPage(page);
  await pressControl(page, 'Share');
  const [pendingLinkUrl] = /http\S+/.exec((await readDevice(page)).sharedTexts[0]);
  const otherPage = await browser.newPage();
  await otherPage.addInitScript(
    state => localStorage.setItem('fakeDevice', state),
    JSON.stringify({pendingLinkUrl}),
  );

  await otherPage.goto('/');

  await expect(otherPage.getByRole('heading', {name: 'Navid Rahimi'})).toBeVisible();
  await otherPage.close();
});

test('the verified badge says what was not checked', async ({page}) => {
  await openNewProviderPage(page);

  await pressControl(page, 'Identity verified');

  await expect(getVisibleText(page, 'What we did not check')).toBeInViewport();
});
