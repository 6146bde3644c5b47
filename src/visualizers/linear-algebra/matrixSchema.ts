import { z } from 'zod';

import type { Matrix } from '@/math/linear/realMatrix';

export interface MatrixData {
  matrix: Matrix;
}

export const MIN_SIZE = 2;
export const MAX_SQUARE_SIZE = 4;
export const MAX_RECTANGULAR_SIZE = 5;

function createMatrixSchema(maxSize: number): z.ZodType<Matrix> {
  const sizeMessage = `Use ${MIN_SIZE} to ${maxSize} rows and columns`;
  const rowSchema = z.array(z.number()).min(MIN_SIZE, sizeMessage).max(maxSize, sizeMessage);
  return z
    .array(rowSchema)
    .min(MIN_SIZE, sizeMessage)
    .max(maxSize, sizeMessage)
    .refine(
      (rows) => rows.every((row) => row.length === rows[0].length),
      'Give every row the same number of entries',
    );
}

export const rectangularMatrixSchema = createMatrixSchema(MAX_RECTANGULAR_SIZE);

export const squareMatrixSchema = createMatrixSchema(MAX_SQUARE_SIZE).refine(
  (rows) => rows.every((row) => row.length === rows.length),
  'Use a square matrix',
);

export function isTwoByTwo(matrix: Matrix): boolean {
  'worklet';
  return matrix.length === 2 && matrix[0].length === 2;
}
