import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {AddPhotosButton} from './AddPhotosButton';

it('is disabled offline, with a message', async () => {
  renderComponent(<AddPhotosButton remainingCount={29} onPicked={jest.fn()} />, {
    deviceState: {isOnline: false},
  });

  expect(await screen.findByText(/to add or change photos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add photos'})).toBeDisabled();
});
