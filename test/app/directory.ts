import {createProviderLink, type ProviderProfile} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import type {FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import {createTestApp, type TestApp} from './testApp';

export const PROVIDER_ID = 'provider-1';

/** An app whose backend has one plumber, Reza Ahmadi. */
export async function createAppWithProvider(
  overrides: Partial<ProviderProfile> = {},
  deviceState: Partial<FakeDeviceState> = {},
) {
  const app = createTestApp(deviceState);
  const provider = await app.backend.insertProvider({id: PROVIDER_ID, ...overrides});
  return {...app, provider};
}

export async function openProviderPage(app: TestApp) {
  await app.updateDevice({pendingLinkUrl: createProviderLink(PROVIDER_ID)});
  await screen.findByRole('heading', {name: 'Reviews'});
}

export function getListedNames() {
  return screen.queryAllByTestId('provider-name').map(element => element.props.children);
}
