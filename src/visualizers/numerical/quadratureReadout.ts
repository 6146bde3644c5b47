import { evaluateDenoised } from '@/math/expression/denoisedArithmetic';
import { formatCompact } from '@/math/formatNumber';
import {
  applyClosedRule,
  applyTwoPointGaussRule,
  computeRiemannSum,
  fitsRule,
  listCompositeWeights,
  listNodes,
  roundUpToEven,
  SIMPSON_RULE,
  THREE_EIGHTHS_RULE,
  TRAPEZOIDAL_RULE,
  type ClosedRule,
} from '@/math/quadrature/compositeRules';
import type { Integral } from '@/math/quadrature/integralResult';

import type {
  Readout,
  ReadoutFigure,
  ReadoutMessage,
  ReadoutTable,
  ReadoutValue,
} from '../model/readout';
import {
  formatIntegral,
  getIntegralMessage,
  type ReferenceIntegral,
} from '../parts/referenceIntegral';
import { getSimpsonCount, getTrapezoidalCount, type QuadratureProblem } from './quadratureProblem';

const REFINEMENT_FACTORS = [1, 2, 4];
const MAX_LISTED_INTERVAL_COUNT = 24;
const MIN_RELATIVE_ERROR = 1e-13;

function listOrdinates({ state, prepared }: QuadratureProblem, intervalCount: number): number[] {
  if (!prepared) {
    return state.data.ordinates;
  }
  const xs = listNodes(state.values.a, state.values.b, intervalCount);
  return xs.map((x) => evaluateDenoised(prepared.expression, x));
}

function applyRule(problem: QuadratureProblem, rule: ClosedRule, intervalCount: number): number {
  const { a, b } = problem.state.values;
  return applyClosedRule(rule, listOrdinates(problem, intervalCount), b - a);
}

/** Errors span many orders of magnitude, so they keep significant digits, not decimal places. */
function formatError(estimate: number, integral: Integral): string {
  const error = estimate - integral.value;
  const resolution = Math.max(integral.error, MIN_RELATIVE_ERROR * Math.max(1, Math.abs(estimate)));
  return Math.abs(error) <= resolution ? '≈ 0' : formatCompact(error);
}

function buildErrorTable(problem: QuadratureProblem, integral: Integral): ReadoutTable {
  const evenCount = roundUpToEven(problem.state.values.n);
  return {
    title: 'Errors as h halves',
    columnLabels: ['n', 'Trapezoidal', 'Simpson 1/3'],
    rows: REFINEMENT_FACTORS.map((factor) => [
      String(evenCount * factor),
      formatError(applyRule(problem, TRAPEZOIDAL_RULE, evenCount * factor), integral),
      formatError(applyRule(problem, SIMPSON_RULE, evenCount * factor), integral),
    ]),
  };
}

function buildWeightTable(problem: QuadratureProblem, intervalCount: number): ReadoutTable {
  const { a, b } = problem.state.values;
  const ordinates = listOrdinates(problem, intervalCount);
  const hasSimpson = fitsRule(SIMPSON_RULE, intervalCount);
  const rules = hasSimpson ? [TRAPEZOIDAL_RULE, SIMPSON_RULE] : [TRAPEZOIDAL_RULE];
  const weightLists = rules.map((rule) => listCompositeWeights(rule, intervalCount));
  return {
    title: hasSimpson ? 'Weights: T × h/2, S × h/3' : 'Weights: T × h/2',
    columnLabels: hasSimpson ? ['xᵢ', 'fᵢ', 'T', 'S'] : ['xᵢ', 'fᵢ', 'T'],
    rows: listNodes(a, b, intervalCount).map((x, index) => [
      x,
      ordinates[index],
      ...weightLists.map((weights) => String(weights[index])),
    ]),
  };
}

function listTables(problem: QuadratureProblem): ReadoutTable[] {
  const intervalCount = getTrapezoidalCount(problem.state);
  const integral = problem.prepared?.integral;
  const tables: ReadoutTable[] = [];
  if (integral?.status === 'converged') {
    tables.push(buildErrorTable(problem, integral));
  }
  if (intervalCount <= MAX_LISTED_INTERVAL_COUNT) {
    tables.push(buildWeightTable(problem, intervalCount));
  }
  return tables;
}

/** These rules need f between the nodes, so a table cannot use them. */
function listOpenRuleFigures(
  { state }: QuadratureProblem,
  { expression }: ReferenceIntegral,
): ReadoutFigure[] {
  const { a, b, n } = state.values;
  const f = (x: number): number => evaluateDenoised(expression, x);
  return [
    { label: 'Midpoint', value: computeRiemannSum(f, listNodes(a, b, n), 'midpoint') },
    { label: 'Two-point Gauss', value: applyTwoPointGaussRule(f, a, b) },
  ];
}

function getMessage(
  { state, prepared }: QuadratureProblem,
  estimates: ReadoutValue[],
): ReadoutMessage | undefined {
  const simpsonCount = getSimpsonCount(state);
  const title = 'Simpson needs an even n';
  if (simpsonCount === null) {
    return { tone: 'warning', title, detail: 'Add or remove a value.' };
  }
  const integralMessage = prepared ? getIntegralMessage(prepared.integral) : undefined;
  if (integralMessage?.tone === 'warning') {
    return integralMessage;
  }
  if (estimates.some(Number.isNaN)) {
    return {
      tone: 'warning',
      title: 'Undefined at a node',
      detail: 'A rule needs f at every node.',
    };
  }
  if (simpsonCount !== getTrapezoidalCount(state)) {
    return { tone: 'info', title, detail: `It uses n = ${simpsonCount}.` };
  }
  return integralMessage;
}

export function getQuadratureReadout(problem: QuadratureProblem): Readout {
  const { state, prepared } = problem;
  const intervalCount = getTrapezoidalCount(state);
  const simpsonCount = getSimpsonCount(state);
  const trapezoidal = applyRule(problem, TRAPEZOIDAL_RULE, intervalCount);
  const simpson = simpsonCount === null ? '–' : applyRule(problem, SIMPSON_RULE, simpsonCount);
  const threeEighths = fitsRule(THREE_EIGHTHS_RULE, intervalCount)
    ? applyRule(problem, THREE_EIGHTHS_RULE, intervalCount)
    : 'needs n = 3, 6, 9, …';
  const stepFigure = { label: 'Step h', value: (state.values.b - state.values.a) / intervalCount };
  const threeEighthsFigure = { label: 'Simpson 3/8', value: threeEighths };
  return {
    figures: [
      { label: 'Trapezoidal', value: trapezoidal, color: 'coral' },
      { label: 'Simpson 1/3', value: simpson, color: 'accent' },
      prepared
        ? { label: 'Integral', value: formatIntegral(prepared.integral), color: 'teal' }
        : stepFigure,
    ],
    message: getMessage(problem, [trapezoidal, simpson]),
    details: prepared
      ? [stepFigure, threeEighthsFigure, ...listOpenRuleFigures(problem, prepared)]
      : [threeEighthsFigure],
    tables: listTables(problem),
  };
}
