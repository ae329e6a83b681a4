import {EMPTY_ADDRESS} from '@havali/domain';
import {fireEvent, screen, userEvent, within} from '@testing-library/react-native';
import {openProviderPage} from '../../../test/app/directory';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  createAppWithFollowUps,
  getTehranHour,
  launchOnFollowUp,
} from '../../../test/app/followUps';
import {renderComponent} from '../../../test/app/renderComponent';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {createProviderFixture} from '../../../test/support/fixtures';
import {describeFullDate} from '../../i18n/describeSchedule';
import {FollowUpForm} from './FollowUpForm';

async function launchOnForm(followUps = []) {
  const app = await createAppWithFollowUps(followUps);
  await app.launchSignedIn(CUSTOMER_ID);
  await openProviderPage(app);
  await pressControl('Register follow-up');
  await screen.findByLabelText('Job title');
  return app;
}

async function launchOnEditForm(followUp) {
  const app = await launchOnFollowUp(CUSTOMER_ID, followUp);
  await pressControl('Edit');
  return app;
}

function renderForm({scheduledAt = getTehranHour(1, 10), isOnline = true} = {}) {
  renderComponent(
    <FollowUpForm
      followUpId={FOLLOW_UP_ID}
      provider={createProviderFixture()}
      defaultValues={{
        title: 'Faucet installation',
        note: '',
        scheduledAt,
        leadMinutes: 60,
        address: EMPTY_ADDRESS,
        amountToman: '',
        recurrence: null,
      }}
      saveValues={jest.fn()}
    />,
    {deviceState: {isOnline}, canGoBack: true},
  );
}

async function chooseTime(time) {
  await pressControl(/^Time, /);
  await fillField('HH:MM', time);
  await pressControl('OK');
}

