export type Vector3 = [number, number, number];

export function computeDotProduct3(first: Vector3, second: Vector3): number {
  'worklet';
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function computeLength(vector: Vector3): number {
  'worklet';
  return Math.hypot(vector[0], vector[1], vector[2]);
}

/** Returns NaN components for the zero vector. */
export function normalizeVector(vector: Vector3): Vector3 {
  'worklet';
  const length = computeLength(vector);
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}
