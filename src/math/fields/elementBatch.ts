import { evaluateBatch } from '../expression/evaluateBatch';
import type { Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import type { Element } from './parametrization';

/** Returns one array per component of `integrand`, with one value per element. */
export function evaluateOnElements(
  integrand: Expression[],
  parameters: Scope,
  elements: Element[],
): number[][] {
  'worklet';
  const x: number[] = [];
  const y: number[] = [];
  const z: number[] = [];
  for (let index = 0; index < elements.length; index += 1) {
    const { point } = elements[index];
    x.push(point[0]);
    y.push(point[1]);
    z.push(point[2]);
  }
  return integrand.map((component) => evaluateBatch(component, parameters, { x, y, z }));
}

/** Returns the dot product with each element's measure. `components` is from `evaluateOnElements`. */
export function multiplyByMeasures(components: number[][], elements: Element[]): number[] {
  'worklet';
  const products = new Array<number>(elements.length).fill(0);
  for (let axis = 0; axis < components.length; axis += 1) {
    const values = components[axis];
    for (let index = 0; index < elements.length; index += 1) {
      products[index] += values[index] * elements[index].measure[axis];
    }
  }
  return products;
}
