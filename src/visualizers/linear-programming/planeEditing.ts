import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { Control } from '../model/controls';
import type { Handle } from '../model/marks';
import type { State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove, Problem } from '../model/visualizer';
import { dragConstraintHandle, listConstraintHandles } from './constraintHandles';
import { PLANE_VARIABLE_NAMES } from './formatProgram';
import { getObjectiveHandle, OBJECTIVE_HANDLE_ID, turnObjective } from './objectiveDial';
import { listLimitSliders, listObjectiveSliders } from './programSliders';
import { buildProgramTable } from './programTable';

type PlaneProblem = Problem<LinearProgram, unknown>;

export function listPlaneControls({ state }: PlaneProblem): Control<LinearProgram>[] {
  return [
    buildProgramTable(state, PLANE_VARIABLE_NAMES),
    ...listObjectiveSliders(state.data, PLANE_VARIABLE_NAMES),
    ...listLimitSliders(state.data),
  ];
}

export function listPlaneHandles({ state }: PlaneProblem, view: View): Handle[] {
  'worklet';
  return [...listConstraintHandles(state.data, view), getObjectiveHandle(state.data, view)];
}

export function movePlaneHandle(
  { state }: PlaneProblem,
  move: HandleMove,
  view: View,
): State<LinearProgram> {
  'worklet';
  return move.handleId === OBJECTIVE_HANDLE_ID
    ? turnObjective(state, move, view)
    : dragConstraintHandle(state, move, view);
}
