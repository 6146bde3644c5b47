import type { RealFunction } from '../expression/evaluateExpression';
import { createZeros } from '../filledArrays';
import { mergeSamples, type PlotWindow, type Samples } from './samples';

interface Sample {
  x: number;
  y: number;
}

const MAX_JUMP_STEPS = 14;
const MAX_PEAK_STEPS = 36;
/** Two samples that straddle a spike are level for one step, but not for two. */
const MIN_PLATEAU_STEPS = 2;
const MIN_JUMP_PX = 0.5;
const PEAK_TOLERANCE_PX = 0.1;
const MAX_CUSP_SLOPE_RATIO = 1.1;
const ROUNDING_NOISE = 1e-13;
const MIN_PROBE_GAP_PX = 0.25;
const OSCILLATION_RADIUS = 3;

function getSample(samples: Samples, index: number): Sample {
  'worklet';
  return { x: samples.xs[index], y: samples.ys[index] };
}

function sampleMidpoint(f: RealFunction, left: Sample, right: Sample): Sample {
  'worklet';
  const x = (left.x + right.x) / 2;
  return { x, y: f(x) };
}

/**
 * Bisects towards the larger rise. The rise of a continuous function shrinks, and nothing is
 * returned; at a jump or a pole it persists, and a gap is returned between its two sides.
 */
function locateJump(f: RealFunction, start: Sample, end: Sample, plotWindow: PlotWindow): Sample[] {
  'worklet';
  const initialRise = Math.abs(end.y - start.y);
  let left = start;
  let right = end;
  for (let step = 0; step < MAX_JUMP_STEPS; step += 1) {
    const middle = sampleMidpoint(f, left, right);
    if (!Number.isFinite(middle.y)) {
      break;
    }
    if (Math.abs(middle.y - left.y) > Math.abs(right.y - middle.y)) {
      right = middle;
    } else {
      left = middle;
    }
    const rise = Math.abs(right.y - left.y);
    if (rise < initialRise / 3) {
      return [];
    }
    const spansWindow =
      Math.min(left.y, right.y) < plotWindow.yMin && Math.max(left.y, right.y) > plotWindow.yMax;
    if (spansWindow && rise > 4 * initialRise) {
      break;
    }
  }
  return [left, { x: (left.x + right.x) / 2, y: NaN }, right];
}

/** Narrows the bracket round the extremum at `index` and returns the points that shape it. */
function locatePeak(
  f: RealFunction,
  samples: Samples,
  index: number,
  plotWindow: PlotWindow,
): Sample[] {
  'worklet';
  let left = getSample(samples, index - 1);
  let peak = getSample(samples, index);
  let right = getSample(samples, index + 1);
  const direction = Math.sign(2 * peak.y - left.y - right.y);
  const windowEdge = direction > 0 ? plotWindow.yMax : plotWindow.yMin;
  // The tail of a narrow spike is far below a pixel high, so the tolerance is also relative.
  const tolerance = Math.min(
    PEAK_TOLERANCE_PX / plotWindow.yScale,
    Math.abs(2 * peak.y - left.y - right.y) / 3,
  );
  const probes: Sample[] = [];
  let plateauStepCount = 0;
  for (let step = 0; step < MAX_PEAK_STEPS; step += 1) {
    if (direction * (left.y - windowEdge) > 0 && direction * (right.y - windowEdge) > 0) {
      return [...probes, { x: peak.x, y: NaN }];
    }
    const leftProbe = sampleMidpoint(f, left, peak);
    const rightProbe = sampleMidpoint(f, peak, right);
    probes.push(leftProbe, rightProbe);
    if (direction * (leftProbe.y - peak.y) > 0) {
      right = peak;
      peak = leftProbe;
    } else if (direction * (rightProbe.y - peak.y) > 0) {
      left = peak;
      peak = rightProbe;
    } else {
      left = leftProbe;
      right = rightProbe;
    }
    const prominence = Math.abs(2 * peak.y - left.y - right.y);
    // Beside a jump the prominence never shrinks, but one side stays level with the peak.
    const isLevel = Math.min(Math.abs(peak.y - left.y), Math.abs(peak.y - right.y)) <= tolerance;
    const isNarrow = (right.x - left.x) * plotWindow.xScale < MIN_PROBE_GAP_PX;
    plateauStepCount = isLevel && isNarrow ? plateauStepCount + 1 : 0;
    const isPlateau = plateauStepCount === MIN_PLATEAU_STEPS;
    if (!Number.isFinite(prominence) || prominence <= tolerance || isPlateau) {
      break;
    }
  }
  const distinctProbes = probes.filter(
    ({ x, y }) =>
      !Number.isFinite(y) || Math.abs(x - peak.x) * plotWindow.xScale > MIN_PROBE_GAP_PX,
  );
  return [...distinctProbes, peak];
}

