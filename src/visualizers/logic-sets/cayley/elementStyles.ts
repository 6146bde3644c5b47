import type { ColorRole } from '../../model/marks';
import { getStepIndex } from '../../model/state';
import { getTintColor, TINT_COLORS } from '../tintColors';
import type { CayleyProblem } from './cayleyModel';

/** Drops a tuple's brackets, and the commas of a longer one, whose coordinates are single digits. */
export function abbreviateName(name: string): string {
  'worklet';
  if (name[0] !== '(') {
    return name;
  }
  const coordinates = name.slice(1, -1).split(',');
  return coordinates.join(coordinates.length > 2 ? '' : ',');
}

/**
 * Returns the colour of each element's coset, or null for an element that the current step has not
 * reached. The steps reveal H one element at a time, and then each other coset.
 */
export function listElementColors({ state, prepared }: CayleyProblem): (ColorRole | null)[] {
  'worklet';
  const colors = new Array<ColorRole | null>(prepared.names.length).fill(null);
  if (prepared.failure) {
    // Products outside the set follow the elements in `names`.
    return colors.fill('coral', prepared.products.length);
  }
  const { cosets } = prepared;
  const subgroupOrder = cosets[0].length;
  const stepIndex = getStepIndex(state, subgroupOrder + cosets.length + 1);
  cosets[0].slice(0, stepIndex + 1).forEach((element) => {
    colors[element] = getTintColor(0);
  });
  const currentCosetIndex = stepIndex - subgroupOrder;
  // With more cosets than colours, only the current step's coset is coloured beside H.
  const coloredCosets =
    cosets.length > TINT_COLORS.length
      ? cosets.filter((_, index) => index > 0 && index === currentCosetIndex)
      : cosets.filter((_, index) => index > 0 && index <= currentCosetIndex);
  coloredCosets.forEach((coset, index) => {
    coset.forEach((element) => {
      colors[element] = getTintColor(index + 1);
    });
  });
  return colors;
}
