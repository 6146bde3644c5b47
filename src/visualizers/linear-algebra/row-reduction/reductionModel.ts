import type { Pivot } from '@/math/linear/elimination';
import { formatSubscript, listIndexedNames } from '@/math/unicodeScripts';

import type { Readout, ReadoutValue } from '../../model/readout';
import type { Problem } from '../../model/visualizer';
import type { MatrixData } from '../matrixSchema';

export interface SystemData extends MatrixData {
  rightSide: number[];
  form: 'echelon' | 'reduced';
}

/** One step of the player: a table of cell texts before it, and one after it. */
export interface ReductionStep {
  before: string[][];
  after: string[][];
  /** The entries of `after`, as numbers. */
  entries: number[][];
  caption: string;
  sentence: ReadoutValue;
  /** The pivots found so far. */
  pivots: Pivot[];
  /** Null for the first and last steps, which apply no row operation. */
  operation: { row: number; pivot: Pivot; isSwap: boolean } | null;
}

export interface Reduction {
  steps: ReductionStep[];
  readout: Readout;
  /** A solution, or null if there is none. */
  solution: number[] | null;
  isUnique: boolean;
}

export type ReductionProblem = Problem<SystemData, Reduction>;

const SHORT_NAMES = ['x', 'y', 'z'];

export function listUnknownNames(unknownCount: number): string[] {
  return unknownCount <= SHORT_NAMES.length
    ? SHORT_NAMES.slice(0, unknownCount)
    : listIndexedNames('x', unknownCount);
}

export function formatRowName(row: number): string {
  'worklet';
  return `R${formatSubscript(row + 1)}`;
}
