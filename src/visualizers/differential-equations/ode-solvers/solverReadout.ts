import { formatCompact, formatFixed } from '@/math/formatNumber';
import { evaluateSolution } from '@/math/ode/evaluateSolution';
import {
  isImplicit,
  listStages,
  solveWithFixedStep,
  type MethodName,
  type Stage,
} from '@/math/ode/fixedStepMethods';
import { listIndices } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutMessage, ReadoutTable, ReadoutValue } from '../../model/readout';
import { getStepIndex } from '../../model/state';
import { composeSentence } from '../../parts/composeSentence';
import { formatSolutionValue, getSolutionMessage } from '../solutionMessage';
import { bindInitialValueProblem } from '../traceSolution';
import {
  getStepSize,
  listShownMethods,
  METHOD_COLORS,
  METHOD_LABELS,
  STEP_COUNTS,
  type ErrorCurve,
  type SolverProblem,
} from './solverProblem';

const HALVING_STEP_COUNTS = [2, 4, 8, 16, 32, 64];
/** An order is measured only from errors this many times the error floor. */
const ORDER_ERROR_MARGIN = 10;
/** A steeper fall, like a rise, comes from an unstable step size and not from the order. */
const MAX_ORDER = 6.5;

function describeSlopes(method: MethodName, stages: Stage[]): ReadoutValue {
  const [k1, k2, k3, k4] = stages.map(({ slope }) => slope);
  switch (method) {
    case 'euler':
      return composeSentence`Only the slope at the start is known, so Euler follows k₁ = ${k1}`;
    case 'heun':
      return composeSentence`The slope is ${k1} at the start and ${k2} at Euler’s predicted end, so Heun follows their mean`;
    case 'rk4':
      return composeSentence`To allow for the bend, RK4 weights the slopes ${k1}, ${k2}, ${k3}, ${k4} as 1 : 2 : 2 : 1`;
    case 'backward':
      return composeSentence`For stability, backward Euler solves for the end whose own slope, ${k1}, leads to it`;
    case 'trapezoidal':
      return composeSentence`The end is solved for, so that the step follows the mean of the slopes ${k1} and ${k2}`;
  }
}

function listSteps(problem: SolverProblem, ys: number[]): ReadoutValue[] {
  const { state } = problem;
  const equation = bindInitialValueProblem(problem);
  const h = getStepSize(state);
  return listIndices(state.values.stepCount).map((index) => {
    const name = `y${formatSubscript(index + 1)}`;
    if (index + 1 >= ys.length) {
      return `The method failed in step ${ys.length}, so there is no ${name}.`;
    }
    const stepEquation = { ...equation, x0: equation.x0 + index * h, y0: ys[index] };
    const stages = listStages(state.data.method, stepEquation, h);
    return composeSentence`${describeSlopes(state.data.method, stages)}: ${name} = ${ys[index + 1]}.`;
  });
}

function getError({ errors }: ErrorCurve, stepCount: number): number {
  return errors[STEP_COUNTS.indexOf(stepCount)];
}

/** Measures the order from the last halving of h whose errors are clear of `errorFloor`. */
function formatObservedOrder(curve: ErrorCurve, errorFloor: number): string {
  const orders = HALVING_STEP_COUNTS.map((count) =>
    [count / 2, count].map((n) => getError(curve, n)),
  )
    .filter((errors) => Math.min(...errors) > ORDER_ERROR_MARGIN * errorFloor)
    .map(([coarseError, fineError]) => Math.log2(coarseError / fineError));
  const order = orders[orders.length - 1] ?? NaN;
  return order > 0 && order < MAX_ORDER ? formatFixed(order, 1) : '–';
}

function buildErrorTable({ state, prepared }: SolverProblem): ReadoutTable {
  const { x0, xEnd, stepCount } = state.values;
  const { errorCurves, errorFloor } = prepared;
  const formatError = (error: number): string => {
    if (Number.isNaN(error)) {
      return '–';
    }
    return error < errorFloor ? '≈ 0' : formatCompact(error, 2);
  };
  const errorRows = HALVING_STEP_COUNTS.map((count) => [
    formatCompact((xEnd - x0) / count),
    ...errorCurves.map((curve) => formatError(getError(curve, count))),
  ]);
  const orders = errorCurves.map((curve) => formatObservedOrder(curve, errorFloor));
  return {
    title: `Error at x = ${formatCompact(xEnd, 6)} as h halves`,
    columnLabels: ['h', ...errorCurves.map(({ method }) => METHOD_LABELS[method])],
    rows: [...errorRows, ['Order', ...orders]],
    highlightedRows: [HALVING_STEP_COUNTS.indexOf(stepCount)],
  };
}

function buildValueTable(problem: SolverProblem): ReadoutTable {
  const { state } = problem;
  const { x0, stepCount } = state.values;
  const h = getStepSize(state);
  const methods = listShownMethods(state.data);
  const equation = bindInitialValueProblem(problem);
  const columns = methods.map((method) => solveWithFixedStep(method, equation, h, stepCount));
  return {
    title: 'Estimates of y',
    columnLabels: ['x', ...methods.map((method) => METHOD_LABELS[method])],
    rows: listIndices(stepCount + 1).map((index) => [
      x0 + index * h,
      ...columns.map((ys) => ys[index] ?? '–'),
    ]),
    highlightedRows: [getStepIndex(state, stepCount) + 1],
  };
}

function getFailureMessage(method: MethodName, failedStep: number): ReadoutMessage {
  return {
    tone: 'warning',
    title: `Step ${failedStep} fails`,
    detail: isImplicit(method)
      ? 'No solution of its equation was found.'
      : 'It needs a slope that is undefined or too large.',
  };
}

export function getReadout(problem: SolverProblem): Readout {
  const { state } = problem;
  const { x0, stepCount } = state.values;
  const { method } = state.data;
  const h = getStepSize(state);
  const equation = bindInitialValueProblem(problem);
  const ys = solveWithFixedStep(method, equation, h, stepCount);
  const nodeIndex = getStepIndex(state, stepCount) + 1;
  const estimate = ys[nodeIndex] ?? NaN;
  const exact = evaluateSolution(equation, x0 + nodeIndex * h);
  const failureMessage = ys.length > stepCount ? undefined : getFailureMessage(method, ys.length);
  return {
    figures: [
      {
        label: `${METHOD_LABELS[method]} y${formatSubscript(nodeIndex)}`,
        value: estimate,
        color: METHOD_COLORS[method],
      },
      { label: 'Exact y', value: formatSolutionValue(exact) },
      { label: 'Error', value: formatSolutionValue({ ...exact, y: Math.abs(estimate - exact.y) }) },
    ],
    message: getSolutionMessage(exact) ?? failureMessage,
    tables: [buildErrorTable(problem), buildValueTable(problem)],
    steps: listSteps(problem, ys),
  };
}
