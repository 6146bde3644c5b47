import { FULL_TURN } from '@/math/angles';
import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Expression } from '@/math/expression/expressionTree';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import type { VectorField } from '@/math/fields/vectorField';
import { formatCompact } from '@/math/formatNumber';
import { clampValue, listIndices } from '@/math/scalars';

import type { LegendMark, Mark } from '../model/marks';
import type { View } from '../model/view';
import type { Problem } from '../model/visualizer';
import {
  buildFieldArrows,
  FIELD_SPACING_PX,
  getReferenceMagnitude,
  listFieldGrid,
} from '../parts/fieldArrows';
import { traceCircle } from '../parts/shapes';
import { buildDensityBands } from './densityBands';
import { getPointScope, type FieldData } from './fieldInput';
import { buildSignedArrows, type SignColors } from './signedMarks';

export type ProbeProblem = Problem<FieldData, VectorField>;

const RIM_ARROW_COUNT = 16;
const RIM_ARROW_LENGTH_PX = 36;
const MIN_RIM_ARROW_LENGTH_PX = 4;
/** Tangential arrows are drawn this far outside the circle, which would otherwise hide them. */
const TANGENT_OFFSET_PX = 8;

/** Draws the field in the plane z = z0, over tiles tinted by `density`, and the probe's circle. */
export function buildProbeBackground(
  { state, prepared }: ProbeProblem,
  density: Expression,
  colors: SignColors,
  view: View,
): Mark[] {
  'worklet';
  const scope = getPointScope(state.values);
  const grid = listFieldGrid(view, FIELD_SPACING_PX);
  const circle = traceCircle({ x: scope.x, y: scope.y }, state.values.radius);
  return [
    ...buildDensityBands(density, scope, colors, view),
    { kind: 'axes', hidesGrid: true },
    buildFieldArrows(prepared.components, scope, grid, view),
    { kind: 'region', pieces: [circle], color: 'page', opacity: 0.6 },
    { kind: 'curve', pieces: [circle], color: 'accent' },
  ];
}

/** Draws one component of the field at points round the probe's circle. */
export function buildRimArrows(
  { state, prepared }: ProbeProblem,
  component: 'normal' | 'tangential',
  colors: SignColors,
  view: View,
): Mark[] {
  'worklet';
  const { x0, y0, radius } = state.values;
  const isNormal = component === 'normal';
  const angles = listIndices(RIM_ARROW_COUNT).map((index) => (FULL_TURN * index) / RIM_ARROW_COUNT);
  const headings = angles.map((angle) => (isNormal ? angle : angle + Math.PI / 2));
  const rim = {
    x: angles.map((angle) => x0 + radius * Math.cos(angle)),
    y: angles.map((angle) => y0 + radius * Math.sin(angle)),
  };
  const scope = getPointScope(state.values);
  const ps = evaluateBatch(prepared.components[0], scope, rim);
  const qs = evaluateBatch(prepared.components[1], scope, rim);
  const speeds = headings.map(
    (heading, index) => ps[index] * Math.cos(heading) + qs[index] * Math.sin(heading),
  );
  const reference = getReferenceMagnitude(speeds);
  const anchorRadius = isNormal ? radius : radius + TANGENT_OFFSET_PX / view.xScale;
  const anchorSpacing = (FULL_TURN * anchorRadius) / RIM_ARROW_COUNT;
  const maxLength = Math.min(
    RIM_ARROW_LENGTH_PX / view.xScale,
    isNormal ? Infinity : anchorSpacing,
  );
  const arrows = speeds.map((speed, index) => {
    const fullLength = maxLength * clampValue(speed / reference, -1, 1);
    const isVisible = Math.abs(fullLength) * view.xScale >= MIN_RIM_ARROW_LENGTH_PX;
    const length = isVisible && Math.abs(speed) > ZERO_TOLERANCE ? fullLength : 0;
    // A normal arrow lies outside the circle, so an inward one ends on it.
    const tailOffset = isNormal ? Math.max(0, -length) : -length / 2;
    const dx = Math.cos(headings[index]);
    const dy = Math.sin(headings[index]);
    const tailX = x0 + anchorRadius * Math.cos(angles[index]) + tailOffset * dx;
    const tailY = y0 + anchorRadius * Math.sin(angles[index]) + tailOffset * dy;
    return [tailX, tailY, tailX + length * dx, tailY + length * dy];
  });
  return buildSignedArrows(arrows, speeds, colors, 2);
}

/** Names the plane that is drawn, if the problem is in space. */
export function listSliceEntries(isSpatial: boolean, z: number): LegendMark['entries'] {
  'worklet';
  return isSpatial ? [{ text: `at z = ${formatCompact(z)}`, color: 'ink' }] : [];
}
