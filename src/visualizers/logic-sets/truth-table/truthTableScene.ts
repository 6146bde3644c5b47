import { formatTruthValue } from '@/math/logic/formatFormula';
import { formatBits, isVariableTrue, listTrueAssignments } from '@/math/logic/truthValues';

import type { Handle, Mark } from '../../model/marks';
import { getStepIndex } from '../../model/state';
import type { View } from '../../model/view';
import { createCellHandle } from '../../parts/gridHandles';
import type { Grid } from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  buildGridRules,
  type CellTextStyle,
  type TileStyle,
} from '../../parts/gridMarks';
import { buildGroupMarks, buildMapMarks, buildTermMarks } from './karnaughMarks';
import { getMapCell, getTableRow, layOutTruthTable } from './truthTableLayout';
import { getSelectedAssignment, type TruthTable, type TruthTableProblem } from './truthTableModel';

const MAX_TEXT_SIZE_PX = 15;
const TEXT_HEIGHT_SHARE = 0.76;
const SELECTION_STYLE: TileStyle = { color: 'ink', outlineWidth: 1.5, inset: 0 };
const DIFFERENCE_STYLE: TileStyle = { color: 'coral', opacity: 0.28, inset: 1 };

function buildTableTexts(table: Grid, { variables, columns }: TruthTable): Mark[] {
  'worklet';
  const variableCount = variables.length;
  const size = Math.min(MAX_TEXT_SIZE_PX, table.cellHeight * TEXT_HEIGHT_SHARE);
  const inkStyle: CellTextStyle = { color: 'ink', size };
  const quietStyle: CellTextStyle = { color: 'quiet', size };
  const marks = variables.map((name, column) =>
    buildCellText(table, { row: 0, column }, name, inkStyle),
  );
  columns.forEach(({ name, color }, index) => {
    marks.push(
      buildCellText(table, { row: 0, column: variableCount + index }, name, { color, size }),
    );
  });
  for (let assignment = 0; assignment < 2 ** variableCount; assignment += 1) {
    const row = getTableRow(assignment, variableCount);
    for (let column = 0; column < variableCount; column += 1) {
      const text = formatTruthValue(isVariableTrue(assignment, column, variableCount));
      marks.push(buildCellText(table, { row, column }, text, quietStyle));
    }
    for (let index = 0; index < columns.length; index += 1) {
      const text = formatTruthValue(columns[index].values[assignment]);
      marks.push(buildCellText(table, { row, column: variableCount + index }, text, inkStyle));
    }
  }
  return marks;
}

function buildTableTiles(table: Grid, prepared: TruthTable, selectedAssignment: number): Mark[] {
  'worklet';
  const { variables, columns, differingAssignments } = prepared;
  const variableCount = variables.length;
  function buildRowTile(assignment: number, columnCount: number, style: TileStyle): Mark {
    const row = getTableRow(assignment, variableCount);
    return buildBlockTile(table, { row, column: 0 }, { row, column: columnCount - 1 }, style);
  }
  const trueTiles = columns.map(({ values, color }, index) => {
    const cells = listTrueAssignments(values).map((assignment) => ({
      row: getTableRow(assignment, variableCount),
      column: variableCount + index,
    }));
    return buildCellTiles(table, cells, { color, opacity: 0.3, inset: 1 });
  });
  return [
    buildGridRules(table, [1], []),
    ...differingAssignments.map((assignment) =>
      buildRowTile(assignment, variableCount, DIFFERENCE_STYLE),
    ),
    ...trueTiles,
    buildRowTile(selectedAssignment, variableCount + columns.length, SELECTION_STYLE),
  ];
}

export function buildTruthTableMarks(problem: TruthTableProblem, view: View): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  const { variables, columns, groups } = prepared;
  const { table, maps, terms } = layOutTruthTable(prepared, view);
  const selectedAssignment = getSelectedAssignment(problem);
  const selectedCell = getMapCell(selectedAssignment, variables.length);
  const marks = buildTableTiles(table, prepared, selectedAssignment).concat(
    buildTableTexts(table, prepared),
  );
  maps.forEach((map, index) => {
    marks.push(
      ...buildMapMarks(map, prepared, columns[index]),
      buildCellTiles(map, [selectedCell], SELECTION_STYLE),
    );
  });
  if (terms) {
    // Step 0 shows the bare map, and each later step adds one group.
    groups.slice(0, getStepIndex(state, groups.length + 1)).forEach((group, index) => {
      marks.push(
        ...buildGroupMarks(maps[0], group, index, variables.length),
        ...buildTermMarks(terms, group, index),
      );
    });
  }
  return marks;
}

export function listTruthTableHandles({ prepared }: TruthTableProblem, view: View): Handle[] {
  'worklet';
  const { variables, columns } = prepared;
  const map = layOutTruthTable(prepared, view).maps[0];
  return columns[0].values.map((value, assignment) => {
    const label = `${variables.join('')} = ${formatBits(assignment, variables.length)}, X is ${value}`;
    return createCellHandle(map, getMapCell(assignment, variables.length), label);
  });
}
