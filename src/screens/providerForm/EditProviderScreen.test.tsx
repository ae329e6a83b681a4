import {screen} from '@testing-library/react-native';
import {PROVIDER_ID, openProviderPage} from '../../../test/app/directory';
import {deferNextRequest, failRequests} from '../../../test/app/interceptRequest';
import {launchAsProvider} from '../../../test/app/providerApp';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createProviderFixture} from '../../../test/support/fixtures';
import {ProfileEditorForm} from './ProfileEditorForm';

const NEW_DESCRIPTION = 'I now install water purifiers as well as faucets.';

async function launchEditor() {
  const app = await launchAsProvider();
  await app.backend.writeCatalog();
  await openProviderPage(app);
  await pressControl('Edit profile');
  return app;
}

async function launchEditorWithPendingName() {
  const app = await launchEditor();
  await app.backend.callAsUser(app.provider.userId, 'updateProviderProfile', {
    ...app.provider,
    position: null,
    displayName: 'Ahmadi Plumbing',
  });
  await screen.findByText('New name: Ahmadi Plumbing');
  return app;
}

function renderEditor() {
  renderComponent(<ProfileEditorForm provider={createProviderFixture()} change={null} />, {
    canGoBack: true,
  });
}

async function editAboutField(label: string, text: string) {
  await pressControl(/^Name and description/);
  await fillField(label, text);
  await pressControl('Continue');
}

it('shows a saved description on the page at once', async () => {
  await launchEditor();
  await editAboutField('About your work', NEW_DESCRIPTION);

  await pressControl('Save changes');

  expect(await screen.findByText(NEW_DESCRIPTION)).toBeOnTheScreen();
});

it("holds a Verified provider's new name for approval", async () => {
  const {backend} = await launchEditor();
  await editAboutField('Display name', 'Ahmadi Plumbing');

  await pressControl('Save changes');

  await screen.findByText(/appears once approved/);
  expect(await backend.readCollection('profileChanges')).toMatchObject([
    {status: 'Pending', fields: {displayName: 'Ahmadi Plumbing'}},
  ]);
});

it('can save again after a lost response whose values the listener has delivered', async () => {
  await launchEditor();
  await editAboutField('Display name', 'Ahmadi Plumbing');
  const restoreNetwork = failRequests('updateProviderProfile', {isHandledByServer: true});
  await pressControl('Save changes');
  await screen.findByText('New name: Ahmadi Plumbing');
  await screen.findByText(/it is safe to try again/);
  restoreNetwork();

  await pressControl('Save changes');

  expect(await screen.findByText(/appears once approved/)).toBeOnTheScreen();
});

it('keeps a Pending change when another field is saved', async () => {
  const {backend} = await launchEditorWithPendingName();
  await editAboutField('About your work', NEW_DESCRIPTION);

  await pressControl('Save changes');

  await screen.findByText(NEW_DESCRIPTION);
  expect(await backend.readCollection('profileChanges')).toMatchObject([
    {fields: {displayName: 'Ahmadi Plumbing'}},
  ]);
});

it('withdraws a Pending change', async () => {
  const {backend} = await launchEditorWithPendingName();

  await pressControl('Withdraw this change');

  await screen.findByText(/^A new name, photo or number appears after/);
  expect(await backend.readCollection('profileChanges')).toEqual([]);
});

it('says that an approval preceded the withdrawal', async () => {
  const {backend} = await launchEditorWithPendingName();
  const [{id, fingerprint}] = await backend.callAsAdmin('listPendingApprovals', {});
  const resumeRequest = deferNextRequest('withdrawProfileChange');
  await pressControl('Withdraw this change');

  await backend.callAsAdmin('decideProfileChange', {
    id,
    fingerprint,
    decision: {status: 'Approved'},
  });
  resumeRequest();

  expect(await screen.findByText(/^This change was approved before/)).toBeOnTheScreen();
});

it("shows an admin's rejection with its reason at once", async () => {
  const {backend} = await launchEditorWithPendingName();
  const [{fingerprint}] = await backend.callAsAdmin('listPendingApprovals', {});

  await backend.callAsAdmin('decideProfileChange', {
    id: PROVIDER_ID,
    fingerprint,
    decision: {status: 'Rejected', reason: 'The name does not match your document.'},
  });

  expect(await screen.findByText('The name does not match your document.')).toBeOnTheScreen();
});

it('does not resubmit a name that was rejected during an edit of the description', async () => {
  const {backend} = await launchEditorWithPendingName();
  await editAboutField('About your work', NEW_DESCRIPTION);
  await backend.mergeDocument(`profileChanges/${PROVIDER_ID}`, {status: 'Rejected'});
  await screen.findByText('Your change was not approved');

  await pressControl('Save changes');

  await screen.findByText(/^(Your changes are saved|Saved\.)/);
  expect(await backend.readCollection('profileChanges')).toMatchObject([{status: 'Rejected'}]);
  expect(await backend.readCollection('providers')).toMatchObject([{description: NEW_DESCRIPTION}]);
});

it('asks for new districts after the city changes', async () => {
  renderEditor();
  await pressControl(/^City/);
  await pressControl('Karaj', 'radio');

  await pressControl('Continue');

  expect(await screen.findByText('Choose where you are based')).toBeOnTheScreen();
});

it('returns from a step to the overview on Back', async () => {
  renderEditor();
  await pressControl(/^Contact number/);

  await pressControl('Back');

  expect(await screen.findByText('Save changes')).toBeOnTheScreen();
});

it('asks before discarding unsaved changes', async () => {
  renderEditor();
  await editAboutField('About your work', NEW_DESCRIPTION);
  await screen.findByText('Save changes');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not save the previous photo after its replacement fails', async () => {
  const {mediaStore} = await launchEditor();
  await editAboutField('About your work', NEW_DESCRIPTION);
  mediaStore.errorCode = 'uploadFailed';
  await pressControl(/^Profile photo/);
  await pressControl('Gallery');
  await screen.findByText('Upload failed — tap to retry');

  await pressControl('Back');

  expect(await screen.findByRole('button', {name: 'Save changes'})).toBeDisabled();
});

it('does not restore a rejected photo whose submission had no response', async () => {
  const app = await launchEditor();
  await pressControl(/^Profile photo/);
  await pressControl('Gallery');
  await screen.findByText('Uploaded');
  await pressControl('Continue');
  failRequests('updateProviderProfile', {isHandledByServer: true});
  await pressControl('Save changes');
  await screen.findByText(/^We could not confirm this/);
  await app.backend.mergeDocument(`profileChanges/${PROVIDER_ID}`, {status: 'Rejected'});

  await app.restartApp();
  await openProviderPage(app);
  await pressControl('Edit profile');

  // The card offers this button only while the form has no unsaved change.
  expect(await screen.findByRole('button', {name: 'Got it'})).toBeOnTheScreen();
});

it('saves a photo that was chosen before a restart', async () => {
  const app = await launchEditor();
  await pressControl(/^Profile photo/);
  app.mediaStore.isStalled = true;
  await pressControl('Gallery');
  await screen.findByRole('button', {name: 'Cancel upload'});
  app.mediaStore.isStalled = false;
  await app.restartApp();
  await openProviderPage(app);
  await pressControl('Edit profile');

  await pressControl('Save changes');

  await screen.findByText(/appears once approved/);
  const [photoKey] = app.mediaStore.files.keys();
  expect(await app.backend.readCollection('profileChanges')).toMatchObject([{fields: {photoKey}}]);
});
