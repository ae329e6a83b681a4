import {mkdir} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import sharp from 'sharp';
import {listSeriousViolations} from '../browser/accessibility';
import {updateSettings} from '../browser/app';

const OUTPUT_DIRECTORY = 'screenshots';
// Each list ends with the value in which a test continues.
const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
];
const LANGUAGES = ['fa', 'en'] as const;
const VARIANTS = [
  {name: 'dark', appearance: 'dark', fontScale: 1},
  {name: 'large-font', appearance: 'light', fontScale: 2},
  {name: 'light', appearance: 'light', fontScale: 1},
] as const;
// Lists and sheets measure themselves again over several frames after a resize.
const LAYOUT_DELAY_MS = 250;

async function saveContactSheet(path: string, images: Buffer[]) {
  await mkdir(`${OUTPUT_DIRECTORY}/sheets`, {recursive: true});
  await sharp(images, {join: {across: images.length, shim: 8, background: '#8793a5'}}).toFile(
    `${OUTPUT_DIRECTORY}/sheets/${path}.png`,
  );
}

/**
 * Captures the current state in both widths, languages and themes, and at a 200% font scale, and
 * checks both themes with axe. It leaves the app in English and the light theme.
 */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const language of LANGUAGES) {
      const images: Buffer[] = [];
      for (const {name: variantName, appearance, fontScale} of VARIANTS) {
        await updateSettings(page, {language, appearance});
        await page.evaluate(scale => window.previewControls.setFontScale(scale), fontScale);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const path = `${OUTPUT_DIRECTORY}/${name}/${language}-${variantName}-${viewport.width}.png`;
        images.unshift(await page.screenshot({path}));
        if (viewport.width === 390 && language === 'en' && fontScale === 1) {
          expect.soft(await listSeriousViolations(page), `${name} (${appearance})`).toEqual([]);
        }
      }
      await saveContactSheet(`${name}-${language}-${viewport.width}`, images);
    }
  }
}
