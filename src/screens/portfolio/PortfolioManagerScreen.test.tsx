import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {PROVIDER_ID} from '../../../test/app/directory';
import {failRequests, refuseNextRequest} from '../../../test/app/interceptRequest';
import {launchAsProvider, pressDashboardRow} from '../../../test/app/providerApp';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {createPortfolioFixtures} from '../../../test/support/portfolioFixtures';

async function launchManager(itemCount: number, deviceState = {}) {
  const app = await launchAsProvider({}, deviceState);
  await app.backend.insertDocuments('portfolio', createPortfolioFixtures(PROVIDER_ID, itemCount));
  await pressDashboardRow(app, /^Portfolio/);
  await screen.findByText('Add photos');
  return app;
}

async function addFromGallery() {
  await pressControl('Add photos');
  await pressControl('Gallery');
}

it('shows an empty state without photos', async () => {
  await launchManager(0);

  expect(screen.getByText('Show your work')).toBeOnTheScreen();
});

it('limits a multiple selection to the remaining count', async () => {
  const {mediaStore} = await launchManager(28, {pickedImageCount: 5});

  await addFromGallery();

  await screen.findByText('30 of 30 photos');
  expect(mediaStore.files.size).toBe(2);
});

it("shows an upload's progress", async () => {
  const {mediaStore} = await launchManager(0);
  mediaStore.upload = (_image, _kind, {onProgress}) => new Promise(() => onProgress(0.4));

  await addFromGallery();

  expect(await screen.findByText('Uploading, 40%')).toBeOnTheScreen();
});

it('retries a failed upload on a tap', async () => {
  const {mediaStore} = await launchManager(0);
  mediaStore.errorCode = 'uploadFailed';
  await addFromGallery();
  await screen.findByText('Upload failed — tap to retry');
  mediaStore.errorCode = null;

  await pressControl('Upload failed — tap to retry');

  expect(await screen.findByText('1 of 30 photos')).toBeOnTheScreen();
});

it.each([
  ['unreachable', /^No answer from Havali yet.*by itself/],
  ['rateLimited', /^You have reached the daily photo limit.*by itself/],
])('says that the outbox retries a photo after %s', async (code, expectedText) => {
  await launchManager(0);
  refuseNextRequest('addPortfolioItem', {code, retryAfterMs: 300_000});

  await addFromGallery();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not report a deleted photo as unsent after a lost response', async () => {
  const {backend, provider} = await launchManager(0);
  failRequests('addPortfolioItem', {isHandledByServer: true});
  await addFromGallery();
  await screen.findByText('1 of 30 photos');
  const [{id}] = await backend.readCollection('portfolio');

  await backend.callAsUser(provider.userId, 'deletePortfolioItem', {id});

  expect(await screen.findByText('Show your work')).toBeOnTheScreen();
});

it('resumes the uploads after a restart', async () => {
  const app = await launchManager(0, {pickedImageCount: 10});
  app.mediaStore.isStalled = true;
  await addFromGallery();
  await screen.findByText(/^10 photos/);
  app.mediaStore.isStalled = false;

  await app.restartApp();

  await waitFor(async () => expect(await app.backend.readCollection('portfolio')).toHaveLength(10));
});

it('continues with the next photo when a stalled upload is cancelled', async () => {
  const {mediaStore} = await launchManager(0, {pickedImageCount: 2});
  mediaStore.isStalled = true;
  await addFromGallery();
  await screen.findByText(/^2 photos/);
  mediaStore.isStalled = false;

  await userEvent.press(screen.getAllByRole('button', {name: 'Cancel upload'})[0]);

  expect(await screen.findByText('1 of 30 photos')).toBeOnTheScreen();
});

it('saves a caption', async () => {
  await launchManager(1);
  await pressControl('Photo 1: Job 1');
  await fillField('Caption', 'Kitchen faucet');

  await pressControl('Save');

  expect(await screen.findByLabelText('Photo 1: Kitchen faucet')).toBeOnTheScreen();
});

it('stores a new order', async () => {
  const app = await launchManager(3);
  await pressControl('Edit');

  await pressControl('Move photo 3 earlier');

  await expectStoredDocuments(app, 'portfolio', [{order: 0}, {order: 2}, {order: 1}]);
});

it('deletes a photo after confirmation', async () => {
  await launchManager(2);
  await pressControl('Edit');
  await pressControl('Delete photo 1');

  await pressControl('Delete photo');

  expect(await screen.findByLabelText('Photo 1: Job 2')).toBeOnTheScreen();
});
