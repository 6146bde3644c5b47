import type { TextControl } from '../../model/controls';
import { setData } from '../../model/state';
import type { Transform, TransformState } from './transformProblem';

interface TransformControlOptions {
  label: string;
  variable: string;
  parseTransform: (source: string) => Transform;
  formatTransform: (transform: Transform, significantDigits: number) => string;
}

const EDITABLE_DIGITS = 10;
const DISPLAYED_DIGITS = 5;

export function buildTransformControl(
  state: TransformState,
  { label, variable, parseTransform, formatTransform }: TransformControlOptions,
): TextControl<Transform> {
  const currentText = formatTransform(state.data, EDITABLE_DIGITS);
  // `currentText` is rounded, so parsing it would move irrational poles.
  const readTransform = (text: string): Transform =>
    text === currentText ? state.data : parseTransform(text);
  return {
    kind: 'text',
    label,
    text: currentText,
    keypad: { kind: 'expression', variables: [variable] },
    interpret: (text) => formatTransform(readTransform(text), DISPLAYED_DIGITS),
    apply: (text) => setData(state, readTransform(text)),
  };
}
