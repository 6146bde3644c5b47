import type { Visualizer } from '../model/visualizer';
import { functionPlot } from './functionPlot';

export const calculusVisualizers: Visualizer[] = [functionPlot];
