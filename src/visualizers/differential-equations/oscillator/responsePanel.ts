import { getGain, getPeakFrequency } from '@/math/ode/secondOrder';

import type { Handle, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { fitBounds } from '../../parts/fitting';
import { getReachableY } from '../../parts/graphHandles';
import { addTextMargins, LOWER_RIGHT_FRAME } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { closeToAxis, keepFinite } from '../../parts/shapes';
import { moveAlongPositiveAxis } from '../moveAlongPositiveAxis';
import {
  FIT_INTERVAL_COUNT,
  getCurrentPhase,
  getDuration,
  getEquation,
  sampleMotion,
  type OscillatorPanel,
  type OscillatorProblem,
  type OscillatorState,
} from './oscillatorProblem';

const FREQUENCY_INTERVAL_COUNT = 72;
const LEGEND_CLEARANCE_PX = 34;
const RESTING_INTERVAL_COUNT = 480;
const DRAGGING_INTERVAL_COUNT = 110;
/** A sharper resonance peak is cut off at this multiple of the amplitude at the highest ω. */
const MAX_PEAK_RATIO = 24;

function getAmplitude(state: OscillatorState, omega: number): number {
  'worklet';
  return Math.abs(state.values.force) * getGain(getEquation(state), omega);
}

function fitResonance(state: OscillatorState): ViewFit {
  const { a, c, omega } = state.values;
  const maxOmega = Math.max(2 * Math.sqrt(Math.abs(c) / a), omega) || 1;
  const peak = getAmplitude(state, getPeakFrequency(getEquation(state)));
  const maxAmplitude = Math.min(peak, MAX_PEAK_RATIO * getAmplitude(state, maxOmega));
  return fitBounds([0, maxOmega], [0, maxAmplitude]);
}

function fitView(problem: OscillatorProblem): ViewFit {
  if (problem.state.data.forcing === 'cosine') {
    return addTextMargins(fitResonance(problem.state), LOWER_RIGHT_FRAME);
  }
  const motion = sampleMotion(problem, getDuration(problem.state), FIT_INTERVAL_COUNT);
  return addTextMargins(
    fitBounds([0, ...motion.positions], [0, ...motion.velocities]),
    LOWER_RIGHT_FRAME,
  );
}

function buildResonanceMarks(state: OscillatorState, view: View): Mark[] {
  'worklet';
  const omegas = listSamplePositions(0, Math.max(0, view.xMax), FREQUENCY_INTERVAL_COUNT);
  const amplitudes = omegas.map((omega) => getAmplitude(state, omega));
  const pieces = traceSamples(omegas, amplitudes, view);
  return [
    { kind: 'axes', x: { label: 'ω' }, y: { ticks: 'none' }, hidesGrid: true },
    { kind: 'region', pieces: closeToAxis(pieces), color: 'coral', opacity: 0.14 },
    { kind: 'curve', pieces, color: 'coral' },
    { kind: 'legend', entries: [{ text: 'Amplitude', color: 'coral' }] },
  ];
}

function buildPhaseMarks(problem: OscillatorProblem, view: View): Mark[] {
  'worklet';
  const intervalCount = view.isDragging ? DRAGGING_INTERVAL_COUNT : RESTING_INTERVAL_COUNT;
  const motion = sampleMotion(problem, getDuration(problem.state), intervalCount);
  const pieces = keepFinite(traceSamples(motion.positions, motion.velocities, view));
  const { y, v } = getCurrentPhase(problem, view);
  const axes = [
    [view.xMin, 0, view.xMax, 0],
    [0, view.yMin, 0, view.yMax],
  ];
  return [
    { kind: 'curve', pieces: axes, color: 'outline', width: 1 },
    { kind: 'curve', pieces, color: 'teal', width: 1.5 },
    { kind: 'points', coordinates: keepFinite([[y, v]]).flat(), color: 'yellow' },
    { kind: 'legend', entries: [{ text: 'y′ against y', color: 'teal' }] },
  ];
}

function buildMarks(problem: OscillatorProblem, view: View): Mark[] {
  'worklet';
  return problem.state.data.forcing === 'cosine'
    ? buildResonanceMarks(problem.state, view)
    : buildPhaseMarks(problem, view);
}

function listHandles({ state }: OscillatorProblem, view: View): Handle[] {
  'worklet';
  if (state.data.forcing !== 'cosine') {
    return [];
  }
  const { omega } = state.values;
  const y = getReachableY(
    Math.min(getAmplitude(state, omega), view.yMax - LEGEND_CLEARANCE_PX / view.yScale),
    view,
  );
  return [{ id: 'omega', label: 'Forcing frequency', x: omega, y, color: 'coral' }];
}

/** The resonance curve under a cosine force; otherwise the phase plane. */
export const responsePanel: OscillatorPanel = {
  frame: LOWER_RIGHT_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle: moveAlongPositiveAxis,
};
