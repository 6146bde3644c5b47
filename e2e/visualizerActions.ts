import { expect } from './fixtures';
import { pressButton } from './studyActions';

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

/** Returns the canvas pixels once two successive screenshots agree. */
export async function captureCanvas(page) {
  let image = '';
  await expect(async () => {
    const previousImage = image;
    image = (await page.getByTestId('canvas').screenshot()).toString('base64');
    expect(image === previousImage).toBe(true);
  }).toPass();
  return image;
}
