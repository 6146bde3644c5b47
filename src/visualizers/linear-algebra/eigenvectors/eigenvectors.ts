import { z } from 'zod';

import type { Control } from '../../model/controls';
import type { Handle, Mark } from '../../model/marks';
import type { State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove, Visualizer } from '../../model/visualizer';
import { buildExampleControl, listDataExamples } from '../../parts/exampleControl';
import { getInputHandle, INPUT_HANDLE_ID, listInputSliders } from '../inputVector';
import { buildMatrixTable, buildSquareSizeChoice, listEntrySliders } from '../matrixControls';
import { isTwoByTwo, squareMatrixSchema, type MatrixData } from '../matrixSchema';
import { buildBarMarks, fitBars, listBarHandles, moveBar } from './barScene';
import type { EigenAnalysis, EigenProblem } from './eigenModel';
import { analyzeMatrix, getReadout } from './eigenReadout';
import { buildChipMarks, listChipHandles, selectEigenvector } from './eigenvalueChips';
import { buildPlaneMarks, fitPlane, moveInputInPlane } from './planeScene';

const DEFAULT_DATA: MatrixData = {
  matrix: [
    [1.5, 1],
    [0.5, 1],
  ],
};

const EXAMPLES: Record<string, MatrixData> = {
  Symmetric: {
    matrix: [
      [2, 1],
      [1, 2],
    ],
  },
  'Markov chain': {
    matrix: [
      [0.8, 0.3],
      [0.2, 0.7],
    ],
  },
  Triangular: {
    matrix: [
      [3, 1, 2],
      [0, 2, 1],
      [0, 0, -1],
    ],
  },
};

function listControls({ state }: EigenProblem): Control<MatrixData>[] {
  const { matrix } = state.data;
  return [
    buildMatrixTable(matrix),
    buildSquareSizeChoice(state),
    ...listInputSliders(matrix.length),
    ...listEntrySliders(matrix, ['accent', 'accent']),
    buildExampleControl(state, listDataExamples(EXAMPLES)),
  ];
}

function fitView({ state }: EigenProblem): ViewFit {
  return isTwoByTwo(state.data.matrix) ? fitPlane(state) : fitBars(state);
}

function buildMarks(problem: EigenProblem, view: View): Mark[] {
  'worklet';
  const { state } = problem;
  return isTwoByTwo(state.data.matrix)
    ? buildPlaneMarks(state, view)
    : buildBarMarks(state, view).concat(buildChipMarks(problem, view));
}

function listHandles(problem: EigenProblem, view: View): Handle[] {
  'worklet';
  const { state } = problem;
  return isTwoByTwo(state.data.matrix)
    ? [getInputHandle(state)]
    : listBarHandles(state).concat(listChipHandles(problem, view));
}

function moveHandle({ state }: EigenProblem, move: HandleMove, view: View): State<MatrixData> {
  'worklet';
  return move.handleId === INPUT_HANDLE_ID
    ? moveInputInPlane(state, move, view)
    : moveBar(state, move, view);
}

export const eigenvectors: Visualizer<MatrixData, EigenAnalysis> = {
  id: 'eigenvectors',
  hint: 'Drag x until Ax lines up with it. Above 2×2, drag the bars or tap an eigenvalue.',
  detailsLabel: 'Vectors',
  data: { schema: z.object({ matrix: squareMatrixSchema }), defaults: DEFAULT_DATA },
  prepare: ({ data }) => analyzeMatrix(data.matrix),
  listControls,
  getReadout,
  panels: [{ fitView, buildMarks, listHandles, moveHandle, handleTap: selectEigenvector }],
};
