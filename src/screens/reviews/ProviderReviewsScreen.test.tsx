import {fireEvent, screen} from '@testing-library/react-native';
import {launchOnDashboard} from '../../../test/app/dashboard';
import {PROVIDER_ID} from '../../../test/app/directory';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createReviewFixture} from '../../../test/support/fixtures';
import {ReplySheet} from './ReplySheet';

async function launchOnReviews(reviews = [{id: 'review-1'}]) {
  const app = await launchOnDashboard();
  await app.backend.insertDocuments(
    'reviews',
    reviews.map(fields => createReviewFixture({...fields, providerId: PROVIDER_ID})),
  );
  await pressControl(/^Reviews/);
  return app;
}

function renderReplySheet({reply = null} = {}) {
  renderComponent(
    <ReplySheet
      review={createReviewFixture({reply})}
      onDirtyChange={jest.fn()}
      onClose={jest.fn()}
    />,
  );
}

async function typeReply(text) {
  await pressControl(/^(Reply|Edit reply)$/);
  await fillField('Your reply', text);
}

it('suggests sharing the page when there are no reviews', async () => {
  await launchOnReviews([]);

  expect(await screen.findByText(/^After a job, send the customer your page/)).toBeOnTheScreen();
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

it('starts an edit from the saved reply', async () => {
  renderReplySheet({reply: 'Thanks'});

  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue('Thanks');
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

it('rejects a blank reply', async () => {
  renderReplySheet();
  await fillField('Your reply', '  ');

  await pressControl('Post reply');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

it('keeps the text when the server refuses the reply', async () => {
  const app = await launchOnReviews();
  await typeReply('Thank you, Sara');
  await app.backend.mergeDocument('reviews/review-1', {providerId: 'provider-2'});

  await pressControl('Post reply');

  expect(await screen.findByText('Your account cannot do this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thank you, Sara');
});

it('asks before leaving with a draft', async () => {
  await launchOnReviews();
  await typeReply('Thank you, Sara');
  await pressControl('Close');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before a link to the dashboard discards a typed reply', async () => {
  const app = await launchOnReviews();
  await typeReply('Thank you');

  await app.updateDevice({pendingLinkUrl: 'havali://dashboard'});

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
