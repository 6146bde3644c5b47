import { formatCompact } from '@/math/formatNumber';
import { testEigenvector } from '@/math/linear/eigenlines';
import { scaleVector } from '@/math/linear/realMatrix';
import { clampValue } from '@/math/scalars';

import type { Handle, Mark, Point } from '../../model/marks';
import type { State } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap } from '../../model/visualizer';
import { getInputVector, setInputVector } from '../inputVector';
import type { MatrixData } from '../matrixSchema';
import { fitBars } from './barScene';
import { EIGENSPACE_COLORS, type EigenProblem } from './eigenModel';

const CHIP_HEIGHT_PX = 32;
const CHIP_GAP_PX = 6;
const CHIP_PADDING_PX = 6;
const MARGIN_PX = 10;
const MAX_MULTIPLE = 5;
const CHIP_IDS = ['eigenvalue-1', 'eigenvalue-2', 'eigenvalue-3', 'eigenvalue-4'];

/** Returns the distance between the centres of adjacent chips, in pixels. */
function getChipSpacing(chipCount: number, view: View): number {
  'worklet';
  return (view.width - 2 * MARGIN_PX) / chipCount;
}

function getChipCenter(index: number, chipCount: number, view: View): Point {
  'worklet';
  return {
    x: view.xMin + (MARGIN_PX + (index + 0.5) * getChipSpacing(chipCount, view)) / view.xScale,
    y: view.yMin + (MARGIN_PX + CHIP_HEIGHT_PX / 2) / view.yScale,
  };
}

/** Returns the index of the eigenspace that holds x, or −1. */
function findActiveIndex({ state, prepared }: EigenProblem): number {
  'worklet';
  const { isEigenvector, scaleFactor } = testEigenvector(state.data.matrix, getInputVector(state));
  const distances = prepared.eigenspaces.map(({ eigenvalue }) =>
    Math.hypot(eigenvalue.re - scaleFactor, eigenvalue.im),
  );
  return isEigenvector ? distances.indexOf(Math.min(...distances)) : -1;
}

/** Draws one chip for each eigenspace, along the bottom of the view. */
export function buildChipMarks(problem: EigenProblem, view: View): Mark[] {
  'worklet';
  const { eigenspaces } = problem.prepared;
  const activeIndex = findActiveIndex(problem);
  const widthPx = getChipSpacing(eigenspaces.length, view) - CHIP_GAP_PX;
  const halfWidth = widthPx / 2 / view.xScale;
  const halfHeight = CHIP_HEIGHT_PX / 2 / view.yScale;
  const cornerRadius = CHIP_HEIGHT_PX / 2;
  return eigenspaces.flatMap(({ eigenvalue: { re, im } }, index): Mark[] => {
    const { x, y } = getChipCenter(index, eigenspaces.length, view);
    const coordinates = [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
    const text = `λ = ${formatCompact(re)}${im === 0 ? '' : ` ± ${formatCompact(im)}i`}`;
    const color = im === 0 ? EIGENSPACE_COLORS[index] : 'quiet';
    const isActive = index === activeIndex;
    const maxWidth = widthPx - 2 * CHIP_PADDING_PX;
    return [
      { kind: 'rects', coordinates, cornerRadius, color: isActive ? color : 'fill' },
      { kind: 'text', text, x, y, maxWidth, color: isActive ? 'page' : color },
    ];
  });
}

export function listChipHandles({ prepared: { eigenspaces } }: EigenProblem, view: View): Handle[] {
  'worklet';
  return eigenspaces
    .map(({ eigenvalue }, index) => ({
      id: CHIP_IDS[index],
      label: `Eigenvector for ${formatCompact(eigenvalue.re)}`,
      ...getChipCenter(index, eigenspaces.length, view),
      isTapOnly: true,
    }))
    .filter((_, index) => eigenspaces[index].eigenvalue.im === 0);
}

/** Sets x to the largest small whole multiple of `vector` whose bars fit `view`. */
function setFittedInput(state: State<MatrixData>, vector: number[], view: View): State<MatrixData> {
  const { yMin, yMax } = fitBars(setInputVector(state, vector));
  const multiple = Math.floor((view.yMax - view.yMin) / (yMax - yMin));
  return setInputVector(state, scaleVector(vector, clampValue(multiple, 1, MAX_MULTIPLE)));
}

/** Sets x along a basis vector of the tapped eigenspace. Another tap moves on to the next one. */
export function selectEigenvector(
  { state, prepared }: EigenProblem,
  tap: CanvasTap,
  view: View,
): State<MatrixData> {
  const chipIndex = CHIP_IDS.indexOf(tap.handleId ?? '');
  if (chipIndex < 0) {
    return state;
  }
  const candidates = prepared.eigenspaces[chipIndex].basis
    .map((vector) => vector.map(({ re }) => re))
    .map((vector) => setFittedInput(state, vector, view));
  const input = getInputVector(state);
  const currentIndex = candidates.findIndex((candidate) =>
    getInputVector(candidate).every((entry, index) => entry === input[index]),
  );
  return candidates[(currentIndex + 1) % candidates.length];
}
