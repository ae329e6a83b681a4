import {savePortfolioCount} from '../../providers/portfolio';
import type {MigrationStep} from '../migrationStep';

/** A format 1 provider has no `portfolioCount`. */
export const PORTFOLIO_COUNT_STEP: MigrationStep = {
  name: 'format2/portfolioCounts',
  collectionName: 'providers',
  migrateDocument: (context, reference) =>
    context.firestore.runTransaction(async transaction => {
      if ((await transaction.get(reference)).exists) {
        const items = await transaction.get(
          context.collections.portfolio.where('providerId', '==', reference.id),
        );
        savePortfolioCount(context, transaction, reference.id, items.size);
      }
    }),
};
