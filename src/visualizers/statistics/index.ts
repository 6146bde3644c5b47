import type { Visualizer } from '../model/visualizer';

export const statisticsVisualizers: Visualizer[] = [];
