import {DAY_MS, createProviderLink} from '@havali/domain';
import {expect, test} from '@playwright/test';
import {
  backend,
  expectText,
  launchApp,
  openLink,
  pressControl,
  readDevice,
  updateDevice,
} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {
  insertFollowUp,
  insertParties,
  openFollowUpForm,
  returnFromDialer,
} from '../browser/followUps';
import {expectNotification} from '../browser/notifications';
import {insertProvider, insertUser} from '../support/insertFixtures';

/** Launches a customer on `page`, and their provider on the dashboard of a second phone. */
async function launchParties(page, browser) {
  const parties = await insertParties();
  const providerPage = await browser.newPage({timezoneId: 'Asia/Tehran'});
  await Promise.all([
    launchApp(page, {
      userId: parties.customerId,
      device: {locationPermission: 'granted', position: {lat: 35.75, lng: 51.41}},
    }),
    launchOnDashboard(providerPage, {userId: parties.providerUserId}),
  ]);
  return {parties, providerPage};
}

test('a call becomes a visit with an address, a proposed time, directions and a second booking', async ({
  page,
  browser,
}) => {
  const {parties, providerPage} = await launchParties(page, browser);

  await test.step('the customer records the agreed time after the call', async () => {
    await openLink(page, createProviderLink(parties.providerId));
    await pressControl(page, /^Call/);
    await returnFromDialer(page);
    await pressControl(page, 'We agreed on a time');
    await page.getByLabel('Address (optional)').fill('13th Street, No. 8');
    await pressControl(page, /^District/);
    await page.getByRole('dialog').locator('input').fill('Gisha');
    await pressControl(page, /^Gisha/, 'radio');
    await pressControl(page, /^Attach my location/, 'switch');
    await page.getByLabel(/^Agreed amount/).fill('1.2 million');
    await pressControl(page, 'Save follow-up');
    await expectText(page, 'Sent to the specialist');
    await expectText(page, '1.2 million toman');
  });

  await test.step('the provider sees only the district, and proposes another time', async () => {
    await expectText(providerPage, /Maryam Sadeghi, Gisha/);
    await expect(providerPage.getByText('13th Street')).toHaveCount(0);
    await pressControl(providerPage, 'Other time');
    await pressControl(providerPage, 'Time, 11:00');
    await providerPage.getByLabel('HH:MM').fill('16:30');
    await pressControl(providerPage, 'OK');
    await pressControl(providerPage, 'Send proposal');
  });

  await test.step('the customer accepts and shares the visit', async () => {
    await pressControl(page, 'Accept new time');
    await expectText(page, 'Confirmed');
    await expectText(page, 'Tomorrow at 16:30');
    await pressControl(page, 'Share this visit');
    expect((await readDevice(page)).sharedTexts).toEqual([expect.stringContaining('at 16:30')]);
  });

  await test.step('the provider gets the address and directions', async () => {
    await expectText(providerPage, 'Gisha, 13th Street, No. 8');
    await pressControl(providerPage, 'Directions');
    expect((await readDevice(providerPage)).openedUrls).toEqual(['geo:35.75,51.41?q=35.75,51.41']);
  });

  await test.step('the job ends, and the customer books again at the same address', async () => {
    await pressControl(page, 'More actions');
    await pressControl(page, 'Mark done');
    await pressControl(page, 'Yes, it is done');
    await pressControl(page, 'Not now');
    await expect(providerPage.getByText('13th Street')).toHaveCount(0);
    await pressControl(page, 'Book again');
    await expect(page.getByLabel('Address (optional)')).toHaveValue('13th Street, No. 8');
    await pressControl(page, 'Save follow-up');
  });

  await test.step('the provider declines with a reason, and the customer finds someone else', async () => {
    await pressControl(providerPage, 'Decline');
    await pressControl(providerPage, 'Fully booked', 'radio');
    await pressControl(providerPage, 'Yes, decline');
    await expectText(page, 'The specialist declined this request. Reason: Fully booked.');
    await pressControl(page, 'Find someone else');
    await expect(page.getByRole('heading', {name: 'Faucet installation'})).toBeVisible();
    await expectText(page, /specialists in Tehran/);
  });
  await providerPage.close();
});

