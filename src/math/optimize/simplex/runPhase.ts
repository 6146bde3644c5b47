import type Fraction from 'fraction.js';

import { listMinima, ZERO } from '../exactValues';
import { getRightSide, pivotTableau, type Tableau } from './tableau';

/** A tableau, and what the method does or concludes on seeing it. */
export interface TableauStep {
  kind:
    'start' | 'pivot' | 'removeArtificial' | 'feasible' | 'infeasible' | 'unbounded' | 'optimal';
  tableau: Tableau;
  /** The columns that could enter. */
  improvingColumns?: number[];
  enteringColumn?: number;
  leavingRow?: number;
  /** True if `enteringColumn` was requested, and differs from the standard rule's. */
  isOverridden?: boolean;
  hasRatioTie?: boolean;
}

/** Returns null where the entry is not positive, as such a row never limits `column`. */
export function computeRatio(row: Fraction[], column: number): Fraction | null {
  return row[column].gt(ZERO) ? getRightSide(row).div(row[column]) : null;
}

function listLeastRatioRows({ rows }: Tableau, column: number): number[] {
  const candidates = rows.flatMap((row, rowIndex) => {
    const ratio = computeRatio(row, column);
    return ratio ? [{ rowIndex, ratio }] : [];
  });
  return listMinima(candidates, ({ ratio }) => ratio).map(({ rowIndex }) => rowIndex);
}

/** The lexicographic rule: no basis can recur, whichever improving column enters. */
function breakRatioTie(
  { rows }: Tableau,
  tiedRows: number[],
  enteringColumn: number,
  initialBasis: number[],
): number {
  let remainingRows = tiedRows;
  for (const column of initialBasis) {
    remainingRows = listMinima(remainingRows, (row) =>
      rows[row][column].div(rows[row][enteringColumn]),
    );
  }
  return remainingRows[0];
}

/**
 * Pivots on `allowedColumns` until a last step that is "optimal" or "unbounded". The most negative
 * reduced cost enters, unless `requestedColumns` names an improving column for that step.
 */
export function runPhase(
  initialTableau: Tableau,
  allowedColumns: number[],
  requestedColumns: (number | null)[] = [],
): TableauStep[] {
  const steps: TableauStep[] = [];
  let tableau = initialTableau;
  for (;;) {
    const { objectiveRow } = tableau;
    const improvingColumns = allowedColumns.filter((column) => objectiveRow[column].lt(ZERO));
    if (improvingColumns.length === 0) {
      return [...steps, { kind: 'optimal', tableau }];
    }
    const [standardColumn] = listMinima(improvingColumns, (column) => objectiveRow[column]);
    const enteringColumn =
      improvingColumns.find((column) => column === requestedColumns[steps.length]) ??
      standardColumn;
    const isOverridden = enteringColumn !== standardColumn;
    const step = { tableau, improvingColumns, enteringColumn, isOverridden };

    const tiedRows = listLeastRatioRows(tableau, enteringColumn);
    if (tiedRows.length === 0) {
      return [...steps, { ...step, kind: 'unbounded' }];
    }
    const leavingRow = breakRatioTie(tableau, tiedRows, enteringColumn, initialTableau.basis);
    steps.push({ ...step, kind: 'pivot', leavingRow, hasRatioTie: tiedRows.length > 1 });
    tableau = pivotTableau(tableau, leavingRow, enteringColumn);
  }
}
