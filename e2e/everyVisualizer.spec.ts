import { catalog } from '@/services/catalog';

import { expect, test } from './fixtures';
import { captureCanvas, dragBy, getCenter, openVisualizer } from './visualizerActions';

async function touchPicture(page) {
  const dragHandles = page.getByTestId(/^drag-handle-/);
  if ((await dragHandles.count()) > 0) {
    await dragBy(page, dragHandles.first(), -40, 35);
    return;
  }
  const { x, y } = await getCenter(page.getByTestId(/^tap-handle-/).nth(1));
  await page.mouse.click(x, y);
}

for (const { id } of catalog.visualizers) {
  test(`${id} redraws when its picture is touched`, async ({ page }) => {
    await openVisualizer(page, id);
    const imageBefore = await captureCanvas(page);

    await touchPicture(page);

    await expect.poll(async () => (await captureCanvas(page)) !== imageBefore).toBe(true);
  });
}
