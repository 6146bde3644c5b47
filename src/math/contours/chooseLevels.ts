const SAMPLE_COUNT = 96;
/** Multiples of an irrational number spread the samples over all rows and columns of a grid. */
const SAMPLE_STRIDE = (Math.sqrt(5) - 1) / 2;

/**
 * Returns up to `levelCount` increasing levels. They are quantiles of `values`, so that a pole or
 * a steep wall cannot take every contour, and they lie closer together near both extremes.
 */
export function chooseLevels(values: number[], levelCount: number): number[] {
  'worklet';
  const buffer = new Float64Array(SAMPLE_COUNT);
  let sampleCount = 0;
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const value = values[Math.floor(((index * SAMPLE_STRIDE) % 1) * values.length)];
    if (Number.isFinite(value)) {
      buffer[sampleCount] = value;
      sampleCount += 1;
    }
  }
  const samples = buffer.subarray(0, sampleCount).sort();
  if (samples[0] === samples[sampleCount - 1]) {
    return [];
  }
  const levels: number[] = [];
  let previousLevel = -Infinity;
  for (let index = 1; index <= levelCount; index += 1) {
    const quantile = (1 - Math.cos((Math.PI * index) / (levelCount + 1))) / 2;
    const level = samples[Math.floor(quantile * sampleCount)];
    if (level > previousLevel) {
      levels.push(level);
      previousLevel = level;
    }
  }
  return levels;
}
