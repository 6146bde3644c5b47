import { z } from 'zod';

import { parseExpression } from '@/math/expression/parseExpression';
import { substituteVariable, X_VARIABLE } from '@/math/expression/substituteVariable';
import { formatCompact } from '@/math/formatNumber';
import { InputError } from '@/math/InputError';
import { removeItemAt } from '@/math/removeItemAt';
import { integratePiecewise, splitAtBreakpoints, type Piece } from '@/math/transforms/piecewise';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Action, Control, TableControl, TableRow } from '../model/controls';
import { setAtPath, type State } from '../model/state';
import { buildExpressionControl } from '../parts/controlBuilders';
import { formatTerms } from '../parts/formatSum';

/** Each piece starts where the previous one ends. */
export interface PiecewiseInput {
  start: number;
  pieces: { expr: string; end: number }[];
}

const MAX_PIECE_COUNT = 4;
const MAX_SPLIT_PIECE_COUNT = 12;
const MIN_PIECE_WIDTH = 1e-6;
const PI_DENOMINATORS = [1, 2, 3, 4, 6];
const PI_TOLERANCE = 1e-12;
const PIECES_PATH = ['data', 'pieces'];

export const PIECEWISE_FIELDS = {
  start: z.number(),
  pieces: z
    .array(z.strictObject({ expr: z.string(), end: z.number() }))
    .min(1, 'Keep at least one piece')
    .max(MAX_PIECE_COUNT, `Use at most ${MAX_PIECE_COUNT} pieces`),
};

function getPieceStart({ start, pieces }: PiecewiseInput, index: number): number {
  return index === 0 ? start : pieces[index - 1].end;
}

/** Parses formulas in `variable` to functions of x. */
export function parsePieces(input: PiecewiseInput, variable: string): Piece[] {
  return input.pieces.map(({ expr, end }, index) => ({
    expression: substituteVariable(parseExpression(expr, [variable]), X_VARIABLE),
    start: getPieceStart(input, index),
    end,
  }));
}

/** Splits `pieces` at their breakpoints. Throws an InputError unless they can be integrated. */
export function prepareIntegrablePieces(pieces: Piece[]): Piece[] {
  if (pieces.some(({ start, end }) => end - start < MIN_PIECE_WIDTH)) {
    throw new InputError('Each piece must end at least 10⁻⁶ after it starts');
  }
  const splitPieces = pieces.flatMap(splitAtBreakpoints);
  if (splitPieces.length > MAX_SPLIT_PIECE_COUNT) {
    throw new InputError(`Use at most ${MAX_SPLIT_PIECE_COUNT} jumps and corners`);
  }
  if (Number.isNaN(integratePiecewise(splitPieces, (y) => y).value)) {
    throw new InputError(
      'This cannot be integrated: it is undefined, too large or too fast somewhere in its interval',
    );
  }
  return splitPieces;
}

/** Writes a simple multiple of π as one, such as "−π/2". */
function formatEndpoint(x: number): string {
  for (const denominator of PI_DENOMINATORS) {
    const coefficient = Math.round((x * denominator) / Math.PI);
    if (Math.abs((coefficient * Math.PI) / denominator - x) < PI_TOLERANCE) {
      const multiple = formatTerms([{ coefficient, factor: 'π' }]);
      return denominator === 1 ? multiple : `${multiple}/${denominator}`;
    }
  }
  return formatCompact(x, 4);
}

function buildIntervalTable<Data extends PiecewiseInput>(
  state: State<Data>,
  names: string[],
): TableControl<Data> {
  const { start, pieces } = state.data;
  const { end } = pieces[pieces.length - 1];
  const rows = names.map((name, index): TableRow<Data> => {
    const otherPieces = removeItemAt(pieces, index);
    const remove: Action<Data> = {
      label: `Remove ${name}`,
      apply: () => setAtPath(state, PIECES_PATH, otherPieces),
    };
    return {
      label: name,
      cells: [
        index === 0
          ? { kind: 'number', label: `Start of ${name}`, path: ['data', 'start'] }
          : { kind: 'static', text: formatEndpoint(getPieceStart(state.data, index)) },
        { kind: 'number', label: `End of ${name}`, path: [...PIECES_PATH, index, 'end'] },
      ],
      remove: pieces.length > 1 ? remove : undefined,
    };
  });
  const lastWidth = end - getPieceStart(state.data, pieces.length - 1);
  const add: Action<Data> = {
    label: 'Add a piece',
    apply: () => setAtPath(state, PIECES_PATH, [...pieces, { expr: '0', end: end + lastWidth }]),
  };
  return {
    kind: 'table',
    label: 'Intervals',
    collapsedNote: `${formatEndpoint(start)} to ${formatEndpoint(end)}`,
    columnLabels: ['From', 'To'],
    rows,
    actions: pieces.length < MAX_PIECE_COUNT ? [add] : undefined,
  };
}

/** Lists a formula field for each piece, and the table of their intervals. */
export function listPiecewiseControls<Data extends PiecewiseInput>(
  state: State<Data>,
  functionName: string,
  variable: string,
): Control<Data>[] {
  const { pieces } = state.data;
  const names = pieces.map((_, index) =>
    pieces.length === 1 ? functionName : functionName + formatSubscript(index + 1),
  );
  const formulaControls = pieces.map(({ end }, index) => {
    const interval = [getPieceStart(state.data, index), end].map(formatEndpoint).join(', ');
    return buildExpressionControl(state, {
      label: `${names[index]} on (${interval})`,
      variables: [variable],
      path: [...PIECES_PATH, index, 'expr'],
    });
  });
  return [...formulaControls, buildIntervalTable(state, names)];
}
