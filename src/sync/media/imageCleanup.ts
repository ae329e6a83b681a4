import type {Unsubscribe} from '../../services/deviceTypes';
import {useFormImageStore} from '../../store/formImageStore';
import {combineSubscriptions} from '../subscriptions';
import type {SyncContext} from '../syncContext';

/** Deletes a picked image's file when neither the outbox nor a form refers to it any longer. */
export function startImageCleanup({services, outbox, reportError}: SyncContext): Unsubscribe {
  function listUsedFileNames(): string[] {
    return [
      ...outbox.store
        .getState()
        .items.flatMap(({payload}) => ('fileName' in payload ? payload.fileName : [])),
      ...useFormImageStore.getState().images.map(({fileName}) => fileName),
    ];
  }

  let previousFileNames = listUsedFileNames();

  function deleteUnusedImages(): void {
    const usedFileNames = listUsedFileNames();
    for (const fileName of previousFileNames.filter(name => !usedFileNames.includes(name))) {
      services.imagePicker.deleteImage(fileName).catch(reportError);
    }
    previousFileNames = usedFileNames;
  }

  return combineSubscriptions([
    outbox.store.subscribe(deleteUnusedImages),
    useFormImageStore.subscribe(deleteUnusedImages),
  ]);
}
