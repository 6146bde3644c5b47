import formulaPage from '@assets/generated/formulaPage.json';

import { renderMarkup } from '@/components/formula/html/renderMarkup';
import { PALETTES } from '@/theme/tokens';

import { expect, test } from './fixtures';

const MATRIX_STEM = String.raw`Find the rank. $$\begin{bmatrix}1&2&3&4\\5&6&7&8\\1&0&1&0\\0&1&0&1\end{bmatrix}$$`;

/** Delivers content as the WebView does: on `document` for Android, and on `window` for iOS. */
async function sendMarkup(page, markup, { targetName = 'window', fontScale = 1 } = {}) {
  const content = {
    html: renderMarkup(markup),
    selectedKeys: [],
    palette: PALETTES.dark,
    fontScale,
  };
  await page.evaluate(
    ([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
    [targetName, JSON.stringify(content)],
  );
}

function pollReportedHeight(page) {
  return expect.poll(() => page.evaluate(() => window.lastPageEvent?.height ?? 0));
}

test.beforeEach(async ({ page }) => {
  await page.evaluate(() => {
    window.ReactNativeWebView = {
      postMessage(json) {
        window.lastPageEvent = JSON.parse(json);
      },
    };
  });
  await page.setContent(formulaPage.html);
});

for (const targetName of ['window', 'document']) {
  test(`shows content that is delivered on ${targetName}`, async ({ page }) => {
    await sendMarkup(page, 'Delivered', { targetName });
    await expect(page.getByText('Delivered')).toBeVisible();
  });
}

test('reports a height that fits a 4×4 matrix, then shrinks for one line', async ({ page }) => {
  await sendMarkup(page, MATRIX_STEM);
  await pollReportedHeight(page).toBeGreaterThan(100);
  const matrixBox = await page.locator('.katex-html').boundingBox();
  await pollReportedHeight(page).toBeGreaterThanOrEqual(matrixBox.y + matrixBox.height);

  await sendMarkup(page, 'One line');
  await pollReportedHeight(page).toBeLessThan(40);
});

test('follows the system font scale', async ({ page }) => {
  await sendMarkup(page, 'Large', { fontScale: 2 });
  await expect(page.getByText('Large')).toHaveCSS('font-size', '30px');
});

test('scrolls a wide formula inside its own block', async ({ page }) => {
  const measureOverflow = (element) => element.scrollWidth - element.clientWidth;
  await sendMarkup(page, `$$${'x+'.repeat(60)}1$$`);
  expect(await page.locator('.formula').evaluate(measureOverflow)).toBeGreaterThan(0);
  expect(await page.locator('body').evaluate(measureOverflow)).toBe(0);
});
