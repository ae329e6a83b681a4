import {
  listRetainedFileKeys,
  setUpProvider,
  uploadImage,
} from '../../../test/support/providerFixtures';
import {readDocuments} from '../../../test/support/testContext';
import {
  addPortfolioItem,
  deletePortfolioItem,
  reorderPortfolio,
  updatePortfolioCaption,
} from './portfolio';

/** Inserts the items `i0`, `i1` and so on. */
async function setUpPortfolio(itemCount, providerId = 'p1') {
  const {context, caller} = await setUpProvider();
  const batch = context.firestore.batch();
  for (let order = 0; order < itemCount; order++) {
    const id = `i${order}`;
    batch.set(context.collections.portfolio.doc(id), {
      id,
      providerId,
      imageKey: `portfolio/${id}`,
      caption: '',
      order,
    });
  }
  await batch.commit();
  return {context, caller};
}

async function prepareItem(context, caller, id = 'new') {
  return {
    id,
    imageKey: await uploadImage(context, caller, 'portfolio'),
    caption: 'A kitchen faucet',
  };
}

async function readItemIds(context) {
  return (await readDocuments(context.collections.portfolio.orderBy('order'))).map(({id}) => id);
}

describe('addPortfolioItem', () => {
  it('appends after the last item when an earlier one was deleted', async () => {
    const {context, caller} = await setUpPortfolio(2);
    await deletePortfolioItem(context, caller, {id: 'i0'});

    await addPortfolioItem(context, caller, await prepareItem(context, caller, 'added'));

    expect(await readItemIds(context)).toEqual(['i1', 'added']);
  });

  it('accepts a retry of the 30th item', async () => {
    const {context, caller} = await setUpPortfolio(29);
    const item = await prepareItem(context, caller);
    await addPortfolioItem(context, caller, item);

    await addPortfolioItem(context, caller, item);

    expect(await readItemIds(context)).toHaveLength(30);
  });

  it('rejects a 31st item', async () => {
    const {context, caller} = await setUpPortfolio(30);
    const item = await prepareItem(context, caller);

    await expect(addPortfolioItem(context, caller, item)).rejects.toMatchObject({
      code: 'portfolioFull',
    });
  });

  it('stops concurrent additions at 30 items', async () => {
    const {context, caller} = await setUpPortfolio(28);
    const items = await Promise.all(
      ['a', 'b', 'c', 'd'].map(id => prepareItem(context, caller, id)),
    );

    const results = await Promise.allSettled(
      items.map(item => addPortfolioItem(context, caller, item)),
    );

    expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual([
      'portfolioFull',
      'portfolioFull',
    ]);
    expect(await readItemIds(context)).toHaveLength(30);
  });

  it('rejects an imageKey that another item uses', async () => {
    const {context, caller} = await setUpPortfolio(0);
    const item = await prepareItem(context, caller);
    await addPortfolioItem(context, caller, item);

    await expect(addPortfolioItem(context, caller, {...item, id: 'copy'})).rejects.toMatchObject({
      code: 'invalidFileKey',
    });
  });
});

describe('updatePortfolioCaption', () => {
  it('stores the caption as typed, trimmed', async () => {
    const {context, caller} = await setUpPortfolio(1);

    await updatePortfolioCaption(context, caller, {id: 'i0', caption: ' لوله‌کشی <b> '});

    expect(await readDocuments(context.collections.portfolio)).toMatchObject([
      {caption: 'لوله‌کشی <b>'},
    ]);
  });

  it('rejects an unknown id', async () => {
    const {context, caller} = await setUpPortfolio(0);

    await expect(
      updatePortfolioCaption(context, caller, {id: 'i0', caption: ''}),
    ).rejects.toMatchObject({code: 'notFound'});
  });
});

describe('reorderPortfolio', () => {
  it.each([
    ['applies a complete order', ['i2', 'i0', 'i1'], ['i2', 'i0', 'i1']],
    ['puts omitted items last', ['i1'], ['i1', 'i0', 'i2']],
    ['ignores a deleted item', ['i2', 'deleted', 'i1', 'i0'], ['i2', 'i1', 'i0']],
  ])('%s', async (_title, ids, expectedIds) => {
    const {context, caller} = await setUpPortfolio(3);

    await reorderPortfolio(context, caller, {ids});

    expect(await readItemIds(context)).toEqual(expectedIds);
  });

  it("ignores another provider's items", async () => {
    const {context, caller} = await setUpPortfolio(2, 'p2');

    await reorderPortfolio(context, caller, {ids: ['i1', 'i0']});

    expect(await readItemIds(context)).toEqual(['i0', 'i1']);
  });
});

describe('deletePortfolioItem', () => {
  it('releases the image', async () => {
    const {context, caller} = await setUpPortfolio(0);
    await addPortfolioItem(context, caller, await prepareItem(context, caller));

    await deletePortfolioItem(context, caller, {id: 'new'});

    expect(await listRetainedFileKeys(context)).toEqual(['profile/fixture']);
  });
});

describe('portfolio ownership', () => {
  it.each(Object.entries({addPortfolioItem, updatePortfolioCaption, deletePortfolioItem}))(
    "%s rejects the id of another provider's item",
    async (_name, runCallable) => {
      const {context, caller} = await setUpPortfolio(1, 'p2');
      const item = await prepareItem(context, caller, 'i0');

      await expect(runCallable(context, caller, item)).rejects.toMatchObject({code: 'forbidden'});
    },
  );
});
