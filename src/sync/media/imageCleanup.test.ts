import {outboxStorage} from '../../services/storage';
import {saveUploadedImage, useFormImageStore} from '../../store/formImageStore';
import {eraseUserStores} from '../../store/persistedStores';
import {Outbox} from '../outbox/Outbox';
import {clearFormImage, enqueueFormImage} from './formImages';
import {startImageCleanup} from './imageCleanup';

let sync;
let deleteImage;
let stopCleanup;

beforeEach(async () => {
  await outboxStorage.clear();
  useFormImageStore.resetState();
  deleteImage = jest.fn(async () => {});
  sync = {outbox: new Outbox(outboxStorage, jest.fn()), services: {imagePicker: {deleteImage}}};
  stopCleanup = startImageCleanup(sync);
  await enqueueFormImage(sync, 'identity', 'card.jpg');
});

afterEach(() => stopCleanup());

async function completeUpload() {
  saveUploadedImage({fieldName: 'identity', fileName: 'card.jpg', fileKey: 'identity/a'});
  await sync.outbox.removeItem(sync.outbox.store.getState().items[0]);
}

it('keeps the file of an uploaded image whose form is open', async () => {
  await completeUpload();

  expect(deleteImage).not.toHaveBeenCalled();
});

it('deletes the file of a replaced image', async () => {
  await enqueueFormImage(sync, 'identity', 'other.jpg');

  expect(deleteImage.mock.calls).toEqual([['card.jpg']]);
});

it('deletes the file when its form is discarded', async () => {
  await clearFormImage(sync, 'identity');

  expect(deleteImage.mock.calls).toEqual([['card.jpg']]);
});

it('deletes the file of an uploaded image at sign-out', async () => {
  await completeUpload();

  await eraseUserStores();

  expect(deleteImage.mock.calls).toEqual([['card.jpg']]);
});
