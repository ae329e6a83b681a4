import notifee from '@notifee/react-native';
import {createNotifier} from './notifier';

jest.mock('react-native-permissions', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('../../test/native/notifeeMock'));

it('escapes HTML in the title and body of a notification', async () => {
  const text = {title: '<b>Tap</b>', body: 'A & B\n10:00'};

  await createNotifier().showNotification({...text, id: 'notice-1', url: 'havali://jobs'});

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: '&lt;b>Tap&lt;/b>',
    body: 'A &amp; B<br>10:00',
  });
});
