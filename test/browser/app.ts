import {expect, type Page} from '@playwright/test';
import {createDevDependencies} from '../../dev/backend/devDependencies';
import type {FakeDeviceState} from '../../dev/fakes/fakeDeviceState';
import {createContext} from '../../functions/src/core/context';
import type {Settings} from '../../src/store/settingsStore';
import '../support/emulatorEnvironment';

/** Admin access to the seeded project that the preview uses. Tests share it, so use unique data. */
export const backend = createContext(createDevDependencies());

interface LaunchOptions {
  settings?: Partial<Settings>;
  device?: Partial<FakeDeviceState>;
  userId?: string;
}

export function updateDevice(page: Page, state: Partial<FakeDeviceState>) {
  return page.evaluate(fields => window.previewControls.device.setState(fields), state);
}

export function readDevice(page: Page) {
  return page.evaluate(() => window.previewControls.device.getState());
}

export function updateSettings(page: Page, settings: Partial<Settings>) {
  return page.evaluate(fields => window.previewControls.updateSettings(fields), settings);
}

export function openLink(page: Page, url: string) {
  return updateDevice(page, {pendingLinkUrl: url});
}

/** Opens the preview, by default as a guest in English with Tehran chosen. */
export async function launchApp(page: Page, {settings, device = {}, userId}: LaunchOptions = {}) {
  await page.goto('/');
  await expect(page.getByRole('button', {name: 'English'})).toBeVisible({timeout: 60_000});
  await updateDevice(page, device);
  await updateSettings(page, {language: 'en', cityId: 'tehran', ...settings});
  if (userId) {
    const token = await backend.auth.createCustomToken(userId);
    await page.evaluate(value => window.previewControls.signInWithToken(value), token);
    await page.waitForFunction(() => window.previewControls.sessionStore.getState().user);
  }
}

/** Starts a new app process, once the storage writes that are in progress have finished. */
export async function reloadApp(page: Page) {
  await page.evaluate(() => window.previewControls.waitForStorageWrites());
  await page.reload();
}

/**
 * Waits for the first snapshot of each of the open screen's listeners. The Firestore emulator never
 * reports a write to a listener that it is registering at that moment.
 */
export function waitForServerData(page: Page) {
  return page.waitForFunction(() => window.previewControls.countFetchingQueries() === 0);
}

/** A string must equal the accessible name. */
export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, {name, exact: true}).first().click();
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

/** Ignores the screens that the navigator keeps mounted but hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true}).first();
}
