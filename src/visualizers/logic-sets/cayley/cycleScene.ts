import type { Mark, Point } from '../../model/marks';
import type { Size } from '../../model/view';
import { getGridArea } from '../../parts/gridLayout';
import { listRingPoints, type NetworkEdge } from '../../parts/network';
import { buildNetworkMarks } from '../../parts/networkMarks';
import { getOperatorSymbol, type CayleyState, type Group } from './cayleyModel';
import { abbreviateName, listElementColors } from './elementStyles';

const INSETS_PX = { top: 26, bottom: 8 };
const MAX_VERTEX_RADIUS_PX = 18;
/** The vertex radius, as a multiple of the ring's height divided by the element count. */
const VERTEX_RADIUS_FACTOR = 1.35;
/** A smaller group is sized as if it had this many elements, which leaves room for its arrows. */
const MIN_SLOT_COUNT = 20;
const MAX_ASPECT_RATIO = 1.25;
const INNER_RING_SCALE = 0.52;
const TWO_RING_VERTEX_SCALE = 0.85;

/** A dihedral group has its rotations on an outer ring and its reflections on an inner one. */
export function layOutRings(
  { data }: CayleyState,
  elementCount: number,
  size: Size,
): { points: Point[]; radius: number } {
  'worklet';
  const isDihedral = data.family === 'dihedral';
  const area = getGridArea(size, INSETS_PX);
  const height = Math.min(area.width, area.height);
  const width = Math.min(area.width, height * MAX_ASPECT_RATIO);
  const singleRingRadius = Math.min(
    MAX_VERTEX_RADIUS_PX,
    (VERTEX_RADIUS_FACTOR * height) / Math.max(elementCount, MIN_SLOT_COUNT),
  );
  const radius = singleRingRadius * (isDihedral ? TWO_RING_VERTEX_SCALE : 1);
  const center = { x: area.left + area.width / 2, y: area.top + area.height / 2 };
  const scales = isDihedral ? [1, INNER_RING_SCALE] : [1];
  const points = scales.flatMap((scale) =>
    listRingPoints(
      elementCount / scales.length,
      center,
      scale * (width / 2 - radius),
      scale * (height / 2 - radius),
    ),
  );
  return { points, radius };
}

/** Draws an arrow from each x to xg. The connected components are the left cosets. */
export function buildCycleMarks(state: CayleyState, group: Group, size: Size): Mark[] {
  'worklet';
  const { names, products, generators } = group;
  const { points, radius } = layOutRings(state, names.length, size);
  const colors = listElementColors({ state, prepared: group });
  const vertices = points.map(({ x, y }, element) => ({
    x,
    y,
    name: abbreviateName(names[element]),
    color: colors[element] ?? 'outline',
    isFilled: colors[element] !== null,
  }));
  const edges = generators.flatMap((generator, generatorIndex) =>
    products.map((row, from): NetworkEdge => {
      const color = colors[from];
      return {
        from,
        to: row[generator],
        color: color ?? 'outline',
        width: color ? 1.5 : 1,
        dashed: generatorIndex > 0,
      };
    }),
  );
  const entries = generators.map((generator, index) => ({
    text: `${index === 0 ? '' : 'dashed: '}x → x ${getOperatorSymbol(state.data)} ${names[generator]}`,
    color: 'quiet' as const,
  }));
  // The identity as a generator would give every vertex a loop, for which there is no room.
  const arrows = edges.filter(({ from, to }) => from !== to);
  return [
    ...buildNetworkMarks({ vertices, edges: arrows, vertexRadius: radius, isDirected: true }),
    { kind: 'legend', entries },
  ];
}
