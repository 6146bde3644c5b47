import { InputError } from '../InputError';
import type { Token } from '../parsing/parseByPrecedence';
import { flattenSuperscripts } from '../unicodeScripts';
import {
  createBinary,
  createCall,
  createNumber,
  FUNCTION_NAMES,
  isFunctionName,
  type Expression,
  type FunctionName,
} from './expressionTree';

const CONSTANTS = new Map([
  ['pi', Math.PI],
  ['e', Math.E],
]);

/** Unsupported functions whose letters could otherwise be read as a product. */
const UNSUPPORTED_FUNCTION = /cosec|sec|csc|cot|sinc|sgn|sign|arc/;
const INVERSE_SHORTHAND = /^a(sin|cos|tan)h?$/;

/** An optional integer power, then the opening bracket: "(", "^2(", "^(2)(" or "²(". */
const CALL_OPENING = /^\s*(\^\s*[-−]?\d+|\^\s*[({][-−]?\d+[)}]|⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+)?\s*([([{])/;
const INVERSE_NOTATION = /^\s*(\^\s*[({]?[-−]1|⁻¹)/;
const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };

/** Splits `letters` into known names, longest first. Returns null if any part is unknown. */
function splitNames(letters: string, knownNames: string[]): string[] | null {
  const namesByLength = [...knownNames].sort((first, second) => second.length - first.length);
  const names: string[] = [];
  let offset = 0;
  while (offset < letters.length) {
    const name = namesByLength.find((candidate) => letters.startsWith(candidate, offset));
    if (name === undefined) {
      return null;
    }
    names.push(name);
    offset += name.length;
  }
  return names;
}

function readCallToken(source: string, start: number, name: FunctionName): Token<Expression> {
  const suffix = source.slice(start + name.length);
  if (INVERSE_NOTATION.test(suffix)) {
    throw new InputError(`${name}^-1 is not supported. For the reciprocal, write 1/${name}(x)`);
  }
  const opening = CALL_OPENING.exec(suffix);
  if (name === 'log' && /^_?\d+\s*\(/.test(suffix)) {
    throw new InputError('log takes no base. Write log(x) for base 10, or ln(x)/ln(2) for base 2');
  }
  if (!opening) {
    const argument = /^\s*([\w.π]+)/.exec(suffix)?.[1] ?? 'x';
    throw new InputError(`Add brackets after ${name}, as in ${name}(${argument})`);
  }
  const [openingText, powerText, bracket] = opening;
  function buildCall(operand: Expression): Expression {
    const call = createCall(name, operand);
    if (powerText === undefined) {
      return call;
    }
    const power = Number(flattenSuperscripts(powerText).replace(/[^-\d]/g, ''));
    return createBinary('^', call, createNumber(power));
  }
  return { text: name + openingText, start, group: { closer: CLOSERS[bracket], build: buildCall } };
}

/** Reads the first name of the run of `letters` at offset `start`; "bx" is two names. */
export function readNameToken(
  source: string,
  start: number,
  letters: string,
  variables: readonly string[],
): Token<Expression> {
  const lowercase = letters.toLowerCase();
  const names = splitNames(lowercase, [...FUNCTION_NAMES, ...CONSTANTS.keys(), ...variables]);
  if (names === null || UNSUPPORTED_FUNCTION.test(lowercase)) {
    throw new InputError(`Unknown name "${letters}"`);
  }
  if (INVERSE_SHORTHAND.test(lowercase)) {
    throw new InputError(
      `The inverse function ${lowercase} is not supported. For a product, write a·${lowercase.slice(1)}(x)`,
    );
  }
  const [name] = names;
  if (isFunctionName(name)) {
    return readCallToken(source, start, name);
  }
  const constant = CONSTANTS.get(name);
  const operand: Expression =
    constant === undefined ? { kind: 'variable', name } : createNumber(constant);
  return { text: name, start, operand };
}
