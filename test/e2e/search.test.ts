import {expect, test, type Page} from '@playwright/test';
import {backend, getVisibleText, launchApp, pressControl, readDevice} from '../browser/app';
import {insertCity} from '../browser/insertCity';
import {insertProvider} from '../support/insertFixtures';

/** Searches a city with two plumbers, of whom one is open all day. */
async function searchCity(page: Page, query: string) {
  const cityId = await insertCity();
  await insertProvider(backend, {
    cityId,
    displayName: 'رضا طهماسبی',
    contactPhone: '09121112233',
    workingHours: Array(7).fill({opensAt: 0, closesAt: 1440}),
  });
  await insertProvider(backend, {cityId, displayName: 'مهدی کریمی', isAway: true});
  await launchApp(page, {settings: {cityId}});
  await expect(getVisibleText(page, 'Test City')).toBeVisible();
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill(query);
}

test('a gas smell leads to the emergency number', async ({page}) => {
  await searchCity(page, 'بوی گاز');

  await pressControl(page, 'Gas emergency 194');

  expect((await readDevice(page)).dialedNumbers).toEqual(['194']);
});

test('the district and the urgency follow into the list', async ({page}) => {
  await searchCity(page, 'لوله کش ونک فوری');

  await pressControl(page, /^Plumbing, 2 specialists, nearest/);

  await expect(page.getByRole('heading', {name: 'Working now'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Remove “Vanak”'})).toBeVisible();
});

for (const query of ['loolekesh fori', 'تهماسبی', 'tahmasbi']) {
  test(`a provider is called from the results of ${query}`, async ({page}) => {
    await searchCity(page, query);

    await pressControl(page, /^Call .*طهماسبی/);

    expect((await readDevice(page)).dialedNumbers).toEqual(['09121112233']);
  });
}
