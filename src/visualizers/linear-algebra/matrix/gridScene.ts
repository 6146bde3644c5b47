import { applyMatrix, type Matrix } from '@/math/linear/realMatrix';

import type { Coordinates, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { buildColumnMarks, formatColumnName, UNIT_SQUARE } from '../columnVectors';
import { IMAGE_COLOR, INPUT_COLOR } from '../inputVector';
import { buildVectorMarks, fitPoints, transformCoordinates } from '../vectorMarks';

/** The grid is finite, so that it is seen to collapse as the matrix becomes singular. */
const GRID_RADIUS = 12;
/** An F has no symmetry, so it tells a reflection from a rotation. */
const LETTER_F: Coordinates[] = [
  [0.35, 0.2, 0.35, 0.8, 0.72, 0.8],
  [0.35, 0.52, 0.62, 0.52],
];

function traceGrid(matrix: Matrix): Coordinates[] {
  'worklet';
  const lines: Coordinates[] = [];
  for (let offset = -GRID_RADIUS; offset <= GRID_RADIUS; offset += 1) {
    lines.push(
      transformCoordinates(matrix, [offset, -GRID_RADIUS, offset, GRID_RADIUS]),
      transformCoordinates(matrix, [-GRID_RADIUS, offset, GRID_RADIUS, offset]),
    );
  }
  return lines;
}

export function fitGrid(matrix: Matrix, input: number[]): ViewFit {
  const points = [[1, 0], [0, 1], [1, 1], [input[0], 0], input];
  return fitPoints([[-1, -1], ...points, ...points.map((point) => applyMatrix(matrix, point))]);
}

export function buildGridMarks(matrix: Matrix, input: number[], view: View): Mark[] {
  'worklet';
  const letter = LETTER_F.map((stroke) => transformCoordinates(matrix, stroke));
  const inputComponents = [0, 0, input[0], 0, input[0], input[1]];
  const imageComponents = transformCoordinates(matrix, inputComponents);
  return [
    { kind: 'axes', hidesGrid: true },
    { kind: 'curve', pieces: traceGrid(matrix), color: 'accent', width: 1, opacity: 0.35 },
    { kind: 'region', pieces: [transformCoordinates(matrix, UNIT_SQUARE)], color: 'accent' },
    { kind: 'curve', pieces: letter, color: 'accent', width: 3 },
    { kind: 'curve', pieces: [inputComponents], color: INPUT_COLOR, width: 1.5, dashed: true },
    { kind: 'curve', pieces: [imageComponents], color: IMAGE_COLOR, width: 1.5, dashed: true },
    ...buildColumnMarks(matrix, [formatColumnName(0), formatColumnName(1)], view),
    ...buildVectorMarks(applyMatrix(matrix, input), { label: 'Ax', color: IMAGE_COLOR }, view),
    ...buildVectorMarks(input, { label: 'x', color: INPUT_COLOR, hasKnob: true }, view),
  ];
}
