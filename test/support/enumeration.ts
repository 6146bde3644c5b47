/** Lists the integers from `first` to `last`, inclusive. */
export function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Lists `count` evenly spaced values from `start` to `end`, inclusive. */
export function listEvenlySpaced(start, end, count) {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1));
}

/** Lists every sequence of `length` items, with repetition. */
export function listTuples(items, length) {
  if (length === 0) {
    return [[]];
  }
  return listTuples(items, length - 1).flatMap((prefix) => items.map((item) => [...prefix, item]));
}

export function listPermutations(items) {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap((item, index) => {
    const otherItems = items.filter((_, otherIndex) => otherIndex !== index);
    return listPermutations(otherItems).map((suffix) => [item, ...suffix]);
  });
}

export function listCombinations(items, size) {
  if (size === 0) {
    return [[]];
  }
  return items.flatMap((item, index) => {
    const suffixes = listCombinations(items.slice(index + 1), size - 1);
    return suffixes.map((suffix) => [item, ...suffix]);
  });
}

export function listSubsets(items) {
  return listIntegers(0, items.length).flatMap((size) => listCombinations(items, size));
}

export function sumBy(items, getValue) {
  return items.reduce((total, item, index) => total + getValue(item, index), 0);
}

export function findMinimumBy(items, getValue) {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));
}

/** A permutation is a digit string whose character at index i is the image of i. */
export function composePermutations(outer, inner) {
  return [...inner].map((image) => outer[image]).join('');
}
