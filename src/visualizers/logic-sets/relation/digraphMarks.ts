import type { ColorRole, Mark } from '../../model/marks';
import type { NetworkEdge } from '../../parts/network';
import { buildNetworkMarks } from '../../parts/networkMarks';
import { GIVEN_COLOR, HIGHLIGHT_COLOR, MISSING_COLOR, type PairStyles } from './pairStyles';
import { mergesOppositeArrows, type DigraphLayout } from './relationLayout';

const EDGE_WIDTH_PX = 1.75;
const DENSE_EDGE_WIDTH_PX = 1.25;
const CAPTION_SIZE_PX = 11;

/** A merged line takes the colour of whichever direction was highlighted or added. */
function mergeColors(forward: ColorRole, backward: ColorRole): ColorRole {
  'worklet';
  return forward === GIVEN_COLOR || backward === HIGHLIGHT_COLOR ? backward : forward;
}

function listEdges({ pairColors, missingPair }: PairStyles): NetworkEdge[] {
  'worklet';
  const size = pairColors.length;
  const isDense = mergesOppositeArrows(size);
  const width = isDense ? DENSE_EDGE_WIDTH_PX : EDGE_WIDTH_PX;
  const edges: NetworkEdge[] = [];
  for (let from = 0; from < size; from += 1) {
    for (let to = 0; to < size; to += 1) {
      const color = pairColors[from][to];
      const oppositeColor = isDense && from !== to ? pairColors[to][from] : null;
      if (color && !oppositeColor) {
        edges.push({ from, to, color, width });
      } else if (color && oppositeColor && from < to) {
        edges.push({
          from,
          to,
          color: mergeColors(color, oppositeColor),
          width,
          isUndirected: true,
        });
      }
    }
  }
  if (missingPair) {
    edges.push({
      from: missingPair[0],
      to: missingPair[1],
      color: MISSING_COLOR,
      width: EDGE_WIDTH_PX,
      dashed: true,
    });
  }
  return edges;
}

export function buildDigraphMarks(
  names: string[],
  layout: DigraphLayout,
  styles: PairStyles,
): Mark[] {
  'worklet';
  const { vertexRadius, captionPoint } = layout;
  const { classColors } = styles;
  const vertices = layout.vertices.map(({ x, y }, index) => ({
    x,
    y,
    name: names[index],
    color: classColors?.[index],
    isFilled: classColors !== null,
  }));
  const edges = listEdges(styles);
  const marks = buildNetworkMarks({ vertices, edges, vertexRadius, isDirected: true });
  if (!edges.some((edge) => edge.isUndirected)) {
    return marks;
  }
  return [
    ...marks,
    {
      kind: 'text',
      ...captionPoint,
      text: 'plain line: both ways',
      color: 'quiet',
      size: CAPTION_SIZE_PX,
    },
  ];
}
