import {failStorageCalls} from '../../../test/app/phoneStorage';
import {createTestApp, getRunningSync} from '../../../test/app/testApp';
import {saveUploadedImage} from '../../store/formImageStore';
import {enqueueFormImage} from './formImages';

/** Launches the app, and then puts card.jpg on its phone. */
async function launchWithImageFile() {
  const app = createTestApp();
  await app.launchApp();
  const fileNames = new Set(['card.jpg']);
  Object.assign(app.services.imagePicker, {
    listImages: async () => [...fileNames],
    deleteImage: async fileName => fileNames.delete(fileName),
  });
  return {app, fileNames};
}

function saveCardUpload() {
  saveUploadedImage({fieldName: 'identity', fileName: 'card.jpg', fileKey: 'identity/a'});
}

it('deletes an image that was picked but not queued before the app was killed', async () => {
  const {app, fileNames} = await launchWithImageFile();

  await app.restartApp();

  expect([...fileNames]).toEqual([]);
});

it('keeps a queued image', async () => {
  const {app, fileNames} = await launchWithImageFile();
  await enqueueFormImage(getRunningSync(), 'identity', 'card.jpg');

  await app.restartApp();

  expect([...fileNames]).toEqual(['card.jpg']);
});

it('keeps the uploaded image of an unsent form', async () => {
  const {app, fileNames} = await launchWithImageFile();
  saveCardUpload();

  await app.restartApp();

  expect([...fileNames]).toEqual(['card.jpg']);
});

it('keeps a queued image while the outbox cannot be read', async () => {
  const {app, fileNames} = await launchWithImageFile();
  await enqueueFormImage(getRunningSync(), 'identity', 'card.jpg');
  failStorageCalls(['getAllKeys'], ['outbox']);

  await app.restartApp();

  expect([...fileNames]).toEqual(['card.jpg']);
});

it('keeps an uploaded image while the stores cannot be read', async () => {
  const {app, fileNames} = await launchWithImageFile();
  saveCardUpload();
  failStorageCalls(['getItem'], ['state']);

  await app.restartApp();

  expect([...fileNames]).toEqual(['card.jpg']);
});
