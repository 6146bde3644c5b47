import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { evaluateValueAt } from '@/math/pointEvaluation';
import { sampleExpression } from '@/math/sampling/sampleCurve';
import { clampValue } from '@/math/scalars';
import { evaluateSeries, type PowerSeries } from '@/math/series/powerSeries';
import { expandSide } from '@/math/series/taylorSeries';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Coordinates, Handle, LegendMark, Mark } from '../model/marks';
import type { NoData } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { Problem } from '../model/visualizer';
import { fitGraph } from '../parts/fitting';
import { getReachableY } from '../parts/graphHandles';
import { getSamplingWindow } from '../parts/samplingWindow';
import { keepFinite, traceLine } from '../parts/shapes';
import { clampHeights, traceSmoothGraph } from '../parts/smoothGraph';
import { addVerticalMargins } from '../parts/verticalMargins';

export interface TaylorPrepared {
  expression: Expression;
  /** The a and n that the other fields were computed for. A drag can be ahead of them. */
  center: number;
  degree: number;
  /** Null if f has no Taylor series about the centre. */
  coefficients: PowerSeries | null;
  /** Infinity, an estimate, or NaN if it is unknown. */
  radius: number;
}

export type TaylorProblem = Problem<NoData, TaylorPrepared>;

const LOWER_DEGREE_COUNT = 2;
const DEFAULT_FOCUS_RADIUS = 2;
const MAX_FOCUS_RADIUS = 6;
const MARGIN_SHARE = 0.3;
const VIEW_WIDTH_FACTOR = 1.8;

/** Fits y only near the centre, where the polynomial can follow f, and shows x well beyond. */
export function fitTaylorView({ state, prepared }: TaylorProblem): ViewFit {
  const { a, x } = state.values;
  const f = bindFunction(prepared.expression, {});
  const seriesRadius = Number.isFinite(prepared.radius)
    ? Math.min(prepared.radius, MAX_FOCUS_RADIUS)
    : DEFAULT_FOCUS_RADIUS;
  const focusRadius = Math.max(seriesRadius, Math.abs(x - a));
  const handleYs = [evaluateValueAt(f, a), evaluateValueAt(f, x)];
  const focus = fitGraph(f, a - focusRadius, a + focusRadius, handleYs);
  const halfWidth = VIEW_WIDTH_FACTOR * focusRadius;
  return addVerticalMargins({ ...focus, xMin: a - halfWidth, xMax: a + halfWidth }, MARGIN_SHARE);
}

/** While a or n is dragged ahead of `prepared`, this skips the check that both sides agree. */
function getLiveCoefficients({ state, prepared }: TaylorProblem): PowerSeries | null {
  'worklet';
  const { a, n } = state.values;
  if (a === prepared.center && (n === prepared.degree || !prepared.coefficients)) {
    return prepared.coefficients;
  }
  const coefficients = expandSide(prepared.expression, a, n, 1);
  return coefficients.length > 0 ? coefficients : null;
}

function tracePolynomial(coefficients: PowerSeries, center: number, view: View): Coordinates[] {
  'worklet';
  return traceSmoothGraph(
    (x) => evaluateSeries(coefficients, x - center),
    view.xMin,
    view.xMax,
    view,
  );
}

/** Traces the partial sums that stop just before each of the last few non-zero terms. */
function traceLowerDegrees(coefficients: PowerSeries, center: number, view: View): Coordinates[] {
  'worklet';
  const powers = coefficients.flatMap((coefficient, power) => (coefficient === 0 ? [] : [power]));
  return powers
    .slice(1)
    .slice(-LOWER_DEGREE_COUNT)
    .flatMap((power) => tracePolynomial(coefficients.slice(0, power), center, view));
}

function buildConvergenceMarks(center: number, radius: number, view: View): Mark[] {
  'worklet';
  const startX = clampValue(center - radius, view.xMin, view.xMax);
  const endX = clampValue(center + radius, view.xMin, view.xMax);
  const edges = [center - radius, center + radius].flatMap((x) =>
    traceLine({ x, y: 0 }, 0, 1, view),
  );
  return [
    {
      kind: 'rects',
      coordinates: [startX, view.yMin, endX, view.yMax],
      color: 'blue',
      opacity: 0.12,
    },
    { kind: 'curve', pieces: edges, color: 'blue', width: 1, dashed: true },
  ];
}

function buildPolynomialMarks(
  { state, prepared }: TaylorProblem,
  coefficients: PowerSeries,
  view: View,
): Mark[] {
  'worklet';
  const { a, x } = state.values;
  const exactY = evaluateValueAt(bindFunction(prepared.expression, {}), x);
  const estimate = clampHeights([x, evaluateSeries(coefficients, x - a)], view);
  const errorSegment = clampHeights([x, exactY, ...estimate], view);
  return [
    {
      kind: 'curve',
      pieces: traceLowerDegrees(coefficients, a, view),
      color: 'accent',
      width: 1.25,
      opacity: 0.4,
    },
    { kind: 'curve', pieces: tracePolynomial(coefficients, a, view), color: 'accent', width: 2.5 },
    { kind: 'curve', pieces: keepFinite([errorSegment]), color: 'coral', width: 2.5 },
    { kind: 'points', coordinates: keepFinite([estimate]).flat(), color: 'accent', radius: 4.5 },
  ];
}

export function listTaylorHandles({ state, prepared }: TaylorProblem, view: View): Handle[] {
  'worklet';
  const { a, x } = state.values;
  const f = bindFunction(prepared.expression, {});
  // The constant term also covers a hole in the graph, as for sin(x)/x at 0.
  const centerY = a === prepared.center && prepared.coefficients ? prepared.coefficients[0] : f(a);
  return [
    { id: 'a', label: 'Centre', x: a, y: getReachableY(centerY, view), color: 'yellow' },
    { id: 'x', label: 'Point to estimate', x, y: getReachableY(f(x), view), color: 'coral' },
  ];
}

export function buildTaylorMarks(problem: TaylorProblem, view: View): Mark[] {
  'worklet';
  const { a, n } = problem.state.values;
  const { expression, radius } = problem.prepared;
  const coefficients = getLiveCoefficients(problem);
  const graph = sampleExpression(expression, {}, getSamplingWindow(view));
  const hasFiniteRadius = coefficients !== null && Number.isFinite(radius);
  const legend: LegendMark = { kind: 'legend', entries: [{ text: 'f(x)', color: 'teal' }] };
  if (coefficients) {
    legend.entries.push({ text: `P${formatSubscript(n)}(x)`, color: 'accent' });
  }
  if (hasFiniteRadius) {
    legend.entries.push({ text: 'converges', color: 'blue' });
  }
  return [
    { kind: 'axes' },
    ...(hasFiniteRadius ? buildConvergenceMarks(a, radius, view) : []),
    { kind: 'curve', pieces: graph, color: 'teal', width: 4 },
    ...(coefficients ? buildPolynomialMarks(problem, coefficients, view) : []),
    legend,
  ];
}