test('a series is confirmed once despite a conflicting agenda entry, skipped and ended', async ({
  page,
  browser,
}) => {
  const {parties, providerPage} = await launchParties(page, browser);

  await test.step('the provider adds a job and invites its customer', async () => {
    await pressControl(providerPage, 'Jobs', 'tab');
    await pressControl(providerPage, 'Add a job');
    await providerPage.getByLabel('Job title').fill('Install a radiator');
    await providerPage.getByLabel(/^Customer’s number/).fill('۰۹۱۲ ۱۲۳ ۴۵۶۷');
    await pressControl(providerPage, 'Save job');
    await pressControl(providerPage, 'Invite by text message');
    expect((await readDevice(providerPage)).openedUrls).toEqual([
      expect.stringMatching(/^sms:09121234567\?body=Hello/),
    ]);
    await expect.poll(async () => (await readDevice(providerPage)).alarms).toHaveLength(1);
    await pressControl(providerPage, 'Back');
  });

  await test.step('the customer requests a weekly series', async () => {
    await openFollowUpForm(page, parties.providerId);
    await pressControl(page, 'Every week', 'radio');
    await pressControl(page, 'Save follow-up');
  });

  await test.step('the provider confirms after a warning', async () => {
    await expectText(providerPage, /Every week, visit 1 of 4/);
    await expectText(providerPage, 'You have another job at the same time.');
    await pressControl(providerPage, 'Confirm');
    await pressControl(providerPage, 'Confirm anyway');
    await expectText(page, 'Confirmed');
  });

  await test.step('the customer skips a visit, and the provider ends the series', async () => {
    await pressControl(page, 'More actions');
    await pressControl(page, 'Skip this visit');
    await pressControl(page, 'Yes, skip it');
    await pressControl(providerPage, /visit 2 of 4/);
    await pressControl(providerPage, 'More actions');
    await pressControl(providerPage, 'End the series');
    await pressControl(providerPage, 'Yes, end it');
    await expectNotification(page, 'The specialist ended a repeating job');
  });
  await providerPage.close();
});

test('a call reaches the provider as a request although the system ended the app during it', async ({
  page,
  browser,
}) => {
  const {parties, providerPage} = await launchParties(page, browser);
  await openLink(page, createProviderLink(parties.providerId));
  await pressControl(page, /^Call/);
  await updateDevice(page, {isInForeground: false});
  await expectText(providerPage, 'call in 30 days');
  await page.reload();

  await pressControl(page, 'We agreed on a time');
  await pressControl(page, 'Save follow-up');

  await expectText(providerPage, 'Waiting for your answer');
  await providerPage.close();
});

test('an unanswered call leads to the next provider of the list', async ({page, browser}) => {
  const {id: customerId} = await insertUser(backend, {displayName: 'Parisa Vahedi'});
  const followUps = backend.collections.followUps.where('customerId', '==', customerId);
  await launchApp(page, {userId: customerId});
  await pressControl(page, 'Cleaning');
  const secondLabel = await page
    .getByRole('button', {name: /^Call /})
    .nth(1)
    .getAttribute('aria-label');
  await pressControl(page, /^Call /);
  await returnFromDialer(page);

  await page.getByRole('dialog').getByRole('button', {name: secondLabel}).click();
  await returnFromDialer(page);

  await expect(page.getByRole('dialog', {name: secondLabel.replace('Call ', '')})).toBeVisible();
  await pressControl(page, 'We agreed on a time');
  await pressControl(page, 'Save follow-up');
  await expect.poll(async () => (await followUps.get()).size).toBe(1);

  const providerPage = await browser.newPage();
  await launchOnDashboard(providerPage, {
    userId: (await followUps.get()).docs[0].data().providerUserId,
  });
  await expectText(providerPage, /Parisa Vahedi/);
  await providerPage.close();
});

test('the form warns of an open request and of a time outside the working hours', async ({
  page,
  browser,
}) => {
  const {id: customerId} = await insertUser(backend);
  const {id: providerId, userId} = await insertProvider(backend, {
    workingHours: Array(7).fill({opensAt: 840, closesAt: 1080}),
  });
  await insertFollowUp({customerId, providerId, scheduledAt: Date.now() + DAY_MS});
  await launchApp(page, {userId: customerId});

  await openFollowUpForm(page, providerId);

  await expectText(page, /^You already have a follow-up/);
  await expectText(page, /^This is outside the specialist’s hours/);

  await pressControl(page, 'Save follow-up');
  const providerPage = await browser.newPage();
  await launchOnDashboard(providerPage, {userId});
  await expectText(providerPage, 'Waiting for your answer');
  await providerPage.close();
});

test("a newcomer's dashboard has no zeros, and leads to the reason for a rejected license", async ({
  page,
}) => {
  const {id, userId} = await insertProvider(backend, {doneFollowUpCount: 0, reviewCount: 0});
  await backend.collections.licenses.doc(id).set({
    id,
    userId,
    providerId: id,
    title: 'Gas permit',
    type: 'other',
    fileKey: 'license/sample-1',
    status: 'Rejected',
    rejectReason: 'The photo is blurred',
    createdAt: Date.now(),
  });
  await launchOnDashboard(page, {userId});
  await expectText(page, 'Complete your page');
  await expect(page.getByText('calls in 30 days')).toHaveCount(0);

  await pressControl(page, 'See why');

  await expectText(page, 'The photo is blurred');
});

test("a newcomer's dashboard shows statistics once a customer has called", async ({
  page,
  browser,
}) => {
  const {id, userId} = await insertProvider(backend, {doneFollowUpCount: 0, reviewCount: 0});
  await launchOnDashboard(page, {userId});
  await expectText(page, 'Complete your page');
  const customerPage = await browser.newPage();
  await launchApp(customerPage);
  await openLink(customerPage, createProviderLink(id));

  await pressControl(customerPage, 'Call');

  await expectText(page, 'call in 30 days');
  await customerPage.close();
});
