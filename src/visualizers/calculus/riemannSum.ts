import { z } from 'zod';

import { evaluateDenoised } from '@/math/expression/denoisedArithmetic';
import { bindFunction } from '@/math/expression/evaluateExpression';
import { createCall } from '@/math/expression/expressionTree';
import {
  computeRiemannSum,
  listNodes,
  type SamplePosition,
} from '@/math/quadrature/compositeRules';
import { integrateAdaptively } from '@/math/quadrature/integrateAdaptively';

import type { Control } from '../model/controls';
import type { Readout, ReadoutMessage, ReadoutTable } from '../model/readout';
import type { State } from '../model/state';
import type { ViewFit } from '../model/view';
import type { Visualizer } from '../model/visualizer';
import { buildChoiceControl, buildExpressionControl } from '../parts/controlBuilders';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { moveAlongXAxis } from '../parts/graphHandles';
import { fitIntegrand, listIntervalHandles } from '../parts/integrationInterval';
import {
  formatDerivedValue,
  formatIntegral,
  getIntegralMessage,
  prepareReferenceIntegral,
} from '../parts/referenceIntegral';
import { addVerticalMargins } from '../parts/verticalMargins';
import {
  buildRiemannMarks,
  type RiemannData,
  type RiemannPrepared,
  type RiemannProblem,
} from './riemannScene';

const LEGEND_MARGIN_SHARE = 0.07;
const MAX_STRIP_COUNT = 200;
const SAMPLE_POSITIONS = ['left', 'midpoint', 'right'] as const;
const POSITION_LABELS = { left: 'Left', midpoint: 'Midpoint', right: 'Right' };
const TABLE_STRIP_COUNTS = [2, 4, 10, 50, MAX_STRIP_COUNT];

const EXAMPLES: Example<RiemannData>[] = [
  { label: 'Parabola', expr: 'x²', values: { a: 0, b: 3, n: 6 } },
  { label: 'Square root', expr: 'sqrt(x−1)', values: { a: 1, b: 5, n: 8 } },
  { label: 'Bell curve', expr: 'exp(−x²)', values: { a: -3, b: 3, n: 12 } },
];

function prepareProblem(state: State<RiemannData>): RiemannPrepared {
  const { a, b } = state.values;
  const reference = prepareReferenceIntegral(state);
  const getMagnitude = bindFunction(createCall('abs', reference.expression), {});
  const absoluteIntegral = Number.isNaN(reference.integral.value)
    ? reference.integral
    : integrateAdaptively(getMagnitude, Math.min(a, b), Math.max(a, b));
  return { ...reference, absoluteIntegral };
}

function listControls({ state }: RiemannProblem): Control<RiemannData>[] {
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: ['x'], color: 'teal' }),
    { kind: 'param', key: 'n', color: 'accent' },
    buildChoiceControl(state, 'samplePosition', 'Height at', POSITION_LABELS),
    { kind: 'param', key: 'a', color: 'yellow' },
    { kind: 'param', key: 'b', color: 'yellow' },
    buildExampleControl(state, EXAMPLES),
  ];
}

function fitView({ state, prepared }: RiemannProblem): ViewFit {
  const bounds = fitIntegrand(prepared.expression, state.values.a, state.values.b);
  return addVerticalMargins(bounds, 0, LEGEND_MARGIN_SHARE);
}

function computeSum(
  { state, prepared }: RiemannProblem,
  stripCount: number,
  position: SamplePosition,
): number {
  const nodes = listNodes(state.values.a, state.values.b, stripCount);
  return computeRiemannSum((x) => evaluateDenoised(prepared.expression, x), nodes, position);
}

function getSumMessage({ state }: RiemannProblem, sum: number): ReadoutMessage | undefined {
  if (Number.isNaN(sum)) {
    return {
      tone: 'warning',
      title: 'A strip has no height',
      detail: 'f is undefined there. Change n, or take the heights elsewhere.',
    };
  }
  if (state.values.a > state.values.b) {
    return { tone: 'info', title: 'Reversed limits', detail: 'With a > b, every sign flips.' };
  }
  return undefined;
}

function buildConvergenceTable(problem: RiemannProblem): ReadoutTable {
  const { n } = problem.state.values;
  const stripCounts = [...new Set([...TABLE_STRIP_COUNTS, n])].sort(
    (first, second) => first - second,
  );
  return {
    title: 'Sums as the strips narrow',
    columnLabels: ['n', ...SAMPLE_POSITIONS.map((position) => POSITION_LABELS[position])],
    rows: stripCounts.map((stripCount) => [
      String(stripCount),
      ...SAMPLE_POSITIONS.map((position) => computeSum(problem, stripCount, position)),
    ]),
    highlightedRows: [stripCounts.indexOf(n)],
  };
}

function getReadout(problem: RiemannProblem): Readout {
  const { a, b, n } = problem.state.values;
  const { integral, absoluteIntegral } = problem.prepared;
  const sum = computeSum(problem, n, problem.state.data.samplePosition);
  return {
    figures: [
      { label: 'Sum', value: sum, color: 'accent' },
      { label: 'Integral', value: formatIntegral(integral), color: 'teal' },
      { label: 'Error', value: formatDerivedValue(integral, sum - integral.value) },
    ],
    message: getIntegralMessage(integral) ?? getSumMessage(problem, sum),
    details: [
      { label: 'Strip width Δx', value: (b - a) / n },
      { label: 'Total area, ∫|f|', value: formatIntegral(absoluteIntegral) },
      { label: 'Mean value of f', value: formatDerivedValue(integral, integral.value / (b - a)) },
    ],
    tables: [buildConvergenceTable(problem)],
  };
}

export const riemannSum: Visualizer<RiemannData, RiemannPrepared> = {
  id: 'riemann-sum',
  hint: 'Drag a and b along the axis, then add strips until they fill the area.',
  detailsLabel: 'Sums',
  data: {
    schema: z.strictObject({ samplePosition: z.enum(SAMPLE_POSITIONS) }),
    defaults: { samplePosition: 'left' },
  },
  valueLimits: { n: { min: 1, max: MAX_STRIP_COUNT, isInteger: true } },
  preparedValueKeys: ['a', 'b'],
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [
    {
      fitView,
      buildMarks: buildRiemannMarks,
      listHandles: listIntervalHandles,
      moveHandle: moveAlongXAxis,
    },
  ],
};
