import type { ColorRole, Point } from '../model/marks';
import type { Frame } from '../model/view';
import { measureText, type GlyphWidths } from './glyphs';

/** A line of text and its box, in canvas pixels. */
export interface PlacedText extends Frame {
  text: string;
  fontSize: number;
  color: ColorRole;
  opacity: number;
  hasBackdrop: boolean;
}

export const LABEL_FONT_SIZE = 12;
export const TICK_FONT_SIZE = 11;

export function centerText(
  text: string,
  center: Point,
  fontSize: number,
  color: ColorRole,
  glyphWidths: GlyphWidths,
): PlacedText {
  'worklet';
  const width = measureText(text, fontSize, glyphWidths);
  return {
    text,
    fontSize,
    color,
    opacity: 1,
    hasBackdrop: false,
    left: center.x - width / 2,
    top: center.y - fontSize / 2,
    width,
    height: fontSize,
  };
}

/** Whether `box` comes within `gap` pixels of any of `obstacles`. */
export function collidesWith(box: Frame, obstacles: Frame[], gap: number): boolean {
  'worklet';
  const left = box.left - gap;
  const right = box.left + box.width + gap;
  const top = box.top - gap;
  const bottom = box.top + box.height + gap;
  for (let index = 0; index < obstacles.length; index += 1) {
    const other = obstacles[index];
    const overlapsInX = left < other.left + other.width && other.left < right;
    if (overlapsInX && top < other.top + other.height && other.top < bottom) {
      return true;
    }
  }
  return false;
}

/** Whether `box` lies inside `frame`, clear of its edges and its rounded corners. */
export function fitsInFrame(box: Frame, frame: Frame): boolean {
  'worklet';
  const xMargin = Math.min(box.left - frame.left, frame.left + frame.width - box.left - box.width);
  const yMargin = Math.min(box.top - frame.top, frame.top + frame.height - box.top - box.height);
  return xMargin >= 3 && yMargin >= 3 && xMargin + yMargin >= 18;
}
