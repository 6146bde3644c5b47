import { dependsOn, listSubexpressions, type Expression } from '../expression/expressionTree';
import { isRealInteger } from './complexFunctions';
import { createComplex } from './complexNumber';
import { evaluateComplex } from './evaluateComplex';

export const BRANCHED_FUNCTION_NAMES = ['ln', 'log', 'sqrt'];

/** Returns null unless `node` is a power whose exponent is an integer that does not depend on z. */
export function matchIntegerPower(node: Expression): { base: Expression; exponent: number } | null {
  if (node.kind !== 'binary' || node.operator !== '^' || dependsOn(node.right, 'z')) {
    return null;
  }
  const exponent = evaluateComplex(node.right, createComplex(0));
  return isRealInteger(exponent) ? { base: node.left, exponent: exponent.re } : null;
}

export function hasModulusOfZ(expression: Expression): boolean {
  return listSubexpressions(expression).some(
    (node) => node.kind === 'call' && node.name === 'abs' && dependsOn(node, 'z'),
  );
}

/** Lists the arguments of logarithms and the bases of roots. Their zeros are branch points. */
export function listBranchArguments(expression: Expression): Expression[] {
  return listSubexpressions(expression)
    .flatMap((node) => {
      if (node.kind === 'call') {
        return BRANCHED_FUNCTION_NAMES.includes(node.name) ? [node.operand] : [];
      }
      const isPower = node.kind === 'binary' && node.operator === '^';
      return isPower && matchIntegerPower(node) === null ? [node.left] : [];
    })
    .filter((argument) => dependsOn(argument, 'z'));
}
