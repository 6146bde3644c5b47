import { clampValue, roundToStep } from '@/math/scalars';
import {
  computePValue,
  createStatisticDensity,
  findAcceptanceRegion,
} from '@/math/statistics/meanTest';

import type { Handle } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { getReachableX } from '../../parts/graphHandles';
import { snapValue } from '../../parts/snapping';
import { SAMPLE_HANDLE_Y } from './testLayout';
import {
  createTest,
  getStandardError,
  MAX_ALPHA,
  standardizeMean,
  type TestProblem,
  type TestState,
} from './testProblem';

const ALPHA_STEP = 0.001;

export function listTestHandles({ state }: TestProblem, view: View): Handle[] {
  'worklet';
  const test = createTest(state);
  const { start, end } = findAcceptanceRegion(test);
  const criticalX = getReachableX(state.data.alternative === 'less' ? start : end, view);
  const sampleX = getReachableX(standardizeMean(state, state.values.sampleMean), view);
  const shift = standardizeMean(state, state.values.trueMean);
  const trueX = getReachableX(shift, view);
  const trueY = createStatisticDensity(test, shift)(trueX);
  return [
    { id: 'sampleMean', label: 'Sample mean', x: sampleX, y: SAMPLE_HANDLE_Y, color: 'yellow' },
    { id: 'alpha', label: 'Critical value', x: criticalX, y: 0, color: 'coral' },
    { id: 'trueMean', label: 'True mean', x: trueX, y: trueY, color: 'teal' },
  ];
}

export function moveTestHandle({ state }: TestProblem, move: HandleMove, view: View): TestState {
  'worklet';
  if (move.handleId === 'alpha') {
    const alpha = roundToStep(computePValue(createTest(state), move.x), ALPHA_STEP);
    return setValues(state, { alpha: clampValue(alpha, ALPHA_STEP, MAX_ALPHA) });
  }
  const standardError = getStandardError(state);
  const mean = state.values.nullMean + move.x * standardError;
  return setValues(state, { [move.handleId]: snapValue(mean, view.xScale / standardError) });
}
