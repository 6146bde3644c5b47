import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { ColorRole, Handle, Mark } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { Frame, View } from '../../model/view';
import type { CanvasTap, Panel } from '../../model/visualizer';
import { createCellHandle, parseCellHandleId } from '../../parts/gridHandles';
import { findCell, getCellFrame, type GridCell } from '../../parts/gridLayout';
import { buildBlockTile, buildCellTiles, buildGridRules } from '../../parts/gridMarks';
import { getSeriesColor } from '../../parts/seriesColors';
import {
  describeSlack,
  describeValue,
  getPairsShare,
  layOutPairs,
  TEXT_PADDING_PX,
} from './pairsLayout';
import type { DualityProblem, PreparedDuality } from './prepareDuality';
import type { Condition } from './writeProgram';

const NOTE_SIZE_SHARE = 0.95;

function getFrame({ state }: DualityProblem): Frame {
  'worklet';
  const height = getPairsShare(state.data);
  return { left: 0, top: 1 - height, width: 1, height };
}

function buildMarks({ prepared }: DualityProblem, view: View): Mark[] {
  'worklet';
  const { constraintIndex } = prepared;
  const { primal, dual, grid, fontSize, hasNotes } = layOutPairs(prepared, view);
  const marks: Mark[] = [];
  const tightCells: GridCell[] = [];

  function addTexts(cell: GridCell, text: string, note: string, color: ColorRole): void {
    const { left, top, width, height } = getCellFrame(grid, cell);
    const y = top + height / 2;
    const noteX = left + width - TEXT_PADDING_PX;
    const maxWidth = width - 2 * TEXT_PADDING_PX;
    const noteSize = fontSize * NOTE_SIZE_SHARE;
    marks.push(
      {
        kind: 'text',
        text,
        x: left + TEXT_PADDING_PX,
        y,
        color,
        size: fontSize,
        align: 'left',
        maxWidth,
      },
      { kind: 'text', text: note, x: noteX, y, color: 'quiet', size: noteSize, align: 'right' },
    );
  }

  function addConstraint(cell: GridCell, constraint: Condition, color: ColorRole): void {
    addTexts(cell, constraint.text, hasNotes ? describeSlack(constraint) : '', color);
    if (constraint.isTight) {
      tightCells.push(cell);
    }
  }

  function addVariable(cell: GridCell, variable: Condition, color: ColorRole): void {
    addTexts(cell, variable.text, describeValue(variable), color);
    if (variable.isTight) {
      tightCells.push(cell);
    }
  }

  addTexts({ row: 0, column: 0 }, primal.objective, hasNotes ? 'primal' : '', 'yellow');
  addTexts({ row: 0, column: 1 }, dual.objective, hasNotes ? 'dual' : '', 'yellow');
  primal.constraints.forEach((constraint, index) => {
    const row = 1 + index;
    const variable = dual.variables[index];
    addConstraint({ row, column: 0 }, constraint, getSeriesColor(index));
    addVariable({ row, column: 1 }, variable, getSeriesColor(index));
  });
  dual.constraints.forEach((constraint, index) => {
    const row = 1 + primal.constraints.length + index;
    const variable = primal.variables[index];
    addVariable({ row, column: 0 }, variable, 'ink');
    addConstraint({ row, column: 1 }, constraint, 'ink');
  });

  const row = 1 + constraintIndex;
  const outline = { color: getSeriesColor(constraintIndex), outlineWidth: 1.25, inset: 1 };
  return marks.concat(
    buildCellTiles(grid, tightCells, { color: 'fill', inset: 1 }),
    buildGridRules(grid, [], [1]),
    buildBlockTile(grid, { row, column: 0 }, { row, column: 1 }, outline),
  );
}

function listHandles({ prepared }: DualityProblem, view: View): Handle[] {
  'worklet';
  const { grid } = layOutPairs(prepared, view);
  return prepared.primal.constraints.map((_, index) =>
    createCellHandle(grid, { row: index + 1, column: 0 }, `Price constraint ${index + 1}`),
  );
}

function handleTap(
  { state, prepared }: DualityProblem,
  tap: CanvasTap,
  view: View,
): State<LinearProgram> {
  const cell = findCell(layOutPairs(prepared, view).grid, tap) ?? parseCellHandleId(tap.handleId);
  const isConstraintRow =
    cell !== null && cell.row >= 1 && cell.row <= state.data.constraints.length;
  return isConstraintRow ? setValues(state, { constraint: cell.row }) : state;
}

export const pairsPanel: Panel<LinearProgram, PreparedDuality> = {
  getFrame,
  buildMarks,
  listHandles,
  handleTap,
};
