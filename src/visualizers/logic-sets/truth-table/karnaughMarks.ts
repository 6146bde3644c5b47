import { formatBits, listTrueAssignments } from '@/math/logic/truthValues';
import { listIndices } from '@/math/scalars';

import type { Mark } from '../../model/marks';
import type { Grid } from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  type CellTextStyle,
} from '../../parts/gridMarks';
import { getTintColor } from '../tintColors';
import {
  getMapCell,
  GRAY_CODES,
  MAP_HEADER_ROW_COUNT,
  splitVariableCount,
} from './truthTableLayout';
import type { FormulaColumn, KarnaughGroup, TruthTable } from './truthTableModel';

const MAX_HEADER_SIZE_PX = 13;
/** Successive groups use different insets, so that overlapping outlines stay apart. */
const GROUP_INSETS_PX = [2.5, 5, 3.75];
const GROUP_OPACITY = 0.2;

function buildHeaderMarks(map: Grid, variables: string[], { name, color }: FormulaColumn): Mark[] {
  'worklet';
  const { rowBits, columnBits } = splitVariableCount(variables.length);
  const size = Math.min(MAX_HEADER_SIZE_PX, map.cellHeight / 2);
  const nameStyle: CellTextStyle = { color: 'ink', size };
  const codeStyle: CellTextStyle = { color: 'quiet', size };
  const rowCodes = listIndices(2 ** rowBits).map((index) => {
    const cell = { row: MAP_HEADER_ROW_COUNT + index, column: 0 };
    return buildCellText(map, cell, formatBits(GRAY_CODES[index], rowBits), codeStyle);
  });
  const columnCodes = listIndices(2 ** columnBits).map((index) => {
    const cell = { row: 1, column: 1 + index };
    return buildCellText(map, cell, formatBits(GRAY_CODES[index], columnBits), codeStyle);
  });
  const columnNames = buildCellText(
    map,
    { row: 0, column: 1 },
    variables.slice(rowBits).join(''),
    nameStyle,
  );
  return [
    buildCellText(map, { row: 0, column: 0 }, name, { color, size }),
    buildCellText(map, { row: 1, column: 0 }, variables.slice(0, rowBits).join(''), nameStyle),
    { ...columnNames, x: (map.columnEdges[1] + map.columnEdges[map.columnEdges.length - 1]) / 2 },
    ...rowCodes,
    ...columnCodes,
  ];
}

export function buildMapMarks(map: Grid, prepared: TruthTable, column: FormulaColumn): Mark[] {
  'worklet';
  const { variables, columns, differingAssignments } = prepared;
  const { values, color } = column;
  const cells = values.map((_, assignment) => getMapCell(assignment, variables.length));
  const marks = buildHeaderMarks(map, variables, column);
  marks.push(buildCellTiles(map, cells, { color: 'fill', opacity: 0.7 }));
  // A single map is coloured by its groups instead.
  if (columns.length > 1) {
    const trueCells = listTrueAssignments(values).map((assignment) => cells[assignment]);
    const differingCells = differingAssignments.map((assignment) => cells[assignment]);
    marks.push(
      buildCellTiles(map, trueCells, { color, opacity: 0.3 }),
      buildCellTiles(map, differingCells, { color: 'coral', outlineWidth: 1.5, inset: 2.5 }),
    );
  }
  values.forEach((value, assignment) => {
    marks.push(
      buildCellText(map, cells[assignment], value ? '1' : '0', { color: value ? 'ink' : 'quiet' }),
    );
  });
  return marks;
}

/** Lists the [first, last] runs of consecutive indices. A group that wraps has two. */
function listRuns(indices: number[]): number[][] {
  'worklet';
  const first = Math.min(...indices);
  const last = Math.max(...indices);
  const isContiguous = first === last || indices.includes(first + 1);
  return isContiguous ? [[first, last]] : [first, last].map((index) => [index, index]);
}

export function buildGroupMarks(
  map: Grid,
  group: KarnaughGroup,
  groupIndex: number,
  variableCount: number,
): Mark[] {
  'worklet';
  const cells = group.assignments.map((assignment) => getMapCell(assignment, variableCount));
  // A group of one cell overlaps no other group.
  const insetIndex = cells.length === 1 ? 0 : groupIndex % GROUP_INSETS_PX.length;
  const style = {
    color: getTintColor(groupIndex),
    inset: GROUP_INSETS_PX[insetIndex],
  };
  const marks: Mark[] = [];
  for (const rows of listRuns(cells.map((cell) => cell.row))) {
    for (const columns of listRuns(cells.map((cell) => cell.column))) {
      const topLeft = { row: rows[0], column: columns[0] };
      const bottomRight = { row: rows[1], column: columns[1] };
      marks.push(
        buildBlockTile(map, topLeft, bottomRight, { ...style, opacity: GROUP_OPACITY }),
        buildBlockTile(map, topLeft, bottomRight, { ...style, outlineWidth: 1.75 }),
      );
    }
  }
  return marks;
}

export function buildTermMarks(terms: Grid, group: KarnaughGroup, groupIndex: number): Mark[] {
  'worklet';
  const columnCount = terms.columnEdges.length - 1;
  const cell = { row: Math.floor(groupIndex / columnCount), column: groupIndex % columnCount };
  const color = getTintColor(groupIndex);
  return [
    buildCellTiles(terms, [cell], { color, outlineWidth: 1.25, inset: 2 }),
    buildCellText(terms, cell, group.label, { color }),
  ];
}
