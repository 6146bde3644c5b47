import { expect, test } from './fixtures';
import { beginDrag, getCenter, openVisualizer } from './visualizerActions';

const WARM_UP_FRAME_COUNT = 200;
const FRAME_COUNT = 2000;
const PROBE_BYTES = 1024;
/** Allows for fragmentation. Even one undisposed paint a frame would cost 112 KB. */
const MAX_GROWTH_BYTES = 32 * 1024;

/** The heap starts far larger than it needs to be, so its free space is measured by filling it. */
function measureUsedHeap(page) {
  return page.evaluate((probeBytes) => {
    const canvasKit = globalThis.CanvasKit;
    const ceiling = 64 * 1024 * 1024;
    const probes = [canvasKit.Malloc(Uint8Array, probeBytes)];
    while (probes.at(-1).byteOffset < ceiling) {
      probes.push(canvasKit.Malloc(Uint8Array, probeBytes));
    }
    probes.forEach((probe) => canvasKit.Free(probe));
    return ceiling - probes.length * probeBytes;
  }, PROBE_BYTES);
}

async function dragForFrames(page, center, frameCount) {
  for (let frame = 1; frame <= frameCount; frame += 1) {
    // Chromium delivers one pointer move a frame, and this call waits for its delivery.
    await page.mouse.move(center.x + 5 * (frame % 20), center.y);
  }
}

test("2,000 drag frames do not grow CanvasKit's memory", async ({ page }) => {
  test.setTimeout(600_000);
  await openVisualizer(page, 'function-plot');
  const center = await getCenter(page.getByTestId('canvas'));
  await beginDrag(page, page.getByTestId('drag-handle-x0'), -20, 0);
  await dragForFrames(page, center, WARM_UP_FRAME_COUNT);
  const usedBefore = await measureUsedHeap(page);

  await dragForFrames(page, center, FRAME_COUNT);

  expect((await measureUsedHeap(page)) - usedBefore).toBeLessThan(MAX_GROWTH_BYTES);
});
