import type { SingularValueDecomposition } from '@/math/linear/singularValues';

import type { ColorRole } from '../../model/marks';
import type { ReadoutFigure, ReadoutTable } from '../../model/readout';
import type { Problem } from '../../model/visualizer';
import { isTwoByTwo, type MatrixData } from '../matrixSchema';

export interface SvdData extends MatrixData {
  picture: 'stages' | 'lowRank';
}

export interface HeatCell {
  text: string;
  color: ColorRole;
  opacity: number;
}

export interface SvdAnalysis extends SingularValueDecomposition {
  rank: number;
  /** Entry k − 1 is the sum of the first k terms σuvᵀ. */
  approximations: HeatCell[][][];
  details: ReadoutFigure[];
  tables: ReadoutTable[];
}

export type SvdProblem = Problem<SvdData, SvdAnalysis>;

/** Indexed like `values`. */
export const VALUE_COLORS: ColorRole[] = ['teal', 'coral', 'blue', 'accent', 'ink'];

export function showsStages({ matrix, picture }: SvdData): boolean {
  'worklet';
  return picture === 'stages' && isTwoByTwo(matrix);
}

export function getTermCount({ state, prepared }: SvdProblem): number {
  'worklet';
  return Math.min(state.values.termCount, prepared.values.length);
}
