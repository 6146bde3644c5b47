import { dot } from 'mathjs';

import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import { computeCurl } from '../../support/differentialCalculus';
import { integrateFunction } from '../../support/numerics';
import {
  computeFlux,
  integrateAlongPath,
  integrateOverSurface,
} from '../../support/parametricIntegrals';

const FULL_TURN = [0, 2 * Math.PI];

function convertCylindrical(radius, angle, z) {
  return [radius * Math.cos(angle), radius * Math.sin(angle), z];
}

/** Parametrizes the graph of `getHeight(x, y)` by radius and angle, with an upward normal. */
function parametrizePolarGraph(getHeight) {
  return (radius, angle) => {
    const [x, y] = convertCylindrical(radius, angle, 0);
    return [x, y, getHeight(x, y)];
  };
}

export const checks = {
  'surface-integrals-01': (question) => {
    const field = (x, y, z) => [y, x, x * z];
    const getPoint = (x, y) => [x, y, 3];
    return matchChoices(question, computeFlux(field, getPoint, [0, 2], [0, 4]));
  },

  'surface-integrals-02': () => {
    const field = (x, y, z) => [2 * x + y * z, x ** 2 - y, 4 * z];
    const getSidePoint = parametrizePolarGraph((x, y) => 2 * (1 - Math.hypot(x, y) / 3));
    const getBasePoint = parametrizePolarGraph(() => 0);
    const sideFlux = computeFlux(field, getSidePoint, [0, 3], FULL_TURN);
    const baseFlux = -computeFlux(field, getBasePoint, [0, 3], FULL_TURN);
    return (sideFlux + baseFlux) / Math.PI;
  },

  'surface-integrals-03': (question) => {
    const getPoint = parametrizePolarGraph((x, y) => (7 - 2 * x - y) / 2);
    const area = integrateOverSurface(() => 1, getPoint, [0, 2], FULL_TURN);
    return matchChoices(question, area);
  },

  'surface-integrals-04': () => {
    const getPoint = (angle, z) => convertCylindrical(2, angle, z);
    return integrateOverSurface((x, _y, z) => x ** 2 + z, getPoint, FULL_TURN, [0, 3]);
  },

  'surface-integrals-05': (question) => {
    const field = (x, y, z) => [2 * z - y, 3 * x, 4 * y + z ** 2];
    const getPlanePoint = parametrizePolarGraph((x, y) => 5 - 2 * x - y);
    const circulation = integrateAlongPath(field, (angle) => getPlanePoint(1, angle), ...FULL_TURN);
    return matchChoices(question, circulation);
  },

  'surface-integrals-06': (question) =>
    judgeChoiceTexts(question, (text) => {
      // On the unit sphere the normal is the position vector, and dS = dz d(angle).
      function getNormalComponent(z, angle) {
        const [x, y] = convertCylindrical(Math.sqrt(1 - z ** 2), angle, z);
        return dot(readChoiceValues(text, { x, y, z }), [x, y, z]);
      }
      const integrateRing = (z) =>
        integrateFunction((angle) => getNormalComponent(z, angle), ...FULL_TURN, 5);
      return isClose(integrateFunction(integrateRing, -1, 1, 2), 0);
    }),

  'surface-integrals-07': (question) => {
    const field = (x, y, z) => [y, x, z];
    const getPoint = (x, y) => [x, y, x * y];
    return matchChoices(question, computeFlux(field, getPoint, [0, 1], [0, 2]));
  },

  'surface-integrals-08': () => {
    const field = (x, y, z) => [x * z + Math.sin(y), y + Math.exp(x), x ** 2 + 1];
    const getPoint = parametrizePolarGraph((x, y) => 4 - x ** 2 - y ** 2);
    return computeFlux(field, getPoint, [0, 2], FULL_TURN);
  },

  'surface-integrals-09': () => {
    const field = (...point) =>
      point.map((coordinate) => coordinate + (6 * coordinate) / Math.hypot(...point) ** 3);
    const getPoint = (x, fraction) => [x, (2 - x) * fraction, (2 - x) * (1 - fraction)];
    return computeFlux(field, getPoint, [0, 2], [0, 1]);
  },

  'surface-integrals-10': (question) => {
    const field = (x, y, z) => [y * z + x ** 3, x * z ** 2, x * y * z];
    const getCurl = (...point) => computeCurl(field, point);
    const getPoint = (polarAngle, azimuth) =>
      convertCylindrical(5 * Math.sin(polarAngle), azimuth, 5 * Math.cos(polarAngle));
    return matchChoices(
      question,
      computeFlux(getCurl, getPoint, [0, Math.acos(-3 / 5)], FULL_TURN),
    );
  },
};
