import { computeNorm } from '@/math/linear/realMatrix';

import type { ParamControl } from '../model/controls';
import type { ColorRole, Handle } from '../model/marks';
import { setValues, type State } from '../model/state';
import { clampMagnitude } from '../parts/snapping';
import type { MatrixData } from './matrixSchema';

export const INPUT_HANDLE_ID = 'x';
export const INPUT_COLOR: ColorRole = 'blue';
export const IMAGE_COLOR: ColorRole = 'yellow';

/** The keys of `state.values` that hold the entries of x. */
export const INPUT_KEYS = ['x1', 'x2', 'x3', 'x4'];

/** Returns the vector x that the matrix multiplies. It has one entry for each column. */
export function getInputVector({ values, data }: State<MatrixData>): number[] {
  'worklet';
  return data.matrix[0].map((_, index) => values[INPUT_KEYS[index]]);
}

/** Stores `vector`, with entries that are only rounding error set to 0. */
export function setInputVector(state: State<MatrixData>, vector: number[]): State<MatrixData> {
  'worklet';
  const noise = Number.EPSILON * Math.max(1, computeNorm(vector));
  const values: Record<string, number> = {};
  vector.forEach((entry, index) => {
    values[INPUT_KEYS[index]] = Math.abs(entry) < noise ? 0 : clampMagnitude(entry);
  });
  return setValues(state, values);
}

export function getInputHandle({ values }: State<MatrixData>): Handle {
  'worklet';
  return { id: INPUT_HANDLE_ID, label: 'Vector x', x: values.x1, y: values.x2, color: INPUT_COLOR };
}

export function listInputSliders(size: number): ParamControl[] {
  return INPUT_KEYS.slice(0, size).map((key) => ({ kind: 'param', key, color: INPUT_COLOR }));
}
