import type { SkCanvas } from '@shopify/react-native-skia';

import { listTicks } from '@/visualizers/layout/ticks';
import {
  DEFAULT_POINT_RADIUS,
  type AxesMark,
  type Mark,
  type PointsMark,
  type RectsMark,
} from '@/visualizers/model/marks';
import { getProjection, type Projection, type View } from '@/visualizers/model/view';

import { drawArrows, drawPieces } from './drawPaths';
import { configureFill, configureStroke, type RenderKit } from './renderKit';

const DEFAULT_REGION_OPACITY = 0.22;

function drawAxes(canvas: SkCanvas, kit: RenderKit, mark: AxesMark, view: View): void {
  'worklet';
  const { xFactor, xOffset, yFactor, yOffset } = getProjection(view);
  const { left, top } = view;
  const right = left + view.width;
  const bottom = top + view.height;
  if (!mark.hidesGrid) {
    const gridPaint = configureStroke(kit, { color: 'outline', width: 1, opacity: 0.6 });
    listTicks(view.xMin, view.xMax, view.xScale, mark.x).forEach((tick) => {
      const x = xOffset + xFactor * tick;
      canvas.drawLine(x, top, x, bottom, gridPaint);
    });
    listTicks(view.yMin, view.yMax, view.yScale, mark.y).forEach((tick) => {
      const y = yOffset + yFactor * tick;
      canvas.drawLine(left, y, right, y, gridPaint);
    });
  }
  const axisPaint = configureStroke(kit, { color: 'quiet', width: 1, opacity: 0.8 });
  canvas.drawLine(left, yOffset, right, yOffset, axisPaint);
  if (mark.y?.ticks !== 'none') {
    canvas.drawLine(xOffset, top, xOffset, bottom, axisPaint);
  }
}

function drawPoints(
  canvas: SkCanvas,
  kit: RenderKit,
  mark: PointsMark,
  projection: Projection,
): void {
  'worklet';
  const { coordinates, color, opacity } = mark;
  const radius = mark.radius ?? DEFAULT_POINT_RADIUS;
  const fillPaint = configureFill(kit, mark.open ? 'page' : color, opacity);
  const ringPaint = mark.open ? configureStroke(kit, { color, opacity }) : null;
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = projection.xOffset + projection.xFactor * coordinates[index];
    const y = projection.yOffset + projection.yFactor * coordinates[index + 1];
    canvas.drawCircle(x, y, radius, fillPaint);
    if (ringPaint) {
      canvas.drawCircle(x, y, radius, ringPaint);
    }
  }
}

function drawRects(
  canvas: SkCanvas,
  kit: RenderKit,
  mark: RectsMark,
  projection: Projection,
): void {
  'worklet';
  const { xFactor, xOffset, yFactor, yOffset } = projection;
  const { coordinates, color, opacity, cornerRadius, outlineWidth } = mark;
  const paint =
    outlineWidth === undefined
      ? configureFill(kit, color, opacity)
      : configureStroke(kit, { color, opacity, width: outlineWidth });
  for (let index = 0; index < coordinates.length; index += 4) {
    const x1 = xOffset + xFactor * coordinates[index];
    const y1 = yOffset + yFactor * coordinates[index + 1];
    const x2 = xOffset + xFactor * coordinates[index + 2];
    const y2 = yOffset + yFactor * coordinates[index + 3];
    const rect = {
      x: Math.min(x1, x2),
      y: Math.min(y1, y2),
      width: Math.abs(x2 - x1),
      height: Math.abs(y2 - y1),
    };
    if (cornerRadius === undefined) {
      canvas.drawRect(rect, paint);
    } else {
      canvas.drawRRect({ rect, rx: cornerRadius, ry: cornerRadius }, paint);
    }
  }
}

/** Draws every mark but text, which is laid out separately. */
export function drawShapes(canvas: SkCanvas, kit: RenderKit, marks: Mark[], view: View): void {
  'worklet';
  const projection = getProjection(view);
  marks.forEach((mark) => {
    switch (mark.kind) {
      case 'curve':
        drawPieces(
          canvas,
          kit,
          mark.pieces,
          mark.closed ?? false,
          projection,
          configureStroke(kit, mark),
        );
        break;
      case 'region': {
        const paint = configureFill(kit, mark.color, mark.opacity ?? DEFAULT_REGION_OPACITY);
        drawPieces(canvas, kit, mark.pieces, true, projection, paint);
        break;
      }
      case 'arrows':
        drawArrows(canvas, kit, mark, projection);
        break;
      case 'points':
        drawPoints(canvas, kit, mark, projection);
        break;
      case 'rects':
        drawRects(canvas, kit, mark, projection);
        break;
      case 'axes':
        drawAxes(canvas, kit, mark, view);
        break;
    }
  });
}
