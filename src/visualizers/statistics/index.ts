import type { Visualizer } from '../model/visualizer';
import { bayes } from './bayes/bayes';
import { centralLimit } from './central-limit/centralLimit';
import { distributions } from './distributions/distributions';
import { hypothesisTest } from './hypothesis-test/hypothesisTest';
import { regression } from './regression/regression';

export const statisticsVisualizers: Visualizer[] = [
  bayes,
  distributions,
  centralLimit,
  hypothesisTest,
  regression,
];
