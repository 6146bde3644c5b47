import { listHalfPlanes, type HalfPlane } from '@/math/optimize/halfPlanes';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import { solvePlanarProgram } from '@/math/optimize/solvePlanarProgram';

import type { Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { fitBounds } from '../../parts/fitting';
import { buildDialMarks } from '../objectiveDial';
import {
  buildConstraintLabels,
  buildRegionShapes,
  CLOSE_INTERCEPT_RATIO,
  fitRegion,
  traceLevelLine,
} from '../regionScene';
import type { IntegerProblem } from './prepareIntegerPoints';

const MAX_LATTICE_POINTS = 700;
const MIN_SPACING_PX = 6;
/** A region with a longer side than this is shown close up, round its optimum. */
const MAX_FITTED_SPAN = 25;
const CLOSE_UP_RADIUS = 4;
const BOUNDARY_TOLERANCE = 1e-9;

export function fitLattice({ state, prepared }: IntegerProblem): ViewFit {
  const fit = fitRegion(state.data, CLOSE_INTERCEPT_RATIO);
  const { relaxed, optima } = prepared;
  if (!relaxed || Math.max(fit.xMax - fit.xMin, fit.yMax - fit.yMin) <= MAX_FITTED_SPAN) {
    return fit;
  }
  const [xs, ys] = [0, 1].map((axis) =>
    [relaxed, ...optima].flatMap(({ point }) => [
      point[axis] - CLOSE_UP_RADIUS,
      point[axis] + CLOSE_UP_RADIUS,
    ]),
  );
  return fitBounds(xs, ys);
}

/** Returns the feasible y at `x`. The interval is empty if `min` exceeds `max`. */
function findFeasibleYs(halfPlanes: HalfPlane[], x: number): { min: number; max: number } {
  'worklet';
  let min = -Infinity;
  let max = Infinity;
  for (let index = 0; index < halfPlanes.length; index += 1) {
    const { a, b, limit } = halfPlanes[index];
    const slack = limit - a * x + BOUNDARY_TOLERANCE;
    if (b > 0) {
      max = Math.min(max, slack / b);
    } else if (b < 0) {
      min = Math.max(min, slack / b);
    } else if (slack < 0) {
      min = Infinity;
    }
  }
  return { min, max };
}

function buildLatticeDots(program: LinearProgram, view: View): Mark[] {
  'worklet';
  const pointCount = (view.xMax - view.xMin) * (view.yMax - view.yMin);
  if (pointCount > MAX_LATTICE_POINTS || Math.min(view.xScale, view.yScale) < MIN_SPACING_PX) {
    return [{ kind: 'legend', entries: [{ text: 'Zoom in to see the lattice', color: 'quiet' }] }];
  }
  const halfPlanes = listHalfPlanes(program);
  const feasible: number[] = [];
  const infeasible: number[] = [];
  for (let x = Math.ceil(view.xMin); x <= view.xMax; x += 1) {
    const { min, max } = findFeasibleYs(halfPlanes, x);
    for (let y = Math.ceil(view.yMin); y <= view.yMax; y += 1) {
      (y >= min && y <= max ? feasible : infeasible).push(x, y);
    }
  }
  return [
    { kind: 'points', coordinates: infeasible, color: 'quiet', radius: 1.25, opacity: 0.5 },
    { kind: 'points', coordinates: feasible, color: 'accent', radius: 3 },
  ];
}

function buildCandidateMarks({ state, prepared }: IntegerProblem, view: View): Mark[] {
  'worklet';
  const { optima, relaxed, rounded } = prepared;
  const relaxedPoint = view.isDragging ? solvePlanarProgram(state.data).optimum : relaxed?.point;
  // The two points are less than a unit apart, so their labels face away from each other.
  const isRoundedLeft = relaxed && rounded && rounded.point[0] < relaxed.point[0];
  const isRoundedUp = relaxed && rounded && rounded.point[1] > relaxed.point[1];
  const marks: Mark[] = [];
  if (optima.length > 0) {
    const { point, pointText } = optima[0];
    const levelLine = traceLevelLine(state.data.objective, point, view);
    const coordinates = optima.flatMap((optimum) => optimum.point);
    marks.push(
      { kind: 'curve', pieces: levelLine, color: 'yellow', dashed: true, width: 1.5 },
      { kind: 'points', coordinates, color: 'yellow', radius: 6.5, repelsLabels: true },
      {
        kind: 'label',
        text: `best ${pointText}`,
        x: point[0],
        y: point[1],
        color: 'yellow',
        side: 'above',
      },
    );
  }
  if (rounded && !optima.some(({ pointText }) => pointText === rounded.pointText)) {
    const { point, isFeasible } = rounded;
    const color = isFeasible ? 'quiet' : 'coral';
    marks.push(
      { kind: 'points', coordinates: point, color, radius: 4.5, open: true, repelsLabels: true },
      {
        kind: 'label',
        text: 'rounded',
        x: point[0],
        y: point[1],
        color,
        side: isRoundedLeft ? 'belowLeft' : 'right',
      },
    );
  }
  if (relaxedPoint) {
    marks.push(
      { kind: 'points', coordinates: relaxedPoint, color: 'ink', radius: 4, repelsLabels: true },
      {
        kind: 'label',
        text: 'relaxed',
        x: relaxedPoint[0],
        y: relaxedPoint[1],
        color: 'ink',
        side: isRoundedUp ? 'belowRight' : 'aboveRight',
      },
    );
  }
  return marks;
}

export function buildLatticeMarks(problem: IntegerProblem, view: View): Mark[] {
  'worklet';
  const program = problem.state.data;
  // Labels are placed in list order, and the candidates' matter more than the constraints'.
  return [
    { kind: 'axes' },
    ...buildRegionShapes(program, view),
    ...buildLatticeDots(program, view),
    ...buildCandidateMarks(problem, view),
    ...buildConstraintLabels(program, view),
    ...buildDialMarks(program, view),
  ];
}
