import { classifyAccuracy, type Accuracy } from '../boundedValue';
import type { Expression } from '../expression/expressionTree';
import { listIndices } from '../scalars';
import { createComplex, getModulus, scaleComplex, type Complex } from './complexNumber';
import { bindComplexFunction } from './evaluateComplex';
import { getDistance, samplePath } from './planeShapes';

/** A computed complex number with an estimate of its absolute error. */
export interface BoundedComplex {
  value: Complex;
  error: number;
}

/** Describes the negative powers of a Laurent series. */
export interface PrincipalPart {
  residue: BoundedComplex;
  /** The largest k with a term in (z − a)⁻ᵏ, 0 if there is none, or null if it is not clear. */
  order: number | null;
}

interface CircleExpansion extends PrincipalPart {
  maxModulus: number;
}

const NODE_COUNT = 64;
const UNIT_ROOTS = samplePath({ kind: 'circle', center: createComplex(0), radius: 1 }, NODE_COUNT);
/** Terms past this order measure the rounding and aliasing error. */
const MAX_ORDER = 26;
const TERM_COUNT = 30;
/** Multiples of the noise: above the first a term counts, and above the second it is certain. */
const SIGNIFICANT_FACTOR = 100;
const CERTAIN_FACTOR = 1e5;
const MAX_RELATIVE_NOISE = 1e-9;
const INNER_RADIUS_SHARE = 0.8;
const RETRY_RADIUS_SHARES = [1 / 4, 1 / 16, 1 / 64];

export function classifyComplexAccuracy({ value, error }: BoundedComplex): Accuracy {
  return classifyAccuracy({ value: getModulus(value), error });
}

/** Returns c₋ₖ/radiusᵏ for k = `order`, by the trapezoidal rule on samples round a circle. */
function computeTerm(samples: Complex[], order: number): Complex {
  let re = 0;
  let im = 0;
  for (let index = 0; index < NODE_COUNT; index += 1) {
    const sample = samples[index];
    const root = UNIT_ROOTS[(index * order) % NODE_COUNT];
    re += sample.re * root.re - sample.im * root.im;
    im += sample.re * root.im + sample.im * root.re;
  }
  return { re: re / NODE_COUNT, im: im / NODE_COUNT };
}

function expandOnCircle(expression: Expression, center: Complex, radius: number): CircleExpansion {
  const nodes = samplePath({ kind: 'circle', center, radius }, NODE_COUNT);
  const samples = nodes.map(bindComplexFunction(expression));
  const maxModulus = Math.max(...samples.map(getModulus));
  const terms = listIndices(TERM_COUNT).map((index) => computeTerm(samples, index + 1));
  const moduli = terms.map(getModulus);
  const roundingError = Number.EPSILON * maxModulus;
  const noise = Math.max(roundingError, ...moduli.slice(MAX_ORDER));
  const order = moduli.map((modulus) => modulus > SIGNIFICANT_FACTOR * noise).lastIndexOf(true) + 1;
  const isLastTermCertain = order === 0 || moduli[order - 1] > CERTAIN_FACTOR * noise;
  const isOrderClear = isLastTermCertain && noise <= MAX_RELATIVE_NOISE * maxModulus;
  return {
    residue: { value: scaleComplex(terms[0], radius), error: roundingError * radius },
    order: isOrderClear ? order : null,
    maxModulus,
  };
}

/** The true coefficients do not depend on the radius, so a second circle exposes aliasing. */
function expandOnTwoCircles(
  expression: Expression,
  center: Complex,
  radius: number,
): PrincipalPart {
  const outer = expandOnCircle(expression, center, radius);
  const inner = expandOnCircle(expression, center, INNER_RADIUS_SHARE * radius);
  const error = outer.residue.error + getDistance(outer.residue.value, inner.residue.value);
  const violatesMaximumModulus = outer.order === 0 && inner.maxModulus > 2 * outer.maxModulus;
  return {
    residue: { value: outer.residue.value, error: Number.isNaN(error) ? Infinity : error },
    order: outer.order === inner.order && !violatesMaximumModulus ? outer.order : null,
  };
}

function isResolved({ residue, order }: PrincipalPart): boolean {
  return order !== null && classifyComplexAccuracy(residue) === 'accurate';
}

/** `maxRadius` must be at most a third of the distance from `center` to any other singularity. */
export function findPrincipalPart(
  expression: Expression,
  center: Complex,
  maxRadius: number,
): PrincipalPart {
  let best = expandOnTwoCircles(expression, center, maxRadius);
  for (const share of RETRY_RADIUS_SHARES) {
    if (isResolved(best)) {
      break;
    }
    const candidate = expandOnTwoCircles(expression, center, share * maxRadius);
    if (isResolved(candidate) || candidate.residue.error < best.residue.error) {
      best = candidate;
    }
  }
  return best;
}
