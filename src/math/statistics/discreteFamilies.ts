import { sumValues } from '../scalars';
import { roundProbability, type DiscreteDistribution } from './distribution';
import { computeIncompleteBeta, computeLogGamma, computeUpperGamma } from './specialFunctions';

interface WeightedOutcome {
  x: number;
  weight: number;
}

/** Scales the weights to add up to 1, and pools the rows that have the same `x`. */
export function createTabulated(rows: WeightedOutcome[]): DiscreteDistribution {
  'worklet';
  const totalWeight = sumValues(rows.map((row) => row.weight));
  function computeExpectation(getValue: (x: number) => number): number {
    return sumValues(rows.map((row) => row.weight * getValue(row.x))) / totalWeight;
  }
  function getDensity(outcome: number): number {
    return computeExpectation((x) => (x === outcome ? 1 : 0));
  }
  const outcomes = rows
    .map((row) => row.x)
    .filter((x, index, xs) => xs.indexOf(x) === index)
    .sort((first, second) => first - second);
  const probabilities = outcomes.map(getDensity);
  const mode = outcomes[probabilities.indexOf(Math.max(...probabilities))];
  // Measuring from the mode gives a constant variable a variance of exactly 0.
  const mean = mode + computeExpectation((x) => x - mode);
  return {
    kind: 'discrete',
    outcomes,
    mean,
    variance: computeExpectation((x) => (x - mean) ** 2),
    support: { start: outcomes[0], end: outcomes[outcomes.length - 1] },
    mode,
    getDensity,
    getCdf: (limit) => computeExpectation((x) => (x <= limit ? 1 : 0)),
  };
}

export function createBinomial(n: number, p: number): DiscreteDistribution {
  'worklet';
  if (p === 0 || p === 1) {
    return createTabulated([{ x: n * p, weight: 1 }]);
  }
  const logFactorial = computeLogGamma(n + 1);
  function getDensity(k: number): number {
    const logCoefficient = logFactorial - computeLogGamma(k + 1) - computeLogGamma(n - k + 1);
    return roundProbability(Math.exp(logCoefficient + k * Math.log(p) + (n - k) * Math.log1p(-p)));
  }
  function getCdf(x: number): number {
    const k = Math.floor(x);
    if (k < 0) {
      return 0;
    }
    return k >= n ? 1 : roundProbability(computeIncompleteBeta(n - k, k + 1, 1 - p, p));
  }
  return {
    kind: 'discrete',
    mean: n * p,
    variance: n * p * (1 - p),
    support: { start: 0, end: n },
    mode: Math.floor((n + 1) * p),
    getDensity,
    getCdf,
  };
}

export function createPoisson(mean: number): DiscreteDistribution {
  'worklet';
  return {
    kind: 'discrete',
    mean,
    variance: mean,
    support: { start: 0, end: Infinity },
    mode: Math.floor(mean),
    getDensity: (k) => Math.exp(k * Math.log(mean) - mean - computeLogGamma(k + 1)),
    getCdf: (x) => (x < 0 ? 0 : computeUpperGamma(Math.floor(x) + 1, mean)),
  };
}

/** Counts the trials up to and including the first success. */
export function createGeometric(p: number): DiscreteDistribution {
  'worklet';
  return {
    kind: 'discrete',
    mean: 1 / p,
    variance: (1 - p) / (p * p),
    support: { start: 1, end: Infinity },
    mode: 1,
    getDensity: (k) => (1 - p) ** (k - 1) * p,
    getCdf: (x) => (x < 1 ? 0 : 1 - (1 - p) ** Math.floor(x)),
  };
}
