import {
  toExactMatrix,
  toNumberMatrix,
  type ExactMatrix,
  type ExactVector,
} from '@/math/linear/exactMatrix';
import { transposeMatrix } from '@/math/linear/realMatrix';

import type { ActionsControl, ChoiceControl, Control } from '../../model/controls';
import { setAtPath, type State } from '../../model/state';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, listDataExamples } from '../../parts/exampleControl';
import { CAMERA_CONTROLS } from '../../parts/spaceTurntable';
import { COLUMN_COLORS } from '../columnVectors';
import {
  buildMatrixTable,
  buildSquareSizeChoice,
  listEntrySliders,
  setMatrix,
} from '../matrixControls';
import { isTwoByTwo } from '../matrixSchema';
import type { DeterminantData, DeterminantProblem } from './cofactorExpansion';

type DeterminantState = State<DeterminantData>;

const MAX_GEOMETRY_SIZE = 3;

const EXAMPLES: Record<string, Partial<DeterminantData>> = {
  Triangular: {
    matrix: [
      [2, 1, -1],
      [0, 3, 1],
      [0, 0, 2],
    ],
  },
  Vandermonde: {
    matrix: [
      [1, 1, 1],
      [1, 2, 4],
      [1, 3, 9],
    ],
  },
  Tridiagonal: {
    matrix: [
      [2, -1, 0, 0],
      [-1, 2, -1, 0],
      [0, -1, 2, -1],
      [0, 0, -1, 2],
    ],
  },
};

export function showsCofactors({ matrix, picture }: DeterminantData): boolean {
  'worklet';
  return picture === 'cofactors' || matrix.length > MAX_GEOMETRY_SIZE;
}

function buildOperationActions(state: DeterminantState): ActionsControl<DeterminantData> {
  // Exact sums keep a singular matrix singular, where 0.1 + 0.2 in doubles would not.
  const matrix = toExactMatrix(state.data.matrix);
  const [firstRow, secondRow, ...otherRows] = matrix;
  const doubleRow = (row: ExactVector): ExactVector => row.map((entry) => entry.mul(2));
  const rowSum = secondRow.map((entry, column) => entry.add(firstRow[column]));
  const resultsByLabel: Record<string, ExactMatrix> = {
    'Swap rows 1 and 2': [secondRow, firstRow, ...otherRows],
    'Add row 1 to row 2': [firstRow, rowSum, ...otherRows],
    'Double row 1': [doubleRow(firstRow), secondRow, ...otherRows],
    'Double A': matrix.map(doubleRow),
    Transpose: transposeMatrix(matrix),
  };
  return {
    kind: 'actions',
    label: 'Operations',
    actions: Object.entries(resultsByLabel).map(([label, result]) => ({
      label,
      apply: () => setMatrix(state, toNumberMatrix(result)),
    })),
  };
}

function buildAxisChoice(state: DeterminantState): ChoiceControl<DeterminantData> {
  return {
    kind: 'choice',
    label: 'Expand along',
    options: [
      { value: 'row', label: 'Along a row' },
      { value: 'column', label: 'Down a column' },
    ],
    selected: state.data.line.axis,
    select: (axis) => setAtPath(state, ['data', 'line', 'axis'], axis),
  };
}

function listPictureControls(state: DeterminantState): Control<DeterminantData>[] {
  const { matrix } = state.data;
  if (showsCofactors(state.data)) {
    return [buildAxisChoice(state)];
  }
  return isTwoByTwo(matrix) ? listEntrySliders(matrix, COLUMN_COLORS) : CAMERA_CONTROLS;
}

export function listControls({ state }: DeterminantProblem): Control<DeterminantData>[] {
  const { matrix } = state.data;
  const pictureChoice = buildChoiceControl(state, 'picture', 'Picture', {
    geometry: isTwoByTwo(matrix) ? 'Area' : 'Volume',
    cofactors: 'Expansion',
  });
  return [
    ...(matrix.length <= MAX_GEOMETRY_SIZE ? [pictureChoice] : []),
    buildMatrixTable(matrix),
    buildSquareSizeChoice(state),
    buildOperationActions(state),
    ...listPictureControls(state),
    buildExampleControl(state, listDataExamples(EXAMPLES)),
  ];
}
