import {listImageKeys, summarizeRatings} from '@havali/domain';
import {getAuditLog} from '../../functions/src/core/auditLog';
import {CALLABLES} from '../../functions/src/registry';
import {createAdminRunner} from '../../test/support/adminCommands';
import {createReviewFixture} from '../../test/support/fixtures';
import {insertUser} from '../../test/support/insertFixtures';
import {
  readProvider,
  setUpProvider,
  submitLicense,
  uploadImage,
} from '../../test/support/providerFixtures';
import {readDocuments} from '../../test/support/testContext';

const MESSAGE = 'It showed a private number.';

let context;
let runAsAdmin;

beforeEach(async () => {
  const setup = await setUpProvider({
    userId: 'owner',
    description: 'Call my cousin',
    ...summarizeRatings([1, 0, 0, 0, 1]),
  });
  context = setup.context;
  const imageKey = await uploadImage(context, setup.caller, 'portfolio');
  await CALLABLES.addPortfolioItem(context, setup.caller, {
    id: 'i1',
    imageKey,
    caption: 'Her kitchen',
  });
  await submitLicense(context, setup.caller, 'l1');
  await insertUser(context, {id: 'reviewer'});
  await context.collections.reviews.doc('r1').set(
    createReviewFixture({
      id: 'r1',
      providerId: 'p1',
      authorId: 'reviewer',
      rating: 1,
      text: 'He never came.',
      reply: 'Her number is 0935',
    }),
  );
  runAsAdmin = await createAdminRunner(context);
});

async function listContentLines() {
  return (await runAsAdmin('list-content', 'p1')).map(cells => cells.join(' '));
}

it.each([
  ['name', 'p1', ['name p1 Reza Ahmadi']],
  ['photo', 'p1', ['photo p1 fake://profile/fixture?signed']],
  ['description', 'p1', ['description p1 Call my cousin']],
  ['license', 'l1', ['license l1 Gas fitting']],
  ['portfolioPhoto', 'i1', [expect.stringMatching(/^portfolioPhoto i1/), 'caption i1 Her kitchen']],
  ['caption', 'i1', ['caption i1 Her kitchen']],
  ['reviewText', 'r1', ['reviewText r1 He never came.']],
  ['reviewerName', 'r1', ['reviewerName r1 Sara Moradi']],
  ['reply', 'r1', ['reply r1 Her number is 0935']],
])('remove %s removes nothing else', async (kind, id, expectedRemovedLines) => {
  const previousLines = await listContentLines();

  await runAsAdmin('remove', kind, id, MESSAGE);

  const lines = await listContentLines();
  expect(previousLines.filter(line => !lines.includes(line))).toEqual(expectedRemovedLines);
});

it.each(['reply', 'reviewText'])('remove %s keeps the rating', async kind => {
  await runAsAdmin('remove', kind, 'r1', MESSAGE);

  expect(await readProvider(context)).toMatchObject({ratingAvg: 3, reviewCount: 2});
});

it.each([
  ['reply', 'r1'],
  ['caption', 'i1'],
])('remove %s makes phones download the page again', async (kind, id) => {
  const {version} = await readProvider(context);

  await runAsAdmin('remove', kind, id, MESSAGE);

  expect((await readProvider(context)).version).toBe(version + 1);
});

it('replaces a removed photo in the public bucket at once', async () => {
  context.objectStorage.publicKeys.add('profile/fixture');

  await runAsAdmin('remove', 'photo', 'p1', MESSAGE);

  const publicKeys = [...context.objectStorage.publicKeys].filter(key =>
    key.startsWith('profile/'),
  );
  expect(publicKeys).toEqual(listImageKeys((await readProvider(context)).photoKey));
});

it('audits a removal', async () => {
  await runAsAdmin('remove', 'reply', 'r1', MESSAGE);

  expect(
    await readDocuments(getAuditLog(context).where('action', '==', 'removeContent')),
  ).toMatchObject([
    {adminId: 'operator', subjectUserId: 'owner', details: {kind: 'reply', id: 'r1'}},
  ]);
});

it.each([
  ['reply', 'owner'],
  ['reviewText', 'reviewer'],
])('remove %s sends the message to the %s', async (kind, userId) => {
  await runAsAdmin('remove', kind, 'r1', MESSAGE);

  expect(await readDocuments(context.collections.supportMessages)).toMatchObject([
    {userId, text: MESSAGE},
  ]);
});
