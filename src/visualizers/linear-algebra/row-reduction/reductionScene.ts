import { listIndices } from '@/math/scalars';

import type { Handle, Mark } from '../../model/marks';
import { getStepIndex, setValues, type State } from '../../model/state';
import type { Frame, View } from '../../model/view';
import type { CanvasTap, Panel } from '../../model/visualizer';
import {
  findCell,
  getCellCenter,
  getGridArea,
  layOutGrid,
  type Grid,
} from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  buildGridRules,
} from '../../parts/gridMarks';
import { getSeriesColor } from '../../parts/seriesColors';
import { buildLineMarks } from './equationLines';
import {
  formatRowName,
  type Reduction,
  type ReductionProblem,
  type ReductionStep,
  type SystemData,
} from './reductionModel';

interface Layout {
  before: Grid;
  after: Grid;
  /** Null unless the system has two unknowns. */
  plotArea: Frame | null;
}

const ROW_NAME_WIDTH_PX = 34;
const CAPTION_HEIGHT_PX = 32;
const PLOT_WIDTH_SHARE = 0.42;
const MAX_CELL_HEIGHT_PX = 48;
const MARGIN_PX = 12;
const OUTLINE = { outlineWidth: 1.5, inset: 2 };

function layOutScene({ matrix }: SystemData, view: View): Layout {
  'worklet';
  const plotWidth = matrix[0].length === 2 ? view.width * PLOT_WIDTH_SHARE : 0;
  const area = getGridArea(view, {
    left: ROW_NAME_WIDTH_PX,
    right: plotWidth + MARGIN_PX,
    top: MARGIN_PX,
    bottom: MARGIN_PX,
  });
  const height = Math.min(
    (area.height - CAPTION_HEIGHT_PX) / 2,
    matrix.length * MAX_CELL_HEIGHT_PX,
  );
  const options = { rowCount: matrix.length, columnCount: matrix[0].length + 1 };
  const captionTop = (view.height - CAPTION_HEIGHT_PX) / 2;
  const plotArea = { left: view.width - plotWidth, top: 0, width: plotWidth, height: view.height };
  return {
    before: layOutGrid({ ...area, top: captionTop - height, height }, options),
    after: layOutGrid({ ...area, top: captionTop + CAPTION_HEIGHT_PX, height }, options),
    plotArea: plotWidth > 0 ? plotArea : null,
  };
}

function buildTableMarks(grid: Grid, texts: string[][], tintedRows: number[]): Mark[] {
  'worklet';
  const lastColumn = texts[0].length - 1;
  const lastCell = { row: texts.length - 1, column: lastColumn };
  const marks: Mark[] = [
    buildBlockTile(grid, { row: 0, column: 0 }, lastCell, { color: 'fill', inset: 0 }),
    buildGridRules(grid, [], [lastColumn]),
  ];
  texts.forEach((rowTexts, row) => {
    const color = getSeriesColor(row);
    const firstCell = { row, column: 0 };
    const { y } = getCellCenter(grid, firstCell);
    marks.push({
      kind: 'text',
      text: formatRowName(row),
      x: ROW_NAME_WIDTH_PX - 6,
      y,
      color,
      size: 12,
      align: 'right',
    });
    if (tintedRows.includes(row)) {
      marks.push(
        buildBlockTile(grid, firstCell, { row, column: lastColumn }, { color, opacity: 0.22 }),
      );
    }
    rowTexts.forEach((text, column) => {
      marks.push(
        buildCellText(grid, { row, column }, text, { color: text === '0' ? 'quiet' : 'ink' }),
      );
    });
  });
  return marks;
}

/** Outlines each row of the final matrix that says 0 equals a non-zero number. */
function buildContradictionMarks(grid: Grid, { pivots, entries }: ReductionStep): Mark[] {
  'worklet';
  const lastColumn = entries[0].length - 1;
  return listIndices(entries.length)
    .filter((row) => row >= pivots.length && entries[row][lastColumn] !== 0)
    .map((row) =>
      buildBlockTile(
        grid,
        { row, column: 0 },
        { row, column: lastColumn },
        { ...OUTLINE, color: 'coral' },
      ),
    );
}

function buildCaption({ columnEdges }: Grid, caption: string, view: View): Mark {
  'worklet';
  const width = columnEdges[columnEdges.length - 1] - columnEdges[0];
  return {
    kind: 'text',
    text: `↓  ${caption}`,
    x: columnEdges[0] + width / 2,
    y: view.height / 2,
    color: 'accent',
    size: 15,
    maxWidth: width,
  };
}

function buildMarks({ state, prepared }: ReductionProblem, view: View): Mark[] {
  'worklet';
  const stepIndex = getStepIndex(state, prepared.steps.length);
  const step = prepared.steps[stepIndex];
  const { operation } = step;
  const { before, after, plotArea } = layOutScene(state.data, view);
  const usedRows = operation ? [operation.row, operation.pivot.row] : [];
  const changedRows = operation?.isSwap ? usedRows : usedRows.slice(0, 1);
  const marks = [
    ...buildTableMarks(before, step.before, usedRows),
    ...buildTableMarks(after, step.after, changedRows),
    buildCellTiles(after, step.pivots, { ...OUTLINE, color: 'yellow' }),
    buildCaption(after, step.caption, view),
  ];
  if (operation) {
    const target = { row: operation.row, column: operation.pivot.column };
    marks.push(buildCellTiles(before, [target], { ...OUTLINE, color: 'accent' }));
  }
  if (stepIndex === prepared.steps.length - 1) {
    marks.push(...buildContradictionMarks(after, step));
  }
  return plotArea ? marks.concat(buildLineMarks(prepared, step, plotArea)) : marks;
}

function listColumnStepIndices(steps: ReductionStep[], column: number): number[] {
  'worklet';
  return listIndices(steps.length).filter(
    (index) => steps[index].operation?.pivot.column === column,
  );
}

function listHandles({ state, prepared }: ReductionProblem, view: View): Handle[] {
  'worklet';
  const { after } = layOutScene(state.data, view);
  const { pivots } = prepared.steps[prepared.steps.length - 1];
  return pivots
    .filter(({ column }) => listColumnStepIndices(prepared.steps, column).length > 0)
    .map((pivot) => ({
      id: `column-${pivot.column}`,
      label: `Next operation on column ${pivot.column + 1}`,
      ...getCellCenter(after, pivot),
      isTapOnly: true,
    }));
}

/** A tap anywhere in a column shows its next row operation, and wraps round after the last. */
function handleTap(
  { state, prepared }: ReductionProblem,
  tap: CanvasTap,
  view: View,
): State<SystemData> {
  const { after } = layOutScene(state.data, view);
  const cell = findCell(after, { x: tap.x, y: after.rowEdges[0] });
  const stepIndices = cell ? listColumnStepIndices(prepared.steps, cell.column) : [];
  if (stepIndices.length === 0) {
    return state;
  }
  const currentIndex = getStepIndex(state, prepared.steps.length);
  const step = stepIndices.find((index) => index > currentIndex) ?? stepIndices[0];
  return setValues(state, { step });
}

export const reductionPanel: Panel<SystemData, Reduction> = { buildMarks, listHandles, handleTap };
