import type { ColorRole } from '../../model/marks';
import type { EdgeStyle, VertexStyle } from './presentation';

const GROUP_COLORS: ColorRole[] = ['teal', 'coral', 'accent', 'yellow', 'blue', 'ink'];

export const VERTEX_STYLES = {
  plain: { color: 'quiet', isFilled: false },
  pending: { color: 'teal', isFilled: false },
  visited: { color: 'teal', isFilled: true },
  active: { color: 'accent', isFilled: true },
  conflict: { color: 'coral', isFilled: true },
} satisfies Record<string, VertexStyle>;

export const EDGE_STYLES = {
  plain: { color: 'quiet', opacity: 0.75, labelColor: 'ink' },
  unused: { color: 'quiet', opacity: 0.55 },
  candidate: { color: 'blue', width: 2, dashed: true },
  rejected: { color: 'coral', width: 2, dashed: true },
  tree: { color: 'teal', width: 3 },
  active: { color: 'accent', width: 3.5 },
  conflict: { color: 'coral', width: 3.5 },
} satisfies Record<string, EdgeStyle>;

/** Twelve groups stay distinct: the colours come first as discs, and then as rings. */
export function getGroupStyle(groupIndex: number): VertexStyle {
  return {
    color: GROUP_COLORS[groupIndex % GROUP_COLORS.length],
    isFilled: groupIndex < GROUP_COLORS.length,
  };
}
