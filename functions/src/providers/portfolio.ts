import {AppError, MAX_PORTFOLIO_ITEM_COUNT, type PortfolioItem} from '@havali/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {defineUserCallable} from '../core/callable';
import type {Context} from '../core/context';
import {attachUpload, releaseUpload, requirePendingUpload} from '../media/uploads';
import {readOwnDocument, runProviderTransaction} from './ownership';
import {raiseProviderVersion} from './raiseProviderVersion';

async function readPortfolio(
  context: Context,
  transaction: Transaction,
  providerId: string,
): Promise<PortfolioItem[]> {
  const items = await transaction.get(
    context.collections.portfolio.where('providerId', '==', providerId).orderBy('order'),
  );
  return items.docs.map(item => item.data());
}

export function savePortfolioCount(
  context: Context,
  transaction: Transaction,
  providerId: string,
  portfolioCount: number,
): void {
  transaction.update(context.collections.providers.doc(providerId), {portfolioCount});
  raiseProviderVersion(context, transaction, providerId);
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
      transaction.create(reference, {id, providerId: provider.id, imageKey, caption, order});
      await attachUpload(context, transaction, imageKey);
      savePortfolioCount(context, transaction, provider.id, items.length + 1);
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
    const storedIds = (await readPortfolio(context, transaction, provider.id)).map(({id}) => id);
    const orderedIds = [
      ...ids.filter(id => storedIds.includes(id)),
      ...storedIds.filter(id => !ids.includes(id)),
    ];
    for (const [order, id] of orderedIds.entries()) {
      transaction.update(context.collections.portfolio.doc(id), {order});
    }
    raiseProviderVersion(context, transaction, provider.id);
  }),
);

/** Succeeds when the item does not exist. */
export const deletePortfolioItem = defineUserCallable(
  'deletePortfolioItem',
  (context, user, {id}) =>
    runProviderTransaction(context, user, async (transaction, provider) => {
      const reference = context.collections.portfolio.doc(id);
      const item = await readOwnDocument(transaction, provider, reference);
      if (item) {
        const items = await readPortfolio(context, transaction, provider.id);
        transaction.delete(reference);
        releaseUpload(context, transaction, user.id, item.imageKey);
        savePortfolioCount(context, transaction, provider.id, items.length - 1);
      }
    }),
);
