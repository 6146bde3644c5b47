import type { Visualizer } from '../model/visualizer';

export const logicSetsVisualizers: Visualizer[] = [];
