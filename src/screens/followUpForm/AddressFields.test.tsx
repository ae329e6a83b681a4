import {act, screen, waitFor} from '@testing-library/react-native';
import {renderFollowUpForm} from '../../../test/app/renderFollowUp';
import {fillField, pressControl} from '../../../test/app/testApp';

const POSITION = {lat: 35.75, lng: 51.41};
const LAST_ADDRESS = {
  district: {cityId: 'tehran', id: 'vanak'},
  text: '13th Street',
  position: null,
};

function pressPositionSwitch() {
  return pressControl(/^Attach my location/, 'switch');
}

async function expectSavedPosition(savedValues, expectedPosition) {
  await pressControl('Save follow-up');
  await waitFor(() => expect(savedValues).toMatchObject([{address: {position: expectedPosition}}]));
}

/** Starts a position request that ends when `resolvePosition` is called. */
async function startSlowRequest() {
  const form = renderFollowUpForm();
  let resolvePosition;
  form.sync.services.location.getPrecisePosition = () =>
    new Promise(resolve => (resolvePosition = resolve));
  await pressPositionSwitch();
  await screen.findByText(/^Finding your exact location/);
  return {...form, resolvePosition};
}

it('saves no position unless it is attached', async () => {
  const {savedValues} = renderFollowUpForm({deviceState: {locationPermission: 'granted'}});

  await fillField('Address (optional)', '13th Street');

  await expectSavedPosition(savedValues, null);
});

it.each([
  [50, /^Attached/, POSITION],
  [51, /could not find your exact location/, null],
])(
  'for a position with an error of %i m, says %s and saves %j',
  async (positionErrorMeters, expectedText, expectedPosition) => {
    const {savedValues} = renderFollowUpForm({
      deviceState: {position: POSITION, positionErrorMeters},
    });

    await pressPositionSwitch();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await expectSavedPosition(savedValues, expectedPosition);
  },
);

it('explains a refused permission', async () => {
  renderFollowUpForm({deviceState: {locationPermission: 'blocked'}});

  await pressPositionSwitch();

  expect(await screen.findByText(/^Location access is off/)).toBeOnTheScreen();
});

it('disables saving until the position is found', async () => {
  await startSlowRequest();

  expect(screen.getByRole('button', {name: 'Save follow-up'})).toBeDisabled();
});

it('discards a position that arrives after the switch was turned off', async () => {
  const {savedValues, resolvePosition} = await startSlowRequest();

  await pressPositionSwitch();
  await act(async () => resolvePosition(POSITION));

  await expectSavedPosition(savedValues, null);
});

it('keeps a position that was attached in this form while the address is corrected', async () => {
  const {savedValues} = renderFollowUpForm({
    values: {address: LAST_ADDRESS},
    deviceState: {position: POSITION},
  });
  await pressPositionSwitch();
  await screen.findByText(/^Attached/);

  await fillField('Address (optional)', '13th Street, No. 8');

  await expectSavedPosition(savedValues, POSITION);
});

it('says that a change of the address removed the stored position', async () => {
  renderFollowUpForm({values: {address: {...LAST_ADDRESS, position: POSITION}}});

  await fillField('Address (optional)', '17th Street');

  expect(screen.getByText(/we removed the old location/)).toBeOnTheScreen();
});

it('shows a prefilled address above the Save button', () => {
  renderFollowUpForm({values: {address: LAST_ADDRESS}});

  expect(screen.getByText('Last address: Vanak, 13th Street')).toBeOnTheScreen();
});

it('does not call an edited address the last one', async () => {
  renderFollowUpForm({values: {address: LAST_ADDRESS}});

  await fillField('Address (optional)', '17th Street');

  expect(screen.queryByText(/^Last address/)).toBeNull();
});
