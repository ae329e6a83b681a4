import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  // Scenarios run scheduled tasks ahead of the clock, which changes every user's documents.
  workers: 1,
});
