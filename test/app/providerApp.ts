import type {ProviderProfile} from '@havali/domain';
import {FakeMediaStore} from '../../dev/FakeMediaStore';
import type {FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import {createAppWithProvider} from './directory';
import {pressControl, type TestApp} from './testApp';

/** Gives `app` a media store whose file keys the backend accepts as uploads of `userId`. */
export function installFakeMediaStore({backend, services}: TestApp, userId: string) {
  const mediaStore = new FakeMediaStore(async kind => {
    const {fileKey} = await backend.callAsUser(userId, 'createUpload', {kind});
    await backend.storeObject(fileKey);
    return fileKey;
  });
  services.mediaStore = mediaStore;
  return mediaStore;
}

/** An app that is signed in as the owner of provider PROVIDER_ID. */
export async function launchAsProvider(
  overrides: Partial<ProviderProfile> = {},
  deviceState: Partial<FakeDeviceState> = {},
) {
  const app = await createAppWithProvider(overrides, deviceState);
  const mediaStore = installFakeMediaStore(app, app.provider.userId);
  await app.launchSignedIn(app.provider.userId);
  return {...app, mediaStore};
}

export async function pressDashboardRow(app: TestApp, name: RegExp) {
  await app.updateDevice({pendingLinkUrl: 'havali://dashboard'});
  await pressControl(name);
}
