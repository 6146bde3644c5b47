import type { ColorRole } from '../../model/marks';
import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { getStepIndex, type State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import type { NetworkEdge } from '../../parts/network';
import type { GraphData } from './graphData';

export interface VertexStyle {
  color: ColorRole;
  isFilled: boolean;
}

export type EdgeStyle = Omit<NetworkEdge, 'from' | 'to'>;

/** A short value beside a vertex, such as its degree or distance. */
export interface Badge {
  text: string;
  isHighlighted?: boolean;
}

/** The style arrays are parallel to the vertices and edges of the graph. */
export interface GraphStep {
  /** Omitted where there is only one step, and so no step player. */
  sentence?: string;
  figures: ReadoutFigure[];
  vertexStyles: VertexStyle[];
  edgeStyles: EdgeStyle[];
  badges?: Badge[];
  /** The row of the first table that this step belongs to. */
  tableRow?: number;
}

/** A toolbar button that stores the name of the selected vertex in `data[key]`. */
interface VertexRole {
  key: string;
  label: string;
}

/** What a graph visualizer prepares. It does not depend on vertex positions or the selection. */
export interface GraphPresentation {
  isWeighted: boolean;
  vertexRoles: VertexRole[];
  steps: GraphStep[];
  /** Says what the badges mean. */
  badgeCaption?: string;
  message?: ReadoutMessage;
  details: ReadoutFigure[];
  tables: ReadoutTable[];
}

export type GraphProblem<Data extends GraphData = GraphData> = Problem<Data, GraphPresentation>;

/** Returns a `prepare` that reuses its last result while vertices are only moved or selected. */
export function memoizeByStructure<Data extends GraphData>(
  presentGraph: (data: Data) => GraphPresentation,
): (state: State<Data>) => GraphPresentation {
  let cache: { key: string; presentation: GraphPresentation } | null = null;
  return ({ data }) => {
    const names = data.vertices.map(({ name }) => name);
    const key = JSON.stringify({ ...data, vertices: names, selection: null });
    if (cache?.key !== key) {
      cache = { key, presentation: presentGraph(data) };
    }
    return cache.presentation;
  };
}

export function getCurrentStep({ state, prepared }: GraphProblem): GraphStep {
  'worklet';
  return prepared.steps[getStepIndex(state, prepared.steps.length)];
}

export function getGraphReadout(problem: GraphProblem): Readout {
  const { steps, message, details, tables } = problem.prepared;
  const { figures, tableRow } = getCurrentStep(problem);
  return {
    figures,
    message,
    details,
    tables: tables.map((table, index) =>
      index === 0 && tableRow !== undefined ? { ...table, highlightedRows: [tableRow] } : table,
    ),
    steps: steps.flatMap((step) => step.sentence ?? []),
  };
}
