import { test as baseTest, expect } from '@playwright/test';

/** Messages from the browser and from libraries' web builds, which a phone never prints. */
const BROWSER_ONLY_PATTERNS = [
  /^Failed to load resource/,
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
];

export const test = baseTest.extend({
  /** A RegExp that matches the errors a test causes on purpose: `test.use({ expectedError })`. */
  expectedError: [null, { option: true }],

  /** Opens pages that have their own storage, as another phone has. */
  async openDevice({ browser, watchErrors }, provide) {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watchErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  watchErrors: [
    async ({ context, expectedError }, provide) => {
      const errors = [];

      function watchErrors(browserContext) {
        browserContext.on('weberror', webError => errors.push(String(webError.error().stack)));
        browserContext.on('console', message => {
          const isProblem = ['error', 'warning'].includes(message.type());
          if (isProblem && !BROWSER_ONLY_PATTERNS.some(pattern => pattern.test(message.text()))) {
            errors.push(message.text());
          }
        });
      }

      watchErrors(context);
      await provide(watchErrors);
      const unexpectedErrors = [...new Set(errors)].filter(text => !expectedError?.test(text));
      expect(unexpectedErrors, 'uncaught errors, console errors and console warnings').toEqual([]);
    },
    { auto: true },
  ],
});
