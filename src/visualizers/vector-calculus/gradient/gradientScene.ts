import { chooseLevels } from '@/math/contours/chooseLevels';
import { traceContours, traceLevelCurve } from '@/math/contours/traceContours';
import { evaluateBatch } from '@/math/expression/evaluateBatch';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { linearizeField, type ScalarField } from '@/math/fields/scalarField';
import { roundToStep } from '@/math/scalars';
import type { Vector3 } from '@/math/vector3';

import type { Handle, Mark, Point } from '../../model/marks';
import { setValues, type NoData, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove, Problem } from '../../model/visualizer';
import { buildContourLines, buildContourShading, createViewGrid } from '../../parts/contourMarks';
import { getReferenceMagnitude, listFieldGrid } from '../../parts/fieldArrows';
import { traceCircle } from '../../parts/shapes';
import { snapPoint } from '../../parts/snapping';
import { getPointScope } from '../fieldInput';
import { listSliceEntries } from '../probeScene';

export type GradientProblem = Problem<NoData, ScalarField>;

const LEVEL_COUNT = 6;
const DRAGGING_CELL_PX = 20;
/** Levels and the arrow's scale come from a grid that stays the same during a drag. */
const SURVEY_SPACING_PX = 48;
const DIRECTION_LENGTH_PX = 76;
const HANDLE_RADIUS_PX = 10;
/** The gradient's arrow approaches this length as the slope grows. */
const MAX_GRADIENT_LENGTH_PX = 110;
const DIRECTION_STEP = 0.01;

/** Returns the point `distance` from (x0, y0) along the horizontal part of u. */
function getPointAlongDirection(values: Record<string, number>, distance: number): Point {
  'worklet';
  const heading = Math.atan2(values.uy, values.ux);
  return {
    x: values.x0 + distance * Math.cos(heading),
    y: values.y0 + distance * Math.sin(heading),
  };
}

function buildLevelMarks({ state, prepared }: GradientProblem, level: number, view: View): Mark[] {
  'worklet';
  const scope = getPointScope(state.values);
  const survey = evaluateBatch(prepared.expression, scope, listFieldGrid(view, SURVEY_SPACING_PX));
  const grid = createViewGrid(view, DRAGGING_CELL_PX);
  const heights = evaluateBatch(prepared.expression, scope, { x: grid.xs, y: grid.ys });
  const contours = traceContours(grid, heights, chooseLevels(survey, LEVEL_COUNT));
  return [
    ...buildContourShading(contours, 'accent'),
    { kind: 'axes', hidesGrid: true },
    buildContourLines(contours, 'accent'),
    { kind: 'curve', pieces: traceLevelCurve(grid, heights, level), color: 'yellow' },
  ];
}

/** Returns the tip of the gradient's arrow, relative to its tail. */
function scaleGradient({ state, prepared }: GradientProblem, slopes: Vector3, view: View): Point {
  'worklet';
  const scope = getPointScope(state.values);
  const survey = listFieldGrid(view, 2 * SURVEY_SPACING_PX);
  const typicalSlope = getReferenceMagnitude([
    ...evaluateBatch(prepared.partials[0], scope, survey),
    ...evaluateBatch(prepared.partials[1], scope, survey),
  ]);
  const divisor = Math.hypot(slopes[0], slopes[1], typicalSlope / 4);
  const maxLength = MAX_GRADIENT_LENGTH_PX / view.xScale;
  return { x: maxLength * (slopes[0] / divisor), y: maxLength * (slopes[1] / divisor) };
}

