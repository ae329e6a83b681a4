import {summarizeRatings} from '@havali/domain';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {PROVIDER_ID, createAppWithProvider, openProviderPage} from '../../../test/app/directory';
import {
  expectStoredDocuments,
  getRunningSync,
  listOutboxItems,
  pressControl,
} from '../../../test/app/testApp';
import {createReviewFixture} from '../../../test/support/fixtures';

async function launchOnPage({provider = {}, device = {}, reviews = [], captions = []} = {}) {
  const app = await createAppWithProvider({portfolioCount: captions.length, ...provider}, device);
  await app.backend.insertDocuments(
    'reviews',
    reviews.map(review => createReviewFixture({providerId: PROVIDER_ID, ...review})),
  );
  await app.backend.insertDocuments(
    'portfolio',
    captions.map((caption, order) => ({
      id: `item-${order}`,
      providerId: PROVIDER_ID,
      imageKey: 'portfolio/key',
      caption,
      order,
    })),
  );
  await app.launchApp();
  await openProviderPage(app);
  return app;
}

describe('calling', () => {
  it('copies the number without direction marks on a device with no dialer', async () => {
    const app = await launchOnPage({device: {hasDialer: false}});

    await pressControl('Call');
    await pressControl('Copy number');

    expect(app.device.getState().clipboardText).toBe('09123456789');
  });

  it('offers Call from the tapped card when the page cannot load', async () => {
    const app = await createAppWithProvider();
    await app.launchApp();
    await pressControl('Plumbing');
    await screen.findByText('Reza Ahmadi');
    await app.updateDevice({isOnline: false});

    await pressControl('Reza Ahmadi');

    expect(await screen.findByRole('button', {name: 'Call'})).toBeOnTheScreen();
  });

  it('queues no ContactEvent when the user cancels the system prompt', async () => {
    const app = await launchOnPage();
    await app.updateDevice({isOnline: false});
    app.services.dialer.dialNumber = async () => 'cancelled';

    await pressControl('Call');

    expect(listOutboxItems('contactEvent')).toEqual([]);
  });

  it('stores a call that is queued behind a call to a deleted provider', async () => {
    const app = await launchOnPage();
    await getRunningSync().outbox.enqueueItem({
      kind: 'contactEvent',
      id: 'call-1',
      payload: {providerId: 'deleted', installationId: 'phone-1', at: Date.now()},
    });

    await pressControl('Call');

    await expectStoredDocuments(app, 'contactEvents', [{providerId: PROVIDER_ID}]);
  });

  it('assigns a call made as a guest to the account after sign-in', async () => {
    const app = await launchOnPage();
    await app.backend.insertUser({id: 'customer-1'});
    await pressControl('Call');
    await waitFor(() => expect(listOutboxItems('contactClaim')).toHaveLength(1));

    await app.signInUser('customer-1');

    await expectStoredDocuments(app, 'contactEvents', [{customerId: 'customer-1'}]);
  });
});

describe('content', () => {
  it('loads the photos that the page omits when the gallery opens', async () => {
    await launchOnPage({captions: ['First', 'Second', 'Third', 'Fourth']});

    await pressControl('Third');
    await pressControl('Next photo');

    expect(await screen.findByText('Fourth')).toBeOnTheScreen();
  });

  it('opens a visited page offline after a restart', async () => {
    const app = await launchOnPage();
    await app.restartApp({isOnline: false});

    await openProviderPage(app);

    expect(screen.getByText(/^I have installed faucets/)).toBeOnTheScreen();
  });
});

it('loads the next page of reviews at the end of the list', async () => {
  await launchOnPage({
    reviews: Array.from({length: 5}, (_, index) => ({
      text: `Review ${index + 1}`,
      createdAt: 1000 - index,
    })),
  });

  fireEvent(await screen.findByText('Review 1'), 'endReached');

  expect(await screen.findByText('Review 5')).toBeOnTheScreen();
});

describe('review filters', () => {
  function launchWithMixedReviews() {
    return launchOnPage({
      provider: summarizeRatings([1, 0, 0, 0, 5]),
      reviews: [
        ...Array(4).fill({text: 'Review: recent', createdAt: 3}),
        {text: 'Review: done', hasDoneFollowUp: true, createdAt: 2},
        {text: 'Review: worst', rating: 1, createdAt: 1},
      ],
    });
  }

  it.each([
    ['1 star', 'Review: worst'],
    ['Done through Havali', 'Review: done'],
  ])('"%s" lists only the match, which is beyond the first page', async (label, expectedText) => {
    await launchWithMixedReviews();

    await pressControl(label, 'checkbox');

    await waitFor(() => expect(screen.getByText(/^Review:/)).toHaveTextContent(expectedText));
  });

  it('are cleared by Show all when no review matches both', async () => {
    await launchWithMixedReviews();
    await pressControl('1 star', 'checkbox');
    await pressControl('Done through Havali', 'checkbox');

    await pressControl('Show all');

    expect(await screen.findAllByText('Review: recent')).toHaveLength(4);
  });
});

describe('a provider that is not Verified', () => {
  it('is reported as unlisted to a guest who launches the app by a link', async () => {
    const app = await createAppWithProvider(
      {status: 'Suspended'},
      {pendingLinkUrl: 'havali://provider/provider-1'},
    );

    await app.launchApp();

    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  });

  it('is shown to its owner with "Under review"', async () => {
    const app = await createAppWithProvider({status: 'PendingVerification'});
    await app.launchSignedIn(app.provider.userId);

    await openProviderPage(app);

    expect(screen.getByText(/^Under review/)).toBeOnTheScreen();
  });
});
