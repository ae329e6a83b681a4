import {mkdir} from 'node:fs/promises';
import {expect, type ElementHandle, type Locator, type Page} from '@playwright/test';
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

async function scrollToElement(
  page: Page,
  targetElement?: ElementHandle<HTMLElement | SVGElement>,
) {
  if (targetElement) {
    await targetElement.evaluate(element => {
      element.style.scrollMarginTop = '96px';
      element.scrollIntoView();
    });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
}

/**
 * Captures the current state in both widths, languages and themes, and at a 200% font scale, and
 * checks both themes with axe. Each capture has `scrollTarget` near its top. It leaves the app in English
 * and the light theme.
 */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
  // A locator's text would not match in the other language.
  const targetElement = await scrollTarget?.elementHandle();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const language of LANGUAGES) {
      const images: Buffer[] = [];
      for (const {name: variantName, appearance, fontScale} of VARIANTS) {
        await updateSettings(page, {language, appearance});
        await page.evaluate(scale => window.previewControls.setFontScale(scale), fontScale);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await scrollToElement(page, targetElement);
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
