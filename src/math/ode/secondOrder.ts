import type { BoundedValue } from '../boundedValue';
import { createComplex, type Complex } from '../complex/complexNumber';
import type { RealFunction } from '../expression/evaluateExpression';
import {
  differentiateModes,
  evaluateModes,
  invertTransform,
  sampleModes,
  type Mode,
} from '../laplace/modes';
import { createZeros } from '../filledArrays';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';

/** The left side of a·y″ + b·y′ + c·y = g(t), with y(0) = y0 and y′(0) = v0. `a` is positive. */
export interface SecondOrderProblem {
  a: number;
  b: number;
  c: number;
  y0: number;
  v0: number;
}

export interface Motion {
  positions: number[];
  velocities: number[];
}

/** Absorbs the rounding in a discriminant such as 0.8² − 4·0.16. */
const REPEATED_ROOT_TOLERANCE = 4 * Number.EPSILON;
/** After this many time constants, the impulse response is below rounding error. */
const MEMORY_TIME_CONSTANTS = 50;

/** Solves a·m² + b·m + c = 0. The upper or the larger root comes first. */
export function findCharacteristicRoots({ a, b, c }: SecondOrderProblem): [Complex, Complex] {
  'worklet';
  const center = -b / (2 * a);
  const discriminant = b * b - 4 * a * c;
  if (Math.abs(discriminant) <= REPEATED_ROOT_TOLERANCE * b * b) {
    return [createComplex(center), createComplex(center)];
  }
  const offset = Math.sqrt(Math.abs(discriminant)) / (2 * a);
  if (discriminant < 0) {
    return [createComplex(center, offset), createComplex(center, -offset)];
  }
  // The product of the roots gives the one nearer to 0 without cancellation.
  const farRoot = center < 0 ? center - offset : center + offset;
  const nearRoot = c / (a * farRoot);
  return [createComplex(Math.max(farRoot, nearRoot)), createComplex(Math.min(farRoot, nearRoot))];
}

/** Solves the equation for g(t) = `force`·cos(`omega`·t), through its Laplace transform. */
export function solveWithCosine(problem: SecondOrderProblem, force: number, omega: number): Mode[] {
  'worklet';
  const { a, b, y0, v0 } = problem;
  const roots = findCharacteristicRoots(problem);
  const constant = v0 + (b * y0) / a;
  if (force === 0) {
    return invertTransform([y0, constant], roots);
  }
  const numerator = [y0, constant, y0 * omega ** 2 + force / a, constant * omega ** 2];
  return invertTransform(numerator, [...roots, createComplex(0, omega), createComplex(0, -omega)]);
}

/** Returns the amplitude of the particular solution for a unit force; Infinity at resonance. */
export function getGain({ a, b, c }: SecondOrderProblem, omega: number): number {
  'worklet';
  return 1 / Math.hypot(c - a * omega ** 2, b * omega);
}

/** Returns the ω ≥ 0 with the largest gain. */
export function getPeakFrequency({ a, b, c }: SecondOrderProblem): number {
  'worklet';
  return Math.sqrt(Math.max(0, c / a - b ** 2 / (2 * a ** 2)));
}

/** Advances exactly through steps of `timeStep`, holding one entry of `forces` during each. */
export function simulateMotion(
  problem: SecondOrderProblem,
  forces: number[],
  timeStep: number,
): Motion {
  'worklet';
  const { a, c } = problem;
  // The step response and its derivatives give every entry of the transition matrix.
  const stepModes = invertTransform(
    [1 / a],
    [...findCharacteristicRoots(problem), createComplex(0)],
  );
  const impulseModes = differentiateModes(stepModes);
  const [step, impulse, impulseSlope] = [
    stepModes,
    impulseModes,
    differentiateModes(impulseModes),
  ].map((modes) => sampleModes(modes, [timeStep])[0]);
  const positions = [problem.y0].concat(createZeros(forces.length));
  const velocities = [problem.v0].concat(createZeros(forces.length));
  for (let index = 0; index < forces.length; index += 1) {
    const y = positions[index];
    const v = velocities[index];
    const netForce = forces[index] - c * y;
    positions[index + 1] = y + a * impulse * v + step * netForce;
    velocities[index + 1] = a * impulseSlope * v + impulse * netForce;
  }
  return { positions, velocities };
}

function addConvolution(
  freeModes: Mode[],
  kernel: Mode[],
  g: RealFunction,
  t: number,
): BoundedValue {
  const integrand: RealFunction = (lag) => sampleModes(kernel, [lag])[0] * g(t - lag);
  // The short lags are integrated apart, so that a fast mode cannot fall between the nodes.
  const fastestDecay = Math.max(0, ...kernel.map(({ rate }) => -rate));
  const shortLag = Math.min(t, MEMORY_TIME_CONSTANTS / fastestDecay);
  const recent = integrateAdaptively(integrand, 0, shortLag);
  const earlier = integrateAdaptively(integrand, shortLag, t);
  const free = evaluateModes(freeModes, t);
  return {
    value: free.value + recent.value + earlier.value,
    error: free.error + recent.error + earlier.error,
  };
}

/** Finds y(t) and y′(t) for any forcing `g`, by convolving it with the impulse response. */
export function evaluateForcedMotion(
  problem: SecondOrderProblem,
  g: RealFunction,
  t: number,
): { position: BoundedValue; velocity: BoundedValue } {
  const freeModes = solveWithCosine(problem, 0, 0);
  const kernel = invertTransform([1 / problem.a], findCharacteristicRoots(problem));
  return {
    position: addConvolution(freeModes, kernel, g, t),
    velocity: addConvolution(differentiateModes(freeModes), differentiateModes(kernel), g, t),
  };
}
