import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { Handle, Mark, Point } from '../model/marks';
import { setAtPath, type State } from '../model/state';
import type { View } from '../model/view';
import { snapValue } from '../parts/snapping';

export const OBJECTIVE_HANDLE_ID = 'objective';

const DIAL_INSET_PX = 46;
const DIAL_RADIUS_PX = 28;
const ARROW_SHARE = 0.72;

/** Converts a pixel offset from the dial's centre, with y up, to world coordinates. */
function getDialPoint(offsetX: number, offsetY: number, view: View): Point {
  'worklet';
  return {
    x: view.xMax + (offsetX - DIAL_INSET_PX) / view.xScale,
    y: view.yMax + (offsetY - DIAL_INSET_PX) / view.yScale,
  };
}

/** Returns the point `radius` pixels from the centre, at right angles on screen to the level lines. */
function getGradientPoint(objective: number[], radius: number, view: View): Point {
  'worklet';
  const angle = Math.atan2(objective[1] / view.yScale, objective[0] / view.xScale);
  return getDialPoint(radius * Math.cos(angle), radius * Math.sin(angle), view);
}

export function getObjectiveHandle({ objective }: LinearProgram, view: View): Handle {
  'worklet';
  return {
    id: OBJECTIVE_HANDLE_ID,
    label: 'Objective direction',
    color: 'yellow',
    ...getGradientPoint(objective, DIAL_RADIUS_PX, view),
  };
}

/** Draws a dial whose arrow points where z grows. It stays still while the optimum jumps. */
export function buildDialMarks({ objective }: LinearProgram, view: View): Mark[] {
  'worklet';
  const center = getDialPoint(0, 0, view);
  const tail = getGradientPoint(objective, -DIAL_RADIUS_PX * ARROW_SHARE, view);
  const tip = getGradientPoint(objective, DIAL_RADIUS_PX * ARROW_SHARE, view);
  return [
    {
      kind: 'points',
      coordinates: [center.x, center.y],
      color: 'fill',
      radius: DIAL_RADIUS_PX,
      repelsLabels: true,
    },
    { kind: 'arrows', coordinates: [tail.x, tail.y, tip.x, tip.y], color: 'yellow' },
    {
      kind: 'text',
      text: 'z grows',
      color: 'yellow',
      size: 11,
      hasBackdrop: true,
      ...getDialPoint(0, -DIAL_RADIUS_PX - 9, view),
    },
  ];
}

/** Turns the objective towards `point`, keeping its length. */
export function turnObjective<Data extends LinearProgram>(
  state: State<Data>,
  point: Point,
  view: View,
): State<Data> {
  'worklet';
  const center = getDialPoint(0, 0, view);
  const angle = Math.atan2(
    (point.y - center.y) * view.yScale ** 2,
    (point.x - center.x) * view.xScale ** 2,
  );
  // One significant digit, so that rounding the coefficients cannot make the length drift.
  const length = Number(Math.hypot(...state.data.objective).toPrecision(1)) || 1;
  const scale = (4 * DIAL_RADIUS_PX) / length;
  const objective = [Math.cos(angle), Math.sin(angle)].map((share) =>
    snapValue(share * length, scale),
  );
  return setAtPath(state, ['data', 'objective'], objective);
}
