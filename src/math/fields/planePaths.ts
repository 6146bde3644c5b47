import { bindFunction, type Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { interpolateValue } from '../scalars';
import type { Curve, Element } from './parametrization';

export interface PathVertex {
  x: number;
  y: number;
  /** How far the middle of the edge to the next vertex is displaced from a straight line. */
  bendX: number;
  bendY: number;
}

/** The parabolic arc from `start` to `end`. It is straight if `start` has no bend. */
function createEdge(start: PathVertex, end: PathVertex): Curve {
  'worklet';
  return (t) => {
    const bendShare = 4 * t * (1 - t);
    const bendRate = 4 - 8 * t;
    const x = interpolateValue(start.x, end.x, t) + bendShare * start.bendX;
    const y = interpolateValue(start.y, end.y, t) + bendShare * start.bendY;
    const dx = end.x - start.x + bendRate * start.bendX;
    const dy = end.y - start.y + bendRate * start.bendY;
    return { point: [x, y, 0], measure: [dx, dy, 0] };
  };
}

export function listEdges(vertices: PathVertex[], isClosed: boolean): Curve[] {
  'worklet';
  const starts = isClosed ? vertices : vertices.slice(0, -1);
  return starts.map((start, index) => createEdge(start, vertices[(index + 1) % vertices.length]));
}

/** `formulas` holds x, y, dx/dt and dy/dt as expressions in t. */
export function createFormulaCurve(
  formulas: Expression[],
  parameters: Scope,
  tStart: number,
  tEnd: number,
): Curve {
  'worklet';
  const [getX, getY, getXRate, getYRate] = formulas.map((formula) =>
    bindFunction(formula, parameters, 't'),
  );
  const duration = tEnd - tStart;
  return (share) => {
    const t = tStart + share * duration;
    return {
      point: [getX(t), getY(t), 0],
      measure: [duration * getXRate(t), duration * getYRate(t), 0],
    };
  };
}

export function reversePath(curves: Curve[]): Curve[] {
  'worklet';
  const reverseCurve =
    (curve: Curve): Curve =>
    (t) => {
      const { point, measure } = curve(1 - t);
      return { point, measure: [-measure[0], -measure[1], -measure[2]] };
    };
  return curves.map(reverseCurve).reverse();
}

/** Samples each curve at both ends and between them, in about `segmentCount` steps in all. */
export function samplePath(curves: Curve[], segmentCount: number): Element[] {
  'worklet';
  const stepCount = Math.ceil(segmentCount / curves.length);
  const elements: Element[] = [];
  for (const curve of curves) {
    for (let step = 0; step <= stepCount; step += 1) {
      elements.push(curve(step / stepCount));
    }
  }
  return elements;
}
