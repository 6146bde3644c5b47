import type { Visualizer } from '../model/visualizer';
import { heatEquation } from './heat/heatEquation';
import { laplace } from './laplace/laplace';
import { odeSolvers } from './ode-solvers/odeSolvers';
import { oscillator } from './oscillator/oscillator';
import { slopeField } from './slope-field/slopeField';
import { waveEquation } from './wave/waveEquation';

export const differentialEquationsVisualizers: Visualizer[] = [
  slopeField,
  oscillator,
  laplace,
  heatEquation,
  waveEquation,
  odeSolvers,
];
