// A sample key encodes everything that its image depends on, so no image is stored.
import {CATEGORIES, type Category} from '@havali/domain';

export type Gender = 'female' | 'male';

/** Five digits keep the part of a key after the slash within 16 characters, like an upload's. */
export const MAX_VARIANT_NUMBER = 99_999;

export function createPortraitKey(gender: Gender, variantNumber: number): string {
  return `profile/sample-${gender[0]}${variantNumber}`;
}

export function createPortfolioKey(skill: Category, variantNumber: number): string {
  return `portfolio/sample-${CATEGORIES.indexOf(skill)}-${variantNumber}`;
}

/** The identity card shows the portrait at `portraitKey`. */
export function createIdentityKey(portraitKey: string): string {
  return portraitKey.replace('profile/', 'identity/');
}

/** `portraitKey` makes the key unique to its owner. */
export function createLicenseKey(portraitKey: string, licenseIndex: number): string {
  return `${portraitKey.replace('profile/', 'license/')}-${licenseIndex}`;
}
