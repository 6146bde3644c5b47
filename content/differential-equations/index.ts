import firstOrderOdes from './first-order-odes.json';
import firstOrderOdesVisualizers from './first-order-odes.visualizers.json';
import secondOrderOdes from './second-order-odes.json';
import secondOrderOdesVisualizers from './second-order-odes.visualizers.json';
import laplace from './laplace.json';
import laplaceVisualizers from './laplace.visualizers.json';
import pdes from './pdes.json';
import pdesVisualizers from './pdes.visualizers.json';

export const topics: unknown[] = [firstOrderOdes, secondOrderOdes, laplace, pdes];

export const visualizers: unknown[] = [
  ...firstOrderOdesVisualizers,
  ...secondOrderOdesVisualizers,
  ...laplaceVisualizers,
  ...pdesVisualizers,
];
