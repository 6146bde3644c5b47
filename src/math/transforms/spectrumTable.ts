import type { Complex } from '../complex/complexNumber';
import { evaluateBatch } from '../expression/evaluateBatch';
import { listNodes, listSamplePoints } from '../quadrature/compositeRules';
import type { Piece } from './piecewise';

/**
 * Samples of a real signal's transform at 0, step, 2·step, …, accurate enough to draw. The signal is
 * first shifted from `center` to 0, which makes the samples smooth enough to interpolate.
 */
export interface SpectrumTable {
  center: number;
  step: number;
  realParts: number[];
  imaginaryParts: number[];
}

const ENTRY_COUNT = 640;
const CELL_COUNT = 512;
/** The phase change between entries, in radians, at the ends of the signal. */
const PHASE_STEP = 0.25;

/** Adds the transform of a staircase approximation of `piece`, summed by Goertzel's recurrence. */
function addPieceSpectrum(table: SpectrumTable, piece: Piece, cellCount: number): void {
  const xs = listSamplePoints(listNodes(piece.start, piece.end, cellCount), 'midpoint');
  const ys = evaluateBatch(piece.expression, {}, { x: xs }).map((y) =>
    Number.isFinite(y) ? y : 0,
  );
  const cellWidth = (piece.end - piece.start) / cellCount;
  for (let entryIndex = 0; entryIndex < ENTRY_COUNT; entryIndex += 1) {
    const frequency = entryIndex * table.step;
    const cellAngle = frequency * cellWidth;
    const factor = 2 * Math.cos(cellAngle);
    let sum = 0;
    let previousSum = 0;
    for (let cellIndex = cellCount - 1; cellIndex >= 0; cellIndex -= 1) {
      const nextSum = ys[cellIndex] + factor * sum - previousSum;
      previousSum = sum;
      sum = nextSum;
    }
    const weight = frequency === 0 ? cellWidth : (2 * Math.sin(cellAngle / 2)) / frequency;
    const re = weight * (sum - previousSum * Math.cos(cellAngle));
    const im = -weight * previousSum * Math.sin(cellAngle);
    const phase = frequency * (xs[0] - table.center);
    table.realParts[entryIndex] += re * Math.cos(phase) + im * Math.sin(phase);
    table.imaginaryParts[entryIndex] += im * Math.cos(phase) - re * Math.sin(phase);
  }
}

export function tabulateSpectrum(pieces: Piece[]): SpectrumTable {
  const { start } = pieces[0];
  const width = pieces[pieces.length - 1].end - start;
  const table: SpectrumTable = {
    center: start + width / 2,
    step: (2 * PHASE_STEP) / width,
    realParts: new Array<number>(ENTRY_COUNT).fill(0),
    imaginaryParts: new Array<number>(ENTRY_COUNT).fill(0),
  };
  for (const piece of pieces) {
    addPieceSpectrum(table, piece, Math.ceil((CELL_COUNT * (piece.end - piece.start)) / width));
  }
  return table;
}

/** Both parts are NaN beyond the last entry. */
export function interpolateSpectrum(table: SpectrumTable, frequency: number): Complex {
  'worklet';
  const { center, step, realParts, imaginaryParts } = table;
  const position = Math.abs(frequency) / step;
  const index = Math.floor(position);
  if (index + 1 >= realParts.length) {
    return { re: NaN, im: NaN };
  }
  const weight = position - index;
  const re = (1 - weight) * realParts[index] + weight * realParts[index + 1];
  const positiveIm = (1 - weight) * imaginaryParts[index] + weight * imaginaryParts[index + 1];
  const im = frequency < 0 ? -positiveIm : positiveIm;
  const cosine = Math.cos(frequency * center);
  const sine = Math.sin(frequency * center);
  return { re: re * cosine + im * sine, im: im * cosine - re * sine };
}
