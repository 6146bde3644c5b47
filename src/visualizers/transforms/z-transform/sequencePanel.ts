import { clampValue, listIndices } from '@/math/scalars';
import { evaluateSample, isCausal, type Sequence } from '@/math/transforms/inverseZTransform';

import type {
  TransformPanel,
  TransformProblem,
  TransformState,
} from '../../differential-equations/laplace/transformProblem';
import type { Coordinates, Handle, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitInterval } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { addTextMargins } from '../../parts/panelLayout';
import { clampHeights } from '../../parts/smoothGraph';
import { addVerticalMargins } from '../../parts/verticalMargins';
import { getSequence, MAX_INDEX, PLANE_FRAME } from './sequenceProblem';

const FRAME = { ...PLANE_FRAME, top: PLANE_FRAME.height, height: 1 - PLANE_FRAME.height };
const MIN_SIDE_LENGTH = 4;
const MAX_SIDE_LENGTH = 12;
/** A growing side is shown until it has grown by this factor, so its first samples stay visible. */
const MAX_GROWTH = 20;
const SIDE_MARGIN = 1.5;
const VERTICAL_MARGIN_SHARE = 0.12;
const MAX_STEM_COUNT = 80;

/** `growthRatio` is the factor by which the side grows from one sample to the next. */
function getSideLength(growthRatio: number): number {
  const length = growthRatio > 1 ? Math.log(MAX_GROWTH) / Math.log(growthRatio) : Infinity;
  return clampValue(Math.round(length), MIN_SIDE_LENGTH, MAX_SIDE_LENGTH);
}

function chooseIndexRange(sequence: Sequence, n: number): [number, number] {
  if (Math.abs(n) > 2 * MAX_SIDE_LENGTH) {
    return [n - MAX_SIDE_LENGTH, n + MAX_SIDE_LENGTH];
  }
  const leftLength = isCausal(sequence) ? MIN_SIDE_LENGTH : getSideLength(1 / sequence.outerRadius);
  return [Math.min(n, -leftLength), Math.max(n, getSideLength(sequence.innerRadius))];
}

function fitView({ state }: TransformProblem): ViewFit {
  const sequence = getSequence(state);
  const [first, last] = chooseIndexRange(sequence, state.values.n);
  const samples = listIndices(last - first + 1).map(
    (offset) => evaluateSample(sequence, first + offset).value,
  );
  const [yMin, yMax] = fitInterval([0, ...samples]);
  const bounds = { xMin: first - SIDE_MARGIN, xMax: last + SIDE_MARGIN, yMin, yMax };
  return addTextMargins(addVerticalMargins(bounds, VERTICAL_MARGIN_SHARE), FRAME);
}

function buildMarks({ state }: TransformProblem, view: View): Mark[] {
  'worklet';
  const sequence = getSequence(state);
  const first = Math.ceil(Math.max(view.xMin, (view.xMin + view.xMax - MAX_STEM_COUNT) / 2));
  const stemCount = Math.min(Math.floor(view.xMax) - first + 1, MAX_STEM_COUNT);
  const stems: Coordinates[] = [];
  const tips: Coordinates = [];
  for (let offset = 0; offset < stemCount; offset += 1) {
    const n = first + offset;
    const { value, error } = evaluateSample(sequence, n);
    const isDrawable = error * view.yScale < 1 || error < Math.abs(value);
    if (Number.isFinite(value) && isDrawable) {
      const stem = clampHeights([n, 0, n, value], view);
      stems.push(stem);
      tips.push(n, stem[3]);
    }
  }
  return [
    { kind: 'axes', x: { label: 'n', ticks: 'integer' }, hidesGrid: true },
    { kind: 'curve', pieces: stems, color: 'coral', width: 2 },
    { kind: 'points', coordinates: tips, color: 'coral', radius: 3 },
    { kind: 'legend', entries: [{ text: 'x[n]', color: 'coral' }] },
  ];
}

function listHandles({ state }: TransformProblem, view: View): Handle[] {
  'worklet';
  const { n } = state.values;
  const y = getReachableY(evaluateSample(getSequence(state), n).value, view);
  return [{ id: 'n', label: 'Sample', x: n, y, color: 'coral' }];
}

function moveHandle({ state }: TransformProblem, move: HandleMove): TransformState {
  'worklet';
  return setValues(state, { n: clampValue(Math.round(move.x), -MAX_INDEX, MAX_INDEX) });
}

export const sequencePanel: TransformPanel = {
  frame: FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
