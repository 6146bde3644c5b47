import type { ReadoutValue } from '../model/readout';

/** A template tag that keeps numbers as numbers, so that they follow the decimal places setting. */
export function composeSentence(
  texts: TemplateStringsArray,
  ...values: ReadoutValue[]
): ReadoutValue {
  return texts.map((text, index) => [text, values[index] ?? '']);
}
