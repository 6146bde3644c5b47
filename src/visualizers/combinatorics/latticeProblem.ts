import {
  countLatticePaths,
  getPathAtRank,
  type Lattice,
  type LatticePoint,
} from '@/math/combinatorics/latticeCounts';

import type { State } from '../model/state';
import type { Problem } from '../model/visualizer';

export const MAX_LATTICE_SIZE = 10;

export interface LatticeData {
  blockedPoints: LatticePoint[];
  rule: 'any' | 'belowDiagonal';
  /** Selects the drawn path, modulo the number of paths. */
  pathRank: number;
}

export type LatticeProblem = Problem<LatticeData, null>;

export interface LatticeSolution {
  lattice: Lattice;
  counts: (number | null)[][];
  pathCount: number;
  pathRank: number;
  /** Empty if there is no path. */
  path: LatticePoint[];
}

export function solveLattice({ values, data }: State<LatticeData>): LatticeSolution {
  'worklet';
  const lattice = {
    width: values.m,
    height: values.n,
    blockedPoints: data.blockedPoints,
    staysBelowDiagonal: data.rule === 'belowDiagonal',
  };
  const counts = countLatticePaths(lattice);
  const pathCount = counts[lattice.height][lattice.width] ?? 0;
  if (pathCount === 0) {
    return { lattice, counts, pathCount, pathRank: 0, path: [] };
  }
  const pathRank = data.pathRank % pathCount;
  return { lattice, counts, pathCount, pathRank, path: getPathAtRank(counts, pathRank) };
}
