import notifee, {EventType} from '@notifee/react-native';
import {checkNotifications, requestNotifications} from 'react-native-permissions';
import {createNotifier} from './notifier';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => jest.requireActual('../../test/native/notifeeMock'));

const NOTIFICATION = {id: 'reminder-1', title: 'یادآوری', body: 'A & B <1>', url: 'havali://jobs'};

async function displayNotification(notifier) {
  await notifier.showNotification(NOTIFICATION);
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(registerHandler, type, notification) {
  return registerHandler.mock.lastCall[0]({type, detail: {notification}});
}

function collectPressedUrls(notifier) {
  const urls = [];
  notifier.onPress(url => urls.push(url));
  return urls;
}

beforeEach(() => {
  notifee.getDisplayedNotifications.mockResolvedValue([]);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
});

describe('notification permission', () => {
  it.each([
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['unavailable', 'blocked'],
  ])('converts the system status %s to %s', async (status, expected) => {
    requestNotifications.mockResolvedValue({status});

    expect(await createNotifier().requestPermission()).toBe(expected);
  });

  it('is blocked when the user has turned the channel off', async () => {
    checkNotifications.mockResolvedValue({status: 'granted'});
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await createNotifier().getPermissionStatus()).toBe('blocked');
  });
});

describe('showNotification', () => {
  it.each(['title', 'body'])(
    'keeps the digit groups of a Persian %s left to right',
    async field => {
      await createNotifier().showNotification({...NOTIFICATION, [field]: 'تلفن 0912 345 6789'});

      expect(notifee.displayNotification.mock.lastCall[0][field]).toBe(
        'تلفن \u20660912\u00a0345\u00a06789\u2069',
      );
    },
  );

  it('plays a sound for a new id', async () => {
    const notification = await displayNotification(createNotifier());

    expect(notification.ios.sound).toBe('default');
  });

  it('replaces a displayed notification without a second alert', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([{id: 'reminder-1'}]);

    const notification = await displayNotification(createNotifier());

    expect(notification.android.onlyAlertOnce).toBe(true);
    expect(notification.ios).not.toHaveProperty('sound');
  });

  it('makes no sound for a silent notification', async () => {
    await createNotifier().showNotification({...NOTIFICATION, isSilent: true});

    const [{android, ios}] = notifee.displayNotification.mock.lastCall;
    expect([android.channelId, android.sound, ios.sound]).toEqual(['status', undefined, undefined]);
  });
});

describe('onPress', () => {
  it.each([
    ['reports a press in the foreground', 'onForegroundEvent', EventType.PRESS, ['havali://jobs']],
    ['reports a press in the background', 'onBackgroundEvent', EventType.PRESS, ['havali://jobs']],
    ['ignores a dismissal', 'onForegroundEvent', EventType.DISMISSED, []],
  ])('%s', async (_title, methodName, eventType, expectedUrls) => {
    const notifier = createNotifier();
    const urls = collectPressedUrls(notifier);

    await emitEvent(notifee[methodName], eventType, await displayNotification(notifier));

    expect(urls).toEqual(expectedUrls);
  });

  it('reports a press that arrived before the listener was added', async () => {
    const notifier = createNotifier();
    await emitEvent(
      notifee.onForegroundEvent,
      EventType.PRESS,
      await displayNotification(notifier),
    );

    expect(collectPressedUrls(notifier)).toEqual(['havali://jobs']);
  });

  it('reports the notification that launched the app', async () => {
    const notifier = createNotifier();
    const notification = await displayNotification(notifier);
    notifee.getInitialNotification.mockResolvedValue({notification});

    expect(await new Promise(resolve => notifier.onPress(resolve))).toBe('havali://jobs');
  });

  it('reports the launching press once when it also arrives as an event', async () => {
    const notifier = createNotifier();
    const notification = await displayNotification(notifier);
    notifee.getInitialNotification.mockResolvedValue({notification});
    const urls = collectPressedUrls(notifier);

    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS, notification);

    expect(urls).toEqual(['havali://jobs']);
  });

  it('reports a press on a later notification with the same id', async () => {
    const notifier = createNotifier();
    const urls = collectPressedUrls(notifier);
    const first = await displayNotification(notifier);
    jest.spyOn(Date, 'now').mockReturnValueOnce(1_900_000_060_000);
    const second = await displayNotification(notifier);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS, first);

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS, second);

    expect(urls).toEqual(['havali://jobs', 'havali://jobs']);
  });
});
