import {defineConfig} from '@playwright/test';
import which from 'which';
import {DEV_HOST, PORTS, PREVIEW_URL} from './dev/ports';

const VITE_CONFIG = '--config dev/preview/vite.config.mts';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${__dirname}/test-results`,
  timeout: 120_000,
  expect: {timeout: 20_000},
  workers: 2,
  reporter: 'list',
  use: {
    // PREVIEW_URL selects a preview that is already running, such as that of `npm run dev`.
    baseURL: process.env.PREVIEW_URL ?? PREVIEW_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    // Times must be Tehran's whatever the phone's zone.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu'],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG} --host ${DEV_HOST} --port ${PORTS.preview}`,
        cwd: __dirname,
        url: PREVIEW_URL,
        timeout: 300_000,
      },
});
