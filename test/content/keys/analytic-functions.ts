import { abs, complex, evaluate, lusolve } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import {
  compileComplexFunction,
  satisfiesCauchyRiemann,
  sumResidues,
} from '../../support/complexFunctions';
import { listEvenlySpaced, listTuples } from '../../support/enumeration';
import { judgeFunctionChoices } from '../../support/functionChoices';
import {
  differentiateFunction,
  differentiatePartially,
  differentiateTwice,
  findMaximum,
  integrateFunction,
} from '../../support/numerics';

const SAMPLE_POINTS = listTuples([-0.7, 0.4], 2);

function isAnalyticAtSamples(getRealPart, getImaginaryPart) {
  function evaluateFunction({ re, im }) {
    return complex(getRealPart(re, im), getImaginaryPart(re, im));
  }
  return SAMPLE_POINTS.every(([x, y]) => satisfiesCauchyRiemann(evaluateFunction, complex(x, y)));
}

export const checks = {
  'analytic-functions-01': (question) =>
    judgeChoices(question, ([a, b]) =>
      isAnalyticAtSamples(
        (x, y) => 2 * x + a * y,
        (x, y) => 5 * x + b * y,
      ),
    ),

  'analytic-functions-02': () => evaluate('abs(exp((2 + i)^2))'),

  'analytic-functions-03': (question) =>
    judgeFunctionChoices(question, ['x', 'y'], (u) =>
      SAMPLE_POINTS.every(([x, y]) => {
        const laplacian =
          differentiateTwice((value) => u(value, y), x) +
          differentiateTwice((value) => u(x, value), y);
        return isClose(laplacian, 0, 1e-4);
      }),
    ),

  'analytic-functions-04': (question) =>
    judgeFunctionChoices(question, ['x', 'y'], (v) =>
      isAnalyticAtSamples((x, y) => x * x - y * y + 4 * x * y, v),
    ),

  'analytic-functions-05': (question) => matchChoices(question, evaluate('abs((-1 - i)^(2i))')),

  'analytic-functions-06': () => {
    // By the argument principle, the residues of f'/f add up to the number of zeros.
    const logarithmicDerivative = compileComplexFunction('2 * exp(2z) / (exp(2z) + 4)');
    return sumResidues(logarithmicDerivative, 0, 9).re;
  },

  'analytic-functions-07': (question) => {
    // On the unit circle about z, the first harmonic of u is Re f'(z)·cos θ − Im f'(z)·sin θ.
    function computeFirstHarmonic(basis) {
      function evaluateIntegrand(angle) {
        const x = 1 + Math.cos(angle);
        const y = 2 + Math.sin(angle);
        return (x ** 3 - 3 * x * y * y + 2 * y) * basis(angle);
      }
      return integrateFunction(evaluateIntegrand, 0, 2 * Math.PI) / Math.PI;
    }
    const expected = complex(computeFirstHarmonic(Math.cos), -computeFirstHarmonic(Math.sin));
    return matchChoices(question, expected);
  },

  'analytic-functions-08': () => {
    function evaluateFunction({ re: x, im: y }) {
      return complex(x ** 3 + y * y, 3 * y - 2 * x);
    }
    function isDifferentiable([x, y]) {
      return satisfiesCauchyRiemann(evaluateFunction, complex(x, y));
    }
    const coordinates = listEvenlySpaced(-4, 4, 33);
    const [realSlope, imaginarySlope] = ['re', 'im'].map((part) =>
      differentiateFunction((x) => evaluateFunction(complex(x, 1))[part], -1),
    );
    return {
      A: coordinates.every((y) => isDifferentiable([1, y])),
      B: listTuples(coordinates, 2).filter(isDifferentiable).length === 2,
      C: listTuples([0.99, 1, 1.01], 2).every(isDifferentiable),
      D: isDifferentiable([-1, 1]) && isClose(complex(realSlope, imaginarySlope), complex(3, -2)),
    };
  },

  'analytic-functions-09': () => {
    function evaluateCombination(x, y) {
      return 3 * x * x - 3 * y * y - 2 * x * y - x + 2 * y;
    }
    // By the Cauchy–Riemann equations, the gradient of 2u + v is (2u_x + v_x, u_x − 2v_x).
    function solveForSlopes(x) {
      const gradient = [0, 1].map((axis) =>
        differentiatePartially(evaluateCombination, [x, 0], axis),
      );
      const coefficients = [
        [2, 1],
        [1, -2],
      ];
      return lusolve(coefficients, gradient).flat();
    }
    const [u, v] = [0, 1].map((part) => integrateFunction((x) => solveForSlopes(x)[part], 0, 2, 4));
    return u * u + v * v;
  },

  'analytic-functions-10': () => {
    const f = compileComplexFunction('z^2 + 2z - 3');
    const circleMaxima = [0.25, 0.5, 0.75, 1].map(
      (r) => findMaximum((phi) => abs(f(complex({ r, phi }))), 0, 2 * Math.PI).value,
    );
    return Math.max(...circleMaxima);
  },
};
