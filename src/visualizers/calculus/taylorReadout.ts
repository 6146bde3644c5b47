import Fraction from 'fraction.js';

import { formatFraction } from '@/math/exactFraction';
import { evaluateDenoised } from '@/math/expression/denoisedArithmetic';
import { formatCompact } from '@/math/formatNumber';
import { evaluateSeries, type PowerSeries } from '@/math/series/powerSeries';
import { countStableTerms, listDerivatives } from '@/math/series/taylorSeries';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutMessage, ReadoutTable, ReadoutValue } from '../model/readout';
import { formatPowerSum } from '../parts/formatSum';
import type { TaylorProblem } from './taylorScene';

const SIGNIFICANT_DIGITS = 5;
const MAX_NUMERATOR = 1000;
const MAX_DENOMINATOR = 1e7;
const FRACTION_TOLERANCE = 1e-14;
/** The radius is an estimate, so an x within this share of it is neither inside nor outside. */
const RADIUS_MARGIN = 0.03;

const NO_SERIES_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'No Taylor series',
  detail: 'f or one of its derivatives has no finite value at a.',
};

/** Formats `value` as a simple fraction if it equals one up to rounding, and else as a decimal. */
function formatCoefficient(value: number): string {
  for (let numerator = 1; value !== 0 && numerator <= MAX_NUMERATOR; numerator += 1) {
    const denominator = Math.round(numerator / value);
    const isMatch = Math.abs((value * denominator) / numerator - 1) < FRACTION_TOLERANCE;
    if (isMatch && Math.abs(denominator) <= MAX_DENOMINATOR) {
      return formatFraction(new Fraction(numerator, denominator));
    }
  }
  return formatCompact(value, SIGNIFICANT_DIGITS);
}

function formatPolynomial(coefficients: PowerSeries, center: number): string {
  const terms = coefficients.map((value, power) => ({
    coefficient: formatCoefficient(value),
    power,
  }));
  const shift = `${center < 0 ? '+' : '−'} ${formatCompact(Math.abs(center), SIGNIFICANT_DIGITS)}`;
  return formatPowerSum(terms, center === 0 ? 'x' : `(x ${shift})`);
}

function formatRadius(radius: number): string {
  if (Number.isNaN(radius)) {
    return 'not found';
  }
  return radius === Infinity ? '∞' : `≈ ${formatCompact(radius, 2)}`;
}

function markEstimate(value: number, isEstimate: boolean): ReadoutValue {
  return isEstimate && Number.isFinite(value) ? ['≈ ', value] : value;
}

function getMessage(
  { state, prepared }: TaylorProblem,
  stableCount: number,
): ReadoutMessage | undefined {
  const { a, n, x } = state.values;
  const relativeDistance = Math.abs(x - a) / prepared.radius;
  if (stableCount <= n) {
    const detail = `Terms from degree ${stableCount} on are unreliable about this centre.`;
    return { tone: 'warning', title: 'Rounding error', detail };
  }
  if (relativeDistance > 1 + RADIUS_MARGIN) {
    return { tone: 'warning', title: 'Beyond the radius', detail: 'It diverges at x.' };
  }
  if (relativeDistance > 1 - RADIUS_MARGIN) {
    return { tone: 'info', title: 'Near an end', detail: 'Each end needs its own test.' };
  }
  return undefined;
}

function buildTermTable(coefficients: PowerSeries, offset: number): ReadoutTable {
  const derivatives = listDerivatives(coefficients);
  return {
    title: 'Term by term',
    columnLabels: ['k', 'f⁽ᵏ⁾(a)', 'cₖ', 'Sum at x'],
    rows: coefficients.map((coefficient, power) => [
      String(power),
      derivatives[power],
      formatCoefficient(coefficient),
      evaluateSeries(coefficients.slice(0, power + 1), offset),
    ]),
    highlightedRows: [coefficients.length - 1],
  };
}

export function getTaylorReadout(problem: TaylorProblem): Readout {
  const { a, n, x } = problem.state.values;
  const { expression, coefficients, radius } = problem.prepared;
  const exactValue = evaluateDenoised(expression, x);
  const listFigures = (estimate: ReadoutValue, error: ReadoutValue): Readout['figures'] => [
    { label: `P${formatSubscript(n)}(x)`, value: estimate, color: 'accent' },
    { label: 'f(x)', value: exactValue, color: 'teal' },
    { label: 'Error', value: error, color: 'coral' },
  ];
  if (!coefficients) {
    const details = [{ label: 'f(a)', value: evaluateDenoised(expression, a) }];
    return { figures: listFigures('–', '–'), message: NO_SERIES_MESSAGE, details };
  }
  const stableCount = countStableTerms(expression, a, coefficients);
  const isUnstable = stableCount <= n;
  const estimate = evaluateSeries(coefficients, x - a);
  return {
    figures: listFigures(
      markEstimate(estimate, isUnstable),
      markEstimate(estimate - exactValue, isUnstable),
    ),
    message: getMessage(problem, stableCount),
    details: [
      { label: 'P(x)', value: formatPolynomial(coefficients, a), color: 'accent' },
      { label: 'Radius of convergence', value: formatRadius(radius), color: 'blue' },
    ],
    tables: [buildTermTable(coefficients.slice(0, stableCount), x - a)],
  };
}
