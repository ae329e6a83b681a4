import {createUserFixture} from '../support/fixtures';
import {
  OWNER_AUTH_TIME,
  attemptGet,
  attemptUpdate,
  seedDocuments,
  setUpRulesEnvironment,
} from './rulesEnvironment';

setUpRulesEnvironment();

// The token of `owner` has no custom claim, and that of `otherUser` has sessionVersion 1.
describe.each([
  ['another phone', 'owner', {sessionVersion: 1, exemptSessionId: 'other'}, 'denied'],
  [
    "any phone after an admin's change",
    'owner',
    {sessionVersion: 1, exemptSessionId: null},
    'denied',
  ],
  [
    'the phone that made the change',
    'owner',
    {sessionVersion: 1, exemptSessionId: String(OWNER_AUTH_TIME)},
    'allowed',
  ],
  [
    'a sign-in after the change',
    'otherUser',
    {sessionVersion: 1, exemptSessionId: 'other'},
    'allowed',
  ],
  [
    'a sign-in between two changes',
    'otherUser',
    {sessionVersion: 2, exemptSessionId: 'other'},
    'denied',
  ],
])('the session of %s', (_title, actor, revocation, expectedDecision) => {
  beforeEach(() =>
    seedDocuments({
      [`users/${actor}`]: createUserFixture({id: actor, revocation}),
      'supportMessages/message-1': {userId: actor},
    }),
  );

  it(`is ${expectedDecision} to read the user document`, async () => {
    expect(await attemptGet(actor, `users/${actor}`)).toBe(expectedDecision);
  });

  it(`is ${expectedDecision} to write a preference`, async () => {
    expect(await attemptUpdate(actor, `users/${actor}`, {language: 'en'})).toBe(expectedDecision);
  });

  it(`is ${expectedDecision} to read a private document`, async () => {
    expect(await attemptGet(actor, 'supportMessages/message-1')).toBe(expectedDecision);
  });
});

it('denies a write of revocation by the owner', async () => {
  const revocation = {sessionVersion: 1, exemptSessionId: String(OWNER_AUTH_TIME)};

  expect(await attemptUpdate('owner', 'users/owner', {revocation})).toBe('denied');
});
