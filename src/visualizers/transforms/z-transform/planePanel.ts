import { createFromPolar, getModulus, type Complex } from '@/math/complex/complexNumber';
import { removeNoise } from '@/math/expression/denoisedArithmetic';

import {
  listPoles,
  type TransformPanel,
  type TransformProblem,
  type TransformState,
} from '../../differential-equations/laplace/transformProblem';
import type { Handle, Point } from '../../model/marks';
import { setAtPath, setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { snapRoot } from '../../parts/rootDragging';
import { snapValue } from '../../parts/snapping';
import { buildPlaneMarks } from './planeMarks';
import { MIN_RADIUS, PLANE_FRAME } from './sequenceProblem';

const POINT_HANDLE_ID = 'z';
const MIN_VIEW_RADIUS = 1.2;
/** A zero beyond this multiple of the poles' extent is left out of the view. */
const MAX_ZERO_RATIO = 3;
/** The view's least height, as a share of its width. */
const MIN_HEIGHT_SHARE = 0.7;
const UNIT_CIRCLE_SNAP_PX = 3;
const ANGLE_STEP = Math.PI / 60;

function fitView({ state, prepared }: TransformProblem): ViewFit {
  const { radius, angle } = state.values;
  const points = [...listPoles(state.data), createFromPolar(radius, angle)];
  const extent = Math.max(MIN_VIEW_RADIUS, ...points.map(getModulus));
  points.push(...prepared.zeros.filter((zero) => getModulus(zero) < MAX_ZERO_RATIO * extent));
  const xRadius = Math.max(MIN_VIEW_RADIUS, ...points.map(({ re }) => Math.abs(re)));
  const heights = points.map(({ im }) => Math.abs(im));
  const yRadius = Math.max(MIN_VIEW_RADIUS, MIN_HEIGHT_SHARE * xRadius, ...heights);
  return { ...fitBounds([-xRadius, xRadius], [-yRadius, yRadius]), equalScale: true };
}

/** A pole's id is its factor's index, followed by " conjugate" for the lower pole of a pair. */
function listHandles({ state }: TransformProblem): Handle[] {
  'worklet';
  const point = createFromPolar(state.values.radius, state.values.angle);
  const handles: Handle[] = [
    { id: POINT_HANDLE_ID, label: 'Point z', x: point.re, y: point.im, color: 'yellow' },
  ];
  state.data.poles.forEach(({ re, im }, index) => {
    const label = `Pole ${index + 1}`;
    handles.push({ id: String(index), label, x: re, y: im ?? 0 });
    if (im !== undefined) {
      handles.push({ id: `${index} conjugate`, label: `${label}, conjugate`, x: re, y: -im });
    }
  });
  return handles;
}

function isNearUnitCircle({ x, y }: Point, view: View): boolean {
  'worklet';
  return Math.abs(Math.hypot(x, y) - 1) * view.xScale < UNIT_CIRCLE_SNAP_PX;
}

function snapAngle({ x, y }: Point): number {
  'worklet';
  return Math.round(Math.atan2(y, x) / ANGLE_STEP) * ANGLE_STEP;
}

function movePoint({ state }: TransformProblem, point: Point, view: View): TransformState {
  'worklet';
  const distance = Math.max(MIN_RADIUS, snapValue(Math.hypot(point.x, point.y), view.xScale));
  const radius = isNearUnitCircle(point, view) ? 1 : distance;
  return setValues(state, { radius, angle: snapAngle(point) });
}

/** Snaps to the unit circle too, since stability changes exactly on it. */
function snapPole(point: Point, view: View): Complex {
  'worklet';
  if (!isNearUnitCircle(point, view)) {
    return snapRoot(point, view);
  }
  const { re, im } = createFromPolar(1, snapAngle(point));
  return { re: removeNoise(re, 1), im: removeNoise(im, 1) };
}

function moveHandle(problem: TransformProblem, move: HandleMove, view: View): TransformState {
  'worklet';
  if (move.handleId === POINT_HANDLE_ID) {
    return movePoint(problem, move, view);
  }
  const index = Number.parseInt(move.handleId, 10);
  const isPair = problem.state.data.poles[index].im !== undefined;
  const pole = snapPole({ x: move.x, y: isPair ? Math.abs(move.y) : 0 }, view);
  return setAtPath(problem.state, ['data', 'poles', index], isPair ? pole : { re: pole.re });
}

export const planePanel: TransformPanel = {
  frame: PLANE_FRAME,
  fitView,
  buildMarks: buildPlaneMarks,
  listHandles,
  moveHandle,
  handleTap: (problem, tap, view) =>
    tap.handleId === null ? movePoint(problem, tap, view) : problem.state,
};
