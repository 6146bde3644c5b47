import { add, complex, multiply } from 'mathjs';

const GAUSS_NODES = [-Math.sqrt(0.6), 0, Math.sqrt(0.6)];
const GAUSS_WEIGHTS = [5 / 9, 8 / 9, 5 / 9];

/** Composite three-point Gauss–Legendre quadrature. It never evaluates `f` at an endpoint. */
export function integrateFunction(f, start, end, panelCount = 200) {
  const halfWidth = (end - start) / panelCount / 2;
  let total = 0;
  for (let panel = 0; panel < panelCount; panel += 1) {
    const center = start + (2 * panel + 1) * halfWidth;
    GAUSS_NODES.forEach((node, index) => {
      total += GAUSS_WEIGHTS[index] * f(center + node * halfWidth);
    });
  }
  return total * halfWidth;
}

export function differentiateFunction(f, x, step = 1e-5) {
  return (f(x + step) - f(x - step)) / (2 * step);
}

export function differentiateTwice(f, x, step = 1e-4) {
  return (f(x + step) - 2 * f(x) + f(x - step)) / step ** 2;
}

/** Differentiates `f(...point)` with respect to the coordinate at `index`. */
export function differentiatePartially(f, point, index, step = 1e-5) {
  return differentiateFunction((value) => f(...point.with(index, value)), point[index], step);
}

/** Bisects a sign change of `f`. */
export function findRoot(f, start, end) {
  if (f(start) * f(end) > 0) {
    throw new Error(`f has no sign change between start=${start} and end=${end}`);
  }
  let low = start;
  let high = end;
  for (let iteration = 0; iteration < 60; iteration += 1) {
    const middle = (low + high) / 2;
    if (f(low) * f(middle) <= 0) {
      high = middle;
    } else {
      low = middle;
    }
  }
  return (low + high) / 2;
}

/** Finds the global minimum on [start, end] by repeated grid refinement. */
export function findMinimum(f, start, end) {
  let best = { x: start, value: f(start) };
  let low = start;
  let high = end;
  for (let refinement = 0; refinement < 5; refinement += 1) {
    const step = (high - low) / 400;
    for (let index = 0; index <= 400; index += 1) {
      const x = low + index * step;
      const value = f(x);
      if (value < best.value) {
        best = { x, value };
      }
    }
    low = Math.max(start, best.x - step);
    high = Math.min(end, best.x + step);
  }
  return best;
}

export function findMaximum(f, start, end) {
  const { x, value } = findMinimum((argument) => -f(argument), start, end);
  return { x, value: -value };
}

/** Integrates the system y' = getSlopes(t, y) by RK4 and returns y at `endTime`. */
export function solveOde(getSlopes, startTime, initialState, endTime, stepCount = 2000) {
  const step = (endTime - startTime) / stepCount;
  let state = initialState;
  function advanceState(slopes, duration) {
    return state.map((value, index) => value + duration * slopes[index]);
  }
  for (let index = 0; index < stepCount; index += 1) {
    const time = startTime + index * step;
    const k1 = getSlopes(time, state);
    const k2 = getSlopes(time + step / 2, advanceState(k1, step / 2));
    const k3 = getSlopes(time + step / 2, advanceState(k2, step / 2));
    const k4 = getSlopes(time + step, advanceState(k3, step));
    const meanSlopes = k1.map((_, row) => (k1[row] + 2 * k2[row] + 2 * k3[row] + k4[row]) / 6);
    state = advanceState(meanSlopes, step);
  }
  return state;
}

/** Integrates `f`, a function of a mathjs complex number, anticlockwise round a circle. */
export function integrateOverCircle(f, center, radius, nodeCount = 400) {
  const angleStep = (2 * Math.PI) / nodeCount;
  let total = complex(0, 0);
  for (let index = 0; index < nodeCount; index += 1) {
    const offset = complex({ r: radius, phi: index * angleStep });
    const dz = multiply(offset, complex(0, angleStep));
    total = add(total, multiply(f(add(center, offset)), dz));
  }
  return total;
}

/** Transforms a real `signal` that is zero or negligible outside [start, end]. */
export function computeFourierIntegral(signal, frequency, start, end, panelCount) {
  const [cosinePart, sinePart] = [Math.cos, Math.sin].map((basis) =>
    integrateFunction((t) => signal(t) * basis(frequency * t), start, end, panelCount),
  );
  return complex(cosinePart, -sinePart);
}
