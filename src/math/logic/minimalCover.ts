import { listIndices, sumValues } from '../scalars';
import { createAtom, createBinary, createNegation, type Formula } from './formula';
import { isVariableTrue, listTrueAssignments } from './truthValues';

/** A conjunction of literals: one rectangle of a Karnaugh map. */
interface Implicant {
  /** Has a 1 bit for each variable that the conjunction fixes. */
  mask: number;
  assignments: number[];
}

export interface PrimeImplicant extends Implicant {
  /** An assignment that no other prime implicant covers, which makes this one essential. */
  essentialAssignment: number | null;
}

function listImplicants(values: boolean[]): Implicant[] {
  const allAssignments = listIndices(values.length);
  const conjunctions = allAssignments.flatMap((mask) =>
    allAssignments
      .filter((fixedBits) => (fixedBits & mask) === fixedBits)
      .map((fixedBits) => ({
        mask,
        assignments: allAssignments.filter((assignment) => (assignment & mask) === fixedBits),
      })),
  );
  return conjunctions.filter(({ assignments }) =>
    assignments.every((assignment) => values[assignment]),
  );
}

function containsImplicant(outer: Implicant, inner: Implicant): boolean {
  return (
    (outer.mask & inner.mask) === outer.mask && outer.assignments.includes(inner.assignments[0])
  );
}

/** `values` is indexed by assignment. The largest implicants come first. */
export function listPrimeImplicants(values: boolean[]): PrimeImplicant[] {
  const implicants = listImplicants(values);
  const primes = implicants
    .filter(
      (inner) => !implicants.some((outer) => outer !== inner && containsImplicant(outer, inner)),
    )
    .sort(
      (first, second) =>
        second.assignments.length - first.assignments.length || second.mask - first.mask,
    );
  const isCoveredOnce = (assignment: number): boolean =>
    primes.filter((prime) => prime.assignments.includes(assignment)).length === 1;
  return primes.map((prime) => ({
    ...prime,
    essentialAssignment: prime.assignments.find(isCoveredOnce) ?? null,
  }));
}

function countEliminatedLiterals(cover: Implicant[]): number {
  return sumValues(cover.map(({ assignments }) => Math.log2(assignments.length)));
}

function compareCovers(first: Implicant[], second: Implicant[]): number {
  return (
    first.length - second.length || countEliminatedLiterals(second) - countEliminatedLiterals(first)
  );
}

/** Returns a cover with the fewest terms, then the fewest literals. Essential terms come first. */
export function findMinimalCover(values: boolean[]): PrimeImplicant[] {
  const primes = listPrimeImplicants(values);
  const trueAssignments = listTrueAssignments(values);

  function completeCover(cover: PrimeImplicant[]): PrimeImplicant[] {
    const uncovered = trueAssignments.find(
      (assignment) => !cover.some((prime) => prime.assignments.includes(assignment)),
    );
    if (uncovered === undefined) {
      return cover;
    }
    const candidates = primes.filter((prime) => prime.assignments.includes(uncovered));
    return candidates.map((prime) => completeCover([...cover, prime])).sort(compareCovers)[0];
  }

  return completeCover(primes.filter((prime) => prime.essentialAssignment !== null));
}

export function listLiterals({ mask, assignments }: Implicant, variables: string[]): Formula[] {
  return variables.flatMap((name, index) => {
    if (!isVariableTrue(mask, index, variables.length)) {
      return [];
    }
    const atom = createAtom(name);
    return isVariableTrue(assignments[0], index, variables.length) ? atom : createNegation(atom);
  });
}

function joinFormulas(connective: 'and' | 'or', formulas: Formula[]): Formula {
  if (formulas.length === 0) {
    return { kind: 'constant', value: connective === 'and' };
  }
  return formulas.reduce((left, right) => createBinary(connective, left, right));
}

export function buildSumOfProducts(cover: Implicant[], variables: string[]): Formula {
  const products = cover.map((implicant) =>
    joinFormulas('and', listLiterals(implicant, variables)),
  );
  return joinFormulas('or', products);
}
