import express from 'express';
import sharp from 'sharp';
import {startLoopbackServer} from '../../test/support/loopbackServer';
import {
  createIdentityKey,
  createLicenseKey,
  createPortfolioKey,
  createPortraitKey,
} from '../sampleImages/sampleKeys';
import {getSkill} from '../seed/skills';
import {createSampleImageRouter} from './sampleImageRouter';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

async function fetchImage(path) {
  const app = express().use(createSampleImageRouter(), (_request, response) =>
    response.send('next handler'),
  );
  return fetch(`${await startLoopbackServer(app)}/${path}`);
}

describe('the sample image router', () => {
  it.each([
    [createPortraitKey('female', 99_999), 500, 500],
    [createPortfolioKey(getSkill('dog-training'), 99_999), 1000, 750],
    [createIdentityKey('profile/sample-m1'), 1000, 750],
    [createLicenseKey('profile/sample-m1', 1), 1000, 750],
    ['profile/fixture', 500, 500],
    ['samples/0.png', 500, 500],
    ['samples/7.png', 1000, 750],
  ])('serves %s as a PNG of %i × %i pixels', async (path, width, height) => {
    const response = await fetchImage(path);

    const png = Buffer.from(await response.arrayBuffer());
    expect({
      contentType: response.headers.get('Content-Type'),
      width: png.readUInt32BE(PNG_WIDTH_OFFSET),
      height: png.readUInt32BE(PNG_HEIGHT_OFFSET),
    }).toEqual({contentType: 'image/png', width, height});
  });

  it('serves a variant of a sample image', async () => {
    const response = await fetchImage('profile/sample-m1.180x180.webp');

    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(metadata).toMatchObject({format: 'webp', width: 180, height: 180});
  });

  it.each([
    'profile/sample-m1.1x1.webp',
    'profile/Xk3v9QpL2mN8rT5w',
    'profile/sample-x1',
    'portfolio/sample-999-1',
    'samples/first.png',
  ])('passes %s to the next handler', async path => {
    const response = await fetchImage(path);

    expect(await response.text()).toBe('next handler');
  });
});
