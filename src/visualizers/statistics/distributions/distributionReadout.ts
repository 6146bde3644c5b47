import { formatEditable } from '@/math/exactFraction';
import { getRoundStep, roundToStep, sumValues } from '@/math/scalars';
import {
  computeProbability,
  findMedian,
  listModes,
  listOutcomes,
  type DiscreteDistribution,
  type Distribution,
  type Interval,
} from '@/math/statistics/distribution';
import { createIntegratedDistribution, type TypedDensity } from '@/math/statistics/typedDensity';

import type {
  Readout,
  ReadoutFigure,
  ReadoutMessage,
  ReadoutTable,
  ReadoutValue,
} from '../../model/readout';
import { composeSentence } from '../../parts/composeSentence';
import { formatBound, getEventInterval, listEventBounds } from '../eventInterval';
import {
  createDistribution,
  type DistributionProblem,
  type DistributionState,
} from './distributionProblem';

const MAX_TABLE_ROW_COUNT = 30;
const TOTAL_TOLERANCE = 1e-9;
/** The accuracy of a typed density's mode, as a share of its range. */
const MODE_RESOLUTION = 2e-5;

function getMessage(
  state: DistributionState,
  distribution: Distribution,
): ReadoutMessage | undefined {
  const totalWeight = sumValues(state.data.rows.map((row) => row.weight));
  if (state.data.family === 'table' && Math.abs(totalWeight - 1) > TOTAL_TOLERANCE) {
    const detail = composeSentence`Each entry is divided by their sum, ${totalWeight}.`;
    return { tone: 'warning', title: 'The total is not 1', detail };
  }
  if (distribution.variance === 0) {
    return {
      tone: 'info',
      title: 'No randomness',
      detail: `X is always ${formatBound(distribution.mean)}.`,
    };
  }
  const { start, end } = getEventInterval(state);
  if (distribution.kind === 'continuous' && start === end) {
    return { tone: 'info', title: 'A single point', detail: 'It has no width, so it has no area.' };
  }
  return undefined;
}

function describeMode(state: DistributionState, distribution: Distribution): ReadoutValue {
  if (distribution.kind === 'discrete') {
    return listModes(distribution).map(formatEditable).join(', ');
  }
  return state.data.family === 'uniform' ? 'any x from a to b' : distribution.mode;
}

function listTypedDensityDetails(density: TypedDensity): ReadoutFigure[] {
  const { start, end } = density.support;
  const mode = roundToStep(density.mode, getRoundStep((end - start) * MODE_RESOLUTION));
  return [
    { label: 'Median', value: ['≈ ', density.median] },
    { label: 'Mode', value: density.hasUniqueMode ? `≈ ${formatEditable(mode)}` : 'not unique' },
    { label: 'Constant c', value: density.constant },
  ];
}

function listCenterDetails(
  { state, prepared }: DistributionProblem,
  distribution: Distribution,
): ReadoutFigure[] {
  if (state.data.family === 'formula') {
    return listTypedDensityDetails(prepared);
  }
  return [
    { label: 'Median', value: findMedian(distribution) },
    { label: 'Mode', value: describeMode(state, distribution) },
  ];
}

function listDetails(problem: DistributionProblem, distribution: Distribution): ReadoutFigure[] {
  const standardDeviation = Math.sqrt(distribution.variance);
  const boundDetails = listEventBounds(problem.state).flatMap((bound) => [
    { label: `F(${formatBound(bound)})`, value: distribution.getCdf(bound) },
    {
      label: `z-score of ${formatBound(bound)}`,
      value: standardDeviation > 0 ? (bound - distribution.mean) / standardDeviation : NaN,
    },
  ]);
  return [
    { label: 'Standard deviation', value: standardDeviation },
    ...listCenterDetails(problem, distribution),
    { label: 'E[X²]', value: distribution.variance + distribution.mean ** 2 },
    ...boundDetails,
  ];
}

function listOutcomeTables(
  distribution: DiscreteDistribution,
  { start, end }: Interval,
): ReadoutTable[] {
  const outcomes = listOutcomes(distribution, Infinity);
  if (outcomes.length > MAX_TABLE_ROW_COUNT) {
    return [];
  }
  return [
    {
      title: 'Probabilities',
      columnLabels: ['x', 'P(X = x)', 'F(x)'],
      rows: outcomes.map((x) => [
        formatEditable(x),
        distribution.getDensity(x),
        distribution.getCdf(x),
      ]),
      highlightedRows: outcomes.flatMap((x, index) => (x >= start && x <= end ? [index] : [])),
    },
  ];
}

export function getDistributionReadout(problem: DistributionProblem): Readout {
  const { state, prepared } = problem;
  const distribution =
    state.data.family === 'formula'
      ? createIntegratedDistribution(prepared)
      : createDistribution(problem);
  const event = getEventInterval(state);
  return {
    figures: [
      { label: 'Probability', value: computeProbability(distribution, event), color: 'accent' },
      { label: 'Mean μ', value: distribution.mean },
      { label: 'Variance', value: distribution.variance },
    ],
    message: getMessage(state, distribution),
    details: listDetails(problem, distribution),
    tables: distribution.kind === 'discrete' ? listOutcomeTables(distribution, event) : [],
  };
}
