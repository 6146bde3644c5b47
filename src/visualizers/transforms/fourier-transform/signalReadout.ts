import { classifyAccuracy, type BoundedValue } from '@/math/boundedValue';
import { getArgument, getModulus } from '@/math/complex/complexNumber';
import {
  computeFourierIntegral,
  integratePiecewise,
  type BoundedComplex,
} from '@/math/transforms/piecewise';
import {
  applyOperations,
  computePairEnergy,
  type Spectrum,
} from '@/math/transforms/transformPairs';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutValue } from '../../model/readout';
import { formatBoundedValue } from '../../parts/formatSolution';
import { bindSpectrum, getOperations, type SignalProblem, type SignalState } from './signalProblem';
import { STANDARD_SIGNALS } from './standardSignals';

/** The rounding error of a closed form, in units of the machine epsilon. */
const FORMULA_ERROR_ULPS = 16;

const UNRELIABLE_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'No reliable value',
  detail: 'The signal spans too many cycles at this ω.',
};

function evaluateTransform(problem: SignalProblem, frequency: number): BoundedComplex {
  const operations = getOperations(problem.state);
  const gain = Math.abs(operations.amplitude) / operations.scale;
  const maxPhase =
    (Math.abs(frequency) + Math.abs(operations.carrier)) * Math.abs(operations.delay);
  const roundingError = (FORMULA_ERROR_ULPS + maxPhase) * Number.EPSILON;
  if (problem.state.data.shape !== 'custom') {
    return { ...bindSpectrum(problem)(frequency), error: gain * roundingError };
  }
  let maxError = roundingError;
  const integrateSpectrum: Spectrum = (baseFrequency) => {
    const integral = computeFourierIntegral(problem.prepared.pieces, baseFrequency);
    maxError = Math.max(maxError, integral.error);
    return integral;
  };
  const value = applyOperations(integrateSpectrum, operations)(frequency);
  return { ...value, error: gain * maxError };
}

function computeEnergy({ state, prepared }: SignalProblem): BoundedValue {
  const operations = getOperations(state);
  if (state.data.shape !== 'custom') {
    return { value: computePairEnergy(state.data.shape, operations), error: 0 };
  }
  const { amplitude, scale, delay, carrier } = operations;
  return integratePiecewise(
    prepared.pieces,
    (y, time) => (amplitude * y * Math.cos(carrier * (delay + time / scale))) ** 2 / scale,
    (2 * carrier) / scale,
  );
}

function formatPhase(value: BoundedComplex): ReadoutValue {
  const modulus = getModulus(value);
  if (modulus <= value.error) {
    return '–';
  }
  // Rounding error in the imaginary part must not turn π into −π.
  const im = Math.abs(value.im) <= value.error ? 0 : value.im;
  return formatBoundedValue({
    value: getArgument({ re: value.re, im }),
    error: value.error / modulus,
  });
}

function getRuleMessage({ values: { carrier, delay } }: SignalState): ReadoutMessage {
  if (carrier !== 0) {
    return { tone: 'info', title: 'Modulated', detail: 'Half-height copies sit at ±ω₀.' };
  }
  return delay === 0
    ? { tone: 'info', title: 'Narrow in time', detail: 'means wide in frequency.' }
    : { tone: 'info', title: 'Delayed', detail: 'The phase changes by −ωt₀.' };
}

function listPairDetails({ data: { shape } }: SignalState): ReadoutFigure[] {
  if (shape === 'custom') {
    return [];
  }
  return [
    { label: 'g(t)', value: STANDARD_SIGNALS[shape].signalText },
    { label: 'G(ω)', value: STANDARD_SIGNALS[shape].transformText },
  ];
}

export function getReadout(problem: SignalProblem): Readout {
  const { state } = problem;
  const value = evaluateTransform(problem, state.values.omega);
  const { error } = value;
  const modulus = { value: getModulus(value), error };
  const area = evaluateTransform(problem, 0);
  return {
    figures: [
      { label: '|X(ω)|', value: formatBoundedValue(modulus), color: 'yellow' },
      { label: 'Phase, rad', value: formatPhase(value) },
      {
        label: 'Area X(0)',
        value: formatBoundedValue({ value: area.re, error: area.error }),
        color: 'accent',
      },
    ],
    message:
      classifyAccuracy(modulus) === 'unreliable' ? UNRELIABLE_MESSAGE : getRuleMessage(state),
    details: [
      ...listPairDetails(state),
      {
        label: state.values.carrier === 0 ? 'X(ω)' : 'Before the carrier',
        value: '(A/b) exp(−iωt₀) G(ω/b)',
      },
      { label: 'Re X(ω)', value: formatBoundedValue({ value: value.re, error }), color: 'blue' },
      { label: 'Im X(ω)', value: formatBoundedValue({ value: value.im, error }), color: 'coral' },
      { label: 'Energy ∫x² dt', value: formatBoundedValue(computeEnergy(problem)) },
    ],
  };
}
