import {expect, test} from '@playwright/test';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import {DEV_PAGES_URL} from '../../dev/ports';
import {backend, getVisibleText, launchApp, pressControl} from '../browser/app';
import {launchOnDashboard} from '../browser/dashboard';
import {insertProvider} from '../support/insertFixtures';

async function scanQrCode(locator) {
  const image = sharp(await locator.screenshot()).ensureAlpha();
  const {data, info} = await image.raw().toBuffer({resolveWithObject: true});
  return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height).data;
}

test("the dashboard's QR code leads to a page that calls the provider", async ({page}) => {
  await launchOnDashboard(page, await insertProvider(backend));
  await pressControl(page, 'My QR code');

  await page.goto(await scanQrCode(page.getByRole('img', {name: 'QR code of your page'})));

  await expect(page.getByRole('link', {name: 'تماس'})).toHaveAttribute('href', 'tel:09123456789');
});

test("the app opens a provider's page URL", async ({page}) => {
  const {id} = await insertProvider(backend);

  await launchApp(page, {device: {pendingLinkUrl: `${DEV_PAGES_URL}/provider/${id}?lang=en`}});

  await expect(getVisibleText(page, /^I have installed faucets/).first()).toBeVisible();
});
