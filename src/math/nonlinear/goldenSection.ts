import type { RealFunction } from '../expression/evaluateExpression';

export interface Bracket {
  start: number;
  end: number;
}

/** One comparison of the inner points x1 < x2 of `bracket`. */
export interface Reduction {
  bracket: Bracket;
  x1: number;
  x2: number;
  f1: number;
  f2: number;
  winner: 'x1' | 'x2' | 'tie';
  kept: Bracket;
  discarded: Bracket;
}

const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

const TIE_RATIO = 4 * Number.EPSILON;

function pickWinner(f1: number, f2: number, sense: 'min' | 'max'): Reduction['winner'] {
  'worklet';
  if (Math.abs(f1 - f2) <= TIE_RATIO * Math.abs(f1)) {
    return 'tie';
  }
  const isFirstBetter = sense === 'min' ? f1 < f2 : f1 > f2;
  return isFirstBetter ? 'x1' : 'x2';
}

/** Reduces `initial` until it is no longer than `tolerance` > 0, or `f` is undefined at a probe. */
export function searchGoldenSection(
  f: RealFunction,
  initial: Bracket,
  tolerance: number,
  sense: 'min' | 'max',
): Reduction[] {
  'worklet';
  const reductions: Reduction[] = [];
  let bracket = initial;
  while (bracket.end - bracket.start > tolerance) {
    const { start, end } = bracket;
    const x1 = end - GOLDEN_SHARE * (end - start);
    const x2 = start + GOLDEN_SHARE * (end - start);
    const f1 = f(x1);
    const f2 = f(x2);
    if (!Number.isFinite(f1) || !Number.isFinite(f2)) {
      break;
    }
    const winner = pickWinner(f1, f2, sense);
    const kept = winner === 'x1' ? { start, end: x2 } : { start: x1, end };
    const discarded = winner === 'x1' ? { start: x2, end } : { start, end: x1 };
    reductions.push({ bracket, x1, x2, f1, f2, winner, kept, discarded });
    bracket = kept;
  }
  return reductions;
}
