import { formatCompact } from '@/math/formatNumber';
import type { Interval } from '@/math/statistics/distribution';
import {
  computePValue,
  computeTypeTwoError,
  findAcceptanceRegion,
  getExtremeness,
} from '@/math/statistics/meanTest';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutValue } from '../../model/readout';
import {
  createTest,
  getStandardError,
  standardizeMean,
  type TestProblem,
  type TestState,
} from './testProblem';

const LEVEL_DIGITS = 6;

function describeCriticalValue({ data }: TestState, { start, end }: Interval): ReadoutValue {
  if (data.alternative === 'twoSided') {
    return ['±', end];
  }
  return data.alternative === 'less' ? start : end;
}

/** The interval holds the values of μ₀ that the test keeps, so a one-sided test bounds one end. */
function buildConfidenceFigure(state: TestState, { start, end }: Interval): ReadoutFigure {
  const { sampleMean, alpha } = state.values;
  const standardError = getStandardError(state);
  return {
    label: `${formatCompact(100 * (1 - alpha), LEVEL_DIGITS)}% interval`,
    value: [sampleMean - end * standardError, ' to ', sampleMean - start * standardError],
  };
}

function getMessage(pValue: number, alpha: number, isAlternativeTrue: boolean): ReadoutMessage {
  const level = `α = ${formatCompact(alpha, LEVEL_DIGITS)}.`;
  const note = isAlternativeTrue
    ? ''
    : ' H₁ is false at this true mean, so there is no Type II error.';
  return pValue <= alpha
    ? { tone: 'success', title: 'Reject H₀', detail: `p is at most ${level}${note}` }
    : { tone: 'info', title: 'Do not reject H₀', detail: `p is above ${level}${note}` };
}

export function getTestReadout({ state }: TestProblem): Readout {
  const test = createTest(state);
  const { alpha, degreesOfFreedom } = test;
  const acceptance = findAcceptanceRegion(test);
  const statistic = standardizeMean(state, state.values.sampleMean);
  const pValue = computePValue(test, statistic);
  const shift = standardizeMean(state, state.values.trueMean);
  const beta = computeTypeTwoError(test, shift);
  const isAlternativeTrue = getExtremeness(test, shift) > 0;
  const studentDetails = [
    { label: 'Degrees of freedom', value: String(degreesOfFreedom) },
    { label: 'β and power assume', value: 'σ = s' },
  ];
  return {
    figures: [
      { label: state.data.statistic, value: statistic, color: 'yellow' },
      { label: 'p-value', value: pValue, color: 'yellow' },
      { label: 'Type II, β', value: isAlternativeTrue ? beta : '–', color: 'accent' },
    ],
    message: getMessage(pValue, alpha, isAlternativeTrue),
    details: [
      { label: 'Standard error', value: getStandardError(state) },
      { label: 'Critical value', value: describeCriticalValue(state, acceptance), color: 'coral' },
      { label: 'Type I, α', value: alpha, color: 'coral' },
      { label: 'Power', value: 1 - beta, color: 'teal' },
      buildConfidenceFigure(state, acceptance),
      ...(degreesOfFreedom === null ? [] : studentDetails),
    ],
  };
}
