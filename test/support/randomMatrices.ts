import { multiply } from 'mathjs';

import { createSeededRandom } from './seededRandom';

/** Lists seeded integer matrices. Every third is a product of thin factors, so its rank is low. */
export function listRandomMatrices(seed, { count = 90, maxSize = 4, isSquare = true } = {}) {
  const { getInteger } = createSeededRandom(seed);

  function createMatrix(rowCount, columnCount, maxEntry) {
    return Array.from({ length: rowCount }, () =>
      Array.from({ length: columnCount }, () => getInteger(-maxEntry, maxEntry)),
    );
  }

  return Array.from({ length: count }, (_, index) => {
    const rowCount = getInteger(2, maxSize);
    const columnCount = isSquare ? rowCount : getInteger(2, maxSize);
    if (index % 3 !== 0) {
      return createMatrix(rowCount, columnCount, 5);
    }
    const rank = getInteger(1, Math.min(rowCount, columnCount) - 1);
    return multiply(createMatrix(rowCount, rank, 2), createMatrix(rank, columnCount, 2));
  });
}

export function expectMatrixCloseTo(actual, expected, digitCount = 9) {
  expect(actual).toEqual(
    expected.map((row) => row.map((entry) => expect.closeTo(entry, digitCount))),
  );
}
