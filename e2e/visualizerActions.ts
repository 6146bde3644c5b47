import { createHash } from 'node:crypto';

import { RADII } from '@/theme/tokens';

import { expect } from './fixtures';
import { pressButton } from './studyActions';

const MAX_BLANK_IMAGE_BYTES = 3000;

export async function openVisualizer(page, id, state) {
  const query = state ? `?state=${encodeURIComponent(JSON.stringify(state))}` : '';
  await page.goto(`/visualizer/${id}${query}`);
  await page.getByTestId('canvas').locator('canvas').waitFor();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the centre of `locator` and moves the pointer. The button stays down. */
export async function beginDrag(page, locator, deltaX, deltaY) {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 6 });
}

export async function dragBy(page, locator, deltaX, deltaY) {
  await beginDrag(page, locator, deltaX, deltaY);
  await page.mouse.up();
}

export function getEditButton(page, label) {
  return page.getByRole('button', { name: `Edit ${label}:` });
}

export async function editField(page, label, text) {
  await getEditButton(page, label).click();
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, 'Apply');
}

/** Returns a hash of the canvas pixels, once they are drawn and two successive screenshots agree. */
export async function captureCanvas(page) {
  let hash = '';
  await expect(async () => {
    const box = await page.getByTestId('canvas').boundingBox();
    // The card's rounded corners are not antialiased the same way on every paint.
    const clip = { ...box, x: box.x + RADII.card, width: box.width - 2 * RADII.card };
    const image = await page.screenshot({ clip });
    const previousHash = hash;
    hash = createHash('sha1').update(image).digest('hex');
    expect(image.length).toBeGreaterThan(MAX_BLANK_IMAGE_BYTES);
    expect(hash).toBe(previousHash);
  }).toPass({ intervals: [50] });
  return hash;
}
