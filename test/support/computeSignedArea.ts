import { listIntegers, sumBy } from './enumeration';

/** The shoelace formula. */
export function computeSignedArea(coordinates) {
  return sumBy(listIntegers(0, coordinates.length / 2 - 1), (vertex) => {
    const index = 2 * vertex;
    const next = (index + 2) % coordinates.length;
    return (
      (coordinates[index] * coordinates[next + 1] - coordinates[next] * coordinates[index + 1]) / 2
    );
  });
}
