import { abs, complex, divide, multiply } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listEvenlySpaced } from '../../support/enumeration';
import { judgeFunctionChoices, matchFunctionChoices } from '../../support/functionChoices';
import { computeFourierIntegral, integrateFunction } from '../../support/numerics';

const FREQUENCIES = [0.5, 1, 2.5];

export const checks = {
  'fourier-transform-01': () =>
    integrateFunction((frequency) => 3 * (1 - Math.abs(frequency) / 4), -4, 4) / (2 * Math.PI),

  'fourier-transform-02': (question) =>
    matchFunctionChoices(question, 'omega', FREQUENCIES, (frequency) =>
      computeFourierIntegral((t) => Math.exp(-2 * t), frequency, 1, 15),
    ),

  'fourier-transform-03': (question) =>
    judgeFunctionChoices(question, ['t'], (signal) =>
      FREQUENCIES.every((frequency) =>
        isClose(computeFourierIntegral(signal, frequency, -6, 6, 12).im, 0),
      ),
    ),

  'fourier-transform-04': (question) => {
    function evaluateSignal(t) {
      return (1 + t) * Math.exp(-t * t);
    }
    return judgeChoices(question, ([a, b, c]) =>
      FREQUENCIES.every((frequency) => {
        const expected = computeFourierIntegral((t) => evaluateSignal(2 * t - 6), frequency, -8, 8);
        const scaledTransform = computeFourierIntegral(evaluateSignal, c * frequency, -8, 8);
        return isClose(multiply(complex({ r: a, phi: -b * frequency }), scaledTransform), expected);
      }),
    );
  },

  'fourier-transform-05': () => computeFourierIntegral((t) => 4 * Math.cos(3 * t), 3, -1, 1).re,

  'fourier-transform-06': (question) =>
    matchFunctionChoices(
      question,
      'omega',
      FREQUENCIES,
      (frequency) => computeFourierIntegral((t) => 1 / (t * t + 4), frequency, -400, 400, 2000),
      { tolerance: 1e-4 },
    ),

  'fourier-transform-07': (question) => {
    function evaluateFlatSpectrum(frequency, bandLimit) {
      return Math.abs(frequency) < bandLimit ? 1 : 0;
    }
    // Constant factors are omitted, because only the support of the spectrum matters.
    function convolveSpectra(frequency) {
      function evaluateIntegrand(shift) {
        const ySpectrum = evaluateFlatSpectrum(shift, 3) * evaluateFlatSpectrum(shift, 5);
        return ySpectrum * evaluateFlatSpectrum((frequency - shift) / 2, 3);
      }
      return integrateFunction(evaluateIntegrand, -10, 10);
    }
    const expected = listEvenlySpaced(0, 20, 81).find((value) => convolveSpectra(value) === 0);
    return matchChoices(question, expected);
  },

  'fourier-transform-08': () => {
    function evaluateSignal(t) {
      return Math.min(2 * (t + 1), 2, 3 - t);
    }
    function evaluateIntegrand(frequency) {
      return (frequency * abs(computeFourierIntegral(evaluateSignal, frequency, -1, 3, 160))) ** 2;
    }
    // The integrand decays like 1/ω², so the tail beyond 2·limit equals the octave before it.
    const limit = 12 * Math.PI;
    const lowBand = integrateFunction(evaluateIntegrand, 0, limit, 50);
    const lastOctave = integrateFunction(evaluateIntegrand, limit, 2 * limit, 50);
    return 2 * (lowBand + 2 * lastOctave);
  },

  'fourier-transform-09': () => {
    function evaluateIntegrand(t) {
      return (Math.sin(2 * t) * Math.sin(5 * t) * Math.cos(4 * t)) / (t * t);
    }
    return integrateFunction(evaluateIntegrand, -200, 200, 4000);
  },

  'fourier-transform-10': () => {
    function evaluateResponse(frequency) {
      return divide(complex(2, -frequency), complex(2, frequency));
    }
    const phaseDelays = FREQUENCIES.map(
      (frequency) => -evaluateResponse(frequency).arg() / frequency,
    );
    return {
      A: FREQUENCIES.every((frequency) => isClose(abs(evaluateResponse(frequency)), 1)),
      B: phaseDelays.every((delay) => isClose(delay, phaseDelays[0])),
      C: [0, 0.4, 1].every((t) => {
        const output = multiply(evaluateResponse(2), complex({ r: 1, phi: 2 * t })).re;
        return isClose(output, Math.sin(2 * t));
      }),
      D: FREQUENCIES.every((frequency) => {
        const input = computeFourierIntegral((t) => Math.exp(-2 * t), frequency, 0, 15);
        const output = computeFourierIntegral(
          (t) => (4 * t - 1) * Math.exp(-2 * t),
          frequency,
          0,
          15,
        );
        return isClose(output, multiply(evaluateResponse(frequency), input));
      }),
    };
  },
};
