import { formatCompact } from '@/math/formatNumber';
import { decomposePlanarMatrix } from '@/math/linear/planarSingularValues';
import { listIndices } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Coordinates, Handle, Mark, Point } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap, Panel } from '../../model/visualizer';
import { createCellHandle, parseCellHandleId } from '../../parts/gridHandles';
import { getCellCenter, getGridArea, layOutGrid, type Grid } from '../../parts/gridLayout';
import { buildBlockTile, buildCellTiles } from '../../parts/gridMarks';
import { getStageEllipse, LAST_STAGE, traceEllipse } from './stageGeometry';
import {
  getTermCount,
  showsStages,
  VALUE_COLORS,
  type SvdAnalysis,
  type SvdData,
  type SvdProblem,
} from './svdModel';

export const SELECTOR_WIDTH_SHARE = 0.24;

const INSETS_PX = { left: 6, right: 4, top: 6, bottom: 6 };
const SELECTED_STYLE = { color: 'fill', cornerRadius: 16 } as const;
const CAPTION_HEIGHT_PX = 16;
const CAPTION_SIZE_PX = 11;
const PADDING_PX = 5;
const BAR_HEIGHT_PX = 7;

function layOutRows({ state, prepared }: SvdProblem, view: View): Grid {
  'worklet';
  const rowCount = showsStages(state.data) ? LAST_STAGE + 1 : prepared.values.length;
  return layOutGrid(getGridArea(view, INSETS_PX), {
    rowCount,
    columnCount: 1,
    maxCellHeight: view.height / 4,
  });
}

function toPixels(coordinates: Coordinates, center: Point, scale: number): Coordinates {
  'worklet';
  const pixels: Coordinates = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    pixels.push(center.x + scale * coordinates[index], center.y - scale * coordinates[index + 1]);
  }
  return pixels;
}

/** Draws a thumbnail of the unit circle after each stage. */
function buildStageMarks({ data, values }: State<SvdData>, grid: Grid): Mark[] {
  'worklet';
  const decomposition = decomposePlanarMatrix(data.matrix);
  const captions = [
    'start',
    'rotate',
    'stretch',
    decomposition.isReflection ? 'reflect' : 'rotate',
  ];
  const selectedStage = Math.round(values.stage);
  const radius = Math.min(grid.cellWidth, grid.cellHeight - CAPTION_HEIGHT_PX) / 2 - PADDING_PX;
  const marks: Mark[] = [buildCellTiles(grid, [{ row: selectedStage, column: 0 }], SELECTED_STYLE)];
  captions.forEach((text, stage) => {
    const { x, y } = getCellCenter(grid, { row: stage, column: 0 });
    const center = { x, y: y - CAPTION_HEIGHT_PX / 2 + 1 };
    const ellipse = getStageEllipse(decomposition, stage);
    const scale = radius / Math.max(1, ellipse.lengths[0]);
    marks.push({
      kind: 'region',
      pieces: [toPixels(traceEllipse(ellipse), center, scale)],
      color: 'accent',
      opacity: 0.3,
    });
    ellipse.semiAxes.forEach((tip, index) => {
      marks.push({
        kind: 'curve',
        pieces: [toPixels([0, 0, ...tip], center, scale)],
        color: VALUE_COLORS[index],
      });
    });
    const color = stage === selectedStage ? 'ink' : 'quiet';
    marks.push({ kind: 'text', text, x, y: y + radius + 2, color, size: CAPTION_SIZE_PX });
  });
  return marks;
}

/** Draws a bar for each singular value, with those that are kept on one tile. */
function buildValueMarks(problem: SvdProblem, grid: Grid): Mark[] {
  'worklet';
  const { values } = problem.prepared;
  const termCount = getTermCount(problem);
  const maxWidth = grid.cellWidth - 3 * PADDING_PX;
  const marks: Mark[] = [
    buildBlockTile(grid, { row: 0, column: 0 }, { row: termCount - 1, column: 0 }, SELECTED_STYLE),
  ];
  values.forEach((value, row) => {
    const { x, y } = getCellCenter(grid, { row, column: 0 });
    const color = row < termCount ? VALUE_COLORS[row] : 'quiet';
    const left = x - maxWidth / 2;
    const top = y + PADDING_PX;
    const bottom = top + BAR_HEIGHT_PX;
    const barWidth = (maxWidth * value) / (values[0] || 1);
    const text = `σ${formatSubscript(row + 1)} ${formatCompact(value)}`;
    marks.push(
      { kind: 'text', text, x, y: y - BAR_HEIGHT_PX, color, size: 12, maxWidth },
      {
        kind: 'rects',
        coordinates: [left, top, left + maxWidth, bottom],
        color: 'outline',
        cornerRadius: 2,
      },
      { kind: 'rects', coordinates: [left, top, left + barWidth, bottom], color, cornerRadius: 2 },
    );
  });
  return marks;
}

function buildMarks(problem: SvdProblem, view: View): Mark[] {
  'worklet';
  const grid = layOutRows(problem, view);
  return showsStages(problem.state.data)
    ? buildStageMarks(problem.state, grid)
    : buildValueMarks(problem, grid);
}

function listHandles(problem: SvdProblem, view: View): Handle[] {
  'worklet';
  const grid = layOutRows(problem, view);
  return listIndices(grid.rowEdges.length - 1).map((row) => {
    const label = showsStages(problem.state.data) ? `Stage ${row}` : `Keep terms up to ${row + 1}`;
    return createCellHandle(grid, { row, column: 0 }, label);
  });
}

function handleTap({ state }: SvdProblem, tap: CanvasTap): State<SvdData> {
  const cell = parseCellHandleId(tap.handleId);
  if (!cell) {
    return state;
  }
  return setValues(
    state,
    showsStages(state.data) ? { stage: cell.row } : { termCount: cell.row + 1 },
  );
}

/** The column of stages or singular values that can be tapped. */
export const selectorPanel: Panel<SvdData, SvdAnalysis> = {
  frame: { left: 0, top: 0, width: SELECTOR_WIDTH_SHARE, height: 1 },
  buildMarks,
  listHandles,
  handleTap,
};
