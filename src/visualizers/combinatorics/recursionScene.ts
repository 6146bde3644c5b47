import { getMasterCase, listTreeLevels, type TreeLevel } from '@/math/combinatorics/masterTheorem';
import { formatCompact } from '@/math/formatNumber';
import { clampValue, listIndices } from '@/math/scalars';

import type { ColorRole, Coordinates, Handle, Mark } from '../model/marks';
import { getStepIndex, type State } from '../model/state';
import type { View } from '../model/view';
import { formatRecursion, readRecurrence, type RecursionProblem } from './recursionProblem';

/** The tree is on the left, with one bar per level beside it. */
interface TreeLayout {
  treeWidth: number;
  barLeft: number;
  barWidth: number;
  rowHeight: number;
}

const INSET_PX = 14;
const TITLE_Y_PX = 19;
const HEADING_Y_PX = 39;
const HEADER_HEIGHT_PX = 48;
const TREE_SHARE = 0.5;
const MAX_BAR_HEIGHT_PX = 14;
const MIN_BAR_SIZE_PX = 3;
const BAR_TEXT_LINE_PX = 16;
/** In a short row, text stays closer to its own bar than to the one above. */
const MAX_TEXT_LINE_SHARE = 0.68;
const MAX_BAR_TEXT_SIZE = 12;
/** A longer "calls × work = total" is cut to its total. */
const MAX_PRODUCT_LENGTH = 20;
const MAX_NODE_RADIUS_PX = 12;
const MIN_NODE_RADIUS_PX = 1.5;
/** A level with more calls than this is drawn as a solid band. */
const MAX_DRAWN_CALLS = 81;

function getLayout(depth: number, view: View): TreeLayout {
  'worklet';
  const treeWidth = TREE_SHARE * view.width;
  const barLeft = treeWidth + 2 * INSET_PX;
  return {
    treeWidth,
    barLeft,
    barWidth: view.width - barLeft - INSET_PX,
    rowHeight: (view.height - HEADER_HEIGHT_PX - INSET_PX / 2) / (depth + 1),
  };
}

function getRowY(level: number, { rowHeight }: TreeLayout): number {
  'worklet';
  return HEADER_HEIGHT_PX + (level + 0.5) * rowHeight;
}

/** Returns a negative number for a `y` in the header. */
export function getLevelAt(y: number, depth: number, view: View): number {
  return Math.min(depth, Math.floor((y - HEADER_HEIGHT_PX) / getLayout(depth, view).rowHeight));
}

function getCallX(index: number, callCount: number, { treeWidth }: TreeLayout): number {
  'worklet';
  return INSET_PX + (treeWidth * (index + 0.5)) / callCount;
}

/** Joins each call at `level` to its caller. */
function buildBranchMark(levels: TreeLevel[], level: number, layout: TreeLayout): Mark {
  'worklet';
  const { callCount } = levels[level];
  const callerCount = levels[level - 1].callCount;
  const y = getRowY(level, layout);
  const callerY = getRowY(level - 1, layout);
  if (callCount > MAX_DRAWN_CALLS) {
    const top = [
      getCallX(0, callerCount, layout),
      callerY,
      getCallX(callerCount - 1, callerCount, layout),
      callerY,
    ];
    const bottom = [INSET_PX + layout.treeWidth, y, INSET_PX, y];
    return { kind: 'region', pieces: [top.concat(bottom)], color: 'quiet', opacity: 0.3 };
  }
  const pieces = listIndices(callCount).map((index): Coordinates => {
    const callerIndex = Math.floor((index * callerCount) / callCount);
    return [
      getCallX(callerIndex, callerCount, layout),
      callerY,
      getCallX(index, callCount, layout),
      y,
    ];
  });
  return { kind: 'curve', pieces, color: 'quiet', width: 1, opacity: 0.6 };
}

