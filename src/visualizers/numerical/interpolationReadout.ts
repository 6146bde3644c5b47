import type Fraction from 'fraction.js';

import { toNumber } from '@/math/bigQuotient';
import { formatFraction, toFraction } from '@/math/exactFraction';
import { formatCompact } from '@/math/formatNumber';
import { interpolateExactly, type ExactInterpolant } from '@/math/interpolation/dividedDifferences';
import {
  createLagrangeBasis,
  createLinearInterpolant,
  createNaturalSpline,
  createPolynomialInterpolant,
  solveSplineMoments,
  sortNodes,
  type InterpolationNode,
} from '@/math/interpolation/interpolants';
import { evaluatePolynomial, type ExactPolynomial } from '@/math/polynomial/exactPolynomial';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutMessage, ReadoutTable, ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';
import { formatPowerSum } from '../parts/formatSum';
import { hasRepeatedX, listActiveNodes, type InterpolationProblem } from './interpolationProblem';

const MAX_FRACTION_LENGTH = 7;
const SIGNIFICANT_DIGITS = 6;

const REPEATED_X_READOUT: Readout = {
  figures: ['P(x)', 'Spline', 'Linear'].map((label) => ({ label, value: '–' })),
  message: { tone: 'warning', title: 'Repeated x', detail: 'Give each point its own x.' },
};

/** A long fraction is harder to read than its decimal. */
function formatExactValue(fraction: Fraction): string {
  return formatFraction(fraction.abs()).length <= MAX_FRACTION_LENGTH
    ? formatFraction(fraction)
    : formatCompact(toNumber(fraction), SIGNIFICANT_DIGITS);
}

function formatPolynomial(polynomial: ExactPolynomial): string {
  const terms = polynomial.map((coefficient, index) => ({
    coefficient: formatExactValue(coefficient),
    power: polynomial.length - 1 - index,
  }));
  return formatPowerSum(terms, 'x');
}

function buildDifferenceTable(
  nodes: InterpolationNode[],
  { differences }: ExactInterpolant,
): ReadoutTable {
  return {
    title: 'Divided differences',
    columnLabels: ['xᵢ', 'yᵢ', ...nodes.slice(1).map((_, index) => `Order ${index + 1}`)],
    rows: nodes.map((node, index) => [
      formatCompact(node.x, SIGNIFICANT_DIGITS),
      ...differences.map((column) =>
        index < column.length ? formatExactValue(column[index]) : '',
      ),
    ]),
    highlightedRows: [0],
  };
}

function buildLagrangeTable(nodes: InterpolationNode[], x: number): ReadoutTable {
  return {
    title: "Lagrange's form at x",
    columnLabels: ['xᵢ', 'Lᵢ(x)', 'yᵢLᵢ(x)'],
    rows: nodes.map((node, index) => {
      const weight = createLagrangeBasis(nodes, index)(x);
      return [formatCompact(node.x, SIGNIFICANT_DIGITS), weight, node.y * weight];
    }),
  };
}

function buildSplineTable(nodes: InterpolationNode[]): ReadoutTable {
  const sortedNodes = sortNodes(nodes);
  const moments = solveSplineMoments(sortedNodes);
  return {
    title: 'Natural cubic spline',
    columnLabels: ['xᵢ', 'Mᵢ = S″(xᵢ)'],
    rows: sortedNodes.map((node, index) => [
      formatCompact(node.x, SIGNIFICANT_DIGITS),
      moments[index],
    ]),
  };
}

function formatNewtonFactors(order: number): string {
  const lastFactor = `(x − x${formatSubscript(order - 1)})`;
  if (order === 1) {
    return lastFactor;
  }
  return order === 2 ? `(x − x₀)${lastFactor}` : `(x − x₀)…${lastFactor}`;
}

function describeNewtonStep(
  nodes: InterpolationNode[],
  order: number,
  coefficient: Fraction,
): ReadoutValue {
  const name = `a${formatSubscript(order)}`;
  const value = formatExactValue(coefficient);
  if (order === 0) {
    return `One point fixes only a level line, so P₀ = ${name} = ${value}.`;
  }
  const previousName = `P${formatSubscript(order - 1)}`;
  if (coefficient.equals(0)) {
    return `${previousName} already passes through point ${order}, so ${name} = 0 and nothing changes.`;
  }
  const { x, y } = nodes[order];
  const residual = y - createPolynomialInterpolant(nodes.slice(0, order))(x);
  return [
    composeSentence`${previousName} misses point ${String(order)} by ${Math.abs(residual)}. `,
    `The term ${name}${formatNewtonFactors(order)} is 0 at each earlier point, and ${name} = ${value} closes the gap.`,
  ];
}

function getMessage(
  nodes: InterpolationNode[],
  x: number,
  degree: number,
): ReadoutMessage | undefined {
  if (nodes.every((node) => node.x < x) || nodes.every((node) => node.x > x)) {
    return { tone: 'warning', title: 'Extrapolating', detail: 'x lies beyond the points.' };
  }
  if (degree < nodes.length - 1) {
    const detail = `Degree ${degree} fits them all.`;
    return { tone: 'info', title: 'Lower degree', detail };
  }
  return undefined;
}

export function getInterpolationReadout({ state }: InterpolationProblem): Readout {
  const { x } = state.values;
  const { nodes, display } = state.data;
  if (hasRepeatedX(nodes)) {
    return REPEATED_X_READOUT;
  }
  const interpolant = interpolateExactly(nodes);
  const degree = Math.max(0, interpolant.polynomial.length - 1);
  const activeNodes = listActiveNodes(state);
  const isComplete = activeNodes.length === nodes.length;
  const { polynomial } = isComplete ? interpolant : interpolateExactly(activeNodes);
  const showsSpline = display === 'spline';
  return {
    figures: [
      {
        label: isComplete ? 'P(x)' : `P${formatSubscript(activeNodes.length - 1)}(x)`,
        value: toNumber(evaluatePolynomial(polynomial, toFraction(x))),
        color: 'teal',
      },
      {
        label: 'Spline',
        value: createNaturalSpline(nodes)(x),
        color: showsSpline ? 'coral' : 'ink',
      },
      {
        label: 'Linear',
        value: createLinearInterpolant(nodes)(x),
        color: showsSpline ? 'blue' : 'ink',
      },
    ],
    message: getMessage(nodes, x, degree),
    details: [
      { label: 'P', value: formatPolynomial(interpolant.polynomial), color: 'teal' },
      { label: 'Degree', value: String(degree) },
    ],
    tables: [
      buildDifferenceTable(nodes, interpolant),
      buildLagrangeTable(nodes, x),
      buildSplineTable(nodes),
    ],
    steps:
      display === 'newton'
        ? interpolant.differences.map((column, order) =>
            describeNewtonStep(nodes, order, column[0]),
          )
        : undefined,
  };
}
