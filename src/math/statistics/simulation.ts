import type { Interval } from './distribution';

export interface Histogram {
  start: number;
  binWidth: number;
  /** The share of all values in each bin. */
  shares: number[];
}

const UINT32_RANGE = 2 ** 32;

/** Creates a Mulberry32 generator of uniform numbers in [0, 1). */
function createUniformGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

/**
 * Simulates `sampleCount` sums of `sampleSize` draws by inverse transform sampling. With the same
 * `seed`, a larger `sampleSize` extends the same samples, so the sums change gradually.
 */
export function simulateSums(
  getQuantile: (probability: number) => number,
  { sampleSize, sampleCount, seed }: { sampleSize: number; sampleCount: number; seed: number },
): number[] {
  const drawUniform = createUniformGenerator(seed);
  const sums = new Array<number>(sampleCount).fill(0);
  for (let drawIndex = 0; drawIndex < sampleSize; drawIndex += 1) {
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
      sums[sampleIndex] += getQuantile(drawUniform());
    }
  }
  return sums;
}

/** Counts `values` in bins whose edges are `origin` plus multiples of `binWidth`. */
export function buildHistogram(values: number[], origin: number, binWidth: number): Histogram {
  const binIndices = values.map((value) => Math.floor((value - origin) / binWidth));
  const firstIndex = Math.min(...binIndices);
  const counts = new Array<number>(Math.max(...binIndices) - firstIndex + 1).fill(0);
  for (const binIndex of binIndices) {
    counts[binIndex - firstIndex] += 1;
  }
  const shares = counts.map((count) => count / values.length);
  return { start: origin + firstIndex * binWidth, binWidth, shares };
}

export function countValuesWithin(values: number[], { start, end }: Interval): number {
  return values.filter((value) => value >= start && value <= end).length;
}
