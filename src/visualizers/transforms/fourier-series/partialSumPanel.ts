import { formatFixed } from '@/math/formatNumber';
import { listIndices } from '@/math/scalars';
import { evaluatePartialSum, type FourierSeries } from '@/math/transforms/fourierSeries';
import { findNearestRepeat, findOvershoot, getJumpSize } from '@/math/transforms/jumps';

import type { Coordinates, Handle, LegendMark, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { getReachableY, moveAlongXAxis } from '../../parts/graphHandles';
import { addTextMargins, UPPER_FRAME } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { clampMagnitude } from '../../parts/snapping';
import { addVerticalMargins } from '../../parts/verticalMargins';
import type { SeriesPanel, SeriesProblem, SeriesState } from './seriesProblem';

/** The share of the neighbouring periods that the view includes before padding. */
const NEIGHBOR_SHARE = 0.08;
/** Extra height that keeps the overshoot clear of the legend. */
const OVERSHOOT_MARGIN_SHARE = 0.14;
const MAX_PERIOD_COUNT = 9;
const MIN_SAMPLE_COUNT = 120;
const SAMPLES_PER_CYCLE = { resting: 8, dragging: 5 };
const JUNCTION_SNAP_PX = 5;

/** Shows the given period and x, or only the period of x if it is far away. */
function fitView({ state, prepared }: SeriesProblem): ViewFit {
  const { x } = state.values;
  const { period } = prepared.series;
  const givenCenter = prepared.pieces[0].start + period / 2;
  const center =
    Math.abs(x - givenCenter) <= period ? givenCenter : findNearestRepeat(givenCenter, period, x);
  const radius = (0.5 + NEIGHBOR_SHARE) * period;
  const bounds = fitBounds([center - radius, center + radius, x], prepared.range);
  return addTextMargins(addVerticalMargins(bounds, 0, OVERSHOOT_MARGIN_SHARE), UPPER_FRAME);
}

/** Repeats `pieces`, which span one period from `start`, across the view. */
function repeatPieces(
  pieces: Coordinates[],
  start: number,
  period: number,
  view: View,
): Coordinates[] {
  'worklet';
  const center = (view.xMin + view.xMax) / 2;
  const radius = Math.min(view.xMax - center, (MAX_PERIOD_COUNT * period) / 2);
  const firstIndex = Math.floor((center - radius - start) / period);
  const endIndex = Math.ceil((center + radius - start) / period);
  return listIndices(endIndex - firstIndex).flatMap((periodIndex) =>
    pieces.map((piece) => {
      const offset = (firstIndex + periodIndex) * period;
      const shifted = piece.concat();
      for (let index = 0; index < shifted.length; index += 2) {
        shifted[index] += offset;
      }
      return shifted;
    }),
  );
}

function tracePartialSum(series: FourierSeries, harmonicCount: number, view: View): Coordinates[] {
  'worklet';
  const density = view.isDragging ? SAMPLES_PER_CYCLE.dragging : SAMPLES_PER_CYCLE.resting;
  const end = Math.min(view.xMax, view.xMin + series.period);
  const sampleCount = Math.max(MIN_SAMPLE_COUNT, density * harmonicCount);
  const xs = listSamplePositions(view.xMin, end, sampleCount);
  const ys = xs.map((x) => evaluatePartialSum(series, harmonicCount, x));
  const pieces = traceSamples(xs, ys, view);
  return end === view.xMax ? pieces : repeatPieces(pieces, view.xMin, series.period, view);
}

function buildMarks({ state, prepared }: SeriesProblem, view: View): Mark[] {
  'worklet';
  const { harmonics } = state.values;
  const { series, junctions, graph } = prepared;
  const repeat = (pieces: Coordinates[]): Coordinates[] =>
    repeatPieces(pieces, prepared.pieces[0].start, series.period, view);
  const jumpLines = junctions
    .filter((junction) => getJumpSize(junction) !== 0)
    .map(({ x, left, right }) => [x, left.value, x, right.value]);
  const marks: Mark[] = [
    { kind: 'axes', x: { label: 'x' }, hidesGrid: true },
    { kind: 'curve', pieces: repeat(jumpLines), color: 'ink', width: 1, dashed: true },
    { kind: 'curve', pieces: repeat(graph), color: 'ink', width: 1.5 },
    {
      kind: 'curve',
      pieces: tracePartialSum(series, harmonics, view),
      color: 'yellow',
      width: 2.5,
    },
  ];
  const entries: LegendMark['entries'] = [
    { text: 'f(x)', color: 'ink' },
    { text: 'partial sum', color: 'yellow' },
  ];
  const overshoot = findOvershoot(prepared, harmonics);
  if (overshoot) {
    const { x, functionValue, sumValue, ratio } = overshoot;
    const peakLine = [view.xMin, sumValue, view.xMax, sumValue];
    marks.push(
      { kind: 'curve', pieces: [peakLine], color: 'coral', width: 1, dashed: true },
      { kind: 'curve', pieces: repeat([[x, functionValue, x, sumValue]]), color: 'coral' },
      { kind: 'points', coordinates: repeat([[x, sumValue]]).flat(), color: 'coral' },
    );
    entries.push({ text: `overshoot ${formatFixed(100 * ratio, 1)}%`, color: 'coral' });
  }
  return [...marks, { kind: 'legend', entries }];
}

function listHandles({ state, prepared }: SeriesProblem, view: View): Handle[] {
  'worklet';
  const { x, harmonics } = state.values;
  const y = getReachableY(evaluatePartialSum(prepared.series, harmonics, x), view);
  return [{ id: 'x', label: 'Point x', x, y, color: 'yellow' }];
}

/** Snaps to a junction, since round steps would miss a jump at π. */
function moveHandle(problem: SeriesProblem, move: HandleMove, view: View): SeriesState {
  'worklet';
  const { junctions, series } = problem.prepared;
  const junctionX = junctions
    .map(({ x }) => findNearestRepeat(x, series.period, move.x))
    .find((x) => Math.abs(x - move.x) * view.xScale < JUNCTION_SNAP_PX);
  return junctionX === undefined
    ? moveAlongXAxis(problem, move, view)
    : setValues(problem.state, { x: clampMagnitude(junctionX) });
}

export const partialSumPanel: SeriesPanel = {
  frame: UPPER_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
