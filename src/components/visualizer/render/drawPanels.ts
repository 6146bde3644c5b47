import type { ClipOp, SkCanvas } from '@shopify/react-native-skia';

import type { PlacedText } from '@/visualizers/layout/placedText';
import { placeText } from '@/visualizers/layout/placeText';
import type { Handle } from '@/visualizers/model/marks';
import type { PanelPicture } from '@/visualizers/model/scene';
import { projectPoint, type View } from '@/visualizers/model/view';

import { drawShapes } from './drawShapes';
import { configureFill, configureStroke, type RenderKit } from './renderKit';

const INTERSECT: ClipOp.Intersect = 1;

const HALO_RADIUS = 15;
const ACTIVE_HALO_RADIUS = 26;
const RING_RADIUS = 8;
const KNOB_RADIUS = 6;
/** The baseline's distance below the top of a text box that centres digits in it, per font pixel. */
const BASELINE_SHARE = 0.86;

function drawKnob(
  canvas: SkCanvas,
  kit: RenderKit,
  handle: Handle,
  view: View,
  isActive: boolean,
): void {
  'worklet';
  if (handle.color === undefined) {
    return;
  }
  const { x, y } = projectPoint(view, handle);
  canvas.drawCircle(
    x,
    y,
    isActive ? ACTIVE_HALO_RADIUS : HALO_RADIUS,
    configureFill(kit, handle.color, 0.22),
  );
  canvas.drawCircle(x, y, RING_RADIUS, configureFill(kit, 'onAccent'));
  canvas.drawCircle(x, y, KNOB_RADIUS, configureFill(kit, handle.color));
}

function drawTexts(canvas: SkCanvas, kit: RenderKit, texts: PlacedText[]): void {
  'worklet';
  texts.forEach(
    ({ text, left, top, width, height, fontSize, color, opacity, hasBackdrop }, index) => {
      if (hasBackdrop) {
        const rect = { x: left - 3, y: top - 2, width: width + 6, height: height + 4 };
        canvas.drawRRect({ rect, rx: 5, ry: 5 }, configureFill(kit, 'page', 0.85));
      }
      if (index === 0 || fontSize !== texts[index - 1].fontSize) {
        kit.font.setSize(fontSize);
      }
      canvas.drawText(
        text,
        left,
        top + BASELINE_SHARE * fontSize,
        configureFill(kit, color, opacity),
        kit.font,
      );
    },
  );
}

/** Separates a panel from the panels above it and to its left. */
function drawDividers(canvas: SkCanvas, kit: RenderKit, { left, top, width, height }: View): void {
  'worklet';
  if (top > 0) {
    canvas.drawLine(left, top, left + width, top, configureStroke(kit, { color: 'outline' }));
  }
  if (left > 0) {
    canvas.drawLine(left, top, left, top + height, configureStroke(kit, { color: 'outline' }));
  }
}

export function drawPanels(
  canvas: SkCanvas,
  kit: RenderKit,
  pictures: PanelPicture[],
  activeHandleId: string | null,
): void {
  'worklet';
  pictures.forEach((picture) => {
    const { view, marks, handles } = picture;
    canvas.save();
    canvas.clipRect(
      { x: view.left, y: view.top, width: view.width, height: view.height },
      INTERSECT,
      false,
    );
    drawShapes(canvas, kit, marks, view);
    handles.forEach((handle) => drawKnob(canvas, kit, handle, view, handle.id === activeHandleId));
    drawTexts(canvas, kit, placeText(picture, kit.glyphWidths));
    canvas.restore();
    drawDividers(canvas, kit, view);
  });
}
