import { InputError } from '../InputError';
import { listIndices } from '../scalars';
import { COMPARISONS } from './comparisons';
import {
  evaluateFormula,
  listAtomNames,
  listAtoms,
  type Atom,
  type Bindings,
  type Formula,
  type Interpretation,
  type QuantifiedFormula,
} from './formula';

export interface Signature {
  /** The binary predicate, with the variables that name its rows and columns. */
  binaryAtom: Atom | null;
  unaryNames: string[];
}

/** What is true on the domain 1, 2, …. Elements beyond the domain are ignored. */
interface Facts {
  /** The true pairs of the binary predicate. */
  pairs: [number, number][];
  /** Each entry names a unary predicate and an element of which it is true. */
  members: [string, number][];
}

interface ModelSearch {
  /** The size of the model, or the largest size searched if `facts` is null. */
  domainSize: number;
  facts: Facts | null;
}

const MAX_UNARY_PREDICATES = 2;
const MAX_SEARCH_DOMAIN_SIZE = 4;
/** The search tries 2 to this power interpretations of one size. */
const MAX_SEARCH_FACT_COUNT = 9;

export function listDomain(domainSize: number): number[] {
  'worklet';
  return listIndices(domainSize).map((index) => index + 1);
}

export function readSignature(sentences: Formula[]): Signature {
  const predicates = listAtoms(sentences).filter(({ name }) => !(name in COMPARISONS));
  const binaryAtoms = predicates.filter(({ terms }) => terms.length === 2);
  const unaryNames = listAtomNames(predicates.filter(({ terms }) => terms.length === 1));
  if (listAtomNames(binaryAtoms).length > 1) {
    throw new InputError(
      'The grid holds one two-place predicate, so use one letter for it in A and B',
    );
  }
  if (unaryNames.length > MAX_UNARY_PREDICATES) {
    throw new InputError(`Use up to ${MAX_UNARY_PREDICATES} one-place predicates`);
  }
  if (binaryAtoms.length === 0) {
    return { binaryAtom: null, unaryNames };
  }
  const offDiagonalAtom = binaryAtoms.find(({ terms }) => terms[0] !== terms[1]);
  return { binaryAtom: offDiagonalAtom ?? { ...binaryAtoms[0], terms: ['x', 'y'] }, unaryNames };
}

export function createInterpretation(domainSize: number, facts: Facts): Interpretation {
  function isAtomTrue(name: string, [first, second]: number[]): boolean {
    if (name in COMPARISONS) {
      return COMPARISONS[name](first, second);
    }
    return second === undefined
      ? facts.members.some((member) => member[0] === name && member[1] === first)
      : facts.pairs.some((pair) => pair[0] === first && pair[1] === second);
  }
  return { domain: listDomain(domainSize), isAtomTrue };
}

/** Returns the first witness of ∃ or the first counter-example to ∀, or null if there is none. */
export function findDecidingElement(
  { quantifier, variable, operand }: QuantifiedFormula,
  interpretation: Interpretation,
  bindings: Bindings = {},
): number | null {
  const decidingValue = quantifier === '∃';
  const isDeciding = (element: number): boolean =>
    evaluateFormula(operand, interpretation, { ...bindings, [variable]: element }) ===
    decidingValue;
  return interpretation.domain.find(isDeciding) ?? null;
}

function listPossibleFacts({ binaryAtom, unaryNames }: Signature, domainSize: number): Facts {
  const domain = listDomain(domainSize);
  function pairWithDomain<Key>(keys: Key[]): [Key, number][] {
    return keys.flatMap((key) => domain.map((element): [Key, number] => [key, element]));
  }
  return { pairs: binaryAtom ? pairWithDomain(domain) : [], members: pairWithDomain(unaryNames) };
}

/** Searches small domains exhaustively, smallest first, for a model of `sentence`. */
export function findSmallestModel(sentence: Formula): ModelSearch {
  const signature = readSignature([sentence]);
  for (let domainSize = 1; domainSize <= MAX_SEARCH_DOMAIN_SIZE; domainSize += 1) {
    const { pairs, members } = listPossibleFacts(signature, domainSize);
    const factCount = pairs.length + members.length;
    if (factCount > MAX_SEARCH_FACT_COUNT) {
      return { domainSize: domainSize - 1, facts: null };
    }
    for (let mask = 0; mask < 2 ** factCount; mask += 1) {
      const facts = {
        pairs: pairs.filter((_, index) => (mask >> index) & 1),
        members: members.filter((_, index) => (mask >> (pairs.length + index)) & 1),
      };
      if (evaluateFormula(sentence, createInterpretation(domainSize, facts))) {
        return { domainSize, facts };
      }
    }
  }
  return { domainSize: MAX_SEARCH_DOMAIN_SIZE, facts: null };
}
