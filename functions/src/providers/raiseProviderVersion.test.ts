import {insertAdminCaller} from '../../../test/support/insertFixtures';
import {uploadImage} from '../../../test/support/providerFixtures';
import {
  OWNER_CALLER,
  PROVIDER_ID,
  callSubmitReview,
  createReviewContext,
  insertAuthor,
  submitReviewAsNewAuthor,
} from '../../../test/support/reviews';
import {CALLABLES} from '../registry';

let context;
let author;
let reviewId;

async function addPortfolioItem(id: string) {
  const imageKey = await uploadImage(context, OWNER_CALLER, 'portfolio');
  await CALLABLES.addPortfolioItem(context, OWNER_CALLER, {id, imageKey, caption: ''});
}

async function readVersion() {
  return (await context.collections.providers.doc(PROVIDER_ID).get()).data().version;
}

beforeEach(async () => {
  context = await createReviewContext();
  author = await insertAuthor(context);
  reviewId = (await callSubmitReview(context, author)).id;
  await addPortfolioItem('item-1');
});

it.each([
  ['a new review', () => submitReviewAsNewAuthor(context)],
  ['an edited review', () => callSubmitReview(context, author, {text: 'Arrived an hour late.'})],
  [
    'a hidden review',
    async () =>
      CALLABLES.setReviewHidden(context, await insertAdminCaller(context), {
        reviewId,
        hidden: true,
      }),
  ],
  ['a reply', () => CALLABLES.replyToReview(context, OWNER_CALLER, {reviewId, reply: 'Thanks'})],
  ['a renamed author', () => CALLABLES.updateDisplayName(context, author, {displayName: 'Nima'})],
  ['a deleted author', () => CALLABLES.deleteAccount(context, author, {})],
  ['a new photo', () => addPortfolioItem('item-2')],
  [
    'a new caption',
    () => CALLABLES.updatePortfolioCaption(context, OWNER_CALLER, {id: 'item-1', caption: 'Sink'}),
  ],
  ['a new photo order', () => CALLABLES.reorderPortfolio(context, OWNER_CALLER, {ids: ['item-1']})],
  ['a deleted photo', () => CALLABLES.deletePortfolioItem(context, OWNER_CALLER, {id: 'item-1'})],
])('raises the version after %s', async (_description, applyChange) => {
  const previousVersion = await readVersion();

  await applyChange();

  expect(await readVersion()).toBeGreaterThan(previousVersion);
});