/** The projections of `arrow` onto all directions lie on the circle with `arrow` as a diameter. */
function buildProjectionMarks(values: Record<string, number>, arrow: Point): Mark[] {
  'worklet';
  const { x0, y0, ux, uy } = values;
  if (ux === 0 && uy === 0) {
    return [];
  }
  const foot = getPointAlongDirection(values, (arrow.x * ux + arrow.y * uy) / Math.hypot(ux, uy));
  const midpoint = { x: x0 + arrow.x / 2, y: y0 + arrow.y / 2 };
  const circle = traceCircle(midpoint, Math.hypot(arrow.x, arrow.y) / 2);
  const perpendicular = [x0 + arrow.x, y0 + arrow.y, foot.x, foot.y];
  return [
    { kind: 'curve', pieces: [circle], color: 'teal', width: 1, opacity: 0.5 },
    { kind: 'curve', pieces: [perpendicular], color: 'ink', width: 1, dashed: true },
    { kind: 'curve', pieces: [[x0, y0, foot.x, foot.y]], color: 'teal', width: 6 },
  ];
}

function buildVectorMarks(problem: GradientProblem, slopes: Vector3, view: View): Mark[] {
  'worklet';
  const { values } = problem.state;
  const arrow = scaleGradient(problem, slopes, view);
  const tip = { x: values.x0 + arrow.x, y: values.y0 + arrow.y };
  return [
    // In space the slice shows only part of each vector, so a projection in it would mislead.
    ...(problem.prepared.isSpatial ? [] : buildProjectionMarks(values, arrow)),
    { kind: 'arrows', coordinates: [values.x0, values.y0, tip.x, tip.y], color: 'coral', width: 3 },
    {
      kind: 'label',
      text: 'grad f',
      ...tip,
      color: 'coral',
      side: arrow.y < 0 ? 'below' : 'above',
    },
  ];
}

export function buildGradientMarks(problem: GradientProblem, view: View): Mark[] {
  'worklet';
  const { values } = problem.state;
  const { value, slopes, isDifferentiable } = linearizeField(
    problem.prepared,
    getPointScope(values),
  );
  const hasArrow = isDifferentiable && Math.hypot(slopes[0], slopes[1]) > ZERO_TOLERANCE;
  const handle = getPointAlongDirection(values, DIRECTION_LENGTH_PX / view.xScale);
  const tip = getPointAlongDirection(
    values,
    (DIRECTION_LENGTH_PX - HANDLE_RADIUS_PX) / view.xScale,
  );
  const hasDirection = values.ux !== 0 || values.uy !== 0;
  const direction = hasDirection ? [values.x0, values.y0, tip.x, tip.y] : [];
  return [
    ...buildLevelMarks(problem, value, view),
    { kind: 'arrows', coordinates: direction, color: 'teal', width: 1.5 },
    ...(hasArrow ? buildVectorMarks(problem, slopes, view) : []),
    { kind: 'label', text: 'u', ...handle, color: 'teal', side: values.ux < 0 ? 'left' : 'right' },
    {
      kind: 'legend',
      entries: [
        { text: 'level curve', color: 'yellow' },
        { text: 'tint: low f', color: 'accent' },
        ...listSliceEntries(problem.prepared.isSpatial, values.z0),
      ],
    },
  ];
}

export function listGradientHandles({ state: { values } }: GradientProblem, view: View): Handle[] {
  'worklet';
  const direction = getPointAlongDirection(values, DIRECTION_LENGTH_PX / view.xScale);
  return [
    { id: 'point', label: 'Point', x: values.x0, y: values.y0, color: 'yellow' },
    { id: 'direction', label: 'Direction u', ...direction, color: 'teal' },
  ];
}

export function moveGradientHandle(
  { state }: GradientProblem,
  move: HandleMove,
  view: View,
): State {
  'worklet';
  if (move.handleId === 'point') {
    const { x, y } = snapPoint(move, view);
    return setValues(state, { x0: x, y0: y });
  }
  const heading = Math.atan2(move.y - state.values.y0, move.x - state.values.x0);
  return setValues(state, {
    ux: roundToStep(Math.cos(heading), DIRECTION_STEP),
    uy: roundToStep(Math.sin(heading), DIRECTION_STEP),
  });
}
