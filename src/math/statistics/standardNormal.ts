import { computeUpperGamma } from './specialFunctions';

const SQRT_TWO_PI = Math.sqrt(2 * Math.PI);
/** The tail area beyond this z underflows to 0. */
const UNDERFLOW_Z = 40;

export function computeNormalDensity(z: number): number {
  'worklet';
  return Math.exp((-z * z) / 2) / SQRT_TWO_PI;
}

/** Computes Φ(z), with full relative accuracy in the lower tail. `z` may be infinite. */
export function computeNormalCdf(z: number): number {
  'worklet';
  const tailArea = Math.abs(z) > UNDERFLOW_Z ? 0 : computeUpperGamma(0.5, (z * z) / 2) / 2;
  return z < 0 ? tailArea : 1 - tailArea;
}
