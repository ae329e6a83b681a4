import {IMAGE_CONTENT_TYPE, isPublicFileKey, listImageKeys} from '@havali/domain';
import type {Context} from '../../core/context';
import {processImage} from '../../media/processImage';
import {
  STAGING_PREFIX,
  getUploads,
  publishImage,
  writeImageObjects,
  type Upload,
} from '../../media/uploads';
import type {MigrationStep} from '../migrationStep';

async function migrateImage(context: Context, {fileKey, state}: Upload): Promise<void> {
  const {objectStorage} = context;
  if (!(await objectStorage.hasObject('private', fileKey))) {
    const content = await objectStorage.readObject('public', fileKey);
    // Bytes that are not an image are kept unchanged, without variants, and are not published.
    const objects = await processImage(fileKey, content).catch(() => [
      {key: fileKey, content, contentType: IMAGE_CONTENT_TYPE},
    ]);
    await writeImageObjects(context, objects);
  }
  const [smallestImageKey] = listImageKeys(fileKey);
  const isPublishable =
    state === 'Attached' &&
    isPublicFileKey(fileKey) &&
    (await objectStorage.hasObject('private', smallestImageKey));
  if (isPublishable) {
    await publishImage(context, fileKey);
  } else {
    await objectStorage.deleteObject('public', fileKey);
  }
}

/** Format 1 holds every image as it was uploaded, in the bucket that is now the public one. */
export const IMAGE_STEP: MigrationStep = {
  name: 'format2/images',
  collectionName: 'uploads',
  migrateDocument: (context, {id}) =>
    // The read lock keeps the upload's state from changing while its objects move.
    context.firestore.runTransaction(async transaction => {
      const upload = (await transaction.get(getUploads(context).doc(id))).data();
      if (upload && (await context.objectStorage.hasObject('public', upload.fileKey))) {
        await migrateImage(context, upload);
      }
    }),
};

/** A format 1 staging object may have no upload record, so this step runs on `system/migration`. */
export const STAGING_OBJECT_STEP: MigrationStep = {
  name: 'format2/stagingObjects',
  collectionName: 'system',
  async migrateDocument({objectStorage}) {
    for await (const {key} of objectStorage.listObjects('public', STAGING_PREFIX)) {
      await objectStorage.deleteObject('public', key);
    }
  },
};
