import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {renderComponent} from '../../../test/app/renderComponent';
import {Sheet} from './Sheet';

function OpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet isOpen={isOpen} title="Choose a city" onClose={() => setIsOpen(false)} />;
}

// The test renderer performs no layout, so the opening animation never starts.
it('leaves the screen when it closes before its opening animation', async () => {
  renderComponent(<OpenSheet />);

  fireEvent.press(await screen.findByRole('button', {name: 'Close'}));

  expect(screen.queryByText('Choose a city')).not.toBeOnTheScreen();
});
