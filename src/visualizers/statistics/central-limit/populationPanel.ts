import { formatCompact } from '@/math/formatNumber';
import type { Distribution } from '@/math/statistics/distribution';

import type { Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import type { Panel } from '../../model/visualizer';
import { fitInterval } from '../../parts/fitting';
import { buildAreaMarks, getPlotInterval, traceBars, traceDensity } from '../densityMarks';
import { createPopulation } from './populations';
import type { SamplingData, SamplingProblem, Simulation } from './samplingProblem';

export const POPULATION_HEIGHT_SHARE = 0.32;

/** In heights of the density's peak. */
const TICK_MARGIN = 0.85;
const LEGEND_MARGIN = 1;

function fitView({ state }: SamplingProblem): ViewFit {
  'worklet';
  const { distribution } = createPopulation(state.data.population, state.values);
  const { start, end } = getPlotInterval(distribution);
  const [xMin, xMax] = fitInterval([start, end]);
  const peak = distribution.getDensity(distribution.mode);
  return { xMin, xMax, yMin: -TICK_MARGIN * peak, yMax: (1 + LEGEND_MARGIN) * peak };
}

function buildShapeMarks(distribution: Distribution, view: View): Mark[] {
  'worklet';
  if (distribution.kind === 'continuous') {
    return buildAreaMarks(traceDensity(distribution, distribution.support, view), 'blue', 0.3);
  }
  const coordinates = traceBars(distribution, distribution.support, view).inside;
  return [{ kind: 'rects', coordinates, color: 'blue', opacity: 0.7, cornerRadius: 2 }];
}

function buildMarks({ state }: SamplingProblem, view: View): Mark[] {
  'worklet';
  const { distribution } = createPopulation(state.data.population, state.values);
  const ticks = distribution.kind === 'discrete' ? 'integer' : 'auto';
  return [
    { kind: 'axes', x: { ticks }, y: { ticks: 'none' }, hidesGrid: true },
    ...buildShapeMarks(distribution, view),
    {
      kind: 'legend',
      entries: [
        { text: 'One draw', color: 'blue' },
        { text: `μ = ${formatCompact(distribution.mean)}`, color: 'quiet' },
        { text: `σ = ${formatCompact(Math.sqrt(distribution.variance))}`, color: 'quiet' },
      ],
    },
  ];
}

export const populationPanel: Panel<SamplingData, Simulation> = {
  frame: { left: 0, top: 0, width: 1, height: POPULATION_HEIGHT_SHARE },
  fitView,
  refitsLive: true,
  buildMarks,
};
