import { listStages, solveWithFixedStep, type MethodName } from '@/math/ode/fixedStepMethods';
import type { InitialValueProblem } from '@/math/ode/initialValueProblem';
import { listNodes } from '@/math/quadrature/compositeRules';
import { clampValue } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Handle, Mark } from '../../model/marks';
import { getStepIndex, type State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { Panel } from '../../model/visualizer';
import { fitBounds, fitInterval } from '../../parts/fitting';
import { moveBasePoint } from '../../parts/graphHandles';
import { addTextMargins, UPPER_FRAME } from '../../parts/panelLayout';
import { limitPolyline, traceSamples } from '../../parts/polylines';
import { keepFinite } from '../../parts/shapes';
import { bindInitialValueProblem, listFittedYs, traceSolution } from '../traceSolution';
import {
  getStepSize,
  listShownMethods,
  METHOD_COLORS,
  METHOD_LABELS,
  type PreparedSolvers,
  type SolverData,
  type SolverProblem,
} from './solverProblem';

const SLOPE_HALF_LENGTH_PX = 15;
const FADED_OPACITY = 0.35;
const MIN_NODE_SPACING_PX = 9;

function fitView(problem: SolverProblem): ViewFit {
  const { state } = problem;
  const { x0, xEnd, stepCount } = state.values;
  const equation = bindInitialValueProblem(problem);
  const exactYs = listFittedYs(equation, xEnd);
  const [low, high] = fitInterval(exactYs);
  // An unstable method may run out of view rather than flatten the exact solution.
  const methodYs = solveWithFixedStep(
    state.data.method,
    equation,
    getStepSize(state),
    stepCount,
  ).map((y) => clampValue(y, low - (high - low), high + (high - low)));
  return addTextMargins(fitBounds([x0, xEnd], [...exactYs, ...methodYs]), UPPER_FRAME);
}

/** Draws the slopes that the step from the initial point of `equation` samples. */
function buildStageMarks(
  state: State<SolverData>,
  equation: InitialValueProblem,
  view: View,
): Mark[] {
  'worklet';
  const stages = listStages(state.data.method, equation, getStepSize(state));
  return stages.flatMap((stage, index): Mark[] => {
    const dx = SLOPE_HALF_LENGTH_PX / Math.hypot(view.xScale, stage.slope * view.yScale);
    const dy = stage.slope * dx;
    const pieces = keepFinite([[stage.x - dx, stage.y - dy, stage.x + dx, stage.y + dy]]);
    const text = `k${formatSubscript(index + 1)}`;
    const side = index % 2 === 0 ? 'above' : 'belowRight';
    const isInView = stage.y > view.yMin && stage.y < view.yMax;
    return isInView
      ? [
          { kind: 'curve', pieces, color: 'ink', width: 2 },
          { kind: 'label', text, x: stage.x, y: stage.y, color: 'ink', side },
        ]
      : [];
  });
}

function buildMethodMarks(
  state: State<SolverData>,
  equation: InitialValueProblem,
  method: MethodName,
  view: View,
): Mark[] {
  'worklet';
  const { x0, stepCount } = state.values;
  const h = getStepSize(state);
  const ys = solveWithFixedStep(method, equation, h, stepCount);
  const stepIndex = getStepIndex(state, stepCount);
  const drawnCount = Math.min(stepIndex + 1, ys.length - 1);
  const xs = listNodes(x0, x0 + drawnCount * h, drawnCount);
  const pieces = traceSamples(xs, ys, view);
  const isSelected = method === state.data.method;
  const color = METHOD_COLORS[method];
  const isStepping = state.values.step !== undefined;
  const leavesView = ys.some((y) => y < view.yMin || y > view.yMax);
  const opacity = !isSelected && (isStepping || leavesView) ? FADED_OPACITY : 1;
  const marks: Mark[] = [{ kind: 'curve', pieces, color, opacity, width: isSelected ? 2.5 : 1.5 }];
  if (Math.abs(h) * view.xScale >= MIN_NODE_SPACING_PX) {
    const radius = isSelected ? 4 : 3;
    marks.push({ kind: 'points', coordinates: pieces.flat(), color, opacity, radius });
  }
  if (isSelected && isStepping && stepIndex < ys.length) {
    const stepEquation = { ...equation, x0: xs[stepIndex], y0: ys[stepIndex] };
    marks.push(...buildStageMarks(state, stepEquation, view));
  }
  return marks;
}

function buildMarks(problem: SolverProblem, view: View): Mark[] {
  'worklet';
  const { state } = problem;
  const { x0, xEnd, stepCount } = state.values;
  const h = getStepSize(state);
  const stepStart = x0 + getStepIndex(state, stepCount) * h;
  const equation = bindInitialValueProblem(problem);
  const exactCurve = traceSolution(equation, xEnd, view);
  const methods = listShownMethods(state.data);
  return [
    { kind: 'axes' },
    {
      kind: 'rects',
      coordinates: [stepStart, view.yMin, stepStart + h, view.yMax],
      color: 'accent',
      opacity: 0.1,
    },
    {
      kind: 'curve',
      pieces: limitPolyline(exactCurve, view),
      color: 'quiet',
      width: 5,
      opacity: 0.45,
    },
    ...methods.flatMap((method) => buildMethodMarks(state, equation, method, view)),
    {
      kind: 'legend',
      entries: [
        { text: 'exact', color: 'quiet' },
        ...methods.map((method) => ({ text: METHOD_LABELS[method], color: METHOD_COLORS[method] })),
      ],
    },
  ];
}

function listHandles({ state }: SolverProblem): Handle[] {
  'worklet';
  const { x0, y0 } = state.values;
  return [{ id: 'start', label: 'Initial point', x: x0, y: y0, color: 'accent' }];
}

export const solutionPanel: Panel<SolverData, PreparedSolvers> = {
  frame: UPPER_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle: moveBasePoint,
};
