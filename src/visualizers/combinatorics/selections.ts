import { z } from 'zod';

import type { Control } from '../model/controls';
import type { Visualizer } from '../model/visualizer';
import { buildExampleControl, type Example } from '../parts/exampleControl';
import { selectionListPanel } from './selectionListPanel';
import {
  ITEM_NAMES,
  prepareSelectionPage,
  type SelectionData,
  type SelectionPage,
  type SelectionProblem,
} from './selectionPage';
import { getSelectionReadout } from './selectionReadout';
import { selectionRulePanel } from './selectionRulePanel';

const MAX_PICKS = 20;

const EXAMPLES: Example<SelectionData>[] = [
  {
    label: 'PIN',
    values: { n: 10, k: 4 },
    data: { isOrdered: true, allowsRepeats: true, rank: 0 },
  },
  {
    label: 'Podium',
    values: { n: 8, k: 3 },
    data: { isOrdered: true, allowsRepeats: false, rank: 0 },
  },
  {
    label: 'Poker',
    values: { n: 52, k: 5 },
    data: { isOrdered: false, allowsRepeats: false, rank: 0 },
  },
  {
    label: 'Scoops',
    values: { n: 4, k: 3 },
    data: { isOrdered: false, allowsRepeats: true, rank: 0 },
  },
];

function listControls({ state }: SelectionProblem): Control<SelectionData>[] {
  return [
    { kind: 'param', key: 'n', color: 'teal' },
    { kind: 'param', key: 'k', color: 'blue' },
    buildExampleControl(state, EXAMPLES),
  ];
}

export const selections: Visualizer<SelectionData, SelectionPage> = {
  id: 'selections',
  hint: 'Tap one of the four counts to list it, then tap a selection to ring its other orders.',
  detailsLabel: 'Counts',
  data: {
    schema: z.strictObject({
      isOrdered: z.boolean(),
      allowsRepeats: z.boolean(),
      rank: z.number().int().min(0),
    }),
    defaults: { isOrdered: false, allowsRepeats: false, rank: 0 },
  },
  valueLimits: {
    n: { min: 1, max: ITEM_NAMES.length, isInteger: true },
    k: { min: 0, max: MAX_PICKS, isInteger: true },
  },
  preparedValueKeys: ['n', 'k'],
  prepare: prepareSelectionPage,
  listControls,
  getReadout: getSelectionReadout,
  panels: [selectionRulePanel, selectionListPanel],
};
