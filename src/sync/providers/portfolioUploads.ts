import {getErrorCode} from '@havali/domain';
import {callFunction} from '../../services/api/callFunction';
import type {OutboxItem} from '../outbox/outboxItems';
import {listItems} from '../outbox/outboxState';
import type {SyncContext} from '../syncContext';

type PortfolioUpload = OutboxItem<'portfolioItem'>;

/** Returns the key that an earlier attempt stored, or uploads the image. */
async function ensureImageUploaded(
  {services, outbox}: SyncContext,
  item: PortfolioUpload,
  signal: AbortSignal,
): Promise<string> {
  const storedItem = listItems(outbox.store.getState(), 'portfolioItem').find(
    ({id}) => id === item.id,
  );
  if (storedItem?.payload.imageKey) {
    return storedItem.payload.imageKey;
  }
  const uri = services.imagePicker.getImageUri(item.payload.fileName);
  const imageKey = await services.mediaStore.upload({uri}, 'portfolio', {
    signal,
    onProgress: progress => outbox.setSendStatus(item, {progress}),
  });
  await outbox.updatePayload(item, {...item.payload, imageKey});
  return imageKey;
}

/** The item's id becomes the portfolio item's id, so that a retry cannot add the photo twice. */
export async function sendPortfolioItem(
  sync: SyncContext,
  item: PortfolioUpload,
  signal: AbortSignal,
): Promise<void> {
  const input = {id: item.id, imageKey: await ensureImageUploaded(sync, item, signal), caption: ''};
  try {
    await callFunction(sync.services.firebase, 'addPortfolioItem', input, signal);
  } catch (error) {
    // The server deletes an unattached upload after some days; Retry then sends the file again.
    if (getErrorCode(error) === 'invalidFileKey') {
      await sync.outbox.updatePayload(item, {...item.payload, imageKey: null});
    }
    throw error;
  }
}
