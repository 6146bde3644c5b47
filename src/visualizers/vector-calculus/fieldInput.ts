import type { Scope } from '@/math/expression/evaluateExpression';
import { dependsOn, type Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { createVectorField, type VectorField } from '@/math/fields/vectorField';

import type { ParamControl, TextControl } from '../model/controls';
import type { ColorRole } from '../model/marks';
import type { State } from '../model/state';
import { buildExpressionControl } from '../parts/controlBuilders';

export interface FieldData {
  /** The typed components, in the order P, Q, R. */
  field: string[];
}

export const CONSTANT_NAMES = ['a', 'b', 'c'];
export const PLANE_VARIABLES = ['x', 'y', ...CONSTANT_NAMES];
export const SPACE_VARIABLES = ['x', 'y', 'z', ...CONSTANT_NAMES];
export const COMPONENT_NAMES = ['P', 'Q', 'R'];

export function parseField({ field }: FieldData, variables: string[]): VectorField {
  return createVectorField(field.map((source) => parseExpression(source, variables)));
}

/** Binds x, y and z to the point (x0, y0, z0). */
export function getPointScope(values: Record<string, number>): Scope {
  'worklet';
  return { a: values.a, b: values.b, c: values.c, x: values.x0, y: values.y0, z: values.z0 ?? 0 };
}

export function listComponentControls<Data extends FieldData>(
  state: State<Data>,
  variables: string[],
): TextControl<Data>[] {
  return state.data.field.map((_, index) =>
    buildExpressionControl(state, {
      label: COMPONENT_NAMES[index],
      variables,
      path: ['data', 'field', index],
    }),
  );
}

export function listSliders(keys: string[], color: ColorRole): ParamControl[] {
  return keys.map((key) => ({ kind: 'param', key, color }));
}

/** Lists a slider for each of a, b and c that occurs in `expressions`. */
export function listConstantSliders(expressions: Expression[]): ParamControl[] {
  const usedNames = CONSTANT_NAMES.filter((name) =>
    expressions.some((expression) => dependsOn(expression, name)),
  );
  return listSliders(usedNames, 'quiet');
}
