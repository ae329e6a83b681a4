import {DAY_MS, getTehranDayKey} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {launchOnDashboard, openDashboard} from '../../../test/app/dashboard';
import {PROVIDER_ID, createAppWithProvider} from '../../../test/app/directory';
import {dropNextResponse, refuseNextRequest} from '../../../test/app/interceptRequest';
import {installFakeMediaStore} from '../../../test/app/providerApp';
import {pressControl} from '../../../test/app/testApp';
import {createFollowUpFixture} from '../../../test/support/followUpFixtures';
import {createPortfolioFixtures} from '../../../test/support/portfolioFixtures';
import {useFormImageStore} from '../../store/formImageStore';
import {updateProviderDraft, useProviderDraftStore} from '../../store/providerDraftStore';

const ROUND_THE_CLOCK = Array(7).fill({opensAt: 0, closesAt: 1440});

async function launchWithNewDocument() {
  const app = await createAppWithProvider({status: 'Rejected'});
  const mediaStore = installFakeMediaStore(app, app.provider.userId);
  await openDashboard(app);
  await pressControl('Camera');
  await screen.findByText('Uploaded');
  return {...app, mediaStore};
}

describe('status', () => {
  it('returns to review after a Rejected provider sends a new document', async () => {
    await launchWithNewDocument();

    await pressControl('Send for review');

    expect(await screen.findByText('We are checking your document')).toBeOnTheScreen();
  });

  it('does not send the previous document after its replacement fails to upload', async () => {
    const {mediaStore} = await launchWithNewDocument();
    mediaStore.errorCode = 'uploadFailed';

    await pressControl('Camera');

    await screen.findByText('Upload failed — tap to retry');
    expect(screen.getByRole('button', {name: 'Send for review'})).toBeDisabled();
  });

  it('removes a document that the server no longer accepts', async () => {
    await launchWithNewDocument();
    refuseNextRequest('submitIdentityDocument', {code: 'invalidFileKey'});

    await pressControl('Send for review');

    await screen.findByText('A photo is no longer available. Add it again.');
    expect(screen.queryByText('Uploaded')).not.toBeOnTheScreen();
  });

  it('deletes a submitted document from the phone without a response', async () => {
    await launchWithNewDocument();
    dropNextResponse('submitIdentityDocument');

    await pressControl('Send for review');

    await screen.findByText('We are checking your document');
    await waitFor(() => expect(useFormImageStore.getState().images).toEqual([]));
  });

  it('deletes the wizard draft of a registration that had no response', async () => {
    const app = await createAppWithProvider({status: 'PendingVerification'});
    updateProviderDraft({step: 'summary', values: {identityFileKey: 'identity/card'}});

    await openDashboard(app);

    await waitFor(() => expect(useProviderDraftStore.getState().values).toBeNull());
  });

  it('shows an admin decision without a refresh', async () => {
    const app = await launchOnDashboard();

    await app.backend.callAsAdmin('suspendProvider', {providerId: PROVIDER_ID, reason: 'Fraud'});

    expect(await screen.findByText('Your page is suspended')).toBeOnTheScreen();
  });

  it.each([
    ['Pending', 'Your new name, photo or number is under review.'],
    ['Rejected', 'Your new name, photo or number was not approved.'],
  ])('reports a profile change that is %s', async (status, expectedText) => {
    const app = await launchOnDashboard();

    await app.backend.mergeDocument(`profileChanges/${PROVIDER_ID}`, {status});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a rejected license and counts it in the menu', async () => {
    const app = await createAppWithProvider({
      licenses: [{id: 'license-1', title: 'Trade license', status: 'Approved'}],
    });
    await app.backend.mergeDocument('licenses/license-2', {
      userId: app.provider.userId,
      title: 'Gas permit',
      status: 'Rejected',
      createdAt: 1,
    });

    await openDashboard(app);

    expect(
      await screen.findByText('Your license “Gas permit” was not approved.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 confirmed, 1 not approved')).toBeOnTheScreen();
  });

  it('opens from the cache offline after a restart', async () => {
    const app = await launchOnDashboard();

    await app.restartApp({isOnline: false});

    expect(await screen.findByText('Your page is live in Tehran')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline\. Last updated/)).toBeOnTheScreen();
  });
});

