import { InputError } from '../InputError';
import { listIndices } from '../scalars';

const INTEGER_PATTERN = /^-?\d{1,4}$/;
const RANGE_PATTERN = /^(-?\d{1,4})…(-?\d{1,4})$/;
/** Two or more dots or an ellipsis, with any commas around it, as in "1, ..., 9". */
const ELLIPSIS_PATTERN = /[\s,]*(\.{2,}|…)[\s,]*/g;

/** Two or more terms, an ellipsis and a last term, as in "2, 4, …, 12". */
const PROGRESSION_PATTERN = /(?:-?\b\d{1,4}\s*,\s*){2,}(?:\.{2,}|…)[\s,]*-?\d{1,4}\b/g;

/** Returns the canonical name of an integer or a letter. */
export function parseElementName(text: string): string {
  const name = text.trim().replace('−', '-').toLowerCase();
  if (INTEGER_PATTERN.test(name)) {
    return String(Number(name));
  }
  if (name === '') {
    throw new InputError('An element is missing');
  }
  if (!/^[a-z]$/.test(name)) {
    throw new InputError(`"${name}" is not a letter or a whole number of up to 4 digits`);
  }
  return name;
}

/** Writes out a match of PROGRESSION_PATTERN. Throws an InputError unless its steps are equal. */
function listProgressionTerms(text: string): string {
  const terms = text.replace(ELLIPSIS_PATTERN, ',').split(',').map(Number);
  const [first, second] = terms;
  const getTerm = (index: number): number => first + index * (second - first);
  const stepCount = (terms[terms.length - 1] - first) / (second - first);
  const hasEqualSteps = terms.slice(0, -1).every((term, index) => term === getTerm(index));
  if (!hasEqualSteps || !Number.isInteger(stepCount) || stepCount < terms.length - 1) {
    throw new InputError('Use equal steps with dots, as in 2, 4, …, 12');
  }
  return listIndices(stepCount + 1)
    .map(getTerm)
    .join(',');
}

/** Writes out "2, 4, …, 12" as it is typed, because in a stored set dots always step by 1. */
export function expandProgressions(source: string): string {
  return source.replace(/−/g, '-').replace(PROGRESSION_PATTERN, listProgressionTerms);
}

function expandRange(item: string): string[] {
  const match = RANGE_PATTERN.exec(item);
  if (!match) {
    return [parseElementName(item)];
  }
  const first = Number(match[1]);
  const last = Number(match[2]);
  if (last < first) {
    throw new InputError('Write a range from its smaller end, as in 1…6');
  }
  return listIndices(last - first + 1).map((offset) => String(first + offset));
}

/** Parses a set such as "a, b, c" or "{0…4, 6}" into distinct names. Throws an InputError. */
export function parseElements(source: string, maxCount: number): string[] {
  const items = source
    .replace(/−/g, '-')
    .replace(ELLIPSIS_PATTERN, '…')
    .split(/[\s,;{}]+/)
    .filter((item) => item !== '');
  const names = [...new Set(items.flatMap(expandRange))];
  if (names.length === 0) {
    throw new InputError('Enter at least one element');
  }
  if (names.length > maxCount) {
    throw new InputError(`That is ${names.length} elements, and the limit is ${maxCount}`);
  }
  return names;
}

export function parseIntegerElements(source: string, maxCount: number, minValue: number): number[] {
  const integers = parseElements(source, maxCount).map(Number);
  if (!integers.every((integer) => integer >= minValue)) {
    throw new InputError(`Use whole numbers from ${minValue} up`);
  }
  return integers;
}
