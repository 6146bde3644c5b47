import { formatCompact } from '@/math/formatNumber';
import type { Matrix } from '@/math/linear/realMatrix';
import { interpolateValue, roundToStep } from '@/math/scalars';

import type { Mark } from '../../model/marks';
import type { Frame, View } from '../../model/view';
import { getGridArea, layOutGrid } from '../../parts/gridLayout';
import { buildCellText, buildCellTiles } from '../../parts/gridMarks';
import { getTermCount, type HeatCell, type SvdProblem } from './svdModel';

const TITLE_HEIGHT_PX = 22;
const MIN_OPACITY = 0.06;
const MAX_OPACITY = 0.45;
const MAX_TEXT_SIZE_PX = 15;
/** The font size, as a share of the cell's width, at which "−0.25" fits. */
const TEXT_WIDTH_SHARE = 0.29;
const TEXT_HEIGHT_SHARE = 0.62;

/** Shades each entry by its size. Two decimals are kept, or more if `largestMagnitude` is below 1. */
export function createHeatMap(matrix: Matrix, largestMagnitude: number): HeatCell[][] {
  const scale = largestMagnitude || 1;
  const step = 10 ** (Math.min(0, Math.floor(Math.log10(scale))) - 2);
  return matrix.map((row) =>
    row.map((entry) => ({
      text: formatCompact(roundToStep(entry, step)),
      color: entry < 0 ? 'blue' : 'accent',
      opacity: interpolateValue(MIN_OPACITY, MAX_OPACITY, Math.min(1, Math.abs(entry) / scale)),
    })),
  );
}

function buildHeatMapMarks(title: string, cells: HeatCell[][], area: Frame): Mark[] {
  'worklet';
  const grid = layOutGrid(
    { ...area, top: area.top + TITLE_HEIGHT_PX, height: area.height - TITLE_HEIGHT_PX },
    { rowCount: cells.length, columnCount: cells[0].length },
  );
  const size = Math.min(
    MAX_TEXT_SIZE_PX,
    grid.cellWidth * TEXT_WIDTH_SHARE,
    grid.cellHeight * TEXT_HEIGHT_SHARE,
  );
  const marks: Mark[] = [
    {
      kind: 'text',
      text: title,
      x: area.left + area.width / 2,
      y: area.top + TITLE_HEIGHT_PX / 2,
      color: 'quiet',
    },
  ];
  cells.forEach((rowCells, row) => {
    rowCells.forEach(({ text, color, opacity }, column) => {
      const cell = { row, column };
      marks.push(
        buildCellTiles(grid, [cell], { color, opacity, inset: 1 }),
        buildCellText(grid, cell, text, { color: 'ink', size }),
      );
    });
  });
  return marks;
}

/** Draws the matrix above the sum of its leading terms. */
export function buildLowRankMarks(problem: SvdProblem, view: View): Mark[] {
  'worklet';
  const { approximations } = problem.prepared;
  const termCount = getTermCount(problem);
  const area = getGridArea(view, { top: 4 });
  const upperArea = { ...area, height: area.height / 2 };
  const lowerArea = { ...upperArea, top: area.top + upperArea.height };
  const title = termCount === 1 ? 'Its first term' : `Its first ${termCount} terms`;
  return [
    ...buildHeatMapMarks('A', approximations[approximations.length - 1], upperArea),
    ...buildHeatMapMarks(title, approximations[termCount - 1], lowerArea),
  ];
}
