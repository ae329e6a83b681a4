import {HOUR_MS, NEUTRAL_PHOTO_KEY_SUFFIX} from '@havali/domain';
import sharp from 'sharp';
import type {Context} from '../core/context';
import {createFileKey} from '../media/createUpload';
import {processImage} from '../media/processImage';
import {getUploadReference, writeImageObjects} from '../media/uploads';

const EDGE_PX = 720;
const BACKGROUND_RGB = [228, 240, 253];
const SILHOUETTE_RGB = [163, 177, 198];
const HEAD = {x: 360, y: 290, radius: 130};
const SHOULDERS = {x: 360, y: 740, radius: 280};

/** Draws pixels, because `processImage` disables the SVG decoder. */
function drawSilhouette(): Promise<Buffer> {
  const pixels = Buffer.alloc(EDGE_PX * EDGE_PX * 3);
  for (let y = 0; y < EDGE_PX; y++) {
    for (let x = 0; x < EDGE_PX; x++) {
      const isInside = [HEAD, SHOULDERS].some(
        circle => Math.hypot(x - circle.x, y - circle.y) < circle.radius,
      );
      pixels.set(isInside ? SILHOUETTE_RGB : BACKGROUND_RGB, (y * EDGE_PX + x) * 3);
    }
  }
  return sharp(pixels, {raw: {width: EDGE_PX, height: EDGE_PX, channels: 3}})
    .png()
    .toBuffer();
}

/** Stores a silhouette as a Pending profile upload of `userId`, and returns its file key. */
export async function uploadNeutralPhoto(context: Context, userId: string): Promise<string> {
  const fileKey = createFileKey('profile') + NEUTRAL_PHOTO_KEY_SUFFIX;
  const deleteAt = context.clock.now() + HOUR_MS;
  await getUploadReference(context, fileKey).create({fileKey, userId, state: 'Pending', deleteAt});
  await writeImageObjects(context, await processImage(fileKey, await drawSilhouette()));
  return fileKey;
}
