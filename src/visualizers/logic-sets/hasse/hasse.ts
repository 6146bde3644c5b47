import { expandProgressions } from '@/math/relations/parseElements';
import { parseChains } from '@/math/relations/posets';

import type { Control } from '../../model/controls';
import { setData } from '../../model/state';
import type { CanvasTap, Visualizer } from '../../model/visualizer';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { buildElementTable } from '../elementTable';
import { formatSet } from '../formatElements';
import { buildSymbolControl, INTEGER_LIST_KEY_ROWS } from '../symbolControl';
import {
  hasseSchema,
  parsePositiveIntegers,
  prepareHasseDiagram,
  type HasseData,
  type HasseDiagram,
  type HasseProblem,
  type HasseState,
} from './hasseModel';
import { getHasseReadout } from './hasseReadout';
import { buildHasseMarks, listHasseHandles } from './hasseScene';

const DEFAULTS: HasseData = {
  source: 'divisors',
  numbers: '1,2,3,12,18,36',
  chains: '0<a<b<1, 0<c<1',
  selectedNames: ['6', '4'],
};

const EXAMPLES: Example<HasseData>[] = [
  { label: 'Divisors of 36', values: { n: 36 }, data: { source: 'divisors' } },
  { label: '1 to 12', data: { source: 'numbers', numbers: '1…12' } },
  { label: 'Diamond', data: { source: 'chains', chains: '0<a<1, 0<b<1, 0<c<1' } },
  { label: 'Pentagon', data: { source: 'chains', chains: DEFAULTS.chains } },
  { label: 'Bow tie', data: { source: 'chains', chains: 'a<c, a<d, b<c, b<d' } },
];

function interpretChains(text: string): string {
  return parseChains(text)
    .map((chain) => chain.join(' < '))
    .join(',  ');
}

function buildSourceControl(state: HasseState): Control<HasseData> {
  switch (state.data.source) {
    case 'divisors':
      return { kind: 'param', key: 'n', color: 'blue' };
    case 'subsets':
      return { kind: 'param', key: 'letterCount', color: 'blue' };
    case 'numbers':
      return buildSymbolControl(state, {
        label: 'Numbers',
        path: ['data', 'numbers'],
        keyRows: INTEGER_LIST_KEY_ROWS,
        normalize: expandProgressions,
        interpret: (text) => formatSet(parsePositiveIntegers(text)),
      });
    case 'chains':
      return buildSymbolControl(state, {
        label: 'Order',
        path: ['data', 'chains'],
        keyRows: ['789abc', '456def', '123ghi', '0<,'],
        interpret: interpretChains,
      });
  }
}

function selectElement({ state, prepared }: HasseProblem, name: string): HasseState {
  const latestName = prepared.names[prepared.selectedPair[1]];
  return name === latestName ? state : setData(state, { selectedNames: [latestName, name] });
}

function listControls(problem: HasseProblem): Control<HasseData>[] {
  const { state, prepared } = problem;
  const unselectedState = setData(state, { selectedNames: [] });
  return [
    buildChoiceControl(unselectedState, 'source', 'Kind of order', {
      divisors: 'Divisors',
      subsets: 'Subsets',
      numbers: 'List',
      chains: 'Custom',
    }),
    buildSourceControl(unselectedState),
    buildElementTable({
      label: 'Pair',
      names: prepared.names,
      selectedIndices: prepared.selectedPair,
      select: (name) => selectElement(problem, name),
    }),
    buildExampleControl(unselectedState, EXAMPLES),
  ];
}

function handleTap(problem: HasseProblem, { handleId }: CanvasTap): HasseState {
  return handleId === null ? problem.state : selectElement(problem, handleId);
}

export const hasse: Visualizer<HasseData, HasseDiagram> = {
  id: 'hasse',
  hint: 'Tap two elements to see their meet and join, and the complement of the second. A list of numbers is ordered by divisibility.',
  detailsLabel: 'Facts',
  data: { schema: hasseSchema, defaults: DEFAULTS },
  valueLimits: { n: { min: 1, isInteger: true }, letterCount: { min: 0, max: 4, isInteger: true } },
  preparedValueKeys: ['n', 'letterCount'],
  prepare: prepareHasseDiagram,
  listControls,
  getReadout: getHasseReadout,
  panels: [{ buildMarks: buildHasseMarks, listHandles: listHasseHandles, handleTap }],
};