/** A call's area is proportional to its work, as far as the space allows. */
function buildCallMark(
  levels: TreeLevel[],
  level: number,
  color: ColorRole,
  layout: TreeLayout,
): Mark {
  'worklet';
  const { callCount, workPerCall } = levels[level];
  const y = getRowY(level, layout);
  if (callCount > MAX_DRAWN_CALLS) {
    const pieces = [[INSET_PX, y, INSET_PX + layout.treeWidth, y]];
    return { kind: 'curve', pieces, color, width: 2 * MIN_NODE_RADIUS_PX };
  }
  const rootRadius = Math.min(MAX_NODE_RADIUS_PX, 0.36 * layout.rowHeight);
  const maxRadius = Math.min(rootRadius, (0.42 * layout.treeWidth) / callCount);
  const idealRadius = rootRadius * Math.sqrt(workPerCall / levels[0].workPerCall);
  return {
    kind: 'points',
    coordinates: listIndices(callCount).flatMap((index) => [getCallX(index, callCount, layout), y]),
    radius: Math.max(MIN_NODE_RADIUS_PX, Math.min(idealRadius, maxRadius)),
    color,
  };
}

function buildBarMarks(
  levels: TreeLevel[],
  level: number,
  color: ColorRole,
  layout: TreeLayout,
): Mark[] {
  'worklet';
  const { barLeft, barWidth, rowHeight } = layout;
  const { callCount, workPerCall, work } = levels[level];
  const maxWork = Math.max(...levels.map((other) => other.work));
  const y = getRowY(level, layout);
  const height = clampValue((rowHeight - BAR_TEXT_LINE_PX) / 2, MIN_BAR_SIZE_PX, MAX_BAR_HEIGHT_PX);
  const width = clampValue((barWidth * work) / maxWork, MIN_BAR_SIZE_PX, barWidth);
  const product = `${formatCompact(callCount)} × ${formatCompact(workPerCall)} = ${formatCompact(work)}`;
  const text = product.length <= MAX_PRODUCT_LENGTH ? product : formatCompact(work);
  // The text and the bar under it are centred together on the row.
  const lineHeight = Math.min(BAR_TEXT_LINE_PX, MAX_TEXT_LINE_SHARE * rowHeight);
  const barTop = y + (lineHeight - height) / 2;
  const textY = barTop - lineHeight / 2;
  const coordinates = [barLeft, barTop, barLeft + width, barTop + height];
  const size = Math.min(MAX_BAR_TEXT_SIZE, 0.6 * rowHeight);
  return [
    { kind: 'rects', coordinates, cornerRadius: 4, color },
    {
      kind: 'text',
      x: barLeft,
      y: textY,
      text,
      size,
      align: 'left',
      maxWidth: barWidth,
      color: 'ink',
    },
  ];
}

/** The last step highlights the levels that set the growth, and each other step its own level. */
function isHighlighted(state: State, level: number): boolean {
  'worklet';
  const { depth } = state.values;
  const stepIndex = getStepIndex(state, depth + 2);
  if (stepIndex <= depth) {
    return level === stepIndex;
  }
  const masterCase = getMasterCase(readRecurrence(state));
  return masterCase === 'allLevels' || level === (masterCase === 'root' ? 0 : depth);
}

export function buildRecursionMarks({ state }: RecursionProblem, view: View): Mark[] {
  'worklet';
  const recurrence = readRecurrence(state);
  const levels = listTreeLevels(recurrence, state.values.depth);
  const layout = getLayout(state.values.depth, view);
  const heading = { kind: 'text', y: HEADING_Y_PX, size: 11, color: 'quiet' } as const;
  const levelMarks = levels.flatMap((_, level) => {
    const color = isHighlighted(state, level) ? 'accent' : 'teal';
    return [
      buildCallMark(levels, level, color, layout),
      ...buildBarMarks(levels, level, color, layout),
    ];
  });
  return [
    {
      kind: 'text',
      x: view.width / 2,
      y: TITLE_Y_PX,
      text: formatRecursion(recurrence),
      size: 14,
      maxWidth: view.width - 3 * INSET_PX,
      color: 'ink',
    },
    { ...heading, x: getCallX(0, 1, layout), text: `n = ${formatCompact(levels[0].size)}` },
    { ...heading, x: layout.barLeft, text: 'calls × work each', align: 'left' },
    ...levels.slice(1).map((_, index) => buildBranchMark(levels, index + 1, layout)),
    ...levelMarks,
  ];
}

export function listLevelHandles({ state }: RecursionProblem, view: View): Handle[] {
  'worklet';
  const layout = getLayout(state.values.depth, view);
  return listIndices(state.values.depth + 1).map((level) => ({
    id: `level-${level}`,
    label: `Depth ${level}`,
    x: layout.barLeft + layout.barWidth / 2,
    y: getRowY(level, layout),
    isTapOnly: true,
  }));
}
