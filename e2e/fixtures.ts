import { test as baseTest, expect } from '@playwright/test';
import { Preview } from './preview';

/** Provides `preview`, and fails any test during which the page throws. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new Preview(page));
    expect(pageErrors).toEqual([]);
  },
});
