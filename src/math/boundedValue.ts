/** A computed number with a bound on its absolute error. */
export interface BoundedValue {
  value: number;
  error: number;
}

export type Accuracy = 'accurate' | 'estimate' | 'unreliable';

/** Small enough for 8 decimal places. */
const ACCURATE_ERROR = 5e-9;
const ACCURATE_RELATIVE_ERROR = 1e-13;
const ESTIMATE_RELATIVE_ERROR = 1e-3;

export function classifyAccuracy({ value, error }: BoundedValue): Accuracy {
  const magnitude = Math.abs(value);
  if (!Number.isFinite(value) || !(error <= ESTIMATE_RELATIVE_ERROR * Math.max(1, magnitude))) {
    return 'unreliable';
  }
  const isAccurate = error <= Math.max(ACCURATE_ERROR, ACCURATE_RELATIVE_ERROR * magnitude);
  return isAccurate ? 'accurate' : 'estimate';
}
