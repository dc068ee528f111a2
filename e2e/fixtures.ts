import { test as baseTest, expect } from '@playwright/test';
import { Preview } from './preview';

/** A Tuesday. The sample practice is dated relative to the clock, so every run starts at the same time. */
export const PREVIEW_START_TIME = new Date(2027, 0, 12, 13, 35).getTime();

/** Provides `preview`, and fails any test during which the page throws or sends a request to another origin. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page, baseURL }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const outsideUrls: string[] = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        outsideUrls.push(route.request().url());
        return route.abort();
      },
    );
    await page.clock.setSystemTime(PREVIEW_START_TIME);
    await runTest(new Preview(page));
    expect(pageErrors).toEqual([]);
    expect(outsideUrls).toEqual([]);
  },
});
