import {test} from '@playwright/test';
import {TEST_LOGINS, getTestProviderId} from '../../dev/testLogins';
import {backend, getVisibleText, launchApp, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {openListFromSearch} from '../browser/providerList';
import {insertProvider} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

for (const [name, cityId, query, categoryName] of [
  ['photos', 'tehran', 'ساخت کابینت', /^Cabinet making/],
  ['urgent', 'karaj', 'لوله کش فوری', /^Plumbing,/],
  ['widened', 'karaj', 'ترکیدگی لوله', /^Burst pipe/],
  ['filtered-out', 'karaj', 'ترکیدگی لوله خانم', /^Burst pipe/],
] as const) {
  test(`${name} list`, async ({page}) => {
    await launchApp(page, {settings: {cityId}});
    await openListFromSearch(page, query, categoryName);
    await captureScreen(page, `list-${name}`);
  });
}

test('list with one and two work photos', async ({page}) => {
  const seededProvider = await backend.collections.providers
    .doc(getTestProviderId(TEST_LOGINS.provider))
    .get();
  for (const [displayName, photoCount] of [
    ['کاوه دانشور', 1],
    ['سعید مرادی', 2],
  ] as const) {
    await insertProvider(backend, {
      displayName,
      categoryIds: ['cabinet-repair'],
      position: seededProvider.get('position'),
      previewImageKeys: seededProvider.get('previewImageKeys').slice(0, photoCount),
    });
  }
  await launchApp(page);
  await openListFromSearch(page, 'تعمیر کابینت', /^Cabinet repair/);
  await captureScreen(page, 'list-few-photos');
});

test('prices and experience', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await getVisibleText(page, 'Update prices').evaluate(element =>
    element.scrollIntoView({block: 'center'}),
  );
  await captureScreen(page, 'dashboard-expired-price');
  await pressControl(page, 'Update prices');
  await captureScreen(page, 'stated-details');
  await getVisibleText(page, 'Warranty on your work').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stated-details-end');
});
