import {getProfileFields} from '@havali/domain';
import {expect, type Route} from '@playwright/test';
import {backend, expectText, getVisibleText, pressControl, updateDevice} from '../browser/app';
import {callAsUser} from '../browser/callables';
import {insertCity} from '../browser/insertCity';
import {getListedNames} from '../browser/providerList';
import {fetchPublicPage, launchCustomerPhone, launchProviderPhone} from '../browser/providerPhones';
import {test} from '../browser/twoPhones';

test('a provider who is away stays listed, and is not shown as taking night calls', async ({
  page,
  otherPage: customerPage,
}) => {
  const provider = await launchProviderPhone(page, {acceptsNightCalls: true});

  await pressControl(page, /^I am away/, 'switch');

  await expectText(page, 'Away for now');
  await launchCustomerPhone(customerPage, provider);
  await pressControl(customerPage, 'Plumbing');
  await expectText(customerPage, 'Away for now');
  await pressControl(customerPage, /^Reza Ahmadi/);
  await expectText(customerPage, 'Direct number, no middleman');
  await expect(getVisibleText(customerPage, 'Takes urgent calls at night')).toBeHidden();
  expect(await (await fetchPublicPage(provider)).text()).toContain('Not taking work for now');
});

test('an offline list does not count a provider whose page has shown another city', async ({
  page,
  otherPage: customerPage,
}) => {
  const otherCityId = await insertCity();
  const provider = await launchProviderPhone(page);
  await launchCustomerPhone(customerPage, provider);
  await pressControl(customerPage, 'Plumbing');
  await expectText(customerPage, '1 specialist in Test City');
  await callAsUser(provider.userId, 'updateProviderProfile', {
    ...getProfileFields(provider, undefined),
    cityId: otherCityId,
    position: null,
  });
  await pressControl(customerPage, /^Reza Ahmadi/);
  await expectText(customerPage, /^This specialist works in/);
  await updateDevice(customerPage, {isOnline: false});

  await pressControl(customerPage, 'Back');

  await expectText(customerPage, /^Offline\. Last updated/);
  await expect(getListedNames(customerPage)).toHaveCount(0);
});

test('the hours that are on screen during a slow save are those that are saved', async ({page}) => {
  const provider = await launchProviderPhone(page);
  const nightSwitch = page.getByRole('switch', {name: /^I take urgent calls/});
  const heldRoute = new Promise<Route>(resolve => page.route('**/updateAvailability', resolve));
  await pressControl(page, /^Working hours/);
  await pressControl(page, 'Every day, 8 to 22');
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', {name: 'Save', exact: true})).toHaveAttribute(
    'aria-busy',
    'true',
  );

  await nightSwitch.click({force: true});

  await expect(nightSwitch).not.toBeChecked();
  await (await heldRoute).continue();
  await expectText(page, 'Your working hours are saved');
  const savedProvider = (await backend.collections.providers.doc(provider.id).get()).data();
  expect(savedProvider.acceptsNightCalls).toBe(false);
});
