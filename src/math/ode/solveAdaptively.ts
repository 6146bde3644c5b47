import { clampValue } from '../scalars';
import { stepByRk4 } from './explicitSteps';
import { mayContainEvent, type InitialValueProblem } from './initialValueProblem';

interface StepControl {
  /** One step's error is at most `absoluteTolerance` + `relativeTolerance`·|y|. */
  absoluteTolerance: number;
  relativeTolerance: number;
  minStep: number;
  maxStep: number;
  maxAttemptCount: number;
}

export interface AdaptiveSolution {
  /** "singular" means that the step size collapsed, at a blow-up, a domain edge or an event. */
  outcome: 'reached' | 'singular' | 'overflow' | 'attemptLimit';
  /** The last point reached. */
  x: number;
  y: number;
  /** Interleaved x and y of every point reached. */
  coordinates: number[];
}

const OVERFLOW_MAGNITUDE = 1e100;
const MIN_RELATIVE_STEP = 1e-14;
/** Two RK4 half steps differ from one full step by 2⁴ − 1 times their own error. */
const RICHARDSON_DIVISOR = 15;
const SAFETY_FACTOR = 0.8;
const MIN_STEP_FACTOR = 0.2;
const MAX_STEP_FACTOR = 4;

function getStepFactor(error: number, tolerance: number): number {
  'worklet';
  const factor = SAFETY_FACTOR * (tolerance / Math.abs(error)) ** (1 / 5);
  return Number.isNaN(factor)
    ? MIN_STEP_FACTOR
    : clampValue(factor, MIN_STEP_FACTOR, MAX_STEP_FACTOR);
}

/** Integrates from x0 to `xEnd`, in either direction, by RK4 with step doubling. */
export function solveAdaptively(
  { f, singularEvents, branchEvents, x0, y0 }: InitialValueProblem,
  xEnd: number,
  control: StepControl,
): AdaptiveSolution {
  'worklet';
  const direction = Math.sign(xEnd - x0);
  const events = singularEvents.concat(branchEvents);
  const coordinates = [x0, y0];
  let x = x0;
  let y = y0;
  let stepSize = control.maxStep;
  for (let attempt = 0; attempt < control.maxAttemptCount && x !== xEnd; attempt += 1) {
    const nextX = stepSize >= Math.abs(xEnd - x) ? xEnd : x + direction * stepSize;
    const h = nextX - x;
    const middleY = stepByRk4(f, x, y, h / 2);
    const nextY = stepByRk4(f, x + h / 2, middleY, h / 2);
    // Rejecting such steps makes the step size collapse at the event.
    const error = mayContainEvent(events, [x, y, x + h / 2, middleY, nextX, nextY])
      ? Infinity
      : (nextY - stepByRk4(f, x, y, h)) / RICHARDSON_DIVISOR;
    const tolerance = control.absoluteTolerance + control.relativeTolerance * Math.abs(y);
    if (Math.abs(error) <= tolerance) {
      y = nextY + error;
      coordinates.push(x + h / 2, middleY, nextX, y);
      x = nextX;
    }
    if (Math.abs(y) > OVERFLOW_MAGNITUDE) {
      return { outcome: 'overflow', x, y, coordinates };
    }
    const nextStepSize = Math.abs(h) * getStepFactor(error, tolerance);
    const minStep = Math.max(control.minStep, MIN_RELATIVE_STEP * Math.abs(x));
    if (x !== xEnd && nextStepSize < Math.min(minStep, Math.abs(h))) {
      return { outcome: 'singular', x, y, coordinates };
    }
    stepSize = Math.min(nextStepSize, control.maxStep);
  }
  return { outcome: x === xEnd ? 'reached' : 'attemptLimit', x, y, coordinates };
}
