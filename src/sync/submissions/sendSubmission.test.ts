import {AppError} from '@havali/domain';
import {onlineManager} from '@tanstack/react-query';
import {updateSession} from '../../store/sessionStore';
import {sendSubmission} from './sendSubmission';

/** Returns a request that fails with each of `errorCodes` in turn, and then succeeds. */
function createRequest(errorCodes) {
  const sendRequest = jest.fn().mockResolvedValue('saved');
  errorCodes.forEach(code => sendRequest.mockRejectedValueOnce(new AppError(code, code)));
  return sendRequest;
}

async function getOutcome(sendRequest, isAwaited = true) {
  const outcome = sendSubmission(sendRequest, () => isAwaited).catch(error => error.code);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  updateSession({userId: 'user-1'});
});

it.each([
  [['unreachable'], 'saved'],
  [['unreachable', 'unreachable'], 'saved'],
  [['unreachable', 'unreachable', 'unreachable'], 'outcomeUnknown'],
  [['unreachable', 'rateLimited'], 'outcomeUnknown'],
  [['unreachable', 'serverError'], 'outcomeUnknown'],
  [['unreachable', 'timeInPast'], 'timeInPast'],
  [['rateLimited'], 'rateLimited'],
])('after the errors %j, reports %s', async (errorCodes, expectedOutcome) => {
  expect(await getOutcome(createRequest(errorCodes))).toBe(expectedOutcome);
});

it('sends nothing offline', async () => {
  const sendRequest = createRequest([]);
  onlineManager.setOnline(false);

  expect(await getOutcome(sendRequest)).toBe('unreachable');
  expect(sendRequest).not.toHaveBeenCalled();
});

it('does not repeat the request of a closed form', async () => {
  expect(await getOutcome(createRequest(['unreachable']), false)).toBe('outcomeUnknown');
});

it('does not repeat a request as another account', async () => {
  const sendRequest = createRequest(['unreachable']);
  const outcome = getOutcome(sendRequest);

  updateSession({userId: 'user-2'});

  expect(await outcome).toBe('outcomeUnknown');
  expect(sendRequest).toHaveBeenCalledTimes(1);
});
