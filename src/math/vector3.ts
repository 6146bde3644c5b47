import { computeNorm } from './linear/realMatrix';

export type Vector3 = [number, number, number];

/** Returns NaN components for the zero vector. */
export function normalizeVector(vector: Vector3): Vector3 {
  'worklet';
  const length = computeNorm(vector);
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}
