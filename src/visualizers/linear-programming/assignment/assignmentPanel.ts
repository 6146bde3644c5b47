import { containsCell, listCells, type Cell } from '@/math/optimize/transport/transportProblem';
import { clampValue } from '@/math/scalars';
import { formatIndexedName } from '@/math/unicodeScripts';

import type { ColorRole, Handle, Mark } from '../../model/marks';
import { getStepIndex } from '../../model/state';
import type { View } from '../../model/view';
import type { Panel } from '../../model/visualizer';
import { getGridArea, layOutGrid, type Grid } from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  type TileStyle,
} from '../../parts/gridMarks';
import {
  buildCaption,
  buildCornerCosts,
  buildCostTiles,
  buildSelectionOutline,
  CAPTION_HEIGHT_PX,
  listCostHandles,
  toGridCell,
} from '../cost-table/costGrid';
import { selectTappedCell } from '../cost-table/costTable';
import { buildMatchingGraph } from './matchingGraph';
import {
  PAIR_LETTERS,
  type AssignmentData,
  type AssignmentProblem,
  type AssignmentStep,
  type PreparedAssignment,
} from './prepareAssignment';

const GRAPH_WIDTH_SHARE = 0.32;
const RIGHT_INSET_PX = 10;
const HEADER_ROW_WEIGHT = 0.48;
const HEADER_COLUMN_WEIGHT = 0.68;
const MAX_CELL_HEIGHT_PX = 72;
const HEADER_SIZE = 12;
const MIN_ENTRY_SIZE = 13;
const MAX_ENTRY_SIZE = 19;
const ENTRY_SIZE_SHARE = 0.4;
const DISC_RADIUS_SHARE = 0.74;
/** Lowers an entry from its cell's centre, clear of the original cost in the corner. */
const ENTRY_OFFSET_SHARE = 0.16;
const COVER_STYLE: TileStyle = { color: 'accent', opacity: 0.17 };

function layOutTable(size: number, view: View): Grid {
  'worklet';
  const right = view.width * GRAPH_WIDTH_SHARE + RIGHT_INSET_PX;
  return layOutGrid(getGridArea(view, { top: 7, left: 6, right, bottom: CAPTION_HEIGHT_PX + 2 }), {
    rowCount: size + 1,
    columnCount: size + 1,
    rowWeights: { 0: HEADER_ROW_WEIGHT },
    columnWeights: { 0: HEADER_COLUMN_WEIGHT },
    maxCellHeight: MAX_CELL_HEIGHT_PX,
  });
}

function buildCoverMarks(grid: Grid, { cover, entries }: AssignmentStep): Mark[] {
  'worklet';
  const size = entries.length;
  const rowBands = cover.rows.map((index) =>
    buildBlockTile(
      grid,
      { row: index + 1, column: 0 },
      { row: index + 1, column: size },
      COVER_STYLE,
    ),
  );
  const columnBands = cover.columns.map((index) =>
    buildBlockTile(
      grid,
      { row: 0, column: index + 1 },
      { row: size, column: index + 1 },
      COVER_STYLE,
    ),
  );
  return rowBands.concat(columnBands);
}

function getEntryColor({ matching, leastCells, entries }: AssignmentStep, cell: Cell): ColorRole {
  'worklet';
  if (containsCell(matching, cell)) {
    return 'page';
  }
  if (containsCell(leastCells, cell)) {
    return 'yellow';
  }
  return entries[cell.row][cell.column] === '0' ? 'teal' : 'ink';
}

/** Writes the reduced table, with a disc under each matched zero. */
function buildEntryMarks(grid: Grid, step: AssignmentStep): Mark[] {
  'worklet';
  const size = clampValue(grid.cellWidth * ENTRY_SIZE_SHARE, MIN_ENTRY_SIZE, MAX_ENTRY_SIZE);
  const offset = step.kind === 'start' ? 0 : grid.cellHeight * ENTRY_OFFSET_SHARE;
  const discCenters: number[] = [];
  const texts = listCells(step.entries).map((cell): Mark => {
    const style = { color: getEntryColor(step, cell), size };
    const mark = buildCellText(grid, toGridCell(cell), step.entries[cell.row][cell.column], style);
    mark.y += offset;
    if (containsCell(step.matching, cell)) {
      discCenters.push(mark.x, mark.y);
    }
    return mark;
  });
  const radius = size * DISC_RADIUS_SHARE;
  return texts.concat({ kind: 'points', coordinates: discCenters, color: 'teal', radius });
}

function buildHeaders(grid: Grid, step: AssignmentStep): Mark[] {
  'worklet';
  const headerStyle = { color: 'quiet' as const, size: HEADER_SIZE };
  return step.entries.flatMap((_, index) => [
    buildCellText(
      grid,
      { row: index + 1, column: 0 },
      formatIndexedName(PAIR_LETTERS.row, index),
      headerStyle,
    ),
    buildCellText(
      grid,
      { row: 0, column: index + 1 },
      formatIndexedName(PAIR_LETTERS.column, index),
      headerStyle,
    ),
  ]);
}

function buildMarks({ state, prepared }: AssignmentProblem, view: View): Mark[] {
  'worklet';
  const { costs, steps } = prepared;
  const step = steps[getStepIndex(state, steps.length)];
  const grid = layOutTable(costs.length, view);
  const showsSelection = step.kind === 'start' || step.kind === 'assign';
  return buildCostTiles(grid, state, costs).concat(
    buildCoverMarks(grid, step),
    buildCellTiles(grid, step.leastCells.map(toGridCell), { color: 'yellow', outlineWidth: 1.5 }),
    showsSelection ? buildSelectionOutline(grid, state) : [],
    buildHeaders(grid, step),
    buildEntryMarks(grid, step),
    step.kind === 'start' ? [] : buildCornerCosts(grid, state, costs),
    buildMatchingGraph(grid, step, view.width * GRAPH_WIDTH_SHARE),
    buildCaption(step.caption, view),
  );
}

function listHandles({ state, prepared }: AssignmentProblem, view: View): Handle[] {
  'worklet';
  return listCostHandles(layOutTable(prepared.costs.length, view), state, PAIR_LETTERS);
}

export const assignmentPanel: Panel<AssignmentData, PreparedAssignment> = {
  buildMarks,
  listHandles,
  handleTap: selectTappedCell,
};
