import {decodeListingShard} from '@havali/domain';
import {setUpProvider, uploadImage} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {getShards} from '../listings/shards';
import {addPortfolioItem, deletePortfolioItem, reorderPortfolio} from './portfolio';

/** A carpenter with the portfolio items a, b, c and d. */
async function setUpPortfolio() {
  const {context, caller} = await setUpProvider({
    categoryIds: ['cabinet-making'],
    groupIds: ['carpentry'],
  });
  const idsByImageKey = new Map();
  for (const id of ['a', 'b', 'c', 'd']) {
    const imageKey = await uploadImage(context, caller, 'portfolio');
    idsByImageKey.set(imageKey, id);
    await addPortfolioItem(context, caller, {id, imageKey, caption: ''});
  }

  async function readListedItemIds() {
    const [{rowsJson}] = await readDocuments(getShards(context));
    return decodeListingShard(rowsJson, 'tehran')[0].workPhotoKeys.map(key =>
      idsByImageKey.get(key),
    );
  }

  return {context, caller, readListedItemIds};
}

it('lists the first three portfolio photos', async () => {
  const {readListedItemIds} = await setUpPortfolio();

  expect(await readListedItemIds()).toEqual(['a', 'b', 'c']);
});

it('lists the photos in their new order', async () => {
  const {context, caller, readListedItemIds} = await setUpPortfolio();

  await reorderPortfolio(context, caller, {ids: ['d', 'c', 'b', 'a']});

  expect(await readListedItemIds()).toEqual(['d', 'c', 'b']);
});

it('replaces a deleted photo with the next one', async () => {
  const {context, caller, readListedItemIds} = await setUpPortfolio();

  await deletePortfolioItem(context, caller, {id: 'b'});

  expect(await readListedItemIds()).toEqual(['a', 'c', 'd']);
});
