import {createProviderLink} from '@havali/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {launchOnDashboard} from '../../../test/app/dashboard';
import {PROVIDER_ID, createAppWithProvider, openProviderPage} from '../../../test/app/directory';
import {dropNextResponse} from '../../../test/app/interceptRequest';
import {serializePhoneStorage} from '../../../test/app/phoneStorage';
import {
  expectStoredDocuments,
  fillField,
  getRunningSync,
  pressControl,
} from '../../../test/app/testApp';
import {createReviewFixture} from '../../../test/support/fixtures';
import {endSession} from '../../sync/account/session';

const CUSTOMER_ID = 'customer-1';
const TYPED_TEXT = 'The faucet leaks again.';

async function launchAsCustomer() {
  const app = await createAppWithProvider();
  await app.backend.insertUser({id: CUSTOMER_ID});
  await app.backend.insertDocuments('contactEvents', [
    {id: 'call-1', customerId: CUSTOMER_ID, providerId: PROVIDER_ID},
  ]);
  await app.backend.insertDocuments('reviews', [createReviewFixture({providerId: PROVIDER_ID})]);
  await app.launchSignedIn(CUSTOMER_ID);
  await openProviderPage(app);
  return app;
}

function restartOnProviderPage(app) {
  return app.restartApp({pendingLinkUrl: createProviderLink(PROVIDER_ID)});
}

it.each([
  ['Write review', 'Your review'],
  ['Report this review', 'Details (optional)'],
])('"%s" has its typed text after a restart', async (buttonName, fieldLabel) => {
  const app = await launchAsCustomer();
  await pressControl(buttonName);
  await fillField(fieldLabel, TYPED_TEXT);

  await restartOnProviderPage(app);

  await pressControl(buttonName);
  expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue(TYPED_TEXT);
});

it('a reply has its typed text after a restart', async () => {
  const app = await launchOnDashboard();
  await app.backend.insertDocuments('reviews', [createReviewFixture({providerId: PROVIDER_ID})]);
  await pressControl(/^Reviews/);
  await pressControl('Reply');
  await fillField('Your reply', TYPED_TEXT);

  await app.restartApp({pendingLinkUrl: 'havali://dashboard'});

  await pressControl(/^Reviews/);
  await pressControl('Continue draft');
  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue(TYPED_TEXT);
});

it('a review that was stored without a response is not restored as a draft', async () => {
  const app = await launchAsCustomer();
  await pressControl('Write review');
  await pressControl('2 stars, Poor', 'radio');
  await fillField('Your review', `${TYPED_TEXT} `);
  dropNextResponse('submitReview');
  await pressControl('Post review');
  await expectStoredDocuments(app, 'reviewAuthorships', [{providerId: PROVIDER_ID}]);

  await restartOnProviderPage(app);

  await pressControl('Write review');
  expect(await screen.findByLabelText('Your review')).toHaveDisplayValue(TYPED_TEXT);
  expect(screen.queryByRole('button', {name: 'Discard draft'})).toBeNull();
});

it('sign-out erases a draft', async () => {
  await launchAsCustomer();
  await pressControl('Write review');
  await fillField('Your review', TYPED_TEXT);
  await waitFor(async () => expect(await serializePhoneStorage()).toContain(TYPED_TEXT));

  await endSession(getRunningSync(), CUSTOMER_ID);

  await waitFor(async () => expect(await serializePhoneStorage()).not.toContain(TYPED_TEXT));
});
