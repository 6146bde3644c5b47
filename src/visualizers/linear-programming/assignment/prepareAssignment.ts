import { toNumber } from '@/math/bigQuotient';
import { sumFractions, toExactMatrix, type ExactMatrix } from '@/math/linear/exactMatrix';
import { ZERO } from '@/math/optimize/exactValues';
import {
  countCoveringLines,
  listZeroColumns,
  padToSquare,
  runHungarian,
  type HungarianStep,
} from '@/math/optimize/transport/runHungarian';
import { listCells, type Cell } from '@/math/optimize/transport/transportProblem';
import { listPerfectMatchings, type Cover } from '@/math/optimize/transport/zeroMatching';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import { isDummyCell, type CostData, type LineLetters } from '../cost-table/costTable';
import { formatAmount } from '../formatExact';
import { describeHungarianStep } from './describeHungarianStep';

export interface AssignmentData extends CostData {
  sense: 'min' | 'max';
}

export interface AssignmentStep {
  kind: HungarianStep['kind'];
  sentence: string;
  caption: string;
  entries: string[][];
  zeroCells: Cell[];
  /** The least uncovered entries, which an adjustment turns into zeros. */
  leastCells: Cell[];
  matching: Cell[];
  cover: Cover;
}

export interface PreparedAssignment {
  /** Includes the dummy rows or columns. */
  costs: string[][];
  steps: AssignmentStep[];
  /** The optimal assignment, without its dummy cells. */
  pairs: Cell[];
  total: number;
  optimumCount: number;
}

export type AssignmentProblem = Problem<AssignmentData, PreparedAssignment>;

export const PAIR_LETTERS: LineLetters = { row: 'W', column: 'J' };

function listLeastCells({ kind, table, cover, amounts }: HungarianStep): Cell[] {
  const leastEntry = kind === 'cover' ? amounts[0] : ZERO;
  return listCells(table).filter(
    (cell) =>
      cover &&
      countCoveringLines(cover, cell) === 0 &&
      table[cell.row][cell.column].equals(leastEntry),
  );
}

function omitDummyCells(cells: Cell[], data: CostData): Cell[] {
  return cells.filter((cell) => !isDummyCell(data, cell));
}

/** Assignments that differ only in their dummy cells count as one. */
function countOptima(reducedTable: ExactMatrix, data: CostData): number {
  const keys = listPerfectMatchings(listZeroColumns(reducedTable)).map((columns) => {
    const cells = columns.map((column, row) => ({ row, column }));
    return JSON.stringify(omitDummyCells(cells, data));
  });
  return new Set(keys).size;
}

export function prepareAssignment({ data }: State<AssignmentData>): PreparedAssignment {
  const costs = padToSquare(toExactMatrix(data.costs));
  const steps = runHungarian(costs, data.sense);
  const lastStep = steps[steps.length - 1];
  const pairs = omitDummyCells(lastStep.matching ?? [], data);
  const pairCosts = pairs.map(({ row, column }) => costs[row][column]);
  const total = sumFractions(pairCosts);
  const termsText = pairCosts.map(formatAmount).join(' + ').replaceAll('+ −', '− ');
  return {
    costs: costs.map((row) => row.map(formatAmount)),
    steps: steps.map((step) => ({
      ...describeHungarianStep(step, data.costs, `${termsText} = ${formatAmount(total)}`),
      kind: step.kind,
      entries: step.table.map((row) => row.map(formatAmount)),
      zeroCells: listCells(step.table).filter(({ row, column }) =>
        step.table[row][column].equals(ZERO),
      ),
      leastCells: listLeastCells(step),
      matching: step.matching ?? [],
      cover: step.cover ?? { rows: [], columns: [] },
    })),
    pairs,
    total: toNumber(total),
    optimumCount: countOptima(lastStep.table, data),
  };
}
