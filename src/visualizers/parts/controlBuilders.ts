import { formatExpression } from '@/math/expression/formatExpression';
import { parseExpression } from '@/math/expression/parseExpression';

import type { ChoiceControl, TextControl } from '../model/controls';
import type { ColorRole } from '../model/marks';
import { getAtPath, setAtPath, type State, type StatePath } from '../model/state';

interface ExpressionControlOptions {
  label: string;
  variables: readonly string[];
  color?: ColorRole;
  /** The default is `['expr']`. */
  path?: StatePath;
}

export function buildExpressionControl<Data>(
  state: State<Data>,
  { label, variables, color, path = ['expr'] }: ExpressionControlOptions,
): TextControl<Data> {
  return {
    kind: 'text',
    label,
    color,
    text: getAtPath(state, path) as string,
    keypad: { kind: 'expression', variables },
    interpret: (text) => formatExpression(parseExpression(text, variables)),
    apply: (text) => setAtPath(state, path, text),
  };
}

/** Builds a choice for `data[key]`. `optionLabels` maps each value to its label, in order. */
export function buildChoiceControl<Data, Key extends keyof Data & string>(
  state: State<Data>,
  key: Key,
  label: string,
  optionLabels: Record<Data[Key] & string, string>,
): ChoiceControl<Data> {
  return {
    kind: 'choice',
    label,
    options: Object.entries<string>(optionLabels).map(([value, optionLabel]) => ({
      value,
      label: optionLabel,
    })),
    selected: String(state.data[key]),
    select: (value) => setAtPath(state, ['data', key], value),
  };
}
