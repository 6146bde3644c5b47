import type Fraction from 'fraction.js';

import { formatFraction, toFraction } from '@/math/exactFraction';
import { ONE } from '@/math/optimize/exactValues';
import {
  applyBayesTheorem,
  getRemainingPrior,
  type ExactUpdate,
} from '@/math/statistics/posterior';

import type { Readout, ReadoutMessage, ReadoutTable, ReadoutValue } from '../../model/readout';
import {
  getCauseColor,
  getCauseName,
  getEvidenceName,
  type BayesData,
  type BayesProblem,
} from './bayesProblem';

const MAX_READABLE_DENOMINATOR = 1e6;

function computeUpdate({ priors, likelihoods, evidence }: BayesData): ExactUpdate {
  const observedLikelihoods = likelihoods
    .map(toFraction)
    .map((likelihood) => (evidence === 'present' ? likelihood : ONE.sub(likelihood)));
  return applyBayesTheorem(
    [...priors.map(toFraction), getRemainingPrior(priors)],
    observedLikelihoods,
  );
}

function formatProbability(probability: Fraction | null): ReadoutValue {
  if (!probability) {
    return NaN;
  }
  return probability.d <= MAX_READABLE_DENOMINATOR
    ? formatFraction(probability)
    : probability.valueOf();
}

function getMessage({ causes, evidenceProbability }: ExactUpdate): ReadoutMessage | undefined {
  if (evidenceProbability.equals(0)) {
    return {
      tone: 'warning',
      title: 'Impossible evidence',
      detail: 'Its probability is 0, so there is no posterior.',
    };
  }
  if (causes.every(({ prior, posterior }) => posterior?.equals(prior))) {
    return {
      tone: 'info',
      title: 'Independent',
      detail: 'The evidence leaves every prior as it was.',
    };
  }
  return undefined;
}

function buildProductTable({ causes }: ExactUpdate, targetIndex: number): ReadoutTable {
  return {
    title: 'Routes to the evidence',
    columnLabels: ['Cause', 'Prior', 'Likelihood', 'Product'],
    rows: causes.map(({ prior, likelihood, joint }, index) => [
      getCauseName(index),
      prior.valueOf(),
      likelihood.valueOf(),
      joint.valueOf(),
    ]),
    highlightedRows: [targetIndex],
  };
}

export function getBayesReadout({ state }: BayesProblem): Readout {
  const { targetIndex } = state.data;
  const update = computeUpdate(state.data);
  const { prior, posterior } = update.causes[targetIndex];
  const causeName = getCauseName(targetIndex);
  const evidenceName = getEvidenceName(state.data);
  const color = getCauseColor(targetIndex);
  const posteriorDetails = update.causes.map((cause, index) => ({
    label: `Posterior of ${getCauseName(index)}`,
    value: formatProbability(cause.posterior),
    color: getCauseColor(index),
  }));
  return {
    figures: [
      { label: `P(${causeName})`, value: prior.valueOf(), color },
      { label: `P(${evidenceName})`, value: update.evidenceProbability.valueOf() },
      { label: `P(${causeName} | ${evidenceName})`, value: posterior?.valueOf() ?? NaN, color },
    ],
    message: getMessage(update),
    details: [
      { label: 'Total probability', value: formatProbability(update.evidenceProbability) },
      ...posteriorDetails,
    ],
    tables: [buildProductTable(update, targetIndex)],
  };
}
