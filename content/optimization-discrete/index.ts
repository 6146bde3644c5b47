import linearProgramming from './linear-programming.json';
import linearProgrammingVisualizers from './linear-programming.visualizers.json';
import simplexDuality from './simplex-duality.json';
import simplexDualityVisualizers from './simplex-duality.visualizers.json';
import transportationAssignment from './transportation-assignment.json';
import transportationAssignmentVisualizers from './transportation-assignment.visualizers.json';
import unconstrainedOptimization from './unconstrained-optimization.json';
import unconstrainedOptimizationVisualizers from './unconstrained-optimization.visualizers.json';
import constrainedOptimization from './constrained-optimization.json';
import constrainedOptimizationVisualizers from './constrained-optimization.visualizers.json';
import logic from './logic.json';
import logicVisualizers from './logic.visualizers.json';
import setsRelations from './sets-relations.json';
import setsRelationsVisualizers from './sets-relations.visualizers.json';
import groups from './groups.json';
import groupsVisualizers from './groups.visualizers.json';
import counting from './counting.json';
import countingVisualizers from './counting.visualizers.json';
import recurrences from './recurrences.json';
import recurrencesVisualizers from './recurrences.visualizers.json';
import graphTheory from './graph-theory.json';
import graphTheoryVisualizers from './graph-theory.visualizers.json';
import graphAlgorithms from './graph-algorithms.json';
import graphAlgorithmsVisualizers from './graph-algorithms.visualizers.json';

export const topics: unknown[] = [
  linearProgramming,
  simplexDuality,
  transportationAssignment,
  unconstrainedOptimization,
  constrainedOptimization,
  logic,
  setsRelations,
  groups,
  counting,
  recurrences,
  graphTheory,
  graphAlgorithms,
];

export const visualizers: unknown[] = [
  ...linearProgrammingVisualizers,
  ...simplexDualityVisualizers,
  ...transportationAssignmentVisualizers,
  ...unconstrainedOptimizationVisualizers,
  ...constrainedOptimizationVisualizers,
  ...logicVisualizers,
  ...setsRelationsVisualizers,
  ...groupsVisualizers,
  ...countingVisualizers,
  ...recurrencesVisualizers,
  ...graphTheoryVisualizers,
  ...graphAlgorithmsVisualizers,
];
