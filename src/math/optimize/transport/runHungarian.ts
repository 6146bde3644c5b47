import type Fraction from 'fraction.js';

import type { ExactMatrix } from '../../linear/exactMatrix';
import { listIndices } from '../../scalars';
import { findMinimum, ZERO } from '../exactValues';
import { listCells, type Cell } from './transportProblem';
import { findMaximumMatching, findMinimumCover, type Cover } from './zeroMatching';

/** An operation, and the table after it. */
export interface HungarianStep {
  kind: 'start' | 'convert' | 'reduceRows' | 'reduceColumns' | 'cover' | 'adjust' | 'assign';
  table: ExactMatrix;
  /** The lines' minima for a reduction; else the largest entry, or the least uncovered one. */
  amounts: Fraction[];
  matching?: Cell[];
  cover?: Cover;
}

/** Adds dummy rows or columns of zeros. */
export function padToSquare(costs: ExactMatrix): ExactMatrix {
  const indices = listIndices(Math.max(costs.length, costs[0].length));
  return indices.map((row) => indices.map((column) => costs[row]?.[column] ?? ZERO));
}

export function listZeroColumns(table: ExactMatrix): number[][] {
  return table.map((entries) =>
    entries.flatMap((entry, column) => (entry.equals(ZERO) ? [column] : [])),
  );
}

export function countCoveringLines({ rows, columns }: Cover, { row, column }: Cell): number {
  return Number(rows.includes(row)) + Number(columns.includes(column));
}

function listReductionSteps(costs: ExactMatrix, sense: 'min' | 'max'): HungarianStep[] {
  const steps: HungarianStep[] = [{ kind: 'start', table: costs, amounts: [] }];
  let losses = costs;
  if (sense === 'max') {
    const maxEntry = findMinimum(costs.flat().map((entry) => entry.neg())).neg();
    losses = costs.map((entries) => entries.map((entry) => maxEntry.sub(entry)));
    steps.push({ kind: 'convert', table: losses, amounts: [maxEntry] });
  }
  const rowMinima = losses.map(findMinimum);
  const rowReduced = losses.map((entries, row) =>
    entries.map((entry) => entry.sub(rowMinima[row])),
  );
  const columnMinima = listIndices(costs.length).map((column) =>
    findMinimum(rowReduced.map((entries) => entries[column])),
  );
  const reduced = rowReduced.map((entries) =>
    entries.map((entry, column) => entry.sub(columnMinima[column])),
  );
  return [
    ...steps,
    { kind: 'reduceRows', table: rowReduced, amounts: rowMinima },
    { kind: 'reduceColumns', table: reduced, amounts: columnMinima },
  ];
}

function adjustTable(table: ExactMatrix, cover: Cover, amount: Fraction): ExactMatrix {
  return table.map((entries, row) =>
    entries.map((entry, column) =>
      entry.add(amount.mul(countCoveringLines(cover, { row, column }) - 1)),
    ),
  );
}

/** Runs the Hungarian method on a square table. The last step's `matching` is optimal. */
export function runHungarian(costs: ExactMatrix, sense: 'min' | 'max'): HungarianStep[] {
  const steps = listReductionSteps(costs, sense);
  for (;;) {
    const { table } = steps[steps.length - 1];
    const zeroColumns = listZeroColumns(table);
    const matching = findMaximumMatching(zeroColumns);
    if (matching.length === table.length) {
      return [...steps, { kind: 'assign', table, amounts: [], matching }];
    }
    const cover = findMinimumCover(zeroColumns, matching);
    const uncoveredCells = listCells(table).filter((cell) => countCoveringLines(cover, cell) === 0);
    const amount = findMinimum(uncoveredCells.map(({ row, column }) => table[row][column]));
    steps.push(
      { kind: 'cover', table, amounts: [amount], matching, cover },
      {
        kind: 'adjust',
        table: adjustTable(table, cover, amount),
        amounts: [amount],
        matching,
        cover,
      },
    );
  }
}
