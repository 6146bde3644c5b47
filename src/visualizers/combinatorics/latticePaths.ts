import { z } from 'zod';

import { clampValue } from '@/math/scalars';

import type { Control } from '../model/controls';
import type { Handle } from '../model/marks';
import { clearStep, setData, setValues, type State } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { CanvasTap, HandleMove, Visualizer } from '../model/visualizer';
import { buildChoiceControl } from '../parts/controlBuilders';
import {
  MAX_LATTICE_SIZE,
  solveLattice,
  type LatticeData,
  type LatticeProblem,
} from './latticeProblem';
import { getLatticeReadout } from './latticeReadout';
import { buildLatticeMarks } from './latticeScene';

const END_HANDLE_ID = 'end';
/** In lattice units. It leaves room to drag the end one point further. */
const FAR_MARGIN = 1.25;
const TICK_MARGIN_SHARE = 0.17;

const coordinateSchema = z.number().int().min(0).max(MAX_LATTICE_SIZE);
const SIZE_LIMIT = { min: 1, max: MAX_LATTICE_SIZE, isInteger: true };

function fitView({ state }: LatticeProblem): ViewFit {
  'worklet';
  const xMax = state.values.m + FAR_MARGIN;
  const yMax = state.values.n + FAR_MARGIN;
  return { xMin: -TICK_MARGIN_SHARE * xMax, xMax, yMin: -TICK_MARGIN_SHARE * yMax, yMax };
}

function listHandles({ state }: LatticeProblem, view: View): Handle[] {
  'worklet';
  const { m, n } = state.values;
  const handles: Handle[] = [{ id: END_HANDLE_ID, label: 'End of the paths', x: m, y: n }];
  if (view.isDragging) {
    return handles;
  }
  for (let x = 0; x <= m; x += 1) {
    const maxY = state.data.rule === 'belowDiagonal' ? Math.min(x, n) : n;
    for (let y = 0; y <= maxY; y += 1) {
      if (x + y > 0 && x + y < m + n) {
        handles.push({
          id: `point-${x}-${y}`,
          label: `Block or open (${x}, ${y})`,
          x,
          y,
          isTapOnly: true,
        });
      }
    }
  }
  return handles;
}

function moveHandle({ state }: LatticeProblem, move: HandleMove): State<LatticeData> {
  'worklet';
  return setValues(state, {
    m: clampValue(Math.round(move.x), 1, MAX_LATTICE_SIZE),
    n: clampValue(Math.round(move.y), 1, MAX_LATTICE_SIZE),
  });
}

function handleTap(problem: LatticeProblem, tap: CanvasTap, view: View): State<LatticeData> {
  const { state } = problem;
  const handle = listHandles(problem, view).find(({ id }) => id === tap.handleId);
  if (!handle || handle.id === END_HANDLE_ID) {
    return state;
  }
  const { x, y } = handle;
  const otherPoints = state.data.blockedPoints.filter((point) => point.x !== x || point.y !== y);
  const wasBlocked = otherPoints.length < state.data.blockedPoints.length;
  return clearStep(
    setData(state, { blockedPoints: wasBlocked ? otherPoints : [...otherPoints, { x, y }] }),
  );
}

function listControls({ state }: LatticeProblem): Control<LatticeData>[] {
  return [
    buildChoiceControl(state, 'rule', 'Allowed paths', {
      any: 'Any path',
      belowDiagonal: 'Never above y = x',
    }),
    { kind: 'param', key: 'm', color: 'accent' },
    { kind: 'param', key: 'n', color: 'accent' },
    {
      kind: 'actions',
      label: 'Paths and blocks',
      actions: [
        {
          label: 'Next path',
          apply: () => setData(state, { pathRank: solveLattice(state).pathRank + 1 }),
        },
        { label: 'Clear blocks', apply: () => setData(state, { blockedPoints: [] }) },
      ],
    },
  ];
}

export const latticePaths: Visualizer<LatticeData, null> = {
  id: 'lattice-paths',
  hint: 'Tap a point to block it, drag the far corner to resize the grid, or pinch to read a large one.',
  detailsLabel: 'Counts',
  data: {
    schema: z.strictObject({
      blockedPoints: z
        .array(z.strictObject({ x: coordinateSchema, y: coordinateSchema }))
        .max((MAX_LATTICE_SIZE + 1) ** 2),
      rule: z.enum(['any', 'belowDiagonal']),
      pathRank: z.number().int().min(0),
    }),
    defaults: { blockedPoints: [], rule: 'any', pathRank: 50 },
  },
  valueLimits: { m: SIZE_LIMIT, n: SIZE_LIMIT },
  prepare: () => null,
  listControls,
  getReadout: getLatticeReadout,
  panels: [
    {
      fitView,
      refitsLive: true,
      buildMarks: buildLatticeMarks,
      listHandles,
      moveHandle,
      handleTap,
    },
  ],
};
