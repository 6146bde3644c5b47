import type { TextControl } from '../model/controls';
import type { ColorRole } from '../model/marks';
import { getAtPath, setAtPath, type State, type StatePath } from '../model/state';

export interface SymbolSyntax {
  /** One string per keypad row, and one character per key. */
  keyRows: string[];
  interpret: (text: string) => string;
}

interface SymbolControlOptions extends SymbolSyntax {
  label: string;
  color?: ColorRole;
  path: StatePath;
  /** Rewrites typed text before it is read or stored. It may throw an InputError. */
  normalize?: (text: string) => string;
}

export const INTEGER_LIST_KEY_ROWS = ['789,', '456…', '1230'];

export function buildSymbolControl<Data>(
  state: State<Data>,
  { label, color, path, keyRows, interpret, normalize = (text) => text }: SymbolControlOptions,
): TextControl<Data> {
  return {
    kind: 'text',
    label,
    color,
    text: getAtPath(state, path) as string,
    keypad: { kind: 'symbols', rows: keyRows.map((row) => [...row]) },
    interpret: (text) => interpret(normalize(text)),
    apply: (text) => setAtPath(state, path, normalize(text)),
  };
}
