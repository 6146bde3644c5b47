import { listIndices } from '@/math/scalars';

import type { ColorRole, Mark, Point } from '../../model/marks';
import type { Size } from '../../model/view';
import {
  findCell,
  getCellCenter,
  getGridArea,
  layOutGrid,
  type Grid,
  type GridCell,
} from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  type CellTextStyle,
  type TileStyle,
} from '../../parts/gridMarks';
import { groupCellsByColor } from '../tileGroups';
import { getOperatorSymbol, type CayleyProblem, type NonGroup } from './cayleyModel';
import { abbreviateName, listElementColors } from './elementStyles';

interface TableLayout {
  /** Row 0 and column 0 are headers. */
  grid: Grid;
  /** The elements in the order of the rows and columns. */
  elements: number[];
}

const INSETS_PX = { top: 8, left: 10, right: 14, bottom: 14 };
const MAX_CELL_PX = 60;
const TILE_INSET_PX = 1;
const TILE_OPACITY = 0.34;

function layOutTable({ state, prepared }: CayleyProblem, size: Size): TableLayout {
  'worklet';
  const isSortedByCoset = !prepared.failure && state.data.picture === 'cosets';
  const elements = isSortedByCoset ? prepared.cosets.flat() : listIndices(prepared.products.length);
  const grid = layOutGrid(getGridArea(size, INSETS_PX), {
    rowCount: elements.length + 1,
    columnCount: elements.length + 1,
    maxCellWidth: MAX_CELL_PX,
    maxCellHeight: MAX_CELL_PX,
  });
  return { grid, elements };
}

function buildRowOutline({ grid, elements }: TableLayout, element: number, color: ColorRole): Mark {
  'worklet';
  const row = elements.indexOf(element) + 1;
  return buildBlockTile(
    grid,
    { row, column: 0 },
    { row, column: elements.length },
    { color, outlineWidth: 1.5, inset: 0 },
  );
}

/** Outlines the entries that break the axiom. */
function buildFailureMarks(layout: TableLayout, { products, failure }: NonGroup): Mark[] {
  'worklet';
  const [a, b, c] = failure.elements;
  const style: TileStyle = { color: 'coral', outlineWidth: 2 };
  const getCell = (left: number, right: number): GridCell => ({ row: left + 1, column: right + 1 });
  switch (failure.axiom) {
    case 'closure':
      return [buildCellTiles(layout.grid, [getCell(a, b)], style)];
    case 'associativity':
      return [
        buildCellTiles(
          layout.grid,
          [getCell(products[a][b], c), getCell(a, products[b][c])],
          style,
        ),
      ];
    case 'identity':
      return [];
    case 'inverses':
      return [buildRowOutline(layout, a, 'coral')];
  }
}

export function buildTableMarks(problem: CayleyProblem, size: Size): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  const layout = layOutTable(problem, size);
  const { grid, elements } = layout;
  const names = prepared.names.map(abbreviateName);
  const colors = listElementColors(problem);
  const entryStyle: CellTextStyle = { color: 'ink' };
  const marks: Mark[] = [
    buildCellText(grid, { row: 0, column: 0 }, getOperatorSymbol(state.data), entryStyle),
  ];
  elements.forEach((left, index) => {
    const headerStyle: CellTextStyle = { color: colors[left] ?? 'quiet' };
    marks.push(
      buildCellText(grid, { row: 0, column: index + 1 }, names[left], headerStyle),
      buildCellText(grid, { row: index + 1, column: 0 }, names[left], headerStyle),
    );
    for (let column = 1; column <= elements.length; column += 1) {
      const cell = { row: index + 1, column };
      const product = prepared.products[left][elements[column - 1]];
      marks.push(buildCellText(grid, cell, names[product], entryStyle));
    }
  });
  const entryColors = elements.map((left) =>
    elements.map((right) => colors[prepared.products[left][right]]),
  );
  const tiles = groupCellsByColor(entryColors).map(({ color, cells }) => {
    const opacity = color === 'fill' ? 1 : TILE_OPACITY;
    return buildCellTiles(grid, cells, { color, opacity, inset: TILE_INSET_PX });
  });
  const outlines = prepared.failure
    ? buildFailureMarks(layout, prepared)
    : prepared.generators.map((generator) => buildRowOutline(layout, generator, 'ink'));
  return marks.concat(tiles, outlines);
}

/** Returns the centre of each element's row header. */
export function listHeaderPoints(problem: CayleyProblem, size: Size): Point[] {
  'worklet';
  const { grid, elements } = layOutTable(problem, size);
  return elements.map((_, element) =>
    getCellCenter(grid, { row: elements.indexOf(element) + 1, column: 0 }),
  );
}

/** Returns the element written in the header or the entry at `point`. */
export function findTableElement(problem: CayleyProblem, size: Size, point: Point): number | null {
  const { grid, elements } = layOutTable(problem, size);
  const cell = findCell(grid, point);
  if (!cell) {
    return null;
  }
  const left = elements[cell.row - 1];
  const right = elements[cell.column - 1];
  const isHeader = cell.row === 0 || cell.column === 0;
  return isHeader ? (left ?? right ?? null) : problem.prepared.products[left][right];
}
