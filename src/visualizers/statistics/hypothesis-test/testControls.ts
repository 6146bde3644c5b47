import type { ChoiceControl, Control, TableControl } from '../../model/controls';
import { setValues } from '../../model/state';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { getRoundRange } from '../../parts/getRoundRange';
import {
  getStandardError,
  MIN_T_SAMPLE_SIZE,
  type TestData,
  type TestProblem,
  type TestState,
} from './testProblem';

/** In standard errors from μ₀. */
const MEAN_SLIDER_REACH = 6;
const STATISTIC_LABELS = { z: 'z, σ known', t: 't, σ unknown' };
const ALTERNATIVE_LABELS = { less: 'μ < μ₀', twoSided: 'μ ≠ μ₀', greater: 'μ > μ₀' };

const EXAMPLES: Example<TestData>[] = [
  {
    label: 'Two-sided z',
    values: { nullMean: 80, deviation: 6, n: 16, sampleMean: 83.3, trueMean: 84, alpha: 0.05 },
    data: { statistic: 'z', alternative: 'twoSided' },
  },
  {
    label: 'Short-lived bulbs',
    values: {
      nullMean: 1600,
      deviation: 120,
      n: 100,
      sampleMean: 1570,
      trueMean: 1560,
      alpha: 0.01,
    },
    data: { statistic: 'z', alternative: 'less' },
  },
  {
    label: 'Ten axles',
    values: {
      nullMean: 0.7,
      deviation: 0.04,
      n: 10,
      sampleMean: 0.742,
      trueMean: 0.73,
      alpha: 0.05,
    },
    data: { statistic: 't', alternative: 'twoSided' },
  },
];

function buildStatisticChoice(state: TestState): ChoiceControl<TestData> {
  const choice = buildChoiceControl(state, 'statistic', 'Test', STATISTIC_LABELS);
  function selectStatistic(statistic: string): TestState {
    const minSampleSize = statistic === 't' ? MIN_T_SAMPLE_SIZE : 1;
    return setValues(choice.select(statistic), { n: Math.max(state.values.n, minSampleSize) });
  }
  return { ...choice, select: selectStatistic };
}

function buildGivenTable({ data }: TestState): TableControl<TestData> {
  const meanLabel = 'Claimed mean μ₀';
  const deviationLabel = data.statistic === 'z' ? 'Population σ' : 'Sample s';
  return {
    kind: 'table',
    label: 'Given',
    columnLabels: [meanLabel, deviationLabel],
    rows: [
      {
        cells: [
          { kind: 'number', label: meanLabel, path: ['values', 'nullMean'] },
          { kind: 'number', label: deviationLabel, path: ['values', 'deviation'] },
        ],
      },
    ],
  };
}

export function listTestControls({ state }: TestProblem): Control<TestData>[] {
  const { nullMean } = state.values;
  const radius = MEAN_SLIDER_REACH * getStandardError(state);
  const meanRange = getRoundRange(nullMean - radius, nullMean + radius);
  return [
    { kind: 'param', key: 'sampleMean', color: 'yellow', ...meanRange },
    { kind: 'param', key: 'trueMean', color: 'teal', ...meanRange },
    { kind: 'param', key: 'alpha', color: 'coral' },
    { kind: 'param', key: 'n', color: 'blue' },
    buildChoiceControl(state, 'alternative', 'H₁', ALTERNATIVE_LABELS),
    buildStatisticChoice(state),
    buildGivenTable(state),
    buildExampleControl(state, EXAMPLES),
  ];
}
