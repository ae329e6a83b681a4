import {listImageKeys, selectImageKey} from './imageVariants';

it.each([
  ['profile/a', 60, 60, 3, 'profile/a.180x180.webp'],
  ['profile/a', 168, 168, 3, 'profile/a.360x360.webp'],
  ['profile/a', 168, 168, 1, 'profile/a.180x180.webp'],
  ['portfolio/a', 105, 75, 3, 'portfolio/a.360x270.webp'],
  ['portfolio/a', 105, 150, 3, 'portfolio/a.880x520.webp'],
  ['portfolio/a', 440, 230, 3, 'portfolio/a.880x520.webp'],
  ['portfolio/a', 800, 470, 2, 'portfolio/a'],
])('draws %s at %i × %i dp and ratio %i from %s', (fileKey, width, height, ratio, expectedKey) => {
  expect(selectImageKey(fileKey, {width, height}, ratio)).toBe(expectedKey);
});

it.each(['identity/a', 'license/a'])('has no variant of %s', fileKey => {
  expect(listImageKeys(fileKey)).toEqual([fileKey]);
});
