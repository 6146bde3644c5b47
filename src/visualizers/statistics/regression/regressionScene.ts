import { formatCompact } from '@/math/formatNumber';
import { clampValue } from '@/math/scalars';
import {
  computeCentroid,
  evaluateLine,
  type Line,
  type Observation,
} from '@/math/statistics/leastSquares';

import type { Coordinates, LegendMark, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { fitBounds, fitInterval } from '../../parts/fitting';
import { traceLine } from '../../parts/shapes';
import { clampHeights } from '../../parts/smoothGraph';
import { addVerticalMargins } from '../../parts/verticalMargins';
import {
  findBestLine,
  getActiveLine,
  getAxisNames,
  getPlottedX,
  hasIntercept,
  listPlottedPoints,
  type RegressionData,
  type RegressionProblem,
  type RegressionState,
} from './regressionProblem';

const TICK_MARGIN_SHARE = 0.08;
const AXIS_MARGIN_SHARE = 0.12;
const LEGEND_MARGIN_SHARE = 0.14;
/** A term that moves the line by less than this many pixels is a rounding error. */
const NEGLIGIBLE_PX = 1e-7;
const MIN_DIGIT_COUNT = 3;
const MAX_EXTRA_DIGIT_COUNT = 3;

export function fitRegressionView({ state }: RegressionProblem): ViewFit {
  const origin = hasIntercept(state.data) ? [] : [{ x: 0, y: 0 }];
  const points = [...listPlottedPoints(state.data), ...origin];
  // The x range is padded twice, to keep the line's handles clear of the outermost points.
  const xInterval = fitInterval(points.map(({ x }) => x));
  // A falling line needs room above, or the legend would cover its left handle.
  const bestLine = findBestLine(state.data);
  const lineYs = bestLine && bestLine.slope < 0 ? [evaluateLine(bestLine, xInterval[0])] : [];
  const bounds = fitBounds(xInterval, [...points.map(({ y }) => y), ...lineYs]);
  const padded = addVerticalMargins(bounds, TICK_MARGIN_SHARE, LEGEND_MARGIN_SHARE);
  // An x-axis that is only just in view would run through its own tick labels.
  const yMin =
    padded.yMin < 0 ? Math.min(padded.yMin, -AXIS_MARGIN_SHARE * padded.yMax) : padded.yMin;
  return { ...padded, yMin };
}

function formatEquation(data: RegressionData, line: Line, view: View): string {
  'worklet';
  const names = getAxisNames(data);
  const minHeight = NEGLIGIBLE_PX / view.yScale;
  const slope = Math.abs(line.slope) * (view.xMax - view.xMin) < minHeight ? 0 : line.slope;
  if (Math.abs(line.intercept) < minHeight) {
    return `${names.y} = ${formatCompact(slope)}${names.x}`;
  }
  // With x far from 0, as for years, the leading digits of the two terms cancel.
  const offsetRatio = Math.abs(view.xMin + view.xMax) / (2 * (view.xMax - view.xMin));
  const cancelledDigitCount = Math.round(Math.log10(offsetRatio));
  const digitCount = MIN_DIGIT_COUNT + clampValue(cancelledDigitCount, 0, MAX_EXTRA_DIGIT_COUNT);
  const slopeSign = slope < 0 ? '−' : '+';
  const slopeTerm = `${slopeSign} ${formatCompact(Math.abs(slope), digitCount)}${names.x}`;
  return `${names.y} = ${formatCompact(line.intercept, digitCount)} ${slopeTerm}`;
}

/** Each square is square on the screen, and lies on the side of its residual away from the line. */
function buildSquareMarks(points: Observation[], line: Line, view: View): Mark[] {
  'worklet';
  const residuals = points.map(({ x, y }) => clampHeights([x, y, x, evaluateLine(line, x)], view));
  const coordinates: Coordinates = [];
  const direction = line.slope >= 0 ? -1 : 1;
  residuals.forEach(([x, y, , fittedY]) => {
    const signedWidth = ((y - fittedY) * view.yScale) / view.xScale;
    coordinates.push(x, y, x + direction * signedWidth, fittedY);
  });
  return [
    { kind: 'rects', coordinates, color: 'coral', opacity: 0.22 },
    { kind: 'rects', coordinates, color: 'coral', opacity: 0.6, outlineWidth: 1 },
    { kind: 'curve', pieces: residuals, color: 'coral', width: 2 },
  ];
}

function traceGraph(line: Line, view: View): Coordinates[] {
  'worklet';
  return traceLine({ x: 0, y: line.intercept }, 1, line.slope, view);
}

function buildCentroidMarks(points: Observation[], bestLine: Line): Mark[] {
  'worklet';
  const { x, y } = computeCentroid(points);
  const side = bestLine.slope >= 0 ? 'belowRight' : 'aboveRight';
  return [
    { kind: 'points', coordinates: [x, y], color: 'teal', radius: 4.5, open: true },
    { kind: 'label', text: 'mean', x, y, color: 'teal', side },
  ];
}

function buildPredictionMarks(
  { values, data }: RegressionState,
  bestLine: Line,
  view: View,
): Mark[] {
  'worklet';
  const x = getPlottedX(data.model, values.x0);
  const guide = clampHeights([x, evaluateLine(bestLine, x), x, 0], view);
  return [
    {
      kind: 'curve',
      pieces: x > view.xMin && x < view.xMax ? [guide] : [],
      color: 'yellow',
      width: 1,
      dashed: true,
    },
    { kind: 'points', coordinates: guide.slice(0, 2), color: 'yellow' },
    {
      kind: 'label',
      text: 'predict',
      x,
      y: Math.max(0, view.yMin),
      color: 'yellow',
      side: 'above',
    },
  ];
}

export function buildRegressionMarks({ state }: RegressionProblem, view: View): Mark[] {
  'worklet';
  const { data } = state;
  const points = listPlottedPoints(data);
  const names = getAxisNames(data);
  const bestLine = findBestLine(data);
  const activeLine = getActiveLine(state);
  const isOwnLine = data.line === 'own';
  const legend: LegendMark = { kind: 'legend', entries: [] };
  const marks: Mark[] = [{ kind: 'axes', x: { label: names.x }, y: { label: names.y } }, legend];
  if (activeLine) {
    marks.push(...buildSquareMarks(points, activeLine, view));
  }
  if (activeLine && isOwnLine) {
    marks.push({
      kind: 'curve',
      pieces: traceGraph(activeLine, view),
      color: 'accent',
      width: 2.5,
    });
    legend.entries.push({ text: formatEquation(data, activeLine, view), color: 'accent' });
  }
  if (bestLine) {
    const pieces = traceGraph(bestLine, view);
    marks.push({
      kind: 'curve',
      pieces,
      color: 'teal',
      width: isOwnLine ? 1.5 : 2.5,
      dashed: isOwnLine,
    });
    marks.push(...buildPredictionMarks(state, bestLine, view));
    legend.entries.push({ text: `Best: ${formatEquation(data, bestLine, view)}`, color: 'teal' });
  }
  if (bestLine && hasIntercept(data) && !isOwnLine) {
    marks.push(...buildCentroidMarks(points, bestLine));
  }
  const coordinates = points.flatMap(({ x, y }) => [x, y]);
  marks.push({ kind: 'points', coordinates, color: 'ink', radius: 5.5, repelsLabels: true });
  return marks;
}
