import {AppError} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {PROVIDER_ID, createAppWithProvider, openProviderPage} from '../../../test/app/directory';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, getRunningSync, pressControl} from '../../../test/app/testApp';
import {createReviewFixture} from '../../../test/support/fixtures';
import {useFormDraftStore} from '../../store/formDraftStore';
import {WriteReviewScreen} from './WriteReviewScreen';

const CUSTOMER_ID = 'customer-1';
const CONTACT_EVENT = {id: 'call-1', customerId: CUSTOMER_ID, providerId: PROVIDER_ID};
const REVIEW_TEXT = 'Quick work at a fair price.';

async function launchAsCustomer(contactEvents = [CONTACT_EVENT]) {
  const app = await createAppWithProvider();
  await app.backend.insertUser({id: CUSTOMER_ID});
  await app.backend.insertDocuments('contactEvents', contactEvents);
  await app.launchSignedIn(CUSTOMER_ID);
  return app;
}

async function launchOnForm(contactEvents = [CONTACT_EVENT]) {
  const app = await launchAsCustomer(contactEvents);
  await openProviderPage(app);
  await pressControl('Write review');
  await screen.findByLabelText('Your review');
  return app;
}

function renderScreen(callables = {}, deviceState = {}) {
  return renderComponent(<WriteReviewScreen route={{params: {providerId: PROVIDER_ID}}} />, {
    callables,
    deviceState,
    canGoBack: true,
  });
}

async function renderForm({refusalReason = null, existingReview = null, submitReview} = {}) {
  const app = renderScreen({
    getReviewEligibility: () => ({refusalReason, existingReview}),
    submitReview,
  });
  await screen.findByLabelText('Your review');
  return app;
}

async function postReview(text = REVIEW_TEXT) {
  await pressControl('4 stars, Good', 'radio');
  await fillField('Your review', text);
  await pressControl('Post review');
}

describe('without a call', () => {
  it('disables the form and says why', async () => {
    await renderForm({refusalReason: 'contactRequired'});

    expect(screen.getByRole('button', {name: 'Post review'})).toBeDisabled();
    expect(screen.getByText(/called this specialist from the Havali app/)).toBeOnTheScreen();
  });

  it('enables the form when a call queued offline reaches the server', async () => {
    const app = await launchOnForm([]);
    await app.updateDevice({isOnline: false});
    await pressControl('Call');
    await screen.findByText(/^Recording your call/);

    await app.updateDevice({isOnline: true});

    expect(await screen.findByRole('button', {name: 'Post review', disabled: false})).toBeEnabled();
  });

  it('enables the form when a call made as a guest is claimed', async () => {
    await launchOnForm([{...CONTACT_EVENT, customerId: null, isClaimable: true}]);

    await getRunningSync().outbox.enqueueItem({
      kind: 'contactClaim',
      id: CONTACT_EVENT.providerId,
      payload: {eventId: CONTACT_EVENT.id},
    });

    expect(await screen.findByRole('button', {name: 'Post review', disabled: false})).toBeEnabled();
  });
});

describe('saving', () => {
  it('shows the review on the provider page', async () => {
    await launchOnForm();

    await postReview();

    expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
  });

  it('updates the list that the user goes back to', async () => {
    await launchAsCustomer();
    await pressControl('Plumbing');
    await pressControl('Reza Ahmadi');
    await pressControl('Write review');

    await postReview();
    await pressControl('Back');

    expect(await screen.findByText('(1)')).toBeOnTheScreen();
  });

  it('keeps the form when the server refuses the review', async () => {
    const app = await launchOnForm();
    await app.backend.mergeDocument(`providers/${PROVIDER_ID}`, {status: 'Suspended'});

    await postReview();

    expect(await screen.findByText('This specialist is no longer listed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(REVIEW_TEXT);
  });

  it('says that a review was hidden while the form was open', async () => {
    await renderForm({submitReview: input => createReviewFixture({...input, hidden: true})});

    await postReview();

    expect(await screen.findByText(/saved, but Havali keeps it hidden/)).toBeOnTheScreen();
  });

  it('removes the draft', async () => {
    await renderForm({submitReview: input => createReviewFixture(input)});

    await postReview();

    await screen.findByText('Your review is saved. Thank you!');
    expect(useFormDraftStore.getState().review).toEqual({});
  });
});

it('says that a deleted provider is no longer listed', async () => {
  renderScreen({getReviewEligibility: () => Promise.reject(new AppError('notFound', 'Deleted'))});

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

describe('input', () => {
  it('requires a rating', async () => {
    await renderForm();

    await pressControl('Post review');

    expect(await screen.findByText('Choose a rating')).toBeOnTheScreen();
  });

  it('dismisses the keyboard when only the rating is missing', async () => {
    await renderForm();
    await fillField('Your review', REVIEW_TEXT);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('Post review');

    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalledTimes(1));
  });

  it.each([
    [9, 'Write at least 10 characters'],
    [1001, /^Use at most 1,?000 characters$/],
  ])('rejects a text of %i characters', async (length, expectedMessage) => {
    await renderForm();

    await postReview('a'.repeat(length));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('starts from the existing review', async () => {
    await renderForm({existingReview: createReviewFixture({rating: 2, text: REVIEW_TEXT})});

    expect(screen.getByRole('radio', {name: '2 stars, Poor'})).toBeChecked();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(REVIEW_TEXT);
  });

  it('says that a hidden review stays hidden', async () => {
    await renderForm({existingReview: createReviewFixture({hidden: true})});

    expect(await screen.findByText(/^Havali has hidden this review/)).toBeOnTheScreen();
  });

  it('does not say that everyone sees a hidden review', async () => {
    await renderForm({existingReview: createReviewFixture({hidden: true})});

    expect(screen.queryByText(/^Everyone can see/)).toBeNull();
  });

  it('removes the draft when the user discards the changes', async () => {
    await renderForm();
    await fillField('Your review', REVIEW_TEXT);
    await pressControl('Close');

    await pressControl('Discard');

    expect(useFormDraftStore.getState().review).toEqual({});
  });

  it('asks before discarding typed text', async () => {
    await renderForm();
    await fillField('Your review', REVIEW_TEXT);

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('disables an open form', async () => {
    const {device} = await renderForm();

    device.setState({isOnline: false});

    await waitFor(() => expect(screen.getByRole('button', {name: 'Post review'})).toBeDisabled());
  });

  it('asks for a connection instead of opening the form', async () => {
    renderScreen({}, {isOnline: false});

    expect(await screen.findByText('Connect to the internet to write a review.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your review')).toBeNull();
  });
});

it('ignores another rating while the review is being posted', async () => {
  await renderForm({submitReview: () => new Promise(() => {})});
  await postReview();
  await screen.findByRole('button', {name: 'Post review', busy: true});

  await pressControl('1 star, Very poor', 'radio');

  expect(screen.getByRole('radio', {name: '4 stars, Good'})).toBeChecked();
});

it.each([
  [PROVIDER_ID, /^Recording your call/],
  ['provider-2', /^You can write a review after/],
])('with a queued claim of a call to %s says %s', async (id, expectedText) => {
  const {sync} = renderScreen({
    getReviewEligibility: () => ({refusalReason: 'contactRequired', existingReview: null}),
  });

  await sync.outbox.enqueueItem({kind: 'contactClaim', id, payload: {eventId: 'call-1'}});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
