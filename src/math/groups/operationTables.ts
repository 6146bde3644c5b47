import { InputError } from '../InputError';
import { listIndices } from '../scalars';
import { formatPower } from '../unicodeScripts';

export interface OperationTable {
  /** The elements, followed by any products that fall outside the set. */
  names: string[];
  /** `products[a][b]` is the index of ab in `names`. There is one row per element. */
  products: number[][];
}

export const MAX_GROUP_ORDER = 30;

function checkGroupOrder(order: number): void {
  if (order > MAX_GROUP_ORDER) {
    throw new InputError(`That group has ${order} elements, and the limit is ${MAX_GROUP_ORDER}`);
  }
}

function reduceModulo(integer: number, modulus: number): number {
  return ((integer % modulus) + modulus) % modulus;
}

function areCoprime(first: number, second: number): boolean {
  return second === 0 ? first === 1 : areCoprime(second, first % second);
}

function tabulateOperation<Element>(
  elements: Element[],
  applyOperation: (left: Element, right: Element) => Element,
  formatElement: (element: Element) => string,
): OperationTable {
  checkGroupOrder(elements.length);
  const productNames = elements.map((left) =>
    elements.map((right) => formatElement(applyOperation(left, right))),
  );
  const names = [...new Set([...elements.map(formatElement), ...productNames.flat()])];
  return { names, products: productNames.map((row) => row.map((name) => names.indexOf(name))) };
}

export function createModularTable(
  integers: number[],
  modulus: number,
  applyOperation: (left: number, right: number) => number,
): OperationTable {
  return tabulateOperation(
    integers,
    (left, right) => reduceModulo(applyOperation(left, right), modulus),
    String,
  );
}

export function createCyclicGroup(modulus: number): OperationTable {
  return createModularTable(listIndices(modulus), modulus, (left, right) => left + right);
}

export function createUnitGroup(modulus: number): OperationTable {
  const units = listIndices(modulus).filter((residue) => areCoprime(residue, modulus));
  return createModularTable(units, modulus, (left, right) => left * right);
}

/** The symmetry r^exponent, followed by s if it is a reflection. */
interface Symmetry {
  exponent: number;
  isReflection: boolean;
}

function formatSymmetry({ exponent, isReflection }: Symmetry): string {
  const rotation = formatPower('r', exponent);
  return isReflection ? `${rotation}s` : rotation || 'e';
}

export function createDihedralGroup(sideCount: number): OperationTable {
  const symmetries = [false, true].flatMap((isReflection) =>
    listIndices(sideCount).map((exponent) => ({ exponent, isReflection })),
  );
  function composeSymmetries(left: Symmetry, right: Symmetry): Symmetry {
    // sr = r⁻¹s, so moving s to the right negates the exponent that it passes.
    const sign = left.isReflection ? -1 : 1;
    return {
      exponent: reduceModulo(left.exponent + sign * right.exponent, sideCount),
      isReflection: left.isReflection !== right.isReflection,
    };
  }
  return tabulateOperation(symmetries, composeSymmetries, formatSymmetry);
}

/** Returns the direct product of the cyclic groups with these `moduli`. */
export function createProductGroup(moduli: number[]): OperationTable {
  checkGroupOrder(moduli.reduce((order, modulus) => order * modulus, 1));
  let tuples: number[][] = [[]];
  for (const modulus of moduli) {
    tuples = tuples.flatMap((tuple) => listIndices(modulus).map((residue) => [...tuple, residue]));
  }
  return tabulateOperation(
    tuples,
    (left, right) => moduli.map((modulus, index) => (left[index] + right[index]) % modulus),
    (tuple) => `(${tuple.join(',')})`,
  );
}
