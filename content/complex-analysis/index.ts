import analyticFunctions from './analytic-functions.json';
import analyticFunctionsVisualizers from './analytic-functions.visualizers.json';
import residues from './residues.json';
import residuesVisualizers from './residues.visualizers.json';
import conformalMapping from './conformal-mapping.json';
import conformalMappingVisualizers from './conformal-mapping.visualizers.json';

export const topics: unknown[] = [analyticFunctions, residues, conformalMapping];

export const visualizers: unknown[] = [
  ...analyticFunctionsVisualizers,
  ...residuesVisualizers,
  ...conformalMappingVisualizers,
];
