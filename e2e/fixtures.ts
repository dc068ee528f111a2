import { test as baseTest, expect } from '@playwright/test';
import { Preview } from './preview';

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
    await runTest(new Preview(page));
    expect(pageErrors).toEqual([]);
    expect(outsideUrls).toEqual([]);
  },
});
