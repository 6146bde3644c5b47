import { listIndices } from '../scalars';

/** T(n) = a·T(n/b) + nᵈ(log₂ n)ᵏ, with T(1) = 1. */
export interface DivideAndConquer {
  a: number;
  b: number;
  d: number;
  k: number;
}

export interface TreeLevel {
  callCount: number;
  size: number;
  workPerCall: number;
  work: number;
}

/** The part of the recursion tree that sets the order of growth. */
export type MasterCase = 'root' | 'allLevels' | 'leaves';

/** bᵈ is rounded, as in 8^(2/3) = 3.9999999999999996. */
const TIE_TOLERANCE = 1e-13;

/** Lists the levels of the tree for n = b^depth, from the root to the leaves. */
export function listTreeLevels({ a, b, d, k }: DivideAndConquer, depth: number): TreeLevel[] {
  'worklet';
  return listIndices(depth + 1).map((level) => {
    const callCount = a ** level;
    const size = b ** (depth - level);
    const workPerCall = level === depth ? 1 : size ** d * Math.log2(size) ** k;
    return { callCount, size, workPerCall, work: callCount * workPerCall };
  });
}

export function getLevelRatio({ a, b, d }: DivideAndConquer): number {
  'worklet';
  return a / b ** d;
}

export function getMasterCase(recurrence: DivideAndConquer): MasterCase {
  'worklet';
  const ratio = getLevelRatio(recurrence);
  if (Math.abs(ratio - 1) < TIE_TOLERANCE) {
    return 'allLevels';
  }
  return ratio < 1 ? 'root' : 'leaves';
}

/** The tree has n to this power leaves. */
export function getLeafExponent({ a, b }: DivideAndConquer): number {
  return Math.log(a) / Math.log(b);
}
