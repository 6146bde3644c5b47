import type { Handle, Mark } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { Frame, View, ViewFit } from '../../model/view';
import type { CanvasTap, HandleMove, Panel } from '../../model/visualizer';
import { dragConstraintHandle } from '../constraintHandles';
import { CLOSE_INTERCEPT_RATIO, fitRegion } from '../regionScene';
import { buildCornerWalk, listLineHandles } from './cornerWalk';
import type { PreparedSimplex, SimplexData, SimplexProblem } from './prepareSimplex';
import { buildProgressChart, fitProgressChart, listProgressHandles } from './progressChart';
import { getTableauShare } from './tableauLayout';

/** The panel is short, so it needs more than the usual padding to hold the x ticks. */
const TICK_MARGIN_SHARE = 0.06;

function isPlanar({ state }: SimplexProblem): boolean {
  'worklet';
  return state.data.objective.length === 2;
}

function getFrame({ state }: SimplexProblem): Frame {
  'worklet';
  return { left: 0, top: 0, width: 1, height: 1 - getTableauShare(state.data) };
}

function fitView(problem: SimplexProblem): ViewFit {
  if (!isPlanar(problem)) {
    return fitProgressChart(problem.prepared.tableaux);
  }
  const fit = fitRegion(problem.state.data, CLOSE_INTERCEPT_RATIO);
  return { ...fit, yMin: fit.yMin - (fit.yMax - fit.yMin) * TICK_MARGIN_SHARE };
}

function buildMarks(problem: SimplexProblem, view: View): Mark[] {
  'worklet';
  return isPlanar(problem) ? buildCornerWalk(problem, view) : buildProgressChart(problem);
}

function listHandles(problem: SimplexProblem, view: View): Handle[] {
  'worklet';
  const { state, prepared } = problem;
  return isPlanar(problem)
    ? listLineHandles(state.data, view)
    : listProgressHandles(prepared.tableaux);
}

function moveHandle({ state }: SimplexProblem, move: HandleMove, view: View): State<SimplexData> {
  'worklet';
  const hasDial = false;
  return dragConstraintHandle(state, move, view, hasDial);
}

function handleTap(problem: SimplexProblem, { handleId }: CanvasTap): State<SimplexData> {
  return isPlanar(problem) || handleId === null
    ? problem.state
    : setValues(problem.state, { step: Number(handleId) });
}

export const pathPanel: Panel<SimplexData, PreparedSimplex> = {
  getFrame,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
  handleTap,
};
