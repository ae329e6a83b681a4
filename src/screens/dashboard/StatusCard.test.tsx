import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {StatusCard} from './StatusCard';

it.each([
  ['Rejected', 'Camera'],
  ['Suspended', 'Message support'],
])('gives the reason and the next step for %s', (status, expectedButtonName) => {
  renderComponent(<StatusCard status={status} reason="The name does not match" />);

  expect(screen.getByText('The name does not match')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: expectedButtonName})).toBeOnTheScreen();
});
