import fourierSeries from './fourier-series.json';
import fourierSeriesVisualizers from './fourier-series.visualizers.json';
import fourierTransform from './fourier-transform.json';
import fourierTransformVisualizers from './fourier-transform.visualizers.json';
import zTransform from './z-transform.json';
import zTransformVisualizers from './z-transform.visualizers.json';

export const topics: unknown[] = [fourierSeries, fourierTransform, zTransform];

export const visualizers: unknown[] = [
  ...fourierSeriesVisualizers,
  ...fourierTransformVisualizers,
  ...zTransformVisualizers,
];
