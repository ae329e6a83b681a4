import {screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {Button} from '../../components/controls/Button';
import {listItems} from '../../sync/outbox/outboxState';
import {useCallProvider} from './useCallProvider';

const PROVIDER = createProviderFixture();

function CallButton() {
  const callProvider = useCallProvider();
  return <Button label="Call" onPress={() => callProvider(PROVIDER)} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [0, 1],
  [700, 1],
  [5000, 2],
])('treats two taps %i ms apart as %i call(s)', async (delayMs, expectedCallCount) => {
  const {device, sync} = renderComponent(<CallButton />);

  await userEvent.press(screen.getByRole('button'));
  await jest.advanceTimersByTimeAsync(delayMs);
  await userEvent.press(screen.getByRole('button'));
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState().dialedNumbers).toHaveLength(expectedCallCount);
  expect(listItems(sync.outbox.store.getState(), 'contactEvent')).toHaveLength(expectedCallCount);
});
