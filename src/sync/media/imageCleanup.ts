import type {Unsubscribe} from '../../services/deviceTypes';
import {useFormImageStore} from '../../store/formImageStore';
import {combineSubscriptions} from '../subscriptions';
import type {SyncContext} from '../syncContext';

/** Deletes a picked image's file when neither the outbox nor a form refers to it any longer. */
export function startImageCleanup({services, outbox, reportError}: SyncContext): Unsubscribe {
  function listUsedUris(): string[] {
    return [
      ...outbox.store
        .getState()
        .items.flatMap(({payload}) => ('imageUri' in payload ? payload.imageUri : [])),
      ...useFormImageStore.getState().images.map(({imageUri}) => imageUri),
    ];
  }

  let previousUris = listUsedUris();

  function deleteUnusedImages(): void {
    const usedUris = listUsedUris();
    for (const uri of previousUris.filter(previousUri => !usedUris.includes(previousUri))) {
      services.imagePicker.deleteImage({uri}).catch(reportError);
    }
    previousUris = usedUris;
  }

  return combineSubscriptions([
    outbox.store.subscribe(deleteUnusedImages),
    useFormImageStore.subscribe(deleteUnusedImages),
  ]);
}
