import type { Visualizer } from '../model/visualizer';

export const graphsVisualizers: Visualizer[] = [];
