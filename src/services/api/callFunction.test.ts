import {callFunction} from './callFunction';

it('reports a failed token refresh as unreachable instead of calling as a guest', async () => {
  const auth = {
    authStateReady: jest.fn(),
    currentUser: {
      getIdToken: jest.fn().mockRejectedValue(new Error('auth/network-request-failed')),
    },
  };

  await expect(callFunction({auth}, 'deleteAccount', {})).rejects.toMatchObject({
    code: 'unreachable',
    message: 'auth/network-request-failed',
  });
});
