import type { ChoiceControl, Control } from '../../model/controls';
import { setData } from '../../model/state';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { getPlotInterval } from '../densityMarks';
import { centerEventBounds, listEventControls } from '../eventInterval';
import { getRoundRange } from '../../parts/getRoundRange';
import { listUniformSliders } from '../valueRanges';
import {
  createNormalLimit,
  hasIntegerStatistic,
  type SamplingData,
  type SamplingProblem,
  type SamplingState,
} from './samplingProblem';

const POPULATION_LABELS = {
  exponential: 'Exponential',
  uniform: 'Uniform',
  coin: 'Coin',
  die: 'Die',
};
const STATISTIC_LABELS = { mean: 'Mean', sum: 'Sum' };

const EXAMPLES: Example<SamplingData>[] = [
  {
    label: '100 tosses',
    values: { n: 100, p: 0.5, x1: 45, x2: 55 },
    data: { population: 'coin', statistic: 'sum', event: 'between' },
  },
  {
    label: 'Rounding errors',
    values: { n: 48, a: -0.5, b: 0.5, x1: -3, x2: 3 },
    data: { population: 'uniform', statistic: 'sum', event: 'between' },
  },
  {
    label: '36 lifetimes',
    values: { n: 36, lambda: 0.5, x1: 2.5, x2: 3 },
    data: { population: 'exponential', statistic: 'mean', event: 'atLeast' },
  },
];

/** Makes `choice` also move the bounds, as each of its options changes the scale of the plot. */
function addBoundCentering(choice: ChoiceControl<SamplingData>): ChoiceControl<SamplingData> {
  function selectOption(value: string): SamplingState {
    const nextState = choice.select(value);
    return centerEventBounds(nextState, createNormalLimit(nextState));
  }
  return { ...choice, select: selectOption };
}

function listPopulationSliders({ values, data }: SamplingState): Control<SamplingData>[] {
  switch (data.population) {
    case 'exponential':
      return [{ kind: 'param', key: 'lambda', color: 'blue' }];
    case 'uniform':
      return listUniformSliders(values, 'blue');
    case 'coin':
      return [{ kind: 'param', key: 'p', color: 'blue' }];
    case 'die':
      return [];
  }
}

export function listSamplingControls({ state }: SamplingProblem): Control<SamplingData>[] {
  const { start, end } = getPlotInterval(createNormalLimit(state));
  const redrawAction = {
    label: 'Draw again',
    apply: () => setData(state, { seed: state.data.seed + 1 }),
  };
  return [
    { kind: 'param', key: 'n', color: 'teal' },
    addBoundCentering(buildChoiceControl(state, 'population', 'Draw from', POPULATION_LABELS)),
    ...listPopulationSliders(state),
    addBoundCentering(buildChoiceControl(state, 'statistic', 'Plot', STATISTIC_LABELS)),
    ...listEventControls(state, getRoundRange(start, end, hasIntegerStatistic(state) ? 1 : 0)),
    { kind: 'actions', label: 'Samples', actions: [redrawAction] },
    buildExampleControl(state, EXAMPLES),
  ];
}
