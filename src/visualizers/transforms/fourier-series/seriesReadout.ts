import { listIndices, sumValues } from '@/math/scalars';
import {
  computePartialPower,
  evaluatePartialSum,
  type FourierSeries,
} from '@/math/transforms/fourierSeries';
import {
  findLargestJumpIndex,
  findLimitsAt,
  findOvershoot,
  getJumpSize,
  type Junction,
} from '@/math/transforms/jumps';

import type { Readout, ReadoutMessage, ReadoutTable, ReadoutValue } from '../../model/readout';
import { formatBoundedValue } from '../../parts/formatSolution';
import type { PreparedSeries, SeriesProblem } from './seriesProblem';

const MIN_LISTED_HARMONIC = 5;

function getSumError({ errors }: FourierSeries, harmonicCount: number): number {
  return sumValues(errors.slice(0, harmonicCount + 1));
}

function getMessage(junctions: Junction[], limits: Junction): ReadoutMessage {
  if (getJumpSize(limits) !== 0) {
    return { tone: 'info', title: 'At a jump', detail: 'The series gives its midpoint.' };
  }
  if (
    [limits, ...junctions].some(({ left, right }) => !Number.isFinite(left.value + right.value))
  ) {
    return { tone: 'warning', title: 'Singular point', detail: 'f has no finite limit there.' };
  }
  return findLargestJumpIndex(junctions) < 0
    ? { tone: 'success', title: 'No jump', detail: 'The ripples die out as N grows.' }
    : { tone: 'info', title: 'Gibbs', detail: 'The overshoot tends to about 9%.' };
}

function formatOvershoot(prepared: PreparedSeries, harmonicCount: number): ReadoutValue {
  const overshoot = findOvershoot(prepared, harmonicCount);
  if (!overshoot) {
    return 'none';
  }
  const value = 100 * overshoot.ratio;
  const excess = overshoot.sumValue - overshoot.functionValue;
  const error = (value * getSumError(prepared.series, harmonicCount)) / excess;
  return formatBoundedValue({ value, error });
}

function formatKeptPower(
  { series, meanSquare }: PreparedSeries,
  harmonicCount: number,
): ReadoutValue {
  const powerError = 2 * Math.sqrt(meanSquare.value) * getSumError(series, harmonicCount);
  return formatBoundedValue({
    value: (100 * computePartialPower(series, harmonicCount)) / meanSquare.value,
    error: (100 * (powerError + meanSquare.error)) / meanSquare.value,
  });
}

function buildCoefficientTable(series: FourierSeries, harmonicCount: number): ReadoutTable {
  const rows = listIndices(Math.max(harmonicCount, MIN_LISTED_HARMONIC) + 1).map((n) => [
    String(n),
    formatBoundedValue({ value: series.cosines[n], error: series.errors[n] }),
    formatBoundedValue({ value: series.sines[n], error: series.errors[n] }),
  ]);
  return { title: 'a₀/2 + Σ(aₙ cos nωx + bₙ sin nωx)', columnLabels: ['n', 'aₙ', 'bₙ'], rows };
}

export function getReadout({ state, prepared }: SeriesProblem): Readout {
  const { x, harmonics } = state.values;
  const { pieces, junctions, series, meanSquare } = prepared;
  const limits = findLimitsAt(pieces, junctions, x);
  const partialSum = formatBoundedValue({
    value: evaluatePartialSum(series, harmonics, x),
    error: getSumError(series, harmonics),
  });
  const fullSum = formatBoundedValue({
    value: (limits.left.value + limits.right.value) / 2,
    error: limits.left.error + limits.right.error,
  });
  const mean = formatBoundedValue({ value: series.cosines[0] / 2, error: series.errors[0] });
  return {
    figures: [
      { label: 'Partial sum', value: partialSum, color: 'yellow' },
      { label: 'Full series', value: fullSum },
      { label: 'Overshoot %', value: formatOvershoot(prepared, harmonics), color: 'coral' },
    ],
    message: getMessage(junctions, limits),
    details: [
      { label: 'Constant term a₀/2', value: mean, color: 'blue' },
      { label: 'Period 2L', value: series.period },
      { label: 'ω = π/L', value: (2 * Math.PI) / series.period },
      { label: 'Mean of f²', value: formatBoundedValue(meanSquare) },
      { label: 'Power kept, %', value: formatKeptPower(prepared, harmonics), color: 'accent' },
    ],
    tables: [buildCoefficientTable(series, harmonics)],
  };
}
