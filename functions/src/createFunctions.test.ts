import {getCallableHostName} from '@havali/domain';
import firebaseConfig from '../../firebase.json';
import {insertUser} from '../../test/support/insertFixtures';
import {exhaustRateLimit} from '../../test/support/rateLimits';
import {createTestContext} from '../../test/support/testContext';
import {CODE_RATE_LIMITS} from './accounts/codeLimits';
import {createFunctions} from './createFunctions';

jest.mock('firebase-functions/logger');

/** Runs a Cloud Function on a request whose ID token, if any, is already verified. */
function runFunction(context, name, {auth = undefined, headers = {}, data = {}}) {
  const rawRequest = {path: `/${name}`, get: headerName => headers[headerName]};
  return createFunctions(context)[getCallableHostName(name)].run({auth, rawRequest, data});
}

/** Returns what the Firebase CLI reads to deploy each function. */
function listEndpoints() {
  return Object.values(createFunctions(createTestContext())).map(({__endpoint}) => __endpoint);
}

describe('the deployed functions', () => {
  it('number at most 10', () => {
    expect(listEndpoints().length).toBeLessThanOrEqual(10);
  });

  it('have at most 20 instances together', () => {
    expect(
      listEndpoints().reduce((sum, {maxInstances}) => sum + maxInstances, 0),
    ).toBeLessThanOrEqual(20);
  });

  it('run in the location of the database', () => {
    expect(new Set(listEndpoints().flatMap(({region}) => region))).toEqual(
      new Set([firebaseConfig.firestore.location]),
    );
  });
});

describe('createFunctions', () => {
  it.each(['/', '/constructor', '/completeUpload'])('refuses the path %s of api', async path => {
    const result = createFunctions(createTestContext()).api.run({rawRequest: {path}, data: {}});

    await expect(result).rejects.toThrow('The request path names no callable of api');
  });

  it('treats a token with the admin claim as an admin', async () => {
    const context = createTestContext();
    const {id: uid} = await insertUser(context);

    const result = runFunction(context, 'listReports', {auth: {uid, token: {admin: true}}});

    await expect(result).resolves.toEqual([]);
  });

  it('refuses a token whose admin claim has been revoked since it was issued', async () => {
    const context = createTestContext();
    const {id: uid} = await insertUser(context);
    await context.auth.createUser({uid});
    await context.auth.setCustomUserClaims(uid, {admin: false});

    const result = runFunction(context, 'listReports', {auth: {uid, token: {admin: true}}});

    await expect(result).rejects.toMatchObject({code: 'permission-denied'});
  });

  it.each([{}, {admin: false}])('does not treat the token %j as an admin', async token => {
    const context = createTestContext();
    const {id: uid} = await insertUser(context);

    const result = runFunction(context, 'listReports', {auth: {uid, token}});

    await expect(result).rejects.toMatchObject({code: 'permission-denied'});
  });

  it('sends the code of an AppError in the details of an HttpsError', async () => {
    const result = runFunction(createTestContext(), 'deleteAccount', {});

    await expect(result).rejects.toMatchObject({
      code: 'unauthenticated',
      details: {code: 'signInRequired'},
    });
  });

  it('reports an unhandled exception as serverError', async () => {
    const context = createTestContext();
    context.clock.now = () => {
      throw new Error('The clock failed');
    };

    const result = runFunction(context, 'getServerStatus', {});

    await expect(result).rejects.toMatchObject({code: 'internal', details: {code: 'serverError'}});
  });

  it('identifies a caller by the last X-Forwarded-For address', async () => {
    const context = createTestContext();
    await exhaustRateLimit(context, CODE_RATE_LIMITS.network, '192.0.2.2');

    const result = runFunction(context, 'requestCode', {
      headers: {'x-forwarded-for': '192.0.2.1, 192.0.2.2'},
      data: {phone: '09123456789'},
    });

    await expect(result).rejects.toMatchObject({details: {code: 'rateLimited'}});
  });
});
