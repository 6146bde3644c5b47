import { formatPoint } from '@/math/formatNumber';
import { applyMatrix, transposeMatrix, type Matrix } from '@/math/linear/realMatrix';

import type { ColorRole, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { traceArc, traceLine } from '../../parts/shapes';
import { buildColumnMarks, COLUMN_COLORS, UNIT_SQUARE } from '../columnVectors';
import { formatComputed } from '../matrixText';
import { fitPoints, transformCoordinates } from '../vectorMarks';

const ARC_RADIUS_PX = 36;
/** The chord over this much of the arc carries the arrowhead. */
const ARROWHEAD_ANGLE = 0.4;

export function getOrientationColor(isNegative: boolean): ColorRole {
  'worklet';
  return isNegative ? 'blue' : 'accent';
}

export function buildOrientationLegend(unitName: string, isNegative: boolean): Mark {
  'worklet';
  const text = isNegative ? 'its image, flipped' : 'its image';
  return {
    kind: 'legend',
    entries: [
      { text: unitName, color: 'quiet' },
      { text, color: getOrientationColor(isNegative) },
    ],
  };
}

/** Draws the turn from column 1 to column 2, which is anticlockwise for a positive determinant. */
function buildTurnMarks([[a, b], [c, d]]: Matrix, color: ColorRole, view: View): Mark[] {
  'worklet';
  const startAngle = Math.atan2(c, a);
  const sweepAngle = Math.atan2(a * d - b * c, a * b + c * d);
  if (a * d === b * c || Math.abs(sweepAngle) < ARROWHEAD_ANGLE) {
    return [];
  }
  const radius = ARC_RADIUS_PX / view.xScale;
  const endAngle = startAngle + sweepAngle;
  const arrowhead = [endAngle - Math.sign(sweepAngle) * ARROWHEAD_ANGLE, endAngle].flatMap(
    (angle) => [radius * Math.cos(angle), radius * Math.sin(angle)],
  );
  return [
    {
      kind: 'curve',
      pieces: [traceArc({ x: 0, y: 0 }, radius, startAngle, sweepAngle)],
      color,
      width: 1.5,
    },
    { kind: 'arrows', coordinates: arrowhead, color, width: 1.5 },
  ];
}

export function fitArea(matrix: Matrix): ViewFit {
  return fitPoints([[-0.5, -0.5], [1, 1], ...transposeMatrix(matrix), applyMatrix(matrix, [1, 1])]);
}

export function buildAreaMarks(matrix: Matrix, view: View): Mark[] {
  'worklet';
  const [[a, b], [c, d]] = matrix;
  const signedArea = a * d - b * c;
  const areaText = formatComputed(Math.abs(signedArea), Math.abs(a * d));
  const isNegative = signedArea < 0 && areaText !== '0';
  const color = getOrientationColor(isNegative);
  const pieces = [transformCoordinates(matrix, UNIT_SQUARE)];
  const equalAreaLine = traceLine({ x: b, y: d }, a, c, view);
  return [
    { kind: 'axes' },
    { kind: 'region', pieces: [UNIT_SQUARE], color: 'quiet', opacity: 0.15 },
    { kind: 'curve', pieces: [UNIT_SQUARE], closed: true, color: 'quiet', width: 1, dashed: true },
    { kind: 'curve', pieces: equalAreaLine, color: COLUMN_COLORS[1], width: 1, dashed: true },
    { kind: 'region', pieces, color },
    { kind: 'curve', pieces, closed: true, color, width: 1.5 },
    ...buildTurnMarks(matrix, color, view),
    {
      kind: 'label',
      text: `area ${areaText}`,
      x: (a + b) / 2,
      y: (c + d) / 2,
      color: 'ink',
      side: 'center',
    },
    ...buildColumnMarks(matrix, [formatPoint(a, c), formatPoint(b, d)], view),
    buildOrientationLegend('unit square', isNegative),
  ];
}