describe('statistics', () => {
  it('sums the calls of the last 30 days only', async () => {
    const app = await launchOnDashboard();

    await app.backend.mergeDocument(`callStatistics/${PROVIDER_ID}`, {
      callerCountsByDay: {
        [getTehranDayKey(Date.now() - 2 * DAY_MS)]: 3,
        [getTehranDayKey(Date.now() - 20 * DAY_MS)]: 4,
        [getTehranDayKey(Date.now() - 40 * DAY_MS)]: 5,
      },
    });

    expect(await screen.findByLabelText('7 calls in 30 days')).toBeOnTheScreen();
  });

  it('shows a newcomer the checklist and Share instead of zeros', async () => {
    await launchOnDashboard({doneFollowUpCount: 0, reviewCount: 0});

    expect(await screen.findByText('Complete your page')).toBeOnTheScreen();
    expect(screen.getByText('Spread the word')).toBeOnTheScreen();
    expect(screen.queryByText(/calls in/i)).toBeNull();
  });
});

it('shows a new request without a refresh', async () => {
  const app = await launchOnDashboard();
  const fields = {
    providerId: PROVIDER_ID,
    providerUserId: app.provider.userId,
    scheduledAt: Date.now() + DAY_MS,
  };

  await app.backend.insertDocuments('followUps', [createFollowUpFixture(fields, Date.now())]);

  expect(await screen.findByText('Fix the kitchen faucet')).toBeOnTheScreen();
});

describe('away switch', () => {
  it('marks the provider as away and keeps the working hours', async () => {
    const app = await launchOnDashboard({workingHours: ROUND_THE_CLOCK});

    await pressControl(/^I am away/, 'switch');

    expect(await screen.findByText('Away for now')).toBeOnTheScreen();
    expect(await app.backend.readCollection('providers')).toMatchObject([
      {isAway: true, workingHours: ROUND_THE_CLOCK},
    ]);
  });
});

describe('checklist', () => {
  it('counts the finished steps', async () => {
    await launchOnDashboard({workingHours: ROUND_THE_CLOCK});

    expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
  });

  it.each(['description', 'photo'])('does not count a %s that an admin removed', async kind => {
    const app = await createAppWithProvider();
    await app.backend.callAsAdmin('removeContent', {kind, id: PROVIDER_ID});

    await openDashboard(app);

    expect(await screen.findByText(/^\d of 5$/)).toHaveTextContent('1 of 5');
  });

  it('opens the screen of a step', async () => {
    await launchOnDashboard();

    await pressControl('Set your working hours');

    expect(await screen.findByText(/^Your week/)).toBeOnTheScreen();
  });

  it('is hidden when every step is done', async () => {
    const app = await createAppWithProvider({
      workingHours: ROUND_THE_CLOCK,
      licenses: [{id: 'license-1', title: 'Trade license', status: 'Pending'}],
    });
    await app.backend.insertDocuments('portfolio', createPortfolioFixtures(PROVIDER_ID, 1));

    await openDashboard(app);
    await screen.findByText('1 of 30 photos');

    expect(screen.queryByText('Complete your page')).not.toBeOnTheScreen();
  });
});

describe('own page', () => {
  it('opens from the menu', async () => {
    await launchOnDashboard();

    await pressControl('View my page');

    expect(await screen.findByText(/^I have installed faucets/)).toBeOnTheScreen();
  });

  it('is shared with its link', async () => {
    const app = await launchOnDashboard();

    await pressControl('Share my page');

    expect(app.device.getState().sharedTexts).toEqual([
      expect.stringContaining('/pages/provider/provider-1'),
    ]);
  });

  it('cannot be shared before verification', async () => {
    await launchOnDashboard({status: 'PendingVerification'});

    expect(screen.queryByText('Share my page')).not.toBeOnTheScreen();
  });
});
