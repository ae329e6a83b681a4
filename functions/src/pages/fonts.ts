import {readFile} from 'node:fs/promises';

const UNICODE_RANGES = {arabic: 'U+600-6FF, U+200C-200F', latin: 'U+0-FF, U+2010-2027'};
const WEIGHTS = [400, 700];

export const FONT_FACES = Object.entries(UNICODE_RANGES).flatMap(([subset, unicodeRange]) =>
  WEIGHTS.map(weight => ({
    fileName: `vazirmatn-${subset}-${weight}-normal.woff2`,
    unicodeRange,
    weight,
  })),
);

export function readFontFile(fileName: string): Promise<Buffer> {
  return readFile(require.resolve(`@fontsource/vazirmatn/files/${fileName}`));
}
