import {AppError} from '@havali/domain';
import {readFirstSnapshot, subscribeWithRetry} from './subscriptions';

jest.useFakeTimers();

function createFailedSubscription() {
  const subscribe = jest.fn((_onData, _onError) => jest.fn());
  const unsubscribe = subscribeWithRetry(subscribe, jest.fn());
  const [, onError] = subscribe.mock.lastCall;
  onError(new AppError('unreachable', 'The listener dropped'));
  return {subscribe, unsubscribe};
}

describe('subscribeWithRetry', () => {
  it('subscribes again after the listener fails', () => {
    const {subscribe} = createFailedSubscription();

    jest.advanceTimersByTime(1000);

    expect(subscribe).toHaveBeenCalledTimes(2);
  });

  it('resets the backoff delay after a snapshot', () => {
    const {subscribe} = createFailedSubscription();
    jest.advanceTimersByTime(1000);
    const [onData, onError] = subscribe.mock.lastCall;

    onData('snapshot');
    onError(new AppError('unreachable', 'The listener dropped again'));
    jest.advanceTimersByTime(1000);

    expect(subscribe).toHaveBeenCalledTimes(3);
  });

  it('does not subscribe again after it is unsubscribed', () => {
    const {subscribe, unsubscribe} = createFailedSubscription();
    unsubscribe();

    jest.advanceTimersByTime(1000);

    expect(subscribe).toHaveBeenCalledTimes(1);
  });
});

describe('readFirstSnapshot', () => {
  it('rejects when the server sends nothing for 15 s', async () => {
    const snapshot = readFirstSnapshot(() => jest.fn());

    jest.advanceTimersByTime(15_000);

    await expect(snapshot).rejects.toMatchObject({code: 'unreachable'});
  });
});
