import {HOUR_MS, MINUTE_MS} from '@havali/domain';
import {screen, userEvent, waitFor, within} from '@testing-library/react-native';
import {createTestFollowUp, getTehranHour} from '../../../test/app/followUps';
import {renderFollowUpForm} from '../../../test/app/renderFollowUp';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createUserFixture} from '../../../test/support/fixtures';

it.each([
  ['Job title', 2, 'Write at least 3 characters'],
  ['Job title', 81, 'Use at most 80 characters'],
  ['Note (optional)', 501, 'Use at most 500 characters'],
])('rejects a %s of %i characters', async (label, length, expectedMessage) => {
  renderFollowUpForm();
  await fillField(label, 'a'.repeat(length));

  await pressControl('Save follow-up');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('ignores a change while the save is pending', async () => {
  renderFollowUpForm({response: new Promise(() => {})});
  await pressControl('Save follow-up');
  await screen.findByRole('button', {name: 'Save follow-up', busy: true});

  await pressControl('3 hours', 'radio');

  expect(screen.getByRole('radio', {name: '1 hour'})).toBeChecked();
});

it('disables saving with a message while offline', async () => {
  renderFollowUpForm({deviceState: {isOnline: false}});

  expect(await screen.findByText(/^Offline. Connect/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save follow-up'})).toBeDisabled();
});

it('asks before discarding typed text', async () => {
  renderFollowUpForm();
  await fillField('Note (optional)', 'Third bell');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves an amount typed in Persian words', async () => {
  const {savedValues} = renderFollowUpForm();
  await fillField(/^Agreed amount/, '۱ میلیون و ۲۰۰ هزار');

  await pressControl('Save follow-up');

  await waitFor(() => expect(savedValues).toMatchObject([{amountToman: 1_200_000}]));
});

it('saves the chosen recurrence', async () => {
  const {savedValues} = renderFollowUpForm();
  await pressControl('Every 2 weeks', 'radio');
  await pressControl('More visits');

  await pressControl('Save follow-up');

  await waitFor(() =>
    expect(savedValues).toMatchObject([{recurrence: {intervalDayCount: 14, visitCount: 5}}]),
  );
});

describe('reminder hint', () => {
  it('follows the lead time', async () => {
    renderFollowUpForm();

    await pressControl('3 hours', 'radio');

    expect(screen.getByText(/at 7:00, if the specialist has confirmed/)).toBeOnTheScreen();
  });

  it.each([
    [5 * HOUR_MS, /^It is too late to remind you 1 day before. Reminders go out/],
    [30 * MINUTE_MS, /there will be no reminder/],
  ])('for a lead of 1 day and a time %i ms ahead, says %s', (delayMs, expectedText) => {
    renderFollowUpForm({values: {scheduledAt: Date.now() + delayMs, leadMinutes: 1440}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not promise that the provider learns of a time that is too near for a reminder', () => {
    renderFollowUpForm({values: {scheduledAt: Date.now() + 30 * MINUTE_MS}});

    expect(screen.getByText(/Call the specialist, who may not see this in time/)).toBeOnTheScreen();
  });

  it('promises no reminder while the app’s toggle is off', async () => {
    renderFollowUpForm({user: createUserFixture({areNotificationsEnabled: false})});

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(screen.queryByText(/Reminders go out/)).toBeNull();
  });

  it('promises no second reminder while the schedule is unchanged', () => {
    const schedule = {scheduledAt: Date.now() + 5 * HOUR_MS, leadMinutes: 1440};

    renderFollowUpForm({
      values: schedule,
      storedFollowUp: createTestFollowUp({...schedule, state: 'Confirmed', reminderDueAt: null}),
    });

    expect(screen.getByText(/there will be no reminder/)).toBeOnTheScreen();
  });
});

describe('month grid', () => {
  it('changes the day and keeps the time', async () => {
    renderFollowUpForm();
    await pressControl(/choose a day$/);
    await pressControl('Next month');

    await userEvent.press(within(screen.getByLabelText('Choose a day')).getByText('15'));

    expect(await screen.findByText(/Reminders go out on \w+ 15 \w+ at 9:00/)).toBeOnTheScreen();
  });

  it('ends with the month of the 90th day', async () => {
    renderFollowUpForm({values: {scheduledAt: getTehranHour(90, 0)}});

    await pressControl(/choose a day$/);

    expect(await screen.findByRole('button', {name: 'Next month'})).toBeDisabled();
  });
});
