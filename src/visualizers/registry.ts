/* eslint-disable @typescript-eslint/no-require-imports -- A module must load on first use. */
import type { Visualizer } from './model/visualizer';

/** With static imports, opening the first visualizer would run the modules of all of them. */
const LOADER_BY_ID: Record<string, () => Visualizer> = {
  'function-plot': () => require('./calculus/functionPlot').functionPlot,
  limit: () => require('./calculus/limit').limit,
  'riemann-sum': () => require('./calculus/riemannSum').riemannSum,
  taylor: () => require('./calculus/taylor').taylor,

  'lattice-paths': () => require('./combinatorics/latticePaths').latticePaths,
  'linear-recurrence': () => require('./combinatorics/linearRecurrence').linearRecurrence,
  'recursion-tree': () => require('./combinatorics/recursionTree').recursionTree,
  selections: () => require('./combinatorics/selections').selections,

  'cauchy-riemann': () => require('./complex/cauchy-riemann/cauchyRiemann').cauchyRiemann,
  'conformal-map': () => require('./complex/conformal-map/conformalMap').conformalMap,
  residues: () => require('./complex/residues/residues').residues,

  'heat-equation': () => require('./differential-equations/heat/heatEquation').heatEquation,
  laplace: () => require('./differential-equations/laplace/laplace').laplace,
  'ode-solvers': () => require('./differential-equations/ode-solvers/odeSolvers').odeSolvers,
  oscillator: () => require('./differential-equations/oscillator/oscillator').oscillator,
  'slope-field': () => require('./differential-equations/slope-field/slopeField').slopeField,
  'wave-equation': () => require('./differential-equations/wave/waveEquation').waveEquation,

  'graph-editor': () => require('./graphs/graphEditor').graphEditor,
  'shortest-paths': () => require('./graphs/shortestPaths').shortestPaths,
  'spanning-trees': () => require('./graphs/spanningTrees').spanningTrees,

  determinant: () => require('./linear-algebra/determinant/determinant').determinant,
  eigenvectors: () => require('./linear-algebra/eigenvectors/eigenvectors').eigenvectors,
  matrix: () => require('./linear-algebra/matrix/matrixTransform').matrixTransform,
  'row-reduction': () => require('./linear-algebra/row-reduction/rowReduction').rowReduction,
  svd: () => require('./linear-algebra/svd/svd').svd,

  assignment: () => require('./linear-programming/assignment/assignment').assignment,
  duality: () => require('./linear-programming/duality/duality').duality,
  'feasible-region': () => require('./linear-programming/feasibleRegion').feasibleRegion,
  'integer-points': () =>
    require('./linear-programming/integer-points/integerPoints').integerPoints,
  simplex: () => require('./linear-programming/simplex/simplex').simplex,
  transportation: () =>
    require('./linear-programming/transportation/transportation').transportation,

  cayley: () => require('./logic-sets/cayley/cayley').cayley,
  hasse: () => require('./logic-sets/hasse/hasse').hasse,
  quantifiers: () => require('./logic-sets/quantifiers/quantifiers').quantifiers,
  relation: () => require('./logic-sets/relation/relation').relation,
  'truth-table': () => require('./logic-sets/truth-table/truthTable').truthTable,
  venn: () => require('./logic-sets/venn/venn').venn,

  convexity: () => require('./nonlinear-optimization/convexity').convexity,
  descent: () => require('./nonlinear-optimization/descent').descent,
  'golden-section': () => require('./nonlinear-optimization/goldenSection').goldenSection,
  kkt: () => require('./nonlinear-optimization/kkt').kkt,
  lagrange: () => require('./nonlinear-optimization/lagrange').lagrange,

  bisection: () => require('./numerical/bisection').bisection,
  interpolation: () => require('./numerical/interpolation').interpolation,
  'newton-raphson': () => require('./numerical/newtonRaphson').newtonRaphson,
  quadrature: () => require('./numerical/quadrature').quadrature,
  secant: () => require('./numerical/secant').secant,

  bayes: () => require('./statistics/bayes/bayes').bayes,
  'central-limit': () => require('./statistics/central-limit/centralLimit').centralLimit,
  distributions: () => require('./statistics/distributions/distributions').distributions,
  'hypothesis-test': () => require('./statistics/hypothesis-test/hypothesisTest').hypothesisTest,
  regression: () => require('./statistics/regression/regression').regression,

  'fourier-series': () => require('./transforms/fourier-series/fourierSeries').fourierSeries,
  'fourier-transform': () =>
    require('./transforms/fourier-transform/fourierTransform').fourierTransform,
  'z-transform': () => require('./transforms/z-transform/zTransform').zTransform,

  curl: () => require('./vector-calculus/curl/curl').curl,
  divergence: () => require('./vector-calculus/divergence').divergence,
  flux: () => require('./vector-calculus/flux/flux').flux,
  gradient: () => require('./vector-calculus/gradient/gradient').gradient,
  'line-integral': () => require('./vector-calculus/line-integral/lineIntegral').lineIntegral,
  'surface-slice': () => require('./vector-calculus/surface-slice/surfaceSlice').surfaceSlice,
};

export function findVisualizer(id: string): Visualizer | undefined {
  return Object.hasOwn(LOADER_BY_ID, id) ? LOADER_BY_ID[id]() : undefined;
}

export function listVisualizers(): Visualizer[] {
  return Object.values(LOADER_BY_ID).map((loadVisualizer) => loadVisualizer());
}
