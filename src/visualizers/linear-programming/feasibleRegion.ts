import { formatPoint } from '@/math/formatNumber';
import { computeInnerProduct } from '@/math/linear/realMatrix';
import type { Vector2 } from '@/math/optimize/halfPlanes';
import type { LinearProgram } from '@/math/optimize/linearProgram';
import {
  countLinesThrough,
  liesOnLine,
  solvePlanarProgram,
  type PlanarSolution,
} from '@/math/optimize/solvePlanarProgram';
import { sumValues } from '@/math/scalars';

import type { Mark } from '../model/marks';
import type { Readout, ReadoutMessage, ReadoutTable } from '../model/readout';
import type { View } from '../model/view';
import type { Problem, Visualizer } from '../model/visualizer';
import { formatCoefficient, formatConstraint, PLANE_VARIABLE_NAMES } from './formatProgram';
import { buildDialMarks } from './objectiveDial';
import { listPlaneControls, listPlaneHandles, movePlaneHandle } from './planeEditing';
import { PRODUCT_MIX } from './programExamples';
import { buildOptimumFigure } from './programReadout';
import { createProgramSchema } from './programSchema';
import {
  buildConstraintLabels,
  buildRegionShapes,
  clipRegionToView,
  fitRegion,
  traceFeasibleSegment,
  traceLevelLine,
} from './regionScene';
import { STATUS_MESSAGES } from './statusMessages';

type RegionProblem = Problem<LinearProgram, null>;

function buildOptimumMarks(program: LinearProgram, optimum: Vector2, view: View): Mark[] {
  'worklet';
  const { objective } = program;
  const optimalSegment = traceFeasibleSegment(
    program,
    objective,
    computeInnerProduct(objective, optimum),
    view,
  );
  return [
    {
      kind: 'curve',
      pieces: traceLevelLine(objective, optimum, view),
      color: 'yellow',
      dashed: true,
    },
    { kind: 'curve', pieces: optimalSegment, color: 'yellow', width: 5 },
    { kind: 'points', coordinates: optimum, color: 'ink', radius: 6, repelsLabels: true },
    {
      kind: 'label',
      text: formatPoint(optimum[0], optimum[1]),
      x: optimum[0],
      y: optimum[1],
      color: 'ink',
      side: 'aboveRight',
    },
  ];
}

function buildMarks({ state }: RegionProblem, view: View): Mark[] {
  'worklet';
  const program = state.data;
  const { corners, optimum } = solvePlanarProgram(program);
  const marks: Mark[] = [{ kind: 'axes' }, ...buildRegionShapes(program, view)];
  if (optimum) {
    marks.push(...buildOptimumMarks(program, optimum, view));
  }
  marks.push(
    { kind: 'points', coordinates: corners.flat(), color: 'ink', radius: 3.5, repelsLabels: true },
    ...buildConstraintLabels(program, view),
  );
  const polygon = clipRegionToView(program, view);
  if (polygon.length > 2 && program.constraints.every(({ relation }) => relation !== '=')) {
    const x = sumValues(polygon.map((vertex) => vertex[0])) / polygon.length;
    const y = sumValues(polygon.map((vertex) => vertex[1])) / polygon.length;
    marks.push({ kind: 'label', text: 'feasible', x, y, color: 'accent', side: 'center' });
  }
  return marks.concat(buildDialMarks(program, view));
}

function getMessage(
  program: LinearProgram,
  { status, optimum }: PlanarSolution,
): ReadoutMessage | undefined {
  if (status !== 'unique' || !optimum) {
    return STATUS_MESSAGES[status];
  }
  const lineCount = countLinesThrough(program, optimum);
  return lineCount > 2
    ? {
        tone: 'info',
        title: 'Degenerate corner',
        detail: `${lineCount} lines meet at the optimum.`,
      }
    : undefined;
}

function listTables(
  { objective, constraints }: LinearProgram,
  { corners, optimum }: PlanarSolution,
): ReadoutTable[] {
  const cornerTable: ReadoutTable = {
    title: 'Corners',
    columnLabels: ['x', 'y', 'z'],
    rows: corners.map((corner) => [...corner, computeInnerProduct(objective, corner)]),
  };
  if (!optimum) {
    return [cornerTable];
  }
  const bestValue = computeInnerProduct(objective, optimum);
  const highlightedRows = corners.flatMap((corner, index) =>
    liesOnLine(corner, objective, bestValue) ? [index] : [],
  );
  const slackRows = constraints.map((constraint) => {
    const { coefficients, limit } = constraint;
    const slack = Math.abs(limit - computeInnerProduct(coefficients, optimum));
    return [
      formatConstraint(constraint, PLANE_VARIABLE_NAMES, formatCoefficient),
      liesOnLine(optimum, coefficients, limit) ? 'binding' : slack,
    ];
  });
  return [
    { ...cornerTable, highlightedRows },
    { title: 'At the optimum', columnLabels: ['Constraint', 'Slack'], rows: slackRows },
  ];
}

function getReadout({ state }: RegionProblem): Readout {
  const program = state.data;
  const solution = solvePlanarProgram(program);
  const { optimum } = solution;
  return {
    figures: [
      buildOptimumFigure(program, optimum && computeInnerProduct(program.objective, optimum)),
      { label: 'x', value: optimum?.[0] ?? '–' },
      { label: 'y', value: optimum?.[1] ?? '–' },
    ],
    message: getMessage(program, solution),
    tables: listTables(program, solution),
  };
}

export const feasibleRegion: Visualizer<LinearProgram, null> = {
  id: 'feasible-region',
  hint: 'Drag a line to change its limit, or turn the dial to change the objective.',
  detailsLabel: 'Corners',
  data: { schema: createProgramSchema(2), defaults: PRODUCT_MIX },
  prepare: () => null,
  listControls: listPlaneControls,
  getReadout,
  panels: [
    {
      fitView: ({ state }) => fitRegion(state.data),
      buildMarks,
      listHandles: listPlaneHandles,
      moveHandle: movePlaneHandle,
    },
  ],
};
