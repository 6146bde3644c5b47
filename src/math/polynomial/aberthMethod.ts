import { divideBigInts, toNumber } from '../bigQuotient';
import {
  addComplex,
  createComplex,
  createFromPolar,
  divideComplex,
  getModulus,
  isFiniteComplex,
  multiplyComplex,
  subtractComplex,
  type Complex,
} from '../complex/complexNumber';
import { removeItemAt } from '../removeItemAt';
import { clampValue, listIndices } from '../scalars';
import type { ExactPolynomial } from './exactPolynomial';

interface GaussianInteger {
  re: bigint;
  im: bigint;
}

const ONE = createComplex(1);
const MAX_SWEEP_COUNT = 500;
const RELATIVE_STEP_TOLERANCE = 2 * Number.EPSILON;
const SIGNIFICAND_BITS = 60;
const MAX_SCALE_EXPONENT = 1000;
/** Keeps the initial estimates off the real axis, which the iteration could not leave. */
const START_ANGLE = 0.7;

function clearDenominators(polynomial: ExactPolynomial): bigint[] {
  const commonMultiple = polynomial.reduce((product, { d }) => product * d, 1n);
  return polynomial.map(({ s, n, d }) => s * n * (commonMultiple / d));
}

function multiplyAndAdd(
  left: GaussianInteger,
  right: GaussianInteger,
  addend: GaussianInteger,
): GaussianInteger {
  return {
    re: left.re * right.re - left.im * right.im + addend.re,
    im: left.re * right.im + left.im * right.re + addend.im,
  };
}

/** Computes p(z)/p′(z) in integers, as cancellation in doubles would blur roots that lie close. */
function computeNewtonStep(coefficients: bigint[], z: Complex): Complex {
  const exponent = SIGNIFICAND_BITS - Math.floor(Math.log2(getModulus(z)));
  const scale = 2 ** clampValue(exponent, 0, MAX_SCALE_EXPONENT);
  const scaledZ = { re: BigInt(Math.round(z.re * scale)), im: BigInt(Math.round(z.im * scale)) };
  let value: GaussianInteger = { re: 0n, im: 0n };
  let slope: GaussianInteger = { re: 0n, im: 0n };
  let scalePower = 1n;
  for (const coefficient of coefficients) {
    slope = multiplyAndAdd(slope, scaledZ, value);
    value = multiplyAndAdd(value, scaledZ, { re: coefficient * scalePower, im: 0n });
    scalePower *= BigInt(scale);
  }
  const denominator = (slope.re * slope.re + slope.im * slope.im) * BigInt(scale);
  if (denominator === 0n) {
    return createComplex(NaN, NaN);
  }
  return {
    re: divideBigInts(value.re * slope.re + value.im * slope.im, denominator),
    im: divideBigInts(value.im * slope.re - value.re * slope.im, denominator),
  };
}

function computeAberthStep(coefficients: bigint[], estimates: Complex[], index: number): Complex {
  const estimate = estimates[index];
  const newtonStep = computeNewtonStep(coefficients, estimate);
  const reciprocalSum = removeItemAt(estimates, index)
    .map((other) => divideComplex(ONE, subtractComplex(estimate, other)))
    .reduce(addComplex, createComplex(0));
  const correction = subtractComplex(ONE, multiplyComplex(newtonStep, reciprocalSum));
  return divideComplex(newtonStep, correction);
}

/** Spreads the estimates on a circle whose radius is of the order of the largest root. */
function listInitialEstimates(monic: ExactPolynomial): Complex[] {
  const degree = monic.length - 1;
  const radii = monic
    .slice(1)
    .map((coefficient, index) => Math.abs(toNumber(coefficient)) ** (1 / (index + 1)));
  return listIndices(degree).map((index) =>
    createFromPolar(Math.max(...radii), START_ANGLE + (2 * Math.PI * index) / degree),
  );
}

/** Finds all roots of a monic, square-free polynomial to double precision. */
export function findRootsByAberth(monic: ExactPolynomial): Complex[] {
  const coefficients = clearDenominators(monic);
  const estimates = listInitialEstimates(monic);
  const unconvergedIndices = new Set(estimates.keys());
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT && unconvergedIndices.size > 0; sweep += 1) {
    for (const index of unconvergedIndices) {
      const step = computeAberthStep(coefficients, estimates, index);
      // The step is undefined where two roots are closer than adjacent doubles.
      const isDefined = isFiniteComplex(step);
      if (isDefined) {
        estimates[index] = subtractComplex(estimates[index], step);
      }
      const tolerance = RELATIVE_STEP_TOLERANCE * getModulus(estimates[index]);
      if (!isDefined || getModulus(step) <= tolerance) {
        unconvergedIndices.delete(index);
      }
    }
  }
  return estimates;
}
