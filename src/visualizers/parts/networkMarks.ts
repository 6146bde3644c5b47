import { clampValue } from '@/math/scalars';

import type { Mark } from '../model/marks';
import type { Network } from './network';
import { buildEdgeMarks } from './networkEdges';
import { getEdgeLabelSize, listEdgeAnchors } from './networkLabels';
import { routeEdges, type EdgeRoute } from './networkRoutes';

const HALO_WIDTH_PX = 7;
const HALO_OPACITY = 0.3;
const MIN_NAME_SIZE = 11;
const MAX_NAME_SIZE = 14;
const NAME_WIDTH_IN_RADII = 1.75;

function buildEdgeLabelMarks(network: Network, routes: EdgeRoute[]): Mark[] {
  'worklet';
  if (network.edges.every((edge) => edge.label === undefined)) {
    return [];
  }
  const size = getEdgeLabelSize(network);
  return listEdgeAnchors(network, routes).map(({ x, y }, index): Mark => {
    const edge = network.edges[index];
    const color = edge.labelColor ?? edge.color ?? 'quiet';
    const text = edge.label ?? '';
    return { kind: 'text', x, y, text, color, size, hasBackdrop: true };
  });
}

function buildVertexMarks({ vertices, vertexRadius: radius }: Network): Mark[] {
  'worklet';
  const size = clampValue(radius, MIN_NAME_SIZE, MAX_NAME_SIZE);
  const marks: Mark[] = [];
  vertices.forEach(({ x, y, name, color = 'quiet', isFilled = false, haloColor }) => {
    const coordinates = [x, y];
    if (haloColor) {
      marks.push({
        kind: 'points',
        coordinates,
        color: haloColor,
        opacity: HALO_OPACITY,
        radius: radius + HALO_WIDTH_PX,
      });
    }
    marks.push(
      { kind: 'points', coordinates, color, radius, open: !isFilled, repelsLabels: true },
      {
        kind: 'text',
        x,
        y,
        text: name,
        color: isFilled ? 'page' : 'ink',
        size,
        maxWidth: NAME_WIDTH_IN_RADII * radius,
      },
    );
  });
  return marks;
}

/** Draws edges, their labels and named vertices. An edge bends round any vertex in its way. */
export function buildNetworkMarks(network: Network): Mark[] {
  'worklet';
  const routes = routeEdges(network);
  return buildEdgeMarks(network, routes).concat(
    buildEdgeLabelMarks(network, routes),
    buildVertexMarks(network),
  );
}
