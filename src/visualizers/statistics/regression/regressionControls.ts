import { removeItemAt } from '@/math/removeItemAt';
import type { Observation } from '@/math/statistics/leastSquares';

import type { Control, TableControl, TableRow } from '../../model/controls';
import { setData } from '../../model/state';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { fitInterval } from '../../parts/fitting';
import { getRoundRange } from '../../parts/getRoundRange';
import {
  hasIntercept,
  type RegressionData,
  type RegressionProblem,
  type RegressionState,
} from './regressionProblem';
import { fitRegressionView } from './regressionScene';

const LINE_LABELS = { own: 'My line', best: 'Best line' };
const MODEL_LABELS = {
  linear: 'a + bx',
  proportional: 'bx',
  quadratic: 'bx²',
  exponential: 'a·exp(bx)',
};
/** In multiples of the slope of the view's diagonal. */
const SLOPE_SLIDER_REACH = 2;

function createExample(
  label: string,
  model: RegressionData['model'],
  xs: number[],
  ys: number[],
): Example<RegressionData> {
  const points = xs.map((x, index) => ({ x, y: ys[index] }));
  return { label, data: { points, model, line: 'best' } };
}

const EXAMPLES = [
  createExample('Three points', 'linear', [1, 2, 3], [2, 5, 5]),
  createExample('A spring', 'proportional', [1, 2, 3, 4, 5], [2.6, 3.2, 7, 7.1, 10.6]),
  createExample('Growth', 'exponential', [0, 1, 2, 3, 4], [3, 4, 14, 19, 55]),
];

function buildPointRow(state: RegressionState, rowIndex: number): TableRow<RegressionData> {
  const otherPoints = removeItemAt(state.data.points, rowIndex);
  return {
    label: String(rowIndex + 1),
    cells: ['x', 'y'].map((key) => ({
      kind: 'number',
      label: `Point ${rowIndex + 1}, ${key}`,
      path: ['data', 'points', rowIndex, key],
    })),
    remove: {
      label: `Remove point ${rowIndex + 1}`,
      apply: () => setData(state, { points: otherPoints }),
    },
  };
}

function buildPointTable(state: RegressionState): TableControl<RegressionData> {
  const { points } = state.data;
  const newPoint: Observation = {
    x: Math.floor(Math.max(...points.map(({ x }) => x))) + 1,
    y: points[points.length - 1].y,
  };
  return {
    kind: 'table',
    label: 'Data',
    collapsedNote: `${points.length} points`,
    columnLabels: ['x', 'y'],
    rows: points.map((_, index) => buildPointRow(state, index)),
    actions: [
      { label: 'Add point', apply: () => setData(state, { points: [...points, newPoint] }) },
    ],
  };
}

/** The ranges reach every line of moderate slope that crosses the fitted view. */
function listLineSliders(problem: RegressionProblem): Control<RegressionData>[] {
  const { xMin, xMax, yMin, yMax } = fitRegressionView(problem);
  const maxSlope = (SLOPE_SLIDER_REACH * (yMax - yMin)) / (xMax - xMin);
  const maxRise = (maxSlope * Math.abs(xMin + xMax)) / 2;
  const sliders: Control<RegressionData>[] = [
    { kind: 'param', key: 'slope', color: 'accent', ...getRoundRange(-maxSlope, maxSlope) },
  ];
  if (hasIntercept(problem.state.data)) {
    sliders.push({
      kind: 'param',
      key: 'intercept',
      color: 'accent',
      ...getRoundRange(yMin - maxRise, yMax + maxRise),
    });
  }
  return sliders;
}

export function listRegressionControls(problem: RegressionProblem): Control<RegressionData>[] {
  const { state } = problem;
  const [minX, maxX] = fitInterval(state.data.points.map(({ x }) => x));
  return [
    buildChoiceControl(state, 'line', 'Squares on', LINE_LABELS),
    ...(state.data.line === 'own' ? listLineSliders(problem) : []),
    buildPointTable(state),
    buildChoiceControl(state, 'model', 'Model', MODEL_LABELS),
    { kind: 'param', key: 'x0', color: 'yellow', ...getRoundRange(minX, maxX) },
    buildExampleControl(state, EXAMPLES),
  ];
}
