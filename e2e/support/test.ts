import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Against `npm run dev`, this keeps Fast Refresh from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
