import type { TypedDensity } from '@/math/statistics/typedDensity';

import type { Visualizer } from '../../model/visualizer';
import { MIN_SCALE } from '../valueRanges';
import { listDistributionControls } from './distributionControls';
import { distributionPanel } from './distributionPanel';
import {
  distributionSchema,
  prepareDistribution,
  type DistributionData,
} from './distributionProblem';
import { getDistributionReadout } from './distributionReadout';

const MAX_TRIAL_COUNT = 10000;

const DEFAULT_DATA: DistributionData = {
  family: 'binomial',
  event: 'between',
  display: 'density',
  support: { start: 0, end: 4 },
  rows: [
    { x: 0, weight: 0.2 },
    { x: 1, weight: 0.4 },
    { x: 2, weight: 0.3 },
    { x: 5, weight: 0.1 },
  ],
};

export const distributions: Visualizer<DistributionData, TypedDensity> = {
  id: 'distributions',
  hint: 'Drag a bound to choose the event. Put both on one value to find P(X = x).',
  detailsLabel: 'Summary',
  data: { schema: distributionSchema, defaults: DEFAULT_DATA },
  valueLimits: {
    n: { min: 1, max: MAX_TRIAL_COUNT, isInteger: true },
    p: { min: 0, max: 1 },
    lambda: { min: MIN_SCALE },
    sigma: { min: MIN_SCALE },
  },
  preparedValueKeys: ['p', 'lambda', 'a', 'b'],
  prepare: prepareDistribution,
  listControls: listDistributionControls,
  getReadout: getDistributionReadout,
  panels: [distributionPanel],
};
