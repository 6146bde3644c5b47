import { testEigenvector } from '@/math/linear/eigenlines';
import { applyMatrix, computeNorm } from '@/math/linear/realMatrix';
import { formatSubscript } from '@/math/unicodeScripts';

import type { ColorRole, Handle, Mark } from '../../model/marks';
import { setValues, type State } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitInterval } from '../../parts/fitting';
import { getInputVector, IMAGE_COLOR, INPUT_COLOR, INPUT_KEYS } from '../inputVector';
import type { MatrixData } from '../matrixSchema';
import { formatComputed } from '../matrixText';
import { snapEntry } from '../vectorMarks';

/** Entry i has its pair of bars round x = i. */
const BAR_OFFSET = 0.18;
const BAR_HALF_WIDTH = 0.15;
/** Shares of the bars' height that are kept free for the legend and ratios, and for the chips. */
const TOP_MARGIN_SHARE = 0.42;
const BOTTOM_MARGIN_SHARE = 0.3;
const RATIO_OFFSET_PX = 38;

export function fitBars(state: State<MatrixData>): ViewFit {
  const input = getInputVector(state);
  const [min, max] = fitInterval([0, ...input, ...applyMatrix(state.data.matrix, input)]);
  return {
    xMin: -0.6,
    xMax: input.length - 0.4,
    yMin: min - BOTTOM_MARGIN_SHARE * (max - min),
    yMax: max + TOP_MARGIN_SHARE * (max - min),
  };
}

/** `noiseScale` is the magnitude against which an entry is judged to be rounding error. */
function buildBars(vector: number[], offset: number, color: ColorRole, noiseScale: number): Mark[] {
  'worklet';
  const coordinates = vector.flatMap((entry, index) => [
    index + offset - BAR_HALF_WIDTH,
    0,
    index + offset + BAR_HALF_WIDTH,
    entry,
  ]);
  const labels = vector.map((entry, index): Mark => ({
    kind: 'label',
    text: formatComputed(entry, noiseScale),
    x: index + offset,
    y: entry,
    color,
    side: entry < 0 ? 'below' : 'above',
  }));
  return [
    { kind: 'rects', coordinates, color, cornerRadius: 3, opacity: 0.3 },
    { kind: 'rects', coordinates, color, cornerRadius: 3, outlineWidth: 1.5 },
    ...labels,
  ];
}

/** Draws x beside Ax entry by entry. For an eigenvector, every pair is in the same ratio. */
export function buildBarMarks(state: State<MatrixData>, view: View): Mark[] {
  'worklet';
  const input = getInputVector(state);
  const { image, isEigenvector } = testEigenvector(state.data.matrix, input);
  const matrixNorm = computeNorm(state.data.matrix.flat());
  const ratioColor = isEigenvector ? 'ink' : 'quiet';
  const ratios = input.map((entry, index): Mark => ({
    kind: 'text',
    text: entry === 0 ? '–' : `× ${formatComputed(image[index] / entry, matrixNorm)}`,
    x: index,
    y: view.yMax - RATIO_OFFSET_PX / view.yScale,
    color: ratioColor,
    maxWidth: 0.9 * view.xScale,
  }));
  return [
    { kind: 'curve', pieces: [[view.xMin, 0, view.xMax, 0]], color: 'quiet', width: 1 },
    ...buildBars(input, -BAR_OFFSET, INPUT_COLOR, 0),
    ...buildBars(image, BAR_OFFSET, IMAGE_COLOR, matrixNorm * computeNorm(input)),
    ...ratios,
    {
      kind: 'legend',
      entries: [
        { text: 'entries of x', color: INPUT_COLOR },
        { text: 'of Ax', color: IMAGE_COLOR },
        { text: isEigenvector ? 'all in one ratio' : 'their ratios', color: ratioColor },
      ],
    },
  ];
}

export function listBarHandles(state: State<MatrixData>): Handle[] {
  'worklet';
  return getInputVector(state).map((entry, index) => ({
    id: INPUT_KEYS[index],
    label: `Entry x${formatSubscript(index + 1)}`,
    x: index - BAR_OFFSET,
    y: entry,
    color: INPUT_COLOR,
  }));
}

export function moveBar(state: State<MatrixData>, move: HandleMove, view: View): State<MatrixData> {
  'worklet';
  return setValues(state, { [move.handleId]: snapEntry(move.y, view.yScale) });
}
