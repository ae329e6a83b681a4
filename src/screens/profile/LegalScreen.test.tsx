import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {pressControl} from '../../../test/app/testApp';
import {LegalScreen} from './LegalScreen';

it.each([
  ['What we store', /at least the last one to each specialist/],
  ['Deleting your data', /stays there, with your name and number/],
])('qualifies its promise under %s', async (title, expectedText) => {
  renderComponent(<LegalScreen />);

  await pressControl(title);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
