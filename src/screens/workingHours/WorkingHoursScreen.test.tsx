import {screen} from '@testing-library/react-native';
import {launchOnDashboard} from '../../../test/app/dashboard';
import {renderComponent} from '../../../test/app/renderComponent';
import {expectStoredDocuments, fillField, pressControl} from '../../../test/app/testApp';
import {createProviderFixture} from '../../../test/support/fixtures';
import {WorkingHoursForm} from './WorkingHoursForm';

const NINE_TO_FIVE = {opensAt: 540, closesAt: 1020};
const SATURDAY_ONLY = [NINE_TO_FIVE, ...Array(6).fill(null)];

function renderForm({workingHours = SATURDAY_ONLY, isOnline = true} = {}) {
  const updateAvailability = jest.fn();
  renderComponent(<WorkingHoursForm provider={createProviderFixture({workingHours})} />, {
    callables: {updateAvailability},
    deviceState: {isOnline},
    canGoBack: true,
  });
  return updateAvailability;
}

async function pickSaturdayTime(rowName, time) {
  await pressControl(/^Saturday/);
  await pressControl(rowName);
  await fillField('HH:MM', time);
  await pressControl('OK');
}

/** Presses Save and returns the input that `updateAvailability` received. */
async function saveForm(updateAvailability) {
  await pressControl('Save');
  await screen.findByText('Your working hours are saved');
  return updateAvailability.mock.lastCall[0];
}

it('stores that the provider takes calls at night', async () => {
  const updateAvailability = renderForm();

  await pressControl(/^I take urgent calls at night/, 'switch');

  expect((await saveForm(updateAvailability)).acceptsNightCalls).toBe(true);
});

it('fills Saturday to Thursday from a preset', async () => {
  const updateAvailability = renderForm({workingHours: null});

  await pressControl('Sat to Thu, 8 to 18');

  expect((await saveForm(updateAvailability)).workingHours).toEqual([
    ...Array(6).fill({opensAt: 480, closesAt: 1080}),
    null,
  ]);
});

it.each([
  [/^Opens/, '7:30', {opensAt: 450, closesAt: 1020}],
  [/^Closes/, '2:00', {opensAt: 540, closesAt: 120}],
  [/^Closes/, '0:00', {opensAt: 540, closesAt: 1440}],
])('saves %s at %s as %j', async (rowName, time, expectedHours) => {
  const updateAvailability = renderForm();

  await pickSaturdayTime(rowName, time);
  await pressControl('Done');

  expect((await saveForm(updateAvailability)).workingHours[0]).toEqual(expectedHours);
});

it('marks a closing time after midnight as the next day', async () => {
  renderForm();

  await pickSaturdayTime(/^Closes/, '2:00');

  expect(await screen.findByLabelText('Closes next day, 2:00')).toBeOnTheScreen();
});

it('shows an error on a day with equal opening and closing times', async () => {
  renderForm();

  await pickSaturdayTime(/^Closes/, '9:00');
  await pressControl('Done');

  expect(
    await screen.findByRole('button', {name: /^Saturday, Opening and closing times must differ/}),
  ).toBeOnTheScreen();
});

it('opens Friday round the clock', async () => {
  const updateAvailability = renderForm();

  await pressControl(/^Friday/);
  await pressControl('24 hours', 'radio');
  await pressControl('Done');

  expect((await saveForm(updateAvailability)).workingHours[6]).toEqual({
    opensAt: 0,
    closesAt: 1440,
  });
});

it('copies one day to all days', async () => {
  const updateAvailability = renderForm();

  await pressControl(/^Saturday/);
  await pressControl('Use for all days');

  expect((await saveForm(updateAvailability)).workingHours).toEqual(Array(7).fill(NINE_TO_FIVE));
});

it('removes the working hours when every day is closed', async () => {
  const updateAvailability = renderForm();

  await pressControl(/^Saturday/);
  await pressControl('Closed', 'radio');
  await pressControl('Done');

  expect((await saveForm(updateAvailability)).workingHours).toBeNull();
});

it('saves the away switch', async () => {
  const updateAvailability = renderForm();

  await pressControl(/^I am away/, 'switch');

  expect((await saveForm(updateAvailability)).isAway).toBe(true);
});

it('disables Save offline', async () => {
  renderForm({isOnline: false});

  expect(await screen.findByRole('button', {name: 'Save'})).toBeDisabled();
});

it('asks before discarding changed hours', async () => {
  renderForm();
  await pressControl('Round the clock');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('when the provider becomes away while the hours are being edited', () => {
  async function launchWithConcurrentChange() {
    const app = await launchOnDashboard({workingHours: SATURDAY_ONLY});
    await pressControl(/^Working hours/);
    await pressControl('Round the clock');
    await app.backend.mergeDocument(`providers/${app.provider.id}`, {isAway: true});
    await screen.findByRole('switch', {name: /^I am away/, checked: true});
    return app;
  }

  it('saves both changes', async () => {
    const app = await launchWithConcurrentChange();

    await pressControl('Save');

    await expectStoredDocuments(app, 'providers', [
      {isAway: true, workingHours: Array(7).fill({opensAt: 0, closesAt: 1440})},
    ]);
  });

  it('still asks before discarding the hours', async () => {
    await launchWithConcurrentChange();

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('ignores a change while the save is pending', async () => {
  renderForm().mockReturnValue(new Promise(() => {}));
  await pressControl('Save');
  await screen.findByRole('button', {name: 'Save', busy: true});

  await pressControl(/^I am away/, 'switch');

  expect(screen.getByRole('switch', {name: /^I am away/})).not.toBeChecked();
});

it('does not tell a Suspended provider that they stay listed', async () => {
  renderComponent(<WorkingHoursForm provider={createProviderFixture({status: 'Suspended'})} />);

  expect(await screen.findByRole('switch', {name: /^I am away/})).not.toHaveTextContent(/listed/);
});
