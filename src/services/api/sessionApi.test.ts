import {waitFor} from '@testing-library/react-native';
import {delayListenerSnapshots} from '../../../test/app/interceptRequest';
import {createTestProject, deleteFirebaseApps} from '../../../test/app/testBackend';
import {signInWithToken, updatePreferences, watchUser} from './sessionApi';

afterEach(deleteFirebaseApps);

it('never reports the user as missing when a preference is sent before the first snapshot', async () => {
  const {firebase, backend} = createTestProject();
  const {id} = await backend.insertUser({language: 'fa'});
  await signInWithToken(firebase, await backend.createCustomToken(id));
  delayListenerSnapshots();
  const users = [];
  watchUser(firebase, id)(user => users.push(user), jest.fn());

  await updatePreferences(firebase, id, {language: 'en'});

  await waitFor(() => expect(users.at(-1)?.language).toBe('en'), {timeout: 30_000});
  expect(users).not.toContain(null);
});
