import { mergeSamples, type PlotWindow, type Samples } from './samples';

export type BatchFunction = (xs: number[]) => number[];

const INITIAL_SPACING_PX = 6;
const MIN_INTERVAL_COUNT = 8;
const MAX_REFINEMENT_ROUNDS = 5;
/** Refinement stops before the sample count exceeds this multiple of the initial count. */
const MAX_GROWTH_FACTOR = 12;
/** A sample this far from the chord of its neighbours leaves a drawing error of a quarter of it. */
const MAX_BEND_PX = 1;
const GOLDEN_RATIO = 0.6180339887;

function listInitialPositions(start: number, end: number, xScale: number): number[] {
  'worklet';
  const intervalCount = Math.max(
    MIN_INTERVAL_COUNT,
    Math.ceil(((end - start) * xScale) / INITIAL_SPACING_PX),
  );
  const spacing = (end - start) / intervalCount;
  const xs = [start];
  for (let index = 1; index < intervalCount; index += 1) {
    // Uneven spacing keeps a periodic function from aliasing to a smooth one.
    const jitter = 0.3 * (((index * GOLDEN_RATIO) % 1) - 0.5);
    xs.push(start + (index + jitter) * spacing);
  }
  xs.push(end);
  return xs;
}

/** Lists the midpoints of the intervals on both sides of each visible bend. */
function listRefinementPositions({ xs, ys }: Samples, plotWindow: PlotWindow): number[] {
  'worklet';
  const { xScale, yScale, yMin, yMax } = plotWindow;
  const maxBendSquared = MAX_BEND_PX * MAX_BEND_PX;
  const lastIndex = xs.length - 1;
  const positions: number[] = [];
  let lastBentIndex = -1;
  for (let index = 1; index < lastIndex; index += 1) {
    const previousX = xs[index - 1];
    const previousY = ys[index - 1];
    const x = xs[index];
    const y = ys[index];
    const nextX = xs[index + 1];
    const nextY = ys[index + 1];
    const chordX = (nextX - previousX) * xScale;
    const chordY = (nextY - previousY) * yScale;
    const cross = chordX * (y - previousY) * yScale - chordY * (x - previousX) * xScale;
    const isBent = cross * cross > maxBendSquared * (chordX * chordX + chordY * chordY);
    if (isBent && Math.min(previousY, y, nextY) <= yMax && Math.max(previousY, y, nextY) >= yMin) {
      if (lastBentIndex !== index - 1) {
        positions.push((previousX + x) / 2);
      }
      positions.push((x + nextX) / 2);
      lastBentIndex = index;
    }
  }
  return positions;
}

/** Samples [start, end] every few pixels, then more densely where the graph bends. */
export function sampleAdaptively(
  evaluate: BatchFunction,
  start: number,
  end: number,
  plotWindow: PlotWindow,
): Samples {
  'worklet';
  const initialXs = listInitialPositions(start, end, plotWindow.xScale);
  const maxCount = initialXs.length * MAX_GROWTH_FACTOR;
  let samples: Samples = { xs: initialXs, ys: evaluate(initialXs) };
  for (let round = 0; round < MAX_REFINEMENT_ROUNDS; round += 1) {
    const xs = listRefinementPositions(samples, plotWindow);
    if (xs.length === 0 || samples.xs.length + xs.length > maxCount) {
      break;
    }
    samples = mergeSamples(samples, { xs, ys: evaluate(xs) });
  }
  return samples;
}
