import type { ColorRole } from './marks';
import type { State, StatePath } from './state';

export type KeypadLayout =
  | { kind: 'number' }
  | { kind: 'expression'; variables: readonly string[] }
  | { kind: 'symbols'; rows: string[][] };

export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

export interface SliderControl extends SliderRange {
  kind: 'slider';
  path: StatePath;
  label: string;
  color: ColorRole;
  /** Shows the value, which is stored in radians, in the learner's angle unit. */
  isAngle?: boolean;
}

/** A slider for `values[key]`. Its label and range default to the content row's. */
export interface ParamControl extends Partial<Omit<SliderControl, 'kind' | 'path'>> {
  kind: 'param';
  key: string;
  color: ColorRole;
}

export interface ChoiceControl<Data> {
  kind: 'choice';
  label: string;
  options: readonly { value: string; label: string }[];
  selected: string;
  select: (value: string) => State<Data>;
}

/** Text edited on the maths keypad. Both functions throw an InputError for invalid text. */
export interface TextControl<Data> {
  kind: 'text';
  label: string;
  text: string;
  color?: ColorRole;
  keypad: KeypadLayout;
  /** Returns how `text` is read. */
  interpret: (text: string) => string;
  apply: (text: string) => State<Data>;
}

export interface Action<Data> {
  label: string;
  /** May throw an InputError, whose message is shown. */
  apply: () => State<Data>;
}

export type TableCell<Data> =
  | { kind: 'number'; label: string; path: StatePath }
  | ({ kind: 'button'; text: string } & Action<Data>)
  | { kind: 'static'; text: string };

export interface TableRow<Data> {
  label?: string;
  color?: ColorRole;
  cells: TableCell<Data>[];
  remove?: Action<Data>;
}

export interface TableControl<Data> {
  kind: 'table';
  label: string;
  /** If set, the table starts collapsed behind a row that shows `label` and this note. */
  collapsedNote?: string;
  columnLabels?: string[];
  rows: TableRow<Data>[];
  actions?: Action<Data>[];
}

export interface ActionsControl<Data> {
  kind: 'actions';
  label: string;
  actions: Action<Data>[];
}

/** Labels are unique among a visualizer's controls and table cells. */
export type Control<Data> =
  | SliderControl
  | ParamControl
  | ChoiceControl<Data>
  | TextControl<Data>
  | TableControl<Data>
  | ActionsControl<Data>;
