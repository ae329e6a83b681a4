import {createProviderLink, type ProviderProfile} from '@havali/domain';
import {expect, test, type Locator, type Page} from '@playwright/test';
import {writeDocuments} from '../../dev/seed/writeDocuments';
import {backend, getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {insertProvider} from '../support/insertFixtures';
import {createPortfolioFixtures} from '../support/portfolioFixtures';

async function openNewProviderPage(page: Page, overrides: Partial<ProviderProfile> = {}) {
  const {id} = await insertProvider(backend, {portfolioCount: 5, ...overrides});
  await writeDocuments(backend.collections.portfolio, createPortfolioFixtures(id, 5));
  await launchApp(page);
  await openLink(page, createProviderLink(id));
  return id;
}

/** Excludes the thumbnail, a WebP variant that is shown under the same name while the photo loads. */
function getFullPhoto(page: Page, name: string) {
  return page.getByRole('img', {name}).and(page.locator(':not([src$=".webp"])'));
}

/** Sends touch events, because a mouse would start the browser's own image drag. */
async function swipeLeft(locator: Locator) {
  const {x, y, width, height} = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  const sendTouch = (type, fraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x: x + fraction * width, y: y + height / 2}],
    });
  await sendTouch('touchStart', 0.8);
  for (const fraction of [0.7, 0.6, 0.4, 0.2]) {
    await sendTouch('touchMove', fraction);
  }
  await sendTouch('touchEnd', 0.2);
}

test('the cover opens the grid, and a tile opens its photo', async ({page}) => {
  await openNewProviderPage(page);

  await pressControl(page, '5 photos');
  await pressControl(page, 'Job 5');

  await expect(page.getByRole('button', {name: 'Next photo'})).toBeDisabled();
});

test('a double tap zooms a photo', async ({page}) => {
  await openNewProviderPage(page);
  await pressControl(page, 'Job 1');
  const photo = getFullPhoto(page, 'Job 1');
  const {width} = await photo.boundingBox();

  await photo.dblclick({delay: 50});

  await expect.poll(async () => (await photo.boundingBox()).width / width).toBeCloseTo(2.5);
});

test('a swipe to the left shows the next photo', async ({page}) => {
  await openNewProviderPage(page);
  await pressControl(page, 'Job 1');

  await swipeLeft(getFullPhoto(page, 'Job 1'));

  await expect(getVisibleText(page, '2 of 5')).toBeVisible();
});

test('a customer reads the price and the explanation of a license badge', async ({page}) => {
  await openNewProviderPage(page, {
    prices: [
      {skillId: 'faucet-installation', amountToman: 300_000, unit: 'visit', statedAt: Date.now()},
    ],
    licenses: [{id: 'license-1', type: 'trade', title: 'Plumbers’ union', status: 'Approved'}],
  });
  await expect(getVisibleText(page, 'From 300,000 toman per visit')).toBeVisible();

  await pressControl(page, 'Trade license');

  await expect(getVisibleText(page, /which a guild union issues/)).toBeVisible();
});

test('the scrolled page keeps the name and the menu with Report', async ({page}) => {
  await openNewProviderPage(page, {displayName: 'Kaveh Daneshvar'});

  await getVisibleText(page, 'No reviews yet').scrollIntoViewIfNeeded();

  await expect(page.getByText('Kaveh Daneshvar')).toHaveCount(2);
  await pressControl(page, 'More options');
  await expect(getVisibleText(page, 'Report this specialist')).toBeVisible();
});

test('a guest who calls from the number row of two installations is one caller', async ({
  page,
  browser,
}) => {
  const providerId = await openNewProviderPage(page);
  const calls = backend.collections.contactEvents.where('providerId', '==', providerId);
  await pressControl(page, /Direct number/);
  await expect.poll(async () => (await calls.get()).size).toBe(1);
  const reinstalledPage = await browser.newPage();
  await launchApp(reinstalledPage);
  await openLink(reinstalledPage, createProviderLink(providerId));

  await pressControl(reinstalledPage, /Direct number/);

  await expect.poll(async () => (await calls.get()).size).toBe(2);
  const statistics = await backend.collections.callStatistics.doc(providerId).get();
  expect(Object.values(statistics.get('callerCountsByDay'))).toEqual([1]);
  await reinstalledPage.close();
});
