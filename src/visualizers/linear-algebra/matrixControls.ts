import type { Matrix } from '@/math/linear/realMatrix';
import { listIndices } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { ChoiceControl, SliderControl, TableCell, TableControl } from '../model/controls';
import type { ColorRole } from '../model/marks';
import { setAtPath, type State } from '../model/state';
import {
  isTwoByTwo,
  MAX_RECTANGULAR_SIZE,
  MAX_SQUARE_SIZE,
  MIN_SIZE,
  type MatrixData,
} from './matrixSchema';

const ENTRY_RANGE = { min: -4, max: 4, step: 0.1 };

export function setMatrix<Data extends MatrixData>(
  state: State<Data>,
  matrix: Matrix,
): State<Data> {
  'worklet';
  return setAtPath(state, ['data', 'matrix'], matrix);
}

/** Keeps the entries that still fit, and fills new cells from the identity. */
function resizeMatrix(matrix: Matrix, rowCount: number, columnCount: number): Matrix {
  return listIndices(rowCount).map((row) =>
    listIndices(columnCount).map((column) => matrix[row]?.[column] ?? (row === column ? 1 : 0)),
  );
}

function listSizeOptions(
  maxSize: number,
  formatLabel: (size: number) => string,
): ChoiceControl<unknown>['options'] {
  return listIndices(maxSize + 1)
    .slice(MIN_SIZE)
    .map((size) => ({ value: String(size), label: formatLabel(size) }));
}

export function buildSquareSizeChoice<Data extends MatrixData>(
  state: State<Data>,
): ChoiceControl<Data> {
  const { matrix } = state.data;
  return {
    kind: 'choice',
    label: 'Size',
    options: listSizeOptions(MAX_SQUARE_SIZE, (size) => `${size}×${size}`),
    selected: String(matrix.length),
    select: (size) => setMatrix(state, resizeMatrix(matrix, Number(size), Number(size))),
  };
}

export function listShapeChoices<Data>(
  matrix: Matrix,
  applyResized: (resized: Matrix) => State<Data>,
): ChoiceControl<Data>[] {
  const rowCount = matrix.length;
  const columnCount = matrix[0].length;
  return [
    {
      kind: 'choice',
      label: 'Rows',
      options: listSizeOptions(MAX_RECTANGULAR_SIZE, (size) => `${size} rows`),
      selected: String(rowCount),
      select: (size) => applyResized(resizeMatrix(matrix, Number(size), columnCount)),
    },
    {
      kind: 'choice',
      label: 'Columns',
      options: listSizeOptions(MAX_RECTANGULAR_SIZE, (size) => `${size} cols`),
      selected: String(columnCount),
      select: (size) => applyResized(resizeMatrix(matrix, rowCount, Number(size))),
    },
  ];
}

export function listEntryCells<Data>(matrix: Matrix, row: number): TableCell<Data>[] {
  return matrix[row].map((_, column) => ({
    kind: 'number',
    label: `Row ${row + 1}, column ${column + 1}`,
    path: ['data', 'matrix', row, column],
  }));
}

export function buildMatrixTable<Data>(matrix: Matrix): TableControl<Data> {
  return {
    kind: 'table',
    label: 'Matrix A',
    rows: matrix.map((_, row) => ({ cells: listEntryCells(matrix, row) })),
  };
}

/** Lists a slider for each entry of a 2×2 matrix, column by column; none for a larger matrix. */
export function listEntrySliders(matrix: Matrix, columnColors: ColorRole[]): SliderControl[] {
  if (!isTwoByTwo(matrix)) {
    return [];
  }
  return [0, 1].flatMap((column) =>
    [0, 1].map((row) => ({
      kind: 'slider',
      label: `a${formatSubscript(row + 1)}${formatSubscript(column + 1)}`,
      path: ['data', 'matrix', row, column],
      color: columnColors[column],
      ...ENTRY_RANGE,
    })),
  );
}
