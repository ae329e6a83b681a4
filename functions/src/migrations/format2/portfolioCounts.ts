import {readPortfolio, savePortfolioSummary} from '../../providers/portfolio';
import type {MigrationStep} from '../migrationStep';

/** A format 1 provider has no `portfolioCount` or `previewImageKeys`, and its rows no work photos. */
export const PORTFOLIO_COUNT_STEP: MigrationStep = {
  name: 'format2/portfolioCounts',
  collectionName: 'providers',
  migrateDocument: (context, {id}) =>
    context.firestore.runTransaction(async transaction => {
      const provider = (await transaction.get(context.collections.providers.doc(id))).data();
      if (provider) {
        const items = await readPortfolio(context, transaction, id);
        await savePortfolioSummary(context, transaction, provider, items);
      }
    }),
};
