import { sumValues } from '../scalars';

/**
 * "divergent": the area beside a pole is infinite. "undefined": f has no value on part of the
 * interval. "unresolved": f overflows or varies too fast for the evaluation limit.
 */
export type IntegralFailure = 'divergent' | 'undefined' | 'unresolved';

/** "converged" is right to 8 decimals, or to 13 digits if large. "estimate" has a larger `error`. */
type IntegralStatus = 'converged' | 'estimate' | IntegralFailure;

export interface Integral {
  status: IntegralStatus;
  /** NaN for a failure. */
  value: number;
  /** An estimate of the absolute error. NaN for a failure. */
  error: number;
  /** The pole of a divergent integral; otherwise NaN. */
  poleX: number;
}

/** The integral over part of the interval, before its accuracy is classified. */
export interface PartialIntegral {
  value: number;
  /** The integral of |f|, which sets the scale of rounding errors. */
  magnitude: number;
  error: number;
  failure?: IntegralFailure;
  poleX?: number;
}

export function createFailure(failure: IntegralFailure, poleX?: number): PartialIntegral {
  return { value: NaN, magnitude: NaN, error: NaN, failure, poleX };
}

/** One divergent part makes the whole integral divergent, so it takes precedence among failures. */
export function sumIntegrals(parts: PartialIntegral[]): PartialIntegral {
  const failedParts = parts.filter((part) => part.failure);
  if (failedParts.length > 0) {
    return failedParts.find((part) => part.failure === 'divergent') ?? failedParts[0];
  }
  return {
    value: sumValues(parts.map((part) => part.value)),
    magnitude: sumValues(parts.map((part) => part.magnitude)),
    error: sumValues(parts.map((part) => part.error)),
  };
}
