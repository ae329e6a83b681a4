import type {PortfolioItem} from '@havali/domain';
import type {LocalImage} from '../../services/device';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {useOutboxItems} from '../useOutbox';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

interface PortfolioUploads {
  uploads: OutboxItem<'portfolioItem'>[];
  addImages: (images: LocalImage[]) => void;
}

/** The photos that are queued, in progress or failed, and not yet among `items`. */
export function usePortfolioUploads(items: PortfolioItem[]): PortfolioUploads {
  const {services, outbox} = useSync();
  const {showError} = useToast();
  const uploads = useOutboxItems('portfolioItem');

  function enqueueImage({uri}: LocalImage): Promise<void> {
    const payload = {imageUri: uri, imageKey: null};
    return outbox.enqueueItem({kind: 'portfolioItem', id: services.system.createId(), payload});
  }

  return {
    uploads: uploads.filter(upload => !items.some(item => item.id === upload.id)),
    addImages: images => Promise.all(images.map(enqueueImage)).catch(showError),
  };
}
