import { listIndices } from '@/math/scalars';

import type { Point } from '../../model/marks';
import type { Frame, Size } from '../../model/view';
import {
  findCell,
  getGridArea,
  layOutGrid,
  type Grid,
  type GridCell,
} from '../../parts/gridLayout';
import type { TruthTable } from './truthTableModel';

interface TruthTableLayout {
  table: Grid;
  /** One Karnaugh map per formula. */
  maps: Grid[];
  /** One cell per group. Null where a second map takes the space. */
  terms: Grid | null;
}

/** A map has a row of variable names and a row of codes above its cells. */
export const MAP_HEADER_ROW_COUNT = 2;
/** The code at each position along a map's side. This permutation is its own inverse. */
export const GRAY_CODES = [0, 1, 3, 2];

const SIDE_INSET_PX = 14;
const GAP_PX = 10;
const TABLE_WIDTH_SHARE = 0.39;
const MAP_HEADER_WEIGHT = 0.55;
const MAX_MAP_CELL_PX = 56;
const MAX_TABLE_ROW_PX = 44;
const TERM_ROW_HEIGHT_PX = 30;
const MAX_TERMS_HEIGHT_SHARE = 0.34;

/** The leading variables index a map's rows, and the rest its columns. */
export function splitVariableCount(variableCount: number): { rowBits: number; columnBits: number } {
  'worklet';
  return { rowBits: Math.floor(variableCount / 2), columnBits: Math.ceil(variableCount / 2) };
}

/** Row 0 is the header. The all-true assignment comes first, as in the notes. */
export function getTableRow(assignment: number, variableCount: number): number {
  'worklet';
  return 2 ** variableCount - assignment;
}

export function getMapCell(assignment: number, variableCount: number): GridCell {
  'worklet';
  const { columnBits } = splitVariableCount(variableCount);
  return {
    row: MAP_HEADER_ROW_COUNT + GRAY_CODES[assignment >> columnBits],
    column: 1 + GRAY_CODES[assignment % 2 ** columnBits],
  };
}

function layOutMap(area: Frame, variableCount: number): Grid {
  'worklet';
  const { rowBits, columnBits } = splitVariableCount(variableCount);
  return layOutGrid(area, {
    rowCount: MAP_HEADER_ROW_COUNT + 2 ** rowBits,
    columnCount: 1 + 2 ** columnBits,
    rowWeights: { 0: MAP_HEADER_WEIGHT, 1: MAP_HEADER_WEIGHT },
    columnWeights: { 0: MAP_HEADER_WEIGHT },
    maxCellWidth: MAX_MAP_CELL_PX,
    maxCellHeight: Math.min(MAX_MAP_CELL_PX, area.width / 2 ** columnBits),
  });
}

function layOutMapWithTerms(
  area: Frame,
  { variables, groups }: TruthTable,
): Omit<TruthTableLayout, 'table'> {
  'worklet';
  const columnCount = groups.length > 1 ? 2 : 1;
  const rowCount = Math.max(1, Math.ceil(groups.length / columnCount));
  const termsHeight = Math.min(rowCount * TERM_ROW_HEIGHT_PX, area.height * MAX_TERMS_HEIGHT_SHARE);
  const map = layOutMap({ ...area, height: area.height - termsHeight - GAP_PX }, variables.length);
  const top = map.rowEdges[map.rowEdges.length - 1] + GAP_PX;
  return {
    maps: [map],
    terms: layOutGrid({ ...area, top, height: termsHeight }, { rowCount, columnCount }),
  };
}

export function layOutTruthTable(prepared: TruthTable, size: Size): TruthTableLayout {
  'worklet';
  const { variables, columns } = prepared;
  const area = getGridArea(size, { left: SIDE_INSET_PX, right: SIDE_INSET_PX });
  const tableWidth = area.width * TABLE_WIDTH_SHARE;
  const table = layOutGrid(
    { ...area, width: tableWidth },
    {
      rowCount: 1 + 2 ** variables.length,
      columnCount: variables.length + columns.length,
      maxCellHeight: MAX_TABLE_ROW_PX,
    },
  );
  const mapArea = getGridArea(size, {
    left: area.left + tableWidth + GAP_PX,
    right: SIDE_INSET_PX,
  });
  if (columns.length === 1) {
    return { table, ...layOutMapWithTerms(mapArea, prepared) };
  }
  const height = (mapArea.height - GAP_PX) / 2;
  const maps = columns.map((_, index) =>
    layOutMap(
      { ...mapArea, top: mapArea.top + index * (height + GAP_PX), height },
      variables.length,
    ),
  );
  return { table, maps, terms: null };
}

/** Returns the assignment and the formula under `point`, in the table or on a map. */
export function findTappedValue(
  prepared: TruthTable,
  size: Size,
  point: Point,
): { assignment: number; formulaIndex: number } | null {
  const { table, maps } = layOutTruthTable(prepared, size);
  const variableCount = prepared.variables.length;
  const tableCell = findCell(table, point);
  const mapCells = maps.map((map) => findCell(map, point));
  for (const assignment of listIndices(2 ** variableCount)) {
    if (tableCell?.row === getTableRow(assignment, variableCount)) {
      return { assignment, formulaIndex: Math.max(0, tableCell.column - variableCount) };
    }
    const { row, column } = getMapCell(assignment, variableCount);
    const formulaIndex = mapCells.findIndex((cell) => cell?.row === row && cell.column === column);
    if (formulaIndex !== -1) {
      return { assignment, formulaIndex };
    }
  }
  return null;
}
