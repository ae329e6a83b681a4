import {expect, type Page} from '@playwright/test';
import {listSeriousViolations} from '../browser/accessibility';
import {updateSettings} from '../browser/app';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 640},
];
const VARIANTS = [
  {language: 'fa', appearance: 'light'},
  {language: 'fa', appearance: 'dark'},
  {language: 'en', appearance: 'dark'},
  {language: 'en', appearance: 'light'},
] as const;
// Lists and sheets measure themselves again over several frames after a resize.
const LAYOUT_DELAY_MS = 250;

/** Approximates a phone's 200% font scale. Icons, avatars and the tab bar do not scale there either. */
const LARGE_FONT_STYLE = `
  .phone [style*='Vazirmatn']:not([aria-hidden] *, [style*='Vazirmatn'] *), .phone :is(input, textarea) { zoom: 2; }
  .phone [style*='Vazirmatn'][style*='font-size: 26px'] { zoom: 1.3 !important; }
  .phone [style*='Vazirmatn'][style*='font-size: 20px'] { zoom: 1.5 !important; }
  .phone [style*='Vazirmatn'][style*='font-size: 17px'] { zoom: 1.75 !important; }
  .phone [role='tab'] [style*='font-size: 12px'] { zoom: 1 !important; }`;

async function saveScreenshot(page: Page, path: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot({path: `${OUTPUT_DIRECTORY}/${path}.png`});
}

async function saveContactSheet(page: Page, name: string, imageRows: Buffer[][]) {
  const sheet = await page
    .context()
    .browser()
    .newPage({viewport: {width: 2010, height: 1510}});
  const rows = imageRows.map(images =>
    images
      .map(
        image =>
          `<img hspace="5" vspace="3" src="data:image/png;base64,${image.toString('base64')}">`,
      )
      .join(''),
  );
  await sheet.setContent(`<body style="margin: 3px; background: #8793a5">${rows.join('<br>')}`);
  await sheet.screenshot({path: `${OUTPUT_DIRECTORY}/sheets/${name}.png`});
  await sheet.close();
}

/**
 * Captures the current state in both languages, themes and widths, and with large fonts, into one
 * contact sheet, and checks both themes with axe. It leaves the app in English and the light theme.
 */
export async function captureScreen(page: Page, name: string) {
  const imageRows: Buffer[][] = [];
  for (const viewport of [...VIEWPORTS].reverse()) {
    await page.setViewportSize(viewport);
    const images: Buffer[] = [];
    for (const variant of VARIANTS) {
      await updateSettings(page, variant);
      images.push(
        await saveScreenshot(
          page,
          `${name}/${variant.language}-${variant.appearance}-${viewport.width}`,
        ),
      );
      if (variant.language === 'en' && viewport === VIEWPORTS[0]) {
        expect
          .soft(await listSeriousViolations(page), `${name} (${variant.appearance})`)
          .toEqual([]);
      }
    }
    const largeFontStyle = await page.addStyleTag({content: LARGE_FONT_STYLE});
    await page.evaluate(() => window.previewControls.setFontScale(2));
    images.push(await saveScreenshot(page, `${name}/large-font-${viewport.width}`));
    await largeFontStyle.evaluate(element => element.remove());
    await page.evaluate(() => window.previewControls.setFontScale(1));
    imageRows.unshift(images);
  }
  await saveContactSheet(page, name, imageRows);
}
