import type { Handle, Mark } from '../../model/marks';
import { getStepIndex, setData, setValues, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap } from '../../model/visualizer';
import { createCellHandle, parseCellHandleId } from '../../parts/gridHandles';
import {
  getCellFrame,
  getGridArea,
  layOutGrid,
  listBlockCells,
  type Grid,
  type GridCell,
} from '../../parts/gridLayout';
import { buildBlockTile, buildCellText, buildCellTiles } from '../../parts/gridMarks';
import type { DeterminantData, DeterminantProblem, ExpansionTerm } from './cofactorExpansion';

const TERMS_HEIGHT_PX = 48;
const TERMS_GAP_PX = 8;
const MARGIN_PX = 12;
const SIGN_OFFSET_PX = 10;

function layOutMatrix(size: number, view: View): Grid {
  'worklet';
  const bottom = TERMS_HEIGHT_PX + TERMS_GAP_PX + MARGIN_PX;
  return layOutGrid(getGridArea(view, { top: MARGIN_PX, bottom }), {
    rowCount: size,
    columnCount: size,
  });
}

function listCells(size: number): GridCell[] {
  'worklet';
  return listBlockCells({ row: 0, column: 0 }, { row: size - 1, column: size - 1 });
}

/** Draws one tile for each term, and fills in those up to `stepIndex`. */
function buildTermMarks(terms: ExpansionTerm[], stepIndex: number, view: View): Mark[] {
  'worklet';
  const area = getGridArea(view, {
    top: view.height - TERMS_HEIGHT_PX - MARGIN_PX,
    bottom: MARGIN_PX,
  });
  const grid = layOutGrid(area, { rowCount: 2, columnCount: terms.length });
  return terms.flatMap(({ productText, valueText }, column): Mark[] => {
    const productCell = { row: 0, column };
    const valueCell = { row: 1, column };
    const color = column === stepIndex ? 'accent' : 'outline';
    const tile = buildBlockTile(grid, productCell, valueCell, {
      color,
      outlineWidth: 1.5,
      cornerRadius: 8,
    });
    if (column > stepIndex) {
      return [tile];
    }
    const product = buildCellText(grid, productCell, productText, { color: 'quiet', size: 12 });
    const value = buildCellText(grid, valueCell, valueText, { color: 'accent' });
    return [tile, { ...product, y: product.y + 3 }, { ...value, y: value.y - 3 }];
  });
}

function buildSignMark(grid: Grid, { cell, sign }: ExpansionTerm): Mark {
  'worklet';
  const { left, top } = getCellFrame(grid, cell);
  return {
    kind: 'text',
    text: sign,
    x: left + SIGN_OFFSET_PX,
    y: top + SIGN_OFFSET_PX,
    color: 'accent',
    size: 12,
  };
}

export function buildCofactorMarks({ state, prepared }: DeterminantProblem, view: View): Mark[] {
  'worklet';
  const { entryTexts, terms } = prepared.expansion;
  const stepIndex = getStepIndex(state, terms.length + 1);
  const grid = layOutMatrix(terms.length, view);
  const cells = listCells(terms.length);
  const lineCells = terms.map((term) => term.cell);
  const isSumStep = stepIndex === terms.length;
  const activeCells = isSumStep ? lineCells : [lineCells[stepIndex]];
  const minorCells = cells.filter(({ row, column }) =>
    activeCells.every((active) => active.row !== row && active.column !== column),
  );
  return [
    buildCellTiles(grid, cells, { color: 'fill', opacity: isSumStep ? 1 : 0.4 }),
    buildCellTiles(grid, minorCells, { color: 'teal', opacity: 0.25 }),
    buildCellTiles(grid, activeCells, { color: 'accent', opacity: 0.25 }),
    buildCellTiles(grid, activeCells, { color: 'accent', outlineWidth: 1.5, inset: 2 }),
    ...cells.map((cell) =>
      buildCellText(grid, cell, entryTexts[cell.row][cell.column], { color: 'ink' }),
    ),
    ...terms.map((term) => buildSignMark(grid, term)),
    ...buildTermMarks(terms, stepIndex, view),
  ];
}

export function listEntryHandles(size: number, view: View): Handle[] {
  'worklet';
  const grid = layOutMatrix(size, view);
  return listCells(size).map((cell) =>
    createCellHandle(grid, cell, `Minor of row ${cell.row + 1}, column ${cell.column + 1}`),
  );
}

/** Moves the expansion to the line through the tapped entry, and shows that entry's term. */
export function selectEntry({ state }: DeterminantProblem, tap: CanvasTap): State<DeterminantData> {
  const cell = parseCellHandleId(tap.handleId);
  if (!cell) {
    return state;
  }
  const { axis } = state.data.line;
  const step = axis === 'row' ? cell.column : cell.row;
  return setValues(setData(state, { line: { axis, index: cell[axis] } }), { step });
}
