import {createFollowUpLink, type FollowUp} from '@havali/domain';
import {expect, test, type Page} from '@playwright/test';
import {CALLABLES} from '../../functions/src/registry';
import {
  backend,
  expectText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  updateDevice,
  waitForServerData,
} from '../browser/app';
import {chooseTime, insertVisit} from '../browser/followUps';
import {insertAdminCaller} from '../support/insertFixtures';

/** Opens one follow-up for tomorrow at 10:00 on the customer's `page` and on the provider's phone. */
async function launchOnBothPhones({page, browser}, overrides: Partial<FollowUp> = {}) {
  test.slow(true, 'Launches the app twice');
  const followUp = await insertVisit(overrides);
  const providerPage = await browser.newPage();
  await Promise.all([
    launchApp(page, {userId: followUp.customerId}),
    launchApp(providerPage, {userId: followUp.providerUserId}),
  ]);
  for (const phonePage of [page, providerPage]) {
    await openLink(phonePage, createFollowUpLink(followUp.id));
    await expectText(phonePage, 'Tomorrow at 10:00');
    await waitForServerData(phonePage);
  }
  return {followUp, providerPage};
}

async function moveFollowUp(page: Page, time: string) {
  await pressControl(page, 'Edit');
  await chooseTime(page, time);
  await pressControl(page, 'Save changes');
  await expectText(page, 'Changes saved');
}

test('a proposal sheet that was open offline during a move closes, and a new one is sent', async ({
  page,
  browser,
}) => {
  const {providerPage} = await launchOnBothPhones({page, browser});
  await pressControl(providerPage, 'Other time');
  await updateDevice(providerPage, {isOnline: false});
  await moveFollowUp(page, '16:00');

  await updateDevice(providerPage, {isOnline: true});
  await expectText(providerPage, /^This follow-up has just changed/);
  await pressControl(providerPage, 'Other time');
  await pressControl(providerPage, 'Send proposal');

  await expectText(page, 'Tomorrow at 17:00');
  await expectText(page, /^Instead of .* at 16:00$/);
  await providerPage.close();
});

test('a cancellation whose responses are lost reaches the restarted provider once', async ({
  page,
  browser,
}) => {
  const {followUp, providerPage} = await launchOnBothPhones({page, browser}, {state: 'Confirmed'});
  await updateDevice(providerPage, {isAppOpen: false});
  await page.route('**/cancelFollowUp', route => route.fetch().then(() => route.abort()));
  await pressControl(page, 'More actions');
  await pressControl(page, 'Cancel job');
  await pressControl(page, 'Yes, cancel it');
  await expectText(page, 'You cancelled this job.');

  await updateDevice(providerPage, {isAppOpen: true});
  await openLink(providerPage, createFollowUpLink(followUp.id));

  await expectText(providerPage, 'The customer cancelled this job.');
  await expect.poll(async () => (await readDevice(providerPage)).notifications).toHaveLength(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await providerPage.close();
});

test('a suspension stops the customer’s edit and is explained to the provider', async ({
  page,
  browser,
}) => {
  const {followUp, providerPage} = await launchOnBothPhones({page, browser}, {state: 'Confirmed'});
  await pressControl(page, 'Edit');

  await CALLABLES.suspendProvider(backend, await insertAdminCaller(backend), {
    providerId: followUp.providerId,
    reason: 'Complaints',
  });

  await expectText(page, /can no longer be changed/);
  await expectText(providerPage, /^Havali support cancelled this job/);
  await providerPage.close();
});

test('the customer’s account deletion closes the provider’s open confirmation', async ({
  page,
  browser,
}) => {
  const {followUp, providerPage} = await launchOnBothPhones({page, browser}, {state: 'Confirmed'});
  await pressControl(providerPage, 'More actions');
  await pressControl(providerPage, 'Cancel job');

  await CALLABLES.deleteAccount(
    backend,
    {userId: followUp.customerId, isAdmin: false, ipAddress: '127.0.0.1'},
    {},
  );

  await expectText(providerPage, 'The customer deleted their account');
  await expect(providerPage.getByRole('dialog')).toHaveCount(0);
  await providerPage.close();
});
