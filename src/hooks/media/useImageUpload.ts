import {useEffect, useEffectEvent} from 'react';
import {useFormImageStore, type ImageFieldName} from '../../store/formImageStore';
import {clearFormImage, enqueueFormImage, findFormImageItem} from '../../sync/media/formImages';
import type {OutboxItem} from '../../sync/outbox/outboxItems';
import {useOutboxState} from '../useOutbox';
import {useSync} from '../useSync';
import {useToast} from '../useToast';

export interface ImageUpload {
  fieldName: ImageFieldName;
  /** The chosen image while it is queued, uploading or failed. */
  unsentItem: OutboxItem<'formImage'> | undefined;
  /** While true the form must not be sent, because it still holds the previous image. */
  isUnsent: boolean;
  /** The key of the most recently uploaded image. */
  fileKey: string | undefined;
  startUpload: (fileName: string) => void;
  /** Must be called when the form is sent or discarded; until then the image outlives a restart. */
  clearUpload: () => Promise<void>;
}

/** `onUploaded` is also called on mounting, if the field already has an uploaded image. */
export function useImageUpload(
  fieldName: ImageFieldName,
  onUploaded?: (fileKey: string) => void,
): ImageUpload {
  const sync = useSync();
  const {showError} = useToast();
  const unsentItem = useOutboxState(state => findFormImageItem(state, fieldName));
  const fileKey = useFormImageStore(
    ({images}) => images.find(image => image.fieldName === fieldName)?.fileKey,
  );

  const reportUpload = useEffectEvent((uploadedKey: string) => onUploaded?.(uploadedKey));
  useEffect(() => {
    if (fileKey) {
      reportUpload(fileKey);
    }
  }, [fileKey]);

  return {
    fieldName,
    unsentItem,
    isUnsent: unsentItem !== undefined,
    fileKey,
    startUpload: fileName => enqueueFormImage(sync, fieldName, fileName).catch(showError),
    clearUpload: () => clearFormImage(sync, fieldName),
  };
}
