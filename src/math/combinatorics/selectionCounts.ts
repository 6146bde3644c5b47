import { listIndices } from '../scalars';

export interface SelectionRule {
  isOrdered: boolean;
  allowsRepeats: boolean;
}

/** n(n − 1)…(n − k + 1), which is 0 for k > n ≥ 0. */
export function computeFallingFactorial(n: number, k: number): bigint {
  return listIndices(k).reduce((product, index) => product * BigInt(n - index), 1n);
}

export function computeBinomial(n: number, k: number): bigint {
  return computeFallingFactorial(n, k) / computeFallingFactorial(k, k);
}

/** Counts the ways to choose `k` items from `n`. */
export function countSelections(n: number, k: number, rule: SelectionRule): bigint {
  if (!rule.isOrdered) {
    return computeBinomial(rule.allowsRepeats ? n + k - 1 : n, k);
  }
  return rule.allowsRepeats
    ? listIndices(k).reduce((power) => power * BigInt(n), 1n)
    : computeFallingFactorial(n, k);
}

function canAppend(prefix: number[], item: number, rule: SelectionRule): boolean {
  const keepsOrder = rule.isOrdered || prefix.every((earlierItem) => earlierItem <= item);
  return keepsOrder && (rule.allowsRepeats || !prefix.includes(item));
}

/** An unordered selection is represented by its sorted sequence. */
export function isValidSelection(items: number[], rule: SelectionRule): boolean {
  return items.every((item, index) => canAppend(items.slice(0, index), item, rule));
}

/** Returns the selection at `rank` in lexicographic order. `rank` must be below their count. */
export function getSelectionAtRank(
  n: number,
  k: number,
  rule: SelectionRule,
  rank: number,
): number[] {
  const items: number[] = [];
  let remainingRank = BigInt(rank);

  function countCompletions(item: number): bigint {
    const orderedPoolSize = rule.allowsRepeats ? n : n - items.length - 1;
    const unorderedPoolSize = rule.allowsRepeats ? n - item : n - item - 1;
    return countSelections(
      rule.isOrdered ? orderedPoolSize : unorderedPoolSize,
      k - items.length - 1,
      rule,
    );
  }

  for (let position = 0; position < k; position += 1) {
    for (let item = 0; item < n; item += 1) {
      const completionCount = canAppend(items, item, rule) ? countCompletions(item) : 0n;
      if (remainingRank < completionCount) {
        items.push(item);
        break;
      }
      remainingRank -= completionCount;
    }
  }
  return items;
}
