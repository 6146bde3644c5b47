import { bindFunction, type RealFunction } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { InputError } from '../InputError';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { clampValue, interpolateValue, listIndices } from '../scalars';
import { findMode, type DensityMode } from './densityMode';
import type { ContinuousDistribution, Interval } from './distribution';

/** The density `constant` × `expression` on `support`, as plain data. */
export interface TypedDensity extends DensityMode {
  expression: Expression;
  support: Interval;
  constant: number;
  mean: number;
  variance: number;
  /** An estimate: it is ill-conditioned where the density is 0. */
  median: number;
  /** The CDF at evenly spaced points of `support`, accurate enough only for drawing. */
  cdfSamples: number[];
}

const SEGMENT_COUNT = 400;
const ROUNDING_TOLERANCE = 1e-12;
/** The least area, as a share of the graph's bounding box, that the samples resolve. */
const MIN_AREA_SHARE = 0.005;
const MEDIAN_BISECTION_COUNT = 40;
const MEDIAN_INTEGRATION_OPTIONS = { initialPanelCount: 4 };

function listGridPoints({ start, end }: Interval): number[] {
  return listIndices(SEGMENT_COUNT + 1).map((index) =>
    Math.min(end, interpolateValue(start, end, index / SEGMENT_COUNT)),
  );
}

function checkSamples(heights: number[], peak: number): void {
  if (!heights.every(Number.isFinite)) {
    throw new InputError('f(x) must be defined and finite over its whole range');
  }
  if (peak <= 0 || Math.min(...heights) < -ROUNDING_TOLERANCE * peak) {
    throw new InputError('f(x) cannot be negative in its range, or 0 throughout');
  }
}

function integrateOrThrow(f: RealFunction, start: number, end: number): number {
  const { status, value } = integrateAdaptively(f, start, end);
  if (status !== 'converged') {
    throw new InputError('The area under f(x) cannot be found accurately');
  }
  return value;
}

/** Finds the median of a density on [0, 1] by bisection. */
function findUnitMedian(getDensity: RealFunction): number {
  let lower = 0;
  let upper = 1;
  let lowerCdf = 0;
  for (let step = 0; step < MEDIAN_BISECTION_COUNT; step += 1) {
    const middle = (lower + upper) / 2;
    const middleCdf =
      lowerCdf + integrateAdaptively(getDensity, lower, middle, MEDIAN_INTEGRATION_OPTIONS).value;
    if (Math.abs(middleCdf - 0.5) < ROUNDING_TOLERANCE) {
      return middle;
    }
    if (middleCdf < 0.5) {
      lower = middle;
      lowerCdf = middleCdf;
    } else {
      upper = middle;
    }
  }
  return upper;
}

function accumulateTrapezoids(heights: number[]): number[] {
  const areas = [0];
  for (let index = 1; index < heights.length; index += 1) {
    areas.push(areas[index - 1] + heights[index - 1] + heights[index]);
  }
  return areas.map((area) => area / areas[SEGMENT_COUNT]);
}

/** Scales `expression` to area 1 on `support`. Throws an InputError if that gives no density. */
export function analyzeDensity(expression: Expression, support: Interval): TypedDensity {
  const { start, end } = support;
  const f = bindFunction(expression, {});
  const gridPoints = listGridPoints(support);
  const heights = gridPoints.map((x) => f(x));
  const peak = Math.max(...heights);
  checkSamples(heights, peak);

  // The graph is mapped to the unit square, as the quadrature's tolerance is absolute.
  const getUnitHeight: RealFunction = (t) => f(interpolateValue(start, end, t)) / peak;
  const unitArea = integrateOrThrow(getUnitHeight, 0, 1);
  if (unitArea < MIN_AREA_SHARE) {
    throw new InputError('f(x) is too narrow for its range. Use a shorter range');
  }
  const getUnitDensity: RealFunction = (t) => getUnitHeight(t) / unitArea;
  const unitMean = integrateOrThrow((t) => t * getUnitDensity(t), 0, 1);
  const unitVariance = integrateOrThrow((t) => (t - unitMean) ** 2 * getUnitDensity(t), 0, 1);
  return {
    expression,
    support,
    constant: 1 / peak / (unitArea * (end - start)),
    mean: interpolateValue(start, end, unitMean),
    variance: unitVariance * (end - start) ** 2,
    median: interpolateValue(start, end, findUnitMedian(getUnitDensity)),
    ...findMode(f, gridPoints, heights),
    cdfSamples: accumulateTrapezoids(heights.map((height) => height / peak)),
  };
}

/** Creates a distribution for drawing, whose CDF is interpolated between `cdfSamples`. */
export function createSampledDistribution(density: TypedDensity): ContinuousDistribution {
  'worklet';
  const { expression, support, constant, mean, variance, median, mode, cdfSamples } = density;
  const f = bindFunction(expression, {});
  function getCdf(x: number): number {
    const position =
      SEGMENT_COUNT * clampValue((x - support.start) / (support.end - support.start), 0, 1);
    const index = Math.min(Math.floor(position), SEGMENT_COUNT - 1);
    return interpolateValue(cdfSamples[index], cdfSamples[index + 1], position - index);
  }
  return {
    kind: 'continuous',
    mean,
    variance,
    support,
    median,
    mode,
    getDensity: (x) => constant * f(x),
    getCdf,
  };
}

/** Creates a distribution for readouts, whose CDF is integrated. It is not a worklet. */
export function createIntegratedDistribution(density: TypedDensity): ContinuousDistribution {
  const distribution = createSampledDistribution(density);
  const { start, end } = density.support;
  return {
    ...distribution,
    getCdf: (x) =>
      integrateAdaptively(distribution.getDensity, start, clampValue(x, start, end)).value,
  };
}
