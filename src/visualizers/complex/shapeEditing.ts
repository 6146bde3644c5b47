import { z } from 'zod';

import {
  addComplex,
  createFromPolar,
  subtractComplex,
  type Complex,
} from '@/math/complex/complexNumber';
import { listBoundaryPaths, samplePath, type Shape } from '@/math/complex/planeShapes';

import type { Control } from '../model/controls';
import type { ColorRole, Handle } from '../model/marks';
import { setValues, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove, ValueLimit } from '../model/visualizer';
import { snapPoint, snapValue } from '../parts/snapping';
import { toPoint } from './complexPlane';

/** The content row declares the params `centerRe`, `centerIm`, `radius`, `width` and `height`. */
export interface ShapeData {
  shape: Shape['kind'];
}

export const SHAPE_COLOR: ColorRole = 'accent';

const SIZE_COLOR: ColorRole = 'blue';
const MIN_SIZE = 0.01;
const BOUNDARY_POINT_COUNT = 96;

export const shapeKindSchema = z.enum(['circle', 'rectangle']);

export const SHAPE_VALUE_KEYS = ['centerRe', 'centerIm', 'radius', 'width', 'height'];

export const SHAPE_VALUE_LIMITS: Record<string, ValueLimit> = {
  radius: { min: MIN_SIZE },
  width: { min: MIN_SIZE },
  height: { min: MIN_SIZE },
};

export function getShape({ values, data }: State<ShapeData>): Shape {
  'worklet';
  const center = { re: values.centerRe, im: values.centerIm };
  return data.shape === 'circle'
    ? { kind: 'circle', center, radius: values.radius }
    : { kind: 'rectangle', center, width: values.width, height: values.height };
}

/** Lists points round `shape`, anticlockwise. */
export function sampleBoundary(shape: Shape): Complex[] {
  'worklet';
  const paths = listBoundaryPaths(shape);
  return paths.flatMap((path) => samplePath(path, BOUNDARY_POINT_COUNT / paths.length));
}

/** Both handles lie on the boundary, as the centre is often occupied by a pole. */
function getHandleOffset(shape: Shape): Complex {
  'worklet';
  return shape.kind === 'circle'
    ? createFromPolar(shape.radius, Math.PI / 4)
    : { re: shape.width / 2, im: shape.height / 2 };
}

export function listShapeHandles(shape: Shape, shapeName: string): Handle[] {
  'worklet';
  const offset = getHandleOffset(shape);
  const lowerLeft = toPoint(subtractComplex(shape.center, offset));
  const upperRight = toPoint(addComplex(shape.center, offset));
  return [
    { id: 'position', label: `${shapeName} position`, ...lowerLeft, color: SHAPE_COLOR },
    { id: 'size', label: `${shapeName} size`, ...upperRight, color: SIZE_COLOR },
  ];
}

export function moveShapeHandle<Data extends ShapeData>(
  state: State<Data>,
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  const shape = getShape(state);
  if (move.handleId === 'position') {
    const offset = getHandleOffset(shape);
    const center = snapPoint({ x: move.x + offset.re, y: move.y + offset.im }, view);
    return setValues(state, { centerRe: center.x, centerIm: center.y });
  }
  const snapSize = (size: number): number => Math.max(MIN_SIZE, snapValue(size, view.xScale));
  const dx = move.x - shape.center.re;
  const dy = move.y - shape.center.im;
  return shape.kind === 'circle'
    ? setValues(state, { radius: snapSize(Math.hypot(dx, dy)) })
    : setValues(state, { width: snapSize(2 * dx), height: snapSize(2 * dy) });
}

export function listShapeSliders<Data extends ShapeData>({ data }: State<Data>): Control<Data>[] {
  const sizeKeys = data.shape === 'circle' ? ['radius'] : ['width', 'height'];
  return [
    ...sizeKeys.map((key): Control<Data> => ({ kind: 'param', key, color: SIZE_COLOR })),
    { kind: 'param', key: 'centerRe', color: SHAPE_COLOR },
    { kind: 'param', key: 'centerIm', color: SHAPE_COLOR },
  ];
}
