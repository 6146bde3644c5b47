import { z } from 'zod';

import { computeCofactors } from '@/math/linear/cofactors';
import { toExactMatrix } from '@/math/linear/exactMatrix';
import { computeIntendedDeterminant } from '@/math/linear/roundedEntries';

import type { Handle, Mark } from '../../model/marks';
import type { State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove, Visualizer } from '../../model/visualizer';
import { getTurnHandle, TURN_HANDLE_ID, turnCamera } from '../../parts/spaceTurntable';
import { listColumnHandles, moveColumn } from '../columnVectors';
import { buildCubeMarks, createCubeCamera } from '../cubeScene';
import { isTwoByTwo, squareMatrixSchema } from '../matrixSchema';
import { buildAreaMarks, buildOrientationLegend, fitArea, getOrientationColor } from './areaScene';
import {
  expandAlongLine,
  listExpansionSentences,
  type DeterminantData,
  type DeterminantProblem,
  type PreparedDeterminant,
} from './cofactorExpansion';
import { buildCofactorMarks, listEntryHandles, selectEntry } from './cofactorScene';
import { listControls, showsCofactors } from './determinantControls';
import { buildDeterminantReadout } from './determinantReadout';

const DEFAULT_DATA: DeterminantData = {
  matrix: [
    [3, -1],
    [1, 2],
  ],
  picture: 'geometry',
  line: { axis: 'row', index: 0 },
};

const schema = z.object({
  matrix: squareMatrixSchema,
  picture: z.enum(['geometry', 'cofactors']),
  line: z.object({ axis: z.enum(['row', 'column']), index: z.int().nonnegative() }),
});

function prepareProblem({ data }: State<DeterminantData>): PreparedDeterminant {
  const matrix = toExactMatrix(data.matrix);
  const value = computeIntendedDeterminant(data.matrix);
  const cofactors = computeCofactors(matrix);
  const expansion = expandAlongLine(matrix, cofactors, data.line);
  const steps = showsCofactors(data) ? listExpansionSentences(expansion) : [];
  return {
    expansion,
    readout: { ...buildDeterminantReadout(data.matrix, value, cofactors), steps },
    isNegative: value.lt(0),
  };
}

function fitView({ state: { data } }: DeterminantProblem): ViewFit | null {
  return isTwoByTwo(data.matrix) && !showsCofactors(data) ? fitArea(data.matrix) : null;
}

function buildMarks(problem: DeterminantProblem, view: View): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  const { matrix } = state.data;
  if (showsCofactors(state.data)) {
    return buildCofactorMarks(problem, view);
  }
  if (isTwoByTwo(matrix)) {
    return buildAreaMarks(matrix, view);
  }
  const color = getOrientationColor(prepared.isNegative);
  return [
    ...buildCubeMarks(matrix, createCubeCamera(state, view), color),
    buildOrientationLegend('unit cube', prepared.isNegative),
  ];
}

function listHandles({ state }: DeterminantProblem, view: View): Handle[] {
  'worklet';
  const { matrix } = state.data;
  if (showsCofactors(state.data)) {
    return listEntryHandles(matrix.length, view);
  }
  return isTwoByTwo(matrix)
    ? listColumnHandles(matrix)
    : [getTurnHandle(createCubeCamera(state, view))];
}

function moveHandle(
  { state }: DeterminantProblem,
  move: HandleMove,
  view: View,
): State<DeterminantData> {
  'worklet';
  return move.handleId === TURN_HANDLE_ID
    ? turnCamera(state, createCubeCamera(state, view), move)
    : moveColumn(state, move, view);
}

export const determinant: Visualizer<DeterminantData, PreparedDeterminant> = {
  id: 'determinant',
  hint: 'Drag a column to change the area. In an expansion, tap any entry to see its minor.',
  detailsLabel: 'Cofactors',
  data: { schema, defaults: DEFAULT_DATA },
  prepare: prepareProblem,
  listControls,
  getReadout: ({ prepared }) => prepared.readout,
  panels: [{ fitView, buildMarks, listHandles, moveHandle, handleTap: selectEntry }],
};
