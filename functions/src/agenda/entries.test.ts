import {DAY_MS, HOUR_MS} from '@havali/domain';
import {
  AGENDA_ENTRY_VALUES,
  CUSTOMER,
  PROVIDER,
  PROVIDER_USER_PHONE,
  REMINDER_TIME,
  createContextWithParties,
} from '../../../test/support/followUpContext';
import {insertProvider} from '../../../test/support/insertFixtures';
import {exhaustRateLimit} from '../../../test/support/rateLimits';
import {runSmsSweeps} from '../../../test/support/smsSweeps';
import {createCaller, readNotificationKinds} from '../../../test/support/testContext';
import {getAgendaEntries} from './collection';
import {AGENDA_CHANGE_LIMIT, deleteAgendaEntry, saveAgendaEntry} from './entries';
import {dispatchAgendaReminders} from './reminders';

jest.mock('firebase-functions/logger');

async function createContextWithEntry(overrides = {}) {
  const context = await createContextWithParties();
  await saveAgendaEntry(context, PROVIDER, {...AGENDA_ENTRY_VALUES, ...overrides});
  return context;
}

async function readEntries(context) {
  return (await getAgendaEntries(context).get()).docs.map(snapshot => snapshot.data());
}

function dispatchAtReminderTime(context) {
  context.clock.setTime(REMINDER_TIME);
  return dispatchAgendaReminders(context);
}

it.each([
  ['۰۹۱۲ ۱۲۳ ۴۵۶۷', '09121234567'],
  ['021-2233 4455', '02122334455'],
  [' ', ''],
])('stores the number "%s" as "%s"', async (customerPhone, expectedPhone) => {
  const context = await createContextWithEntry({customerPhone});

  expect(await readEntries(context)).toMatchObject([{customerPhone: expectedPhone}]);
});

it.each([
  [{customerPhone: '0912'}, 'invalidInput'],
  [{scheduledAt: 1}, 'timeInPast'],
])('refuses %j with %s', async (overrides, code) => {
  await expect(createContextWithEntry(overrides)).rejects.toMatchObject({code});
});

it('reminds the provider once, and sends nothing to the number in the entry', async () => {
  const context = await createContextWithEntry();

  await dispatchAtReminderTime(context);
  await saveAgendaEntry(context, PROVIDER, AGENDA_ENTRY_VALUES);
  await dispatchAtReminderTime(context);
  await runSmsSweeps(context);

  expect(context.smsSender.messages).toMatchObject([
    {phone: PROVIDER_USER_PHONE, templateName: 'followUpReminder'},
  ]);
});

it.each([
  ['moved', saveAgendaEntry],
  ['deleted', deleteAgendaEntry],
])('withdraws the undelivered reminder of a %s entry', async (_title, callHandler) => {
  const context = await createContextWithEntry();
  await dispatchAtReminderTime(context);

  await callHandler(context, PROVIDER, {
    ...AGENDA_ENTRY_VALUES,
    scheduledAt: REMINDER_TIME + DAY_MS,
  });

  expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual([]);
});

it('sends no reminder once the time of the entry has passed', async () => {
  const context = await createContextWithEntry();
  context.clock.setTime(AGENDA_ENTRY_VALUES.scheduledAt);

  await dispatchAgendaReminders(context);

  expect(await readNotificationKinds(context, PROVIDER.userId)).toEqual([]);
});

it('sends one provider at most 12 agenda SMS a day', async () => {
  const context = await createContextWithParties();
  for (let index = 0; index < 13; index++) {
    await saveAgendaEntry(context, PROVIDER, {...AGENDA_ENTRY_VALUES, id: `entry-${index}`});
  }

  await dispatchAtReminderTime(context);
  await runSmsSweeps(context);

  expect(context.smsSender.messages).toHaveLength(12);
});

it('forbids an entry by a user without a provider profile', async () => {
  const context = await createContextWithParties();

  await expect(saveAgendaEntry(context, CUSTOMER, AGENDA_ENTRY_VALUES)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it.each([
  ['replace', saveAgendaEntry],
  ['delete', deleteAgendaEntry],
])('forbids another provider to %s the entry', async (_title, callHandler) => {
  const context = await createContextWithEntry();
  const {userId} = await insertProvider(context);

  await expect(
    callHandler(context, createCaller(userId), AGENDA_ENTRY_VALUES),
  ).rejects.toMatchObject({code: 'forbidden'});
});

it('sets no second reminder when only the title is edited', async () => {
  const values = {...AGENDA_ENTRY_VALUES, leadMinutes: 180};
  const context = await createContextWithEntry(values);
  context.clock.setTime(values.scheduledAt - 3 * HOUR_MS);
  await dispatchAgendaReminders(context);

  await saveAgendaEntry(context, PROVIDER, {...values, title: 'Install two radiators'});

  expect(await readEntries(context)).toMatchObject([{reminderDueAt: null}]);
});

it('refuses a save above the hourly limit', async () => {
  const context = await createContextWithParties();
  await exhaustRateLimit(context, AGENDA_CHANGE_LIMIT, PROVIDER_USER_PHONE);

  await expect(saveAgendaEntry(context, PROVIDER, AGENDA_ENTRY_VALUES)).rejects.toMatchObject({
    code: 'rateLimited',
  });
});
