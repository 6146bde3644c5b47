import { clampValue } from '@/math/scalars';
import type { Interval } from '@/math/statistics/distribution';
import type { Histogram } from '@/math/statistics/simulation';

import type { Coordinates, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove, Panel } from '../../model/visualizer';
import { snapValue } from '../../parts/snapping';
import { addVerticalMargins } from '../../parts/verticalMargins';
import { getPlotInterval, traceDensity } from '../densityMarks';
import { buildBoundLines, formatEvent, listEventHandles } from '../eventInterval';
import { POPULATION_HEIGHT_SHARE } from './populationPanel';
import {
  createNormalLimit,
  getCorrectedEvent,
  hasIntegerStatistic,
  SAMPLE_COUNT,
  type SamplingData,
  type SamplingProblem,
  type SamplingState,
  type Simulation,
} from './samplingProblem';

const TICK_MARGIN_SHARE = 0.26;
const HANDLE_MARGIN_SHARE = 0.62;
const BAR_GAP_PX = 1;

function fitView({ state, prepared }: SamplingProblem): ViewFit {
  const normal = createNormalLimit(state);
  const { start, end } = getPlotInterval(normal);
  const { shares, binWidth } = prepared.histogram;
  const yMax = Math.max(normal.getDensity(normal.mode), Math.max(...shares) / binWidth);
  const bounds = { xMin: start - binWidth, xMax: end + binWidth, yMin: 0, yMax };
  return addVerticalMargins(bounds, TICK_MARGIN_SHARE, HANDLE_MARGIN_SHARE);
}

/** Returns the parts of the bars that lie in `interval`, scaled so that all bars have area 1. */
function traceBins(
  { start, binWidth, shares }: Histogram,
  interval: Interval,
  view: View,
): Coordinates {
  'worklet';
  const halfGap = Math.min(BAR_GAP_PX / view.xScale, binWidth / 2) / 2;
  const coordinates: Coordinates = [];
  shares.forEach((share, index) => {
    const left = clampValue(start + index * binWidth + halfGap, interval.start, interval.end);
    const right = clampValue(
      start + (index + 1) * binWidth - halfGap,
      interval.start,
      interval.end,
    );
    if (share > 0 && left < right) {
      coordinates.push(left, 0, right, share / binWidth);
    }
  });
  return coordinates;
}

function buildMarks({ state, prepared }: SamplingProblem, view: View): Mark[] {
  'worklet';
  const { histogram } = prepared;
  const { statistic } = state.data;
  const normal = createNormalLimit(state);
  const event = getCorrectedEvent(state);
  const outsideBars = [
    ...traceBins(histogram, { start: -Infinity, end: event.start }, view),
    ...traceBins(histogram, { start: event.end, end: Infinity }, view),
  ];
  const ticks = hasIntegerStatistic(state) ? 'integer' : 'auto';
  return [
    { kind: 'axes', x: { ticks }, y: { ticks: 'none' }, hidesGrid: true },
    { kind: 'rects', coordinates: outsideBars, color: 'teal', opacity: 0.5 },
    {
      kind: 'rects',
      coordinates: traceBins(histogram, event, view),
      color: 'accent',
      opacity: 0.7,
    },
    buildBoundLines(state, view),
    { kind: 'curve', pieces: traceDensity(normal, normal.support, view), color: 'ink', width: 2 },
    {
      kind: 'legend',
      entries: [
        { text: `${SAMPLE_COUNT} ${statistic}s of ${state.values.n}`, color: 'teal' },
        { text: formatEvent(state, statistic), color: 'accent' },
      ],
    },
  ];
}

function moveHandle({ state }: SamplingProblem, move: HandleMove, view: View): SamplingState {
  'worklet';
  const bound = snapValue(move.x, view.xScale);
  return setValues(state, {
    [move.handleId]: hasIntegerStatistic(state) ? Math.round(bound) : bound,
  });
}

export const histogramPanel: Panel<SamplingData, Simulation> = {
  frame: { left: 0, top: POPULATION_HEIGHT_SHARE, width: 1, height: 1 - POPULATION_HEIGHT_SHARE },
  fitView,
  buildMarks,
  listHandles: listEventHandles,
  moveHandle,
};
