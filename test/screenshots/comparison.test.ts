import {test} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getVisibleText, launchApp, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {openListFromSearch} from '../browser/providerList';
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

test('prices and experience', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await captureScreen(
    page,
    'dashboard-expired-price',
    getVisibleText(page, 'Are your prices still right?'),
  );
  await pressControl(page, 'Update prices');
  await captureScreen(page, 'stated-details');
  await captureScreen(page, 'stated-details-end', getVisibleText(page, 'Warranty on your work'));
});
