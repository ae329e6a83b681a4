import {requestFollowUp} from '../../../test/support/populatedAccount';
import {
  OWNER_CALLER,
  callSubmitReview,
  createReviewContext,
  insertAuthor,
} from '../../../test/support/reviews';
import {readDocuments} from '../../../test/support/testContext';
import {blockCustomer, getBlocks} from '../moderation/blocks';
import {updateDisplayName} from './updateDisplayName';

const INPUT = {displayName: 'Sara Kamali'};

let context;
let customer;

beforeEach(async () => {
  context = await createReviewContext();
  customer = await insertAuthor(context, {displayName: 'Sara Moradi'});
});

it('renames the author of a review', async () => {
  await callSubmitReview(context, customer);

  await updateDisplayName(context, customer, INPUT);

  expect(await readDocuments(context.collections.reviews)).toMatchObject([
    {authorName: 'Sara Kamali', isEdited: false},
  ]);
});

it('renames the customer of an open follow-up', async () => {
  await requestFollowUp(context, customer);

  await updateDisplayName(context, customer, INPUT);

  expect(await readDocuments(context.collections.followUps)).toMatchObject([
    {customerName: 'Sara Kamali', revision: 1},
  ]);
});

it('renames a blocked customer', async () => {
  await blockCustomer(context, OWNER_CALLER, {
    followUpId: await requestFollowUp(context, customer),
  });

  await updateDisplayName(context, customer, INPUT);

  expect(await readDocuments(getBlocks(context))).toMatchObject([{customerName: 'Sara Kamali'}]);
});

it('leaves the reviews of other users unchanged', async () => {
  await callSubmitReview(context, await insertAuthor(context, {displayName: 'Nima Karimi'}));

  await updateDisplayName(context, customer, INPUT);

  expect(await readDocuments(context.collections.reviews)).toMatchObject([
    {authorName: 'Nima Karimi'},
  ]);
});
