import {test} from '@playwright/test';
import {backend, getVisibleText, launchApp, openLink, pressControl} from '../browser/app';
import {insertProvider} from '../support/insertFixtures';
import {captureScreen} from './captureScreen';

test('a distant position and the public contact number', async ({page}) => {
  const {id, userId} = await insertProvider(backend, {
    status: 'PendingVerification',
    lat: null,
    lng: null,
  });
  await launchApp(page, {userId, device: {position: {lat: 36.3, lng: 59.6}}});
  await openLink(page, `havali://provider/${id}`);
  await pressControl(page, 'Edit profile');
  await pressControl(page, /^Districts/);
  await pressControl(page, /^Where I am now/, 'radio');
  await captureScreen(page, 'position-too-far', getVisibleText(page, /^You are far from/));
  await pressControl(page, 'Continue');
  await pressControl(page, /^Contact number/);
  await captureScreen(page, 'contact-public');
});
