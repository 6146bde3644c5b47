import { isClose } from './choices';
import { listTuples } from './enumeration';
import { differentiatePartially } from './numerics';

// Mixed magnitudes put samples on parabolas through the point, which detects degenerate saddles.
const OFFSETS = [0, 0.005, -0.005, 0.02, -0.02, 0.1, -0.1];

/** Classifies `point` for `f(...point)` as "not critical", "minimum", "maximum" or "saddle". */
export function classifyBySampling(f, point) {
  const isCritical = point.every((_, index) => isClose(differentiatePartially(f, point, index), 0));
  if (!isCritical) {
    return 'not critical';
  }
  const differences = listTuples(OFFSETS, point.length).map((offsets) => {
    const sample = point.map((coordinate, index) => coordinate + offsets[index]);
    return f(...sample) - f(...point);
  });
  if (differences.every((difference) => difference >= 0)) {
    return 'minimum';
  }
  return differences.every((difference) => difference <= 0) ? 'maximum' : 'saddle';
}
