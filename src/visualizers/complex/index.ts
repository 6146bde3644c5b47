import type { Visualizer } from '../model/visualizer';

export const complexVisualizers: Visualizer[] = [];
