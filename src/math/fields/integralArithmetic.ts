import type { Integral, IntegralFailure } from '../quadrature/integralResult';

const MAX_CONVERGED_ERROR = 4e-9;
const MAX_CONVERGED_RELATIVE_ERROR = 1e-13;
const COMPARISON_TOLERANCE = 1e-7;
/** Error estimates are not bounds, so a comparison allows this many times as much. */
const ERROR_SAFETY_FACTOR = 10;

export function createIntegral(value: number, error: number): Integral {
  const tolerance = Math.max(MAX_CONVERGED_ERROR, MAX_CONVERGED_RELATIVE_ERROR * Math.abs(value));
  return { status: error <= tolerance ? 'converged' : 'estimate', value, error, poleX: NaN };
}

export function createFailedIntegral(status: IntegralFailure): Integral {
  return { status, value: NaN, error: NaN, poleX: NaN };
}

export function hasFailed(integral: Integral): boolean {
  return Number.isNaN(integral.value);
}

export function scaleIntegral(integral: Integral, factor: number): Integral {
  return hasFailed(integral)
    ? integral
    : createIntegral(integral.value * factor, integral.error * Math.abs(factor));
}

/** Adds the integrals over `pieces`. The first failure is returned, and later pieces are skipped. */
export function integratePieces<Piece>(
  pieces: Piece[],
  integratePiece: (piece: Piece) => Integral,
): Integral {
  let total = createIntegral(0, 0);
  for (const piece of pieces) {
    const integral = integratePiece(piece);
    if (hasFailed(integral)) {
      return integral;
    }
    total = createIntegral(total.value + integral.value, total.error + integral.error);
  }
  return total;
}

export function haveSameValue(first: Integral, second: Integral): boolean {
  const tolerance =
    COMPARISON_TOLERANCE * Math.max(1, Math.abs(first.value)) +
    ERROR_SAFETY_FACTOR * (first.error + second.error);
  return Math.abs(first.value - second.value) <= tolerance;
}

export function addIntegrals(integrals: Integral[]): Integral {
  return integratePieces(integrals, (integral) => integral);
}
