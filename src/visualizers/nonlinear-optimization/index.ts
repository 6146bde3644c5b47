import type { Visualizer } from '../model/visualizer';
import { convexity } from './convexity';
import { descent } from './descent';
import { goldenSection } from './goldenSection';
import { kkt } from './kkt';
import { lagrange } from './lagrange';

export const nonlinearOptimizationVisualizers: Visualizer[] = [
  convexity,
  goldenSection,
  descent,
  lagrange,
  kkt,
];
