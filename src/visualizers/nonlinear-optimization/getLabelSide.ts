import type { LabelSide, Point } from '../model/marks';

const SIDES: LabelSide[] = [
  'right',
  'aboveRight',
  'above',
  'aboveLeft',
  'left',
  'belowLeft',
  'below',
  'belowRight',
];

/** Returns the side that `direction` points to, with y up. */
export function getLabelSide(direction: Point): LabelSide {
  'worklet';
  const turns = Math.atan2(direction.y, direction.x) / (2 * Math.PI);
  return SIDES[Math.round((turns + 1) * SIDES.length) % SIDES.length];
}
