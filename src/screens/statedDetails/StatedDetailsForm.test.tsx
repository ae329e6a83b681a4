import {AppError, DAY_MS} from '@havali/domain';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createProviderFixture} from '../../../test/support/fixtures';
import {ExpiredPriceCard} from './ExpiredPriceCard';
import {StatedDetailsForm} from './StatedDetailsForm';

// Jest's default font scale is 2, at which a stored price never collapses its units.
beforeAll(() => Dimensions.set({window: {width: 390, height: 844, scale: 2, fontScale: 1}}));

function createProviderWithPrice(ageDayCount: number) {
  const statedAt = Date.now() - ageDayCount * DAY_MS;
  return createProviderFixture({
    categoryIds: ['faucet-installation', 'drain-unblocking'],
    prices: [{skillId: 'faucet-installation', amountToman: 300_000, unit: 'visit', statedAt}],
  });
}

/** The server refuses the call, so that the form stays open. */
async function renderForm(ageDayCount = 1) {
  const updateStatedDetails = jest.fn().mockRejectedValue(new AppError('forbidden', 'Refused'));
  renderComponent(<StatedDetailsForm provider={createProviderWithPrice(ageDayCount)} />, {
    callables: {updateStatedDetails},
  });
  await screen.findByText('Save');
  return updateStatedDetails;
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function submitForm(updateStatedDetails) {
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await waitFor(() => expect(updateStatedDetails).toHaveBeenCalled());
  return updateStatedDetails.mock.calls[0][0];
}

describe('StatedDetailsForm', () => {
  it('repeats a typed amount in words', async () => {
    await renderForm();

    typeText('Drain unblocking', '۱٫۵ میلیون');

    expect(await screen.findByText('one million five hundred thousand toman')).toBeOnTheScreen();
  });

  it('sends a price for each skill with an amount', async () => {
    const updateStatedDetails = await renderForm();

    typeText('Faucet installation', '');
    typeText('Drain unblocking', '۴۵۰ هزار');

    expect((await submitForm(updateStatedDetails)).prices).toEqual([
      {skillId: 'drain-unblocking', amountToman: 450_000, unit: 'visit', isRenewed: false},
    ]);
  });

  it('changes the unit of a stored price', async () => {
    const updateStatedDetails = await renderForm();
    fireEvent.press(screen.getByRole('button', {name: 'per visit'}));

    fireEvent.press(await screen.findByRole('radio', {name: 'per hour'}));

    expect((await submitForm(updateStatedDetails)).prices).toMatchObject([{unit: 'hour'}]);
  });

  it('sends the experience, warranty and gender', async () => {
    const updateStatedDetails = await renderForm();

    typeText('Years of experience', '۱۲ سال');
    fireEvent.press(screen.getByRole('radio', {name: '6 months'}));
    fireEvent.press(screen.getByRole('radio', {name: 'Woman'}));

    expect(await submitForm(updateStatedDetails)).toMatchObject({
      experienceYearCount: 12,
      warrantyMonthCount: 6,
      gender: 'female',
    });
  });

  it('renews an expired price that the provider confirms', async () => {
    const updateStatedDetails = await renderForm(200);

    fireEvent.press(screen.getByRole('checkbox', {name: /^This price still holds/}));

    expect((await submitForm(updateStatedDetails)).prices).toMatchObject([{isRenewed: true}]);
  });

  it.each([
    ['Drain unblocking', '1.500', /^Write one amount/],
    ['Drain unblocking', '300', /^Write the whole amount/],
    ['Years of experience', '1385', /^Write a number of years/],
  ])('refuses %s of %j beside the field', async (label, text, expectedMessage) => {
    await renderForm();
    typeText(label, text);

    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed amount after a refusal', async () => {
    const updateStatedDetails = await renderForm();
    typeText('Drain unblocking', '450k');

    await submitForm(updateStatedDetails);

    await screen.findByText('Your account cannot do this.');
    expect(screen.getByLabelText('Drain unblocking')).toHaveDisplayValue('450k');
  });
});

describe('ExpiredPriceCard', () => {
  it.each([
    [180, 0],
    [184, 1],
  ])('for a price of %i days shows %i reminders', (ageDayCount, expectedCount) => {
    renderComponent(<ExpiredPriceCard provider={createProviderWithPrice(ageDayCount)} />);

    expect(screen.queryAllByRole('button', {name: 'Update prices'})).toHaveLength(expectedCount);
  });
});

it('ignores a change while the save is pending', async () => {
  const updateStatedDetails = await renderForm();
  updateStatedDetails.mockReturnValue(new Promise(() => {}));
  await submitForm(updateStatedDetails);
  await screen.findByRole('button', {name: 'Save', busy: true});

  fireEvent.press(screen.getByRole('radio', {name: 'Woman'}));

  expect(screen.getByRole('radio', {name: 'Woman'})).not.toBeChecked();
});

it('says that an unstated gender affects only the filter', async () => {
  await renderForm();

  expect(screen.getByText(/^Some customers look/)).toHaveTextContent(/Their filter matches you/);
});
