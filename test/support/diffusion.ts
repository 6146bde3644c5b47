import { listEvenlySpaced } from './enumeration';

const INTERVAL_COUNT = 80;

/**
 * Solves u_t = u_xx + growthRate·u on [0, length] with u = 0 at both ends, by explicit finite
 * differences. Returns a function that reads u(x, endTime) at the grid node nearest to x.
 */
export function simulateDiffusion({ getInitialValue, length, endTime, growthRate = 0 }) {
  const spacing = length / INTERVAL_COUNT;
  // A time step of spacing²/6 cancels the leading truncation error of the diffusion term.
  const stepCount = Math.round((6 * endTime) / spacing ** 2);
  const timeStep = endTime / stepCount;
  function advanceNode(value, index, values) {
    if (index === 0 || index === INTERVAL_COUNT) {
      return 0;
    }
    const curvature = (values[index - 1] - 2 * value + values[index + 1]) / (spacing * spacing);
    return value + timeStep * (curvature + growthRate * value);
  }
  let profile = listEvenlySpaced(0, length, INTERVAL_COUNT + 1).map(getInitialValue);
  for (let step = 0; step < stepCount; step += 1) {
    profile = profile.map(advanceNode);
  }
  return (x) => profile[Math.round(x / spacing)];
}
