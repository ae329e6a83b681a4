import {act, renderHook} from '@testing-library/react-native';
import {useIsInDoubleTapInterval} from './useIsInDoubleTapInterval';

afterEach(() => jest.useRealTimers());

it.each([
  [499, true],
  [500, false],
])('%i ms after mounting returns %s', (elapsedMs, expectedValue) => {
  jest.useFakeTimers();
  const {result} = renderHook(useIsInDoubleTapInterval);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedValue);
});
