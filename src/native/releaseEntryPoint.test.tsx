import {Socket} from 'node:net';
import Bugsnag from '@bugsnag/react-native';
import notifee, {EventType} from '@notifee/react-native';
import {render, screen} from '@testing-library/react-native';
import {deleteApp, getApps} from 'firebase/app';
import {AppRegistry} from 'react-native';

jest.mock('../../release.config.json', () => ({
  firebase: {apiKey: 'api-key', appId: 'app-id', projectId: 'demo-release'},
  mediaBaseUrl: 'https://media.example.test',
  pagesUrl: 'https://example.test',
  bugsnagApiKey: '0123456789abcdef0123456789abcdef',
}));
jest.mock('@bugsnag/react-native', () => ({start: jest.fn(), notify: jest.fn()}));
jest.mock('@notifee/react-native', () => jest.requireActual('../../test/native/notifeeMock'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({setRNConfiguration: jest.fn()}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

// The entry point addresses production hosts, so requests stay pending and no socket may open.
class PendingRequest {
  open() {}
  setRequestHeader() {}
  send() {}
  abort() {}
}

beforeAll(() => {
  globalThis.XMLHttpRequest = PendingRequest;
  globalThis.fetch = () => new Promise(() => {});
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(() => {
    throw new Error('The release entry point test must not open a socket');
  });
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
});

afterAll(async () => {
  await Promise.all(getApps().map(deleteApp));
  jest.restoreAllMocks();
});

describe('index.js', () => {
  it('registers a Havali component that opens on the city picker', async () => {
    const componentProviders = Object.fromEntries(AppRegistry.registerComponent.mock.calls);
    const RootComponent = componentProviders.Havali();

    render(<RootComponent />);

    expect(await screen.findByText('در کدام شهر هستید؟', {}, {timeout: 30_000})).toBeOnTheScreen();
    expect(Socket.prototype.connect).not.toHaveBeenCalled();
  });

  it('uses the configured Firebase project', () => {
    expect(getApps()[0].options.projectId).toBe('demo-release');
  });

  it('starts Bugsnag', () => {
    expect(Bugsnag.start).toHaveBeenCalledTimes(1);
  });

  it("completes an alarm's background event and removes its notification", async () => {
    const [[handleEvent]] = notifee.onBackgroundEvent.mock.calls;
    const notification = {android: {channelId: 'checks'}, data: {alarm: '{"id":"follow-up-1"}'}};

    await handleEvent({type: EventType.DELIVERED, detail: {notification}});

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('follow-up-1');
  });
});
