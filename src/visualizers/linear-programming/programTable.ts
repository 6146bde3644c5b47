import type { Constraint, LinearProgram } from '@/math/optimize/linearProgram';
import { listIndices } from '@/math/scalars';
import { formatCount } from '@/study/formatText';

import type { Action, TableCell, TableControl, TableRow } from '../model/controls';
import { setAtPath, setData, type State } from '../model/state';
import { buildConstraintRow } from './constraintRow';
import { formatObjective } from './formatProgram';

type ProgramState = State<LinearProgram>;
type ProgramCell = TableCell<LinearProgram>;

const NEW_CONSTRAINT_LIMIT = 7;

function buildObjectiveRow(state: ProgramState, names: string[]): TableRow<LinearProgram> {
  const { sense } = state.data;
  const coefficientCells = names.map((name, index): ProgramCell => ({
    kind: 'number',
    label: `Objective, coefficient of ${name}`,
    path: ['data', 'objective', index],
  }));
  const senseCell: ProgramCell = {
    kind: 'button',
    label: 'Goal',
    text: sense,
    apply: () => setData(state, { sense: sense === 'max' ? 'min' : 'max' }),
  };
  return { label: 'z', color: 'yellow', cells: [...coefficientCells, senseCell] };
}

function buildSignRow(state: ProgramState, names: string[]): TableRow<LinearProgram> {
  const free = names.map((_, index) => state.data.free?.[index] ?? false);
  const cells = names.map((name, index): ProgramCell => ({
    kind: 'button',
    label: `Sign of ${name}`,
    text: free[index] ? 'free' : '≥ 0',
    apply: () => setData(state, { free: setAtPath(free, [index], !free[index]) }),
  }));
  return { cells };
}

function addConstraint(state: ProgramState): ProgramState {
  const coefficients = state.data.objective.map(() => 1);
  const constraint: Constraint = { coefficients, relation: '<=', limit: NEW_CONSTRAINT_LIMIT };
  return setData(state, { constraints: [...state.data.constraints, constraint] });
}

function setVariableCount(state: ProgramState, count: number): ProgramState {
  const { objective, constraints, free } = state.data;
  const indices = listIndices(count);
  return setData(state, {
    objective: indices.map((index) => objective[index] ?? 1),
    constraints: constraints.map((constraint) => ({
      ...constraint,
      coefficients: indices.map((index) => constraint.coefficients[index] ?? 1),
    })),
    free: indices.map((index) => free?.[index] ?? false),
  });
}

export function listVariableActions(state: ProgramState): Action<LinearProgram>[] {
  const variableCount = state.data.objective.length;
  return [
    { label: 'Add variable', apply: () => setVariableCount(state, variableCount + 1) },
    { label: 'Remove variable', apply: () => setVariableCount(state, variableCount - 1) },
  ];
}

/** Builds the editor for a linear program whose variables have `names`. */
export function buildProgramTable(
  state: ProgramState,
  names: string[],
  extraActions: Action<LinearProgram>[] = [],
): TableControl<LinearProgram> {
  const { constraints } = state.data;
  return {
    kind: 'table',
    label: formatObjective(state.data, names),
    collapsedNote: formatCount(constraints.length, 'constraint'),
    columnLabels: [...names, '', 'Limit'],
    rows: [
      buildObjectiveRow(state, names),
      ...constraints.map((_, index) => buildConstraintRow(state, names, index, String(index + 1))),
      buildSignRow(state, names),
    ],
    actions: [{ label: 'Add constraint', apply: () => addConstraint(state) }, ...extraActions],
  };
}
