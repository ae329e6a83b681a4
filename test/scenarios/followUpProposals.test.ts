import {DAY_MS, HOUR_MS, getDefaultVisitTime} from '@havali/domain';
import {expect} from '@playwright/test';
import {backend, expectText, getVisibleText, pressControl} from '../browser/app';
import {callAsUser, delayRequest} from '../browser/callables';
import {
  chooseTime,
  insertFollowUp,
  insertVisit,
  launchOnBothPhones,
  launchOnFollowUp,
  pressMenuCommand,
} from '../browser/followUps';
import {expectNotification} from '../browser/notifications';
import {test} from '../browser/twoPhones';

function getTomorrowAt(hour: number) {
  return getDefaultVisitTime(Date.now() + DAY_MS) + (hour - 10) * HOUR_MS;
}

test('a blocked customer can accept the time that the provider proposes for a confirmed job', async ({
  page,
  otherPage,
}) => {
  await launchOnBothPhones(page, otherPage, await insertVisit({state: 'Confirmed'}));
  await pressMenuCommand(otherPage, 'Block customer');
  await pressControl(otherPage, 'Yes, block');
  await expectText(otherPage, 'Customer blocked');
  await pressControl(otherPage, 'Propose another time');
  await pressControl(otherPage, 'Send proposal');
  await expectNotification(page, 'The specialist proposes another time');

  await pressControl(page, 'Accept new time');

  await expectText(page, 'New time confirmed');
  await expectNotification(otherPage, 'The customer accepted your time');
});

test('a block declines a request that only its proposal keeps open', async ({page, otherPage}) => {
  const visit = await insertVisit({
    scheduledAt: Date.now() - HOUR_MS,
    proposedTime: getTomorrowAt(16),
  });
  await launchOnBothPhones(page, otherPage, visit);

  await pressMenuCommand(otherPage, 'Block customer');
  await pressControl(otherPage, 'Yes, block');

  await expectText(page, 'The specialist declined this request.');
});

test('a confirmed job that the customer moves to the proposed time needs no further answer', async ({
  page,
  otherPage,
}) => {
  const visit = await insertVisit({state: 'Confirmed', proposedTime: getTomorrowAt(16)});
  await launchOnBothPhones(page, otherPage, visit);

  await pressControl(page, 'Reschedule');
  await chooseTime(page, '16:00');
  await pressControl(page, 'Save changes');

  await expectNotification(otherPage, 'The customer accepted your time');
  await expect(otherPage.getByLabel('Progress: Confirmed')).toBeVisible();
  await expectText(page, 'Changes saved');
});

test('a slow proposal is not reported as sent after the customer has chosen that time', async ({
  page,
}) => {
  const visit = await insertVisit();
  await launchOnFollowUp(page, visit.providerUserId, visit.id);
  await delayRequest(page, 'proposeFollowUpTime', () =>
    callAsUser(visit.customerId, 'editFollowUp', {...visit, scheduledAt: getTomorrowAt(11)}),
  );

  await pressControl(page, 'Other time');
  await pressControl(page, 'Send proposal');

  await expectText(page, /^(Sent to the customer|This follow-up has just changed)/);
  expect(await page.getByText('Sent to the customer').count()).toBe(0);
});

test('the reminder shown with a proposal is the one that accepting it sets', async ({page}) => {
  const visit = await insertVisit({proposedTime: getTomorrowAt(16)});
  await launchOnFollowUp(page, visit.customerId, visit.id);
  const shownReminder = await getVisibleText(page, /^Tomorrow at (0?9|15):00$/).textContent();

  await pressControl(page, 'Accept new time');

  await expectText(page, 'Reminder for you both');
  const {reminderDueAt} = (await backend.collections.followUps.doc(visit.id).get()).data();
  expect(reminderDueAt).toBe(getTomorrowAt(15));
  expect(shownReminder).toBe('Tomorrow at 15:00');
});

test('a proposal names the time at which the job becomes Missed instead', async ({page}) => {
  const visit = await insertVisit({
    state: 'Confirmed',
    proposedTime: getTomorrowAt(10) + 3 * DAY_MS,
  });
  await launchOnFollowUp(page, visit.customerId, visit.id);
  const explanation = await getVisibleText(page, /until you accept/).textContent();

  await backend.collections.followUps
    .doc(visit.id)
    .update({scheduledAt: Date.now() - 25 * HOUR_MS, updatedAt: Date.now()});

  await expectText(page, 'You did not mark it done within 24 hours of the agreed time.');
  expect(explanation).toMatch(/Without an answer by .* at 10:00.?, the job counts as missed/);
});

test('the conflict warning closes when the other job is cancelled', async ({page}) => {
  const otherVisit = await insertVisit({state: 'Confirmed', title: 'Install a radiator'});
  const {customerId, providerId, providerUserId, scheduledAt} = otherVisit;
  const request = await insertFollowUp({customerId, providerId, providerUserId, scheduledAt});
  await launchOnFollowUp(page, providerUserId, request.id);
  await expectText(page, 'You have another job at the same time.');
  await pressControl(page, 'Confirm');
  await expectText(page, /you have “.?Install a radiator/);

  await callAsUser(customerId, 'cancelFollowUp', {id: otherVisit.id});

  await expectNotification(page, 'The customer cancelled a job');
  await expect(page.getByText(/Can you make both/)).toHaveCount(0);
});
