import {
  getCentralInterval,
  listOutcomes,
  type ContinuousDistribution,
  type DiscreteDistribution,
  type Distribution,
  type Interval,
} from '@/math/statistics/distribution';

import type { ColorRole, Coordinates, Mark } from '../model/marks';
import type { View } from '../model/view';
import { closeToAxis } from '../parts/shapes';
import { traceSmoothGraph } from '../parts/smoothGraph';

export const MAX_BAR_COUNT = 150;

/** In standard deviations from the mean. */
const PLOT_REACH = 3.6;
const BAR_WIDTH_SHARE = 0.8;
const MIN_BAR_WIDTH_PX = 1.5;
const MAX_BAR_WIDTH_PX = 36;

/** Returns the range of x that a plot of `distribution` must show. */
export function getPlotInterval(distribution: Distribution): Interval {
  'worklet';
  const central = getCentralInterval(distribution, PLOT_REACH);
  if (distribution.kind === 'continuous') {
    return central;
  }
  const { start, end } = distribution.outcomes
    ? distribution.support
    : { start: Math.floor(central.start), end: Math.ceil(central.end) };
  return start === end ? { start: start - 1, end: end + 1 } : { start, end };
}

/** Traces the density over the part of `interval` that lies in the support. */
export function traceDensity(
  { getDensity, support }: ContinuousDistribution,
  { start, end }: Interval,
  view: View,
): Coordinates[] {
  'worklet';
  return traceSmoothGraph(
    getDensity,
    Math.max(start, support.start),
    Math.min(end, support.end),
    view,
  );
}

/** Strokes `pieces` and shades the area between them and the x-axis. */
export function buildAreaMarks(pieces: Coordinates[], color: ColorRole, opacity: number): Mark[] {
  'worklet';
  return [
    { kind: 'region', pieces: closeToAxis(pieces), color, opacity },
    { kind: 'curve', pieces, color, width: 2.5 },
  ];
}

/** Returns the bars of the outcomes inside and outside `interval`, as rectangle coordinates. */
export function traceBars(
  distribution: DiscreteDistribution,
  interval: Interval,
  view: View,
): { inside: Coordinates; outside: Coordinates } {
  'worklet';
  const outcomes = listOutcomes(distribution, MAX_BAR_COUNT);
  let widthPx = MAX_BAR_WIDTH_PX;
  for (let index = 1; index < outcomes.length; index += 1) {
    const gapPx = (outcomes[index] - outcomes[index - 1]) * view.xScale;
    widthPx = Math.min(widthPx, BAR_WIDTH_SHARE * gapPx);
  }
  const halfWidth = Math.max(widthPx, MIN_BAR_WIDTH_PX) / view.xScale / 2;
  const inside: Coordinates = [];
  const outside: Coordinates = [];
  outcomes.forEach((x) => {
    const bars = x >= interval.start && x <= interval.end ? inside : outside;
    bars.push(x - halfWidth, 0, x + halfWidth, distribution.getDensity(x));
  });
  return { inside, outside };
}
