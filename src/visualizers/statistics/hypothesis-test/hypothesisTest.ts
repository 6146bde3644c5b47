import type { Visualizer } from '../../model/visualizer';
import { MIN_SCALE } from '../valueRanges';
import { listTestControls } from './testControls';
import { listTestHandles, moveTestHandle } from './testHandles';
import { fitTestView } from './testLayout';
import { checkSampleSize, MAX_ALPHA, testSchema, type TestData } from './testProblem';
import { getTestReadout } from './testReadout';
import { buildTestMarks } from './testScene';

const MIN_ALPHA = 0.0001;
const MAX_SAMPLE_SIZE = 100000;

export const hypothesisTest: Visualizer<TestData, null> = {
  id: 'hypothesis-test',
  hint: 'Drag the sample’s statistic, the critical value or the true mean. H₀ is rejected beyond the dashed line.',
  detailsLabel: 'Working',
  data: { schema: testSchema, defaults: { statistic: 'z', alternative: 'greater' } },
  valueLimits: {
    n: { min: 1, max: MAX_SAMPLE_SIZE, isInteger: true },
    alpha: { min: MIN_ALPHA, max: MAX_ALPHA },
    deviation: { min: MIN_SCALE },
  },
  preparedValueKeys: ['n'],
  prepare: checkSampleSize,
  listControls: listTestControls,
  getReadout: getTestReadout,
  panels: [
    {
      fitView: fitTestView,
      buildMarks: buildTestMarks,
      listHandles: listTestHandles,
      moveHandle: moveTestHandle,
    },
  ],
};
