import { sumValues } from '@/math/scalars';
import { computeProbability } from '@/math/statistics/distribution';
import { computeMean } from '@/math/statistics/leastSquares';
import { countValuesWithin } from '@/math/statistics/simulation';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { formatBound, getEventInterval, listEventBounds } from '../eventInterval';
import { createPopulation } from './populations';
import {
  createNormalLimit,
  getCorrectedEvent,
  hasIntegerSums,
  SAMPLE_COUNT,
  type SamplingProblem,
  type SamplingState,
} from './samplingProblem';

function computeCorrectedProbability(state: SamplingState): number {
  return computeProbability(createNormalLimit(state), getCorrectedEvent(state));
}

function getMessage(state: SamplingState): ReadoutMessage | undefined {
  const { minNormalSize } = createPopulation(state.data.population, state.values);
  if (state.values.n < minNormalSize) {
    return { tone: 'info', title: 'A rough fit', detail: `A good one needs n ≈ ${minNormalSize}.` };
  }
  if (hasIntegerSums(state)) {
    return {
      tone: 'info',
      title: 'Continuity correction',
      detail: ['P = ', computeCorrectedProbability(state)],
    };
  }
  return undefined;
}

function listDetails(state: SamplingState): ReadoutFigure[] {
  const normal = createNormalLimit(state);
  const details = listEventBounds(state).map((bound) => ({
    label: `z-score of ${formatBound(bound)}`,
    value: (bound - normal.mean) / Math.sqrt(normal.variance),
  }));
  if (hasIntegerSums(state)) {
    const value = computeCorrectedProbability(state);
    details.push({ label: 'With continuity correction', value });
  }
  return details;
}

function buildComparisonTable({ state, prepared }: SamplingProblem): ReadoutTable {
  const normal = createNormalLimit(state);
  const mean = computeMean(prepared.statistics);
  const squaredDeviations = prepared.statistics.map((value) => (value - mean) ** 2);
  const variance = sumValues(squaredDeviations) / (SAMPLE_COUNT - 1);
  return {
    title: `The sample ${state.data.statistic}`,
    columnLabels: ['', 'Theory', 'Simulated'],
    rows: [
      ['Mean', normal.mean, mean],
      ['Variance', normal.variance, variance],
    ],
  };
}

export function getSamplingReadout(problem: SamplingProblem): Readout {
  const { state, prepared } = problem;
  const normal = createNormalLimit(state);
  const matchCount = countValuesWithin(prepared.statistics, getCorrectedEvent(state));
  const spreadLabel = state.data.statistic === 'mean' ? 'Spread σ/√n' : 'Spread σ√n';
  return {
    figures: [
      { label: spreadLabel, value: Math.sqrt(normal.variance), color: 'teal' },
      { label: 'Simulated P', value: matchCount / SAMPLE_COUNT, color: 'accent' },
      { label: 'Normal P', value: computeProbability(normal, getEventInterval(state)) },
    ],
    message: getMessage(state),
    details: [
      { label: 'Samples in the event', value: `${matchCount} of ${SAMPLE_COUNT}` },
      ...listDetails(state),
    ],
    tables: [buildComparisonTable(problem)],
  };
}
