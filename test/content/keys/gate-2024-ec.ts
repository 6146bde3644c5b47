import { abs, compile, complex, det, polynomialRoot } from 'mathjs';

import { satisfiesEquations } from '../../support/choiceEquations';
import { isClose, judgeChoiceTexts, matchChoices } from '../../support/choices';
import { listCombinations, sumBy } from '../../support/enumeration';
import {
  differentiateFunction,
  differentiatePartially,
  differentiateTwice,
  findRoot,
  integrateFunction,
  integrateOverCircle,
} from '../../support/numerics';

export const checks = {
  'gate-2024-ec-q11': (question) => {
    const y = (t) => (3 * t + 0.7) * Math.exp(-2 * t);
    const scopes = [0.2, 1].map((t) => ({
      y: y(t),
      p: differentiateFunction(y, t),
      q: differentiateTwice(y, t),
    }));
    return judgeChoiceTexts(question, (text) => {
      const homogeneousEquation = text.replace("y''", 'q').replace("y'", 'p').replace('f(t)', '0');
      return scopes.every((scope) => satisfiesEquations(homogeneousEquation, scope));
    });
  },

  'gate-2024-ec-q24': () => {
    // H(z) corresponds to the difference equation y[n] = y[n − 2]/9 + 2x[n] + 3x[n − 2].
    const getImpulse = (n) => (n === 0 ? 1 : 0);
    const response = [];
    for (let n = 0; n < 200; n += 1) {
      response.push((response[n - 2] ?? 0) / 9 + 2 * getImpulse(n) + 3 * getImpulse(n - 2));
    }
    const tail = response.slice(100);
    return {
      A: isClose(sumBy(tail, Math.abs), 0),
      B: polynomialRoot(3, 0, 2).every((zero) => abs(zero) < 1),
      C: response[0] === 2,
      D: tail.every((value) => isClose(value, 0)),
    };
  },

  'gate-2024-ec-q25': () => {
    // This flow along the x-axis, with speed x, satisfies the continuity equation.
    // V is the box 1 ≤ x ≤ 2 with unit cross-section, so only its two x-faces carry flux.
    const getDensity = (x, t) => Math.exp(-t) * (1 + (x * Math.exp(-t)) ** 2);
    const time = 0.3;
    const getFluxDensity = (x) => getDensity(x, time) * x;
    const massRate = integrateFunction(
      (x) => differentiateFunction((t) => getDensity(x, t), time),
      1,
      2,
    );
    const outwardFlux = getFluxDensity(2) - getFluxDensity(1);
    const divergenceIntegral = integrateFunction(
      (x) => differentiateFunction(getFluxDensity, x),
      1,
      2,
    );
    return {
      A: isClose(massRate, -outwardFlux),
      B: isClose(massRate, outwardFlux),
      C: isClose(massRate, -divergenceIntegral),
      D: isClose(massRate, divergenceIntegral),
    };
  },

  'gate-2024-ec-q30': () => {
    const listVectors = (alpha) => [
      [2, -3, alpha],
      [3, -1, 3],
      [1, -5, 7],
    ];
    return findRoot((alpha) => det(listVectors(alpha)), -100, 100);
  },

  'gate-2024-ec-q33': () => {
    const getJointDensity = () => 1;
    return integrateFunction((x) => integrateFunction(getJointDensity, 0, x, 2), 0, 1);
  },

  'gate-2024-ec-q43': (question) => {
    const integrand = compile('sin(pi * z) / (z^2 * (z - 2))');
    const integral = integrateOverCircle((z) => integrand.evaluate({ z }), 0, 3);
    return matchChoices(question, integral, { scope: { j: complex(0, 1) } });
  },

  'gate-2024-ec-q54': () => {
    // A sample field whose line integrals are path-independent.
    const components = [(x, y, z) => 2 * x * y + z, (x, y) => x ** 2 + Math.cos(y), (x) => x];
    function integrateAlongCurve(getPoint) {
      return sumBy(components, (component, axis) => {
        const getVelocity = (t) => differentiateFunction((s) => getPoint(s)[axis], t, 1e-4);
        return integrateFunction((t) => component(...getPoint(t)) * getVelocity(t), 0, 1);
      });
    }
    function getLoopPoint(t) {
      const angle = 2 * Math.PI * t;
      return [1 + Math.cos(angle), Math.sin(angle), Math.sin(angle + 1)];
    }
    const getPotential = (x, y, z) => integrateAlongCurve((t) => [t * x, t * y, t * z]);
    const point = [0.4, 1.1, -0.7];
    const getPartial = (index, axis) => differentiatePartially(components[index], point, axis);
    const divergence = sumBy([0, 1, 2], (axis) => getPartial(axis, axis));
    return {
      A: isClose(integrateAlongCurve(getLoopPoint), 0),
      B: components.every((component, axis) =>
        isClose(differentiatePartially(getPotential, point, axis), component(...point)),
      ),
      C: isClose(divergence, 0),
      D: listCombinations([0, 1, 2], 2).every(([first, second]) =>
        isClose(getPartial(first, second), getPartial(second, first)),
      ),
    };
  },
};