/** A jump beside an extremum reverses the slope three times. More reversals mean a dense band. */
function isOscillating(slopes: number[], index: number): boolean {
  'worklet';
  const end = Math.min(slopes.length - 1, index + OSCILLATION_RADIUS);
  let reversalCount = 0;
  for (let other = Math.max(0, index - OSCILLATION_RADIUS); other < end; other += 1) {
    if (slopes[other] * slopes[other + 1] < 0) {
      reversalCount += 1;
    }
  }
  return reversalCount > 3;
}

/** A smooth extremum steepens away from its tip, sample `index`; a spike or a cusp flattens. */
function isSharpExtremum(slopes: number[], index: number): boolean {
  'worklet';
  const leftRatio = (slopes[index - 2] ?? 0) / slopes[index - 1];
  const rightRatio = (slopes[index + 1] ?? 0) / slopes[index];
  const smallerRatio = Math.min(leftRatio, rightRatio);
  // A negative ratio is the second reversal of a pole, which locateJump handles.
  return smallerRatio >= 0 && smallerRatio < MAX_CUSP_SLOPE_RATIO;
}

function listSlopes({ xs, ys }: Samples): number[] {
  'worklet';
  const count = xs.length - 1;
  const slopes = createZeros(count);
  for (let index = 0; index < count; index += 1) {
    const y = ys[index];
    const rise = ys[index + 1] - y;
    const relativeRise = rise / y;
    // An interval that touches a gap, or rises only by rounding error, counts as flat.
    const isSloped = relativeRise > ROUNDING_NOISE || relativeRise < -ROUNDING_NOISE;
    slopes[index] = isSloped ? rise / (xs[index + 1] - xs[index]) : 0;
  }
  return slopes;
}

/** Adds a gap at each jump and pole of `f`, and the tip of each spike and cusp. */
export function locateSingularities(
  f: RealFunction,
  samples: Samples,
  plotWindow: PlotWindow,
): Samples {
  'worklet';
  const slopes = listSlopes(samples);
  const lastIndex = slopes.length - 1;
  const extras: Sample[] = [];
  for (let index = 0; index <= lastIndex; index += 1) {
    const previous = index > 0 ? slopes[index - 1] : 0;
    const slope = slopes[index];
    const next = index < lastIndex ? slopes[index + 1] : 0;
    const reverses = (previous > 0 && slope < 0) || (previous < 0 && slope > 0);
    const isSteepest = slope * slope > previous * previous && slope * slope > next * next;
    if ((!reverses && !isSteepest) || isOscillating(slopes, index)) {
      continue;
    }
    const left = getSample(samples, index);
    const right = getSample(samples, index + 1);
    const excessSlope = Math.abs(slope) - Math.min(Math.abs(previous), Math.abs(next));
    const excessRisePx = excessSlope * (right.x - left.x) * plotWindow.yScale;
    if ((isSteepest && excessRisePx > MIN_JUMP_PX) || (reverses && slope * next < 0)) {
      extras.push(...locateJump(f, left, right, plotWindow));
    }
    if (reverses && isSharpExtremum(slopes, index)) {
      extras.push(...locatePeak(f, samples, index, plotWindow));
    }
  }
  if (extras.length === 0) {
    return samples;
  }
  extras.sort((first, second) => first.x - second.x);
  return mergeSamples(samples, { xs: extras.map(({ x }) => x), ys: extras.map(({ y }) => y) });
}
