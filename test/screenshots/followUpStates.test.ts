import {DAY_MS, HOUR_MS, createFollowUpLink} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {TEST_LOGINS} from '../../dev/testLogins';
import {
  backend,
  getVisibleText,
  launchApp,
  openLink,
  pressControl,
  updateDevice,
} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertFollowUp, insertParties, openFollowUpForm} from '../browser/followUps';
import {ADDRESS_VALUES} from '../support/followUpFixtures';
import {captureScreen} from './captureScreen';

test('missed after an unconfirmed move', async ({page}) => {
  const parties = await insertParties();
  const {id} = await insertFollowUp({
    ...parties,
    state: 'Confirmed',
    isTimeChanged: true,
    scheduledAt: Date.now() - 25 * HOUR_MS,
  });
  await launchApp(page, {userId: parties.customerId});
  await openLink(page, createFollowUpLink(id));
  await expect(getVisibleText(page, /^The specialist never confirmed/)).toBeVisible();
  await captureScreen(page, 'follow-up-missed');
});

test('confirmed with a position, offline', async ({page}) => {
  const {customerId, providerId, providerUserId} = await insertParties();
  const {district, ...address} = ADDRESS_VALUES;
  const {id} = await insertFollowUp({
    customerId,
    providerId,
    providerUserId,
    district,
    hasAddress: true,
    state: 'Confirmed',
    scheduledAt: Date.now() + DAY_MS,
  });
  await backend.firestore
    .doc(`followUpAddresses/${id}`)
    .set({...address, id, customerId, providerId, readerId: providerUserId});
  await launchApp(page, {userId: providerUserId});
  await openLink(page, createFollowUpLink(id));
  await expect(getVisibleText(page, /^Directions lead to/)).toBeVisible();
  await updateDevice(page, {isOnline: false});
  await captureScreen(page, 'job-detail-position');
});

test('coarse position and remembered address', async ({page}) => {
  const {customerId, providerId} = await insertParties();
  await launchApp(page, {
    userId: customerId,
    device: {locationPermission: 'granted', positionErrorMeters: 900},
  });
  await openFollowUpForm(page, providerId);
  await page.getByLabel('Address (optional)').fill('خیابان ۱۳، پلاک ۸، واحد ۴');
  await pressControl(page, 'Save follow-up');
  await expect(getVisibleText(page, 'Sent to the specialist')).toBeVisible();
  await openFollowUpForm(page, providerId);
  await pressControl(page, /^Attach my location/, 'switch');
  await captureScreen(
    page,
    'follow-up-form-position',
    getVisibleText(page, /^We could not find your exact location/),
  );
});

test('past jobs', async ({page}) => {
  await launchOnDashboard(page, TEST_LOGINS.provider);
  await pressControl(page, 'Jobs', 'tab');
  await pressControl(page, 'Past jobs');
  await expect(getVisibleText(page, 'Done')).toBeVisible();
  await captureScreen(page, 'agenda-past');
});
