import { formatFormula, formatTruthValue } from '@/math/logic/formatFormula';
import { createAtom, listOperands, listSubformulas } from '@/math/logic/formula';
import { buildSumOfProducts, listPrimeImplicants } from '@/math/logic/minimalCover';
import {
  formatBits,
  isImplicationValid,
  isVariableTrue,
  listTrueAssignments,
  listTruthValues,
} from '@/math/logic/truthValues';
import { listIndices } from '@/math/scalars';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { formatYesNo } from '../../parts/readoutValues';
import {
  getSelectedAssignment,
  type FormulaColumn,
  type KarnaughGroup,
  type TruthTable,
  type TruthTableProblem,
} from './truthTableModel';

const MAX_SUBFORMULA_COLUMNS = 8;
const MAX_TERMS_IN_STEP = 3;

function formatAssignment(assignment: number, variables: string[]): string {
  return variables
    .map(
      (name, index) =>
        `${name}=${formatTruthValue(isVariableTrue(assignment, index, variables.length))}`,
    )
    .join(', ');
}

function formatSimplestForm({ groups, variables }: TruthTable): string {
  return formatFormula(buildSumOfProducts(groups, variables));
}

function buildTrueRowsFigure({ name, color, values }: FormulaColumn): ReadoutFigure {
  return {
    label: `${name} is true`,
    value: `${listTrueAssignments(values).length} of ${values.length}`,
    color,
  };
}

function buildWorkingTable(problem: TruthTableProblem): ReadoutTable {
  const { variables, columns } = problem.prepared;
  const compoundParts = columns
    .flatMap(({ formula }) => listOperands(formula).flatMap(listSubformulas))
    .filter((part) => listOperands(part).length > 0)
    .slice(0, MAX_SUBFORMULA_COLUMNS);
  const parts = [...variables.map((name) => createAtom(name)), ...compoundParts];
  const valuesByLabel = new Map(
    parts.map((part) => [formatFormula(part), listTruthValues(part, variables)]),
  );
  columns.forEach(({ name, values }) => valuesByLabel.set(name, values));
  const assignments = listIndices(2 ** variables.length).reverse();
  return {
    title: 'Worked from the inside out',
    columnLabels: [...valuesByLabel.keys()],
    rows: assignments.map((assignment) =>
      [...valuesByLabel.values()].map((values) => formatTruthValue(values[assignment])),
    ),
    highlightedRows: [assignments.indexOf(getSelectedAssignment(problem))],
  };
}

function classifyFormula({ values }: FormulaColumn, variables: string[]): ReadoutMessage {
  if (!values.includes(false)) {
    return { tone: 'success', title: 'Tautology', detail: 'True in every row.' };
  }
  if (!values.includes(true)) {
    return { tone: 'warning', title: 'Contradiction', detail: 'False in every row.' };
  }
  const counterExample = formatAssignment(values.lastIndexOf(false), variables);
  return { tone: 'info', title: 'Satisfiable', detail: `But false at ${counterExample}.` };
}

function describeGroup(group: KarnaughGroup, variables: string[]): string {
  const { assignments, essentialAssignment } = group;
  const term = formatFormula(buildSumOfProducts([group], variables));
  if (group.mask === 0) {
    return 'Every cell is 1, so one group covers the map and no variable stays fixed.';
  }
  if (essentialAssignment === null) {
    return `Some 1s are still uncovered, and no choice finishes with less than this group of ${assignments.length}. It fixes ${term}.`;
  }
  const cell = formatBits(essentialAssignment, variables.length);
  return assignments.length === 1
    ? `The 1 at ${cell} has no 1 beside it, so it needs a term of its own: ${term}.`
    : `The 1 at ${cell} can only grow into this group of ${assignments.length}, so the group is essential. It fixes ${term}.`;
}

function listSteps(prepared: TruthTable): string[] | undefined {
  if (prepared.groups.length === 0) {
    return undefined;
  }
  const conclusion =
    prepared.groups.length > MAX_TERMS_IN_STEP
      ? `X is the “or” of these ${prepared.groups.length} terms`
      : `X ≡ ${formatSimplestForm(prepared)}`;
  return [
    'Copy each row to the map, with 1 for true. Neighbours differ in one variable, so neighbouring 1s can merge.',
    ...prepared.groups.map((group) => describeGroup(group, prepared.variables)),
    `The groups cover every 1 and no 0, so ${conclusion}.`,
  ];
}

function getSingleReadout(problem: TruthTableProblem): Readout {
  const { prepared } = problem;
  const { variables, groups } = prepared;
  const [column] = prepared.columns;
  const selectedAssignment = getSelectedAssignment(problem);
  const essentialGroups = groups.filter((group) => group.essentialAssignment !== null);
  return {
    figures: [
      buildTrueRowsFigure(column),
      {
        label: `X at ${formatBits(selectedAssignment, variables.length)}`,
        value: formatTruthValue(column.values[selectedAssignment]),
      },
      { label: 'Groups', value: String(groups.length), color: 'accent' },
    ],
    message: classifyFormula(column, variables),
    details: [
      { label: 'Simplest form of X', value: formatSimplestForm(prepared), color: column.color },
      { label: 'Minterms', value: listTrueAssignments(column.values).join(', ') || 'none' },
      { label: 'Prime implicants', value: String(listPrimeImplicants(column.values).length) },
      { label: 'Essential prime implicants', value: String(essentialGroups.length) },
    ],
    tables: [buildWorkingTable(problem)],
    steps: listSteps(prepared),
  };
}

function getComparisonMessage(problem: TruthTableProblem): ReadoutMessage {
  const { variables, columns, differingAssignments } = problem.prepared;
  if (differingAssignments.length === 0) {
    return { tone: 'success', title: 'Equivalent', detail: 'X and Y agree in every row.' };
  }
  const selectedAssignment = getSelectedAssignment(problem);
  const assignment = differingAssignments.includes(selectedAssignment)
    ? selectedAssignment
    : Math.max(...differingAssignments);
  const [trueColumn, falseColumn] = columns[0].values[assignment]
    ? columns
    : [columns[1], columns[0]];
  const implication = isImplicationValid(falseColumn.values, trueColumn.values)
    ? ` Still, ${falseColumn.name} implies ${trueColumn.name}.`
    : '';
  return {
    tone: 'warning',
    title: 'Not equivalent',
    detail: `Only ${trueColumn.name} is true at ${formatAssignment(assignment, variables)}.${implication}`,
  };
}

function getComparisonReadout(problem: TruthTableProblem): Readout {
  const { columns, differingAssignments } = problem.prepared;
  const [first, second] = columns;
  return {
    figures: [
      ...columns.map(buildTrueRowsFigure),
      { label: 'Rows differ', value: String(differingAssignments.length), color: 'coral' },
    ],
    message: getComparisonMessage(problem),
    details: [
      { label: 'X implies Y', value: formatYesNo(isImplicationValid(first.values, second.values)) },
      { label: 'Y implies X', value: formatYesNo(isImplicationValid(second.values, first.values)) },
      {
        label: 'Simplest form of X',
        value: formatSimplestForm(problem.prepared),
        color: first.color,
      },
    ],
    tables: [buildWorkingTable(problem)],
  };
}

export function getTruthTableReadout(problem: TruthTableProblem): Readout {
  return problem.prepared.columns.length > 1
    ? getComparisonReadout(problem)
    : getSingleReadout(problem);
}
