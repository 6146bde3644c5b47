import { formatCompact } from '@/math/formatNumber';
import { clampValue } from '@/math/scalars';

import type { AxesMark } from '../model/marks';
import { getProjection, type View } from '../model/view';
import type { GlyphWidths } from './glyphs';
import { centerText, LABEL_FONT_SIZE, TICK_FONT_SIZE, type PlacedText } from './placedText';
import { listTicks } from './ticks';

const TICK_DIGITS = 12;
const AXIS_GAP_PX = 6;
const ROW_OFFSET_PX = 12;
const CORNER_INSET_PX = 16;

/** Lists the axis names, then the tick labels. They stay at the frame when an axis is out of view. */
export function placeAxisText(mark: AxesMark, view: View, glyphWidths: GlyphWidths): PlacedText[] {
  'worklet';
  const { xFactor, xOffset, yFactor, yOffset } = getProjection(view);
  const right = view.left + view.width;
  const rowY = clampValue(
    yOffset + ROW_OFFSET_PX,
    view.top + ROW_OFFSET_PX,
    view.top + view.height - ROW_OFFSET_PX,
  );
  const texts: PlacedText[] = [];

  if (mark.x?.label) {
    const text = centerText(mark.x.label, { x: 0, y: rowY }, LABEL_FONT_SIZE, 'ink', glyphWidths);
    text.left = right - CORNER_INSET_PX - text.width;
    texts.push(text);
  }
  if (mark.y?.label) {
    const text = centerText(
      mark.y.label,
      { x: 0, y: view.top + CORNER_INSET_PX },
      LABEL_FONT_SIZE,
      'ink',
      glyphWidths,
    );
    text.left = clampValue(
      xOffset + AXIS_GAP_PX,
      view.left + CORNER_INSET_PX,
      right - CORNER_INSET_PX - text.width,
    );
    texts.push(text);
  }

  const yTicks = listTicks(view.yMin, view.yMax, view.yScale, mark.y);
  const labelsZero = yTicks.length === 0 || mark.x?.ticks === 'integer';
  for (const tick of listTicks(view.xMin, view.xMax, view.xScale, mark.x)) {
    if (tick !== 0 || labelsZero) {
      const center = { x: xOffset + xFactor * tick, y: rowY };
      texts.push(
        centerText(formatCompact(tick, TICK_DIGITS), center, TICK_FONT_SIZE, 'quiet', glyphWidths),
      );
    }
  }
  for (const tick of yTicks) {
    if (tick !== 0) {
      const center = { x: 0, y: yOffset + yFactor * tick };
      const text = centerText(
        formatCompact(tick, TICK_DIGITS),
        center,
        TICK_FONT_SIZE,
        'quiet',
        glyphWidths,
      );
      const textRight = Math.min(xOffset, right) - AXIS_GAP_PX;
      text.left = Math.max(textRight - text.width, view.left + AXIS_GAP_PX);
      texts.push(text);
    }
  }
  return texts;
}
