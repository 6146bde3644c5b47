import { bindFunction } from '@/math/expression/evaluateExpression';
import { listNodes, listSamplePoints } from '@/math/quadrature/compositeRules';
import type { Piece } from '@/math/transforms/piecewise';

/** An odd count samples the middle of a piece, where a symmetric signal peaks. */
const CELL_COUNT = 101;

/** Estimates the range of `pieces`, including 0. It skips their ends, which may be poles. */
export function estimateRange(pieces: Piece[]): [number, number] {
  const values = pieces
    .flatMap(({ expression, start, end }) =>
      listSamplePoints(listNodes(start, end, CELL_COUNT), 'midpoint').map(
        bindFunction(expression, {}),
      ),
    )
    .filter(Number.isFinite);
  return [Math.min(0, ...values), Math.max(0, ...values)];
}
