import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { ColorRole, Handle, Mark } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { Frame, View } from '../../model/view';
import type { CanvasTap, Panel } from '../../model/visualizer';
import { createCellHandle, parseCellHandleId } from '../../parts/gridHandles';
import {
  findCell,
  getCellFrame,
  getGridArea,
  layOutGrid,
  type Grid,
  type GridCell,
} from '../../parts/gridLayout';
import { buildBlockTile, buildCellTiles, buildGridRules } from '../../parts/gridMarks';
import { getSeriesColor } from '../../parts/seriesColors';
import type { DualityProblem, PreparedDuality } from './prepareDuality';
import type { Condition, WrittenProgram } from './writeProgram';

/** The objectives, then one row for each constraint and the variable that it pairs with. */
interface PairsLayout {
  grid: Grid;
  fontSize: number;
}

const BASE_SHARE = 0.05;
const ROW_SHARE = 0.072;
const MAX_SHARE = 0.68;
const INSET_PX = 7;
const TEXT_PADDING_PX = 6;
const MAX_FONT_SIZE = 13;
const FONT_HEIGHT_SHARE = 0.68;
const NOTE_SIZE_SHARE = 0.9;
/** The mean width of a character of a written constraint, per pixel of font size. */
const CHARACTER_WIDTH_SHARE = 0.5;

export function getPairsShare({ objective, constraints }: LinearProgram): number {
  'worklet';
  return Math.min(BASE_SHARE + ROW_SHARE * (1 + constraints.length + objective.length), MAX_SHARE);
}

function getFrame({ state }: DualityProblem): Frame {
  'worklet';
  const height = getPairsShare(state.data);
  return { left: 0, top: 1 - height, width: 1, height };
}

function describeSlack({ amount, isTight }: Condition): string {
  'worklet';
  if (amount === null) {
    return '';
  }
  return isTight ? 'tight' : `slack ${amount}`;
}

function describeValue({ amount }: Condition): string {
  'worklet';
  return amount === null ? '' : `is ${amount}`;
}

function countCharacters({ objective, constraints, variables }: WrittenProgram): number {
  'worklet';
  return Math.max(
    `${objective} primal`.length,
    ...constraints.map((condition) => `${condition.text} ${describeSlack(condition)}`.length),
    ...variables.map((condition) => `${condition.text} ${describeValue(condition)}`.length),
  );
}

function layOutPairs({ primal, dual }: PreparedDuality, view: View): PairsLayout {
  'worklet';
  const primalLength = countCharacters(primal);
  const dualLength = countCharacters(dual);
  const area = getGridArea(view, {
    top: INSET_PX / 2,
    bottom: INSET_PX,
    left: INSET_PX,
    right: INSET_PX,
  });
  const grid = layOutGrid(area, {
    rowCount: 1 + primal.constraints.length + primal.variables.length,
    columnCount: 2,
    columnWeights: { 0: primalLength / dualLength },
  });
  const characterWidth = (area.width - 4 * TEXT_PADDING_PX) / (primalLength + dualLength);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    grid.cellHeight * FONT_HEIGHT_SHARE,
    characterWidth / CHARACTER_WIDTH_SHARE,
  );
  return { grid, fontSize };
}

function buildMarks({ prepared }: DualityProblem, view: View): Mark[] {
  'worklet';
  const { primal, dual, constraintIndex } = prepared;
  const { grid, fontSize } = layOutPairs(prepared, view);
  const marks: Mark[] = [];
  const tightCells: GridCell[] = [];

  function addTexts(cell: GridCell, text: string, note: string, color: ColorRole): void {
    const { left, top, width, height } = getCellFrame(grid, cell);
    const y = top + height / 2;
    const noteX = left + width - TEXT_PADDING_PX;
    const noteSize = fontSize * NOTE_SIZE_SHARE;
    marks.push(
      { kind: 'text', text, x: left + TEXT_PADDING_PX, y, color, size: fontSize, align: 'left' },
      { kind: 'text', text: note, x: noteX, y, color: 'quiet', size: noteSize, align: 'right' },
    );
  }

  function addCondition(
    cell: GridCell,
    condition: Condition,
    note: string,
    color: ColorRole,
  ): void {
    addTexts(cell, condition.text, note, color);
    if (condition.isTight) {
      tightCells.push(cell);
    }
  }

  addTexts({ row: 0, column: 0 }, primal.objective, 'primal', 'yellow');
  addTexts({ row: 0, column: 1 }, dual.objective, 'dual', 'yellow');
  primal.constraints.forEach((constraint, index) => {
    const row = 1 + index;
    const variable = dual.variables[index];
    addCondition({ row, column: 0 }, constraint, describeSlack(constraint), getSeriesColor(index));
    addCondition({ row, column: 1 }, variable, describeValue(variable), getSeriesColor(index));
  });
  dual.constraints.forEach((constraint, index) => {
    const row = 1 + primal.constraints.length + index;
    const variable = primal.variables[index];
    addCondition({ row, column: 0 }, variable, describeValue(variable), 'ink');
    addCondition({ row, column: 1 }, constraint, describeSlack(constraint), 'ink');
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
