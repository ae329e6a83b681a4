import type {PortfolioItem} from '@havali/domain';

/** The items have the captions "Job 1", "Job 2" and so on. */
export function createPortfolioFixtures(providerId: string, itemCount: number): PortfolioItem[] {
  return Array.from({length: itemCount}, (_, order) => ({
    id: `${providerId}-${order}`,
    providerId,
    imageKey: 'portfolio/sample-1-1',
    caption: `Job ${order + 1}`,
    order,
  }));
}
