import { z } from 'zod';

import type { Matrix } from '@/math/linear/realMatrix';
import { interpolateValue } from '@/math/scalars';

import type { Control } from '../../model/controls';
import type { Handle, Mark } from '../../model/marks';
import type { Readout } from '../../model/readout';
import { setValues, type State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove, Problem, Visualizer } from '../../model/visualizer';
import { buildExampleControl, listDataExamples } from '../../parts/exampleControl';
import {
  CAMERA_CONTROLS,
  getTurnHandle,
  TURN_HANDLE_ID,
  turnCamera,
} from '../../parts/spaceTurntable';
import { COLUMN_COLORS, listColumnHandles, moveColumn } from '../columnVectors';
import { buildCubeMarks, createCubeCamera } from '../cubeScene';
import {
  getInputHandle,
  getInputVector,
  INPUT_HANDLE_ID,
  listInputSliders,
  setInputVector,
} from '../inputVector';
import { buildMatrixTable, buildSquareSizeChoice, listEntrySliders } from '../matrixControls';
import { isTwoByTwo, squareMatrixSchema, type MatrixData } from '../matrixSchema';
import { snapVector } from '../vectorMarks';
import { buildGridMarks, fitGrid } from './gridScene';
import { buildImageFigure, buildMatrixReadout } from './matrixReadout';

type MatrixProblem = Problem<MatrixData, Readout>;

const DEFAULT_DATA: MatrixData = {
  matrix: [
    [2, 1],
    [1, 2],
  ],
};

const EXAMPLES: Record<string, MatrixData> = {
  Rotation: {
    matrix: [
      [0.6, -0.8],
      [0.8, 0.6],
    ],
  },
  Shear: {
    matrix: [
      [1, 1],
      [0, 1],
    ],
  },
  Reflection: {
    matrix: [
      [-1, 0],
      [0, 1],
    ],
  },
  Projection: {
    matrix: [
      [0.5, 0.5],
      [0.5, 0.5],
    ],
  },
};

const CAPTIONS_BY_SIZE: Record<number, string> = {
  2: 'The unit grid',
  3: 'A projection of the unit cube',
  4: 'A projection of the 4D cube',
};

/** Returns the matrix that is `values.progress` of the way from the identity to A. */
function getShownMatrix({ data, values }: State<MatrixData>): Matrix {
  'worklet';
  return data.matrix.map((entries, row) =>
    entries.map((entry, column) =>
      interpolateValue(row === column ? 1 : 0, entry, values.progress),
    ),
  );
}

function listControls({ state }: MatrixProblem): Control<MatrixData>[] {
  const { matrix } = state.data;
  return [
    buildMatrixTable(matrix),
    buildSquareSizeChoice(state),
    { kind: 'param', key: 'progress', color: 'accent' },
    ...listEntrySliders(matrix, COLUMN_COLORS),
    ...(isTwoByTwo(matrix) ? listInputSliders(2) : CAMERA_CONTROLS),
    buildExampleControl(state, listDataExamples(EXAMPLES)),
  ];
}

function fitView({ state }: MatrixProblem): ViewFit | null {
  const { matrix } = state.data;
  return isTwoByTwo(matrix) ? fitGrid(matrix, getInputVector(state)) : null;
}

function buildMarks({ state }: MatrixProblem, view: View): Mark[] {
  'worklet';
  const matrix = getShownMatrix(state);
  const marks = isTwoByTwo(matrix)
    ? buildGridMarks(matrix, getInputVector(state), view)
    : buildCubeMarks(matrix, createCubeCamera(state, view), 'accent');
  const { progress } = state.values;
  const progressText =
    progress === 1 ? 'after A' : `${Math.round(100 * progress)}% of the way to A`;
  marks.push({
    kind: 'legend',
    entries: [
      { text: CAPTIONS_BY_SIZE[matrix.length], color: 'quiet' },
      { text: progressText, color: 'accent' },
    ],
  });
  return marks;
}

function listHandles({ state }: MatrixProblem, view: View): Handle[] {
  'worklet';
  return isTwoByTwo(state.data.matrix)
    ? [...listColumnHandles(getShownMatrix(state)), getInputHandle(state)]
    : [getTurnHandle(createCubeCamera(state, view))];
}

function moveHandle({ state }: MatrixProblem, move: HandleMove, view: View): State<MatrixData> {
  'worklet';
  if (move.handleId === TURN_HANDLE_ID) {
    return turnCamera(state, createCubeCamera(state, view), move);
  }
  if (move.handleId === INPUT_HANDLE_ID) {
    return setInputVector(state, snapVector(move, view));
  }
  // A column's handle is at its own entries only at full progress.
  return moveColumn(setValues(state, { progress: 1 }), move, view);
}

function getReadout({ state, prepared }: MatrixProblem): Readout {
  const { matrix } = state.data;
  const imageFigures = isTwoByTwo(matrix) ? [buildImageFigure(matrix, getInputVector(state))] : [];
  return { ...prepared, details: imageFigures.concat(prepared.details ?? []) };
}

export const matrixTransform: Visualizer<MatrixData, Readout> = {
  id: 'matrix',
  hint: 'Drag a column to bend the grid, or x to see where it lands. Above 2×2, turn the view.',
  detailsLabel: 'Inverse',
  data: { schema: z.object({ matrix: squareMatrixSchema }), defaults: DEFAULT_DATA },
  valueLimits: { progress: { min: 0, max: 1 } },
  prepare: ({ data }) => buildMatrixReadout(data.matrix),
  listControls,
  getReadout,
  panels: [{ fitView, buildMarks, listHandles, moveHandle }],
};
