import { clampValue } from '@/math/scalars';

import type { Handle, Point } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { snapPoint, snapValue } from '../parts/snapping';

export const RADIUS_LIMIT = { min: 0.001, max: 1000 };

const DEFAULT_HALF_SPAN = 2.6;
/** The room kept round the centre, in radii, for the circle and its arrows. */
const REACH_IN_RADII = 1.6;
/** Between two of the arrows on the circle. */
const RADIUS_HANDLE_ANGLE = (-5 * Math.PI) / 16;

/** Fits a square about the origin, shifted and widened just enough to show `reach` round `point`. */
export function fitAroundPoint(point: Point, reach: number): ViewFit {
  const halfSpan = Math.max(DEFAULT_HALF_SPAN, reach);
  const slack = halfSpan - reach;
  const x = point.x - clampValue(point.x, -slack, slack);
  const y = point.y - clampValue(point.y, -slack, slack);
  return {
    xMin: x - halfSpan,
    xMax: x + halfSpan,
    yMin: y - halfSpan,
    yMax: y + halfSpan,
    equalScale: true,
  };
}

export function fitCircle({ state }: { state: State<unknown> }): ViewFit {
  const { x0, y0, radius } = state.values;
  return fitAroundPoint({ x: x0, y: y0 }, REACH_IN_RADII * radius);
}

export function listCircleHandles({ state }: { state: State<unknown> }): Handle[] {
  'worklet';
  const { x0, y0, radius } = state.values;
  return [
    { id: 'center', label: 'Centre of the circle', x: x0, y: y0, color: 'yellow' },
    {
      id: 'radius',
      label: 'Radius of the circle',
      x: x0 + radius * Math.cos(RADIUS_HANDLE_ANGLE),
      y: y0 + radius * Math.sin(RADIUS_HANDLE_ANGLE),
      color: 'accent',
    },
  ];
}

export function moveCircleHandle<Data>(
  { state }: { state: State<Data> },
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  if (move.handleId === 'center') {
    const { x, y } = snapPoint(move, view);
    return setValues(state, { x0: x, y0: y });
  }
  const distance = Math.hypot(move.x - state.values.x0, move.y - state.values.y0);
  const radius = clampValue(snapValue(distance, view.xScale), RADIUS_LIMIT.min, RADIUS_LIMIT.max);
  return setValues(state, { radius });
}
