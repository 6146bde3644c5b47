import type { Visualizer } from '../model/visualizer';
import { curl } from './curl';
import { divergence } from './divergence';
import { flux } from './flux';
import { gradient } from './gradient';
import { lineIntegral } from './lineIntegral';
import { surfaceSlice } from './surfaceSlice';

export const vectorCalculusVisualizers: Visualizer[] = [
  surfaceSlice,
  gradient,
  divergence,
  curl,
  lineIntegral,
  flux,
];
