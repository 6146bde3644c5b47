import type { ColorRole } from './marks';

/**
 * A number is shown with the learner's decimal places; NaN reads "undefined". Counts and exact
 * fractions are passed as strings. An array is concatenated: `['Root at ', x]`.
 */
export type ReadoutValue = number | string | { re: number; im: number } | ReadoutValue[];

export interface ReadoutFigure {
  label: string;
  value: ReadoutValue;
  color?: ColorRole;
}

export interface ReadoutTable {
  title: string;
  columnLabels?: string[];
  rows: ReadoutValue[][];
  highlightedRows?: number[];
  highlightedColumn?: number;
  /** Centres every cell, as the first column holds entries and not row names. */
  isMatrix?: boolean;
  /** Also shows the table under the controls. */
  showsWithControls?: boolean;
}

export interface ReadoutMessage {
  tone: 'info' | 'success' | 'warning';
  /** A few words that name the case. */
  title: string;
  detail?: ReadoutValue;
}

export interface Readout {
  /** Two or three short headline figures, always in view. */
  figures: ReadoutFigure[];
  message?: ReadoutMessage;
  /** Label and value rows for the details tab. */
  details?: ReadoutFigure[];
  tables?: ReadoutTable[];
  /** One sentence per step, for the step player. */
  steps?: ReadoutValue[];
}
