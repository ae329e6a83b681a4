import {screen, waitFor} from '@testing-library/react-native';
import {
  PROVIDER_ID,
  createAppWithProvider,
  getListedNames,
  openProviderPage,
} from '../../../test/app/directory';
import {CUSTOMER_ID, createAppWithFollowUps, getTehranHour} from '../../../test/app/followUps';
import {delayStorageWrites, serializePhoneStorage} from '../../../test/app/phoneStorage';
import {pressControl} from '../../../test/app/testApp';
import {createPortfolioFixtures} from '../../../test/support/portfolioFixtures';

function suspendProvider(app) {
  return app.backend.callAsAdmin('suspendProvider', {
    providerId: PROVIDER_ID,
    reason: 'Complaints',
  });
}

async function submitReview(app, text: string) {
  const call = {id: 'call-1', providerId: PROVIDER_ID, installationId: 'phone-1', at: 1};
  await app.backend.insertUser({id: 'author-1', phone: '09351112233'});
  await app.backend.callAsUser('author-1', 'logContactEvent', call);
  return app.backend.callAsUser('author-1', 'submitReview', {
    providerId: PROVIDER_ID,
    rating: 4,
    text,
  });
}

function reinstateProvider(app) {
  return app.backend.callAsAdmin('reinstateProvider', {providerId: PROVIDER_ID});
}

async function openPageFromList() {
  await pressControl(/^(?!Call).*Reza Ahmadi/);
}

describe.each(['Save specialist', 'Call'])('a provider on Home after "%s"', controlName => {
  async function launchWithStoredProvider() {
    const app = await createAppWithProvider();
    await app.launchApp();
    await openProviderPage(app);
    await pressControl(controlName);
    await pressControl('Back');
    return app;
  }

  it('is not callable after a suspension and a restart', async () => {
    const app = await launchWithStoredProvider();
    await suspendProvider(app);

    await app.restartApp();

    await screen.findByText('No longer listed');
    expect(screen.queryByRole('button', {name: 'Call Reza Ahmadi'})).toBeNull();
  });

  it('is listed again after reinstatement when Home gains focus', async () => {
    const app = await launchWithStoredProvider();
    await suspendProvider(app);
    await app.restartApp();
    await screen.findByText('No longer listed');
    await pressControl('Profile', 'tab');
    await reinstateProvider(app);

    await pressControl('Home', 'tab');

    expect(await screen.findByRole('button', {name: 'Call Reza Ahmadi'})).toBeOnTheScreen();
  });

  it('is checked again on focus while the previous result is being stored', async () => {
    const app = await launchWithStoredProvider();
    await suspendProvider(app);
    delayStorageWrites('directoryCache', 'setMany');
    await app.restartApp();
    await screen.findByText('No longer listed');
    await pressControl('Profile', 'tab');
    await reinstateProvider(app);

    await pressControl('Home', 'tab');

    expect(await screen.findByRole('button', {name: 'Call Reza Ahmadi'})).toBeOnTheScreen();
  });

  it('dials a replaced number', async () => {
    const app = await launchWithStoredProvider();
    await app.backend.mergeDocument(`providers/${PROVIDER_ID}`, {
      displayName: 'Reza Naderi',
      contactPhone: '09120001122',
    });
    await app.restartApp();

    await pressControl('Call Reza Naderi');

    expect(app.device.getState().dialedNumbers.at(-1)).toBe('09120001122');
  });

  it('leaves no name in storage after the account is deleted', async () => {
    const app = await launchWithStoredProvider();
    await app.backend.callAsUser(app.provider.userId, 'deleteAccount', {});

    await app.restartApp();

    await waitFor(async () => expect(await serializePhoneStorage()).not.toContain('Reza Ahmadi'));
  });
});

describe('a visited page after a restart', () => {
  async function launchOnReviewedPage() {
    const app = await createAppWithProvider();
    const [portfolioItem] = createPortfolioFixtures(PROVIDER_ID, 1);
    await app.backend.insertDocuments('portfolio', [portfolioItem]);
    const review = await submitReview(app, 'Arrived on time.');
    await app.launchApp();
    await openProviderPage(app);
    await screen.findByText('Arrived on time.');
    return {...app, reviewId: review.id, portfolioItem};
  }

  async function reopenPage(app) {
    await app.restartApp();
    await openProviderPage(app);
  }

  it('shows an edited review', async () => {
    const app = await launchOnReviewedPage();
    await submitReview(app, 'Arrived an hour late.');

    await reopenPage(app);

    expect(await screen.findByText('Arrived an hour late.')).toBeOnTheScreen();
  });

  it('shows a new reply', async () => {
    const app = await launchOnReviewedPage();
    await app.backend.callAsUser(app.provider.userId, 'replyToReview', {
      reviewId: app.reviewId,
      reply: 'Thank you',
    });

    await reopenPage(app);

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('omits a hidden review', async () => {
    const app = await launchOnReviewedPage();
    await app.backend.callAsAdmin('setReviewHidden', {reviewId: app.reviewId, hidden: true});

    await reopenPage(app);

    await screen.findByText('No reviews yet');
    expect(screen.queryByText('Arrived on time.')).toBeNull();
  });

  it('omits a deleted photo', async () => {
    const app = await launchOnReviewedPage();
    await app.backend.callAsUser(app.provider.userId, 'deletePortfolioItem', {
      id: app.portfolioItem.id,
    });
    await app.backend.mergeDocument(`providers/${PROVIDER_ID}`, {isAway: true});

    await reopenPage(app);

    await screen.findByText('Away for now');
    expect(screen.queryByLabelText(app.portfolioItem.caption)).toBeNull();
  });
});

describe('the list behind a page', () => {
  async function launchOnList() {
    const app = await createAppWithProvider();
    await app.launchApp();
    await pressControl('Plumbing');
    await screen.findByText('Reza Ahmadi');
    return app;
  }

  it('omits offline a provider that the page found unlisted', async () => {
    const app = await launchOnList();
    await suspendProvider(app);
    await openPageFromList();
    await screen.findByText('No longer listed');
    await app.updateDevice({isOnline: false});

    await pressControl('Back');

    expect(getListedNames()).toEqual([]);
  });

  it.each([{cityId: 'karaj'}, {categoryIds: ['light-installation'], groupIds: ['electrical']}])(
    'omits offline a provider that the page found with %j',
    async fields => {
      const app = await launchOnList();
      await app.backend.mergeDocument(`providers/${PROVIDER_ID}`, fields);
      await openPageFromList();
      await screen.findByText('Direct number, no middleman');
      await app.updateDevice({isOnline: false});

      await pressControl('Back');

      expect(getListedNames()).toEqual([]);
    },
  );

  it('shows offline the rating that the page found', async () => {
    const app = await launchOnList();
    await submitReview(app, 'Arrived on time.');
    await openPageFromList();
    await screen.findByText('Arrived on time.');
    await app.updateDevice({isOnline: false});

    await pressControl('Back');

    expect(await screen.findByText('4.0')).toBeOnTheScreen();
  });
});

it.each(['Call Reza Ahmadi', 'Book again'])(
  'omits "%s" from a past follow-up with a suspended provider',
  async name => {
    const app = await createAppWithFollowUps([{state: 'Done', scheduledAt: getTehranHour(-3, 10)}]);
    await suspendProvider(app);
    await app.launchSignedIn(CUSTOMER_ID);
    await pressControl('Follow-ups', 'tab');

    await pressControl('Past (1)', 'tab');

    await screen.findByText('Reza Ahmadi');
    await waitFor(() => expect(screen.queryByRole('button', {name})).toBeNull());
  },
);
