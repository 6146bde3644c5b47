import { evaluateDenoised } from '@/math/expression/denoisedArithmetic';
import { differentiateExpression } from '@/math/expression/differentiateExpression';
import { bindFunction, type RealFunction } from '@/math/expression/evaluateExpression';
import { dependsOn, type Expression } from '@/math/expression/expressionTree';
import { formatExpression } from '@/math/expression/formatExpression';
import { parseExpression } from '@/math/expression/parseExpression';
import { restrictToDomain } from '@/math/expression/simplifyingBuilders';
import { evaluateSlopeAt, evaluateValueAt } from '@/math/pointEvaluation';
import { sampleExpression } from '@/math/sampling/sampleCurve';

import type { Control } from '../model/controls';
import type { Handle, Mark } from '../model/marks';
import type { Readout, ReadoutMessage } from '../model/readout';
import { setValues, type NoData, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { HandleMove, Problem, Visualizer } from '../model/visualizer';
import { buildExpressionControl } from '../parts/controlBuilders';
import { fitGraph } from '../parts/fitting';
import { getReachableY } from '../parts/graphHandles';
import { getSamplingWindow } from '../parts/samplingWindow';
import { keepFinite, traceLine } from '../parts/shapes';
import { snapValue } from '../parts/snapping';

interface Prepared {
  expression: Expression;
  derivative: Expression;
  plottedDerivative: Expression;
}

type PlotProblem = Problem<NoData, Prepared>;

const VARIABLES = ['x', 'a', 'b'];
const HALF_WIDTH = 4;
const TABLE_STEPS = [1, 0.1, 0.01, 0.001];

function prepareProblem({ expr }: State): Prepared {
  const expression = parseExpression(expr, VARIABLES);
  const derivative = differentiateExpression(expression, 'x');
  return { expression, derivative, plottedDerivative: restrictToDomain(derivative, expression) };
}

function measureSlope({ state, prepared }: PlotProblem, f: RealFunction): number {
  'worklet';
  return evaluateSlopeAt(f, bindFunction(prepared.derivative, state.values), state.values.x0);
}

function listControls({ state, prepared }: PlotProblem): Control<NoData>[] {
  const usedParameters = ['a', 'b'].filter((key) => dependsOn(prepared.expression, key));
  return [
    buildExpressionControl(state, { label: 'f(x)', variables: VARIABLES, color: 'teal' }),
    ...usedParameters.map((key): Control<NoData> => ({ kind: 'param', key, color: 'teal' })),
    { kind: 'param', key: 'x0', color: 'yellow' },
    { kind: 'param', key: 'h', color: 'coral' },
  ];
}

function fitView(problem: PlotProblem): ViewFit {
  const { values } = problem.state;
  const center = Math.abs(values.x0) < HALF_WIDTH ? 0 : values.x0;
  const f = bindFunction(problem.prepared.expression, values);
  const bounds = fitGraph(f, center - HALF_WIDTH, center + HALF_WIDTH);
  // Headroom for the derivative and the legend.
  const margin = (bounds.yMax - bounds.yMin) / 6;
  return { ...bounds, yMin: bounds.yMin - margin, yMax: bounds.yMax + margin };
}

function buildMarks(problem: PlotProblem, view: View): Mark[] {
  'worklet';
  const { values } = problem.state;
  const { x0, h } = values;
  const { expression, plottedDerivative } = problem.prepared;
  const f = bindFunction(expression, values);
  const value = evaluateValueAt(f, x0);
  const secantValue = evaluateValueAt(f, x0 + h);
  const slope = measureSlope(problem, f);
  const point = { x: x0, y: value };
  const riseAndRun = [x0, value, x0 + h, value, x0 + h, secantValue];
  return [
    { kind: 'axes' },
    {
      kind: 'curve',
      pieces: sampleExpression(plottedDerivative, values, getSamplingWindow(view)),
      color: 'blue',
      width: 1.5,
      opacity: 0.8,
    },
    { kind: 'curve', pieces: sampleExpression(expression, values, view), color: 'teal', width: 3 },
    { kind: 'curve', pieces: keepFinite([riseAndRun]), color: 'coral', width: 1, dashed: true },
    {
      kind: 'curve',
      pieces: traceLine(point, h, secantValue - value, view),
      color: 'coral',
      width: 1.5,
    },
    { kind: 'curve', pieces: traceLine(point, 1, slope, view), color: 'yellow' },
    {
      kind: 'legend',
      entries: [
        { text: 'f(x)', color: 'teal' },
        { text: 'f′(x)', color: 'blue' },
        { text: 'tangent', color: 'yellow' },
        { text: 'secant', color: 'coral' },
      ],
    },
  ];
}

function listHandles(problem: PlotProblem, view: View): Handle[] {
  'worklet';
  const { x0, h } = problem.state.values;
  const f = bindFunction(problem.prepared.expression, problem.state.values);
  const getHandleY = (x: number): number => getReachableY(evaluateValueAt(f, x), view);
  return [
    { id: 'x0', label: 'Tangent point', x: x0, y: getHandleY(x0), color: 'yellow' },
    {
      id: 'h',
      label: 'Secant point',
      x: x0 + h,
      y: getHandleY(x0 + h),
      color: 'coral',
    },
  ];
}

function moveHandle({ state }: PlotProblem, move: HandleMove, view: View): State {
  'worklet';
  const origin = move.handleId === 'h' ? state.values.x0 : 0;
  return setValues(state, { [move.handleId]: snapValue(move.x - origin, view.xScale) });
}

function getMessage(value: number, slope: number): ReadoutMessage | undefined {
  if (Number.isNaN(value)) {
    return { tone: 'warning', title: 'Outside the domain', detail: 'f is undefined at x₀.' };
  }
  if (Number.isNaN(slope)) {
    return {
      tone: 'warning',
      title: 'Not differentiable',
      detail: 'The two sides of x₀ share no finite slope.',
    };
  }
  return undefined;
}

function getReadout(problem: PlotProblem): Readout {
  const { values } = problem.state;
  const { x0, h } = values;
  const f: RealFunction = (x) => evaluateDenoised(problem.prepared.expression, x, values);
  const value = f(x0);
  const slope = measureSlope(problem, f);
  const getSecantSlope = (step: number): number => (f(x0 + step) - value) / step;
  return {
    figures: [
      { label: 'f(x₀)', value, color: 'teal' },
      { label: 'f′(x₀)', value: slope, color: 'yellow' },
      { label: 'Secant slope', value: getSecantSlope(h), color: 'coral' },
    ],
    message: getMessage(value, slope),
    details: [
      { label: 'f′(x)', value: formatExpression(problem.prepared.derivative), color: 'blue' },
    ],
    tables: [
      {
        title: 'Secant slopes as h shrinks',
        columnLabels: ['h', 'From the left', 'From the right'],
        rows: TABLE_STEPS.map((step) => [
          String(step),
          getSecantSlope(-step),
          getSecantSlope(step),
        ]),
      },
    ],
  };
}

export const functionPlot: Visualizer<NoData, Prepared> = {
  id: 'function-plot',
  hint: 'Drag the secant point towards the tangent point and watch the two slopes meet.',
  detailsLabel: 'Slopes',
  prepare: prepareProblem,
  listControls,
  getReadout,
  panels: [{ fitView, buildMarks, listHandles, moveHandle }],
};
