import type { Matrix } from '@/math/linear/realMatrix';

import type { ColorRole, Coordinates, LabelSide, Mark, Point } from '../model/marks';
import type { View, ViewFit } from '../model/view';
import { fitBounds } from '../parts/fitting';
import { snapValue } from '../parts/snapping';

interface VectorStyle {
  label?: string;
  color: ColorRole;
  /** Ends the arrow at the rim of a handle's knob, which would otherwise cover its head. */
  hasKnob?: boolean;
}

const KNOB_RADIUS_PX = 8;
/** Leaves room beyond each tip for its label. */
const FIT_HEADROOM = 1.15;
/** Entries snap more coarsely than other values, so that a finger can land on a whole number. */
const SNAP_COARSENESS = 3;

export function snapEntry(value: number, scale: number): number {
  'worklet';
  return snapValue(value, scale / SNAP_COARSENESS);
}

export function snapVector(point: Point, view: View): number[] {
  'worklet';
  return [snapEntry(point.x, view.xScale), snapEntry(point.y, view.yScale)];
}

/** Applies a 2×2 matrix to each point of `coordinates`. */
export function transformCoordinates(
  [[a, b], [c, d]]: Matrix,
  coordinates: Coordinates,
): Coordinates {
  'worklet';
  const images: Coordinates = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    images.push(a * x + b * y, c * x + d * y);
  }
  return images;
}

/** Fits the origin and `points`, with the same scale on both axes. */
export function fitPoints(points: number[][]): ViewFit {
  const xs = points.map((point) => point[0] * FIT_HEADROOM);
  const ys = points.map((point) => point[1] * FIT_HEADROOM);
  return { ...fitBounds([0, ...xs], [0, ...ys]), equalScale: true };
}

export function getOutwardSide(x: number, y: number): LabelSide {
  'worklet';
  if (y >= 0) {
    return x >= 0 ? 'aboveRight' : 'aboveLeft';
  }
  return x >= 0 ? 'belowRight' : 'belowLeft';
}

/** Draws an arrow from the origin to `tip`. */
export function buildVectorMarks(tip: number[], style: VectorStyle, view: View): Mark[] {
  'worklet';
  const [x, y] = tip;
  const { label, color, hasKnob } = style;
  const lengthPx = Math.hypot(x, y) * view.xScale;
  const share = hasKnob ? Math.max(0, 1 - KNOB_RADIUS_PX / lengthPx) : 1;
  const arrow: Mark = {
    kind: 'arrows',
    coordinates: [0, 0, x * share, y * share],
    color,
    width: 2.5,
  };
  return label
    ? [arrow, { kind: 'label', text: label, x, y, color, side: getOutwardSide(x, y) }]
    : [arrow];
}
