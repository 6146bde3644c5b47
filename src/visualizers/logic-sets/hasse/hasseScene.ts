import type { Pair } from '@/math/relations/relationMatrix';

import type { ColorRole, Handle, Mark, Point } from '../../model/marks';
import type { View } from '../../model/view';
import { getGridArea } from '../../parts/gridLayout';
import type { NetworkEdge, NetworkVertex } from '../../parts/network';
import { buildNetworkMarks } from '../../parts/networkMarks';
import type { HasseDiagram, HasseProblem, PairBounds } from './hasseModel';

const UPPER_COLOR: ColorRole = 'teal';
const LOWER_COLOR: ColorRole = 'accent';
const PAIR_COLOR: ColorRole = 'yellow';
const INSETS_PX = { top: 30, bottom: 8 };
const MAX_COLUMN_SPACING_PX = 96;
const MAX_LEVEL_SPACING_PX = 96;
const MAX_VERTEX_RADIUS_PX = 17;
const VERTEX_RADIUS_SHARE = 0.39;

function placeVertices(
  { positions }: HasseDiagram,
  view: View,
): { points: Point[]; radius: number } {
  'worklet';
  const area = getGridArea(view, INSETS_PX);
  const offsets = positions.map(({ offset }) => offset);
  const minOffset = Math.min(...offsets);
  const maxOffset = Math.max(...offsets);
  const topLevel = Math.max(...positions.map(({ level }) => level));
  const columnSpacing = Math.min(MAX_COLUMN_SPACING_PX, area.width / (maxOffset - minOffset + 1));
  const levelSpacing = Math.min(MAX_LEVEL_SPACING_PX, area.height / (topLevel + 1));
  const points = positions.map(({ level, offset }) => ({
    x: area.left + area.width / 2 + (offset - (minOffset + maxOffset) / 2) * columnSpacing,
    y: area.top + area.height / 2 - (level - topLevel / 2) * levelSpacing,
  }));
  const radius = Math.min(
    MAX_VERTEX_RADIUS_PX,
    VERTEX_RADIUS_SHARE * Math.min(columnSpacing, levelSpacing),
  );
  return { points, radius };
}

function getVertexStyle(diagram: HasseDiagram, element: number): Partial<NetworkVertex> {
  'worklet';
  const { selectedPair, upperBounds, lowerBounds } = diagram;
  if (selectedPair.includes(element)) {
    return { color: PAIR_COLOR, isFilled: true };
  }
  const isUpperBound = upperBounds.all.includes(element);
  const { all, closest } = isUpperBound ? upperBounds : lowerBounds;
  if (!all.includes(element)) {
    return {};
  }
  const isClosest = closest.includes(element);
  return {
    color: isUpperBound ? UPPER_COLOR : LOWER_COLOR,
    isFilled: isClosest && closest.length === 1,
    haloColor: isClosest && closest.length > 1 ? 'coral' : undefined,
  };
}

/** Highlights the edges on the routes from the selected pair to its closest bounds. */
function createEdge(
  { order, selectedPair, upperBounds, lowerBounds }: HasseDiagram,
  cover: Pair,
): NetworkEdge {
  'worklet';
  const [from, to] = cover;
  const liesBetween = (starts: number[], ends: number[]): boolean =>
    starts.some((start) => order[start][from]) && ends.some((end) => order[to][end]);
  if (liesBetween(selectedPair, selectedPair)) {
    return { from, to, color: PAIR_COLOR, width: 3 };
  }
  if (liesBetween(selectedPair, upperBounds.closest)) {
    return { from, to, color: UPPER_COLOR, width: 3 };
  }
  if (liesBetween(lowerBounds.closest, selectedPair)) {
    return { from, to, color: LOWER_COLOR, width: 3 };
  }
  return { from, to, width: 1.25, opacity: 0.6 };
}

function buildBoundLabels(
  points: Point[],
  { closest }: PairBounds,
  { text, color }: { text: string; color: ColorRole },
  view: View,
): Mark[] {
  'worklet';
  const isUnique = closest.length === 1;
  return closest.map((element) => ({
    kind: 'label',
    ...points[element],
    text: isUnique ? text : `${text}?`,
    color: isUnique ? color : 'coral',
    side: points[element].x < view.width / 2 ? 'left' : 'right',
  }));
}

export function buildHasseMarks({ prepared }: HasseProblem, view: View): Mark[] {
  'worklet';
  const { points, radius } = placeVertices(prepared, view);
  const vertices = points.map((point, element) => ({
    ...point,
    name: prepared.names[element],
    ...getVertexStyle(prepared, element),
  }));
  const edges = prepared.covers.map((cover) => createEdge(prepared, cover));
  // Labels start at the rim of a disc, on the side that faces away from the middle.
  const rimPoints = points.map(({ x, y }) => ({
    x: x < view.width / 2 ? x - radius : x + radius,
    y,
  }));
  return [
    ...buildNetworkMarks({ vertices, edges, vertexRadius: radius }),
    ...buildBoundLabels(
      rimPoints,
      prepared.upperBounds,
      { text: 'join', color: UPPER_COLOR },
      view,
    ),
    ...buildBoundLabels(
      rimPoints,
      prepared.lowerBounds,
      { text: 'meet', color: LOWER_COLOR },
      view,
    ),
    {
      kind: 'legend',
      entries: [
        { text: 'pair', color: PAIR_COLOR },
        { text: 'upper bounds', color: UPPER_COLOR },
        { text: 'lower bounds', color: LOWER_COLOR },
      ],
    },
  ];
}

export function listHasseHandles({ prepared }: HasseProblem, view: View): Handle[] {
  'worklet';
  const { points } = placeVertices(prepared, view);
  return prepared.names.map((name, element) => ({
    id: name,
    label: `Select ${name}`,
    ...points[element],
    isTapOnly: true,
  }));
}
