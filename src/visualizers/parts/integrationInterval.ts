import { bindFunction } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { evaluateValueAt } from '@/math/pointEvaluation';

import type { Handle, LabelMark } from '../model/marks';
import type { State } from '../model/state';
import type { Bounds } from '../model/view';
import { fitGraph, fitInterval } from './fitting';

/** Fits the view to the graph between the limits `a` and `b`, with room to drag them outwards. */
export function fitIntegrand(expression: Expression, a: number, b: number): Bounds {
  const f = bindFunction(expression, {});
  const endYs = [evaluateValueAt(f, a), evaluateValueAt(f, b)];
  const [xMin, xMax] = fitInterval([a, b]);
  return { ...fitGraph(f, Math.min(a, b), Math.max(a, b), endYs), xMin, xMax };
}

/** Lists handles for `values.a` and `values.b`, to be moved by `moveAlongXAxis`. */
export function listIntervalHandles({ state }: { state: State<unknown> }): Handle[] {
  'worklet';
  return [
    { id: 'a', label: 'Lower limit', x: state.values.a, y: 0, color: 'yellow' },
    { id: 'b', label: 'Upper limit', x: state.values.b, y: 0, color: 'yellow' },
  ];
}

export function listIntervalLabels(a: number, b: number): LabelMark[] {
  'worklet';
  return [
    {
      kind: 'label',
      text: 'a',
      x: a,
      y: 0,
      color: 'yellow',
      side: a <= b ? 'aboveLeft' : 'aboveRight',
    },
    {
      kind: 'label',
      text: 'b',
      x: b,
      y: 0,
      color: 'yellow',
      side: a <= b ? 'aboveRight' : 'aboveLeft',
    },
  ];
}
