import type { Control } from '../model/controls';
import { clearStep, setValues, type NoData, type State } from '../model/state';
import type { View } from '../model/view';
import type { CanvasTap, Visualizer } from '../model/visualizer';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import type { RecursionProblem } from './recursionProblem';
import { getRecursionReadout } from './recursionReadout';
import { buildRecursionMarks, getLevelAt, listLevelHandles } from './recursionScene';

const EXAMPLES: Example<NoData>[] = [
  { label: 'Binary search', values: { a: 1, b: 2, d: 0, k: 0 } },
  { label: 'Merge sort', values: { a: 2, b: 2, d: 1, k: 0 } },
  { label: 'Strassen', values: { a: 7, b: 2, d: 2, k: 0 } },
];

function listControls({ state }: RecursionProblem): Control<NoData>[] {
  return [
    { kind: 'param', key: 'a', color: 'teal' },
    { kind: 'param', key: 'b', color: 'teal' },
    { kind: 'param', key: 'd', color: 'accent' },
    { kind: 'param', key: 'k', color: 'accent' },
    { kind: 'param', key: 'depth', color: 'blue' },
    buildExampleControl(state, EXAMPLES),
  ];
}

/** A tap anywhere in a row shows that level's step, and a second tap returns to the result. */
function handleTap({ state }: RecursionProblem, tap: CanvasTap, view: View): State {
  const level = getLevelAt(tap.y, state.values.depth, view);
  return level < 0 || level === state.values.step
    ? clearStep(state)
    : setValues(state, { step: level });
}

export const recursionTree: Visualizer<NoData, null> = {
  id: 'recursion-tree',
  hint: 'Tap a level to see where its work comes from.',
  detailsLabel: 'Levels',
  valueLimits: {
    a: { min: 1, max: 100, isInteger: true },
    b: { min: 1.1, max: 100 },
    d: { min: 0, max: 6 },
    k: { min: 0, max: 4, isInteger: true },
    depth: { min: 1, max: 10, isInteger: true },
  },
  prepare: () => null,
  listControls,
  getReadout: getRecursionReadout,
  panels: [{ buildMarks: buildRecursionMarks, listHandles: listLevelHandles, handleTap }],
};
