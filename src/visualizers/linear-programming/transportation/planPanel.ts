import { isSameCell, type Cell } from '@/math/optimize/transport/transportProblem';
import { clampValue } from '@/math/scalars';

import type { ColorRole, Handle, Mark, Point } from '../../model/marks';
import { getStepIndex } from '../../model/state';
import type { View } from '../../model/view';
import type { Panel } from '../../model/visualizer';
import { getGridArea, layOutGrid, type Grid } from '../../parts/gridLayout';
import { buildCellTiles } from '../../parts/gridMarks';
import {
  buildCaption,
  buildCornerCosts,
  buildCostTiles,
  buildSelectionOutline,
  CAPTION_HEIGHT_PX,
  listCostHandles,
  toGridCell,
} from '../cost-table/costGrid';
import { getSelectedCell, isDummyCell, selectTappedCell } from '../cost-table/costTable';
import { buildMarginMarks } from './marginMarks';
import type {
  PreparedTransportation,
  TransportationData,
  TransportationProblem,
} from './prepareTransportation';
import { ROUTE_LETTERS, type TransportStep } from './transportStep';

/** Each axis has three margins: names before the costs, then totals and notes after them. */
const MARGIN_COUNT = 3;
const MARGIN_WIDTH_PX = 30;
const MARGIN_HEIGHT_PX = 15;
const NAME_MARGIN_SHARE = 1.2;
const NOTE_MARGIN_SHARE = 0.8;
/** A badge sits right of and below its cell's centre, clear of the cost in the corner. */
const BADGE_CENTER_SHARES = { x: 0.58, y: 0.66 };
const BADGE_WIDTH_SHARE = 0.62;
const BADGE_HEIGHT_SHARE = 0.42;
const MIN_BADGE_WIDTH_PX = 26;
const MAX_BADGE_WIDTH_PX = 46;
const MIN_BADGE_HEIGHT_PX = 13;
const MAX_BADGE_HEIGHT_PX = 26;
const MIN_BADGE_TEXT_SIZE = 11;
/** In a short cell, this keeps a badge's centre below the cost. */
const MIN_BADGE_OFFSET_PX = 19.5;
const BADGE_INSET_PX = 2;
const BADGE_TEXT_SHARE = 0.62;

function layOutTable(costs: string[][], view: View): Grid {
  'worklet';
  const area = getGridArea(view, { top: 5, left: 6, right: 8, bottom: CAPTION_HEIGHT_PX });
  const rowCount = costs.length;
  const columnCount = costs[0].length;
  const rowWeight = (MARGIN_HEIGHT_PX * rowCount) / (area.height - MARGIN_COUNT * MARGIN_HEIGHT_PX);
  const columnWeight =
    (MARGIN_WIDTH_PX * columnCount) / (area.width - MARGIN_COUNT * MARGIN_WIDTH_PX);
  return layOutGrid(area, {
    rowCount: rowCount + MARGIN_COUNT,
    columnCount: columnCount + MARGIN_COUNT,
    rowWeights: { 0: rowWeight, [rowCount + 1]: rowWeight, [rowCount + 2]: rowWeight },
    columnWeights: {
      0: columnWeight * NAME_MARGIN_SHARE,
      [columnCount + 1]: columnWeight,
      [columnCount + 2]: columnWeight * NOTE_MARGIN_SHARE,
    },
  });
}

function getBadgeCenter(grid: Grid, { row, column }: Cell): Point {
  'worklet';
  const maxXOffset = grid.cellWidth - MIN_BADGE_WIDTH_PX / 2 - BADGE_INSET_PX;
  const xOffset = Math.min(grid.cellWidth * BADGE_CENTER_SHARES.x, maxXOffset);
  const yOffset = Math.max(grid.cellHeight * BADGE_CENTER_SHARES.y, MIN_BADGE_OFFSET_PX);
  return { x: grid.columnEdges[column + 1] + xOffset, y: grid.rowEdges[row + 1] + yOffset };
}

