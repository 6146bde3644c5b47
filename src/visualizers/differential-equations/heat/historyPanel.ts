import { formatCompact } from '@/math/formatNumber';
import { sampleHistory } from '@/math/pde/heatSeries';

import type { Handle, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { fitBounds } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { addTextMargins, LOWER_LEFT_FRAME } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { moveAlongPositiveAxis } from '../moveAlongPositiveAxis';
import {
  getDuration,
  getProbeX,
  getRod,
  listModes,
  type HeatPanel,
  type HeatProblem,
} from './heatProblem';

const INTERVAL_COUNT = 32;

/** The samples crowd towards t = 0, where the high modes change fastest. */
function listTimes(endTime: number): number[] {
  'worklet';
  return listSamplePositions(0, 1, INTERVAL_COUNT).map((fraction) => endTime * fraction * fraction);
}

function sampleProbe(problem: HeatProblem, times: number[]): number[] {
  'worklet';
  return sampleHistory(getRod(problem.state), listModes(problem), getProbeX(problem.state), times);
}

function fitView(problem: HeatProblem): ViewFit {
  'worklet';
  const endTime = Math.max(getDuration(problem), problem.state.values.t);
  const temperatures = sampleProbe(problem, listTimes(endTime));
  return addTextMargins(fitBounds([0, endTime], temperatures.concat(0)), LOWER_LEFT_FRAME);
}

function buildMarks(problem: HeatProblem, view: View): Mark[] {
  'worklet';
  const times = listTimes(Math.max(0, view.xMax));
  const text = `u at x = ${formatCompact(getProbeX(problem.state))}`;
  return [
    { kind: 'axes', x: { label: 't' }, y: { ticks: 'none' }, hidesGrid: true },
    {
      kind: 'curve',
      pieces: traceSamples(times, sampleProbe(problem, times), view),
      color: 'blue',
    },
    { kind: 'legend', entries: [{ text, color: 'blue' }] },
  ];
}

function listHandles(problem: HeatProblem, view: View): Handle[] {
  'worklet';
  const { t } = problem.state.values;
  const y = getReachableY(sampleProbe(problem, [t])[0], view);
  return [{ id: 't', label: 'Time', x: t, y, color: 'yellow' }];
}

/** The thermometer's reading against time. */
export const historyPanel: HeatPanel = {
  frame: LOWER_LEFT_FRAME,
  fitView,
  refitsLive: true,
  buildMarks,
  listHandles,
  moveHandle: moveAlongPositiveAxis,
};
