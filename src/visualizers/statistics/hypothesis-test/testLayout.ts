import { clampValue } from '@/math/scalars';
import { findAcceptanceRegion } from '@/math/statistics/meanTest';

import type { ViewFit } from '../../model/view';
import { createTest, standardizeMean, type TestProblem } from './testProblem';

// Both densities peak below 0.4. They share one panel so that they pan and zoom together.
export const NULL_BASELINE_Y = 0.58;
export const SAMPLE_HANDLE_Y = NULL_BASELINE_Y + 0.3;
export const CRITICAL_LINE_TOP_Y = NULL_BASELINE_Y + 0.2;

const MIN_Y = -0.14;
const MAX_Y = 1.14;
const CURVE_RADIUS = 3.5;
/** Leaves room for the label beside a critical value or the sample's statistic. */
const MARKER_RADIUS = 3.2;
/** Beyond this statistic the curves would be too narrow to read, so a handle stays at the frame. */
const MAX_FITTED_STATISTIC = 16;

export function fitTestView({ state }: TestProblem): ViewFit {
  const { start, end } = findAcceptanceRegion(createTest(state));
  const centers = [0, standardizeMean(state, state.values.trueMean)];
  const markers = [start, end, standardizeMean(state, state.values.sampleMean)].filter(
    Number.isFinite,
  );
  const xs = [
    ...centers.flatMap((x) => [x - CURVE_RADIUS, x + CURVE_RADIUS]),
    ...markers.flatMap((x) => [x - MARKER_RADIUS, x + MARKER_RADIUS]),
  ].map((x) => clampValue(x, -MAX_FITTED_STATISTIC, MAX_FITTED_STATISTIC));
  return { xMin: Math.min(...xs), xMax: Math.max(...xs), yMin: MIN_Y, yMax: MAX_Y };
}
