import { getModulus } from '@/math/complex/complexNumber';
import { createZeros } from '@/math/filledArrays';

import type { Handle, LegendMark, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { fitBounds } from '../../parts/fitting';
import { getReachableY, moveAlongXAxis } from '../../parts/graphHandles';
import { addTextMargins } from '../../parts/panelLayout';
import { listSamplePositions, traceSamples } from '../../parts/polylines';
import { closeToAxis } from '../../parts/shapes';
import {
  bindSpectrum,
  chooseAxisRadius,
  type SignalPanel,
  type SignalProblem,
} from './signalProblem';
import { TIME_FRAME } from './timePanel';

interface SpectrumSamples {
  moduli: number[];
  realParts: number[];
  imaginaryParts: number[];
}

const FRAME = { ...TIME_FRAME, top: TIME_FRAME.height, height: 1 - TIME_FRAME.height };
const STANDARD_RADIUS = 10;
const INTERVAL_COUNTS = { resting: 300, dragging: 150 };
/** With a larger phase change between samples, in radians, the two parts would alias. */
const MAX_PHASE_STEP = 1.2;
const MIN_VISIBLE_PX = 0.5;

function sampleSpectrum(problem: SignalProblem, frequencies: number[]): SpectrumSamples {
  'worklet';
  const spectrum = bindSpectrum(problem);
  const moduli = createZeros(frequencies.length);
  const realParts = moduli.concat();
  const imaginaryParts = moduli.concat();
  for (let index = 0; index < frequencies.length; index += 1) {
    const { re, im } = spectrum(frequencies[index]);
    moduli[index] = Math.sqrt(re * re + im * im);
    realParts[index] = re;
    imaginaryParts[index] = im;
  }
  return { moduli, realParts, imaginaryParts };
}

function fitView(problem: SignalProblem): ViewFit {
  const { scale, carrier, omega } = problem.state.values;
  const contentRadius = Math.abs(carrier) + scale * problem.prepared.bandwidth;
  const radius = Math.max(chooseAxisRadius(contentRadius, STANDARD_RADIUS), Math.abs(omega));
  const frequencies = [carrier, ...listSamplePositions(-radius, radius, INTERVAL_COUNTS.dragging)];
  const { moduli, realParts, imaginaryParts } = sampleSpectrum(problem, frequencies);
  const heights = [0, ...moduli, ...realParts, ...imaginaryParts];
  return addTextMargins(fitBounds([-radius, radius], heights), FRAME);
}

function buildMarks(problem: SignalProblem, view: View): Mark[] {
  'worklet';
  const intervalCount = view.isDragging ? INTERVAL_COUNTS.dragging : INTERVAL_COUNTS.resting;
  const frequencies = listSamplePositions(view.xMin, view.xMax, intervalCount);
  const { moduli, realParts, imaginaryParts } = sampleSpectrum(problem, frequencies);
  const modulusPieces = traceSamples(frequencies, moduli, view);
  const marks: Mark[] = [{ kind: 'axes', x: { label: 'ω' }, hidesGrid: true }];
  const entries: LegendMark['entries'] = [{ text: '|X(ω)|', color: 'yellow' }];
  const { scale, delay } = problem.state.values;
  const { extent } = problem.prepared;
  const centerTime = delay + (extent[0] + extent[1]) / (2 * scale);
  const isPhaseResolved = Math.abs(centerTime) * (frequencies[1] - frequencies[0]) < MAX_PHASE_STEP;
  const parts = [
    { text: 'real part', color: 'blue', values: realParts },
    { text: 'imaginary part', color: 'coral', values: imaginaryParts },
  ] as const;
  const minHeight = MIN_VISIBLE_PX / view.yScale;
  for (const { text, color, values } of parts) {
    // A part that lies along the axis or under the modulus needs no curve or legend entry.
    const isVisible = values.some(
      (value, index) => Math.abs(value) > minHeight && moduli[index] - value > minHeight,
    );
    if (isPhaseResolved && isVisible) {
      marks.push({
        kind: 'curve',
        pieces: traceSamples(frequencies, values, view),
        color,
        width: 1.5,
      });
      entries.push({ text, color });
    }
  }
  return [
    { kind: 'region', pieces: closeToAxis(modulusPieces), color: 'yellow', opacity: 0.1 },
    ...marks,
    { kind: 'curve', pieces: modulusPieces, color: 'yellow', width: 2.5 },
    { kind: 'legend', entries },
  ];
}

function listHandles(problem: SignalProblem, view: View): Handle[] {
  'worklet';
  const { omega } = problem.state.values;
  const y = getReachableY(getModulus(bindSpectrum(problem)(omega)), view);
  return [{ id: 'omega', label: 'Frequency', x: omega, y, color: 'yellow' }];
}

export const frequencyPanel: SignalPanel = {
  frame: FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle: moveAlongXAxis,
};
