import {CATEGORIES, getVariantKey, listVariantSizes} from '@havali/domain';
import {renderAsync} from '@resvg/resvg-js';
import {encodeVariant} from '../../functions/src/media/processImage';
import {drawIdentityCard, drawLicense} from './drawDocuments';
import {drawPortrait} from './drawPortrait';
import {drawScene} from './drawScene';

/** Portraits render at 500 × 500 pixels, and the other images at 1000 × 750. */
const PIXELS_PER_UNIT = 2.5;

const PORTRAIT_KEY_PATTERN = /^(profile|identity)\/sample-([fm])(\d{1,5})$/;
const PORTFOLIO_KEY_PATTERN = /^portfolio\/sample-(\d{1,3})-(\d{1,5})$/;
const LICENSE_KEY_PATTERN = /^license\/sample-[fm]\d{1,5}-(\d)$/;
const FIXTURE_PHOTO_KEY = 'profile/fixture';

const imagesByObjectKey = new Map<string, Promise<Buffer | null>>();

/** Returns the SVG source for `fileKey`, or null when it is not a sample key. */
function drawSampleImage(fileKey: string): string | null {
  const portraitMatch = PORTRAIT_KEY_PATTERN.exec(fileKey);
  if (portraitMatch) {
    const [, mediaKind, genderCode, variantNumber] = portraitMatch;
    const portrait = drawPortrait(genderCode === 'f' ? 'female' : 'male', Number(variantNumber));
    return mediaKind === 'identity' ? drawIdentityCard(portrait) : portrait;
  }
  const portfolioMatch = PORTFOLIO_KEY_PATTERN.exec(fileKey);
  if (portfolioMatch) {
    const [, categoryIndex, variantNumber] = portfolioMatch.map(Number);
    const skill = CATEGORIES.at(categoryIndex);
    return skill ? drawScene(skill, variantNumber) : null;
  }
  const licenseMatch = LICENSE_KEY_PATTERN.exec(fileKey);
  if (licenseMatch) {
    return drawLicense(Number(licenseMatch[1]));
  }
  return fileKey === FIXTURE_PHOTO_KEY ? drawPortrait('male', 1) : null;
}

async function rasterizeSvg(svg: string): Promise<Buffer> {
  const image = await renderAsync(svg, {
    fitTo: {mode: 'zoom', value: PIXELS_PER_UNIT},
    font: {loadSystemFonts: false},
  });
  return image.asPng();
}

async function renderObject(objectKey: string): Promise<Buffer | null> {
  const [fileKey] = objectKey.split('.');
  const svg = drawSampleImage(fileKey);
  if (svg === null) {
    return null;
  }
  if (objectKey === fileKey) {
    return rasterizeSvg(svg);
  }
  const variantSize = listVariantSizes(fileKey).find(
    size => getVariantKey(fileKey, size) === objectKey,
  );
  return variantSize ? encodeVariant(await rasterizeSvg(svg), variantSize) : null;
}

/** Returns a PNG for a sample key, a WebP for the key of its variant, and null for any other key. */
export function renderSampleImage(objectKey: string): Promise<Buffer | null> {
  const image = imagesByObjectKey.get(objectKey) ?? renderObject(objectKey);
  imagesByObjectKey.set(objectKey, image);
  return image;
}

/**
 * Returns PNG bytes for a non-negative `imageNumber`: 0 and 1 are portraits, 2 is an identity
 * card, 3 is a license, and every higher number is a portfolio picture.
 */
export function renderNumberedImage(imageNumber: number): Promise<Buffer> {
  const portrait = drawPortrait('male', 1);
  const fixedImages = [
    portrait,
    drawPortrait('female', 1),
    drawIdentityCard(portrait),
    drawLicense(0),
  ];
  const skills = CATEGORIES.filter(({parentId}) => parentId === 'plumbing');
  return rasterizeSvg(
    fixedImages[imageNumber] ?? drawScene(skills[imageNumber % skills.length], imageNumber),
  );
}
