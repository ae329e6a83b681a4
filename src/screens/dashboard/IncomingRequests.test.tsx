import {screen} from '@testing-library/react-native';
import {openDashboard} from '../../../test/app/dashboard';
import {createAppWithFollowUps, getTehranHour} from '../../../test/app/followUps';
import {expectStoredDocuments, pressControl} from '../../../test/app/testApp';

async function launchWithRequests(followUps) {
  const app = await createAppWithFollowUps(followUps);
  await openDashboard(app);
  return app;
}

it('shows the next visit, and then only the follow-ups that are waiting for an answer', async () => {
  await launchWithRequests([
    {id: 'follow-up-1', title: 'Job 1', state: 'Confirmed'},
    {id: 'follow-up-2', title: 'Job 2', state: 'Confirmed', isTimeChanged: true},
    {id: 'follow-up-3', title: 'Job 3', scheduledAt: getTehranHour(2, 10)},
    {id: 'follow-up-4', title: 'Job 4', state: 'Confirmed', scheduledAt: getTehranHour(3, 10)},
  ]);

  const titles = await screen.findAllByText(/^Job \d$/);

  expect(titles.map(title => title.props.children)).toEqual(['Job 1', 'Job 2', 'Job 3']);
});

it('links to the Jobs tab after the first three requests', async () => {
  await launchWithRequests([1, 2, 3, 4, 5].map(number => ({id: `follow-up-${number}`})));

  await pressControl('2 more requests');

  expect(await screen.findByRole('tab', {name: /, 5 jobs$/})).toBeOnTheScreen();
});

it.each(['Dashboard', 'Jobs'])('confirms a request from the %s tab', async tabName => {
  const app = await launchWithRequests([{}]);
  await pressControl(tabName, 'tab');

  await pressControl('Confirm');

  await expectStoredDocuments(app, 'followUps', [{state: 'Confirmed'}]);
});
