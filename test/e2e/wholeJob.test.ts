import {createProviderLink} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {callAsAdmin} from '../../dev/devServerClient';
import {
  backend,
  expectText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  reloadApp,
  updateDevice,
} from '../browser/app';
import {returnFromDialer} from '../browser/followUps';
import {insertCity} from '../browser/insertCity';
import {expectNotification, readNotificationTitles} from '../browser/notifications';
import {completeWizard, launchWizard} from '../browser/providerWizard';
import {insertUser} from '../support/insertFixtures';

async function approveProvider(userId: string) {
  const {providerId} = (await backend.collections.users.doc(userId).get()).data();
  const approvals = await callAsAdmin('listPendingApprovals', {});
  const {id, fingerprint} = approvals.find(approval => approval.providerId === providerId);
  await callAsAdmin('decideIdentityDocument', {id, fingerprint, decision: {status: 'Approved'}});
  return providerId;
}

test('a job runs from registration to review while one phone is always closed or offline', async ({
  page: customerPage,
  browser,
}) => {
  test.slow();
  const cityId = await insertCity();
  const providerPage = await browser.newPage();
  const providerUserId = await launchWizard(providerPage, 'Kaveh Daneshvar', cityId);
  await completeWizard(providerPage, 'Test City');
  await expectText(providerPage, 'We are checking your document');
  await updateDevice(providerPage, {isAppOpen: false});
  const providerId = await approveProvider(providerUserId);

  await test.step('the customer calls offline, and records the time after a restart', async () => {
    const {id: userId} = await insertUser(backend, {cityId});
    await launchApp(customerPage, {userId, settings: {cityId}});
    await pressControl(customerPage, 'Plumbing');
    await expectText(customerPage, 'Kaveh Daneshvar');
    await updateDevice(customerPage, {isOnline: false});
    await pressControl(customerPage, 'Call Kaveh Daneshvar');
    await returnFromDialer(customerPage);
    await expectText(customerPage, 'We agreed on a time');
    await reloadApp(customerPage);
    await pressControl(customerPage, 'We agreed on a time');
    await updateDevice(customerPage, {isOnline: true});
    await pressControl(customerPage, 'Save follow-up');
    await expectText(customerPage, 'Sent to the specialist');
    await updateDevice(customerPage, {isAppOpen: false});
  });

  await test.step('the provider learns of the approval and the request, and confirms', async () => {
    await updateDevice(providerPage, {isAppOpen: true});
    await expectNotification(providerPage, 'Your identity is verified');
    await expectNotification(providerPage, 'New job request');
    await expectText(providerPage, 'call in 30 days');
    await pressControl(providerPage, 'Confirm');
    await expectText(providerPage, 'Next job');
    await updateDevice(providerPage, {isAppOpen: false});
  });

  await test.step('the customer learns of the confirmation', async () => {
    await updateDevice(customerPage, {isAppOpen: true});
    await expectNotification(customerPage, 'The specialist confirmed your job');
    await expect.poll(async () => (await readDevice(customerPage)).alarms).toHaveLength(1);
  });

  await test.step('a suspension removes the job and its alarm on reconnection', async () => {
    await updateDevice(customerPage, {isOnline: false});
    await callAsAdmin('suspendProvider', {providerId, reason: 'A complaint is being checked'});
    await updateDevice(customerPage, {isOnline: true});
    await expectNotification(customerPage, 'Havali support cancelled your job');
    await expect.poll(async () => (await readDevice(customerPage)).alarms).toEqual([]);
  });

  await test.step('the customer reviews the reinstated provider', async () => {
    await callAsAdmin('reinstateProvider', {providerId});
    await openLink(customerPage, createProviderLink(providerId));
    await pressControl(customerPage, 'Write review');
    await pressControl(customerPage, '4 stars, Good', 'radio');
    await customerPage.getByRole('textbox', {name: 'Your review'}).fill('Polite on the phone.');
    await pressControl(customerPage, 'Post review');
    await expectText(customerPage, '1 review');
  });

  await test.step('the provider is told only what still holds', async () => {
    await updateDevice(providerPage, {isAppOpen: true, notifications: []});
    await expectNotification(providerPage, 'You have a new review');
    expect(await readNotificationTitles(providerPage)).toEqual([
      'Havali support cancelled your job',
      'Your page is live again',
      'You have a new review',
    ]);
  });
  await providerPage.close();
});
