import { clampValue } from '@/math/scalars';
import {
  getCdfRise,
  listOutcomes,
  type Distribution,
  type Interval,
} from '@/math/statistics/distribution';
import type { TypedDensity } from '@/math/statistics/typedDensity';

import type { Coordinates, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove, Panel } from '../../model/visualizer';
import { fitInterval } from '../../parts/fitting';
import { moveAlongXAxis } from '../../parts/graphHandles';
import { traceSmoothGraph } from '../../parts/smoothGraph';
import { clampMagnitude } from '../../parts/snapping';
import { addVerticalMargins } from '../../parts/verticalMargins';
import {
  buildAreaMarks,
  getPlotInterval,
  MAX_BAR_COUNT,
  traceBars,
  traceDensity,
} from '../densityMarks';
import { buildBoundLines, formatEvent, getEventInterval, listEventHandles } from '../eventInterval';
import {
  createDistribution,
  hasIntegerOutcomes,
  type DistributionData,
  type DistributionProblem,
  type DistributionState,
} from './distributionProblem';

const TICK_MARGIN_SHARE = 0.17;
const HANDLE_MARGIN_SHARE = 0.42;
const RISE_INSET_PX = 14;

function fitView(problem: DistributionProblem): ViewFit {
  const { state } = problem;
  const distribution = createDistribution(problem);
  const { start, end } = getPlotInterval(distribution);
  const [xMin, xMax] = fitInterval([start, end]);
  const yMax = state.data.display === 'cdf' ? 1 : distribution.getDensity(distribution.mode);
  return addVerticalMargins({ xMin, xMax, yMin: 0, yMax }, TICK_MARGIN_SHARE, HANDLE_MARGIN_SHARE);
}

function buildDensityMarks(distribution: Distribution, event: Interval, view: View): Mark[] {
  'worklet';
  if (distribution.kind === 'continuous') {
    return [
      ...buildAreaMarks(
        traceDensity(distribution, { start: -Infinity, end: event.start }, view),
        'teal',
        0.2,
      ),
      ...buildAreaMarks(
        traceDensity(distribution, { start: event.end, end: Infinity }, view),
        'teal',
        0.2,
      ),
      ...buildAreaMarks(traceDensity(distribution, event, view), 'accent', 0.4),
    ];
  }
  const { inside, outside } = traceBars(distribution, event, view);
  return [
    { kind: 'rects', coordinates: outside, color: 'teal', opacity: 0.5, cornerRadius: 2 },
    { kind: 'rects', coordinates: inside, color: 'accent', opacity: 0.9, cornerRadius: 2 },
  ];
}

function traceCdf(distribution: Distribution, view: View): Coordinates[] {
  'worklet';
  if (distribution.kind === 'continuous') {
    return traceSmoothGraph(distribution.getCdf, view.xMin, view.xMax, view);
  }
  const outcomes = listOutcomes(distribution, MAX_BAR_COUNT);
  const probabilities = outcomes.map((x) => distribution.getDensity(x));
  let level = distribution.getCdf(outcomes[0]);
  const staircase = [Math.min(view.xMin, outcomes[0]), 0, outcomes[0], 0, outcomes[0], level];
  for (let index = 1; index < outcomes.length; index += 1) {
    const x = outcomes[index];
    // Summing is far cheaper than the CDF. Thinned-out integers take the mean of their neighbours.
    const skippedCount = distribution.outcomes ? 0 : x - outcomes[index - 1] - 1;
    const meanProbability = (probabilities[index - 1] + probabilities[index]) / 2;
    const nextLevel = level + skippedCount * meanProbability + probabilities[index];
    staircase.push(x, level, x, nextLevel);
    level = nextLevel;
  }
  staircase.push(Math.max(view.xMax, outcomes[outcomes.length - 1]), level);
  return [staircase];
}

/** Draws the CDF, with the event's probability as the rise of the graph across the event. */
function buildCdfMarks(distribution: Distribution, event: Interval, view: View): Mark[] {
  'worklet';
  const rise = getCdfRise(distribution, event);
  const riseX = view.xMax - RISE_INSET_PX / view.xScale;
  const guides = [
    [clampValue(event.start, view.xMin, riseX), rise.start, riseX, rise.start],
    [clampValue(event.end, view.xMin, riseX), rise.end, riseX, rise.end],
  ];
  const labelY = (rise.start + rise.end) / 2;
  return [
    { kind: 'curve', pieces: guides, color: 'accent', width: 1, dashed: true },
    { kind: 'curve', pieces: traceCdf(distribution, view), color: 'teal', width: 2.5 },
    { kind: 'curve', pieces: [[riseX, rise.start, riseX, rise.end]], color: 'accent', width: 5 },
    { kind: 'label', text: 'probability', x: riseX, y: labelY, color: 'accent', side: 'left' },
  ];
}

function buildMarks(problem: DistributionProblem, view: View): Mark[] {
  'worklet';
  const { state } = problem;
  const distribution = createDistribution(problem);
  const showsCdf = state.data.display === 'cdf';
  const buildGraphMarks = showsCdf ? buildCdfMarks : buildDensityMarks;
  const densityName = distribution.kind === 'discrete' ? 'P(X = x)' : 'Density f(x)';
  return [
    {
      kind: 'axes',
      x: { ticks: hasIntegerOutcomes(distribution) ? 'integer' : 'auto' },
      y: { minTick: 0 },
    },
    buildBoundLines(state, view),
    ...buildGraphMarks(distribution, getEventInterval(state), view),
    { kind: 'points', coordinates: [distribution.mean, 0], color: 'ink', radius: 5, open: true },
    { kind: 'label', text: 'μ', x: distribution.mean, y: 0, color: 'ink', side: 'below' },
    {
      kind: 'legend',
      entries: [
        { text: showsCdf ? 'F(x) = P(X ≤ x)' : densityName, color: 'teal' },
        { text: formatEvent(state, 'X'), color: 'accent' },
      ],
    },
  ];
}

/** A bound of a discrete variable snaps to the nearest outcome. */
function moveHandle(problem: DistributionProblem, move: HandleMove, view: View): DistributionState {
  'worklet';
  const distribution = createDistribution(problem);
  if (distribution.kind === 'continuous') {
    return moveAlongXAxis(problem, move, view);
  }
  const candidates = distribution.outcomes ?? [clampMagnitude(Math.round(move.x))];
  const distances = candidates.map((x) => Math.abs(x - move.x));
  const nearestX = candidates[distances.indexOf(Math.min(...distances))];
  return setValues(problem.state, { [move.handleId]: nearestX });
}

export const distributionPanel: Panel<DistributionData, TypedDensity> = {
  fitView,
  buildMarks,
  listHandles: listEventHandles,
  moveHandle,
};
