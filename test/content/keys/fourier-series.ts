import { complex } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { listIntegers, sumBy } from '../../support/enumeration';
import { judgeFunctionChoices } from '../../support/functionChoices';
import { integrateFunction } from '../../support/numerics';

/** Computes the Fourier series of `f`, with one period on [start, end], by quadrature. */
function createSeries(f, start, end, panelCount) {
  const period = end - start;
  const frequency = (2 * Math.PI) / period;
  function computeCoefficient(basis, harmonic) {
    const integral = integrateFunction(
      (x) => f(x) * basis(harmonic * frequency * x),
      start,
      end,
      panelCount,
    );
    return (2 * integral) / period;
  }
  function createPartialSum(harmonicCount) {
    const mean = computeCoefficient(Math.cos, 0) / 2;
    const terms = listIntegers(1, harmonicCount).flatMap((harmonic) =>
      [Math.cos, Math.sin].map((basis) => {
        const coefficient = computeCoefficient(basis, harmonic);
        return (x) => coefficient * basis(harmonic * frequency * x);
      }),
    );
    return (x) => mean + sumBy(terms, (evaluateTerm) => evaluateTerm(x));
  }
  return { computeCoefficient, createPartialSum };
}

function computeAveragePower(f, period) {
  return integrateFunction((t) => f(t) ** 2, 0, period) / period;
}

export const checks = {
  'fourier-series-01': () => integrateFunction((t) => (t < 2 ? Math.min(6 * t, 6) : 0), 0, 4) / 4,

  'fourier-series-02': (question) =>
    judgeFunctionChoices(question, ['x'], (f) => {
      const { computeCoefficient } = createSeries(f, -Math.PI, Math.PI, 10);
      return [0, 1, 2, 3].every((n) => isClose(computeCoefficient(Math.cos, n), 0));
    }),

  'fourier-series-03': (question) => {
    const partialSum = createSeries((x) => x * x + 1, 0, 2, 400).createPartialSum(100);
    return matchChoices(question, partialSum(6), { tolerance: 0.01 });
  },

  'fourier-series-04': (question) => {
    const series = createSeries((x) => (x > 0 && x < Math.PI / 2 ? 3 : 0), -Math.PI, Math.PI);
    return matchChoices(question, series.computeCoefficient(Math.sin, 2));
  },

  'fourier-series-05': () =>
    computeAveragePower((t) => 1 + 4 * Math.cos(t) ** 2 + 3 * Math.sin(2 * t), Math.PI),

  'fourier-series-06': (question) => {
    // The real signal with c₃ = 2 + i, its conjugate c₋₃, and no other coefficient.
    function evaluateSignal(t) {
      const phase = (3 * Math.PI * t) / 4;
      return 4 * Math.cos(phase) - 2 * Math.sin(phase);
    }
    const { computeCoefficient } = createSeries((t) => evaluateSignal(t - 2), 0, 8);
    const expected = complex(
      computeCoefficient(Math.cos, 3) / 2,
      -computeCoefficient(Math.sin, 3) / 2,
    );
    return matchChoices(question, expected);
  },

  'fourier-series-07': (question) => {
    const evenExtensionSeries = createSeries((x) => Math.max(1 - Math.abs(x), 0), -2, 2);
    return matchChoices(question, evenExtensionSeries.computeCoefficient(Math.cos, 1));
  },

  'fourier-series-08': () => {
    const { computeCoefficient } = createSeries(Math.exp, 0, 2, 2000);
    return sumBy(listIntegers(1, 250), (index) => computeCoefficient(Math.cos, 2 * index - 1));
  },

  'fourier-series-09': () => {
    const output = createSeries((t) => t, 0, 1).createPartialSum(Math.floor(2.5));
    return (100 * computeAveragePower(output, 1)) / computeAveragePower((t) => t, 1);
  },

  'fourier-series-10': () => {
    const series = createSeries((x) => (x < Math.PI ? x : -(x - Math.PI)), 0, 2 * Math.PI);
    const partialSum = series.createPartialSum(50);
    function hasCoefficient(basis, harmonic, expected) {
      return isClose(series.computeCoefficient(basis, harmonic), expected);
    }
    return {
      A: [0, 2, 4, 6].every(
        (n) => hasCoefficient(Math.cos, n, 0) && hasCoefficient(Math.sin, n, 0),
      ),
      B: [1, 3, 5, 7].every((n) => hasCoefficient(Math.sin, n, 2 / n)),
      C: [1, 3, 5, 7].every((n) => hasCoefficient(Math.cos, n, 0)),
      D: isClose(partialSum(Math.PI), 0, 0.1),
    };
  },
};