describe('creating', () => {
  it('stores the entered values as a Pending follow-up', async () => {
    const app = await launchOnForm();
    await fillField('Job title', '  تعمیر آب‌گرم‌کن ');
    await pressControl(describeFullDate('en', getTehranHour(2, 0)), 'radio');
    await chooseTime('17:30');
    await pressControl('3 hours before', 'radio');
    await fillField('Note (optional)', 'Third bell');

    await pressControl('Save follow-up');

    await expectStoredDocuments(app, 'followUps', [
      {
        state: 'Pending',
        title: 'تعمیر آب‌گرم‌کن',
        scheduledAt: getTehranHour(2, 17.5),
        leadMinutes: 180,
        note: 'Third bell',
      },
    ]);
  });

  it('opens for a guest after sign-in', async () => {
    const app = await createAppWithFollowUps([]);
    await app.launchApp();
    await openProviderPage(app);
    await pressControl('Register follow-up');
    await screen.findByLabelText('Mobile number');

    await app.signInUser(CUSTOMER_ID);

    expect(await screen.findByText('with Reza Ahmadi')).toBeOnTheScreen();
  });

  it('prefills the title with the provider’s first skill', async () => {
    await launchOnForm();

    expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Faucet installation');
  });

  it('creates one follow-up for a double tap', async () => {
    const app = await launchOnForm();
    const button = await screen.findByRole('button', {name: 'Save follow-up'});

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText(/^Waiting for the specialist/);

    expect(await app.backend.readCollection('followUps')).toHaveLength(1);
  });

  it.each([
    ['Job title', 2, 'Write at least 3 characters'],
    ['Job title', 81, 'Use at most 80 characters'],
    ['Note (optional)', 501, 'Use at most 500 characters'],
  ])('rejects a %s of %i characters', async (label, length, expectedMessage) => {
    renderForm();
    await fillField(label, 'a'.repeat(length));

    await pressControl('Save follow-up');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed text when the server refuses', async () => {
    const app = await launchOnForm();
    await fillField('Note (optional)', 'Third bell');
    await app.backend.mergeDocument('providers/provider-1', {status: 'Suspended'});

    await pressControl('Save follow-up');
    await screen.findByText('This specialist is no longer listed.');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Third bell');
  });

  it('saves on a second attempt after a refusal', async () => {
    const app = await launchOnForm();
    await app.backend.setServerTime(getTehranHour(2, 0));
    await pressControl('Save follow-up');
    await screen.findByText('Choose a future time');
    await app.backend.setServerTime(Date.now());

    await pressControl('Save follow-up');

    await expectStoredDocuments(app, 'followUps', [{revision: 1}]);
  });

  it('disables saving with a message while offline', async () => {
    renderForm({isOnline: false});

    expect(await screen.findByText(/^Offline. Connect/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save follow-up'})).toBeDisabled();
  });

  it('asks before discarding typed text', async () => {
    renderForm();
    await fillField('Note (optional)', 'Third bell');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('optional details', () => {
  it('stores an amount typed in Persian words, and the recurrence', async () => {
    const app = await launchOnForm();
    await fillField(/^Agreed amount/, '۱ میلیون و ۲۰۰ هزار');
    await pressControl('Every 2 weeks', 'radio');
    await pressControl('More visits');

    await pressControl('Save follow-up');

    await expectStoredDocuments(app, 'followUps', [
      {amountToman: 1_200_000, series: {intervalDayCount: 14, visitCount: 5}},
    ]);
  });

  it('sends no position unless it is attached', async () => {
    const app = await launchOnForm();
    await app.updateDevice({locationPermission: 'granted'});
    await fillField('Address (optional)', '13th Street');

    await pressControl('Save follow-up');

    await expectStoredDocuments(app, 'followUpAddresses', [{text: '13th Street', position: null}]);
  });

  it('prefills the next form with an address that an edit added', async () => {
    const app = await launchOnEditForm({});
    await fillField('Address (optional)', '13th Street');
    await pressControl('Save changes');
    await screen.findByText('Changes saved');
    await app.restartApp();
    await openProviderPage(app);

    await pressControl('Register follow-up');

    expect(await screen.findByLabelText('Address (optional)')).toHaveDisplayValue('13th Street');
  });

  it('keeps the title of the past follow-up for Book again', async () => {
    await launchOnFollowUp(CUSTOMER_ID, {state: 'Done'});

    await pressControl('Book again');

    expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Fix the kitchen faucet');
  });
});

describe('warnings', () => {
  it('names the hours of a provider who is closed at the chosen time', async () => {
    const app = await createAppWithFollowUps([]);
    await app.backend.mergeDocument('providers/provider-1', {
      workingHours: Array(7).fill({opensAt: 840, closesAt: 1080}),
    });
    await app.launchSignedIn(CUSTOMER_ID);
    await openProviderPage(app);

    await pressControl('Register follow-up');

    expect(
      await screen.findByText(/outside the specialist’s hours .*14:00.*18:00/),
    ).toBeOnTheScreen();
  });

  it('names an open request to the same provider', async () => {
    await launchOnForm([{scheduledAt: getTehranHour(2, 17)}]);

    expect(await screen.findByText(/^You already have a follow-up .* at 17:00/)).toBeOnTheScreen();
  });
});

describe('reminder line', () => {
  it('follows the lead time', async () => {
    renderForm();

    await pressControl('3 hours before', 'radio');

    expect(screen.getByText(/at 7:00, if the specialist has confirmed/)).toBeOnTheScreen();
  });

  it('says when the reminder time has already passed', async () => {
    renderForm();
    await chooseTime('0:00');

    await pressControl('1 day before', 'radio');

    // In the last hour of the day, no shorter lead fits either.
    expect(screen.getByText(/too late for “1 day before”|already passed/)).toBeOnTheScreen();
  });
});

describe('month grid', () => {
  it('changes the day and keeps the time', async () => {
    renderForm();
    await pressControl(/choose a day$/);
    await pressControl('Next month');

    await userEvent.press(within(screen.getByLabelText('Choose a day')).getByText('15'));

    expect(await screen.findByText(/remind you both on \w+ 15 \w+ at 9:00/)).toBeOnTheScreen();
  });

  it('ends with the month of the 90th day', async () => {
    renderForm({scheduledAt: getTehranHour(90, 0)});

    await pressControl(/choose a day$/);

    expect(await screen.findByRole('button', {name: 'Next month'})).toBeDisabled();
  });
});

describe('editing', () => {
  it('moves a Confirmed follow-up and keeps its other values', async () => {
    const app = await launchOnEditForm({state: 'Confirmed', note: 'Third bell', leadMinutes: 180});
    await chooseTime('16:00');

    await pressControl('Save changes');

    await expectStoredDocuments(app, 'followUps', [
      {state: 'Confirmed', scheduledAt: getTehranHour(1, 16), note: 'Third bell', leadMinutes: 180},
    ]);
  });

  it('merges an edit that another phone saves while the form is open', async () => {
    const app = await launchOnEditForm({note: 'Third bell'});
    await chooseTime('16:00');
    await app.backend.mergeDocument(`followUps/${FOLLOW_UP_ID}`, {note: 'Back door', revision: 2});
    await screen.findByDisplayValue('Back door');

    await pressControl('Save changes');

    await expectStoredDocuments(app, 'followUps', [
      {scheduledAt: getTehranHour(1, 16), note: 'Back door'},
    ]);
  });

  it('removes the confirmation of the save once the provider has answered', async () => {
    const app = await launchOnEditForm({});
    await pressControl('Save changes');
    await screen.findByText('Changes saved');

    await app.backend.callAsUser(PROVIDER_USER_ID, 'confirmFollowUp', {
      id: FOLLOW_UP_ID,
      revision: 1,
    });
    await screen.findByLabelText('Progress: Confirmed');

    expect(screen.queryByText('Changes saved')).toBeNull();
  });

  it('returns to details that show the change', async () => {
    await launchOnEditForm({state: 'Confirmed'});
    await chooseTime('16:00');

    await pressControl('Save changes');

    expect(await screen.findByText('Time changed')).toBeOnTheScreen();
  });
});
