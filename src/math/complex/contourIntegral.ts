import type { Expression } from '../expression/expressionTree';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import {
  addComplex,
  createComplex,
  getModulus,
  isFiniteComplex,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
  type Complex,
} from './complexNumber';
import { bindComplexFunction, type ComplexFunction } from './evaluateComplex';
import {
  getPathPoint,
  getPathVelocity,
  listBoundaryPaths,
  type Path,
  type Shape,
} from './planeShapes';
import type { BoundedComplex } from './principalPart';

export interface ContourIntegral extends BoundedComplex {
  /** The running total from 0 to `value`. It is empty if the integration fails. */
  partialSums: Complex[];
}

/** A multiple of the four sides of a rectangle. */
const ARC_COUNT = 48;
const ARC_OPTIONS = { initialPanelCount: 1, maxSplitCount: 24 };
/** Each arc leaves this share of its size in the total, however well the arcs cancel. */
const RELATIVE_ROUNDING_ERROR = 1e-14;

export const FAILED_INTEGRAL: ContourIntegral = {
  value: createComplex(NaN, NaN),
  error: Infinity,
  partialSums: [],
};

function integrateArc(f: ComplexFunction, path: Path, start: number, end: number): BoundedComplex {
  function evaluateIntegrand(fraction: number): Complex {
    const value = f(getPathPoint(path, fraction));
    return multiplyComplex(value, getPathVelocity(path, fraction));
  }
  const [real, imaginary] = (['re', 'im'] as const).map((part) =>
    integrateAdaptively((fraction) => evaluateIntegrand(fraction)[part], start, end, ARC_OPTIONS),
  );
  return {
    value: createComplex(real.value, imaginary.value),
    error: Math.hypot(real.error, imaginary.error),
  };
}

/** Integrates `expression` anticlockwise round `shape` by quadrature, without using residues. */
export function integrateAroundShape(expression: Expression, shape: Shape): ContourIntegral {
  const f = bindComplexFunction(expression);
  const paths = listBoundaryPaths(shape);
  const arcsPerPath = ARC_COUNT / paths.length;
  let value = createComplex(0);
  let error = 0;
  const partialSums = [value];
  for (const path of paths) {
    for (let index = 0; index < arcsPerPath; index += 1) {
      const arc = integrateArc(f, path, index / arcsPerPath, (index + 1) / arcsPerPath);
      if (!isFiniteComplex(arc.value)) {
        return FAILED_INTEGRAL;
      }
      value = addComplex(value, arc.value);
      error += arc.error + RELATIVE_ROUNDING_ERROR * getModulus(arc.value);
      partialSums.push(value);
    }
  }
  return { value, error, partialSums };
}

/** Returns the integral along the same contour, from the same start, in the opposite direction. */
export function reverseIntegral({ value, error, partialSums }: ContourIntegral): ContourIntegral {
  return {
    value: scaleComplex(value, -1),
    error,
    partialSums: partialSums.map((sum) => subtractComplex(sum, value)).reverse(),
  };
}
