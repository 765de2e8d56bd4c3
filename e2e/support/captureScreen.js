import path from 'node:path';

import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// This rule is about a keyboard's access to a scrolling element, which touch does not need.
const BROWSER_ONLY_RULES = { 'scrollable-region-focusable': { enabled: false } };
const IDLE_FRAME_COUNT = 8;
// A spinner or a skeleton never stops moving.
const MAX_ANIMATION_WAIT_MS = 2500;

/** React Native animates by writing styles, so the page is still when the DOM stops changing. */
function waitForAnimations(page) {
  return page.evaluate(
    async ({ idleFrameCount, timeoutMs }) => {
      await document.fonts.ready;
      let remainingFrameCount = idleFrameCount;
      const observer = new MutationObserver(() => {
        remainingFrameCount = idleFrameCount;
      });
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      const deadline = performance.now() + timeoutMs;
      while (remainingFrameCount-- > 0 && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleFrameCount: IDLE_FRAME_COUNT, timeoutMs: MAX_ANIMATION_WAIT_MS },
  );
}

/** Returns the most that any visible scrolling element hides, in pixels. */
function measureHiddenHeight(page) {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('#root div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .filter(element => !element.closest('[aria-hidden="true"]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

async function resizeViewport(page, viewport, { isTall, maxHeight }) {
  await page.setViewportSize(viewport);
  await waitForAnimations(page);
  if (isTall) {
    const height = Math.min(viewport.height + (await measureHiddenHeight(page)), maxHeight);
    await page.setViewportSize({ ...viewport, height });
  }
}

/** Paper hides its icons from a phone's screen reader, but marks them as images on the web. */
function isDecorativePaperIcon(ruleId, html) {
  return ruleId === 'role-img-alt' && html.includes('tabindex="-1"');
}

async function findAccessibilityViolations(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async options => (await window.axe.run(document.body, options)).violations,
    { runOnly: WCAG_TAGS, rules: BROWSER_ONLY_RULES, resultTypes: ['violations'] },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => !isDecorativePaperIcon(id, html))
      .map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/**
 * Writes build/screenshots/NAME-{light,dark}-{390,320}.png, and fails the test on a WCAG A or AA
 * violation in either theme. `isTall` grows the viewport, up to `maxHeight`, until nothing scrolls.
 */
export async function captureScreen(page, name, { isTall = false, maxHeight = 3000 } = {}) {
  const originalViewport = page.viewportSize();
  // A pointer left over a control would show a hover state, which a phone does not have.
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await resizeViewport(page, viewport, { isTall, maxHeight });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        animations: 'disabled',
      });
      if (viewport === VIEWPORTS.at(-1)) {
        expect
          .soft(await findAccessibilityViolations(page), `WCAG violations in ${fileName}`)
          .toEqual([]);
      }
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(originalViewport);
  await waitForAnimations(page);
}
