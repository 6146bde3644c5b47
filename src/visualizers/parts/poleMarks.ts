import type { ColorRole, Mark, Point } from '../model/marks';
import type { View } from '../model/view';
import { traceCross } from './shapes';

export interface PoleStyle {
  crossRadiusPx: number;
  haloRadiusPx: number;
  strokeWidth: number;
}

/** Draws each draggable pole as a cross on a halo. */
export function buildPoleMarks(
  poles: Point[],
  color: ColorRole,
  style: PoleStyle,
  view: View,
): Mark[] {
  'worklet';
  const coordinates = poles.flatMap(({ x, y }) => [x, y]);
  const pieces = poles.flatMap((pole) => traceCross(pole, style.crossRadiusPx, view));
  return [
    {
      kind: 'points',
      coordinates,
      color,
      radius: style.haloRadiusPx,
      opacity: 0.22,
      repelsLabels: true,
    },
    { kind: 'curve', pieces, color, width: style.strokeWidth },
  ];
}
