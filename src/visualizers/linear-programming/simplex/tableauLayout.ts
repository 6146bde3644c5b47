import { clampValue, listIndices } from '@/math/scalars';

import type { Size } from '../../model/view';
import { getGridArea, layOutGrid, type Grid } from '../../parts/gridLayout';
import type { PreparedTableau, SimplexData } from './prepareSimplex';

export interface TableauLayout {
  /** A header row and the tableau's rows, by a name column, `visibleColumns`, values and ratios. */
  grid: Grid;
  visibleColumns: number[];
  fontSize: number;
}

export const FOOTNOTE_HEIGHT_PX = 18;

const INSET_PX = 5;
const NAME_COLUMN_WEIGHT = 0.7;
const VALUE_COLUMN_WEIGHT = 1.15;
const MIN_COLUMN_WIDTH_PX = 24;
const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 15;
/** Rows too short for the usual share are set tighter, so that the text keeps this size. */
const TIGHT_ROW_FONT_SIZE = 12;
const FONT_HEIGHT_SHARE = 0.66;
/** The column width that one character needs, per pixel of font size. */
const CHARACTER_WIDTH_SHARE = 0.62;

/** Shares of the canvas height. A region needs more room than a chart of z does. */
const SHARES_BELOW_REGION = { base: 0.04, perRow: 0.076, max: 0.58 };
const SHARES_BELOW_CHART = { base: 0.1, perRow: 0.095, max: 0.7 };

export function getTableauShare({ objective, constraints }: SimplexData): number {
  'worklet';
  const { base, perRow, max } = objective.length === 2 ? SHARES_BELOW_REGION : SHARES_BELOW_CHART;
  return Math.min(base + perRow * (constraints.length + 2), max);
}

/** Basic columns are hidden first, as they are unit vectors; then those that cannot enter. */
function selectColumns(tableau: PreparedTableau, capacity: number): number[] {
  'worklet';
  const columns = listIndices(tableau.columnNames.length);
  if (columns.length <= capacity) {
    return columns;
  }
  const ranks = columns.map((column) => {
    const rank = tableau.improvingColumns?.includes(column) ? 1 : 2;
    return column === tableau.enteringColumn ? 0 : rank;
  });
  return columns
    .filter((column) => !tableau.basis.includes(column))
    .sort((first, second) => ranks[first] - ranks[second] || first - second)
    .slice(0, capacity)
    .sort((first, second) => first - second);
}

export function layOutTableau(tableau: PreparedTableau, size: Size): TableauLayout {
  'worklet';
  const maxLength = Math.max(...tableau.shortCells.flat().map((text) => text.length));
  const textWidthShare = maxLength * CHARACTER_WIDTH_SHARE;
  const minColumnWidth = Math.max(MIN_COLUMN_WIDTH_PX, textWidthShare * MIN_FONT_SIZE);
  const trailingCount = tableau.ratios.length > 0 ? 2 : 1;
  const fixedWeight = NAME_COLUMN_WEIGHT + trailingCount * VALUE_COLUMN_WEIGHT;
  const capacity = Math.floor(getGridArea(size).width / minColumnWidth - fixedWeight);
  const visibleColumns = selectColumns(tableau, Math.max(1, capacity));

  const hasFootnote = visibleColumns.length < tableau.columnNames.length;
  const valueColumn = visibleColumns.length + 1;
  const area = getGridArea(size, {
    top: INSET_PX,
    bottom: hasFootnote ? FOOTNOTE_HEIGHT_PX : INSET_PX,
  });
  const grid = layOutGrid(area, {
    rowCount: tableau.rowNames.length + 1,
    columnCount: valueColumn + trailingCount,
    columnWeights: {
      0: NAME_COLUMN_WEIGHT,
      [valueColumn]: VALUE_COLUMN_WEIGHT,
      [valueColumn + 1]: VALUE_COLUMN_WEIGHT,
    },
  });
  const fontSize = Math.min(
    Math.max(grid.cellHeight * FONT_HEIGHT_SHARE, TIGHT_ROW_FONT_SIZE),
    clampValue(grid.cellWidth / textWidthShare, MIN_FONT_SIZE, MAX_FONT_SIZE),
  );
  return { grid, visibleColumns, fontSize };
}
