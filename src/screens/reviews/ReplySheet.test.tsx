import {AppError} from '@havali/domain';
import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../test/app/renderComponent';
import {fillField, pressControl} from '../../../test/app/testApp';
import {createReviewFixture} from '../../../test/support/fixtures';
import {useDisclosure} from '../../hooks/useDisclosure';
import {ReceivedReviewCard} from './ReceivedReviewCard';
import {ReplySheet} from './ReplySheet';

function ReviewWithSheet({review}) {
  const sheet = useDisclosure();
  return (
    <>
      <ReceivedReviewCard review={review} onReply={sheet.onOpen} />
      {sheet.isOpen && <ReplySheet review={review} onClose={sheet.onClose} />}
    </>
  );
}

async function openSheet({reply = null, replyToReview = () => null} = {}) {
  renderComponent(<ReviewWithSheet review={createReviewFixture({reply})} />, {
    callables: {replyToReview},
  });
  await pressControl(/^(Reply|Edit reply)$/);
}

it('starts an edit from the saved reply', async () => {
  await openSheet({reply: 'Thanks'});

  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue('Thanks');
});

it('rejects a blank reply', async () => {
  await openSheet();
  await fillField('Your reply', '  ');

  await pressControl('Post reply');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

it('keeps the text when the server refuses the reply', async () => {
  await openSheet({replyToReview: () => Promise.reject(new AppError('notFound', 'Hidden'))});
  await fillField('Your reply', 'Thank you, Sara');

  await pressControl('Post reply');

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thank you, Sara');
});

it('leaves no draft when the text is changed back to the saved reply', async () => {
  await openSheet({reply: 'Thanks'});
  await fillField('Your reply', 'Thank you, Sara');
  await fillField('Your reply', 'Thanks');

  await pressControl('Close');

  expect(screen.getByRole('button', {name: 'Edit reply'})).toBeOnTheScreen();
});

it('leaves no draft after the reply is posted', async () => {
  await openSheet();
  await fillField('Your reply', 'Thank you, Sara');

  await pressControl('Post reply');

  await screen.findByText('Your reply is saved');
  expect(screen.queryByRole('button', {name: 'Continue draft'})).toBeNull();
});

it('returns to the saved reply when the draft is discarded', async () => {
  await openSheet({reply: 'Thanks'});
  await fillField('Your reply', 'Thank you, Sara');
  await pressControl('Close');
  await pressControl('Continue draft');

  await pressControl('Discard draft');

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thanks');
});

it('ignores typing while the reply is being posted', async () => {
  await openSheet({reply: 'Thanks', replyToReview: () => new Promise(() => {})});
  await pressControl('Post reply');
  await screen.findByRole('button', {name: 'Post reply', busy: true});

  await fillField('Your reply', 'Thank you, Sara');

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thanks');
});
