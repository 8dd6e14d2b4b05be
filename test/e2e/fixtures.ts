import { expect, test as baseTest } from '@playwright/test';

/** Fails a test on any console error, uncaught exception or request outside the preview's origin. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(`console: ${message.text()} (${message.location().url})`);
      }
    });
    await page.route(
      (url) => url.origin !== new URL(String(baseURL)).origin,
      (route) => {
        problems.push(`external request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

export { expect };
