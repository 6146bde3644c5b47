import type { Visualizer } from '../model/visualizer';

export const combinatoricsVisualizers: Visualizer[] = [];
