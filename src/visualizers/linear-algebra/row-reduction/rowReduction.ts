import { z } from 'zod';

import { toNumber } from '@/math/bigQuotient';
import { eliminateBackward, reduceToEchelonForm } from '@/math/linear/elimination';
import { toExactMatrix } from '@/math/linear/exactMatrix';
import { readSolution } from '@/math/linear/linearSystems';

import type { Control, TableControl } from '../../model/controls';
import { setData, type State } from '../../model/state';
import type { Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, listDataExamples } from '../../parts/exampleControl';
import { listEntryCells, listShapeChoices } from '../matrixControls';
import { rectangularMatrixSchema } from '../matrixSchema';
import {
  listUnknownNames,
  type Reduction,
  type ReductionProblem,
  type SystemData,
} from './reductionModel';
import { summarizeReduction } from './reductionReadout';
import { reductionPanel } from './reductionScene';
import { listReductionSteps } from './reductionSteps';

type System = Omit<SystemData, 'form'>;

const DEFAULT_SYSTEM: System = {
  matrix: [
    [2, 1, -1],
    [4, 5, 1],
    [-2, 5, 9],
  ],
  rightSide: [1, 17, 35],
};

const EXAMPLES: Record<string, System> = {
  'Two lines': {
    matrix: [
      [1, -1],
      [2, 1],
    ],
    rightSide: [1, 5],
  },
  'Zero pivot': {
    matrix: [
      [0, 2, 5],
      [1, 3, 1],
      [2, 8, 4],
    ],
    rightSide: [7, 5, 14],
  },
  'Rank 2': {
    matrix: [
      [1, 2, 0, 1],
      [2, 4, 1, 5],
      [3, 6, 1, 6],
    ],
    rightSide: [0, 0, 0],
  },
};

const schema = z
  .object({
    matrix: rectangularMatrixSchema,
    rightSide: z.array(z.number()),
    form: z.enum(['echelon', 'reduced']),
  })
  .refine(
    ({ matrix, rightSide }) => rightSide.length === matrix.length,
    'Give b one entry for each row',
  );

function prepareProblem({ data }: State<SystemData>): Reduction {
  const augmented = data.matrix.map((row, index) => [...row, data.rightSide[index]]);
  const exactAugmented = toExactMatrix(augmented);
  const echelon = reduceToEchelonForm(exactAugmented, data.matrix[0].length);
  const reduced = eliminateBackward(echelon);
  const solution = readSolution(reduced);
  const { readout, conclusion, isReliable } = summarizeReduction(
    augmented,
    echelon,
    solution,
    data.form,
  );
  const elimination =
    data.form === 'echelon' ? echelon : { ...reduced, steps: [...echelon.steps, ...reduced.steps] };
  const steps = listReductionSteps(exactAugmented, elimination, conclusion);
  return {
    steps,
    readout: { ...readout, steps: steps.map(({ sentence }) => sentence) },
    solution: solution.particular?.map(toNumber) ?? null,
    isUnique: isReliable && solution.particular !== null && solution.freeColumns.length === 0,
  };
}

function buildSystemTable(state: State<SystemData>): TableControl<SystemData> {
  const { matrix } = state.data;
  return {
    kind: 'table',
    label: 'System Ax = b',
    columnLabels: [...listUnknownNames(matrix[0].length), 'b'],
    rows: matrix.map((_, row) => ({
      cells: [
        ...listEntryCells<SystemData>(matrix, row),
        { kind: 'number', label: `Row ${row + 1}, right side`, path: ['data', 'rightSide', row] },
      ],
    })),
    actions: [
      { label: 'Set b to 0', apply: () => setData(state, { rightSide: matrix.map(() => 0) }) },
    ],
  };
}

function listControls({ state }: ReductionProblem): Control<SystemData>[] {
  const shapeChoices = listShapeChoices(state.data.matrix, (matrix) =>
    setData(state, { matrix, rightSide: matrix.map((_, row) => state.data.rightSide[row] ?? 0) }),
  );
  return [
    buildChoiceControl(state, 'form', 'Stop at', {
      echelon: 'Echelon form',
      reduced: 'Reduced form',
    }),
    buildSystemTable(state),
    ...shapeChoices,
    buildExampleControl(state, listDataExamples<SystemData>(EXAMPLES)),
  ];
}

export const rowReduction: Visualizer<SystemData, Reduction> = {
  id: 'row-reduction',
  hint: 'Tap a column to see how it is cleared, or play all the steps.',
  detailsLabel: 'Solution',
  data: { schema, defaults: { ...DEFAULT_SYSTEM, form: 'echelon' } },
  prepare: prepareProblem,
  listControls,
  getReadout: ({ prepared }) => prepared.readout,
  panels: [reductionPanel],
};
