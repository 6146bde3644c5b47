import { isClose } from './choices';

/** Returns the probability of `event`, a predicate on the equally likely `outcomes`. */
export function computeProbability(outcomes, event) {
  return outcomes.filter(event).length / outcomes.length;
}

export function areIndependent(outcomes, firstEvent, secondEvent) {
  return isClose(
    computeProbability(outcomes, (outcome) => firstEvent(outcome) && secondEvent(outcome)),
    computeProbability(outcomes, firstEvent) * computeProbability(outcomes, secondEvent),
  );
}
