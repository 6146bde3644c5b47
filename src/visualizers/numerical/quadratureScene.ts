import { evaluateBatch } from '@/math/expression/evaluateBatch';
import { listNodes } from '@/math/quadrature/compositeRules';
import { sampleExpression } from '@/math/sampling/sampleCurve';

import type { ColorRole, Coordinates, Mark } from '../model/marks';
import type { View } from '../model/view';
import { interleaveSamples } from '../parts/polylines';
import { getSamplingWindow } from '../parts/samplingWindow';
import { closeToAxis } from '../parts/shapes';
import { clampHeights } from '../parts/smoothGraph';
import { getSimpsonCount, getTrapezoidalCount, type QuadratureProblem } from './quadratureProblem';

interface Ordinates {
  xs: number[];
  ys: number[];
}

/** The curve that a rule integrates in place of f. */
interface RuleShape extends Ordinates {
  topEdge: Coordinates;
  /** The number of subintervals under one line or parabola. */
  groupSize: number;
  color: ColorRole;
}

const PARABOLA_SPACING_PX = 4;
const MAX_SEGMENTS_PER_SUBINTERVAL = 30;
/** Narrower subintervals are drawn without outlines or points, which would merge into a blur. */
const MIN_OUTLINED_WIDTH_PX = 4;
const MIN_DOTTED_WIDTH_PX = 9;

function listOrdinates({ state, prepared }: QuadratureProblem, intervalCount: number): Ordinates {
  'worklet';
  const xs = listNodes(state.values.a, state.values.b, intervalCount);
  const ys = prepared ? evaluateBatch(prepared.expression, {}, { x: xs }) : state.data.ordinates;
  return { xs, ys };
}

function traceParabolas({ xs, ys }: Ordinates, view: View): Coordinates {
  'worklet';
  const h = xs[1] - xs[0];
  const idealCount = Math.ceil((Math.abs(h) * view.xScale) / PARABOLA_SPACING_PX);
  if (idealCount <= 1) {
    return interleaveSamples(xs, ys);
  }
  const segmentCount = Math.min(idealCount, MAX_SEGMENTS_PER_SUBINTERVAL);
  const coordinates = [xs[0], ys[0]];
  for (let middle = 1; middle < xs.length; middle += 2) {
    const slope = (ys[middle + 1] - ys[middle - 1]) / 2;
    const bend = (ys[middle + 1] + ys[middle - 1]) / 2 - ys[middle];
    const isVisible =
      xs[middle] + Math.abs(h) >= view.xMin && xs[middle] - Math.abs(h) <= view.xMax;
    const stepCount = isVisible ? segmentCount : 1;
    for (let step = 1 - stepCount; step <= stepCount; step += 1) {
      const t = step / stepCount;
      coordinates.push(xs[middle] + t * h, ys[middle] + t * (slope + t * bend));
    }
  }
  return coordinates;
}

/** One polyline that runs along the axis and up each boundary between groups, so it is one path. */
function traceDividers({ xs, ys, groupSize }: RuleShape): Coordinates {
  'worklet';
  const coordinates: Coordinates = [];
  for (let index = 0; index < xs.length; index += groupSize) {
    coordinates.push(xs[index], 0, xs[index], ys[index], xs[index], 0);
  }
  return coordinates;
}

function buildShapeMarks(shape: RuleShape, view: View): Mark[] {
  'worklet';
  const { xs, ys, color } = shape;
  if (!ys.every(Number.isFinite) || shape.topEdge.includes(NaN)) {
    return [];
  }
  const topEdge = clampHeights(shape.topEdge, view);
  const widthPx = Math.abs(xs[1] - xs[0]) * view.xScale;
  const marks: Mark[] = [{ kind: 'region', pieces: closeToAxis([topEdge]), color }];
  if (widthPx >= MIN_OUTLINED_WIDTH_PX) {
    const pieces = [clampHeights(traceDividers(shape), view)];
    marks.push({ kind: 'curve', pieces, color, width: 1 });
    marks.push({ kind: 'curve', pieces: [topEdge], color, width: 2 });
  }
  if (widthPx >= MIN_DOTTED_WIDTH_PX) {
    const coordinates = clampHeights(interleaveSamples(xs, ys), view);
    marks.push({ kind: 'points', coordinates, color: 'ink', radius: 3 });
  }
  return marks;
}

function buildBackdropMarks({ prepared }: QuadratureProblem, view: View): Mark[] {
  'worklet';
  const pieces = prepared ? sampleExpression(prepared.expression, {}, getSamplingWindow(view)) : [];
  return [
    { kind: 'axes', hidesGrid: true },
    { kind: 'curve', pieces, color: 'teal', width: 3 },
  ];
}

export function buildTrapezoidalMarks(problem: QuadratureProblem, view: View): Mark[] {
  'worklet';
  const intervalCount = getTrapezoidalCount(problem.state);
  const ordinates = listOrdinates(problem, intervalCount);
  const topEdge = interleaveSamples(ordinates.xs, ordinates.ys);
  return [
    ...buildBackdropMarks(problem, view),
    ...buildShapeMarks({ ...ordinates, topEdge, groupSize: 1, color: 'coral' }, view),
    { kind: 'legend', entries: [{ text: `Trapezoids, n = ${intervalCount}`, color: 'coral' }] },
  ];
}

export function buildSimpsonMarks(problem: QuadratureProblem, view: View): Mark[] {
  'worklet';
  const intervalCount = getSimpsonCount(problem.state);
  const marks = buildBackdropMarks(problem, view);
  if (intervalCount === null) {
    return [
      ...marks,
      { kind: 'legend', entries: [{ text: 'Parabolas need an even n', color: 'accent' }] },
    ];
  }
  const ordinates = listOrdinates(problem, intervalCount);
  const topEdge = traceParabolas(ordinates, view);
  return [
    ...marks,
    ...buildShapeMarks({ ...ordinates, topEdge, groupSize: 2, color: 'accent' }, view),
    { kind: 'legend', entries: [{ text: `Parabolas, n = ${intervalCount}`, color: 'accent' }] },
  ];
}
