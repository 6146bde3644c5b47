import { getTimeSpan, sampleModes } from '@/math/laplace/modes';
import { clampValue } from '@/math/scalars';

import type { Handle, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { fitBounds } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { addTextMargins } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { getSeriesColor } from '../../parts/seriesColors';
import { moveAlongPositiveAxis } from '../moveAlongPositiveAxis';
import { listModes, type TransformPanel, type TransformProblem } from './transformProblem';

const FRAME = { left: 0, top: 0.54, width: 1, height: 0.46 };
const FIT_INTERVAL_COUNT = 240;
const DRAGGING_INTERVAL_COUNT = 120;
const RESTING_INTERVAL_COUNT = 540;
const MIN_DURATION = 1e-6;
const MAX_DURATION = 1e6;

function fitView({ state }: TransformProblem): ViewFit {
  const modes = listModes(state.data);
  const duration = clampValue(
    Math.max(getTimeSpan(modes), state.values.t),
    MIN_DURATION,
    MAX_DURATION,
  );
  const values = sampleModes(modes, listSamplePositions(0, duration, FIT_INTERVAL_COUNT));
  return addTextMargins(fitBounds([0, duration], [0, ...values]), FRAME);
}

function buildMarks({ state }: TransformProblem, view: View): Mark[] {
  'worklet';
  const modes = listModes(state.data);
  const intervalCount = view.isDragging ? DRAGGING_INTERVAL_COUNT : RESTING_INTERVAL_COUNT;
  const times = listSamplePositions(Math.max(0, view.xMin), Math.max(0, view.xMax), intervalCount);
  const contributions = state.data.poles.flatMap(({ re, im }, index): Mark[] => {
    const ownModes = modes.filter(({ rate, frequency }) => rate === re && frequency === (im ?? 0));
    if (ownModes.length === 0 || ownModes.length === modes.length) {
      return [];
    }
    const pieces = traceSamples(times, sampleModes(ownModes, times), view);
    return [{ kind: 'curve', pieces, color: getSeriesColor(index), width: 1.5, opacity: 0.8 }];
  });
  const pieces = traceSamples(times, sampleModes(modes, times), view);
  const text = contributions.length > 0 ? 'f(t) = sum of the terms' : 'f(t)';
  return [
    { kind: 'axes', x: { label: 't', minTick: 0 }, hidesGrid: true },
    ...contributions,
    { kind: 'curve', pieces, color: 'yellow', width: 3 },
    { kind: 'legend', entries: [{ text, color: 'yellow' }] },
  ];
}

function listHandles({ state }: TransformProblem, view: View): Handle[] {
  'worklet';
  const { t } = state.values;
  const y = getReachableY(sampleModes(listModes(state.data), [t])[0], view);
  return [{ id: 't', label: 'Time', x: t, y, color: 'yellow' }];
}

export const signalPanel: TransformPanel = {
  frame: FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle: moveAlongPositiveAxis,
};
