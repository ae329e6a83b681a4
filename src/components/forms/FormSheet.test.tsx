import {AppError} from '@havali/domain';
import {act, screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {useCallable} from '../../hooks/useCallable';
import {FormSheet} from './FormSheet';
import {OnlineSubmitButton} from './OnlineSubmitButton';

function EditedSheet() {
  const mutation = useCallable('updateDisplayName');
  return (
    <FormSheet hasChanges title="Edit name" onClose={() => {}}>
      <OnlineSubmitButton
        label="Save"
        mutation={mutation}
        onPress={() => mutation.mutate({displayName: 'Sara'})}
      />
    </FormSheet>
  );
}

async function submitSheet(updateDisplayName) {
  renderComponent(<EditedSheet />, {callables: {updateDisplayName}});
  await userEvent.press(await screen.findByRole('button', {name: 'Save'}));
}

function closeSheet() {
  return userEvent.press(screen.getByRole('button', {name: 'Close'}));
}

it('says on closing that a refused submission was not saved', async () => {
  await submitSheet(() => Promise.reject(new AppError('forbidden', 'Refused')));
  await screen.findByText('Your account cannot do this.');

  await closeSheet();

  expect(await screen.findByText(/has not been saved/)).toBeOnTheScreen();
});

it('says on closing that a submission without a response may have been saved', async () => {
  await submitSheet(() => Promise.reject(new TypeError('Network request failed')));
  await screen.findByText(/Check your connection/);

  await closeSheet();

  expect(await screen.findByText(/may have been saved/)).toBeOnTheScreen();
});

it('says on closing that a pending submission may have been saved', async () => {
  await submitSheet(() => new Promise(() => {}));

  await closeSheet();

  expect(await screen.findByText(/may have been saved/)).toBeOnTheScreen();
});

it('asks before a navigation removes its screen', async () => {
  const {navigation} = renderComponent(<></>, {screens: {EditedSheet}});
  await act(async () => navigation.navigate('EditedSheet'));

  await act(async () => navigation.goBack());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
