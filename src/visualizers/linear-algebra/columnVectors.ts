import { transposeMatrix, type Matrix } from '@/math/linear/realMatrix';
import { formatSubscript } from '@/math/unicodeScripts';

import type { ColorRole, Coordinates, Handle, Mark } from '../model/marks';
import { setAtPath, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { setMatrix } from './matrixControls';
import type { MatrixData } from './matrixSchema';
import { buildVectorMarks, snapVector } from './vectorMarks';

export const COLUMN_COLORS: ColorRole[] = ['teal', 'coral', 'blue', 'yellow'];
export const UNIT_SQUARE: Coordinates = [0, 0, 1, 0, 1, 1, 0, 1];

const COLUMN_HANDLE_IDS = ['column-1', 'column-2'];

export function formatColumnName(column: number): string {
  'worklet';
  return `Ae${formatSubscript(column + 1)}`;
}

/** Draws the columns of a 2×2 matrix as arrows. */
export function buildColumnMarks(matrix: Matrix, labels: string[], view: View): Mark[] {
  'worklet';
  return transposeMatrix(matrix).flatMap((tip, column) =>
    buildVectorMarks(
      tip,
      { label: labels[column], color: COLUMN_COLORS[column], hasKnob: true },
      view,
    ),
  );
}

export function listColumnHandles(matrix: Matrix): Handle[] {
  'worklet';
  return COLUMN_HANDLE_IDS.map((id, column) => ({
    id,
    label: `Column ${column + 1}`,
    x: matrix[0][column],
    y: matrix[1][column],
    color: COLUMN_COLORS[column],
  }));
}

export function moveColumn<Data extends MatrixData>(
  state: State<Data>,
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  const column = COLUMN_HANDLE_IDS.indexOf(move.handleId);
  const tip = snapVector(move, view);
  const matrix = state.data.matrix.map((entries, row) => setAtPath(entries, [column], tip[row]));
  return setMatrix(state, matrix);
}
