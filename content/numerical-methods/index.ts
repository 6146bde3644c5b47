import rootFinding from './root-finding.json';
import rootFindingVisualizers from './root-finding.visualizers.json';
import interpolation from './interpolation.json';
import interpolationVisualizers from './interpolation.visualizers.json';
import numericalIntegration from './numerical-integration.json';
import numericalIntegrationVisualizers from './numerical-integration.visualizers.json';
import odeSolvers from './ode-solvers.json';
import odeSolversVisualizers from './ode-solvers.visualizers.json';

export const topics: unknown[] = [rootFinding, interpolation, numericalIntegration, odeSolvers];

export const visualizers: unknown[] = [
  ...rootFindingVisualizers,
  ...interpolationVisualizers,
  ...numericalIntegrationVisualizers,
  ...odeSolversVisualizers,
];
