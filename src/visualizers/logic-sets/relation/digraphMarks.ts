import type { ColorRole, Mark } from '../../model/marks';
import type { NetworkEdge } from '../../parts/network';
import { buildNetworkMarks } from '../../parts/networkMarks';
import { GIVEN_COLOR, HIGHLIGHT_COLOR, MISSING_COLOR, type PairStyles } from './pairStyles';
import { mergesOppositeArrows, type RelationLayout } from './relationLayout';

const EDGE_WIDTH_PX = 1.75;
const DENSE_EDGE_WIDTH_PX = 1.25;
const CAPTION_SIZE_PX = 11;

/** A merged line takes the colour of whichever direction was highlighted or added. */
function mergeColors(forward: ColorRole, backward: ColorRole): ColorRole {
  'worklet';
  return forward === GIVEN_COLOR || backward === HIGHLIGHT_COLOR ? backward : forward;
}

function listEdges({ pairColors, missingPair }: PairStyles): {
  arrows: NetworkEdge[];
  lines: NetworkEdge[];
} {
  'worklet';
  const size = pairColors.length;
  const isDense = mergesOppositeArrows(size);
  const width = isDense ? DENSE_EDGE_WIDTH_PX : EDGE_WIDTH_PX;
  const arrows: NetworkEdge[] = [];
  const lines: NetworkEdge[] = [];
  for (let from = 0; from < size; from += 1) {
    for (let to = 0; to < size; to += 1) {
      const color = pairColors[from][to];
      const oppositeColor = isDense && from !== to ? pairColors[to][from] : null;
      if (color && !oppositeColor) {
        arrows.push({ from, to, color, width });
      } else if (color && oppositeColor && from < to) {
        lines.push({ from, to, color: mergeColors(color, oppositeColor), width });
      }
    }
  }
  if (missingPair) {
    arrows.push({
      from: missingPair[0],
      to: missingPair[1],
      color: MISSING_COLOR,
      width: EDGE_WIDTH_PX,
      dashed: true,
    });
  }
  return { arrows, lines };
}

export function buildDigraphMarks(
  names: string[],
  layout: RelationLayout,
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
  const { arrows, lines } = listEdges(styles);
  const marks = buildNetworkMarks({ vertices, edges: arrows, vertexRadius, isDirected: true });
  if (lines.length === 0) {
    return marks;
  }
  const undirectedMarks = buildNetworkMarks({ vertices, edges: lines, vertexRadius });
  return [
    ...undirectedMarks.filter((mark) => mark.kind === 'curve'),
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
