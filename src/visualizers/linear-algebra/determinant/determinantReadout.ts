import type Fraction from 'fraction.js';

import { formatEditable } from '@/math/exactFraction';
import type { ExactMatrix } from '@/math/linear/exactMatrix';
import { transposeMatrix, type Matrix } from '@/math/linear/realMatrix';

import type { Readout, ReadoutMessage } from '../../model/readout';
import { isTwoByTwo } from '../matrixSchema';
import { bracketFactor, buildExactTable, composeExact } from '../matrixText';
import { buildSingularMessage, composeDeterminant, countsAsSingular } from '../singularMessage';
import { getOrientationColor } from './areaScene';

function formatCrossProducts(matrix: Matrix): string {
  const [a, b, c, d] = matrix.flat().map((entry) => bracketFactor(formatEditable(entry)));
  return `${a} × ${d} − ${b} × ${c}`;
}

function getMessage(determinant: Fraction): ReadoutMessage {
  if (countsAsSingular(determinant)) {
    return buildSingularMessage(determinant, '');
  }
  return determinant.lt(0)
    ? { tone: 'info', title: 'Negative', detail: 'A reverses orientation.' }
    : { tone: 'info', title: 'Positive', detail: 'A keeps orientation.' };
}

export function buildDeterminantReadout(
  matrix: Matrix,
  determinant: Fraction,
  cofactors: ExactMatrix,
): Readout {
  const formulas = isTwoByTwo(matrix)
    ? [{ label: 'ad − bc', value: formatCrossProducts(matrix) }]
    : [];
  return {
    figures: [
      {
        label: 'Determinant',
        value: composeDeterminant(determinant),
        color: getOrientationColor(determinant.lt(0)),
      },
      {
        label: isTwoByTwo(matrix) ? 'Area factor' : 'Volume factor',
        value: composeDeterminant(determinant.abs()),
      },
    ],
    message: getMessage(determinant),
    details: [...formulas, { label: 'det A', value: composeExact(determinant) }],
    tables: [
      buildExactTable('Cofactors', cofactors),
      buildExactTable('Adjugate', transposeMatrix(cofactors)),
    ],
  };
}
