import { formatCompact, formatPoint } from '@/math/formatNumber';
import type { DescentRun, Iterate } from '@/math/nonlinear/runDescent';
import { refineStationaryPoint, type StationaryKind } from '@/math/nonlinear/stationaryPoints';
import { computeHessianEigenvalues } from '@/math/nonlinear/surface';
import { findNearestPoint, measureDistance, measureLength } from '@/math/planePoint';

import type { ReadoutMessage } from '../model/readout';
import { getMethod, type DescentProblem } from './descentProblem';

const ARRIVAL_MESSAGES: Record<StationaryKind, ReadoutMessage> = {
  minimum: { tone: 'success', title: 'Local minimum', detail: 'D > 0.' },
  maximum: { tone: 'warning', title: 'Local maximum', detail: 'D > 0.' },
  saddle: { tone: 'warning', title: 'Saddle point', detail: 'D < 0.' },
  undecided: { tone: 'info', title: 'Undecided', detail: 'the Hessian test cannot tell.' },
};

const ARRIVAL_DISTANCE = 0.1;
const TREND_STEP_COUNT = 20;
const TREND_MARGIN_SHARE = 1e-3;
const NOISE_RATIO = 1e-13;
/** A path has run away once it is this many times farther out than every stationary point. */
const RUNAWAY_RATIO = 5;

/** Returns the α above which the minimum nearest the start repels the iterates, if there is one. */
export function getStepSizeLimit({ state, prepared }: DescentProblem): number | null {
  const { x0, y0, beta } = state.values;
  const method = getMethod(state.data);
  const minima = prepared.stationaryPoints.filter(({ kind }) => kind === 'minimum');
  const minimum = findNearestPoint(minima, { x: x0, y: y0 });
  if (!minimum || method === 'newton' || method === 'lineSearch') {
    return null;
  }
  const [, largestEigenvalue] = computeHessianEigenvalues(minimum.hessian);
  return (method === 'momentum' ? 2 + 2 * beta : 2) / largestEigenvalue;
}

function describeArrival({ prepared }: DescentProblem, last: Iterate): ReadoutMessage {
  const point = refineStationaryPoint(prepared.surface, last.point);
  if (!point || measureDistance(point, last.point) > ARRIVAL_DISTANCE) {
    return { tone: 'info', title: 'Flat ground', detail: 'The slope is too small to follow.' };
  }
  const { tone, title, detail = '' } = ARRIVAL_MESSAGES[point.kind];
  return { tone, title, detail: [`At ${formatPoint(point.x, point.y)}, `, detail] };
}

function describeDivergence(problem: DescentProblem): ReadoutMessage {
  const limit = getStepSizeLimit(problem);
  const isPastLimit = limit !== null && problem.state.values.alpha >= limit;
  const detail = isPastLimit
    ? `This minimum needs α < ${formatCompact(limit, 4)}.`
    : 'The steps overshoot. Lower α.';
  return { tone: 'warning', title: 'Step size diverges', detail };
}

/** Returns 1, 0 or −1 as the peak of f in the latest steps is above, at or below the one before. */
function getValueTrend(iterates: Iterate[]): number {
  const values = iterates.map(({ value }) => value);
  const latestValues = values.slice(-TREND_STEP_COUNT);
  const latestPeak = Math.max(...latestValues);
  const change = latestPeak - Math.max(...values.slice(-2 * TREND_STEP_COUNT, -TREND_STEP_COUNT));
  const swing = latestPeak - Math.min(...latestValues);
  const margin = TREND_MARGIN_SHARE * swing + NOISE_RATIO * Math.abs(latestPeak);
  return Math.abs(change) > margin ? Math.sign(change) : 0;
}

function endsInCycle(iterates: Iterate[]): boolean {
  const [first, second, third] = iterates.slice(-3).map(({ point }) => point);
  return measureDistance(first, third) < TREND_MARGIN_SHARE * measureDistance(second, third);
}

function describeUnsettledRun(problem: DescentProblem, run: DescentRun): ReadoutMessage {
  const { iterates, outcome } = run;
  const stepCount = iterates.length - 1;
  if (getMethod(problem.state.data) === 'newton') {
    return { tone: 'warning', title: 'No convergence', detail: 'Start nearer a stationary point.' };
  }
  const hasFallen = iterates[stepCount].value < iterates[0].value;
  const valueTrend = getValueTrend(iterates);
  if (!hasFallen && (outcome === 'escaped' || valueTrend > 0)) {
    return describeDivergence(problem);
  }
  const reach = Math.max(
    1,
    ...[iterates[0].point, ...problem.prepared.stationaryPoints].map(measureLength),
  );
  const isFarAway = measureLength(iterates[stepCount].point) > RUNAWAY_RATIO * reach;
  if (outcome === 'escaped' || (valueTrend < 0 && isFarAway)) {
    return {
      tone: 'warning',
      title: 'Runs away downhill',
      detail: 'f keeps falling on this path.',
    };
  }
  return valueTrend < 0 && !endsInCycle(iterates)
    ? { tone: 'info', title: 'Still descending', detail: `Stopped after ${stepCount} steps.` }
    : {
        tone: 'warning',
        title: 'Not settling',
        detail: `Still bouncing after ${stepCount} steps.`,
      };
}

/** Names how the whole run ends, whichever step is shown. */
export function getDescentMessage(problem: DescentProblem, run: DescentRun): ReadoutMessage {
  switch (run.outcome) {
    case 'level':
      return describeArrival(problem, run.iterates[run.iterates.length - 1]);
    case 'undefined':
      return {
        tone: 'warning',
        title: 'No slope',
        detail: 'f or ∇f is undefined where the path ends.',
      };
    case 'noStep':
      return getMethod(problem.state.data) === 'newton'
        ? {
            tone: 'warning',
            title: 'Singular Hessian',
            detail: 'H has no inverse, so Newton stops.',
          }
        : { tone: 'warning', title: 'No best step', detail: 'f keeps falling along the line.' };
    default:
      return describeUnsettledRun(problem, run);
  }
}
