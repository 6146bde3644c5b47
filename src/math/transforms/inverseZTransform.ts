import type { BoundedValue } from '../boundedValue';
import {
  addComplex,
  conjugateComplex,
  createComplex,
  divideComplex,
  getArgument,
  getModulus,
  multiplyComplex,
  raiseToIntegerPower,
  scaleComplex,
  subtractComplex,
  type Complex,
} from '../complex/complexNumber';
import { expandPartialFractions, type PartialFraction } from '../laplace/partialFractions';
import { sumValues } from '../scalars';
import type { BoundedComplex } from './piecewise';

/** The term value·δ[n − index]. */
export interface Impulse {
  index: number;
  value: number;
}

/** Each fraction A/(z − p)ᵏ is a term of X(z)/z, with p ≠ 0. */
export interface Sequence {
  impulses: Impulse[];
  rightSided: PartialFraction[];
  leftSided: PartialFraction[];
  /** The region of convergence is innerRadius < |z| < outerRadius. */
  innerRadius: number;
  outerRadius: number;
}

const RADIUS_TOLERANCE = 1e-12;
/** The rounding error of one term, in units of the machine epsilon. */
const TERM_ERROR_ULPS = 16;

/** True if `radius` is below `limit` by more than rounding error. */
export function isRadiusBelow(radius: number, limit: number): boolean {
  'worklet';
  return radius < limit * (1 - RADIUS_TOLERANCE);
}

/** Lists the positive powers of z in numerator(z)/Π(z − pole), by long division. */
function listAdvancedImpulses(numerator: number[], poles: Complex[]): Impulse[] {
  'worklet';
  const excessDegree = Math.max(0, numerator.length - 1 - poles.length);
  const quotient = numerator.slice(0, excessDegree).map((value) => createComplex(value));
  for (const pole of poles) {
    for (let index = 1; index < excessDegree; index += 1) {
      quotient[index] = addComplex(quotient[index], multiplyComplex(pole, quotient[index - 1]));
    }
  }
  return quotient.map(({ re }, index) => ({ index: index - excessDegree, value: re }));
}

/**
 * Inverts numerator(z)/Π(z − pole) in the ring that contains the circle |z| = `radius`. A pole on
 * that circle counts as inside it. `poles` lists conjugates and repeats.
 */
export function invertZTransform(numerator: number[], poles: Complex[], radius: number): Sequence {
  'worklet';
  const impulses = listAdvancedImpulses(numerator, poles);
  const rightSided: PartialFraction[] = [];
  const leftSided: PartialFraction[] = [];
  for (const fraction of expandPartialFractions(numerator, [...poles, createComplex(0)])) {
    const modulus = getModulus(fraction.pole);
    if (modulus === 0) {
      impulses.push({ index: fraction.order - 1, value: fraction.coefficient.re });
    } else if (isRadiusBelow(radius, modulus)) {
      leftSided.push(fraction);
    } else {
      rightSided.push(fraction);
    }
  }
  return {
    impulses,
    rightSided,
    leftSided,
    innerRadius: Math.max(0, ...rightSided.map(({ pole }) => getModulus(pole))),
    outerRadius: Math.min(...leftSided.map(({ pole }) => getModulus(pole))),
  };
}

/** Sums ±A·C(n, k − 1)·p^(n − k + 1) over the fractions on the side of `n`. */
export function evaluateSample(sequence: Sequence, n: number): BoundedValue {
  'worklet';
  let value = sequence.impulses.find(({ index }) => index === n)?.value ?? 0;
  let magnitude = Math.abs(value);
  for (const { pole, order, coefficient } of n >= 0 ? sequence.rightSided : sequence.leftSided) {
    const exponent = n - order + 1;
    let amplitude = (pole.im === 0 ? 1 : 2) * getModulus(pole) ** exponent;
    for (let factor = 1; factor < order; factor += 1) {
      amplitude *= (n - factor + 1) / factor;
    }
    const angle = exponent * getArgument(pole);
    const term = amplitude * (coefficient.re * Math.cos(angle) - coefficient.im * Math.sin(angle));
    value += n >= 0 ? term : -term;
    magnitude += Math.abs(amplitude) * getModulus(coefficient);
  }
  return { value, error: (TERM_ERROR_ULPS + Math.abs(n)) * Number.EPSILON * magnitude };
}

export function convergesAt({ innerRadius, outerRadius }: Sequence, radius: number): boolean {
  return isRadiusBelow(innerRadius, radius) && isRadiusBelow(radius, outerRadius);
}

/** Evaluates X at a non-zero `z` that is not a pole. */
export function evaluateZTransform(sequence: Sequence, z: Complex): BoundedComplex {
  const terms = sequence.impulses.map(({ index, value }) =>
    scaleComplex(raiseToIntegerPower(z, -index), value),
  );
  function addFraction(coefficient: Complex, pole: Complex, order: number): void {
    const denominator = raiseToIntegerPower(subtractComplex(z, pole), order);
    terms.push(divideComplex(multiplyComplex(coefficient, z), denominator));
  }
  for (const { pole, order, coefficient } of [...sequence.rightSided, ...sequence.leftSided]) {
    addFraction(coefficient, pole, order);
    if (pole.im !== 0) {
      addFraction(conjugateComplex(coefficient), conjugateComplex(pole), order);
    }
  }
  return {
    ...terms.reduce(addComplex, createComplex(0)),
    error: TERM_ERROR_ULPS * Number.EPSILON * sumValues(terms.map(getModulus)),
  };
}

export function isCausal({ impulses, leftSided }: Sequence): boolean {
  'worklet';
  return leftSided.length === 0 && impulses.every(({ index }) => index >= 0);
}

/** Returns the limit of x[n] as n → ∞, or NaN if there is none. */
export function getFinalValue({ rightSided }: Sequence): number {
  const persistent = rightSided.filter(({ pole }) => !isRadiusBelow(getModulus(pole), 1));
  const isConstant = persistent.every(
    ({ pole, order }) => order === 1 && pole.im === 0 && Math.abs(pole.re - 1) <= RADIUS_TOLERANCE,
  );
  return isConstant ? sumValues(persistent.map(({ coefficient }) => coefficient.re)) : NaN;
}
