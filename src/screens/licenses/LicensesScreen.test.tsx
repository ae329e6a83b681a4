import {screen} from '@testing-library/react-native';
import {failRequests} from '../../../test/app/interceptRequest';
import {launchAsProvider, pressDashboardRow} from '../../../test/app/providerApp';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {AddLicenseSheet} from './AddLicenseSheet';
import {EarlierLicense} from './EarlierLicense';

async function launchLicenses(licenseCount: number) {
  const app = await launchAsProvider();
  for (let number = 1; number <= licenseCount; number++) {
    await app.backend.callAsUser(app.provider.userId, 'addLicense', {
      id: `license-${number}`,
      title: `Certificate ${number}`,
      fileKey: await app.mediaStore.upload({uri: 'file:///license.jpg'}, 'license'),
    });
  }
  await pressDashboardRow(app, /^Licenses/);
  await screen.findByText('Add a license');
  return app;
}

async function sendLicense(title: string) {
  await fillField('License title', title);
  await pressControl('Camera');
  await screen.findByText('Uploaded');
  await pressControl('Send for review');
}

it('promises the confirmed mark only for an approved license', async () => {
  await launchLicenses(0);

  expect(screen.getByText(/^Add a trade license/)).toHaveTextContent(/Once we approve it/);
});

it('lists a new license as under review', async () => {
  await launchLicenses(0);
  await pressControl('Add a license');

  await sendLicense('Gas fitting');

  expect(await screen.findByText('Gas fitting')).toBeOnTheScreen();
  expect(screen.getByText('Under review')).toBeOnTheScreen();
});

describe('a sheet that is reopened after a lost response', () => {
  async function reopenSheet() {
    const app = await launchLicenses(0);
    await pressControl('Add a license');
    const restoreNetwork = failRequests('addLicense', {isHandledByServer: true});
    await sendLicense('Gas fitting');
    await screen.findByText(/Check your connection/);
    restoreNetwork();
    await app.restartApp();
    await pressDashboardRow(app, /^Licenses/);
    await pressControl('Add a license');
    return app;
  }

  it('says that the license arrived instead of offering the form', async () => {
    await reopenSheet();

    expect(await screen.findByText(/reached us|^Send for review$/)).toHaveTextContent(
      /^“Gas fitting” reached us/,
    );
  });

  it('asks for a corrected license if the first was rejected', () => {
    renderComponent(<EarlierLicense license={{title: 'Gas fitting', status: 'Rejected'}} />);

    expect(screen.getByText(/Delete it and add a corrected one\.$/)).toBeOnTheScreen();
  });

  it("does not offer the first license's image for another", async () => {
    await reopenSheet();

    await pressControl('Add another license');

    await screen.findByLabelText('License title');
    expect(screen.queryByText('Uploaded')).not.toBeOnTheScreen();
  });

  it('keeps the first license when another is added', async () => {
    await reopenSheet();

    await pressControl('Add another license');
    await sendLicense('Welding');

    await screen.findByText('Welding');
    expect(screen.getByText('Gas fitting')).toBeOnTheScreen();
  });
});

it('requires an image', async () => {
  renderComponent(<AddLicenseSheet onClose={jest.fn()} />);
  await fillField('License title', 'Gas fitting');

  await pressControl('Send for review');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

it('does not send the previous image after its replacement fails to upload', async () => {
  const {mediaStore} = await launchLicenses(0);
  await pressControl('Add a license');
  await pressControl('Camera');
  await screen.findByText('Uploaded');
  mediaStore.errorCode = 'uploadFailed';

  await pressControl('Camera');

  await screen.findByText('Upload failed — tap to retry');
  expect(screen.getByRole('button', {name: 'Send for review'})).toBeDisabled();
});

it.each([
  [{status: 'Approved'}, 'Confirmed'],
  [{status: 'Rejected', reason: 'This license has expired.'}, 'This license has expired.'],
])('shows the decision %j at once', async (decision, expectedText) => {
  const {backend} = await launchLicenses(1);
  const [{id, fingerprint}] = await backend.callAsAdmin('listPendingApprovals', {});

  await backend.callAsAdmin('decideLicense', {id, fingerprint, decision});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the image from a signed URL', async () => {
  const {mediaStore} = await launchLicenses(1);
  const [fileKey] = mediaStore.files.keys();

  await pressControl('View image');

  expect(await screen.findByLabelText('Photo of the license')).toHaveProp('source', [
    {uri: `fake://${fileKey}?signed`},
  ]);
});

it('deletes a license after confirmation', async () => {
  await launchLicenses(1);
  await pressControl('Delete Certificate 1');

  await pressControl('Delete license');

  expect(await screen.findByText('No licenses yet')).toBeOnTheScreen();
});

it('disables adding at 10 licenses, with a message', async () => {
  await launchLicenses(10);

  expect(screen.getByText(/^You can have up to 10 licenses/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add a license'})).toBeDisabled();
});
