import { clampValue, roundToStep } from '@/math/scalars';

import type { Handle } from '../../model/marks';
import { setAtPath, setData } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { layOutBayes } from './bayesLayout';
import {
  convertLikelihood,
  getCauseColor,
  getCauseName,
  listAllPriors,
  PROBABILITY_STEP,
  type BayesProblem,
  type BayesState,
} from './bayesProblem';

/** In steps. It keeps a sum such as 0.1 + 0.7 from being rounded down by a whole step. */
const STEP_TOLERANCE = 1e-12;

export function listBayesHandles({ state }: BayesProblem, view: View): Handle[] {
  'worklet';
  const { causes, priorBar } = layOutBayes(state.data, view);
  const priorHandles = causes.slice(0, -1).map(({ prior }, index) => ({
    id: `prior-${index}`,
    label: `Prior of ${getCauseName(index)}`,
    x: prior.right,
    y: (priorBar.top + priorBar.bottom) / 2,
    color: getCauseColor(index),
  }));
  const likelihoodHandles = causes.map(({ prior, shadedTop }, index) => ({
    id: `likelihood-${index}`,
    label: `Likelihood given ${getCauseName(index)}`,
    x: (prior.left + prior.right) / 2,
    y: shadedTop,
    color: getCauseColor(index),
  }));
  return [...priorHandles, ...likelihoodHandles];
}

/** Moves probability between cause `index` and the next one, in whole steps. */
function setPrior(state: BayesState, index: number, requestedPrior: number): BayesState {
  'worklet';
  const priors = listAllPriors(state.data);
  const pairTotal = priors[index] + priors[index + 1];
  const pairStepCount = Math.floor(pairTotal / PROBABILITY_STEP + STEP_TOLERANCE);
  const stepCount = clampValue(Math.round(requestedPrior / PROBABILITY_STEP), 0, pairStepCount);
  priors[index] = roundToStep(stepCount * PROBABILITY_STEP, PROBABILITY_STEP);
  priors[index + 1] = roundToStep((pairStepCount - stepCount) * PROBABILITY_STEP, PROBABILITY_STEP);
  return setData(state, { priors: priors.slice(0, -1) });
}

export function moveBayesHandle({ state }: BayesProblem, move: HandleMove, view: View): BayesState {
  'worklet';
  const { causes, columns, width } = layOutBayes(state.data, view);
  const [handleKind, indexText] = move.handleId.split('-');
  const index = Number(indexText);
  if (handleKind === 'prior') {
    return setPrior(state, index, (move.x - causes[index].prior.left) / width);
  }
  const shadedShare = clampValue((columns.bottom - move.y) / (columns.bottom - columns.top), 0, 1);
  const likelihood = roundToStep(convertLikelihood(state.data, shadedShare), PROBABILITY_STEP);
  return setAtPath(state, ['data', 'likelihoods', index], likelihood);
}
