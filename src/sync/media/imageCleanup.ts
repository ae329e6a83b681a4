import type {Unsubscribe} from '../../services/deviceTypes';
import {useFormImageStore} from '../../store/formImageStore';
import {combineSubscriptions} from '../subscriptions';
import type {SyncContext} from '../syncContext';

function listUsedFileNames({outbox}: SyncContext): string[] {
  return [
    ...outbox.store
      .getState()
      .items.flatMap(({payload}) => ('fileName' in payload ? payload.fileName : [])),
    ...useFormImageStore.getState().images.map(({fileName}) => fileName),
  ];
}

function deleteUnusedImages(sync: SyncContext, fileNames: string[]): void {
  const usedFileNames = listUsedFileNames(sync);
  for (const fileName of fileNames.filter(name => !usedFileNames.includes(name))) {
    sync.services.imagePicker.deleteImage(fileName).catch(sync.reportError);
  }
}

/**
 * Deletes the files that an earlier process neither queued nor deleted. Call it only after the outbox
 * and the stores were read without an error, and before the user can pick an image.
 */
export async function deleteOrphanedImages(sync: SyncContext): Promise<void> {
  deleteUnusedImages(sync, await sync.services.imagePicker.listImages());
}

/** Deletes a picked image's file when neither the outbox nor a form refers to it any longer. */
export function startImageCleanup(sync: SyncContext): Unsubscribe {
  let previousFileNames = listUsedFileNames(sync);

  function deleteReleasedImages(): void {
    deleteUnusedImages(sync, previousFileNames);
    previousFileNames = listUsedFileNames(sync);
  }

  return combineSubscriptions([
    sync.outbox.store.subscribe(deleteReleasedImages),
    useFormImageStore.subscribe(deleteReleasedImages),
  ]);
}
