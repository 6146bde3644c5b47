import { z } from 'zod';

import { InputError } from '@/math/InputError';
import { formatFormula } from '@/math/logic/formatFormula';
import { listAtomNames, type Formula } from '@/math/logic/formula';
import { findMinimalCover, listLiterals, type PrimeImplicant } from '@/math/logic/minimalCover';
import { parseProposition } from '@/math/logic/parseProposition';
import { listDifferingAssignments, listTruthValues } from '@/math/logic/truthValues';

import type { ColorRole } from '../../model/marks';
import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { listFormulaSources } from '../formulaPair';

const MAX_VARIABLE_COUNT = 4;

export const truthTableSchema = z.object({
  comparison: z.string(),
  /** Variables that stay in the table although flipping a cell removed them from the formula. */
  pinnedVariables: z.array(z.string().regex(/^[a-z]$/)),
  selectedAssignment: z.number().int().min(0).nullable(),
  tapAction: z.enum(['select', 'flip']),
});

export type TruthTableData = z.infer<typeof truthTableSchema>;

export interface FormulaColumn {
  name: string;
  color: ColorRole;
  formula: Formula;
  /** Indexed by assignment. */
  values: boolean[];
}

export interface KarnaughGroup extends PrimeImplicant {
  /** The term for the canvas, whose font has no ∧. */
  label: string;
}

export interface TruthTable {
  variables: string[];
  /** X, and Y if there is a comparison. */
  columns: FormulaColumn[];
  /** A minimal cover of X. */
  groups: KarnaughGroup[];
  differingAssignments: number[];
}

export type TruthTableState = State<TruthTableData>;
export type TruthTableProblem = Problem<TruthTableData, TruthTable>;

export const COLUMN_STYLES = [
  { name: 'X', color: 'teal' },
  { name: 'Y', color: 'blue' },
] as const;

export function prepareTruthTable(state: TruthTableState): TruthTable {
  const formulas = listFormulaSources(state).map(parseProposition);
  const names = [...new Set([...listAtomNames(formulas), ...state.data.pinnedVariables])].sort();
  if (names.length > MAX_VARIABLE_COUNT) {
    const subject = formulas.length > 1 ? 'X and Y together have' : 'this has';
    throw new InputError(
      `The limit is ${MAX_VARIABLE_COUNT} variables, and ${subject} ${names.join(', ')}`,
    );
  }
  // A constant formula still needs rows to be shown in.
  const variables = names.length > 0 ? names : ['p'];
  const columns = formulas.map((formula, index) => ({
    ...COLUMN_STYLES[index],
    formula,
    values: listTruthValues(formula, variables),
  }));
  const [first, second = first] = columns;
  const groups = findMinimalCover(first.values).map((implicant) => ({
    ...implicant,
    label: listLiterals(implicant, variables).map(formatFormula).join('·') || 'always 1',
  }));
  return {
    variables,
    columns,
    groups,
    differingAssignments: listDifferingAssignments(first.values, second.values),
  };
}

/** Without a tap, selects the table's first counter-example, or else its first row. */
export function getSelectedAssignment({ state, prepared }: TruthTableProblem): number {
  'worklet';
  const { selectedAssignment } = state.data;
  const { differingAssignments, variables } = prepared;
  const assignmentCount = 2 ** variables.length;
  if (selectedAssignment !== null && selectedAssignment < assignmentCount) {
    return selectedAssignment;
  }
  return differingAssignments[differingAssignments.length - 1] ?? assignmentCount - 1;
}
