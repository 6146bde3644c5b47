import type { Visualizer } from '../model/visualizer';

export const differentialEquationsVisualizers: Visualizer[] = [];
