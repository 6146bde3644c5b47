import { dependsOn } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { formatCompact } from '@/math/formatNumber';
import { evaluateSolution } from '@/math/ode/evaluateSolution';
import { findEquilibria } from '@/math/ode/findEquilibria';
import { createSlopeEquation, type InitialValueProblem } from '@/math/ode/initialValueProblem';
import { getRoundStep, interpolateValue } from '@/math/scalars';

import type { Control } from '../../model/controls';
import type { Readout, ReadoutMessage, ReadoutTable } from '../../model/readout';
import type { NoData, State } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { moveBasePoint } from '../../parts/graphHandles';
import { moveInitialValueHandle } from '../initialPoint';
import { formatSolutionValue, getSolutionMessage } from '../solutionMessage';
import { bindInitialValueProblem } from '../traceSolution';
import {
  buildMarks,
  fitView,
  listHandles,
  type FieldProblem,
  type PreparedField,
} from './slopeFieldScene';

const VARIABLES = ['x', 'y'];
const MIN_SEARCH_RADIUS = 20;
const TABLE_FRACTIONS = [0, 0.25, 0.5, 0.75];

const EXAMPLES: Example<NoData>[] = [
  { label: 'Logistic', expr: 'y(1−y/3)', values: { x0: 1, y0: 0.5, x: 6 } },
  { label: 'Cooling', expr: '−0.1(y−20)', values: { x0: 0, y0: 90, x: 20 } },
  { label: 'Linear', expr: 'x−y', values: { x0: 0, y0: 2, x: 3 } },
  { label: 'Circles', expr: '−x/y', values: { x0: -1.2, y0: 1.6, x: 1.6 } },
];

const EQUILIBRIUM_MESSAGE: ReadoutMessage = {
  tone: 'info',
  title: 'Equilibrium',
  detail: 'The slope is 0 all along this line.',
};

function prepareProblem({ expr, values }: State): PreparedField {
  const expression = parseExpression(expr, VARIABLES);
  const equation = createSlopeEquation(expression);
  if (dependsOn(expression, 'x')) {
    return { ...equation, equilibria: [] };
  }
  const radius = getRoundStep(Math.max(MIN_SEARCH_RADIUS, 2 * Math.abs(values.y0)));
  return { ...equation, equilibria: findEquilibria(expression, radius) };
}

function listControls({ state }: FieldProblem): Control<NoData>[] {
  return [
    buildExpressionControl(state, { label: 'dy/dx', variables: VARIABLES, color: 'teal' }),
    { kind: 'param', key: 'y0', color: 'yellow' },
    { kind: 'param', key: 'x0', color: 'yellow' },
    { kind: 'param', key: 'x', color: 'blue' },
    buildExampleControl(state, EXAMPLES),
  ];
}

function buildValueTable(equation: InitialValueProblem, xEnd: number, yEnd: number): ReadoutTable {
  const xs = TABLE_FRACTIONS.map((fraction) => interpolateValue(equation.x0, xEnd, fraction));
  const rows = xs.map((x) => [x, formatSolutionValue(evaluateSolution(equation, x))]);
  return {
    title: 'Along the solution',
    columnLabels: ['x', 'y'],
    rows: [...rows, [xEnd, yEnd]],
  };
}

function getReadout(problem: FieldProblem): Readout {
  const { x0, y0, x } = problem.state.values;
  const { expression, equilibria } = problem.prepared;
  const equation = bindInitialValueProblem(problem);
  const solution = evaluateSolution(equation, x);
  const startSlope = solution.status === 'undefinedStart' ? NaN : equation.f(x0, y0);
  const isEquilibrium = startSlope === 0 && !dependsOn(expression, 'x');
  const endSlope = Number.isNaN(solution.y) ? NaN : equation.f(x, solution.y);
  const hasTable = solution.status === 'accurate' && !solution.isExpensive;
  return {
    figures: [
      { label: 'Initial slope', value: startSlope, color: 'yellow' },
      { label: 'x', value: x, color: 'blue' },
      { label: 'y(x)', value: formatSolutionValue(solution), color: 'blue' },
    ],
    message: getSolutionMessage(solution) ?? (isEquilibrium ? EQUILIBRIUM_MESSAGE : undefined),
    details: [
      { label: 'Slope at x', value: formatSolutionValue({ ...solution, y: endSlope }) },
      ...equilibria.map(({ y, behavior }) => ({
        label: `Equilibrium y = ${formatCompact(y, 5)}`,
        value: behavior,
      })),
    ],
    tables: hasTable ? [buildValueTable(equation, x, solution.y)] : [],
  };
}

export const slopeField: Visualizer<NoData, PreparedField> = {
  id: 'slope-field',
  hint: 'Drag or tap to move the initial point. Slide the blue point to read off y.',
  detailsLabel: 'Values',
  preparedValueKeys: ['y0'],
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [
    {
      fitView,
      buildMarks,
      listHandles,
      moveHandle: moveInitialValueHandle,
      handleTap: moveBasePoint,
    },
  ],
};
