import type { Visualizer } from '../model/visualizer';
import { determinant } from './determinant/determinant';
import { eigenvectors } from './eigenvectors/eigenvectors';
import { matrixTransform } from './matrix/matrixTransform';
import { rowReduction } from './row-reduction/rowReduction';
import { svd } from './svd/svd';

export const linearAlgebraVisualizers: Visualizer[] = [
  matrixTransform,
  rowReduction,
  determinant,
  eigenvectors,
  svd,
];
