import { createZeros } from '@/math/filledArrays';

import type { ColorRole, CurveMark, RectsMark, TextMark } from '../model/marks';
import { traceBlock, type Grid, type GridCell } from './gridLayout';

export interface TileStyle extends Omit<RectsMark, 'kind' | 'coordinates'> {
  /** The gap between a tile and its cell's edge, in pixels. */
  inset?: number;
}

export interface CellTextStyle {
  color: ColorRole;
  /** In pixels. The default follows the cell height. */
  size?: number;
  opacity?: number;
}

const TILE_INSET_PX = 1.5;
const MAX_TILE_RADIUS_PX = 8;
const TILE_RADIUS_SHARE = 0.22;
const MAX_TEXT_SIZE_PX = 16;
const TEXT_HEIGHT_SHARE = 0.62;
const TEXT_WIDTH_SHARE = 0.88;

function buildRects(grid: Grid, coordinates: number[], style: TileStyle): RectsMark {
  'worklet';
  const radius = Math.min(grid.cellWidth, grid.cellHeight) * TILE_RADIUS_SHARE;
  return {
    kind: 'rects',
    coordinates,
    color: style.color,
    opacity: style.opacity,
    outlineWidth: style.outlineWidth,
    cornerRadius: style.cornerRadius ?? Math.min(radius, MAX_TILE_RADIUS_PX),
  };
}

/** Draws a rounded tile in each of `cells`, as one mark. */
export function buildCellTiles(grid: Grid, cells: GridCell[], style: TileStyle): RectsMark {
  'worklet';
  const { rowEdges, columnEdges } = grid;
  const inset = style.inset ?? TILE_INSET_PX;
  const coordinates = createZeros(4 * cells.length);
  for (let index = 0; index < cells.length; index += 1) {
    const { row, column } = cells[index];
    coordinates[4 * index] = columnEdges[column] + inset;
    coordinates[4 * index + 1] = rowEdges[row] + inset;
    coordinates[4 * index + 2] = columnEdges[column + 1] - inset;
    coordinates[4 * index + 3] = rowEdges[row + 1] - inset;
  }
  return buildRects(grid, coordinates, style);
}

/** Draws one rounded tile over a block of cells, such as a row, a column or a group. */
export function buildBlockTile(
  grid: Grid,
  topLeft: GridCell,
  bottomRight: GridCell,
  style: TileStyle,
): RectsMark {
  'worklet';
  const corners = traceBlock(grid, topLeft, bottomRight, style.inset ?? TILE_INSET_PX);
  return buildRects(grid, corners, style);
}

/** Centres `text` in a cell. The font shrinks where the text is wider than the cell. */
export function buildCellText(
  grid: Grid,
  cell: GridCell,
  text: string,
  style: CellTextStyle,
): TextMark {
  'worklet';
  const left = grid.columnEdges[cell.column];
  const right = grid.columnEdges[cell.column + 1];
  return {
    kind: 'text',
    text,
    x: (left + right) / 2,
    y: (grid.rowEdges[cell.row] + grid.rowEdges[cell.row + 1]) / 2,
    color: style.color,
    opacity: style.opacity,
    size: style.size ?? Math.min(grid.cellHeight * TEXT_HEIGHT_SHARE, MAX_TEXT_SIZE_PX),
    maxWidth: (right - left) * TEXT_WIDTH_SHARE,
  };
}

/** Draws a rule above each of `rows` and to the left of each of `columns`, across the whole grid. */
export function buildGridRules(grid: Grid, rows: number[], columns: number[]): CurveMark {
  'worklet';
  const { rowEdges, columnEdges } = grid;
  const right = columnEdges[columnEdges.length - 1];
  const bottom = rowEdges[rowEdges.length - 1];
  const horizontalRules = rows.map((row) => [columnEdges[0], rowEdges[row], right, rowEdges[row]]);
  const verticalRules = columns.map((column) => {
    const x = columnEdges[column];
    return [x, rowEdges[0], x, bottom];
  });
  const pieces = horizontalRules.concat(verticalRules);
  return { kind: 'curve', pieces, color: 'quiet', width: 1, opacity: 0.45 };
}
