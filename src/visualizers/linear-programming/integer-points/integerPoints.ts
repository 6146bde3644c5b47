import type { LinearProgram } from '@/math/optimize/linearProgram';
import { MAX_SEARCH_RADIUS } from '@/math/optimize/solveIntegerProgram';

import type { Readout, ReadoutMessage, ReadoutValue } from '../../model/readout';
import type { Visualizer } from '../../model/visualizer';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { listPlaneControls, listPlaneHandles, movePlaneHandle } from '../planeEditing';
import { createProgramSchema } from '../programSchema';
import { STATUS_MESSAGES } from '../statusMessages';
import { buildLatticeMarks, fitLattice } from './latticeScene';
import {
  prepareIntegerPoints,
  type Candidate,
  type IntegerProblem,
  type PreparedIntegerPoints,
} from './prepareIntegerPoints';

const DEFAULT_PROGRAM: LinearProgram = {
  sense: 'max',
  objective: [2, 5],
  constraints: [
    { coefficients: [1, 4], relation: '<=', limit: 18 },
    { coefficients: [3, 2], relation: '<=', limit: 18 },
  ],
  free: [],
};

const EXAMPLES: Example<LinearProgram>[] = [
  { label: 'Crates', data: DEFAULT_PROGRAM },
  {
    label: 'Knapsack',
    data: {
      sense: 'max',
      objective: [8, 5],
      constraints: [{ coefficients: [3, 2], relation: '<=', limit: 13 }],
      free: [],
    },
  },
  {
    label: 'Hiring buses',
    data: {
      sense: 'min',
      objective: [7, 5],
      constraints: [
        { coefficients: [5, 3], relation: '>=', limit: 22 },
        { coefficients: [1, 2], relation: '>=', limit: 7 },
      ],
      free: [],
    },
  },
];

const UNDECIDED_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'Search stopped',
  detail: `The answer may lie more than ${MAX_SEARCH_RADIUS} units along x.`,
};

const NO_LATTICE_POINT_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'Infeasible',
  detail: 'The region holds no lattice point.',
};

function getRoundingMessage(rounded: Candidate, best: Candidate): ReadoutMessage {
  if (!rounded.isFeasible) {
    return { tone: 'info', title: 'Rounding fails', detail: `${rounded.pointText} is outside.` };
  }
  return rounded.value === best.value
    ? { tone: 'success', title: 'Rounding works here' }
    : { tone: 'info', title: 'Rounding misses', detail: `${best.pointText} is better.` };
}

function getMessage({
  status,
  hasRegion,
  optima,
  rounded,
}: PreparedIntegerPoints): ReadoutMessage | undefined {
  if (status === 'undecided') {
    return UNDECIDED_MESSAGE;
  }
  if (status === 'infeasible' && hasRegion) {
    return NO_LATTICE_POINT_MESSAGE;
  }
  if (!rounded) {
    return STATUS_MESSAGES[status];
  }
  if (status === 'many') {
    const detail = `${optima[0].pointText} ties with ${optima[1].pointText}.`;
    return { tone: 'info', title: 'Many optima', detail };
  }
  return getRoundingMessage(rounded, optima[0]);
}

function getCandidateValue({ value, isFeasible }: Candidate): ReadoutValue {
  return isFeasible ? value : 'outside';
}

function getReadout({ state, prepared }: IntegerProblem): Readout {
  const { status, optima, relaxed, rounded, roundings } = prepared;
  const missingText = status === 'undecided' ? 'unknown' : 'none';
  return {
    figures: [
      {
        label: `Integer ${state.data.sense}`,
        value: optima[0]?.value ?? missingText,
        color: 'yellow',
      },
      { label: 'Relaxed', value: relaxed?.value ?? 'none' },
      {
        label: 'Rounded',
        value: rounded ? getCandidateValue(rounded) : '–',
        color: rounded?.isFeasible === false ? 'coral' : 'quiet',
      },
    ],
    message: getMessage(prepared),
    details: [
      { label: 'Best lattice point', value: optima[0]?.pointText ?? missingText },
      { label: 'Relaxed optimum', value: relaxed?.pointText ?? 'none' },
      {
        label: 'Gap in z',
        value: relaxed && optima[0] ? Math.abs(relaxed.value - optima[0].value) : '–',
      },
    ],
    tables: [
      {
        title: 'Every way to round',
        columnLabels: ['Point', 'z'],
        rows: roundings.map((candidate) => [candidate.pointText, getCandidateValue(candidate)]),
      },
    ],
  };
}

export const integerPoints: Visualizer<LinearProgram, PreparedIntegerPoints> = {
  id: 'integer-points',
  hint: 'Drag a line or turn the dial: the relaxed optimum glides, and the best lattice point jumps.',
  detailsLabel: 'Points',
  data: { schema: createProgramSchema(2), defaults: DEFAULT_PROGRAM },
  prepare: prepareIntegerPoints,
  listControls: (problem) => [
    ...listPlaneControls(problem),
    buildExampleControl(problem.state, EXAMPLES),
  ],
  getReadout,
  panels: [
    {
      fitView: fitLattice,
      buildMarks: buildLatticeMarks,
      listHandles: listPlaneHandles,
      moveHandle: movePlaneHandle,
    },
  ],
};
