import { listIndices } from '@/math/scalars';

import type { ColorRole, Handle, Mark } from '../../model/marks';
import { getStepIndex, setData, setValues, type State } from '../../model/state';
import type { Frame, View } from '../../model/view';
import type { CanvasTap, Panel } from '../../model/visualizer';
import { createCellHandle, parseCellHandleId } from '../../parts/gridHandles';
import { findCell, type GridCell } from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  buildGridRules,
} from '../../parts/gridMarks';
import {
  getCurrentTableau,
  type PreparedSimplex,
  type PreparedTableau,
  type SimplexData,
  type SimplexProblem,
} from './prepareSimplex';
import {
  FOOTNOTE_HEIGHT_PX,
  getTableauShare,
  layOutTableau,
  type TableauLayout,
} from './tableauLayout';

const BAND_OPACITY = 0.18;
const FOOTNOTE_SIZE = 11;
const MAX_HEADER_WORD_SIZE = 12;

function getFrame({ state }: SimplexProblem): Frame {
  'worklet';
  const height = getTableauShare(state.data);
  return { left: 0, top: 1 - height, width: 1, height };
}

/** Lists the visible cells that hold a negative reduced cost. */
function listImprovingCells(
  tableau: PreparedTableau,
  { visibleColumns }: TableauLayout,
): GridCell[] {
  'worklet';
  const row = tableau.rowNames.length;
  return visibleColumns.flatMap((column, index) =>
    tableau.improvingColumns?.includes(column) ? [{ row, column: index + 1 }] : [],
  );
}

function buildHighlights(tableau: PreparedTableau, layout: TableauLayout): Mark[] {
  'worklet';
  const { grid, visibleColumns } = layout;
  const lastRow = tableau.rowNames.length;
  const lastColumn = grid.columnEdges.length - 2;
  if (tableau.enteringColumn === undefined) {
    const color = tableau.kind === 'infeasible' ? 'coral' : 'yellow';
    const valueCell = { row: lastRow, column: lastColumn };
    return [buildCellTiles(grid, [valueCell], { color, opacity: BAND_OPACITY })];
  }
  const column = visibleColumns.indexOf(tableau.enteringColumn) + 1;
  const band = { color: 'accent' as const, opacity: BAND_OPACITY };
  const marks = [
    buildBlockTile(grid, { row: 0, column }, { row: lastRow, column }, band),
    buildCellTiles(grid, listImprovingCells(tableau, layout), { color: 'coral', outlineWidth: 1 }),
  ];
  if (tableau.leavingRow !== undefined) {
    const row = tableau.leavingRow + 1;
    marks.push(
      buildBlockTile(grid, { row, column: 0 }, { row, column: lastColumn }, band),
      buildCellTiles(grid, [{ row, column }], { color: 'accent' }),
    );
  }
  return marks;
}

function getEntryColor(tableau: PreparedTableau, row: number, column: number): ColorRole {
  'worklet';
  if (row === tableau.leavingRow && column === tableau.enteringColumn) {
    return 'page';
  }
  if (row === tableau.basis.length && tableau.improvingColumns?.includes(column)) {
    return 'coral';
  }
  return tableau.basis.includes(column) ? 'quiet' : 'ink';
}

function buildTexts(
  tableau: PreparedTableau,
  { grid, visibleColumns, fontSize }: TableauLayout,
): Mark[] {
  'worklet';
  const marks: Mark[] = [];
  const valueColumn = visibleColumns.length + 1;
  const wordSize = Math.min(fontSize, MAX_HEADER_WORD_SIZE);

  function addText(
    row: number,
    column: number,
    text: string,
    color: ColorRole,
    size?: number,
  ): void {
    marks.push(buildCellText(grid, { row, column }, text, { color, size: size ?? fontSize }));
  }

  visibleColumns.forEach((column, index) => {
    const color = column === tableau.enteringColumn ? 'accent' : 'quiet';
    addText(0, index + 1, tableau.columnNames[column], color);
  });
  addText(0, valueColumn, 'value', 'quiet', wordSize);
  tableau.shortCells.forEach((cells, row) => {
    const isObjective = row === tableau.basis.length;
    const nameColor = row === tableau.leavingRow ? 'accent' : 'quiet';
    addText(row + 1, 0, tableau.rowNames[row], isObjective ? 'yellow' : nameColor);
    visibleColumns.forEach((column, index) =>
      addText(row + 1, index + 1, cells[column], getEntryColor(tableau, row, column)),
    );
    addText(row + 1, valueColumn, cells[cells.length - 1], isObjective ? 'yellow' : 'ink');
  });
  if (tableau.ratios.length > 0) {
    addText(0, valueColumn + 1, 'ratio', 'quiet', wordSize);
    tableau.ratios.forEach((ratio, row) =>
      addText(row + 1, valueColumn + 1, ratio, row === tableau.leavingRow ? 'accent' : 'quiet'),
    );
  }
  return marks;
}

function buildMarks(problem: SimplexProblem, view: View): Mark[] {
  'worklet';
  const tableau = getCurrentTableau(problem);
  const layout = layOutTableau(tableau, view);
  const visibleCount = layout.visibleColumns.length;
  const rules = buildGridRules(layout.grid, [1, tableau.rowNames.length], [1, visibleCount + 1]);
  const marks = buildHighlights(tableau, layout).concat(rules, buildTexts(tableau, layout));
  if (visibleCount < tableau.columnNames.length) {
    marks.push({
      kind: 'text',
      text: `The Tableau tab has all ${tableau.columnNames.length} columns`,
      x: view.width / 2,
      y: view.height - FOOTNOTE_HEIGHT_PX / 2,
      color: 'quiet',
      size: FOOTNOTE_SIZE,
    });
  }
  return marks;
}

function listHandles(problem: SimplexProblem, view: View): Handle[] {
  'worklet';
  const tableau = getCurrentTableau(problem);
  const layout = layOutTableau(tableau, view);
  return listImprovingCells(tableau, layout).map((cell) => {
    const name = tableau.columnNames[layout.visibleColumns[cell.column - 1]];
    return createCellHandle(layout.grid, cell, `Let ${name} enter`);
  });
}

/** Lets the tapped column enter at this step. Later steps return to the standard rule. */
function handleTap(problem: SimplexProblem, tap: CanvasTap, view: View): State<SimplexData> {
  const { state, prepared } = problem;
  const tableau = getCurrentTableau(problem);
  const { grid, visibleColumns } = layOutTableau(tableau, view);
  const cell = parseCellHandleId(tap.handleId) ?? findCell(grid, tap);
  if (!cell || !tableau.improvingColumns?.includes(visibleColumns[cell.column - 1])) {
    return state;
  }
  const step = getStepIndex(state, prepared.tableaux.length);
  const earlierColumns = listIndices(step).map(
    (index) => state.data.enteringColumns?.[index] ?? null,
  );
  const enteringColumns = [...earlierColumns, visibleColumns[cell.column - 1]];
  return setValues(setData(state, { enteringColumns }), { step });
}

export const tableauPanel: Panel<SimplexData, PreparedSimplex> = {
  getFrame,
  buildMarks,
  listHandles,
  handleTap,
};
