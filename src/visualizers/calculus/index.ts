import type { Visualizer } from '../model/visualizer';
import { functionPlot } from './functionPlot';
import { limit } from './limit';
import { riemannSum } from './riemannSum';
import { taylor } from './taylor';

export const calculusVisualizers: Visualizer[] = [limit, functionPlot, riemannSum, taylor];