function buildBadge(
  grid: Grid,
  entry: Cell & { text: string },
  fill: ColorRole,
  color: ColorRole,
): Mark[] {
  'worklet';
  const { x, y } = getBadgeCenter(grid, entry);
  const width = clampValue(
    grid.cellWidth * BADGE_WIDTH_SHARE,
    MIN_BADGE_WIDTH_PX,
    MAX_BADGE_WIDTH_PX,
  );
  const height = clampValue(
    grid.cellHeight * BADGE_HEIGHT_SHARE,
    MIN_BADGE_HEIGHT_PX,
    MAX_BADGE_HEIGHT_PX,
  );
  const size = Math.max(MIN_BADGE_TEXT_SIZE, height * BADGE_TEXT_SHARE);
  const coordinates = [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
  return [
    { kind: 'rects', coordinates, color: fill, cornerRadius: height / 2 },
    { kind: 'text', text: entry.text, x, y, color, size, maxWidth: width - 3 },
  ];
}

/** Draws the loop through its corners' badges, with a sign in each corner's cell. */
function buildLoopMarks(grid: Grid, loop: Cell[], color: ColorRole, dashed: boolean): Mark[] {
  'worklet';
  const corners = loop.map((cell) => getBadgeCenter(grid, cell));
  const size = clampValue(grid.cellHeight / 3, MIN_BADGE_TEXT_SIZE, MARGIN_HEIGHT_PX);
  const signs = loop.map(({ row, column }, index): Mark => ({
    kind: 'text',
    text: index % 2 === 0 ? '+' : '−',
    x: grid.columnEdges[column + 2] - size * 0.7,
    y: grid.rowEdges[row + 1] + size * 0.7,
    color,
    size,
  }));
  const pieces = [corners.flatMap(({ x, y }) => [x, y])];
  return signs.concat({
    kind: 'curve',
    pieces,
    closed: true,
    color,
    dashed,
    width: dashed ? 1.75 : 2.5,
  });
}

function getShipmentColor({ focusCell, loop }: TransportStep, cell: Cell): ColorRole {
  'worklet';
  if (focusCell && isSameCell(focusCell, cell)) {
    return 'yellow';
  }
  const isDonor = loop?.some((corner, index) => index % 2 === 1 && isSameCell(corner, cell));
  return isDonor ? 'coral' : 'teal';
}

function buildMarks({ state, prepared }: TransportationProblem, view: View): Mark[] {
  'worklet';
  const { costs, steps, detours } = prepared;
  const stepIndex = getStepIndex(state, steps.length);
  const step = steps[stepIndex];
  const grid = layOutTable(costs, view);
  const selectedCell = getSelectedCell(state);
  const isOptimal = stepIndex === steps.length - 1;
  const detour = isOptimal
    ? detours.find(({ loop }) => isSameCell(loop[0], selectedCell))
    : undefined;
  const focusCells = step.focusCell ? [toGridCell(step.focusCell)] : [];
  return buildCostTiles(grid, state, costs).concat(
    buildCellTiles(grid, (step.closedCells ?? []).map(toGridCell), { color: 'page', opacity: 0.7 }),
    buildCellTiles(grid, focusCells, { color: 'yellow', outlineWidth: 1.5 }),
    isOptimal ? buildSelectionOutline(grid, state) : [],
    step.loop ? buildLoopMarks(grid, step.loop, 'yellow', false) : [],
    detour ? buildLoopMarks(grid, detour.loop, 'blue', true) : [],
    (step.reducedCosts ?? []).flatMap((entry) =>
      buildBadge(
        grid,
        entry,
        isDummyCell(state.data, entry) ? 'page' : 'fill',
        entry.isNegative ? 'coral' : 'accent',
      ),
    ),
    step.shipments.flatMap((entry) =>
      buildBadge(grid, entry, getShipmentColor(step, entry), 'page'),
    ),
    buildCornerCosts(grid, state, costs),
    buildMarginMarks(grid, step, 'row'),
    buildMarginMarks(grid, step, 'column'),
    buildCaption((detour ?? step).caption, view),
  );
}

function listHandles({ state, prepared }: TransportationProblem, view: View): Handle[] {
  'worklet';
  return listCostHandles(layOutTable(prepared.costs, view), state, ROUTE_LETTERS);
}

export const planPanel: Panel<TransportationData, PreparedTransportation> = {
  buildMarks,
  listHandles,
  handleTap: selectTappedCell,
};
