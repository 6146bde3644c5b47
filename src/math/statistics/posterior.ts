import type Fraction from 'fraction.js';

import { toFraction } from '../exactFraction';
import { ONE, sumProducts } from '../optimize/exactValues';

interface ExactCause {
  prior: Fraction;
  likelihood: Fraction;
  joint: Fraction;
  /** Null if the evidence has probability 0. */
  posterior: Fraction | null;
}

export interface ExactUpdate {
  causes: ExactCause[];
  evidenceProbability: Fraction;
}

/** Returns 1 minus the sum of `priors`, which is negative if they add up to more than 1. */
export function getRemainingPrior(priors: number[]): Fraction {
  return priors.reduce((remainder, prior) => remainder.sub(toFraction(prior)), ONE);
}

export function applyBayesTheorem(priors: Fraction[], likelihoods: Fraction[]): ExactUpdate {
  const evidenceProbability = sumProducts(priors, likelihoods);
  const causes = priors.map((prior, index) => {
    const likelihood = likelihoods[index];
    const joint = prior.mul(likelihood);
    const posterior = evidenceProbability.equals(0) ? null : joint.div(evidenceProbability);
    return { prior, likelihood, joint, posterior };
  });
  return { causes, evidenceProbability };
}
