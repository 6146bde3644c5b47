import { listIndices, sumValues } from '../scalars';
import type { RelationMatrix } from './relationMatrix';

export interface DownSetCounts {
  /** Includes the empty set. */
  downSetCount: number;
  linearExtensionCount: number;
}

const MAX_DOWN_SET_COUNT = 1000;

/**
 * Grows each down-set by one element at a time. A linear extension is one path from the empty set
 * to the whole poset. Returns null once there are more than MAX_DOWN_SET_COUNT down-sets.
 */
export function countDownSets(order: RelationMatrix): DownSetCounts | null {
  const elements = listIndices(order.length);
  const lowerMasks = elements.map((upper) => {
    const lowerElements = elements.filter((lower) => lower !== upper && order[lower][upper]);
    return sumValues(lowerElements.map((lower) => 1 << lower));
  });
  // A Map iterates over entries added during the loop, which makes this a breadth-first search.
  const pathCounts = new Map([[0, 1]]);
  let linearExtensionCount = 1;
  for (const [mask, pathCount] of pathCounts) {
    for (const element of elements) {
      const nextMask = mask | (1 << element);
      if (nextMask !== mask && (lowerMasks[element] & mask) === lowerMasks[element]) {
        pathCounts.set(nextMask, (pathCounts.get(nextMask) ?? 0) + pathCount);
      }
    }
    if (pathCounts.size > MAX_DOWN_SET_COUNT || !Number.isSafeInteger(pathCount)) {
      return null;
    }
    linearExtensionCount = pathCount;
  }
  return { downSetCount: pathCounts.size, linearExtensionCount };
}
