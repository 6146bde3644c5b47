import limits from './limits.json';
import limitsVisualizers from './limits.visualizers.json';
import derivatives from './derivatives.json';
import derivativesVisualizers from './derivatives.visualizers.json';
import integrals from './integrals.json';
import integralsVisualizers from './integrals.visualizers.json';
import series from './series.json';
import seriesVisualizers from './series.visualizers.json';
import multivariable from './multivariable.json';
import multivariableVisualizers from './multivariable.visualizers.json';

export const topics: unknown[] = [limits, derivatives, integrals, series, multivariable];

export const visualizers: unknown[] = [
  ...limitsVisualizers,
  ...derivativesVisualizers,
  ...integralsVisualizers,
  ...seriesVisualizers,
  ...multivariableVisualizers,
];
