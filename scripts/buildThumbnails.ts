// Draws each visualizer's default scene in both themes, and writes the module that lists the images.
import { getSkiaExports, ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { createRenderKit } from '@/components/visualizer/render/createRenderKit';
import { drawPanels } from '@/components/visualizer/render/drawPanels';
import type { RenderKit } from '@/components/visualizer/render/renderKit';
import { catalog } from '@/services/catalog';
import { PALETTES } from '@/theme/tokens';
import { loadLinkedProblem } from '@/visualizers/model/loadProblem';
import type { Mark } from '@/visualizers/model/marks';
import {
  buildPictures,
  createScene,
  listViews,
  type PanelPicture,
} from '@/visualizers/model/scene';
import type { Visualizer } from '@/visualizers/model/visualizer';
import { listVisualizers } from '@/visualizers/registry';

const OUTPUT_DIRECTORY = 'assets/generated/thumbnails';
const FONT_PATH = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');

/** The scene is laid out at this size and then reduced, so that diagrams keep their proportions. */
const LAYOUT_SIZE = 240;
const IMAGE_SIZE = 216;
const IMAGE_QUALITY = 92;
const STROKE_SCALE = 2;

function simplifyMark(mark: Mark): Mark[] {
  if (mark.kind === 'axes') {
    return [{ kind: 'axes', x: { ticks: 'none' }, y: { ticks: 'none' } }];
  }
  return mark.kind === 'label' || mark.kind === 'legend' ? [] : [mark];
}

function buildDefaultPictures(visualizer: Visualizer): PanelPicture[] {
  const { id, panels } = visualizer;
  const { problem } = loadLinkedProblem(visualizer, catalog.visualizerById.get(id)!, '{}');
  const size = { width: LAYOUT_SIZE, height: LAYOUT_SIZE };
  const views = listViews(panels, createScene(panels, problem), size);
  return buildPictures(panels, problem, views).map((picture) => ({
    ...picture,
    marks: picture.marks.flatMap(simplifyMark),
  }));
}

function renderImage(pictures: PanelPicture[], kit: RenderKit): Uint8Array {
  const surface = kit.skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE)!;
  const canvas = surface.getCanvas();
  canvas.clear(kit.colors.page);
  canvas.scale(IMAGE_SIZE / LAYOUT_SIZE, IMAGE_SIZE / LAYOUT_SIZE);
  drawPanels(canvas, kit, pictures, null);
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.WEBP, IMAGE_QUALITY);
}

/** Metro bundles an image only where a `require` names its file. */
function createIndexSource(): string {
  const entries = listVisualizers().map(
    ({ id }) =>
      `  '${id}': { light: require('./${id}-light.webp'), dark: require('./${id}-dark.webp') },`,
  );
  const type = 'Record<string, { light: number; dark: number }>';
  return [`export const THUMBNAILS: ${type} = {`, ...entries, '};', ''].join('\n');
}

async function buildThumbnails(): Promise<void> {
  await LoadSkiaWeb();
  const { Skia } = getSkiaExports();
  const fontData = Skia.Data.fromBytes(readFileSync(FONT_PATH));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [themeName, palette] of Object.entries(PALETTES)) {
    const kit = createRenderKit(Skia, typeface, palette, STROKE_SCALE);
    for (const visualizer of listVisualizers()) {
      const image = renderImage(buildDefaultPictures(visualizer), kit);
      writeFileSync(`${OUTPUT_DIRECTORY}/${visualizer.id}-${themeName}.webp`, image);
    }
  }
  writeFileSync(`${OUTPUT_DIRECTORY}/index.ts`, createIndexSource());
}

void buildThumbnails();
