import notifee from '@notifee/react-native';
import {createNotifier} from './notifier';

jest.mock('react-native-permissions', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('../../test/native/notifeeMock'));

it('sets no trigger', async () => {
  await createNotifier().scheduleAlarm({
    id: 'follow-up-1',
    at: 1_900_000_000_000,
    title: '',
    body: '',
    url: '',
  });

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
