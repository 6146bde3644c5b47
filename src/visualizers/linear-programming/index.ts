import type { Visualizer } from '../model/visualizer';
import { assignment } from './assignment/assignment';
import { duality } from './duality/duality';
import { feasibleRegion } from './feasibleRegion';
import { integerPoints } from './integer-points/integerPoints';
import { simplex } from './simplex/simplex';
import { transportation } from './transportation/transportation';

export const linearProgrammingVisualizers: Visualizer[] = [
  feasibleRegion,
  integerPoints,
  simplex,
  duality,
  transportation,
  assignment,
];
