import { z } from 'zod';

import type { Control } from '../../model/controls';
import type { Handle, Mark } from '../../model/marks';
import type { State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove, Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, listDataExamples } from '../../parts/exampleControl';
import { IMAGE_COLOR } from '../inputVector';
import { buildMatrixTable, listEntrySliders, listShapeChoices, setMatrix } from '../matrixControls';
import { isTwoByTwo, MAX_RECTANGULAR_SIZE, rectangularMatrixSchema } from '../matrixSchema';
import { buildEllipseMarks, fitEllipse, getImageHandle, moveImage } from './ellipseScene';
import { buildLowRankMarks } from './lowRankScene';
import { SELECTOR_WIDTH_SHARE, selectorPanel } from './selectorPanel';
import { LAST_STAGE } from './stageGeometry';
import { analyzeSingularValues } from './svdAnalysis';
import { showsStages, type SvdAnalysis, type SvdData, type SvdProblem } from './svdModel';
import { getReadout } from './svdReadout';

const DEFAULT_DATA: SvdData = {
  matrix: [
    [1.5, 1.5],
    [0, 1.5],
  ],
  picture: 'stages',
};

const EXAMPLES: Record<string, Partial<SvdData>> = {
  Symmetric: {
    matrix: [
      [2, 1],
      [1, 2],
    ],
  },
  Shear: {
    matrix: [
      [1, 1.5],
      [0, 1],
    ],
  },
  'Wide, 2×3': {
    matrix: [
      [3, 2, 2],
      [2, 3, -2],
    ],
  },
};

const MAIN_FRAME = {
  left: SELECTOR_WIDTH_SHARE,
  top: 0,
  width: 1 - SELECTOR_WIDTH_SHARE,
  height: 1,
};

const schema = z.object({
  matrix: rectangularMatrixSchema,
  picture: z.enum(['stages', 'lowRank']),
});

function listPictureSliders({ state, prepared }: SvdProblem): Control<SvdData>[] {
  if (showsStages(state.data)) {
    return [
      { kind: 'param', key: 'stage', color: 'accent' },
      { kind: 'param', key: 'angle', color: IMAGE_COLOR, isAngle: true },
    ];
  }
  return [{ kind: 'param', key: 'termCount', color: 'accent', max: prepared.values.length }];
}

function listControls(problem: SvdProblem): Control<SvdData>[] {
  const { state } = problem;
  const { matrix } = state.data;
  const pictureChoice = buildChoiceControl(state, 'picture', 'Picture', {
    stages: 'Three stages',
    lowRank: 'Low rank',
  });
  return [
    ...listPictureSliders(problem),
    buildMatrixTable(matrix),
    ...listShapeChoices(matrix, (resized) => setMatrix(state, resized)),
    ...(isTwoByTwo(matrix) ? [pictureChoice] : []),
    ...listEntrySliders(matrix, ['accent', 'accent']),
    buildExampleControl(state, listDataExamples(EXAMPLES)),
  ];
}

function fitView({ state, prepared }: SvdProblem): ViewFit | null {
  return showsStages(state.data) ? fitEllipse(prepared.values[0]) : null;
}

function buildMarks(problem: SvdProblem, view: View): Mark[] {
  'worklet';
  const { state } = problem;
  return showsStages(state.data)
    ? buildEllipseMarks(state, view)
    : buildLowRankMarks(problem, view);
}

function listHandles({ state }: SvdProblem): Handle[] {
  'worklet';
  return showsStages(state.data) ? [getImageHandle(state)] : [];
}

function moveHandle({ state }: SvdProblem, move: HandleMove, view: View): State<SvdData> {
  'worklet';
  return moveImage(state, move, view);
}

export const svd: Visualizer<SvdData, SvdAnalysis> = {
  id: 'svd',
  hint: 'Tap a stage or a singular value on the left, and drag Ax round the ellipse.',
  detailsLabel: 'Factors',
  data: { schema, defaults: DEFAULT_DATA },
  valueLimits: {
    stage: { min: 0, max: LAST_STAGE },
    termCount: { min: 1, max: MAX_RECTANGULAR_SIZE, isInteger: true },
  },
  prepare: ({ data }) => analyzeSingularValues(data.matrix),
  listControls,
  getReadout,
  panels: [selectorPanel, { frame: MAIN_FRAME, fitView, buildMarks, listHandles, moveHandle }],
};
