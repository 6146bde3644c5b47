import type { Visualizer } from '../model/visualizer';
import { curl } from './curl/curl';
import { divergence } from './divergence';
import { flux } from './flux/flux';
import { gradient } from './gradient/gradient';
import { lineIntegral } from './line-integral/lineIntegral';
import { surfaceSlice } from './surface-slice/surfaceSlice';

export const vectorCalculusVisualizers: Visualizer[] = [
  surfaceSlice,
  gradient,
  divergence,
  curl,
  lineIntegral,
  flux,
];
