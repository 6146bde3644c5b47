import { getGaussLegendreRule } from '../fields/gaussLegendre';
import { clampValue, interpolateValue, sumValues } from '../scalars';
import { computeIncompleteBeta, computeLogGamma } from './specialFunctions';
import { computeNormalCdf } from './standardNormal';

// A noncentral t variable is T = (Z + shift) / U, where Z is standard normal and U = s/σ.

/** In standard deviations. The normal tail area beyond it is below 10⁻¹⁵. */
const NEGLIGIBLE_REACH = 8;
const CDF_NODE_COUNT = 48;
const DENSITY_NODE_COUNT = 12;
/** In widths of the peak of the density's integrand. */
const DENSITY_REACH = 4.5;

/** Computes P(T > t) for t ≥ 0. */
export function computeStudentTail(t: number, degreesOfFreedom: number): number {
  'worklet';
  const total = degreesOfFreedom + t * t;
  return (
    computeIncompleteBeta(degreesOfFreedom / 2, 0.5, degreesOfFreedom / total, (t * t) / total) / 2
  );
}

export function createStudentDensity(degreesOfFreedom: number): (t: number) => number {
  'worklet';
  const exponent = (degreesOfFreedom + 1) / 2;
  const gammaRatio = Math.exp(computeLogGamma(exponent) - computeLogGamma(degreesOfFreedom / 2));
  const peak = gammaRatio / Math.sqrt(degreesOfFreedom * Math.PI);
  return (t) => peak * (1 + (t * t) / degreesOfFreedom) ** -exponent;
}

/** Computes ln c, where U has the density c·u^(ν − 1)·exp(−νu²/2) for ν degrees of freedom. */
function computeLogNormalizer(degreesOfFreedom: number): number {
  'worklet';
  const shape = degreesOfFreedom / 2;
  return Math.LN2 + shape * Math.log(shape) - computeLogGamma(shape);
}

/** Computes P(T ≤ t) as the mean of Φ(tU − shift). */
export function computeNoncentralCdf(t: number, degreesOfFreedom: number, shift: number): number {
  if (t === 0 || !Number.isFinite(t)) {
    return computeNormalCdf(t - shift);
  }
  const logNormalizer = computeLogNormalizer(degreesOfFreedom);
  function evaluateIntegrand(u: number): number {
    const logDensity =
      logNormalizer + (degreesOfFreedom - 1) * Math.log(u) - (degreesOfFreedom * u * u) / 2;
    return Math.exp(logDensity) * computeNormalCdf(t * u - shift);
  }
  function integratePiece(start: number, end: number): number {
    const terms = getGaussLegendreRule(CDF_NODE_COUNT).map(
      ({ position, weight }) => weight * evaluateIntegrand(interpolateValue(start, end, position)),
    );
    return (end - start) * sumValues(terms);
  }
  const radius = NEGLIGIBLE_REACH / Math.sqrt(degreesOfFreedom);
  const minU = Math.max(0, 1 - radius);
  const maxU = 1 + radius;
  // For a large t, Φ changes over a narrow range of u, which needs nodes of its own.
  const transitionEnds = [-NEGLIGIBLE_REACH, NEGLIGIBLE_REACH].map((z) =>
    clampValue((shift + z) / t, minU, maxU),
  );
  const edges = [...new Set([minU, ...transitionEnds, maxU])].sort(
    (first, second) => first - second,
  );
  return sumValues(edges.slice(1).map((end, index) => integratePiece(edges[index], end)));
}

/** Approximates the density of T to about 1%, which is enough to draw it. */
export function createNoncentralDensity(
  degreesOfFreedom: number,
  shift: number,
): (t: number) => number {
  'worklet';
  const logFactor = computeLogNormalizer(degreesOfFreedom) - Math.log(2 * Math.PI) / 2;
  return (t) => {
    const curvature = degreesOfFreedom + t * t;
    const peakOffset = (t * shift) / (2 * curvature);
    const peakU = peakOffset + Math.sqrt(peakOffset * peakOffset + degreesOfFreedom / curvature);
    const radius = DENSITY_REACH / Math.sqrt(curvature);
    const minU = Math.max(0, peakU - radius);
    const spacing = (peakU + radius - minU) / DENSITY_NODE_COUNT;
    let total = 0;
    for (let index = 0; index < DENSITY_NODE_COUNT; index += 1) {
      const u = minU + (index + 0.5) * spacing;
      const z = t * u - shift;
      total += Math.exp(logFactor + degreesOfFreedom * (Math.log(u) - (u * u) / 2) - (z * z) / 2);
    }
    return total * spacing;
  };
}
