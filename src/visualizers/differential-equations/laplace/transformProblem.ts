import { conjugateComplex, createComplex, type Complex } from '@/math/complex/complexNumber';
import { invertTransform, type Mode } from '@/math/laplace/modes';

import type { Point } from '../../model/marks';
import type { State } from '../../model/state';
import type { Panel, Problem } from '../../model/visualizer';

/** A real pole, or the pair re ± im·i if `im` is present. A pair with `im` = 0 is a double pole. */
export interface PoleFactor {
  re: number;
  im?: number;
}

/** F(s) = numerator(s)/Π(s − pole). */
export interface Transform {
  /** Coefficients from the highest power down. */
  numerator: number[];
  poles: PoleFactor[];
}

export interface PreparedTransform {
  zeros: Complex[];
}

export type TransformState = State<Transform>;
export type TransformProblem = Problem<Transform, PreparedTransform>;
export type TransformPanel = Panel<Transform, PreparedTransform>;

export const MAX_POLE_COUNT = 6;
export const POLE_LIMIT_MESSAGE = `Use at most ${MAX_POLE_COUNT} poles`;
export const IMPROPER_MESSAGE =
  'The top needs a lower power of s than the bottom, or f(t) has an impulse';

/** Lists every pole, with conjugates and repeats. */
export function listPoles({ poles }: Transform): Complex[] {
  'worklet';
  return poles.flatMap(({ re, im }) => {
    const pole = createComplex(re, im);
    return im === undefined ? [pole] : [pole, conjugateComplex(pole)];
  });
}

/** Lists the distinct points of a factor in the complex plane. */
export function listPolePoints({ re, im }: PoleFactor): Point[] {
  'worklet';
  return (im ? [im, -im] : [0]).map((y) => ({ x: re, y }));
}

export function listModes(transform: Transform): Mode[] {
  'worklet';
  return invertTransform(transform.numerator, listPoles(transform));
}

/** The transform's integral converges where Re s exceeds this. */
export function getAbscissa(modes: Mode[]): number {
  'worklet';
  return Math.max(...modes.map(({ rate }) => rate));
}
