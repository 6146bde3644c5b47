import { prod } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import {
  listCombinations,
  listEvenlySpaced,
  listIntegers,
  listTuples,
  sumBy,
} from '../../support/enumeration';

/** A sample space is an array of `{ outcome, weight }`. The weights need not add up to 1. */
function createUniformSpace(outcomes) {
  return outcomes.map((outcome) => ({ outcome, weight: 1 }));
}

/** Each outcome lists one boolean per independent trial; the weights add up to `totalWeight`. */
function createTrialSpace(successProbabilities, totalWeight = 1) {
  return listTuples([true, false], successProbabilities.length).map((outcome) => {
    const factors = successProbabilities.map((p, index) => (outcome[index] ? p : 1 - p));
    return { outcome, weight: totalWeight * prod(factors) };
  });
}

function computeProbability(space, event, condition = () => true) {
  const reducedSpace = space.filter(({ outcome }) => condition(outcome));
  const eventWeight = sumBy(reducedSpace, ({ outcome, weight }) => (event(outcome) ? weight : 0));
  return eventWeight / sumBy(reducedSpace, ({ weight }) => weight);
}

function countSuccesses(trials) {
  return trials.filter(Boolean).length;
}

export const checks = {
  'probability-01': (question) => {
    const space = createTrialSpace([0.6, 0.3]);
    const expected = computeProbability(space, (buses) => countSuccesses(buses) === 1);
    return matchChoices(question, expected);
  },

  'probability-02': () => {
    const countsByShift = { day: [90, 8, 2], night: [65, 10, 5] };
    const space = Object.entries(countsByShift).flatMap(([shift, counts]) =>
      counts.map((weight, column) => ({ outcome: { shift, hasPassed: column === 0 }, weight })),
    );
    return computeProbability(
      space,
      (part) => part.shift === 'night',
      (part) => !part.hasPassed,
    );
  },

  'probability-03': (question) => {
    const space = createUniformSpace(listCombinations(listIntegers(1, 8), 3));
    const expected = computeProbability(space, (fuses) => fuses.some((fuse) => fuse <= 3));
    return matchChoices(question, expected);
  },

  'probability-04': () =>
    computeProbability(
      createTrialSpace([0.04, 0.9, 0.95]),
      ([isCracked]) => isCracked,
      ([isCracked, flagsIfCracked, clearsIfSound]) => (isCracked ? flagsIfCracked : !clearsIfSound),
    ),

  'probability-05': () => {
    const space = createUniformSpace(listIntegers(1, 20));
    const [eventE, eventF, eventG] = [2, 5, 3].map((divisor) => (value) => value % divisor === 0);
    function areIndependent(first, second) {
      return isClose(computeProbability(space, first, second), computeProbability(space, first));
    }
    return {
      A: areIndependent(eventE, eventF),
      B: areIndependent(eventE, eventG),
      C: areIndependent(eventF, eventG),
      D: isClose(computeProbability(space, eventF, eventG), 1 / 6),
    };
  },

  'probability-06': (question) => {
    const expected = computeProbability(
      createTrialSpace([0.9, 0.8, 0.5]),
      (sensors) => sensors[2],
      (sensors) => countSuccesses(sensors) >= 2,
    );
    return matchChoices(question, expected);
  },

  'probability-07': (question) => {
    const points = listEvenlySpaced(0, 3, 300).flatMap((x) =>
      listEvenlySpaced(0, 2, 300).map((y) => [x, y]),
    );
    const expected = computeProbability(
      createUniformSpace(points),
      ([x, y]) => x + y < 3,
      ([x, y]) => x > y,
    );
    return matchChoices(question, expected, { tolerance: 0.005 });
  },

  'probability-08': () => {
    // Entry k is the probability that the game continues with a current run of k low rolls.
    let runProbabilities = [1, 0];
    let winProbability = 0;
    for (let roll = 0; roll < 100; roll += 1) {
      const nextProbabilities = [0, 0];
      for (const [runLength, probability] of runProbabilities.entries()) {
        for (const face of listIntegers(1, 6)) {
          const nextRunLength = face <= 4 ? runLength + 1 : 0;
          if (face === 6) {
            winProbability += probability / 6;
          } else if (nextRunLength < 2) {
            nextProbabilities[nextRunLength] += probability / 6;
          }
        }
      }
      runProbabilities = nextProbabilities;
    }
    return winProbability;
  },

  'probability-09': () =>
    computeProbability(
      [...createTrialSpace(Array(4).fill(0.1), 0.7), ...createTrialSpace(Array(4).fill(0.4), 0.3)],
      (faults) => faults[3],
      (faults) => countSuccesses(faults.slice(0, 3)) === 2,
    ),

  'probability-10': () => {
    // The third trial decides whether a single fault sounds the alarm.
    const space = createTrialSpace([0.2, 0.4, 0.5]);
    function soundsAlarm([hasE, hasF, detectsSingleFault]) {
      return (hasE && hasF) || (hasE !== hasF && detectsSingleFault);
    }
    const posterior = computeProbability(space, ([hasE]) => hasE, soundsAlarm);
    const posteriorGivenF = computeProbability(
      space,
      ([hasE]) => hasE,
      (outcome) => soundsAlarm(outcome) && outcome[1],
    );
    return {
      A: isClose(computeProbability(space, soundsAlarm), 0.52),
      B: isClose(posterior, 0.7),
      C: isClose(posteriorGivenF, 1 / 3),
      D: isClose(posteriorGivenF, posterior),
    };
  },
};
