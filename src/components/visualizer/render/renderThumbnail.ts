import { Skia } from '@shopify/react-native-skia';

import type { Mark } from '@/visualizers/model/marks';
import { buildPictures, createScene, listViews } from '@/visualizers/model/scene';
import type { AnyProblem, Visualizer } from '@/visualizers/model/visualizer';

import { drawPanels } from './drawPanels';
import type { RenderKit } from './renderKit';

export const THUMBNAIL_STROKE_SCALE = 2;

/** The scene is laid out at this size and then reduced, so that diagrams keep their proportions. */
const LAYOUT_SIZE = 240;
const IMAGE_SIZE = 192;

function simplifyMark(mark: Mark): Mark[] {
  if (mark.kind === 'axes') {
    return [{ kind: 'axes', x: { ticks: 'none' }, y: { ticks: 'none' } }];
  }
  return mark.kind === 'label' || mark.kind === 'legend' ? [] : [mark];
}

/** Draws `problem` on a raster surface and returns a PNG data URI. */
export function renderThumbnail(
  { panels }: Visualizer,
  problem: AnyProblem,
  kit: RenderKit,
): string {
  const surface = Skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${IMAGE_SIZE} px raster surface`);
  }
  const views = listViews(panels, createScene(panels, problem), {
    width: LAYOUT_SIZE,
    height: LAYOUT_SIZE,
  });
  const pictures = buildPictures(panels, problem, views).map((picture) => ({
    ...picture,
    marks: picture.marks.flatMap(simplifyMark),
  }));
  const canvas = surface.getCanvas();
  canvas.clear(kit.colors.page);
  canvas.scale(IMAGE_SIZE / LAYOUT_SIZE, IMAGE_SIZE / LAYOUT_SIZE);
  drawPanels(canvas, kit, pictures, null);
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
}
