import type { Coordinates, Point } from '../model/marks';
import type { Frame, Size } from '../model/view';

export interface GridCell {
  row: number;
  column: number;
}

/** A table on a diagram, in the panel's pixels. Headers are ordinary rows and columns. */
export interface Grid {
  /** The y of every row boundary, from the top: one more than the row count. */
  rowEdges: number[];
  /** The x of every column boundary, from the left: one more than the column count. */
  columnEdges: number[];
  /** The size of a cell of weight 1. */
  cellWidth: number;
  cellHeight: number;
}

interface GridOptions {
  rowCount: number;
  columnCount: number;
  /** Relative sizes by index, such as `{ 0: 0.6 }` for a narrow header. The default is 1. */
  rowWeights?: Record<number, number>;
  columnWeights?: Record<number, number>;
  /** In pixels, for a cell of weight 1. */
  maxCellWidth?: number;
  maxCellHeight?: number;
  hasSquareCells?: boolean;
}

type Insets = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

/** Keeps a grid clear of the canvas's rounded corners. */
const DEFAULT_INSET_PX = 10;

/** Returns a diagram's area inside `insets`, which are in pixels. */
export function getGridArea({ width, height }: Size, insets?: Insets): Frame {
  'worklet';
  const left = insets?.left ?? DEFAULT_INSET_PX;
  const top = insets?.top ?? DEFAULT_INSET_PX;
  return {
    left,
    top,
    width: width - left - (insets?.right ?? DEFAULT_INSET_PX),
    height: height - top - (insets?.bottom ?? DEFAULT_INSET_PX),
  };
}

function accumulateWeights(count: number, weights?: Record<number, number>): number[] {
  'worklet';
  const offsets = [0];
  for (let index = 0; index < count; index += 1) {
    offsets.push(offsets[index] + (weights?.[index] ?? 1));
  }
  return offsets;
}

/** Centres in `area` the largest grid that `options` allows. */
export function layOutGrid(area: Frame, options: GridOptions): Grid {
  'worklet';
  const rowOffsets = accumulateWeights(options.rowCount, options.rowWeights);
  const columnOffsets = accumulateWeights(options.columnCount, options.columnWeights);
  const totalRowWeight = rowOffsets[options.rowCount];
  const totalColumnWeight = columnOffsets[options.columnCount];
  const maxWidth = Math.min(area.width / totalColumnWeight, options.maxCellWidth ?? Infinity);
  const maxHeight = Math.min(area.height / totalRowWeight, options.maxCellHeight ?? Infinity);
  const cellWidth = options.hasSquareCells ? Math.min(maxWidth, maxHeight) : maxWidth;
  const cellHeight = options.hasSquareCells ? cellWidth : maxHeight;
  const left = area.left + (area.width - cellWidth * totalColumnWeight) / 2;
  const top = area.top + (area.height - cellHeight * totalRowWeight) / 2;
  return {
    rowEdges: rowOffsets.map((offset) => top + offset * cellHeight),
    columnEdges: columnOffsets.map((offset) => left + offset * cellWidth),
    cellWidth,
    cellHeight,
  };
}

export function getCellFrame({ rowEdges, columnEdges }: Grid, { row, column }: GridCell): Frame {
  'worklet';
  return {
    left: columnEdges[column],
    top: rowEdges[row],
    width: columnEdges[column + 1] - columnEdges[column],
    height: rowEdges[row + 1] - rowEdges[row],
  };
}

export function getCellCenter({ rowEdges, columnEdges }: Grid, { row, column }: GridCell): Point {
  'worklet';
  return {
    x: (columnEdges[column] + columnEdges[column + 1]) / 2,
    y: (rowEdges[row] + rowEdges[row + 1]) / 2,
  };
}

/** Returns the rectangle from `topLeft` to `bottomRight` inclusive, shrunk by `inset` pixels. */
export function traceBlock(
  { rowEdges, columnEdges }: Grid,
  topLeft: GridCell,
  bottomRight: GridCell,
  inset: number,
): Coordinates {
  'worklet';
  return [
    columnEdges[topLeft.column] + inset,
    rowEdges[topLeft.row] + inset,
    columnEdges[bottomRight.column + 1] - inset,
    rowEdges[bottomRight.row + 1] - inset,
  ];
}

/** Lists the cells from `topLeft` to `bottomRight` inclusive, in reading order. */
export function listBlockCells(topLeft: GridCell, bottomRight: GridCell): GridCell[] {
  'worklet';
  const cells: GridCell[] = [];
  for (let row = topLeft.row; row <= bottomRight.row; row += 1) {
    for (let column = topLeft.column; column <= bottomRight.column; column += 1) {
      cells.push({ row, column });
    }
  }
  return cells;
}

/** Returns the cell that contains `point`, such as a tap, or null outside the grid. */
export function findCell({ rowEdges, columnEdges }: Grid, point: Point): GridCell | null {
  'worklet';
  const row = rowEdges.findIndex((edge) => edge > point.y) - 1;
  const column = columnEdges.findIndex((edge) => edge > point.x) - 1;
  return row >= 0 && column >= 0 ? { row, column } : null;
}
