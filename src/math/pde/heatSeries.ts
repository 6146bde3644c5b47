import type { BoundedValue } from '../boundedValue';
import type { RealFunction } from '../expression/evaluateExpression';
import { createZeros } from '../filledArrays';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { interpolateValue, listIndices, sumValues } from '../scalars';

/** The equation u_t = diffusivity·u_xx + growthRate·u on [0, length]. */
export interface Rod {
  length: number;
  diffusivity: number;
  /** Must be 0 unless both end values are 0. */
  growthRate: number;
  isInsulated: boolean;
  /** Both are 0 for an insulated rod. */
  leftValue: number;
  rightValue: number;
}

export interface Coefficient extends BoundedValue {
  /** A mode with a smaller amplitude is only rounding error. */
  zeroTolerance: number;
}

/** The term coefficient·e^(rate·t) times the sine or cosine of number·πx/length. */
export interface HeatMode {
  number: number;
  coefficient: number;
  coefficientError: number;
  rate: number;
}

export const MAX_MODE_NUMBER = 48;

const BASE_PANEL_COUNT = 8;
const MAX_SPLIT_COUNT = 120;
/** A mode that has decayed by e to this power is too small to draw. */
const MIN_EXPONENT = -12;
const RELATIVE_ZERO_TOLERANCE = 1e-13;

/** Lists the half-range coefficients of `f` from mode 0 up. One that does not exist is NaN. */
export function computeCoefficients(
  f: RealFunction,
  length: number,
  usesCosines: boolean,
): Coefficient[] {
  const basis = usesCosines ? Math.cos : Math.sin;
  const integrals = listIndices(MAX_MODE_NUMBER + 1).map((modeNumber) => {
    const weight = modeNumber === 0 ? 1 : 2;
    return integrateAdaptively(
      (fraction) => weight * f(fraction * length) * basis(modeNumber * Math.PI * fraction),
      0,
      1,
      { initialPanelCount: BASE_PANEL_COUNT + modeNumber, maxSplitCount: MAX_SPLIT_COUNT },
    );
  });
  const scale = Math.max(...integrals.map(({ value }) => Math.abs(value)));
  return integrals.map(({ value, error }) => ({
    value,
    error,
    zeroTolerance: Math.max(error, RELATIVE_ZERO_TOLERANCE * scale),
  }));
}

function getRate({ length, diffusivity, growthRate }: Rod, modeNumber: number): number {
  'worklet';
  const rate = growthRate - diffusivity * ((modeNumber * Math.PI) / length) ** 2;
  return Math.abs(rate) <= RELATIVE_ZERO_TOLERANCE * Math.abs(growthRate) ? 0 : rate;
}

/** Lists the non-zero modes that remain after the line between the end values is subtracted. */
export function listHeatModes(rod: Rod, coefficients: Coefficient[]): HeatMode[] {
  'worklet';
  const modes: HeatMode[] = [];
  for (let number = 0; number < coefficients.length; number += 1) {
    const { value, error, zeroTolerance } = coefficients[number];
    const endSum = rod.leftValue + (number % 2 === 0 ? -rod.rightValue : rod.rightValue);
    const coefficient = number === 0 ? value : value - (2 * endSum) / (number * Math.PI);
    if (Math.abs(coefficient) > zeroTolerance) {
      modes.push({ number, coefficient, coefficientError: error, rate: getRate(rod, number) });
    }
  }
  return modes;
}

/** Sums the series at the evenly spaced `xs`, skipping modes no larger than `minAmplitude`. */
export function sampleTemperatures(
  rod: Rod,
  modes: HeatMode[],
  xs: number[],
  t: number,
  minAmplitude = 0,
): number[] {
  'worklet';
  const basis = rod.isInsulated ? Math.cos : Math.sin;
  const count = xs.length;
  const spacing = count > 1 ? xs[1] - xs[0] : 0;
  const gradient = (rod.rightValue - rod.leftValue) / rod.length;
  const temperatures = createZeros(count);
  for (let index = 0; index < count; index += 1) {
    temperatures[index] = rod.leftValue + gradient * xs[index];
  }
  for (let modeIndex = 0; modeIndex < modes.length; modeIndex += 1) {
    const mode = modes[modeIndex];
    const amplitude = mode.coefficient * Math.exp(mode.rate * t);
    if (Math.abs(amplitude) > minAmplitude) {
      const waveNumber = (mode.number * Math.PI) / rod.length;
      // Chebyshev's recurrence gives each sample of the mode from the two before it.
      const factor = 2 * Math.cos(waveNumber * spacing);
      let previous = amplitude * basis(waveNumber * (xs[0] - spacing));
      let current = amplitude * basis(waveNumber * xs[0]);
      for (let index = 0; index < count; index += 1) {
        temperatures[index] += current;
        const next = factor * current - previous;
        previous = current;
        current = next;
      }
    }
  }
  return temperatures;
}

/** Sums the series at `x` for each of the increasing `times`. */
export function sampleHistory(rod: Rod, modes: HeatMode[], x: number, times: number[]): number[] {
  'worklet';
  const basis = rod.isInsulated ? Math.cos : Math.sin;
  const steadyValue = interpolateValue(rod.leftValue, rod.rightValue, x / rod.length);
  const count = times.length;
  const temperatures = new Array<number>(count).fill(steadyValue);
  for (const { number, coefficient, rate } of modes) {
    const amplitude = coefficient * basis((number * Math.PI * x) / rod.length);
    for (let index = 0; index < count; index += 1) {
      const exponent = rate * times[index];
      if (exponent <= MIN_EXPONENT) {
        break;
      }
      temperatures[index] += amplitude * Math.exp(exponent);
    }
  }
  return temperatures;
}

/** Drops the modes with a node at `x`, where rounding would otherwise grow with them. */
function keepModesAt(rod: Rod, modes: HeatMode[], x: number): HeatMode[] {
  const basis = rod.isInsulated ? Math.cos : Math.sin;
  return modes.filter(
    ({ number }) => Math.abs(basis((number * Math.PI * x) / rod.length)) > RELATIVE_ZERO_TOLERANCE,
  );
}

/** Finds u(x, t) for t > 0. `remainder` bounds the sum of the omitted modes at t = 0. */
export function evaluateTemperature(
  rod: Rod,
  modes: HeatMode[],
  { x, t }: { x: number; t: number },
  remainder: number,
): BoundedValue {
  const maxCoefficient = 2 * remainder;
  const firstRate = getRate(rod, MAX_MODE_NUMBER + 1);
  const rateGap = getRate(rod, MAX_MODE_NUMBER + 2) - firstRate;
  const tailBound = (maxCoefficient * Math.exp(firstRate * t)) / Math.abs(Math.expm1(rateGap * t));
  const localModes = keepModesAt(rod, modes, x);
  const errors = localModes.map((mode) => mode.coefficientError * Math.exp(mode.rate * t));
  const [value] = sampleTemperatures(rod, localModes, [x], t);
  return { value, error: tailBound + sumValues(errors) };
}

/** Returns the limit of u(x, t) as t → ∞, or null if it grows without bound. */
export function findLongRunTemperature(
  rod: Rod,
  modes: HeatMode[],
  x: number,
): BoundedValue | null {
  const lastingModes = keepModesAt(rod, modes, x).filter(({ rate }) => rate >= 0);
  if (lastingModes.some(({ rate }) => rate > 0)) {
    return null;
  }
  const [value] = sampleTemperatures(rod, lastingModes, [x], 0);
  return { value, error: sumValues(lastingModes.map((mode) => mode.coefficientError)) };
}
