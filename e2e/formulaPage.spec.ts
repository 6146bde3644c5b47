import { renderMarkup } from '@/components/formula/html/renderMarkup';

import { expect, test } from './fixtures';
import { loadFormulaPage, sendHtml } from './formulaPageActions';

const MATRIX_STEM = String.raw`Find the rank. $$\begin{bmatrix}1&2&3&4\\5&6&7&8\\1&0&1&0\\0&1&0&1\end{bmatrix}$$`;

async function sendMarkup(page, markup, options) {
  await sendHtml(page, renderMarkup(markup), options);
}

function pollReportedHeight(page) {
  return expect.poll(() => page.evaluate(() => window.lastPageEvent?.height ?? 0));
}

test.beforeEach(({ page }) => loadFormulaPage(page));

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

test('gives each formula MathML', async ({ page }) => {
  await sendMarkup(page, '$x$ and $$y$$');
  await expect(page.locator('math')).toHaveCount(2);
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

test('marks a formula as scrollable only while it is too wide', async ({ page }) => {
  await sendMarkup(page, `$$${'x+'.repeat(20)}1$$`);
  await expect(page.locator('.formula')).toContainClass('scrollable');
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(page.locator('.formula')).not.toContainClass('scrollable');
});
