import type { Visualizer } from '../model/visualizer';

export const transformsVisualizers: Visualizer[] = [];
