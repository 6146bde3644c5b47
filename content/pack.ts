import * as calculus from './calculus';
import * as complexAnalysis from './complex-analysis';
import * as differentialEquations from './differential-equations';
import * as linearAlgebra from './linear-algebra';
import * as numericalMethods from './numerical-methods';
import * as optimizationDiscrete from './optimization-discrete';
import * as probabilityStatistics from './probability-statistics';
import * as transforms from './transforms';
import * as vectorCalculus from './vector-calculus';
import manifest from './manifest.json';
import { papers } from './papers';

const subjectModules = [
  calculus,
  linearAlgebra,
  differentialEquations,
  probabilityStatistics,
  complexAnalysis,
  numericalMethods,
  vectorCalculus,
  transforms,
  optimizationDiscrete,
];

/** Untyped here: the pack tests validate it against `contentPackSchema`. */
export const rawPack: unknown = {
  ...manifest,
  topics: subjectModules.flatMap((subject) => subject.topics),
  visualizers: subjectModules.flatMap((subject) => subject.visualizers),
  papers,
};
