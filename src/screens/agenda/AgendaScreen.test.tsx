import {createAgendaEntryLink} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {openDashboard} from '../../../test/app/dashboard';
import {PROVIDER_USER_ID, createAppWithFollowUps, getTehranHour} from '../../../test/app/followUps';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {AGENDA_ENTRY_VALUES} from '../../../test/support/followUpContext';

async function launchOnAgenda(followUps = [], entryTimes = []) {
  const app = await createAppWithFollowUps(followUps);
  await app.backend.insertDocuments(
    'agendaEntries',
    entryTimes.map((scheduledAt, index) => ({
      ...AGENDA_ENTRY_VALUES,
      id: `entry-${index}`,
      userId: PROVIDER_USER_ID,
      scheduledAt,
      reminderDueAt: null,
    })),
  );
  await openDashboard(app);
  await pressControl('Jobs', 'tab');
  return app;
}

it('lists follow-ups and entries together by time', async () => {
  await launchOnAgenda(
    [{scheduledAt: getTehranHour(1, 12)}],
    [getTehranHour(2, 8), getTehranHour(1, 9)],
  );
  await screen.findByRole('tab', {name: /, 2 jobs$/});

  const times = screen.getAllByText(/^\d+:00$/).map(({props}) => props.children);

  expect(times).toEqual(['9:00', '12:00', '8:00']);
});

it('starts the list at the chosen day', async () => {
  await launchOnAgenda([{}], [getTehranHour(3, 8), getTehranHour(3, 12)]);

  await pressControl(/, 2 jobs$/, 'tab');

  expect(screen.queryByText('Fix the kitchen faucet')).toBeNull();
});

it('shows an entry of an earlier day under Past', async () => {
  await launchOnAgenda([], [getTehranHour(-2, 8)]);

  await pressControl('Past jobs');

  expect(await screen.findByText('Install a radiator')).toBeOnTheScreen();
});

it('warns before confirming a request within an hour of an entry', async () => {
  await launchOnAgenda([{}], [getTehranHour(1, 9.5)]);
  await screen.findByText('You have another job 30 minutes earlier.');

  await pressControl('Confirm');

  expect(await screen.findByText(/^At 9:30 you have “Install a radiator”/)).toBeOnTheScreen();
});

it('closes the conflict warning when the other entry is deleted', async () => {
  const app = await launchOnAgenda([{}], [getTehranHour(1, 9.5)]);
  await screen.findByText('You have another job 30 minutes earlier.');
  await pressControl('Confirm');
  await screen.findByText(/Can you make both/);

  await app.backend.callAsUser(PROVIDER_USER_ID, 'deleteAgendaEntry', {id: 'entry-0'});

  await waitFor(() => expect(screen.queryByText(/Can you make both/)).toBeNull());
});

it('shows the time that the provider has proposed', async () => {
  await launchOnAgenda([{proposedTime: getTehranHour(1, 16)}]);

  expect(await screen.findByText('You proposed: Tomorrow at 16:00')).toBeOnTheScreen();
});

it('stores an entry that has only a title', async () => {
  const app = await launchOnAgenda();
  await pressControl('Add a job');
  await fillField('Job title', 'Boiler');

  await pressControl('Save job');

  await expectStoredDocuments(app, 'agendaEntries', [
    {title: 'Boiler', reminderDueAt: getTehranHour(1, 9)},
  ]);
});

it('shows an edit of an entry', async () => {
  await launchOnAgenda([], [getTehranHour(1, 9)]);
  await pressControl(/Install a radiator/);
  await pressControl('Edit');
  await fillField('Address (optional)', '17th Street');

  await pressControl('Save changes');

  expect(await screen.findByText('17th Street')).toBeOnTheScreen();
});

it('applies a move that another phone saves to the open form of an entry', async () => {
  const app = await launchOnAgenda([], [getTehranHour(1, 9)]);
  await pressControl(/Install a radiator/);
  await pressControl('Edit');

  await app.backend.callAsUser(PROVIDER_USER_ID, 'saveAgendaEntry', {
    ...AGENDA_ENTRY_VALUES,
    id: 'entry-0',
    scheduledAt: getTehranHour(1, 16),
  });

  expect(await screen.findByText(/^We will remind you on .* at 15:00/)).toBeOnTheScreen();
});

it('deletes the entry that a reminder opens', async () => {
  const app = await launchOnAgenda([], [getTehranHour(1, 9)]);
  await app.updateDevice({pendingNotificationUrl: createAgendaEntryLink('entry-0')});

  await pressControl('Remove');
  await pressControl('Yes, remove it');

  await expectStoredDocuments(app, 'agendaEntries', []);
});
