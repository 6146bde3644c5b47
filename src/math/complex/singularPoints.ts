import { FULL_TURN } from '../angles';
import { differentiateExpression } from '../expression/differentiateExpression';
import { createBinary, type Expression } from '../expression/expressionTree';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { sumValues } from '../scalars';
import { multiplyComplex, type Complex } from './complexNumber';
import { bindComplexFunction } from './evaluateComplex';
import { findRationalZeros, searchForZeros } from './findZeros';
import {
  COINCIDENCE_DISTANCE,
  getDistance,
  getEnclosingCircle,
  getInteriorDepth,
  getPathPoint,
  getPathVelocity,
  listBoundaryPaths,
  scaleShape,
  type Shape,
} from './planeShapes';
import { analyzeSingularity, listDivisorFactors } from './singularities';

interface SingularPoints {
  points: Complex[];
  /** False if the contour may enclose a singular point that is not in `points`. */
  isComplete: boolean;
}

/**
 * The first search reaches past the contour, to show the singularities that it could enclose next.
 * The denser ones run only while a point inside is missing.
 */
const SEARCH_RADIUS_FACTORS = [2.5, 1.5, 1.1];
/**
 * The contour may pass through a removable singularity, so zeros are counted on a larger copy. Its
 * scale is irrational, so that no typed zero lies on it.
 */
const COUNTING_SCALE = 1 + Math.SQRT2 / 100;
const COUNT_TOLERANCE = 0.1;
const COUNTING_OPTIONS = { initialPanelCount: 8, maxSplitCount: 100 };

function removeDuplicates(points: Complex[]): Complex[] {
  const distinctPoints: Complex[] = [];
  for (const { re, im } of points) {
    if (distinctPoints.every((point) => getDistance(point, { re, im }) > COINCIDENCE_DISTANCE)) {
      distinctPoints.push({ re, im });
    }
  }
  return distinctPoints;
}

/** Returns the number of zeros minus the number of poles of g inside `shape`, given g′/g. */
function computeWindingNumber(logDerivative: Expression, shape: Shape): number {
  const f = bindComplexFunction(logDerivative);
  const angles = listBoundaryPaths(shape).map((path) => {
    const getAngularRate = (fraction: number): number =>
      multiplyComplex(f(getPathPoint(path, fraction)), getPathVelocity(path, fraction)).im;
    return integrateAdaptively(getAngularRate, 0, 1, COUNTING_OPTIONS).value;
  });
  return sumValues(angles) / FULL_TURN;
}

/** Returns the part of `computeWindingNumber` that `points` account for. */
function sumMultiplicities(logDerivative: Expression, points: Complex[], shape: Shape): number {
  const multiplicities = points
    .filter((point) => getInteriorDepth(shape, point) > 0)
    .map((point) => analyzeSingularity(logDerivative, point, points).residue.value.re);
  return sumValues(multiplicities);
}

/**
 * Lists `knownPoints` and the points in and near `contour` where `expression` divides by 0. The
 * residues of missed poles can cancel, as for 1/sin(z), so the argument principle checks the list.
 * The search is not repeated if `contour` encloses more than `maxCount` zeros.
 */
export function findSingularPoints(
  expression: Expression,
  knownPoints: Complex[],
  contour: Shape,
  maxCount: number,
): SingularPoints {
  const factors = listDivisorFactors(expression);
  const rationalZeros = factors.map(findRationalZeros);
  const searchedFactors = factors.filter((_, index) => rationalZeros[index] === null);
  const logDerivatives = searchedFactors.map((factor) =>
    createBinary('/', differentiateExpression(factor, 'z'), factor),
  );
  const countingShape = scaleShape(contour, COUNTING_SCALE);
  const expectedCounts = logDerivatives.map((logDerivative) =>
    computeWindingNumber(logDerivative, countingShape),
  );
  let points = [...knownPoints, ...rationalZeros.flatMap((zeros) => zeros ?? [])];
  for (const radiusFactor of SEARCH_RADIUS_FACTORS) {
    const disc = getEnclosingCircle(contour, radiusFactor);
    const zeros = searchedFactors.flatMap((factor) => searchForZeros(factor, disc));
    points = removeDuplicates([...points, ...zeros]);
    const isComplete = logDerivatives.every((logDerivative, index) => {
      const count = sumMultiplicities(logDerivative, points, countingShape);
      return Math.abs(count - expectedCounts[index]) < COUNT_TOLERANCE;
    });
    if (isComplete || !(sumValues(expectedCounts) < maxCount + COUNT_TOLERANCE)) {
      return { points, isComplete };
    }
  }
  return { points, isComplete: false };
}
