import {test as baseTest, type Page} from '@playwright/test';

/** Adds `otherPage`, a second phone with its own storage. */
export const test = baseTest.extend<{otherPage: Page}>({
  async otherPage({browser}, runTest) {
    const page = await browser.newPage();
    await runTest(page);
    await page.close();
  },
});
