import { calculusVisualizers } from './calculus';
import { combinatoricsVisualizers } from './combinatorics';
import { complexVisualizers } from './complex';
import { differentialEquationsVisualizers } from './differential-equations';
import { graphsVisualizers } from './graphs';
import { linearAlgebraVisualizers } from './linear-algebra';
import { linearProgrammingVisualizers } from './linear-programming';
import { logicSetsVisualizers } from './logic-sets';
import { nonlinearOptimizationVisualizers } from './nonlinear-optimization';
import { numericalVisualizers } from './numerical';
import { statisticsVisualizers } from './statistics';
import { transformsVisualizers } from './transforms';
import { vectorCalculusVisualizers } from './vector-calculus';
import type { Visualizer } from './model/visualizer';

export const VISUALIZERS: Visualizer[] = [
  ...calculusVisualizers,
  ...combinatoricsVisualizers,
  ...complexVisualizers,
  ...differentialEquationsVisualizers,
  ...graphsVisualizers,
  ...linearAlgebraVisualizers,
  ...linearProgrammingVisualizers,
  ...logicSetsVisualizers,
  ...nonlinearOptimizationVisualizers,
  ...numericalVisualizers,
  ...statisticsVisualizers,
  ...transformsVisualizers,
  ...vectorCalculusVisualizers,
];

export function findVisualizer(id: string): Visualizer | undefined {
  return VISUALIZERS.find((visualizer) => visualizer.id === id);
}
