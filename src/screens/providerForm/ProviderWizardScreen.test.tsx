import {screen, waitFor} from '@testing-library/react-native';
import {failRequests} from '../../../test/app/interceptRequest';
import {launchCompletedWizard, launchWizardAt, openWizard} from '../../../test/app/providerWizard';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {useProviderDraftStore} from '../../store/providerDraftStore';
import {useSessionStore} from '../../store/sessionStore';

describe('draft', () => {
  it('restores the step and unconfirmed text after a restart', async () => {
    const app = await launchWizardAt('about');
    await fillField('About your work', 'Half a sent');

    await app.restartApp();
    await openWizard();

    expect(await screen.findByLabelText('About your work')).toHaveDisplayValue('Half a sent');
  });

  it('restores an uploaded photo after a restart', async () => {
    const app = await launchWizardAt('photo');
    await pressControl('Camera');
    await screen.findByText('Uploaded');

    await app.restartApp();
    await openWizard();

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('asks again for only the upload that has expired', async () => {
    const {backend, values} = await launchCompletedWizard();
    await backend.mergeDocument(`uploads/${values.photoKey.replace('/', ':')}`, {deleteAt: 1});
    await backend.runScheduledTasks();

    await pressControl('Send for review');

    expect(await screen.findByText(/Add this one again/)).toBeOnTheScreen();
    expect(useProviderDraftStore.getState()).toMatchObject({
      step: 'photo',
      values: {photoKey: '', identityFileKey: values.identityFileKey},
    });
  });
});

describe('submission', () => {
  it('opens the dashboard and erases the draft after registration', async () => {
    await launchCompletedWizard();

    await pressControl('Send for review');

    expect(await screen.findByText('We are checking your document')).toBeOnTheScreen();
    expect(useProviderDraftStore.getState()).toEqual({
      step: 'skills',
      values: null,
      valuesByCityId: {},
    });
  });

  it('applies a correction that is in progress when the unconfirmed profile appears', async () => {
    const app = await launchCompletedWizard();
    const restoreNetwork = failRequests('registerProvider');
    await pressControl('Send for review');
    await screen.findByText(/^We could not confirm this/);
    restoreNetwork();
    await pressControl(/^Name and description/);
    await fillField('Display name', 'Ahmadi Plumbing');
    const {values} = useProviderDraftStore.getState();
    await app.backend.callAsUser(app.userId, 'registerProvider', {...values, displayName: 'Reza'});
    await waitFor(() => expect(useSessionStore.getState().user.providerId).not.toBeNull());

    await pressControl('Continue');
    await pressControl('Send for review');

    await screen.findByText('We are checking your document');
    await expectStoredDocuments(app, 'providers', [{displayName: 'Ahmadi Plumbing'}]);
  });
});

it('leaves the wizard when the account registers on another phone', async () => {
  const {backend, userId} = await launchWizardAt('skills');

  await backend.insertProvider({userId});

  expect(await screen.findByText('Your page is live in Tehran')).toBeOnTheScreen();
});
