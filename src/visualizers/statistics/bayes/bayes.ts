import type { Visualizer } from '../../model/visualizer';
import { listBayesControls } from './bayesControls';
import { listBayesHandles, moveBayesHandle } from './bayesHandles';
import { bayesSchema, type BayesData } from './bayesProblem';
import { getBayesReadout } from './bayesReadout';
import { buildBayesMarks } from './bayesScene';

export const bayes: Visualizer<BayesData, null> = {
  id: 'bayes',
  hint: 'Drag along the top bar to change a prior, or up and down a column to change a likelihood.',
  detailsLabel: 'Working',
  data: {
    schema: bayesSchema,
    defaults: { priors: [0.3], likelihoods: [0.8, 0.2], targetIndex: 0, evidence: 'present' },
  },
  prepare: () => null,
  listControls: listBayesControls,
  getReadout: getBayesReadout,
  panels: [
    { buildMarks: buildBayesMarks, listHandles: listBayesHandles, moveHandle: moveBayesHandle },
  ],
};
