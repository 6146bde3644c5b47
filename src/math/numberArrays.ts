/**
 * Creates an array for a loop to overwrite. On Hermes, concat() is a block copy, and overwriting an
 * element takes a quarter of the time of appending one or of filling a hole.
 */
export function createZeros(length: number): number[] {
  'worklet';
  let zeros = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  while (zeros.length < length) {
    zeros = zeros.concat(zeros, zeros);
  }
  zeros.length = length;
  return zeros;
}
