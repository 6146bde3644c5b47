import { classifyAccuracy, type BoundedValue } from '@/math/boundedValue';
import { bindFunction } from '@/math/expression/evaluateExpression';
import { formatExpression } from '@/math/expression/formatExpression';
import { differentiateModes, evaluateModes } from '@/math/laplace/modes';
import {
  evaluateForcedMotion,
  findCharacteristicRoots,
  getGain,
  getPeakFrequency,
} from '@/math/ode/secondOrder';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutValue } from '../../model/readout';
import { formatBoundedValue, formatCall } from '../../parts/formatSolution';
import { formatTerms } from '../../parts/formatSum';
import { formatRoundedModes } from '../formatRoundedModes';
import {
  getEquation,
  listModes,
  type OscillatorProblem,
  type OscillatorState,
} from './oscillatorProblem';

const UNRELIABLE_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'No reliable value',
  detail: 'Before this time, y becomes undefined, too large or too fast.',
};

function formatEquation({ state, prepared }: OscillatorProblem): string {
  const { a, b, c, force, omega } = state.values;
  const leftSide = formatTerms([
    { coefficient: a, factor: 'y″' },
    { coefficient: b, factor: 'y′' },
    { coefficient: c, factor: 'y' },
  ]);
  const rightSides = {
    none: '0',
    cosine: formatTerms([{ coefficient: force, factor: formatCall('cos', omega, 't') }]),
    typed: formatExpression(prepared.typedForce),
  };
  return `${leftSide} = ${rightSides[state.data.forcing]}`;
}

function isResonant(state: OscillatorState): boolean {
  return listModes(state).some(({ frequency, power }) => frequency > 0 && power > 0);
}

function classifyMotion(state: OscillatorState): string {
  const [first, second] = findCharacteristicRoots(getEquation(state));
  if (isResonant(state)) {
    return 'Resonance';
  }
  if (first.re > 0) {
    return 'Unstable';
  }
  if (state.values.c === 0) {
    return 'No spring';
  }
  if (first.im > 0) {
    return first.re === 0 ? 'Undamped' : 'Underdamped';
  }
  return first.re === second.re ? 'Critically damped' : 'Overdamped';
}

function evaluateMotion({ state, prepared }: OscillatorProblem): {
  position: BoundedValue;
  velocity: BoundedValue;
} {
  const { t } = state.values;
  if (state.data.forcing === 'typed') {
    return evaluateForcedMotion(getEquation(state), bindFunction(prepared.typedForce, {}, 't'), t);
  }
  const modes = listModes(state);
  return {
    position: evaluateModes(modes, t),
    velocity: evaluateModes(differentiateModes(modes), t),
  };
}

function formatAmplitude(
  state: OscillatorState,
  omega: number,
  isUnbounded: boolean,
): ReadoutValue {
  if (state.values.force === 0) {
    return 0;
  }
  const amplitude = Math.abs(state.values.force) * getGain(getEquation(state), omega);
  return isUnbounded || !Number.isFinite(amplitude) ? 'unbounded' : amplitude;
}

function formatComplementaryFunction(state: OscillatorState): string {
  const [first, second] = findCharacteristicRoots(getEquation(state));
  const exponential = formatCall('exp', first.re, 't');
  if (first.re !== second.re) {
    return `A${exponential} + B${formatCall('exp', second.re, 't')}`;
  }
  const wave = `A${formatCall('cos', first.im, 't')} + B${formatCall('sin', first.im, 't')}`;
  const sum = first.im > 0 ? wave : 'A + Bt';
  return exponential === '' ? sum : `(${sum})${exponential}`;
}

/** A typed force is integrated numerically, so its solution has no formula. */
function listFormulas(state: OscillatorState): ReadoutFigure[] {
  const complementary = {
    label: 'Complementary function',
    value: formatComplementaryFunction(state),
  };
  if (state.data.forcing === 'typed') {
    return [complementary];
  }
  return [
    { label: 'Solution, rounded', value: formatRoundedModes(listModes(state)), color: 'teal' },
    complementary,
  ];
}

function listPeakDetails(state: OscillatorState): ReadoutFigure[] {
  const peakOmega = getPeakFrequency(getEquation(state));
  const isUnbounded = state.values.b === 0 && peakOmega > 0;
  return [
    { label: 'Peak amplitude', value: formatAmplitude(state, peakOmega, isUnbounded) },
    { label: 'Peak at ω', value: peakOmega },
  ];
}

function listSystemDetails(state: OscillatorState): ReadoutFigure[] {
  const { a, b, c } = state.values;
  const [first, second] = findCharacteristicRoots(getEquation(state));
  const details: ReadoutFigure[] = [
    { label: 'Root m₁', value: first, color: 'accent' },
    { label: 'Root m₂', value: second, color: 'accent' },
  ];
  if (c > 0) {
    const criticalDamping = 2 * Math.sqrt(a * c);
    details.push(
      { label: 'Natural frequency √(c/a)', value: Math.sqrt(c / a) },
      { label: 'Critical damping 2√(ac)', value: criticalDamping },
      { label: 'Damping ratio', value: b / criticalDamping },
    );
  }
  return details;
}

export function getReadout(problem: OscillatorProblem): Readout {
  const { state } = problem;
  const { a, b, c, omega } = state.values;
  const { forcing } = state.data;
  const { position, velocity } = evaluateMotion(problem);
  const caseFigure: ReadoutFigure =
    forcing === 'cosine'
      ? {
          label: 'Amplitude',
          value: formatAmplitude(state, omega, isResonant(state)),
          color: 'coral',
        }
      : { label: 'b² − 4ac', value: b * b - 4 * a * c, color: 'accent' };
  return {
    figures: [
      { label: 'y(t)', value: formatBoundedValue(position), color: 'yellow' },
      { label: 'y′(t)', value: formatBoundedValue(velocity) },
      caseFigure,
    ],
    message:
      classifyAccuracy(position) === 'unreliable'
        ? UNRELIABLE_MESSAGE
        : { tone: 'info', title: classifyMotion(state), detail: formatEquation(problem) },
    details: [
      ...listFormulas(state),
      ...listSystemDetails(state),
      ...(forcing === 'cosine' ? listPeakDetails(state) : []),
    ],
  };
}
