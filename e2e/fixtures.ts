import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Playwright's `test`, failing on any outside request, console error or uncaught exception. */
export const test = baseTest.extend<{ pageGuard: void }>({
  pageGuard: [
    async ({ context, baseURL }, runTest) => {
      const violations: string[] = [];
      const appOrigin = new URL(baseURL).origin;
      await context.route(
        (url) => url.origin !== appOrigin,
        (route) => {
          violations.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('console', (message) => {
        if (message.type() === 'error') {
          violations.push(`Console error: ${message.text()}`);
        }
      });
      context.on('weberror', (webError) => violations.push(`Uncaught: ${webError.error().stack}`));

      await runTest();

      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
