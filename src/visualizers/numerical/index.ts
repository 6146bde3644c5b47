import type { Visualizer } from '../model/visualizer';
import { bisection } from './bisection';
import { interpolation } from './interpolation';
import { newtonRaphson } from './newtonRaphson';
import { quadrature } from './quadrature';
import { secant } from './secant';

export const numericalVisualizers: Visualizer[] = [
  bisection,
  newtonRaphson,
  secant,
  interpolation,
  quadrature,
];
