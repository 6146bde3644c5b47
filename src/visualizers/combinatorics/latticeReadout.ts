import { listBlockedPoints } from '@/math/combinatorics/latticeCounts';
import { computeBinomial } from '@/math/combinatorics/selectionCounts';
import { formatPoint } from '@/math/formatNumber';
import { listIndices, sumValues } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutMessage } from '../model/readout';
import { solveLattice, type LatticeProblem, type LatticeSolution } from './latticeProblem';

function explainStep({ lattice, counts, pathCount }: LatticeSolution, stepCount: number): string {
  const { width, height } = lattice;
  const newCounts = listIndices(stepCount + 1).flatMap((x) => counts[stepCount - x]?.[x] ?? []);
  if (newCounts.length === 0) {
    return `Every point with x + y = ${stepCount} is closed, so no path gets this far.`;
  }
  if (stepCount === 0) {
    return 'There is one way to be at the start: take no steps.';
  }
  if (stepCount === width + height) {
    const fromLeft = counts[height][width - 1] ?? 0;
    const fromBelow = counts[height - 1][width] ?? 0;
    return `The last step comes from the left or from below, so add those counts: ${fromLeft} + ${fromBelow} = ${pathCount}.`;
  }
  const isPascalRow = sumValues(newCounts) === 2 ** stepCount;
  const ending = isPascalRow ? ` This is row ${stepCount} of Pascal’s triangle.` : '';
  return `Each point is entered from the left or below, so add those counts: ${newCounts.join(', ')}.${ending}`;
}

function describeLattice(
  { lattice, pathCount }: LatticeSolution,
  freeCount: number,
): ReadoutMessage | undefined {
  const { width, height, staysBelowDiagonal } = lattice;
  if (pathCount === 0) {
    const endsAboveDiagonal = staysBelowDiagonal && height > width;
    const detail = endsAboveDiagonal
      ? 'The end lies above the diagonal.'
      : 'Every route is blocked.';
    return { tone: 'warning', title: 'No path', detail };
  }
  if (staysBelowDiagonal && width === height && pathCount * (width + 1) === freeCount) {
    const detail = `C${formatSubscript(width)} = ${freeCount} ÷ ${width + 1} = ${pathCount}`;
    return { tone: 'success', title: 'Catalan number', detail };
  }
  return undefined;
}

function formatMoves({ path }: LatticeSolution): string {
  const moves = path.slice(1).map(({ x }, index) => (x > path[index].x ? 'R' : 'U'));
  return moves.join('') || 'none';
}

export function getLatticeReadout({ state }: LatticeProblem): Readout {
  const solution = solveLattice(state);
  const { lattice, counts, pathCount } = solution;
  const { width, height } = lattice;
  const freeCount = Number(computeBinomial(width + height, width));
  const blockedNames = listBlockedPoints(lattice).map(({ x, y }) => formatPoint(x, y));
  const rows = counts.map((row, y) => [String(y), ...row.map((count) => String(count ?? '×'))]);
  return {
    figures: [
      { label: 'Paths', value: String(pathCount), color: 'accent' },
      { label: `C(${width + height}, ${width})`, value: String(freeCount) },
      { label: 'Ruled out', value: String(freeCount - pathCount), color: 'coral' },
    ],
    message: describeLattice(solution, freeCount),
    details: [
      { label: 'Path drawn', value: formatMoves(solution), color: 'accent' },
      { label: 'Blocked points', value: blockedNames.join(', ') || 'none' },
    ],
    tables: [
      {
        title: 'Paths to each point',
        columnLabels: ['y \\ x', ...listIndices(width + 1).map(String)],
        rows: rows.reverse(),
      },
    ],
    steps: listIndices(width + height + 1).map((stepCount) => explainStep(solution, stepCount)),
  };
}
