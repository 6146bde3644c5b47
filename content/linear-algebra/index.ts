import matrices from './matrices.json';
import matricesVisualizers from './matrices.visualizers.json';
import determinants from './determinants.json';
import determinantsVisualizers from './determinants.visualizers.json';
import eigenvalues from './eigenvalues.json';
import eigenvaluesVisualizers from './eigenvalues.visualizers.json';
import svd from './svd.json';
import svdVisualizers from './svd.visualizers.json';

export const topics: unknown[] = [matrices, determinants, eigenvalues, svd];

export const visualizers: unknown[] = [
  ...matricesVisualizers,
  ...determinantsVisualizers,
  ...eigenvaluesVisualizers,
  ...svdVisualizers,
];
