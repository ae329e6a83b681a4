import {screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {createReviewFixture} from '../../../test/support/fixtures';
import {ReviewCard} from './ReviewCard';

function renderReview(text: string) {
  renderComponent(<ReviewCard review={createReviewFixture({text})} />);
}

it.each([
  [{authorId: null, authorName: null}, 'Former user'],
  [{hasDoneFollowUp: true}, 'Job done through Havali'],
  [{isEdited: true}, /\(edited\)$/],
  [{reply: 'Thank you'}, 'Thank you'],
  [{reply: 'Thank you', isReplyOutdated: true}, 'Written before the review was edited'],
])('renders a review with %j as %s', (fields, expectedText) => {
  renderComponent(<ReviewCard review={createReviewFixture(fields)} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('collapses the blank lines of a stored review', () => {
  renderReview(`Bad${'\n'.repeat(900)}work`);

  expect(screen.getByText(/^Bad/).props.children).toBe('Bad\n\nwork');
});

it.each([
  ['many lines', 'Bad\n'.repeat(50)],
  ['one long paragraph', 'Bad work. '.repeat(90)],
])('truncates a review of %s', (_description, text) => {
  renderReview(text);

  expect(screen.getByText(/^Bad/)).toHaveProp('numberOfLines', 6);
});

it('shows the whole review after More', async () => {
  renderReview('Bad\n'.repeat(50));

  await userEvent.press(screen.getByText('More'));

  expect(screen.getByText(/^Bad/).props.numberOfLines).toBeUndefined();
});

it('does not offer More for a short review', () => {
  renderReview('Arrived on time.');

  expect(screen.queryByText('More')).toBeNull();
});

it('isolates a phone number in Persian text as left to right', () => {
  renderReview('تلفن 0912 345 6789');

  expect(screen.getByText(/^تلفن/).props.children).toBe('تلفن \u20660912\u00a0345\u00a06789\u2069');
});

it('isolates an English line below a Persian one', () => {
  renderReview('عالی بود\nGood work.');

  expect(screen.getByText(/^عالی/).props.children).toBe('عالی بود\n\u2066Good work.\u2069');
});
