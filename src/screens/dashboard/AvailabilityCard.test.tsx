import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {AvailabilityCard} from './AvailabilityCard';

it('disables the away switch offline', async () => {
  renderComponent(<AvailabilityCard provider={createProviderFixture()} />, {
    deviceState: {isOnline: false},
  });

  expect(await screen.findByRole('switch', {name: /^I am away/})).toBeDisabled();
});
