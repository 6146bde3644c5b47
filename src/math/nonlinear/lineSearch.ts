import type { RealFunction } from '../expression/evaluateExpression';
import { measureLength, type PlanePoint } from '../planePoint';
import type { BoundSurface } from './surface';

interface Trial {
  stepSize: number;
  slope: number;
}

const FIRST_STEP_SIZE = 0.25;
const MAX_FIRST_DISTANCE = 0.25;
const MAX_TRIAL_COUNT = 40;
const SLOPE_TOLERANCE = 1e-12;

/** Finds the zero of `getSlope` between a downhill and an uphill trial, by the Illinois method. */
function refineStepSize(getSlope: RealFunction, downhill: Trial, uphill: Trial): number {
  'worklet';
  let older = downhill;
  let newer = uphill;
  for (let count = 0; count < MAX_TRIAL_COUNT; count += 1) {
    const width = newer.stepSize - older.stepSize;
    const isNarrow = Math.abs(width) <= SLOPE_TOLERANCE * newer.stepSize;
    if (isNarrow || !(Math.abs(newer.slope) > SLOPE_TOLERANCE)) {
      break;
    }
    const stepSize = newer.stepSize - (newer.slope * width) / (newer.slope - older.slope);
    const slope = getSlope(stepSize);
    older = slope * newer.slope < 0 ? newer : { stepSize: older.stepSize, slope: older.slope / 2 };
    newer = { stepSize, slope };
  }
  return newer.stepSize;
}

/** Returns the α at the first minimum of f(`point` − α·`gradient`), or NaN if none is found. */
export function searchLine(surface: BoundSurface, point: PlanePoint, gradient: PlanePoint): number {
  'worklet';
  const length = measureLength(gradient);
  // Scaled so that the slope at α = 0 is −1.
  const getSlope = (stepSize: number): number => {
    const x = point.x - stepSize * gradient.x;
    const y = point.y - stepSize * gradient.y;
    return -(surface.dx(x, y) * gradient.x + surface.dy(x, y) * gradient.y) / (length * length);
  };
  let downhill: Trial = { stepSize: 0, slope: -1 };
  let increment = Math.min(FIRST_STEP_SIZE, MAX_FIRST_DISTANCE / length);
  for (let count = 0; count < MAX_TRIAL_COUNT; count += 1) {
    const stepSize = downhill.stepSize + increment;
    const value = surface.value(point.x - stepSize * gradient.x, point.y - stepSize * gradient.y);
    const trial = { stepSize, slope: getSlope(stepSize) };
    if (!Number.isFinite(value)) {
      increment /= 2;
    } else if (trial.slope < 0) {
      downhill = trial;
      increment *= 2;
    } else {
      return refineStepSize(getSlope, downhill, trial);
    }
  }
  return NaN;
}
