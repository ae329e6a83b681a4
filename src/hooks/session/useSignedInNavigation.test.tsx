import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createUserFixture} from '../../../test/support/fixtures';
import {Button} from '../../components/controls/Button';
import {useSignedInNavigation} from './useSignedInNavigation';

function WizardButton() {
  const openSignedInRoute = useSignedInNavigation();
  return <Button label="Register" onPress={() => openSignedInRoute({name: 'ProviderWizard'})} />;
}

it('opens the route once on a double tap', () => {
  const {navigation} = renderComponent(<WizardButton />, {
    user: createUserFixture(),
    screens: {ProviderWizard: () => null},
  });
  const button = screen.getByRole('button', {name: 'Register'});

  fireEvent.press(button);
  fireEvent.press(button);

  expect(navigation.getRootState().routes.map(({name}) => name)).toEqual([
    'Main',
    'ProviderWizard',
  ]);
});
