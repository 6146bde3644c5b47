import { formatCompact } from '@/math/formatNumber';
import type { DescentRun, Iterate } from '@/math/nonlinear/runDescent';
import {
  bindCurvedSurface,
  computeHessianDeterminant,
  computeHessianEigenvalues,
  evaluateHessian,
} from '@/math/nonlinear/surface';
import { measureDistance, measureLength } from '@/math/planePoint';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutFigure, ReadoutTable, ReadoutValue } from '../model/readout';
import { getStepIndex } from '../model/state';
import { composeSentence } from '../parts/composeSentence';
import { getDescentMessage, getStepSizeLimit } from './descentMessage';
import { getMethod, runProblem, type DescentProblem, type PreparedSurface } from './descentProblem';
import { STATIONARY_STYLES } from './descentScene';
import { describePoint } from './describePoint';

function describeMove({ state }: DescentProblem, from: Iterate, to: Iterate): ReadoutValue {
  switch (getMethod(state.data)) {
    case 'gradient':
      return `so move by −${formatCompact(state.values.alpha, 6)}∇f`;
    case 'momentum':
      return `so step against it and add ${formatCompact(state.values.beta, 6)} of the last move`;
    case 'lineSearch': {
      const stepSize = measureDistance(from.point, to.point) / measureLength(from.gradient);
      return composeSentence`so go against it until f stops falling, at α = ${stepSize}`;
    }
    case 'newton':
      return 'and −H⁻¹∇f jumps to where the quadratic approximation is level';
  }
}

function describeStep(problem: DescentProblem, from: Iterate, to: Iterate): ReadoutValue {
  const move = describeMove(problem, from, to);
  const verb =
    ['falls to', 'stays at', 'rises to'][Math.sign(to.value - from.value) + 1] ?? 'becomes';
  return composeSentence`∇f = ${describePoint(from.gradient)} points uphill, ${move}. f ${verb} ${to.value}.`;
}

function listSteps(problem: DescentProblem, { iterates, outcome }: DescentRun): ReadoutValue[] {
  const steps = iterates.slice(1).map((to, index) => describeStep(problem, iterates[index], to));
  if (outcome === 'level' && steps.length > 1) {
    steps[steps.length - 1] = '∇f is now shorter than 10⁻⁵. With no slope left, the method stops.';
  }
  return steps;
}

function listDetails(problem: DescentProblem, current: Iterate, name: string): ReadoutFigure[] {
  const hessian = evaluateHessian(bindCurvedSurface(problem.prepared.surface), current.point);
  const [smaller, larger] = computeHessianEigenvalues(hessian);
  const limit = getStepSizeLimit(problem);
  // A derivative's formula can have a value outside the domain of f.
  const isDefined = Number.isFinite(current.value);
  return [
    { label: `∇f at ${name}`, value: isDefined ? describePoint(current.gradient) : NaN },
    { label: `Eigenvalues of H at ${name}`, value: isDefined ? [smaller, ', ', larger] : NaN },
    ...(limit === null ? [] : [{ label: 'Limit on α at the nearest minimum', value: limit }]),
  ];
}

function buildHessianTable({ stationaryPoints, hasUnlistedPoints }: PreparedSurface): ReadoutTable {
  const scope = hasUnlistedPoints ? `${stationaryPoints.length} of the` : 'the';
  return {
    title: `Hessian test at ${scope} stationary points found`,
    columnLabels: ['Point', 'x', 'y', 'f', 'D'],
    rows: stationaryPoints.map(({ x, y, value, hessian, kind, isOnCurve }) => [
      isOnCurve ? 'one of a curve' : STATIONARY_STYLES[kind].text,
      x,
      y,
      value,
      computeHessianDeterminant(hessian),
    ]),
  };
}

export function getDescentReadout(problem: DescentProblem): Readout {
  const run = runProblem(problem);
  const { iterates } = run;
  const stepCount = iterates.length - 1;
  const shownIndex = Math.min(stepCount, getStepIndex(problem.state, stepCount) + 1);
  const current = iterates[shownIndex];
  const subscript = formatSubscript(shownIndex);
  return {
    figures: [
      { label: `x${subscript}`, value: current.point.x, color: 'yellow' },
      { label: `y${subscript}`, value: current.point.y, color: 'yellow' },
      { label: 'f there', value: current.value, color: 'accent' },
    ],
    message: getDescentMessage(problem, run),
    details: listDetails(problem, current, `p${subscript}`),
    tables: [
      buildHessianTable(problem.prepared),
      {
        title: 'Iterates',
        columnLabels: ['k', 'x', 'y', 'f'],
        rows: iterates.map(({ point, value }, index) => [String(index), point.x, point.y, value]),
        highlightedRows: [shownIndex],
      },
    ],
    steps: listSteps(problem, run),
  };
}
