import { differentiateExpression } from '../expression/differentiateExpression';
import { dependsOn, type Expression } from '../expression/expressionTree';
import { catchInputError } from '../InputError';
import { toRationalFunction } from '../laplace/rationalFunction';
import { findPolynomialRoots, type PolynomialRoot } from '../polynomial/polynomialRoots';
import { listIndices } from '../scalars';
import {
  addComplex,
  createFromPolar,
  divideComplex,
  getModulus,
  multiplyComplex,
  raiseToIntegerPower,
  scaleComplex,
  subtractComplex,
  type Complex,
} from './complexNumber';
import { evaluateDenoisedComplex } from './directionalDerivative';
import { bindComplexFunction, type ComplexFunction } from './evaluateComplex';
import { getDistance, samplePath, type Circle } from './planeShapes';

export type Zero = PolynomialRoot;

interface DifferentiatedFunction {
  getValue: ComplexFunction;
  getDerivative: ComplexFunction;
}

const SEED_COUNT = 60;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MAX_NEWTON_STEP_COUNT = 50;
const NEWTON_TOLERANCE = 1e-5;
const ESCAPE_RADIUS_FACTOR = 4;
const DUPLICATE_DISTANCE = 1e-4;
const MOMENT_RADII = [0.1, 0.01, 0.001];
const MOMENT_NODE_COUNT = 32;
const MOMENT_TOLERANCE = 1e-8;
const COORDINATE_NOISE = 1e-12;

function listSeeds({ center, radius }: Circle): Complex[] {
  return listIndices(SEED_COUNT).map((index) => {
    const offset = createFromPolar((radius * (index + 0.5)) / SEED_COUNT, index * GOLDEN_ANGLE);
    return addComplex(center, offset);
  });
}

function runNewton(f: DifferentiatedFunction, seed: Complex, disc: Circle): Complex | null {
  let z = seed;
  for (let stepIndex = 0; stepIndex < MAX_NEWTON_STEP_COUNT; stepIndex += 1) {
    const value = f.getValue(z);
    const step = divideComplex(value, f.getDerivative(z));
    if (getModulus(value) === 0 || getModulus(step) < NEWTON_TOLERANCE) {
      return z;
    }
    z = subtractComplex(z, step);
    if (!(getDistance(z, disc.center) < ESCAPE_RADIUS_FACTOR * disc.radius)) {
      return null;
    }
  }
  return null;
}

/**
 * Locates the zero inside `circle` by the argument principle, which stays accurate at a multiple
 * zero. Returns null unless `circle` holds exactly one distinct zero.
 */
function isolateZero(f: DifferentiatedFunction, circle: Circle, nodeCount: number): Zero | null {
  const nodes = samplePath(circle, nodeCount).map((z) => ({
    offset: subtractComplex(z, circle.center),
    ratio: divideComplex(f.getDerivative(z), f.getValue(z)),
  }));
  // Moment k is the sum of the k-th powers of the zeros' offsets from the centre.
  const [count, offsetSum, squareSum] = [0, 1, 2].map((power) => {
    const terms = nodes.map(({ offset, ratio }) =>
      multiplyComplex(ratio, raiseToIntegerPower(offset, power + 1)),
    );
    return scaleComplex(terms.reduce(addComplex), 1 / nodeCount);
  });
  const multiplicity = Math.round(count.re);
  const meanOffset = scaleComplex(offsetSum, 1 / multiplicity);
  const spread = getDistance(squareSum, multiplyComplex(offsetSum, meanOffset));
  const isWholeCount = Math.hypot(count.re - multiplicity, count.im) < MOMENT_TOLERANCE;
  if (!(multiplicity > 0 && isWholeCount && spread < MOMENT_TOLERANCE * circle.radius ** 2)) {
    return null;
  }
  const { re, im } = addComplex(circle.center, meanOffset);
  return {
    re: Math.abs(re) < COORDINATE_NOISE ? 0 : re,
    im: Math.abs(im) < COORDINATE_NOISE ? 0 : im,
    multiplicity,
  };
}

function refineZero(f: DifferentiatedFunction, estimate: Complex): Zero | null {
  for (const radius of MOMENT_RADII) {
    const circle: Circle = { kind: 'circle', center: estimate, radius };
    if (isolateZero(f, circle, MOMENT_NODE_COUNT)) {
      // A zero just outside `circle` causes an aliasing error. Doubling the node count squares it.
      return isolateZero(f, circle, 2 * MOMENT_NODE_COUNT);
    }
  }
  return null;
}

/** Whether `zero` is only the mean of distinct zeros that are too close to isolate. */
function isCluster(expression: Expression, zero: Zero): boolean {
  return zero.multiplicity > 1 && getModulus(evaluateDenoisedComplex(expression, zero)) > 0;
}

/** Searches `disc` for zeros of an analytic `expression`. It can miss some where there are many. */
export function searchForZeros(expression: Expression, disc: Circle): Zero[] {
  const f = {
    getValue: bindComplexFunction(expression),
    getDerivative: bindComplexFunction(differentiateExpression(expression, 'z')),
  };
  const zeros: Zero[] = [];
  const isNewInDisc = (z: Complex): boolean =>
    getDistance(z, disc.center) <= disc.radius &&
    zeros.every((zero) => getDistance(zero, z) > DUPLICATE_DISTANCE);
  for (const seed of listSeeds(disc)) {
    const estimate = runNewton(f, seed, disc);
    const zero = estimate && isNewInDisc(estimate) ? refineZero(f, estimate) : null;
    if (zero && isNewInDisc(zero)) {
      zeros.push(zero);
    }
  }
  return zeros.filter((zero) => !isCluster(expression, zero));
}

/** Lists every zero of a rational function with real coefficients, or else returns null. */
export function findRationalZeros(expression: Expression): Zero[] | null {
  if (dependsOn(expression, 'i')) {
    return null;
  }
  const rational = catchInputError(() => toRationalFunction(expression, 'z'));
  return rational.ok ? findPolynomialRoots(rational.value.numerator) : null;
}

/** Searches `disc` only if `findRationalZeros` does not apply. */
export function findZeros(expression: Expression, disc: Circle): Zero[] {
  return findRationalZeros(expression) ?? searchForZeros(expression, disc);
}
