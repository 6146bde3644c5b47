import type { Visualizer } from '../model/visualizer';
import { feasibleRegion } from './feasibleRegion';

export const linearProgrammingVisualizers: Visualizer[] = [feasibleRegion];
