import {screen} from '@testing-library/react-native';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {DEV_FIREBASE_OPTIONS} from '../../../dev/connectEmulators';
import {launchOnProfile} from '../../../test/app/account';
import {createAppWithProvider} from '../../../test/app/directory';
import {pressControl} from '../../../test/app/testApp';

it('keeps the session across an offline restart', async () => {
  const app = await launchOnProfile();

  await app.restartApp({isOnline: false});

  await pressControl('Profile', 'tab');
  expect(await screen.findByText('Maryam Sadeghi')).toBeOnTheScreen();
});

it('lists providers while Auth is still restoring the session', async () => {
  const app = await createAppWithProvider();
  const stalledStorage = {
    getItem: () => new Promise(() => {}),
    setItem: jest.fn(),
    removeItem: jest.fn(),
  };
  app.services.firebase.auth = initializeAuth(initializeApp(DEV_FIREBASE_OPTIONS, 'stalled'), {
    persistence: getReactNativePersistence(stalledStorage),
  });
  await app.launchApp();

  await pressControl('Plumbing');

  expect(await screen.findByText('Reza Ahmadi')).toBeOnTheScreen();
});
