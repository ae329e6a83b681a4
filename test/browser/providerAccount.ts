import type {ProviderProfile} from '@havali/domain';
import type {Page} from '@playwright/test';
import {insertProvider} from '../support/insertFixtures';
import {createPortfolioFixtures} from '../support/portfolioFixtures';
import {backend} from './app';
import {launchOnDashboard} from './dashboard';

/** The default status keeps the provider out of the lists that other tests read. */
export async function launchAsNewProvider(page: Page, overrides: Partial<ProviderProfile> = {}) {
  const provider = await insertProvider(backend, {
    status: 'PendingVerification',
    photoKey: 'profile/sample-m1',
    ...overrides,
  });
  await launchOnDashboard(page, provider);
  return provider;
}

export async function insertPortfolio(providerId: string, itemCount: number) {
  const batch = backend.firestore.batch();
  for (const item of createPortfolioFixtures(providerId, itemCount)) {
    batch.set(backend.collections.portfolio.doc(item.id), item);
  }
  await batch.commit();
}
