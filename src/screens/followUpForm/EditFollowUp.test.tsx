import {screen} from '@testing-library/react-native';
import {openProviderPage} from '../../../test/app/directory';
import {
  CUSTOMER_ID,
  FOLLOW_UP_ID,
  PROVIDER_USER_ID,
  chooseTime,
  getTehranHour,
  launchOnFollowUp,
} from '../../../test/app/followUps';
import {dropNextResponse} from '../../../test/app/interceptRequest';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {ADDRESS_VALUES} from '../../../test/support/followUpFixtures';
import {getRememberedAddress} from '../../store/addressStore';

async function launchOnEditForm(followUp) {
  const app = await launchOnFollowUp(CUSTOMER_ID, followUp);
  await pressControl('Edit');
  await screen.findByLabelText('Job title');
  return app;
}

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
  await chooseTime('16:00');
  await pressControl('Save changes');
  await screen.findByText('Changes saved');

  await app.backend.callAsUser(PROVIDER_USER_ID, 'confirmFollowUp', {
    id: FOLLOW_UP_ID,
    revision: 2,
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

it('promises to tell the provider of a changed note', async () => {
  await launchOnEditForm({state: 'Confirmed'});
  await fillField('Note (optional)', 'Back door');

  await pressControl('Save changes');

  expect(await screen.findByText(/^We will tell the specialist/)).toBeOnTheScreen();
});

it('reports no change when the saved values equal the stored ones', async () => {
  await launchOnEditForm({state: 'Confirmed'});

  await pressControl('Save changes');
  await screen.findByRole('button', {name: 'More actions'});

  expect(screen.queryByText('Changes saved')).toBeNull();
});

it('disables saving when the provider cancels while the form is open', async () => {
  const app = await launchOnEditForm({state: 'Confirmed'});

  await app.backend.callAsUser(PROVIDER_USER_ID, 'cancelFollowUp', {id: FOLLOW_UP_ID});

  expect(await screen.findByText(/can no longer be changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
});

it('removes the stored position with a change of the street address', async () => {
  const app = await launchOnFollowUp(CUSTOMER_ID);
  await app.backend.callAsUser(CUSTOMER_ID, 'editFollowUp', {
    id: FOLLOW_UP_ID,
    revision: 1,
    title: 'Boiler',
    note: '',
    scheduledAt: getTehranHour(1, 10),
    leadMinutes: 60,
    address: ADDRESS_VALUES,
  });
  await screen.findByText(/13th Street/);
  await pressControl('Edit');
  await fillField('Address (optional)', '17th Street');

  await pressControl('Save changes');

  await expectStoredDocuments(app, 'followUpAddresses', [{text: '17th Street', position: null}]);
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

it('remembers an edited address that the listener reports before the response', async () => {
  await launchOnEditForm({});
  await fillField('Address (optional)', '14th Street');
  dropNextResponse('editFollowUp');

  await pressControl('Save changes');

  await screen.findByText('Changes saved');
  expect(getRememberedAddress('tehran').text).toBe('14th Street');
});
