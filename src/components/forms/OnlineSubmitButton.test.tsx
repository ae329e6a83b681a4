import {AppError} from '@havali/domain';
import {screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {useCallable} from '../../hooks/useCallable';
import {OnlineSubmitButton} from './OnlineSubmitButton';

function NameSubmitButton() {
  const mutation = useCallable('updateDisplayName');
  return (
    <OnlineSubmitButton
      label="Save"
      offlineMessage="Saving needs the internet"
      mutation={mutation}
      onPress={() => mutation.mutate({displayName: 'Sara'})}
    />
  );
}

it('is disabled offline and says why', () => {
  renderComponent(<NameSubmitButton />, {deviceState: {isOnline: false}});

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByText('Saving needs the internet')).toBeOnTheScreen();
});

it('shows the reason for a refusal', async () => {
  const updateDisplayName = () =>
    Promise.reject(new AppError('rateLimited', 'Refused', {retryAfterMs: 120_000}));
  renderComponent(<NameSubmitButton />, {callables: {updateDisplayName}});

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText(/2 minutes/)).toBeOnTheScreen();
});
