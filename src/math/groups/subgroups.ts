// In this module, `products` is the table of a group.
import { listIndices } from '../scalars';

export interface Subgroup {
  /** In order of discovery from the identity. For one generator, these are its powers. */
  elements: number[];
  /** For each element after the identity, the earlier element and the generator that gave it. */
  factorPairs: [number, number][];
}

export function generateSubgroup(
  products: number[][],
  identity: number,
  generators: number[],
): Subgroup {
  const subgroup: Subgroup = { elements: [identity], factorPairs: [] };
  for (let index = 0; index < subgroup.elements.length; index += 1) {
    const element = subgroup.elements[index];
    for (const generator of generators) {
      if (!subgroup.elements.includes(products[element][generator])) {
        subgroup.elements.push(products[element][generator]);
        subgroup.factorPairs.push([element, generator]);
      }
    }
  }
  return subgroup;
}

export function listElementOrders(products: number[][], identity: number): number[] {
  return products.map(
    (_, element) => generateSubgroup(products, identity, [element]).elements.length,
  );
}

/** The first coset is the subgroup. Each coset aH starts with a. */
export function listLeftCosets(products: number[][], { elements }: Subgroup): number[][] {
  const cosets = [elements];
  for (const representative of listIndices(products.length)) {
    if (!cosets.some((coset) => coset.includes(representative))) {
      cosets.push(elements.map((element) => products[representative][element]));
    }
  }
  return cosets;
}

/** Returns an a with aH ≠ Ha, or null if the subgroup is normal. */
export function findNonNormalizingElement(
  products: number[][],
  { elements }: Subgroup,
): number | null {
  function hasDistinctCosets(candidate: number): boolean {
    const leftCoset = elements.map((element) => products[candidate][element]);
    return elements.some((element) => !leftCoset.includes(products[element][candidate]));
  }
  return listIndices(products.length).find(hasDistinctCosets) ?? null;
}
