import { listIndices, sumValues } from '../scalars';
import { computeFourierIntegral, type BoundedComplex, type Piece } from './piecewise';

/** a₀/2 + Σ(aₙ cos nωx + bₙ sin nωx), with ω = 2π/period. Each array is indexed by n. */
export interface FourierSeries {
  period: number;
  cosines: number[];
  sines: number[];
  errors: number[];
}

export const MAX_HARMONIC = 50;

const RELATIVE_ZERO_TOLERANCE = 1e-13;

/** Expands the function whose one period is `pieces`. Returns null if an integral fails. */
export function expandFourierSeries(pieces: Piece[]): FourierSeries | null {
  const period = pieces[pieces.length - 1].end - pieces[0].start;
  const integrals: BoundedComplex[] = [];
  for (const n of listIndices(MAX_HARMONIC + 1)) {
    const integral = computeFourierIntegral(pieces, (2 * Math.PI * n) / period);
    if (!Number.isFinite(integral.error)) {
      return null;
    }
    integrals.push(integral);
  }
  const largest = Math.max(...integrals.map(({ re, im }) => Math.hypot(re, im)));
  function toCoefficient(integral: number, error: number): number {
    const isZero = Math.abs(integral) <= Math.max(error, RELATIVE_ZERO_TOLERANCE * largest);
    return isZero ? 0 : (2 * integral) / period;
  }
  return {
    period,
    cosines: integrals.map(({ re, error }) => toCoefficient(re, error)),
    sines: integrals.map(({ im, error }) => toCoefficient(-im, error)),
    errors: integrals.map(({ error }) => (2 * error) / period),
  };
}

/** Sums the terms up to `harmonicCount` by Clenshaw's recurrence, with one sine and one cosine. */
export function evaluatePartialSum(
  { period, cosines, sines }: FourierSeries,
  harmonicCount: number,
  x: number,
): number {
  'worklet';
  const angle = (2 * Math.PI * (x % period)) / period;
  const cosine = Math.cos(angle);
  const factor = 2 * cosine;
  let cosineSum = 0;
  let previousCosineSum = 0;
  let sineSum = 0;
  let previousSineSum = 0;
  for (let n = harmonicCount; n >= 1; n -= 1) {
    const nextCosineSum = cosines[n] + factor * cosineSum - previousCosineSum;
    const nextSineSum = sines[n] + factor * sineSum - previousSineSum;
    previousCosineSum = cosineSum;
    cosineSum = nextCosineSum;
    previousSineSum = sineSum;
    sineSum = nextSineSum;
  }
  return cosines[0] / 2 + cosineSum * cosine - previousCosineSum + sineSum * Math.sin(angle);
}

/** Returns the mean square of the partial sum, by Parseval's identity. */
export function computePartialPower(
  { cosines, sines }: FourierSeries,
  harmonicCount: number,
): number {
  const powers = listIndices(harmonicCount + 1).map(
    (n) => (cosines[n] ** 2 + sines[n] ** 2) / (n === 0 ? 4 : 2),
  );
  return sumValues(powers);
}
