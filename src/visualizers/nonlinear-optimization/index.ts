import type { Visualizer } from '../model/visualizer';

export const nonlinearOptimizationVisualizers: Visualizer[] = [];
