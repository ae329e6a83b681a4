import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {EditNameScreen} from './EditNameScreen';
import {ProfileScreen} from './ProfileScreen';

async function saveName(displayName: string) {
  renderComponent(<ProfileScreen />, {
    user: createUserFixture(),
    screens: {EditName: EditNameScreen},
    callables: {updateDisplayName: () => null},
  });
  await pressControl('Edit name');
  await fillField('Your name', displayName);
  await pressControl('Save');
}

it('shows the edited name in Profile', async () => {
  await saveName('Maryam Karimi');

  expect(await screen.findByRole('heading', {name: 'Maryam Karimi'})).toBeOnTheScreen();
});

it('rejects a name of one character', async () => {
  await saveName('M');

  expect(await screen.findByText('Write at least 2 characters')).toBeOnTheScreen();
});
