import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import { findClosedForm, type ClosedForm } from '@/math/combinatorics/closedForm';
import {
  buildCharacteristicPolynomial,
  findGeneratingFunction,
  getForcingOrder,
  listExactTerms,
  type Recurrence,
} from '@/math/combinatorics/recurrenceTerms';
import { getModulus } from '@/math/complex/complexNumber';
import { toFraction } from '@/math/exactFraction';
import { formatCompact } from '@/math/formatNumber';
import { findPolynomialRoots, type PolynomialRoot } from '@/math/polynomial/polynomialRoots';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutValue } from '../model/readout';
import type { State } from '../model/state';
import { formatPowerSum } from '../parts/formatSum';
import { formatClosedForm, formatExact, formatTermValue } from './formatRecurrence';
import { formatSequenceGrowth, isSmallerModulus, listDominantTerms } from './recurrenceGrowth';
import {
  MAX_TERM_INDEX,
  type RecurrenceProblem,
  type RecurrenceSolution,
} from './recurrenceProblem';

function formatSquareRoot(integer: number): string {
  const root = Math.sqrt(Math.abs(integer));
  if (integer > 0) {
    return `√${integer}`;
  }
  return Number.isInteger(root) ? `${root === 1 ? '' : root}i` : `i√${-integer}`;
}

/** Formats the irrational roots of x² − px − q for integers `p` and `q`, as in "(1 ± √5)/2". */
function formatQuadraticRoots(p: number, q: number): string {
  if (p % 2 !== 0) {
    return `(${formatCompact(p)} ± ${formatSquareRoot(p * p + 4 * q)})/2`;
  }
  const offset = formatSquareRoot((p * p) / 4 + q);
  return p === 0 ? `±${offset}` : `${formatCompact(p / 2)} ± ${offset}`;
}

function formatRoots({ rationalRoots, irrationalFactor }: ClosedForm): ReadoutValue {
  const coefficients = irrationalFactor.map((coefficient) => coefficient.valueOf());
  const irrationalRoots =
    coefficients.length === 3 && coefficients.every(Number.isInteger)
      ? [formatQuadraticRoots(-coefficients[1], -coefficients[2])]
      : findPolynomialRoots(irrationalFactor);
  const roots = [...rationalRoots.map(formatExact), ...irrationalRoots];
  return roots.map((root, index) => [index === 0 ? '' : ', ', root]);
}

function formatPolynomial(coefficients: Fraction[], order: 'ascending' | 'descending'): string {
  const terms = coefficients.map((coefficient, index) => ({
    coefficient: formatExact(coefficient),
    power: order === 'ascending' ? index : coefficients.length - 1 - index,
  }));
  return formatPowerSum(terms, 'x');
}

function formatGeneratingFunction(recurrence: Recurrence): string {
  const { numerator, denominator } = findGeneratingFunction(recurrence);
  return [numerator, denominator]
    .map((polynomial) => formatPolynomial(polynomial, 'ascending'))
    .map((text) => (/[ /]/.test(text) ? `(${text})` : text))
    .join(' / ');
}

function getCaseTitle(
  { forcing }: Recurrence,
  closedForm: ClosedForm,
  roots: PolynomialRoot[],
): string {
  const base = toFraction(forcing.base);
  const dominantModulus = listDominantTerms(closedForm)[0]?.modulus ?? 0;
  if (isSmallerModulus(dominantModulus, Math.max(...roots.map(getModulus)))) {
    return 'Largest root drops out';
  }
  if (getForcingOrder(forcing) > 0 && closedForm.rationalRoots.some((root) => root.equals(base))) {
    return 'Extra term meets a root';
  }
  if (roots.some((root) => root.multiplicity > 1)) {
    return 'Repeated root';
  }
  if (roots.some((root) => root.im !== 0)) {
    return 'Complex roots';
  }
  return 'Closed form';
}

export function solveRecurrence({ data }: State<Recurrence>): RecurrenceSolution {
  const polynomial = buildCharacteristicPolynomial(data);
  const roots = findPolynomialRoots(polynomial);
  const closedForm = findClosedForm(data);
  const terms = listExactTerms(data, MAX_TERM_INDEX + 1);
  return {
    recurrenceJson: JSON.stringify(data),
    terms: terms.map(toNumber),
    termValues: terms.map(formatTermValue),
    roots,
    growth: formatSequenceGrowth(closedForm),
    message: {
      tone: 'info',
      title: getCaseTitle(data, closedForm, roots),
      detail: formatClosedForm(closedForm),
    },
    details: [
      {
        label: 'Characteristic equation',
        value: `${formatPolynomial(polynomial, 'descending')} = 0`,
      },
      { label: 'Roots', value: formatRoots(closedForm), color: 'coral' },
      { label: 'Generating function', value: formatGeneratingFunction(data) },
    ],
  };
}

export function getRecurrenceReadout({ state, prepared }: RecurrenceProblem): Readout {
  const { n } = state.values;
  const { termValues, growth, message, details } = prepared;
  return {
    figures: [
      { label: `a${formatSubscript(n)}`, value: termValues[n], color: 'accent' },
      { label: 'Growth of |aₙ|', value: growth, color: 'coral' },
    ],
    message,
    details,
    tables: [
      {
        title: 'Terms',
        columnLabels: ['n', 'aₙ'],
        rows: termValues.slice(0, n + 1).map((value, index) => [String(index), value]),
        highlightedRows: [n],
      },
    ],
  };
}
