import {screen} from '@testing-library/react-native';
import {launchOnDashboard} from '../../../test/app/dashboard';
import {renderComponent} from '../../../test/app/renderComponent';
import {pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {BlockedCustomersScreen} from './BlockedCustomersScreen';

/** The last name has the newest block. */
function createBlockFixtures(providerUserId, customerNames) {
  return customerNames.map((customerName, index) => ({
    id: `block-${index}`,
    providerUserId,
    customerName,
    createdAt: Date.parse('2027-01-01T08:30Z') + index,
  }));
}

async function launchWithBlocks(customerNames) {
  const app = await launchOnDashboard();
  await app.backend.insertDocuments(
    'blocks',
    createBlockFixtures(app.provider.userId, customerNames),
  );
  await pressControl('Blocked customers');
  await screen.findByText(/^These customers cannot/);
}

async function renderCachedBlocks(customerNames, deviceState = {}) {
  const user = createUserFixture();
  const {sync} = renderComponent(<BlockedCustomersScreen />, {
    user,
    deviceState,
    callables: {unblockCustomer: () => null},
  });
  sync.queryClient.setQueryData(['blocks', user.id], createBlockFixtures(user.id, customerNames));
  await screen.findByText(/^These customers cannot/);
}

it('leads from an empty list to Jobs', async () => {
  await launchOnDashboard();
  await pressControl('Blocked customers');

  await pressControl('My jobs');

  expect(await screen.findByRole('button', {name: 'Add your next job'})).toBeOnTheScreen();
});

it('lists the newest block first', async () => {
  await launchWithBlocks(['Sara', 'Nima']);

  const buttons = screen.getAllByRole('button', {name: /^Unblock/});

  expect(buttons[0]).toHaveAccessibleName('Unblock Nima');
});

it('shows a deleted account as "Former user"', async () => {
  await renderCachedBlocks([null]);

  expect(screen.getByText('Former user')).toBeOnTheScreen();
});

it('is empty after the last customer is unblocked', async () => {
  await launchWithBlocks(['Sara']);

  await pressControl('Unblock Sara');

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

it('disables Unblock offline', async () => {
  await renderCachedBlocks(['Sara'], {isOnline: false});

  expect(screen.getByRole('button', {name: 'Unblock Sara'})).toBeDisabled();
});

it('disables the other rows while an unblocked customer is removed', async () => {
  await renderCachedBlocks(['Sara', 'Nima']);

  await pressControl('Unblock Nima');
  await screen.findByText('Nima is no longer blocked');

  expect(screen.getByRole('button', {name: 'Unblock Sara'})).toBeDisabled();
});
