import {signInWithCustomToken} from 'firebase/auth';
import {createTestProject, deleteFirebaseApps} from '../../../test/app/testBackend';
import {callFunction} from '../../services/api/callFunction';
import {sendPreference} from './preferences';

const OLD_PHONE = '09123456789';
const NEW_PHONE = '09350001122';

let firebase;
let backend;
let revokedSession;
let exemptSession;

async function receiveCode(phone: string) {
  await backend.callAsUser(null, 'requestCode', {phone});
  return (await backend.readSmsMessages()).at(-1).text.match(/\d{6}/)[0];
}

async function createSession(phone: string) {
  const code = await receiveCode(phone);
  const {token} = await backend.callAsUser(null, 'verifyCode', {phone, code});
  return (await signInWithCustomToken(firebase.auth, token)).user;
}

async function resumeWithRefreshedToken(session) {
  await firebase.auth.updateCurrentUser(session);
  await firebase.auth.currentUser.getIdToken(true);
}

function sendLanguage({uid}) {
  return sendPreference({services: {firebase}}, {authorId: uid, payload: {language: 'en'}});
}

beforeEach(async () => {
  ({firebase, backend} = createTestProject());
  revokedSession = await createSession(OLD_PHONE);
  exemptSession = await createSession(OLD_PHONE);
  const code = await receiveCode(NEW_PHONE);
  await callFunction(firebase, 'changePhone', {phone: NEW_PHONE, code});
});

afterEach(deleteFirebaseApps);

it('refuses a callable to the other session after a token refresh', async () => {
  await resumeWithRefreshedToken(revokedSession);

  await expect(callFunction(firebase, 'getServerStatus', {})).rejects.toMatchObject({
    code: 'sessionRevoked',
  });
});

it('refuses a preference to the other session after a token refresh', async () => {
  await resumeWithRefreshedToken(revokedSession);

  await expect(sendLanguage(revokedSession)).rejects.toMatchObject({code: 'sessionRevoked'});
});

it('accepts the session that changed the number after a later sign-in and a token refresh', async () => {
  await createSession(NEW_PHONE);

  await resumeWithRefreshedToken(exemptSession);

  await expect(sendLanguage(exemptSession)).resolves.toBeUndefined();
});
