import {
  createCall,
  dependsOn,
  listSubexpressions,
  type Expression,
} from '../expression/expressionTree';
import { InputError } from '../InputError';
import { createComplex, type Complex } from './complexNumber';
import { findZeros } from './findZeros';
import { hasModulusOfZ, listBranchArguments, matchIntegerPower } from './inspectExpression';
import { COINCIDENCE_DISTANCE, getDistance, type Circle } from './planeShapes';
import { classifyComplexAccuracy, findPrincipalPart, type PrincipalPart } from './principalPart';
import { listFactors } from './productFactors';

export interface Singularity extends PrincipalPart {
  point: Complex;
  /** The residue of an "unresolved" singularity is NaN. */
  kind: 'removable' | 'pole' | 'essential' | 'unresolved';
}

const MAX_EXPANSION_RADIUS = 0.75;
const NEIGHBOR_DISTANCE_SHARE = 0.3;
/** A part of a residue below both of these bounds is rounding error, and is set to 0. */
const RESIDUE_NOISE_FACTOR = 10;
const MAX_RESIDUE_NOISE = 1e-10;
const UNRESOLVED_RESIDUE = { value: createComplex(NaN, NaN), error: Infinity };

function listNodeDivisors(node: Expression): Expression[] {
  if (node.kind === 'call' && (node.name === 'tan' || node.name === 'tanh')) {
    return [createCall(node.name === 'tan' ? 'cos' : 'cosh', node.operand)];
  }
  if (node.kind === 'binary' && node.operator === '/') {
    return [node.right];
  }
  const power = matchIntegerPower(node);
  return power && power.exponent < 0 ? [power.base] : [];
}

function canVanish(factor: Expression): boolean {
  const isExponential =
    (factor.kind === 'call' && factor.name === 'exp') ||
    (factor.kind === 'binary' && factor.operator === '^');
  return dependsOn(factor, 'z') && !isExponential;
}

/** Lists the factors at whose zeros `expression` divides by 0. */
export function listDivisorFactors(expression: Expression): Expression[] {
  return listSubexpressions(expression)
    .flatMap(listNodeDivisors)
    .flatMap((divisor) => listFactors(divisor).map(({ base }) => base))
    .filter(canVanish);
}

/** Lists the function arguments and exponents that can have poles, such as 1/z in exp(1/z). */
function listSingularArguments(expression: Expression): Expression[] {
  return listSubexpressions(expression)
    .flatMap((node) => {
      if (node.kind === 'call') {
        return [node.operand];
      }
      return node.kind === 'binary' && node.operator === '^' ? [node.right] : [];
    })
    .filter((argument) => listDivisorFactors(argument).length > 0);
}

/** Throws an InputError unless `expression` is analytic apart from isolated singularities. */
export function checkIsolatedSingularities(expression: Expression): void {
  if (hasModulusOfZ(expression)) {
    throw new InputError('A modulus is not analytic, so the residue theorem does not apply');
  }
  if (listBranchArguments(expression).length > 0) {
    throw new InputError('Logarithms and roots of z have branch cuts. Use a function without one');
  }
  if (listDivisorFactors(expression).some((factor) => listSingularArguments(factor).length > 0)) {
    throw new InputError('These poles can pile up at one point. Use isolated singularities');
  }
}

/** Lists `knownPoints` and the points where `expression` divides by 0, without duplicates. */
export function findSingularPoints(
  expression: Expression,
  knownPoints: Complex[],
  searchDisc: Circle,
): Complex[] {
  const zeros = listDivisorFactors(expression).flatMap((factor) => findZeros(factor, searchDisc));
  const points: Complex[] = [];
  for (const { re, im } of [...knownPoints, ...zeros]) {
    if (points.every((point) => getDistance(point, { re, im }) > COINCIDENCE_DISTANCE)) {
      points.push({ re, im });
    }
  }
  return points;
}

/** Classifies `point`, which is an element of `singularPoints`, and computes its residue. */
export function analyzeSingularity(
  expression: Expression,
  point: Complex,
  singularPoints: Complex[],
): Singularity {
  const neighborRadii = singularPoints
    .filter((other) => other !== point)
    .map((other) => NEIGHBOR_DISTANCE_SHARE * getDistance(other, point));
  const radius = Math.min(MAX_EXPANSION_RADIUS, ...neighborRadii);
  const { residue: rawResidue, order } = findPrincipalPart(expression, point, radius);
  const isEssential = listSingularArguments(expression).some(
    (argument) => findPrincipalPart(argument, point, radius).order !== 0,
  );
  if (classifyComplexAccuracy(rawResidue) === 'unreliable' || (order === null && !isEssential)) {
    return { point, kind: 'unresolved', order: null, residue: UNRESOLVED_RESIDUE };
  }
  const [re, im] = [rawResidue.value.re, rawResidue.value.im].map((part) =>
    Math.abs(part) <= Math.min(RESIDUE_NOISE_FACTOR * rawResidue.error, MAX_RESIDUE_NOISE)
      ? 0
      : part,
  );
  const residue = { value: { re, im }, error: rawResidue.error };
  if (order === 0) {
    return { point, kind: 'removable', order, residue };
  }
  return { point, kind: isEssential ? 'essential' : 'pole', order, residue };
}
