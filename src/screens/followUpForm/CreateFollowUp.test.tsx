import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openProviderPage} from '../../../test/app/directory';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  chooseTime,
  createAppWithFollowUps,
  getTehranHour,
  launchOnFollowUp,
} from '../../../test/app/followUps';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {describeFullDate} from '../../i18n/describeSchedule';

async function launchOnForm(followUps = []) {
  const app = await createAppWithFollowUps(followUps);
  await app.launchSignedIn(CUSTOMER_ID);
  await openProviderPage(app);
  await pressControl('Register follow-up');
  await screen.findByLabelText('Job title');
  return app;
}

describe('creating', () => {
  it('stores the entered values as a Pending follow-up', async () => {
    const app = await launchOnForm();
    await fillField('Job title', '  تعمیر آب‌گرم‌کن ');
    await pressControl(describeFullDate('en', getTehranHour(2, 0)), 'radio');
    await chooseTime('17:30');
    await pressControl('3 hours', 'radio');
    await pressControl('Every week', 'radio');
    await fillField(/^Agreed amount/, '500000');
    await fillField('Note (optional)', 'Third bell');

    await pressControl('Save follow-up');

    await expectStoredDocuments(app, 'followUps', [
      {
        state: 'Pending',
        title: 'تعمیر آب‌گرم‌کن',
        scheduledAt: getTehranHour(2, 17.5),
        leadMinutes: 180,
        series: {intervalDayCount: 7, visitCount: 4},
        amountToman: 500_000,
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
});

describe('optional details', () => {
  it('stores the address with an attached position', async () => {
    const app = await launchOnForm();
    await fillField('Address (optional)', '13th Street');
    await pressControl(/^Attach my location/, 'switch');
    await screen.findByText(/^Attached/);

    await pressControl('Save follow-up');

    await expectStoredDocuments(app, 'followUpAddresses', [
      {text: '13th Street', position: {lat: 35.73, lng: 51.41}},
    ]);
  });

  it('keeps the title of the past follow-up for Book again', async () => {
    await launchOnFollowUp(CUSTOMER_ID, {state: 'Done'});

    await pressControl('Book again');

    expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Fix the kitchen faucet');
  });
});

describe('warnings', () => {
  it('tells a blocked customer before they fill in the form', async () => {
    const app = await createAppWithFollowUps([{}]);
    await app.backend.callAsUser(PROVIDER_USER_ID, 'blockCustomer', {followUpId: FOLLOW_UP_ID});
    await app.launchSignedIn(CUSTOMER_ID);
    await openProviderPage(app);

    await pressControl('Register follow-up');

    expect(await screen.findByText(/does not accept follow-ups from you/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save follow-up'})).toBeDisabled();
  });

  it('stops refusing a fourth request once the provider answers one', async () => {
    const app = await launchOnForm([{}, {id: 'follow-up-2'}, {id: 'follow-up-3'}]);
    await screen.findByText(/cancel one first/);

    await app.backend.callAsUser(PROVIDER_USER_ID, 'confirmFollowUp', {
      id: FOLLOW_UP_ID,
      revision: 1,
    });

    await waitFor(() => expect(screen.queryByText(/cancel one first/)).toBeNull());
  });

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
