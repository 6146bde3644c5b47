import type { Pair } from '@/math/relations/relationMatrix';
import { clampValue } from '@/math/scalars';

import type { ColorRole, Handle, Mark, Point } from '../../model/marks';
import type { View } from '../../model/view';
import { getGridArea } from '../../parts/gridLayout';
import type { NetworkEdge, NetworkVertex } from '../../parts/network';
import { buildNetworkMarks } from '../../parts/networkMarks';
import type { HasseDiagram, HasseProblem, PairBounds } from './hasseModel';

interface VertexLayout {
  points: Point[];
  radius: number;
}

const UPPER_COLOR: ColorRole = 'teal';
const LOWER_COLOR: ColorRole = 'accent';
const PAIR_COLOR: ColorRole = 'yellow';
const AMBIGUOUS_COLOR: ColorRole = 'coral';
const CAPTION_SIZE_PX = 12;
const CAPTION_HALF_WIDTH_PX = 23;
const CAPTION_CLEARANCE_PX = 4;
const INSETS_PX = { top: 30, bottom: 8 };
const MAX_COLUMN_SPACING_PX = 96;
const MAX_LEVEL_SPACING_PX = 96;
const MAX_VERTEX_RADIUS_PX = 17;
const VERTEX_RADIUS_SHARE = 0.39;
/** Fits a name of three digits. */
const LEGIBLE_RADIUS_PX = 12;

function measureLeastDistance(points: Point[]): number {
  'worklet';
  let leastSquare = Infinity;
  for (let first = 0; first < points.length; first += 1) {
    for (let second = 0; second < first; second += 1) {
      const dx = points[first].x - points[second].x;
      const dy = points[first].y - points[second].y;
      leastSquare = Math.min(leastSquare, dx * dx + dy * dy);
    }
  }
  return Math.sqrt(leastSquare);
}

function placeVertices({ positions }: HasseDiagram, view: View): VertexLayout {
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
  const gridRadius = VERTEX_RADIUS_SHARE * Math.min(columnSpacing, levelSpacing);
  // Where adjacent levels are staggered, a vertex has more room than the level spacing.
  const minRadius = Math.min(LEGIBLE_RADIUS_PX, VERTEX_RADIUS_SHARE * measureLeastDistance(points));
  return { points, radius: clampValue(gridRadius, minRadius, MAX_VERTEX_RADIUS_PX) };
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
    haloColor: isClosest && closest.length > 1 ? AMBIGUOUS_COLOR : undefined,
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

/** Unlike a `label` mark, this never moves to where it could seem to name another vertex. */
function findCaptionPoint(
  { points, radius }: VertexLayout,
  element: number,
  view: View,
): Point | null {
  'worklet';
  const { x, y } = points[element];
  const distance = radius + CAPTION_HALF_WIDTH_PX;
  const candidates =
    x < view.width / 2 ? [x - distance, x + distance] : [x + distance, x - distance];
  const captionX = candidates.find((candidate) => {
    const isInFrame = Math.min(candidate, view.width - candidate) > CAPTION_HALF_WIDTH_PX;
    const isCrowded = points.some(
      (other, index) =>
        index !== element &&
        other.y === y &&
        Math.abs(other.x - candidate) < distance + CAPTION_CLEARANCE_PX,
    );
    return isInFrame && !isCrowded;
  });
  return captionX === undefined ? null : { x: captionX, y };
}

function buildBoundCaptions(diagram: HasseDiagram, layout: VertexLayout, view: View): Mark[] {
  'worklet';
  function buildCaptions({ closest }: PairBounds, name: string, color: ColorRole): Mark[] {
    const caption =
      closest.length === 1 ? { text: name, color } : { text: `${name}?`, color: AMBIGUOUS_COLOR };
    return closest.flatMap((element): Mark[] => {
      const point = findCaptionPoint(layout, element, view);
      return point ? [{ kind: 'text', ...point, ...caption, size: CAPTION_SIZE_PX }] : [];
    });
  }
  return [
    ...buildCaptions(diagram.upperBounds, 'join', UPPER_COLOR),
    ...buildCaptions(diagram.lowerBounds, 'meet', LOWER_COLOR),
  ];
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
  // A single element is its own join and meet, and the two captions would coincide.
  const captions = points.length > 1 ? buildBoundCaptions(prepared, { points, radius }, view) : [];
  return [
    ...buildNetworkMarks({ vertices, edges, vertexRadius: radius }),
    ...captions,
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
