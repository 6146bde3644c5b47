export interface LatticePoint {
  x: number;
  y: number;
}

/** Paths run from (0, 0) to (width, height) in unit steps right or up. */
export interface Lattice {
  width: number;
  height: number;
  /** May include points outside the lattice, which are ignored. */
  blockedPoints: LatticePoint[];
  staysBelowDiagonal: boolean;
}

export function listBlockedPoints({ width, height, blockedPoints }: Lattice): LatticePoint[] {
  'worklet';
  return blockedPoints.filter(({ x, y }) => x <= width && y <= height);
}

/** Entry [y][x] is the number of paths to (x, y), or null if no path may visit that point. */
export function countLatticePaths(lattice: Lattice): (number | null)[][] {
  'worklet';
  const { width, height, staysBelowDiagonal } = lattice;
  const counts: (number | null)[][] = [];
  for (let y = 0; y <= height; y += 1) {
    counts.push(new Array<number>(width + 1).fill(1));
  }
  for (const { x, y } of listBlockedPoints(lattice)) {
    counts[y][x] = null;
  }
  for (let y = 0; y <= height; y += 1) {
    for (let x = 0; x <= width; x += 1) {
      if (staysBelowDiagonal && y > x) {
        counts[y][x] = null;
      } else if (counts[y][x] !== null && x + y > 0) {
        counts[y][x] = (counts[y][x - 1] ?? 0) + (counts[y - 1]?.[x] ?? 0);
      }
    }
  }
  return counts;
}

/** Lists the points of path number `rank`, from 0, to the far corner. `rank` must be below its count. */
export function getPathAtRank(counts: (number | null)[][], rank: number): LatticePoint[] {
  'worklet';
  let x = counts[0].length - 1;
  let y = counts.length - 1;
  let remainingRank = rank;
  const path = [{ x, y }];
  while (x + y > 0) {
    const countFromLeft = counts[y][x - 1] ?? 0;
    if (remainingRank < countFromLeft) {
      x -= 1;
    } else {
      remainingRank -= countFromLeft;
      y -= 1;
    }
    path.unshift({ x, y });
  }
  return path;
}
