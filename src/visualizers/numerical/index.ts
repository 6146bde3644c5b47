import type { Visualizer } from '../model/visualizer';
import { bisection } from './bisection';
import { newtonRaphson } from './newtonRaphson';
import { secant } from './secant';

export const numericalVisualizers: Visualizer[] = [bisection, newtonRaphson, secant];
