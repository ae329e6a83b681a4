import {
  MEDIA_KINDS_BY_FIELD_NAME,
  removeUploadedImage,
  saveUploadedImage,
  type ImageFieldName,
} from '../../store/formImageStore';
import type {OutboxItem} from '../outbox/outboxItems';
import {listItems, type OutboxState} from '../outbox/outboxState';
import type {SyncContext} from '../syncContext';

export function findFormImageItem(
  state: OutboxState,
  fieldName: ImageFieldName,
): OutboxItem<'formImage'> | undefined {
  return listItems(state, 'formImage').find(({id}) => id === fieldName);
}

/** Replaces the field's unsent image. Its uploaded image stays until this one is uploaded. */
export function enqueueFormImage(
  {outbox}: SyncContext,
  fieldName: ImageFieldName,
  fileName: string,
): Promise<void> {
  return outbox.enqueueItem({
    kind: 'formImage',
    id: fieldName,
    payload: {fieldName, fileName},
  });
}

export async function sendFormImage(
  {services, outbox}: SyncContext,
  item: OutboxItem<'formImage'>,
  signal: AbortSignal,
): Promise<void> {
  const {fieldName, fileName} = item.payload;
  const fileKey = await services.mediaStore.upload(
    {uri: services.imagePicker.getImageUri(fileName)},
    MEDIA_KINDS_BY_FIELD_NAME[fieldName],
    {
      signal,
      onProgress: progress => outbox.setSendStatus(item, {progress}),
    },
  );
  if (!signal.aborted) {
    saveUploadedImage({fieldName, fileName, fileKey});
  }
}

/** Removes the field's unsent and uploaded images, once its form is sent or discarded. */
export async function clearFormImage(
  {outbox, reportError}: SyncContext,
  fieldName: ImageFieldName,
): Promise<void> {
  const item = findFormImageItem(outbox.store.getState(), fieldName);
  if (item) {
    await outbox.removeItem(item).catch(reportError);
  }
  removeUploadedImage(fieldName);
}
