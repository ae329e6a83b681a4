import {
  AppError,
  MAX_PORTFOLIO_ITEM_COUNT,
  PREVIEW_PHOTO_COUNT,
  type PortfolioItem,
  type ProviderProfile,
} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import type {Context} from '../core/context';
import {saveProvider} from '../listings/saveProvider';
import {attachUpload, releaseUpload, requirePendingUpload} from '../media/uploads';
import {readOwnDocument, runProviderTransaction} from './ownership';
import {raiseProviderVersion} from './raiseProviderVersion';

export async function readPortfolio(
  context: Context,
  transaction: Transaction,
  providerId: string,
): Promise<PortfolioItem[]> {
  const items = await transaction.get(
    context.collections.portfolio.where('providerId', '==', providerId).orderBy('order'),
  );
  return items.docs.map(item => item.data());
}

/**
 * Updates `portfolioCount` and `previewImageKeys` of the provider and its listings. `items` is the whole new
 * portfolio, in order. It reads and then writes, like `saveProvider`.
 */
export async function savePortfolioSummary(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  items: PortfolioItem[],
): Promise<void> {
  await saveProvider(context, transaction, provider, {
    ...provider,
    portfolioCount: items.length,
    previewImageKeys: items.slice(0, PREVIEW_PHOTO_COUNT).map(({imageKey}) => imageKey),
  });
  raiseProviderVersion(context, transaction, provider.id);
}

/** Idempotent on `id`. The transaction locks the counted items, so concurrent calls serialize. */
export const addPortfolioItem = defineUserCallable(
  'addPortfolioItem',
  (context, user, {id, imageKey, caption}) =>
    runProviderTransaction(context, user, async (transaction, provider) => {
      const reference = context.collections.portfolio.doc(id);
      if (await readOwnDocument(transaction, provider, reference)) {
        return;
      }
      const items = await readPortfolio(context, transaction, provider.id);
      if (items.length >= MAX_PORTFOLIO_ITEM_COUNT) {
        throw new AppError(
          'portfolioFull',
          `A portfolio holds at most ${MAX_PORTFOLIO_ITEM_COUNT} items`,
        );
      }
      await requirePendingUpload(context, transaction, {
        userId: user.id,
        kind: 'portfolio',
        fileKey: imageKey,
      });

      const order = (items.at(-1)?.order ?? -1) + 1;
      const item = {id, providerId: provider.id, imageKey, caption, order};
      await savePortfolioSummary(context, transaction, provider, [...items, item]);
      transaction.create(reference, item);
      await attachUpload(context, transaction, imageKey);
    }),
);

export const updatePortfolioCaption = defineUserCallable(
  'updatePortfolioCaption',
  (context, user, {id, caption}) =>
    runProviderTransaction(context, user, async (transaction, provider) => {
      const reference = context.collections.portfolio.doc(id);
      if (!(await readOwnDocument(transaction, provider, reference))) {
        throw new AppError('notFound', `Portfolio item ${id} does not exist`);
      }
      transaction.update(reference, {caption});
      raiseProviderVersion(context, transaction, provider.id);
    }),
);

/** Tolerates a concurrent addition or deletion: omitted items go last, and unknown ids are ignored. */
export const reorderPortfolio = defineUserCallable('reorderPortfolio', (context, user, {ids}) =>
  runProviderTransaction(context, user, async (transaction, provider) => {
    const items = await readPortfolio(context, transaction, provider.id);
    const orderedItems = [
      ...ids.flatMap(id => items.find(item => item.id === id) ?? []),
      ...items.filter(({id}) => !ids.includes(id)),
    ];
    await savePortfolioSummary(context, transaction, provider, orderedItems);
    for (const [order, {id}] of orderedItems.entries()) {
      transaction.update(context.collections.portfolio.doc(id), {order});
    }
  }),
);

/** It reads and then writes, like `saveProvider`. */
export async function removePortfolioItem(
  context: Context,
  transaction: Transaction,
  provider: ProviderProfile,
  {id, imageKey}: PortfolioItem,
): Promise<void> {
  const items = await readPortfolio(context, transaction, provider.id);
  const otherItems = items.filter(item => item.id !== id);
  await savePortfolioSummary(context, transaction, provider, otherItems);
  transaction.delete(context.collections.portfolio.doc(id));
  releaseUpload(context, transaction, provider.userId, imageKey);
}

/** Succeeds when the item does not exist. */
export const deletePortfolioItem = defineUserCallable(
  'deletePortfolioItem',
  (context, user, {id}) =>
    runProviderTransaction(context, user, async (transaction, provider) => {
      const reference = context.collections.portfolio.doc(id);
      const item = await readOwnDocument(transaction, provider, reference);
      if (item) {
        await removePortfolioItem(context, transaction, provider, item);
      }
    }),
);
