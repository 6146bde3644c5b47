import type { Elimination } from '@/math/linear/elimination';
import { readLowerFactor } from '@/math/linear/factorizations';
import type { LinearSolution } from '@/math/linear/linearSystems';
import type { Matrix } from '@/math/linear/realMatrix';
import { findIntendedRank } from '@/math/linear/roundedEntries';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { composeList, composeVector } from '../../parts/readoutValues';
import { buildExactTable, composeExact, composeExactSum } from '../matrixText';
import { listUnknownNames, type SystemData } from './reductionModel';

interface ReductionSummary {
  readout: Readout;
  /** The sentence of the last step. */
  conclusion: string;
  /** False if rounded entries may have changed the number of solutions. */
  isReliable: boolean;
}

const NON_BREAKING_EQUALS = '\u00a0=\u00a0';

const ROUNDING_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'Too close to call',
  detail: 'Entries such as √2 are rounded, and a pivot here may be only rounding error.',
};

function explainConclusion(
  { particular, freeColumns }: LinearSolution,
  form: SystemData['form'],
): string {
  if (!particular) {
    return 'A row is all zeros on the left but not on the right. No values can satisfy it.';
  }
  if (freeColumns.length > 0) {
    return 'A column without a pivot leaves its unknown free. Every choice of it gives a solution.';
  }
  return form === 'reduced'
    ? 'Each unknown is alone in its row, so the last column is the solution.'
    : 'Every unknown has a pivot. Solve the last pivot row, then substitute upwards.';
}

function getMessage({ particular, freeColumns }: LinearSolution, names: string[]): ReadoutMessage {
  if (!particular) {
    return { tone: 'warning', title: 'No solution', detail: 'The two ranks differ.' };
  }
  if (freeColumns.length > 0) {
    const freeNames = freeColumns.map((column) => names[column]).join(', ');
    return { tone: 'info', title: 'Infinitely many solutions', detail: `Free: ${freeNames}` };
  }
  const assignments = particular.map((value, index) => [
    names[index],
    NON_BREAKING_EQUALS,
    composeExact(value),
  ]);
  return { tone: 'success', title: 'One solution', detail: composeList(assignments) };
}

/** Gives each unknown in terms of the free ones. */
function listUnknowns(solution: LinearSolution, names: string[]): ReadoutFigure[] {
  const { particular, nullSpace, freeColumns } = solution;
  const termNames = ['', ...freeColumns.map((column) => names[column])];
  return (particular ?? []).map((constant, column) => {
    const coefficients = [constant, ...nullSpace.map((vector) => vector[column])];
    return {
      label: names[column],
      value: freeColumns.includes(column) ? 'free' : composeExactSum(coefficients, termNames),
    };
  });
}

function listTables(echelon: Elimination, { nullSpace }: LinearSolution): ReadoutTable[] {
  const { lower, rowOrder } = readLowerFactor(echelon);
  const upper = echelon.matrix.map((row) => row.slice(0, -1));
  const isPermuted = rowOrder.some((originalIndex, index) => originalIndex !== index);
  const equation = isPermuted ? 'PA = LU' : 'A = LU';
  const rowNumbers = rowOrder.map((row) => row + 1).join(', ');
  const orderNote = isPermuted ? `, with rows in the order ${rowNumbers}` : '';
  return [
    {
      title: 'Basis of the null space',
      rows: nullSpace.map((vector) => [composeVector(vector.map(composeExact))]),
    },
    buildExactTable(`L in ${equation}${orderNote}`, lower),
    buildExactTable(`U in ${equation}`, upper),
  ];
}

export function summarizeReduction(
  augmented: Matrix,
  echelon: Elimination,
  solution: LinearSolution,
  form: SystemData['form'],
): ReductionSummary {
  const matrix = augmented.map((row) => row.slice(0, -1));
  const names = listUnknownNames(matrix[0].length);
  const rank = findIntendedRank(matrix);
  const augmentedRank = Math.max(rank, findIntendedRank(augmented));
  const isConsistent = solution.particular !== null;
  const isReliable = rank === echelon.pivots.length && isConsistent === (rank === augmentedRank);
  const estimateSign = isReliable ? '' : '≈ ';
  const figures: ReadoutFigure[] = [
    { label: 'Rank of A', value: `${estimateSign}${rank}`, color: 'yellow' },
    { label: 'Rank of [A | b]', value: `${estimateSign}${augmentedRank}` },
    { label: 'Nullity', value: `${estimateSign}${names.length - rank}` },
  ];
  if (!isReliable) {
    return {
      readout: { figures, message: ROUNDING_MESSAGE },
      conclusion: 'A tiny entry may really be 0. Rescale the rows to remove the rounded numbers.',
      isReliable,
    };
  }
  return {
    readout: {
      figures,
      message: getMessage(solution, names),
      details: listUnknowns(solution, names),
      tables: listTables(echelon, solution),
    },
    conclusion: explainConclusion(solution, form),
    isReliable,
  };
}
