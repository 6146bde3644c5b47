import type { Visualizer } from '../../model/visualizer';
import { MIN_SCALE } from '../valueRanges';
import { histogramPanel } from './histogramPanel';
import { populationPanel } from './populationPanel';
import { listSamplingControls } from './samplingControls';
import {
  runSimulation,
  samplingSchema,
  type SamplingData,
  type Simulation,
} from './samplingProblem';
import { getSamplingReadout } from './samplingReadout';

const MAX_SAMPLE_SIZE = 400;
/** A coin that always lands one way has no variance, so its sum has no normal limit. */
const MIN_COIN_PROBABILITY = 0.001;

export const centralLimit: Visualizer<SamplingData, Simulation> = {
  id: 'central-limit',
  hint: 'Raise n and watch the bars settle under the normal curve. Drag a bound to compare the two.',
  detailsLabel: 'Compare',
  data: {
    schema: samplingSchema,
    defaults: { population: 'exponential', statistic: 'mean', event: 'between', seed: 0 },
  },
  valueLimits: {
    n: { min: 1, max: MAX_SAMPLE_SIZE, isInteger: true },
    p: { min: MIN_COIN_PROBABILITY, max: 1 - MIN_COIN_PROBABILITY },
    lambda: { min: MIN_SCALE },
  },
  preparedValueKeys: ['n', 'p', 'lambda', 'a', 'b'],
  prepare: runSimulation,
  listControls: listSamplingControls,
  getReadout: getSamplingReadout,
  panels: [populationPanel, histogramPanel],
};
