import type { Visualizer } from '../model/visualizer';
import { fourierSeries } from './fourier-series/fourierSeries';
import { fourierTransform } from './fourier-transform/fourierTransform';
import { zTransform } from './z-transform/zTransform';

export const transformsVisualizers: Visualizer[] = [fourierSeries, fourierTransform, zTransform];
