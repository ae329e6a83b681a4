import type {MediaKind} from '@havali/domain';
import sharp from 'sharp';
import type {Caller} from '../../functions/src/core/caller';
import {createUpload} from '../../functions/src/media/createUpload';
import type {TestContext} from './testContext';

export function createImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}

export function createGpsTaggedJpeg() {
  return createImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '35/1 45/1 0/1'}})
    .jpeg()
    .toBuffer();
}

/** Requests a form and posts `content` with it, without completing the upload. */
export async function postImage(
  context: TestContext,
  caller: Caller,
  kind: MediaKind,
  content: Buffer,
) {
  const {fileKey, form} = await createUpload(context, caller, {kind});
  const stagingKey = form.fields.key;
  context.objectStorage.setObject('private', stagingKey, content, context.clock.now());
  return {fileKey, stagingKey};
}
