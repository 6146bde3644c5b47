import { clampValue } from '@/math/scalars';
import { GUTTER } from '@/theme/tokens';
import type { Size } from '@/visualizers/model/view';

export const SIDE_COLUMN_WIDTH = 390;

const WIDE_BREAKPOINT = 720;
const MIN_CANVAS_HEIGHT = 240;
const MIN_EDITING_CANVAS_HEIGHT = 96;
const CANVAS_HEIGHT_SHARE = 0.42;
const HEADLINE_HEIGHT = 130;
const KEYPAD_HEIGHT = 392;

export function isWideLayout({ width, height }: Size): boolean {
  return width >= WIDE_BREAKPOINT && width > height;
}

/** `area` is the space below the header. */
export function getCanvasSize(area: Size): Size {
  if (isWideLayout(area)) {
    const height = Math.max(MIN_CANVAS_HEIGHT, area.height - HEADLINE_HEIGHT);
    return { width: area.width - SIDE_COLUMN_WIDTH - GUTTER, height };
  }
  const height = Math.max(MIN_CANVAS_HEIGHT, Math.round(area.height * CANVAS_HEIGHT_SHARE));
  return { width: area.width - 2 * GUTTER, height };
}

/** The canvas is scaled down whole above the keypad, because a diagram has a minimum layout size. */
export function getEditingScale(area: Size, bottomInset: number): number {
  if (isWideLayout(area)) {
    return 1;
  }
  const { height } = getCanvasSize(area);
  return (
    clampValue(area.height - KEYPAD_HEIGHT - bottomInset, MIN_EDITING_CANVAS_HEIGHT, height) /
    height
  );
}
