import { det } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { simulateDiffusion } from '../../support/diffusion';
import { listEvenlySpaced, listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { judgeFunctionChoices, matchFunctionChoices } from '../../support/functionChoices';
import {
  differentiatePartially,
  differentiateTwice,
  findMaximum,
  findMinimum,
  integrateFunction,
} from '../../support/numerics';

const SAMPLE_POINTS = listTuples([0.1, 0.4], 2);
// This value of diffusivity·timeStep/spacing² cancels the leading truncation error.
const MESH_RATIO = 1 / 6;

/** Mirrors `values` at both ends, which imposes u_x = 0 there. */
function computeSecondDifference(values, index) {
  const left = values[index - 1] ?? values[index + 1];
  const right = values[index + 1] ?? values[index - 1];
  return left - 2 * values[index] + right;
}

function advanceHeatProfile(values) {
  return values.map((value, index) => value + MESH_RATIO * computeSecondDifference(values, index));
}

export const checks = {
  'pdes-01': (question) =>
    judgeChoices(question, ([k]) => {
      const principalPart = [
        [2, 12 / 2],
        [12 / 2, k],
      ];
      return isClose(det(principalPart), 0);
    }),

  'pdes-02': (question) =>
    judgeFunctionChoices(question, ['x', 't'], (u) =>
      SAMPLE_POINTS.every(([x, t]) => {
        const acceleration = differentiateTwice((time) => u(x, time), t);
        const curvature = differentiateTwice((position) => u(position, t), x);
        return isClose(acceleration, 9 * curvature, 1e-4);
      }),
    ),

  'pdes-03': () => {
    // The nodes are at x = 0, 1, ..., 5.
    let profile = [20, 0, 0, 0, 0, 80];
    for (let step = 0; step < 1000; step += 1) {
      profile = [20, ...advanceHeatProfile(profile).slice(1, -1), 80];
    }
    return profile[2];
  },

  'pdes-04': (question) => {
    const diffusivity = 2;
    function simulateMidpoint(t) {
      const readTemperature = simulateDiffusion({
        getInitialValue: (x) => 4 * Math.sin(x) ** 3,
        length: Math.PI,
        endTime: diffusivity * t,
      });
      return readTemperature(Math.PI / 2);
    }
    return matchFunctionChoices(question, 't', [0.05, 0.2], simulateMidpoint, { tolerance: 1e-3 });
  },

  'pdes-05': () => {
    // Leapfrog scheme at Courant number 1. The ends of the grid are too far away to reach x = 1.
    const nodes = listEvenlySpaced(-2, 4, 601);
    const timeStep = (nodes[1] - nodes[0]) / 2;
    let previous = nodes.map((x) => 2 * x);
    let current = nodes.map((x) => 2 * x + timeStep * 3 * x * x);
    for (let step = 1; step < Math.round(1 / timeStep); step += 1) {
      const next = current.map(
        (value, index) => 2 * value - previous[index] + computeSecondDifference(current, index),
      );
      previous = current;
      current = next;
    }
    return current[nodes.indexOf(1)];
  },

  'pdes-06': (question) =>
    judgeFunctionChoices(question, ['x', 't'], (u) =>
      SAMPLE_POINTS.every(([x, t]) => {
        const [slope, rate] = [0, 1].map((axis) => differentiatePartially(u, [x, t], axis));
        return isClose(rate + 3 * slope, -u(x, t)) && isClose(u(x, 0), Math.cos(x));
      }),
    ),

  'pdes-07': (question) => {
    // Along y = 2, u_x is its value 1 on the x-axis plus the integral of u_xy.
    function computeSlope(x) {
      return 1 + integrateFunction((y) => 6 * x * x * y, 0, 2, 10);
    }
    const boundaryValue = 1 + 2 ** 2;
    return matchChoices(question, boundaryValue + integrateFunction(computeSlope, 0, 1, 10));
  },

  'pdes-08': () => {
    const nodes = listEvenlySpaced(0, Math.PI, 161);
    const timeStep = (MESH_RATIO * nodes[1] ** 2) / 0.1;
    let profile = nodes.map((x) => 6 * Math.sin(x) ** 2);
    let time = 0;
    while (Math.max(...profile) > 2 * Math.min(...profile)) {
      profile = advanceHeatProfile(profile);
      time += timeStep;
    }
    return time;
  },

  'pdes-09': () =>
    sumBy(listIntegers(1, 100), (mode) => {
      const wavenumber = (mode * Math.PI) / 4;
      const coefficient =
        integrateFunction((x) => Math.min(3 * x, 4 - x) * Math.sin(wavenumber * x), 0, 4) / 2;
      return coefficient * Math.sin(wavenumber * 3) * Math.cos(wavenumber * 2 * 1.75);
    }),

  'pdes-10': () => {
    function getBoundaryValue(angle) {
      return 4 * Math.cos(angle) ** 2 + 2 * Math.sin(angle);
    }
    function evaluatePoissonIntegral(x) {
      function evaluateIntegrand(angle) {
        return (getBoundaryValue(angle) * (4 - x * x)) / (4 - 4 * x * Math.cos(angle) + x * x);
      }
      return integrateFunction(evaluateIntegrand, 0, 2 * Math.PI) / (2 * Math.PI);
    }
    return {
      A: isClose(evaluatePoissonIntegral(0), 2),
      B: isClose(evaluatePoissonIntegral(1), 3),
      C: isClose(findMaximum(getBoundaryValue, 0, 2 * Math.PI).value, 4.25),
      D: isClose(findMinimum(getBoundaryValue, 0, 2 * Math.PI).value, 0),
    };
  },
};
