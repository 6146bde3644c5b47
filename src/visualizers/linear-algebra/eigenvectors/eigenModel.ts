import type { Eigenspace } from '@/math/linear/eigenspaces';

import type { ColorRole } from '../../model/marks';
import type { Readout } from '../../model/readout';
import type { Problem } from '../../model/visualizer';
import type { MatrixData } from '../matrixSchema';

export interface EigenAnalysis {
  /** One for each real eigenvalue and each conjugate pair, by descending real part. */
  eigenspaces: Eigenspace[];
  /** The part of the readout that depends on the matrix alone. */
  readout: Readout;
}

export type EigenProblem = Problem<MatrixData, EigenAnalysis>;

/** Indexed like `eigenspaces`. */
export const EIGENSPACE_COLORS: ColorRole[] = ['teal', 'coral', 'accent', 'ink'];
