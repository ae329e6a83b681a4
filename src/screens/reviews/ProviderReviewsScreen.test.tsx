import {fireEvent, screen} from '@testing-library/react-native';
import {launchOnDashboard} from '../../../test/app/dashboard';
import {PROVIDER_ID} from '../../../test/app/directory';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {
  createProviderFixture,
  createReviewFixture,
  createUserFixture,
} from '../../../test/support/fixtures';
import {ReceivedReviewList} from './ReceivedReviewList';

async function launchOnReviews(reviews = [{id: 'review-1'}]) {
  const app = await launchOnDashboard();
  await app.backend.insertDocuments(
    'reviews',
    reviews.map(fields => createReviewFixture({...fields, providerId: PROVIDER_ID})),
  );
  await pressControl(/^Reviews/);
  return app;
}

async function typeReply(text) {
  await pressControl(/^(Reply|Edit reply)$/);
  await fillField('Your reply', text);
}

it.each([
  ['Verified', /^After a job, send the customer your page/],
  ['PendingVerification', /only while your page is live/],
])('for a %s provider without reviews says %s', async (status, expectedMessage) => {
  const provider = createProviderFixture({id: PROVIDER_ID, status});
  const {sync} = renderComponent(<ReceivedReviewList provider={provider} />, {
    user: createUserFixture({providerId: PROVIDER_ID}),
  });

  sync.queryClient.setQueriesData({queryKey: ['ownReviews']}, []);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('loads older reviews at the end of the list', async () => {
  await launchOnReviews(
    Array.from({length: 11}, (_, index) => ({text: `Review ${index}`, createdAt: index + 1})),
  );

  fireEvent(await screen.findByText('Review 10'), 'endReached');

  expect(await screen.findByText('Review 0')).toBeOnTheScreen();
});

it.each([null, 'Thanks'])('replaces the reply %j with the posted one', async reply => {
  await launchOnReviews([{reply}]);
  await typeReply('Thank you, Sara');

  await pressControl('Post reply');

  expect(await screen.findByText('Thank you, Sara')).toBeOnTheScreen();
});

it('deletes a reply after confirmation', async () => {
  await launchOnReviews([{reply: 'Thanks, all true'}]);
  await pressControl('Delete reply');

  await pressControl('Yes, delete it');

  await screen.findByRole('button', {name: 'Reply'});
  expect(screen.queryByText('Thanks, all true')).toBeNull();
});

it('marks a reply whose review was edited while it was being typed', async () => {
  const app = await launchOnReviews();
  await typeReply('Thanks, all true');
  await app.backend.mergeDocument('reviews/review-1', {text: 'It leaks again.', editedAt: 5});

  await pressControl('Post reply');

  expect(await screen.findByText('Written before the review was edited')).toBeOnTheScreen();
});
