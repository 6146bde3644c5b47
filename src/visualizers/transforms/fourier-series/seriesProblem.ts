import type { BoundedValue } from '@/math/boundedValue';
import { InputError } from '@/math/InputError';
import { sampleExpression } from '@/math/sampling/sampleCurve';
import { expandFourierSeries, type FourierSeries } from '@/math/transforms/fourierSeries';
import { listJunctions, type Junction } from '@/math/transforms/jumps';
import { extendBySymmetry, integratePiecewise, type Piece } from '@/math/transforms/piecewise';

import type { Coordinates } from '../../model/marks';
import type { State } from '../../model/state';
import { createView } from '../../model/view';
import type { Panel, Problem } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { addVerticalMargins } from '../../parts/verticalMargins';
import { estimateRange } from '../pieceRange';
import { parsePieces, prepareIntegrablePieces, type PiecewiseInput } from '../piecewiseInput';

export const EXTENSIONS = ['periodic', 'even', 'odd'] as const;

export interface Waveform extends PiecewiseInput {
  /** "even" and "odd" give the half-range series of the part with x > 0. */
  extension: (typeof EXTENSIONS)[number];
}

export interface PreparedSeries {
  /** One whole period. */
  pieces: Piece[];
  junctions: Junction[];
  series: FourierSeries;
  meanSquare: BoundedValue;
  range: [number, number];
  /** The graph of one period. */
  graph: Coordinates[];
}

export type SeriesState = State<Waveform>;
export type SeriesProblem = Problem<Waveform, PreparedSeries>;
export type SeriesPanel = Panel<Waveform, PreparedSeries>;

/** The resolution, in pixels, at which one period is sampled. */
const GRAPH_FRAME = { left: 0, top: 0, width: 260, height: 240 };

function listPeriodPieces(waveform: Waveform): Piece[] {
  const pieces = prepareIntegrablePieces(parsePieces(waveform, 'x'));
  if (waveform.extension === 'periodic') {
    return pieces;
  }
  if (waveform.start > 0 || pieces[pieces.length - 1].end <= 0) {
    throw new InputError('A half-range series needs f from 0 up to some L > 0');
  }
  return extendBySymmetry(pieces, waveform.extension);
}

function traceGraph(pieces: Piece[], range: number[]): Coordinates[] {
  const bounds = fitBounds([pieces[0].start, pieces[pieces.length - 1].end], range);
  const view = createView(addVerticalMargins(bounds, 0.5), GRAPH_FRAME, false);
  return pieces.flatMap(({ expression, start, end }) =>
    sampleExpression(expression, {}, view, { start, end }),
  );
}

export function prepareProblem({ data }: SeriesState): PreparedSeries {
  const pieces = listPeriodPieces(data);
  const series = expandFourierSeries(pieces);
  if (!series) {
    throw new InputError('This changes too sharply for its coefficients to be found');
  }
  const range = estimateRange(pieces);
  return {
    pieces,
    junctions: listJunctions(pieces),
    series,
    meanSquare: integratePiecewise(pieces, (y) => (y * y) / series.period),
    range,
    graph: traceGraph(pieces, range),
  };
}
