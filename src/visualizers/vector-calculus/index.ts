import type { Visualizer } from '../model/visualizer';

export const vectorCalculusVisualizers: Visualizer[] = [];
