import type {ProviderProfile} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {createAppWithProvider} from './directory';

type ProviderApp = Awaited<ReturnType<typeof createAppWithProvider>>;

/** Signs in as the owner of `app.provider` and waits for the dashboard. */
export async function openDashboard(app: ProviderApp) {
  await app.launchSignedIn(app.provider.userId);
  await app.updateDevice({pendingLinkUrl: 'havali://dashboard'});
  await screen.findByRole('heading', {name: 'Hello, Reza Ahmadi'});
}

export async function launchOnDashboard(overrides: Partial<ProviderProfile> = {}) {
  const app = await createAppWithProvider(overrides);
  await openDashboard(app);
  return app;
}
