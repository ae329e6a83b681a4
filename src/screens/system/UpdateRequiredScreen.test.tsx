import {screen, waitFor} from '@testing-library/react-native';
import {buildNumber} from '../../../app.json';
import {createAppWithProvider, openProviderPage} from '../../../test/app/directory';
import {pressControl} from '../../../test/app/testApp';

const updateUrl = 'https://store.example.test/havali';

async function relaunchWithMinimumBuild(app, minimumBuildNumber) {
  await app.backend.mergeDocument('system/minimumBuilds', {
    android: {buildNumber: minimumBuildNumber, updateUrl},
  });
  await app.restartApp();
}

/** Calls Reza Ahmadi, and then outdates this build. */
async function launchOutdatedApp() {
  const app = await createAppWithProvider();
  await app.launchApp();
  await openProviderPage(app);
  await pressControl('Call');
  await relaunchWithMinimumBuild(app, buildNumber + 1);
  await screen.findByText('Time to update Havali');
  return app;
}

describe('a build below the minimum', () => {
  it("opens the operator's update page", async () => {
    const app = await launchOutdatedApp();

    await pressControl('Update');

    expect(app.device.getState().openedUrls).toEqual([updateUrl]);
  });

  it('calls a recent provider after an offline launch', async () => {
    const app = await launchOutdatedApp();
    await app.restartApp({isOnline: false, dialedNumbers: []});
    await screen.findByText('You can still call');

    await pressControl(/^Call .?Reza Ahmadi/);

    expect(app.device.getState().dialedNumbers).toEqual([app.provider.contactPhone]);
  });

  it('stops offering a provider who has been suspended', async () => {
    const app = await launchOutdatedApp();
    const suspension = {providerId: app.provider.id, reason: 'A complaint is being checked'};
    await app.backend.callAsAdmin('suspendProvider', suspension);

    await app.restartApp();

    await screen.findByText('Time to update Havali');
    await waitFor(() => expect(screen.queryByText('You can still call')).not.toBeOnTheScreen());
  });

  it('opens with its data once it meets the minimum', async () => {
    const app = await launchOutdatedApp();

    await relaunchWithMinimumBuild(app, buildNumber);

    await screen.findByRole('tab', {name: 'Profile'});
    expect(await screen.findAllByText(/Reza Ahmadi/)).not.toHaveLength(0);
  });
});
