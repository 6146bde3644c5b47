import { listCells, type Cell } from '@/math/optimize/transport/transportProblem';
import { clampValue } from '@/math/scalars';

import type { Handle, Mark } from '../../model/marks';
import type { State } from '../../model/state';
import type { View } from '../../model/view';
import { createCellHandle } from '../../parts/gridHandles';
import type { Grid, GridCell } from '../../parts/gridLayout';
import { buildCellTiles } from '../../parts/gridMarks';
import {
  formatCellName,
  getSelectedCell,
  isDummyCell,
  type CostData,
  type LineLetters,
} from './costTable';

export const CAPTION_HEIGHT_PX = 26;

const CAPTION_SIZE = 12;
const CAPTION_MARGIN_PX = 18;
const CORNER_SIZE_SHARE = 0.27;
const MIN_CORNER_SIZE = 11;
const MAX_CORNER_SIZE = 13;
/** The gap between a cost and its cell's edges, as a share of the cell's shorter side. */
const CORNER_INSET_SHARES = { x: 0.14, y: 0.09 };
const MAX_CORNER_INSET_PX = 7;

/** Skips the grid's header row and header column. */
export function toGridCell({ row, column }: Cell): GridCell {
  'worklet';
  return { row: row + 1, column: column + 1 };
}

export function buildCaption(text: string, view: View): Mark {
  'worklet';
  return {
    kind: 'text',
    text,
    x: view.width / 2,
    y: view.height - CAPTION_HEIGHT_PX / 2 - 1,
    color: 'ink',
    size: CAPTION_SIZE,
    maxWidth: view.width - 2 * CAPTION_MARGIN_PX,
  };
}

/** Fills the cells of `state.data.costs`, and outlines the dummy cells that `paddedCosts` adds. */
export function buildCostTiles(
  grid: Grid,
  { data }: State<CostData>,
  paddedCosts: string[][],
): Mark[] {
  'worklet';
  const dummyCells = listCells(paddedCosts).filter((cell) => isDummyCell(data, cell));
  return [
    buildCellTiles(grid, listCells(data.costs).map(toGridCell), { color: 'fill' }),
    buildCellTiles(grid, dummyCells.map(toGridCell), {
      color: 'quiet',
      opacity: 0.35,
      outlineWidth: 1,
      inset: 2,
    }),
  ];
}

export function buildSelectionOutline(grid: Grid, state: State<CostData>): Mark {
  'worklet';
  return buildCellTiles(grid, [toGridCell(getSelectedCell(state))], {
    color: 'blue',
    outlineWidth: 1.5,
  });
}

/** Writes each cost in its cell's top left corner. The selected one has its slider's colour. */
export function buildCornerCosts(
  grid: Grid,
  state: State<CostData>,
  paddedCosts: string[][],
): Mark[] {
  'worklet';
  const selected = getSelectedCell(state);
  const side = Math.min(grid.cellWidth, grid.cellHeight);
  const xInset = Math.min(side * CORNER_INSET_SHARES.x, MAX_CORNER_INSET_PX);
  const yInset = Math.min(side * CORNER_INSET_SHARES.y, MAX_CORNER_INSET_PX);
  const size = clampValue(side * CORNER_SIZE_SHARE, MIN_CORNER_SIZE, MAX_CORNER_SIZE);
  return listCells(paddedCosts).map(({ row, column }) => ({
    kind: 'text',
    text: paddedCosts[row][column],
    x: grid.columnEdges[column + 1] + xInset,
    y: grid.rowEdges[row + 1] + yInset + size / 2,
    color: row === selected.row && column === selected.column ? 'blue' : 'quiet',
    size,
    align: 'left',
    maxWidth: grid.cellWidth - 2 * xInset,
  }));
}

export function listCostHandles(
  grid: Grid,
  { data }: State<CostData>,
  letters: LineLetters,
): Handle[] {
  'worklet';
  return listCells(data.costs).map((cell) =>
    createCellHandle(grid, toGridCell(cell), `Select ${formatCellName(letters, cell)}`),
  );
}
