import type { Visualizer } from '../../model/visualizer';
import { listRegressionControls } from './regressionControls';
import { listRegressionHandles, moveRegressionHandle } from './regressionHandles';
import { regressionSchema, type RegressionData } from './regressionProblem';
import { getRegressionReadout } from './regressionReadout';
import { buildRegressionMarks, fitRegressionView } from './regressionScene';

const DEFAULT_DATA: RegressionData = {
  points: [
    { x: 1, y: 1 },
    { x: 2.5, y: 5 },
    { x: 4, y: 2.5 },
    { x: 6, y: 6.5 },
    { x: 7, y: 4.5 },
    { x: 9, y: 8 },
  ],
  model: 'linear',
  line: 'own',
};

export const regression: Visualizer<RegressionData, null> = {
  id: 'regression',
  hint: 'Drag the ends of the line to shrink the squares, or drag any point.',
  detailsLabel: 'Working',
  data: { schema: regressionSchema, defaults: DEFAULT_DATA },
  prepare: () => null,
  listControls: listRegressionControls,
  getReadout: getRegressionReadout,
  panels: [
    {
      fitView: fitRegressionView,
      buildMarks: buildRegressionMarks,
      listHandles: listRegressionHandles,
      moveHandle: moveRegressionHandle,
    },
  ],
};
