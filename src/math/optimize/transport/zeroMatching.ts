import { listIndices } from '../../scalars';
import type { Cell } from './transportProblem';

export interface Cover {
  rows: number[];
  columns: number[];
}

/** Finds as many zeros as possible with no two in a line. `zeroColumns` lists each row's zeros. */
export function findMaximumMatching(zeroColumns: number[][]): Cell[] {
  const rowByColumn = new Map<number, number>();

  function augmentFrom(row: number, visitedColumns: Set<number>): boolean {
    for (const column of zeroColumns[row]) {
      if (visitedColumns.has(column)) {
        continue;
      }
      visitedColumns.add(column);
      const matchedRow = rowByColumn.get(column);
      if (matchedRow === undefined || augmentFrom(matchedRow, visitedColumns)) {
        rowByColumn.set(column, row);
        return true;
      }
    }
    return false;
  }

  zeroColumns.forEach((_, row) => augmentFrom(row, new Set()));
  const matching = [...rowByColumn].map(([column, row]) => ({ row, column }));
  return matching.sort((first, second) => first.row - second.row);
}

/** Covers every zero with as many lines as the maximum `matching` has cells (König's theorem). */
export function findMinimumCover(zeroColumns: number[][], matching: Cell[]): Cover {
  const indices = listIndices(zeroColumns.length);
  const reachedRows = new Set<number>();
  const reachedColumns = new Set<number>();

  function visitRow(row: number): void {
    reachedRows.add(row);
    zeroColumns[row].forEach((column) => reachedColumns.add(column));
    for (const cell of matching) {
      if (reachedColumns.has(cell.column) && !reachedRows.has(cell.row)) {
        visitRow(cell.row);
      }
    }
  }

  indices.filter((row) => !matching.some((cell) => cell.row === row)).forEach(visitRow);
  return {
    rows: indices.filter((row) => !reachedRows.has(row)),
    columns: indices.filter((column) => reachedColumns.has(column)),
  };
}

/** Lists every way to pick one zero in each row and column, as the column of each row. */
export function listPerfectMatchings(zeroColumns: number[][]): number[][] {
  let matchings: number[][] = [[]];
  for (const columns of zeroColumns) {
    matchings = matchings.flatMap((usedColumns) =>
      columns
        .filter((column) => !usedColumns.includes(column))
        .map((column) => [...usedColumns, column]),
    );
  }
  return matchings;
}
