// A main formula in `expr`, and an optional one to compare it with in `data.comparison`.
import type { TextControl } from '../model/controls';
import type { ColorRole } from '../model/marks';
import type { State, StatePath } from '../model/state';
import { buildSymbolControl, type SymbolSyntax } from './symbolControl';

export const FORMULA_PATHS: StatePath[] = [['expr'], ['data', 'comparison']];

export const CONNECTIVE_KEYS = '¬∧∨⊕→↔';

function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function listFormulaSources({ expr, data }: State<{ comparison: string }>): string[] {
  return isBlank(data.comparison) ? [expr] : [expr, data.comparison];
}

export function listFormulaControls<Data extends { comparison: string }>(
  state: State<Data>,
  styles: readonly { name: string; color: ColorRole }[],
  { keyRows, interpret }: SymbolSyntax,
): TextControl<Data>[] {
  const interpretOptional = (text: string): string =>
    isBlank(text) ? 'nothing to compare' : interpret(text);
  return styles.map(({ name, color }, index) =>
    buildSymbolControl(state, {
      label: name,
      color,
      path: FORMULA_PATHS[index],
      keyRows,
      interpret: index === 0 ? interpret : interpretOptional,
    }),
  );
}
