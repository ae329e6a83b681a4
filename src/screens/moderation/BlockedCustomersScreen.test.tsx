import {screen} from '@testing-library/react-native';
import {launchOnDashboard} from '../../../test/app/dashboard';
import {pressControl} from '../../../test/app/testApp';

async function launchWithBlocks(customerNames) {
  const app = await launchOnDashboard();
  await app.backend.insertDocuments(
    'blocks',
    customerNames.map((customerName, index) => ({
      id: `block-${index}`,
      providerUserId: app.provider.userId,
      customerName,
      createdAt: Date.parse('2027-01-01T08:30Z') + index,
    })),
  );
  await pressControl('Blocked customers');
  await screen.findByText('These customers cannot register a follow-up with you.');
  return app;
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
  await launchWithBlocks([null]);

  expect(screen.getByText('Former user')).toBeOnTheScreen();
});

it('is empty after the last customer is unblocked', async () => {
  await launchWithBlocks(['Sara']);

  await pressControl('Unblock Sara');

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

it('disables Unblock offline', async () => {
  const app = await launchWithBlocks(['Sara']);

  await app.updateDevice({isOnline: false});

  expect(screen.getByRole('button', {name: 'Unblock Sara'})).toBeDisabled();
});

it('disables the row that moves into the place of an unblocked customer', async () => {
  await launchWithBlocks(['Sara', 'Nima']);

  await pressControl('Unblock Nima');
  await screen.findByText('Nima is no longer blocked');

  expect(screen.getByRole('button', {name: 'Unblock Sara'})).toBeDisabled();
});
