import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  getTehranHour,
  launchOnFollowUp,
} from '../../../test/app/followUps';
import {pressControl} from '../../../test/app/testApp';
import {useFollowUpStore} from '../../store/followUpStore';

const NOTES_FOOTER =
  'Changes may show here only after you open Havali. Current details:\nhavali://follow-up/follow-up-1';

function expectCalendarEvents(app, events) {
  return waitFor(() =>
    expect(Object.values(app.device.getState().calendarEvents)).toMatchObject(events),
  );
}

async function launchWithEvent(userId) {
  const app = await launchOnFollowUp(userId, {state: 'Confirmed', note: 'Third bell'});
  await pressControl('Add to calendar');
  await screen.findByText('Added to calendar');
  return app;
}

it('adds an event with the other party’s name and number', async () => {
  const app = await launchWithEvent(CUSTOMER_ID);

  await expectCalendarEvents(app, [
    {
      title: 'Fix the kitchen faucet (Reza Ahmadi)',
      notes: `09123456789\nThird bell\n\n${NOTES_FOOTER}`,
      startsAt: getTehranHour(1, 10),
      endsAt: getTehranHour(1, 11),
    },
  ]);
});

it('adds one event for a double tap', async () => {
  const app = await launchOnFollowUp(CUSTOMER_ID);
  const button = screen.getByRole('button', {name: 'Add to calendar'});

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Added to your calendar');

  expect(Object.keys(app.device.getState().calendarEvents)).toHaveLength(1);
});

it('shows "Calendar access is off" when permission is denied', async () => {
  await launchOnFollowUp(CUSTOMER_ID, {}, {calendarPermission: 'denied'});

  await pressControl('Add to calendar');

  expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
});

it('moves the provider’s event when the customer edits the time', async () => {
  const app = await launchWithEvent(PROVIDER_USER_ID);

  await app.backend.callAsUser(CUSTOMER_ID, 'editFollowUp', {
    id: FOLLOW_UP_ID,
    revision: 1,
    title: 'Boiler',
    note: '',
    scheduledAt: getTehranHour(3, 16),
    leadMinutes: 60,
  });

  await expectCalendarEvents(app, [
    {title: 'Boiler (Maryam Sadeghi)', startsAt: getTehranHour(3, 16)},
  ]);
});

it('replaces the number in the event when the provider’s changes', async () => {
  const app = await launchWithEvent(CUSTOMER_ID);

  await app.backend.mergeDocument(`followUps/${FOLLOW_UP_ID}`, {providerPhone: '09350000000'});

  await expectCalendarEvents(app, [{notes: `09350000000\nThird bell\n\n${NOTES_FOOTER}`}]);
});

it('removes the event of a follow-up that is cancelled after a restart', async () => {
  const app = await launchWithEvent(CUSTOMER_ID);
  await app.restartApp();

  await app.backend.callAsUser(PROVIDER_USER_ID, 'cancelFollowUp', {id: FOLLOW_UP_ID});

  await expectCalendarEvents(app, []);
});

it('keeps the event of a follow-up that is done', async () => {
  const app = await launchWithEvent(CUSTOMER_ID);

  await app.backend.callAsUser(CUSTOMER_ID, 'markFollowUpDone', {id: FOLLOW_UP_ID});
  await waitFor(() => expect(useFollowUpStore.getState().calendarLinks).toEqual({}));

  expect(Object.keys(app.device.getState().calendarEvents)).toHaveLength(1);
});
