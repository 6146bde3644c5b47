import { abs, add, arg, complex, divide, lusolve, multiply, subtract } from 'mathjs';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { compileComplexFunction } from '../../support/complexFunctions';
import { listEvenlySpaced, sumBy } from '../../support/enumeration';
import { judgeFunctionChoices } from '../../support/functionChoices';

/** Returns the velocity of f(z) when z moves with the complex `velocity`. */
function computeImageVelocity(f, z, velocity) {
  const timeStep = 1e-8;
  return divide(subtract(f(add(z, multiply(velocity, timeStep))), f(z)), timeStep);
}

function listCirclePoints(center, radius) {
  return [1, 2, 3, 4, 5, 6].map((phi) => add(center, complex({ r: radius, phi })));
}

function computeDistance(first, second) {
  return abs(subtract(first, second));
}

export const checks = {
  'conformal-mapping-01': () =>
    abs(computeImageVelocity(compileComplexFunction('z^2 + 2z'), complex(2, 4), 1)),

  'conformal-mapping-02': (question) => {
    const f = compileComplexFunction('z^3 + 12z');
    return judgeChoices(question, ([z]) => isClose(computeImageVelocity(f, z, 1), 0, 1e-4));
  },

  'conformal-mapping-03': (question) => {
    const images = listCirclePoints(1, 2).map(compileComplexFunction('2i * z + 3'));
    return judgeChoices(question, ([center, radius]) =>
      images.every((w) => isClose(computeDistance(w, center), radius)),
    );
  },

  'conformal-mapping-04': (question) =>
    judgeFunctionChoices(
      question,
      ['z'],
      (f) => isClose(f(1 + 1e-9), 0) && abs(f(complex(1e-9, -1))) > 1e6 && isClose(f(0), 2),
    ),

  'conformal-mapping-05': () => {
    // Fits u² + v² = 2·centerU·u + 2·centerV·v + offset through three image points.
    const images = [-1, 0, 1].map((x) => divide(1, complex(x, (2 - 3 * x) / 4)));
    const [centerU, centerV] = lusolve(
      images.map((w) => [2 * w.re, 2 * w.im, 1]),
      images.map((w) => abs(w) ** 2),
    ).flat();
    return computeDistance(images[0], complex(centerU, centerV));
  },

  'conformal-mapping-06': () => {
    const f = compileComplexFunction('exp(2z)');
    const margin = 1e-9;
    const images = listEvenlySpaced(-10, -margin, 20).flatMap((x) =>
      listEvenlySpaced(margin, Math.PI / 2 - margin, 20).map((y) => f(complex(x, y))),
    );
    function hasRange(getValue, lowerBound, upperBound) {
      const values = images.map((w) => getValue(w));
      return isClose(lowerBound, Math.min(...values)) && isClose(upperBound, Math.max(...values));
    }
    return {
      A: hasRange(abs, 0, 1) && hasRange(arg, 0, Math.PI / 2),
      B: hasRange(abs, 0, 1) && hasRange(arg, 0, Math.PI),
      C: images.every((w) => abs(w) > 1) && hasRange(arg, 0, Math.PI),
      D: hasRange(abs, 0, 2) && hasRange(arg, 0, Math.PI / 2),
    };
  },

  'conformal-mapping-07': (question) => {
    const f = compileComplexFunction('1 / z^2');
    const angle = arg(computeImageVelocity(f, complex(1, 1), complex(0, 1)));
    return matchChoices(question, angle < 0 ? angle + 2 * Math.PI : angle);
  },

  'conformal-mapping-08': () => {
    const vertices = [complex(0, 0), complex(2, 0), complex(2, 1)];
    const boundary = vertices.flatMap((start, index) => {
      const side = subtract(vertices[(index + 1) % vertices.length], start);
      return listEvenlySpaced(0, 1, 200).map((t) => add(start, multiply(t, side)));
    });
    const images = boundary.map((z) => multiply(z, z));
    // Shoelace formula.
    return sumBy(images, (w, index) => {
      const previous = images.at(index - 1);
      return (previous.re * w.im - previous.im * w.re) / 2;
    });
  },

  'conformal-mapping-09': () => {
    const f = compileComplexFunction('(z + 2) / (z - 1)');
    return {
      A: listCirclePoints(0, 2).every((z) => isClose(computeDistance(f(z), 2), 2)),
      B: listCirclePoints(0, 1.5).every((z) => computeDistance(f(z), 2) < 2),
      C: listCirclePoints(0, 1).every((z) => isClose(f(z).re, -0.5)),
      D: listCirclePoints(0, 3).every((z) => isClose(f(f(z)), z)),
    };
  },

  'conformal-mapping-10': () => {
    // For f = k(z − zero)/(z − pole), |f(x)| = 1 is linear in |k|², Re(pole) and |pole|².
    const zero = complex(1, 2);
    const realPoints = [-1, 0, 2];
    const [squaredScale, poleX, squaredPoleModulus] = lusolve(
      realPoints.map((x) => [computeDistance(x, zero) ** 2, 2 * x, -1]),
      realPoints.map((x) => x * x),
    ).flat();
    const pole = complex(poleX, -Math.sqrt(squaredPoleModulus - poleX ** 2));
    function evaluateMap(z) {
      return multiply(Math.sqrt(squaredScale), divide(subtract(z, zero), subtract(z, pole)));
    }
    return abs(computeImageVelocity(evaluateMap, complex(0, 1), 1));
  },
};
