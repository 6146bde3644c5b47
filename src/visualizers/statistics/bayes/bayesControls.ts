import { formatEditable } from '@/math/exactFraction';
import { removeItemAt } from '@/math/removeItemAt';
import { getRemainingPrior } from '@/math/statistics/posterior';

import type {
  Action,
  ChoiceControl,
  Control,
  SliderControl,
  TableCell,
  TableRow,
} from '../../model/controls';
import { setData, type StatePath } from '../../model/state';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import {
  getCauseColor,
  getCauseName,
  PROBABILITY_STEP,
  type BayesData,
  type BayesProblem,
  type BayesState,
} from './bayesProblem';

interface ProbabilityField {
  label: string;
  path: StatePath;
}

const NEW_LIKELIHOOD = 0.5;
const EVIDENCE_LABELS = { present: 'E happened', absent: 'E did not' };

function createExample(label: string, priors: number[], likelihoods: number[]): Example<BayesData> {
  return { label, data: { priors, likelihoods, targetIndex: 0, evidence: 'present' } };
}

const EXAMPLES = [
  createExample('Two suppliers', [0.8], [0.01, 0.06]),
  createExample('Three urns', [1 / 3, 1 / 3], [0.25, 0.5, 0.75]),
  createExample('A witness', [1 / 6], [0.8, 0.2]),
];

function getPriorField(index: number): ProbabilityField {
  return { label: `P(${getCauseName(index)})`, path: ['data', 'priors', index] };
}

function getLikelihoodField(index: number): ProbabilityField {
  return { label: `P(E | ${getCauseName(index)})`, path: ['data', 'likelihoods', index] };
}

function buildSlider(field: ProbabilityField, causeIndex: number): SliderControl {
  const color = getCauseColor(causeIndex);
  return { kind: 'slider', ...field, color, min: 0, max: 1, step: PROBABILITY_STEP };
}

/** The new cause takes half of the last cause's prior. */
function addCause(state: BayesState): BayesState {
  const { priors, likelihoods } = state.data;
  return setData(state, {
    priors: [...priors, getRemainingPrior(priors).div(2).valueOf()],
    likelihoods: [...likelihoods, NEW_LIKELIHOOD],
  });
}

/** The last remaining cause takes the prior of the removed one. */
function removeCause(state: BayesState, causeIndex: number): BayesState {
  const likelihoods = removeItemAt(state.data.likelihoods, causeIndex);
  const priors = removeItemAt(state.data.priors, causeIndex);
  return setData(state, {
    priors: priors.slice(0, likelihoods.length - 1),
    likelihoods,
    targetIndex: 0,
  });
}

function buildCauseRow(state: BayesState, index: number): TableRow<BayesData> {
  const { priors } = state.data;
  const priorCell: TableCell<BayesData> =
    index < priors.length
      ? { kind: 'number', ...getPriorField(index) }
      : { kind: 'static', text: formatEditable(getRemainingPrior(priors).valueOf()) };
  return {
    label: getCauseName(index),
    color: getCauseColor(index),
    cells: [priorCell, { kind: 'number', ...getLikelihoodField(index) }],
    remove: { label: `Remove ${getCauseName(index)}`, apply: () => removeCause(state, index) },
  };
}

/** More than two causes use a table, as independent sliders could take the priors past 1. */
function listCauseControls(state: BayesState): Control<BayesData>[] {
  const actions: Action<BayesData>[] = [{ label: 'Add cause', apply: () => addCause(state) }];
  if (state.data.likelihoods.length > 2) {
    const rows = state.data.likelihoods.map((_, index) => buildCauseRow(state, index));
    return [{ kind: 'table', label: 'Causes', columnLabels: ['P(H)', 'P(E | H)'], rows, actions }];
  }
  return [
    buildSlider(getPriorField(0), 0),
    buildSlider(getLikelihoodField(0), 0),
    buildSlider(getLikelihoodField(1), 1),
    { kind: 'actions', label: 'Causes', actions },
  ];
}

function buildTargetChoice(state: BayesState): ChoiceControl<BayesData> {
  return {
    kind: 'choice',
    label: 'Ask about',
    options: state.data.likelihoods.map((_, index) => ({
      value: String(index),
      label: `For ${getCauseName(index)}`,
    })),
    selected: String(state.data.targetIndex),
    select: (value) => setData(state, { targetIndex: Number(value) }),
  };
}

export function listBayesControls({ state }: BayesProblem): Control<BayesData>[] {
  return [
    ...listCauseControls(state),
    buildTargetChoice(state),
    buildChoiceControl(state, 'evidence', 'Evidence', EVIDENCE_LABELS),
    buildExampleControl(state, EXAMPLES),
  ];
}
