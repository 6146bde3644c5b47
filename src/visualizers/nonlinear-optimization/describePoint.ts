import type { Point } from '../model/marks';
import type { ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';

export function describePoint({ x, y }: Point): ReadoutValue {
  return composeSentence`(${x}, ${y})`;
}
