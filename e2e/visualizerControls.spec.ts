import { expect, test } from './fixtures';
import { pressButton } from './studyActions';
import { dragBy, editField, getCenter, getEditButton, openVisualizer } from './visualizerActions';

async function getHandleX(page, handleId) {
  const { x } = await getCenter(page.getByTestId(`drag-handle-${handleId}`));
  return x;
}

async function getHandleGap(page) {
  return (await getHandleX(page, 'h')) - (await getHandleX(page, 'x0'));
}

test('the wheel zooms, and "Fit view" returns to the fitted view', async ({ page }) => {
  await openVisualizer(page, 'function-plot');
  const fittedGap = await getHandleGap(page);

  await page.getByTestId('canvas').hover();
  await page.mouse.wheel(0, -150);
  await expect.poll(() => getHandleGap(page)).toBeGreaterThan(1.2 * fittedGap);

  await pressButton(page, 'Fit view');
  await expect.poll(() => getHandleGap(page)).toBeCloseTo(fittedGap);
});

test('dragging the background pans', async ({ page }) => {
  await openVisualizer(page, 'function-plot');
  const startX = await getHandleX(page, 'x0');

  await dragBy(page, page.getByTestId('canvas'), -60, 0);

  await expect.poll(() => getHandleX(page, 'x0')).toBeCloseTo(startX - 60, 0);
});

test('Reset restores the defaults', async ({ page }) => {
  await openVisualizer(page, 'function-plot');
  await editField(page, 'a', '12.5');
  await expect(getEditButton(page, 'a')).toHaveText('12.5');

  await pressButton(page, 'Reset');

  await expect(getEditButton(page, 'a')).toHaveText('2');
});

test('arrow keys move a slider', async ({ page }) => {
  await openVisualizer(page, 'function-plot');
  await page.getByRole('slider', { name: 'a', exact: true }).press('ArrowRight');
  await expect(getEditButton(page, 'a')).toHaveText('2.1');
});

test('arrow keys move a handle', async ({ page }) => {
  await openVisualizer(page, 'function-plot');
  await page.getByRole('button', { name: /^Tangent point/ }).press('ArrowRight');
  await expect(getEditButton(page, 'x₀')).toHaveText('1');
});

test('−0.25 can be typed into a matrix cell with on-screen keys alone', async ({ page }) => {
  await openVisualizer(page, 'matrix');
  await getEditButton(page, 'Row 1, column 2').click();
  for (const key of ['Minus', '0', 'Point', '2', '5', 'Apply']) {
    await pressButton(page, key);
  }
  await expect(getEditButton(page, 'Row 1, column 2')).toHaveText('−0.25');
});

test('on a small phone the keypad hides neither the field nor the plot', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openVisualizer(page, 'function-plot');
  await getEditButton(page, 'f(x)').click();

  await expect(page.getByRole('group', { name: 'Maths keypad' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  const canvas = await page.getByTestId('canvas').boundingBox();
  const editorTop = (await page.getByRole('button', { name: 'Apply' }).boundingBox()).y;
  expect(canvas.y + canvas.height).toBeLessThan(editorTop);
});

test('a malformed state in the address gives a message and the defaults', async ({ page }) => {
  await page.goto('/visualizer/feasible-region?state=%7Bbroken');
  await expect(page.getByText('Showing the defaults')).toBeVisible();
  await expect(page.getByTestId('readout')).toContainText('36.0000');
});

test.describe('under a finger', () => {
  test.use({ hasTouch: true });

  const TOUCH_STEP_COUNT = 10;

  /** `getTouchPoints(progress)` gives the fingers' positions as `progress` runs from 0 to 1. */
  async function moveFingers(page, getTouchPoints) {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: getTouchPoints(step / TOUCH_STEP_COUNT),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  function getScrollOffset(page) {
    return page.getByTestId('controls').evaluate((element) => element.scrollTop + window.scrollY);
  }

  test('dragging a point 100 px down moves only the point', async ({ page }) => {
    await openVisualizer(page, 'feasible-region');
    const handle = page.getByTestId('drag-handle-1');
    const { x, y } = await getCenter(handle);

    await moveFingers(page, (progress) => [{ x, y: y + 100 * progress }]);

    await expect.poll(async () => (await getCenter(handle)).y - y).toBeCloseTo(100, -1);
    expect(await getScrollOffset(page)).toBe(0);
  });

  test('a swipe that starts on a slider scrolls the controls and leaves the value', async ({
    page,
  }) => {
    await openVisualizer(page, 'feasible-region');
    const { x, y } = await getCenter(page.getByRole('slider', { name: 'Limit 1' }));

    await moveFingers(page, (progress) => [{ x, y: y - 100 * progress }]);

    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(20);
    await expect(getEditButton(page, 'Limit 1')).toHaveText('4');
  });

  test('a pinch zooms', async ({ page }) => {
    await openVisualizer(page, 'function-plot', { values: { x0: -0.3, h: 0.6 } });
    const fittedGap = await getHandleGap(page);
    const { x, y } = await getCenter(page.getByTestId('canvas'));

    await moveFingers(page, (progress) =>
      [-1, 1].map((side, id) => ({ id, x: x + side * 60 * (1 + progress), y })),
    );

    await expect.poll(() => getHandleGap(page)).toBeGreaterThan(1.3 * fittedGap);
  });
});
