import type { Visualizer } from '../model/visualizer';

export const linearAlgebraVisualizers: Visualizer[] = [];
