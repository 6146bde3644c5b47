import type { ReadoutValue } from '../model/readout';

export function composeList(values: ReadoutValue[]): ReadoutValue {
  return values.map((value, index) => (index === 0 ? value : [', ', value]));
}

export function composeVector(entries: ReadoutValue[]): ReadoutValue {
  return ['(', composeList(entries), ')'];
}

export function formatYesNo(value: boolean): string {
  return value ? 'yes' : 'no';
}
