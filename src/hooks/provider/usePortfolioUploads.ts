import type {PortfolioItem} from '@havali/domain';
import {useEffect} from 'react';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {useOutboxItems} from '../useOutbox';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

interface PortfolioUploads {
  uploads: OutboxItem<'portfolioItem'>[];
  addImages: (fileNames: string[]) => void;
}

function isStored(upload: OutboxItem<'portfolioItem'>, items: PortfolioItem[]): boolean {
  return items.some(item => item.id === upload.id);
}

/** The photos that are queued, in progress or failed, and not yet among `items`. */
export function usePortfolioUploads(items: PortfolioItem[]): PortfolioUploads {
  const {services, outbox, reportError} = useSync();
  const {showError} = useToast();
  const uploads = useOutboxItems('portfolioItem');
  // After a lost response, the queued item would be sent again even once its photo is deleted.
  useEffect(() => {
    uploads
      .filter(upload => isStored(upload, items))
      .forEach(upload => outbox.removeItem(upload).catch(reportError));
  }, [uploads, items, outbox, reportError]);

  function enqueueImage(fileName: string): Promise<void> {
    const payload = {fileName, imageKey: null};
    return outbox.enqueueItem({kind: 'portfolioItem', id: services.system.createId(), payload});
  }

  return {
    uploads: uploads.filter(upload => !isStored(upload, items)),
    addImages: fileNames => Promise.all(fileNames.map(enqueueImage)).catch(showError),
  };
}
