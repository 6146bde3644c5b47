import probability from './probability.json';
import probabilityVisualizers from './probability.visualizers.json';
import distributions from './distributions.json';
import distributionsVisualizers from './distributions.visualizers.json';
import hypothesisTesting from './hypothesis-testing.json';
import hypothesisTestingVisualizers from './hypothesis-testing.visualizers.json';
import regression from './regression.json';
import regressionVisualizers from './regression.visualizers.json';

export const topics: unknown[] = [probability, distributions, hypothesisTesting, regression];

export const visualizers: unknown[] = [
  ...probabilityVisualizers,
  ...distributionsVisualizers,
  ...hypothesisTestingVisualizers,
  ...regressionVisualizers,
];
