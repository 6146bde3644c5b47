import { DEGREES_PER_RADIAN } from '@/math/angles';
import { formatEditable } from '@/math/exactFraction';
import { parseNumber } from '@/math/expression/parseExpression';
import { formatCompact } from '@/math/formatNumber';
import type { VisualizerInfo } from '@/study/content/visualizerSchema';

import type { Control, ParamControl, SliderControl, TextControl } from './controls';
import { getAtPath, setAtPath, type StatePath } from './state';
import type { AnyProblem, AnyState, Visualizer } from './visualizer';

export type ResolvedControl = Exclude<Control<unknown>, ParamControl>;

/** Anything edited on the keypad: an expression, a slider's value or a table cell. */
export type Field = Omit<TextControl<unknown>, 'kind'>;

interface DisplayUnit {
  /** Multiplies a stored value to give the displayed one. */
  factor: number;
  suffix: string;
}

const PLAIN_UNIT: DisplayUnit = { factor: 1, suffix: '' };
const DEGREE_UNIT: DisplayUnit = { factor: DEGREES_PER_RADIAN, suffix: '°' };

function resolveControl(control: Control<unknown>, info: VisualizerInfo): ResolvedControl {
  if (control.kind !== 'param') {
    return control;
  }
  const param = info.params.find((candidate) => candidate.key === control.key);
  if (!param) {
    throw new Error(`Visualizer "${info.id}" has no param with key "${control.key}"`);
  }
  return { ...param, ...control, kind: 'slider', path: ['values', control.key] };
}

export function resolveControls(
  visualizer: Visualizer,
  info: VisualizerInfo,
  problem: AnyProblem,
): ResolvedControl[] {
  return visualizer.listControls(problem).map((control) => resolveControl(control, info));
}

export function getDisplayUnit(slider: SliderControl, usesDegrees: boolean): DisplayUnit {
  return slider.isAngle && usesDegrees ? DEGREE_UNIT : PLAIN_UNIT;
}

function createNumberField(
  state: AnyState,
  label: string,
  path: StatePath,
  { factor, suffix }: DisplayUnit,
): Field {
  const value = getAtPath(state, path) as number;
  // Converting to degrees leaves noise in the last digits.
  const displayedValue = factor === 1 ? value : Number((value * factor).toPrecision(10));
  const readValue = (text: string): number => parseNumber(text.replace(suffix, ''));
  return {
    label,
    keypad: { kind: 'number' },
    text: formatEditable(displayedValue),
    interpret: (text) => formatCompact(readValue(text), 10) + suffix,
    apply: (text) => setAtPath(state, path, readValue(text) / factor),
  };
}

/** Lists the fields of `control`; a table's cells are in reading order. */
export function listFields(
  control: ResolvedControl,
  state: AnyState,
  usesDegrees: boolean,
): Field[] {
  switch (control.kind) {
    case 'text':
      return [control];
    case 'slider':
      return [
        createNumberField(state, control.label, control.path, getDisplayUnit(control, usesDegrees)),
      ];
    case 'table':
      return control.rows
        .flatMap((row) => row.cells)
        .filter((cell) => cell.kind === 'number')
        .map((cell) => createNumberField(state, cell.label, cell.path, PLAIN_UNIT));
    default:
      return [];
  }
}
