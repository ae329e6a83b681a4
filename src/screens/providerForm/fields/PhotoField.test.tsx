import {screen} from '@testing-library/react-native';
import {launchWizardAt, openWizard} from '../../../../test/app/providerWizard';
import {pressControl} from '../../../../test/app/testApp';

it('retries a failed upload on a tap', async () => {
  const {mediaStore} = await launchWizardAt('photo');
  mediaStore.errorCode = 'uploadFailed';
  await pressControl('Gallery');
  await screen.findByText('Upload failed — tap to retry');
  mediaStore.errorCode = null;

  await pressControl('Upload failed — tap to retry');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

it('offers no retry for a file above the size limit', async () => {
  const {mediaStore} = await launchWizardAt('photo');
  mediaStore.errorCode = 'fileTooLarge';

  await pressControl('Gallery');

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /larger than 5 MB/})).not.toBeOnTheScreen();
});

it('resumes a stalled upload after a restart', async () => {
  const app = await launchWizardAt('photo');
  app.mediaStore.isStalled = true;
  await pressControl('Gallery');
  await screen.findByRole('button', {name: 'Cancel upload'});
  app.mediaStore.isStalled = false;

  await app.restartApp();
  await openWizard();

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

it('returns to the previous photo when a stalled replacement is cancelled', async () => {
  const {mediaStore} = await launchWizardAt('photo');
  await pressControl('Gallery');
  await screen.findByText('Uploaded');
  mediaStore.isStalled = true;
  await pressControl('Gallery');

  await pressControl('Cancel upload');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

it('does not continue with the previous photo after its replacement fails', async () => {
  const {mediaStore} = await launchWizardAt('photo');
  await pressControl('Gallery');
  await screen.findByText('Uploaded');
  mediaStore.errorCode = 'uploadFailed';

  await pressControl('Gallery');

  await screen.findByText('Upload failed — tap to retry');
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});
