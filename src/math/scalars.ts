export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
export function getRoundStep(minStep: number): number {
  'worklet';
  const power = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = [1, 2, 5].find((candidate) => candidate * power >= minStep) ?? 10;
  return multiplier * power;
}

/** Rounds to a multiple of `step`, without binary noise such as 0.30000000000000004. */
export function roundToStep(value: number, step: number): number {
  'worklet';
  return Number((Math.round(value / step) * step).toPrecision(15));
}

/** Lists 0, 1, …, count - 1. */
export function listIndices(count: number): number[] {
  'worklet';
  const indices: number[] = [];
  for (let index = 0; index < count; index += 1) {
    indices.push(index);
  }
  return indices;
}

export function sumValues(values: readonly number[]): number {
  'worklet';
  return values.reduce((total, value) => total + value, 0);
}

export function computeFactorial(n: number): number {
  'worklet';
  return listIndices(n).reduce((product, index) => product * (index + 1), 1);
}
