// A region is named by the sets that contain it: "AB" is in A and B only, and "" is in none.
import { listIndices, sumValues } from '../scalars';
import { isVariableTrue } from './truthValues';

/** The size of each intersection, such as "AB", and of the universe, "U". */
export type SetSizes = Record<string, number>;

/** Lists the regions, indexed by assignment. */
export function listRegions(setNames: string[]): string[] {
  return listIndices(2 ** setNames.length).map((assignment) =>
    setNames.filter((_, index) => isVariableTrue(assignment, index, setNames.length)).join(''),
  );
}

/** Lists the intersections in the order of the inclusion–exclusion formula. */
export function listIntersections(setNames: string[]): string[] {
  return listRegions(setNames)
    .filter((region) => region !== '')
    .sort((first, second) => first.length - second.length || (first < second ? -1 : 1));
}

export function isRegionInside(region: string, intersection: string): boolean {
  'worklet';
  for (let index = 0; index < intersection.length; index += 1) {
    if (!region.includes(intersection[index])) {
      return false;
    }
  }
  return true;
}

export function getTermSign(intersection: string): number {
  'worklet';
  return intersection.length % 2 === 1 ? 1 : -1;
}

/** A negative result means that no sets have these `sizes`. */
export function getRegionSize(region: string, regions: string[], sizes: SetSizes): number {
  'worklet';
  const terms = regions
    .filter((other) => isRegionInside(other, region))
    .map((other) => (-1) ** (other.length - region.length) * sizes[other || 'U']);
  return sumValues(terms);
}

/** Returns how many times the signed sum over `intersections` counts an element of `region`. */
export function getMultiplicity(region: string, intersections: string[]): number {
  'worklet';
  const containing = intersections.filter((intersection) => isRegionInside(region, intersection));
  return sumValues(containing.map(getTermSign));
}
