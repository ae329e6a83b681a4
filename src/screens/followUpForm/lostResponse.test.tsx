import {screen} from '@testing-library/react-native';
import {openProviderPage} from '../../../test/app/directory';
import {
  CUSTOMER_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  createTestFollowUp,
} from '../../../test/app/followUps';
import {failRequests} from '../../../test/app/interceptRequest';
import {renderComponent} from '../../../test/app/renderComponent';
import {expectStoredDocuments, pressControl} from '../../../test/app/testApp';
import {EarlierFollowUp} from './EarlierFollowUp';

async function openForm(app) {
  await openProviderPage(app);
  await pressControl('Register follow-up');
}

/** Saves a follow-up without receiving a response, restarts the app and opens the form again. */
async function reopenFormAfterFailure({isHandledByServer}) {
  const app = await createAppWithFollowUps([]);
  await app.launchSignedIn(CUSTOMER_ID);
  await openForm(app);
  const restoreNetwork = failRequests('createFollowUp', {isHandledByServer});
  await pressControl('Save follow-up');
  await screen.findByText(/Check your connection/);
  restoreNetwork();
  await app.restartApp();
  await openForm(app);
  return app;
}

it('shows the follow-up that was saved instead of an empty form', async () => {
  await reopenFormAfterFailure({isHandledByServer: true});

  expect(await screen.findByText('Your follow-up was saved')).toBeOnTheScreen();
  expect(screen.queryByText('Save follow-up')).toBeNull();
});

it('does not advise against a new request when the saved one was declined', () => {
  renderComponent(<EarlierFollowUp followUp={createTestFollowUp({state: 'Declined'})} />);

  expect(screen.getByText(/it is no longer open/)).toBeOnTheScreen();
});

it('reports a decline that happens while the saved follow-up is shown', async () => {
  const app = await reopenFormAfterFailure({isHandledByServer: true});
  await screen.findByText(/You do not need to register it again/);
  const [{id}] = await app.backend.readCollection('followUps');

  await app.backend.callAsUser(PROVIDER_USER_ID, 'declineFollowUp', {id});

  expect(await screen.findByText(/it is no longer open/)).toBeOnTheScreen();
});

it('stores a second follow-up when the user asks for another', async () => {
  const app = await reopenFormAfterFailure({isHandledByServer: true});

  await pressControl('Register another');
  await pressControl('Save follow-up');

  await expectStoredDocuments(app, 'followUps', [{revision: 1}, {revision: 1}]);
});

it('stores one follow-up when the first request never arrived', async () => {
  const app = await reopenFormAfterFailure({isHandledByServer: false});

  await pressControl('Save follow-up');

  await expectStoredDocuments(app, 'followUps', [{revision: 1}]);
});
