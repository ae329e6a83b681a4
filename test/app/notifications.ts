import {focusManager} from '@tanstack/react-query';
import {act, waitFor} from '@testing-library/react-native';
import {FakePushService} from '../../dev/FakePushService';
import {CUSTOMER_ID, FOLLOW_UP_ID, PROVIDER_USER_ID, createAppWithFollowUps} from './followUps';

export async function launchWithFakePush(followUps, deviceState = {}) {
  const app = await createAppWithFollowUps(followUps, deviceState);
  const pushService = new FakePushService();
  app.services.pushService = pushService;
  await app.launchSignedIn(CUSTOMER_ID);
  await waitFor(() => expect(pushService.alarms).toHaveLength(followUps.length));
  return {...app, pushService};
}

export async function launchAndConfirm() {
  const app = await createAppWithFollowUps([{}]);
  await app.launchSignedIn(CUSTOMER_ID);
  await app.backend.callAsUser(PROVIDER_USER_ID, 'confirmFollowUp', {
    id: FOLLOW_UP_ID,
    revision: 1,
  });
  return app;
}

export function returnToForeground() {
  return act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
