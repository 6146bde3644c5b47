import gradient from './gradient.json';
import gradientVisualizers from './gradient.visualizers.json';
import divergence from './divergence.json';
import divergenceVisualizers from './divergence.visualizers.json';
import curl from './curl.json';
import curlVisualizers from './curl.visualizers.json';
import lineIntegrals from './line-integrals.json';
import lineIntegralsVisualizers from './line-integrals.visualizers.json';
import surfaceIntegrals from './surface-integrals.json';
import surfaceIntegralsVisualizers from './surface-integrals.visualizers.json';

export const topics: unknown[] = [gradient, divergence, curl, lineIntegrals, surfaceIntegrals];

export const visualizers: unknown[] = [
  ...gradientVisualizers,
  ...divergenceVisualizers,
  ...curlVisualizers,
  ...lineIntegralsVisualizers,
  ...surfaceIntegralsVisualizers,
];
