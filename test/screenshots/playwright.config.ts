import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  fullyParallel: true,
  timeout: 300_000,
  use: {...baseConfig.use, contextOptions: {reducedMotion: 'reduce'}},
});
