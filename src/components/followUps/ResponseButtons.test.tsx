import {DAY_MS} from '@havali/domain';
import {act, screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createUserFixture} from '../../../test/support/fixtures';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {useFollowUpController} from '../../hooks/followUps/useFollowUpController';
import {ResponseButtons} from './ResponseButtons';

const USER = createUserFixture();
const REQUESTS = ['first', 'second'].map(id =>
  createFollowUpFixture({id, providerUserId: USER.id, scheduledAt: Date.now() + DAY_MS}),
);

function RequestList() {
  const controller = useFollowUpController();
  return REQUESTS.map(followUp => (
    <ResponseButtons key={followUp.id} followUp={followUp} controller={controller} />
  ));
}

function renderRequests(confirmFollowUp) {
  renderComponent(<RequestList />, {user: USER, callables: {confirmFollowUp}});
}

async function pressConfirm(requestIndex: number, elapsedMs: number) {
  await userEvent.press(screen.getAllByRole('button', {name: 'Confirm'})[requestIndex]);
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [700, ['first']],
  [2000, ['first', 'second']],
])(
  'after a tap on the next request %i ms later, has confirmed %j',
  async (delayMs, expectedIds) => {
    const confirmedIds = [];
    renderRequests(({id}) => void confirmedIds.push(id));

    await pressConfirm(0, delayMs);
    await pressConfirm(1, 100);

    expect(confirmedIds).toEqual(expectedIds);
  },
);

it('reports success for a command whose first response was lost', async () => {
  renderRequests(jest.fn().mockRejectedValueOnce(new TypeError('Network request failed')));

  await pressConfirm(0, 2000);

  expect(screen.getByText(/confirmed/i)).toBeOnTheScreen();
});
