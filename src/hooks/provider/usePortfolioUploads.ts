import type {PortfolioItem} from '@havali/domain';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {useOutboxItems} from '../useOutbox';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

interface PortfolioUploads {
  uploads: OutboxItem<'portfolioItem'>[];
  addImages: (fileNames: string[]) => void;
}

/** The photos that are queued, in progress or failed, and not yet among `items`. */
export function usePortfolioUploads(items: PortfolioItem[]): PortfolioUploads {
  const {services, outbox} = useSync();
  const {showError} = useToast();
  const uploads = useOutboxItems('portfolioItem');

  function enqueueImage(fileName: string): Promise<void> {
    const payload = {fileName, imageKey: null};
    return outbox.enqueueItem({kind: 'portfolioItem', id: services.system.createId(), payload});
  }

  return {
    uploads: uploads.filter(upload => !items.some(item => item.id === upload.id)),
    addImages: fileNames => Promise.all(fileNames.map(enqueueImage)).catch(showError),
  };
}
