import sharp from 'sharp';
import {createGpsTaggedJpeg, createImage} from '../../../test/support/imageFixtures';
import {processImage} from './processImage';

async function readProcessedMetadata(fileKey, source) {
  const objects = await processImage(fileKey, source);
  return Promise.all(
    objects.map(async ({key, content}) => ({key, ...(await sharp(content).metadata())})),
  );
}

it('writes the variants and a full image of at most 1600 pixels', async () => {
  const source = await createImage(1500, 2000).png().toBuffer();

  expect(await readProcessedMetadata('portfolio/a', source)).toMatchObject([
    {key: 'portfolio/a.360x270.webp', format: 'webp', width: 360, height: 270},
    {key: 'portfolio/a.880x520.webp', format: 'webp', width: 880, height: 520},
    {key: 'portfolio/a', format: 'jpeg', width: 1200, height: 1600},
  ]);
});

it('removes the GPS position from every size', async () => {
  const images = await readProcessedMetadata('profile/a', await createGpsTaggedJpeg());

  expect(images.map(({exif}) => exif)).toEqual([undefined, undefined, undefined]);
});

it('applies the EXIF orientation', async () => {
  const source = await createImage(40, 30).withMetadata({orientation: 6}).jpeg().toBuffer();

  expect(await readProcessedMetadata('identity/a', source)).toMatchObject([
    {width: 30, height: 40},
  ]);
});

it.each([
  ['5 MB of text', async () => Buffer.alloc(5 * 1024 * 1024, 'x')],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
  ],
  ['an image above the pixel limit', () => createImage(4097, 4096).jpeg().toBuffer()],
])('rejects %s', async (_description, createSource) => {
  await expect(processImage('profile/a', await createSource())).rejects.toMatchObject({
    code: 'invalidImage',
  });
});
