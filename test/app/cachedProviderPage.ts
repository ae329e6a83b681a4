import {PREVIEW_PHOTO_COUNT, type ProviderProfile} from '@havali/domain';
import {setFirestoreOnline} from '../../src/services/api/firestoreConnection';
import {getProviderPageQueryKey} from '../../src/sync/providers/providerPages';
import type {SyncContext} from '../../src/sync/syncContext';
import {createPortfolioFixtures} from '../support/portfolioFixtures';

/**
 * Caches the page of `provider` for `renderComponent`, and makes every other Firestore read fail
 * immediately. The photos have the captions "Job 1" to "Job 3".
 */
export async function cacheProviderPage(sync: SyncContext, provider: ProviderProfile) {
  const photoCount = Math.min(PREVIEW_PHOTO_COUNT, provider.portfolioCount);
  await setFirestoreOnline(sync.services.firebase, false);
  sync.queryClient.setQueryData(getProviderPageQueryKey(provider.id), {
    provider,
    content: {portfolio: createPortfolioFixtures(provider.id, photoCount), reviews: []},
  });
}
