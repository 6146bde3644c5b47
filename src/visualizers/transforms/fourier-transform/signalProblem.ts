import type { Piece } from '@/math/transforms/piecewise';
import {
  interpolateSpectrum,
  tabulateSpectrum,
  type SpectrumTable,
} from '@/math/transforms/spectrumTable';
import {
  applyOperations,
  evaluatePairSpectrum,
  type PairName,
  type SignalOperations,
  type Spectrum,
} from '@/math/transforms/transformPairs';

import type { State } from '../../model/state';
import type { Panel, Problem } from '../../model/visualizer';
import { estimateRange } from '../pieceRange';
import { parsePieces, prepareIntegrablePieces, type PiecewiseInput } from '../piecewiseInput';
import { STANDARD_SIGNALS } from './standardSignals';

/** The pieces define g only if `shape` is "custom". It is 0 outside them. */
export interface Signal extends PiecewiseInput {
  shape: PairName | 'custom';
}

/** Describes g, before it is scaled, delayed and modulated. */
export interface PreparedSignal {
  pieces: Piece[];
  transform: PairName | SpectrumTable;
  extent: [number, number];
  range: [number, number];
  bandwidth: number;
  /** The non-zero time at which the scale handle sits. */
  handleTime: number;
}

export type SignalState = State<Signal>;
export type SignalProblem = Problem<Signal, PreparedSignal>;
export type SignalPanel = Panel<Signal, PreparedSignal>;

/** The bandwidth ends where the spectrum last reaches this share of its peak. */
const BANDWIDTH_LEVEL = 0.25;
const MIN_FILL_SHARE = 1 / 16;
const MAGNIFIED_FILL_SHARE = 1 / 3;

function estimateBandwidth({ step, realParts, imaginaryParts }: SpectrumTable): number {
  const moduli = realParts.map((re, index) => Math.hypot(re, imaginaryParts[index]));
  const threshold = BANDWIDTH_LEVEL * Math.max(...moduli);
  return step * (moduli.map((modulus) => modulus >= threshold).lastIndexOf(true) + 1);
}

function prepareCustomSignal(input: PiecewiseInput): PreparedSignal {
  const pieces = prepareIntegrablePieces(parsePieces(input, 't'));
  const { start } = input;
  const { end } = pieces[pieces.length - 1];
  const transform = tabulateSpectrum(pieces);
  return {
    pieces,
    transform,
    extent: [start, end],
    range: estimateRange(pieces),
    bandwidth: estimateBandwidth(transform),
    handleTime: end >= -start ? end : start,
  };
}

export function prepareProblem({ data }: SignalState): PreparedSignal {
  if (data.shape === 'custom') {
    return prepareCustomSignal(data);
  }
  const signal = STANDARD_SIGNALS[data.shape];
  const { extent, bandwidth } = signal;
  const pieces = parsePieces(signal, 't');
  const range = estimateRange([{ ...pieces[0], start: extent[0], end: extent[1] }]);
  return { pieces, transform: data.shape, extent, range, bandwidth, handleTime: 1 };
}

export function getOperations({ values }: SignalState): SignalOperations {
  'worklet';
  const { amplitude, scale, delay, carrier } = values;
  return { amplitude, scale, delay, carrier };
}

/** Returns X(ω). It is exact for a standard signal, and only fit to draw for a custom one. */
export function bindSpectrum({ state, prepared: { transform } }: SignalProblem): Spectrum {
  'worklet';
  const baseSpectrum: Spectrum = (frequency) =>
    typeof transform === 'string'
      ? evaluatePairSpectrum(transform, frequency)
      : interpolateSpectrum(transform, frequency);
  return applyOperations(baseSpectrum, getOperations(state));
}

/** Keeps an axis at `standardRadius` while it can, since a refit would hide a change of width. */
export function chooseAxisRadius(contentRadius: number, standardRadius: number): number {
  return contentRadius < MIN_FILL_SHARE * standardRadius
    ? contentRadius / MAGNIFIED_FILL_SHARE
    : Math.max(contentRadius, standardRadius);
}
