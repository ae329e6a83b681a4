import {HOUR_MS} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {AgendaEntryFormScreen} from './AgendaEntryFormScreen';

/** Renders the form of an entry whose reminder has been sent. */
function renderEditForm(scheduledAt: number) {
  const entry = {
    id: 'entry-1',
    userId: 'provider-user-1',
    title: 'Install a radiator',
    customerName: '',
    customerPhone: '',
    addressText: '',
    scheduledAt,
    leadMinutes: 1440,
    reminderDueAt: null,
  };
  renderComponent(<AgendaEntryFormScreen route={{params: {entry}}} />);
}

it('promises no second reminder while the schedule is unchanged', () => {
  renderEditForm(Date.now() + 5 * HOUR_MS);

  expect(screen.getByText(/no reminder will follow/)).toBeOnTheScreen();
});

it('promises a reminder for a new lead time', async () => {
  renderEditForm(Date.now() + 5 * HOUR_MS);

  await pressControl('1 hour', 'radio');

  expect(screen.getByText(/^We will remind you on/)).toBeOnTheScreen();
});

it('promises no reminder while the app’s toggle is off', async () => {
  const user = createUserFixture({areNotificationsEnabled: false});

  renderComponent(<AgendaEntryFormScreen route={{params: {}}} />, {user});

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(screen.queryByText(/^We will remind you/)).toBeNull();
});

it('allows saving a past entry with its time unchanged', () => {
  renderEditForm(Date.now() - HOUR_MS);

  expect(screen.getByRole('button', {name: 'Save changes'})).toBeEnabled();
});
