import {screen, userEvent} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {renderComponent} from '../../../test/app/renderComponent';
import {useToast} from '../../hooks/useToast';
import {Button} from '../controls/Button';

function SaveButton() {
  const toast = useToast();
  return <Button label="Save" onPress={() => toast.showSuccess('Saved')} />;
}

it.each([
  ['the tab bar', 0, 98],
  ['a footer on the keyboard', 300, 384],
])('shows a toast at the bottom, above %s', async (_description, height, marginBottom) => {
  useKeyboardState.mockImplementation(selectValue => selectValue({height}));
  renderComponent(<SaveButton />);

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  const container = screen.getByTestId('toastAnimatedContainer');
  expect(container).toHaveStyle({bottom: 0});
  expect(container.findByProps({message: 'Saved'}).findByType('View')).toHaveStyle({marginBottom});
});
