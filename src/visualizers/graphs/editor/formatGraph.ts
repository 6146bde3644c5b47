import { formatEditable } from '@/math/exactFraction';
import { formatCompact } from '@/math/formatNumber';
import type { Edge } from '@/math/graphs/graph';
import { formatList } from '@/study/formatText';

import type { Drawing, GraphData } from './graphData';

export function listNames({ vertices }: Drawing, indices: number[]): string[] {
  return indices.map((index) => vertices[index].name);
}

/** Formats vertices for a sentence: "A, B and D". */
export function formatVertices(drawing: Drawing, indices: number[]): string {
  return formatList(listNames(drawing, indices));
}

export function formatWalk(drawing: Drawing, walk: number[]): string {
  return listNames(drawing, walk).join(', ') || 'none';
}

/** Gives "AB", or "1–12" where names need a separator, or "A→B" in a directed graph. */
export function formatEdge({ vertices, isDirected }: GraphData, { from, to }: Edge): string {
  'worklet';
  const names = [vertices[from].name, vertices[to].name];
  if (isDirected) {
    return names.join('→');
  }
  return names.join(/^\D\D$/.test(names.join('')) ? '' : '–');
}

/** Formats a weight, or an exact sum of weights, as it would be typed. */
export function formatWeight(weight: number): string {
  return Number.isFinite(weight) ? formatEditable(weight) : formatCompact(weight);
}
