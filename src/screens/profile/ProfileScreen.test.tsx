import {act, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';
import {setCalendarLink} from '../../store/followUpStore';
import {updateSession} from '../../store/sessionStore';
import {ProfileScreen} from './ProfileScreen';

function renderProfile(overrides = {}) {
  return renderComponent(<ProfileScreen />, {user: createUserFixture(overrides)});
}

describe('a guest', () => {
  it('can choose the appearance', async () => {
    renderComponent(<ProfileScreen />);
    await pressControl('Appearance, System');

    await pressControl('Dark', 'radio');

    expect(await screen.findByRole('button', {name: 'Appearance, Dark'})).toBeOnTheScreen();
  });

  it.each(['Change number', 'Sign out', 'Delete my data', 'Notifications'])(
    'is not offered %s',
    title => {
      renderComponent(<ProfileScreen />);

      expect(screen.queryByText(title)).not.toBeOnTheScreen();
    },
  );
});

describe('a user whose document has not arrived', () => {
  async function renderWithoutUser() {
    renderProfile();
    await act(async () => updateSession({user: null}));
  }

  it.each(['Become a specialist', 'Change number', 'Delete my data'])(
    'is not offered %s',
    async title => {
      await renderWithoutUser();

      expect(screen.queryByText(title)).not.toBeOnTheScreen();
    },
  );

  it('can sign out', async () => {
    await renderWithoutUser();

    expect(screen.getByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
  });
});

describe('notifications that are off', () => {
  it('promise no SMS once the account has the setting', () => {
    renderProfile({areNotificationsEnabled: false});

    expect(screen.getByText('No reminders or updates, not even by text')).toBeOnTheScreen();
  });

  it('warn of further SMS while the change is queued', async () => {
    renderProfile();

    await pressControl(/^Notifications/, 'switch');

    expect(await screen.findByText(/texts may still arrive/)).toBeOnTheScreen();
  });
});

it('warns of missing reminders while turning notifications on is queued', async () => {
  renderProfile({areNotificationsEnabled: false});

  await pressControl(/^Notifications/, 'switch');

  expect(await screen.findByText(/reminders may not arrive/)).toBeOnTheScreen();
});

describe('the sign-out dialog', () => {
  async function openDialogWith(write) {
    const {sync} = renderProfile();
    await act(() => sync.outbox.enqueueItem({id: 'item-1', ...write}));
    await pressControl('Sign out');
    await screen.findByText('Sign out of Havali?');
  }

  it.each([
    ['supportMessage', {text: 'Hello'}, /^1 support message is not confirmed as sent/],
    ['contactEvent', {providerId: 'p1', installationId: 'i1', at: 1}, /^1 call is not confirmed/],
    ['contactClaim', {eventId: 'event-1'}, /^1 call is not confirmed/],
    ['portfolioItem', {fileName: 'a.jpg', imageKey: null}, /^1 photo is not confirmed/],
    ['savedProvider', {providerId: 'p1', isSaved: true}, /may not have reached your account/],
    ['preference', {cityId: 'karaj'}, /may not have reached your account/],
  ])('warns about an unsent %s', async (kind, payload, expectedWarning) => {
    await openDialogWith({kind, payload});

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it.each([
    ['granted', /open jobs in your calendar, past or upcoming, are removed/],
    ['blocked', /the jobs you added stay in your calendar/],
  ] as const)(
    'describes the events when calendarPermission is %s',
    async (calendarPermission, expectedText) => {
      renderComponent(<ProfileScreen />, {
        user: createUserFixture(),
        deviceState: {calendarPermission},
      });
      await act(async () => setCalendarLink('follow-up-1', {eventId: 'event-1', revision: 1}));

      await pressControl('Sign out');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('does not count a reset of the unread count as a setting', async () => {
    await openDialogWith({
      kind: 'preference',
      id: 'unreadSupportCount',
      payload: {unreadSupportCount: 0},
    });

    expect(screen.queryByText(/may not have reached your account/)).not.toBeOnTheScreen();
  });
});
