import seedrandom from 'seedrandom';

export function createSeededRandom(seed) {
  const getFraction = seedrandom(String(seed));
  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return min + Math.floor(getFraction() * (max - min + 1));
  }
  function pickItem(items) {
    return items[getInteger(0, items.length - 1)];
  }
  return { getFraction, getInteger, pickItem };
}
