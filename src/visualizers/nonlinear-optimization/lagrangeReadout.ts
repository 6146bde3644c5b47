import { formatExpression } from '@/math/expression/formatExpression';
import {
  describeCandidate,
  getSlopeSign,
  type Candidate,
  type CandidateKind,
} from '@/math/nonlinear/lagrangeCandidates';
import { computeSlopeAlongLevel } from '@/math/nonlinear/levelCurve';
import { bindSurface, evaluateGradient } from '@/math/nonlinear/surface';
import { measureDistance, measureLength, type PlanePoint } from '@/math/planePoint';

import type {
  Readout,
  ReadoutFigure,
  ReadoutMessage,
  ReadoutTable,
  ReadoutValue,
} from '../model/readout';
import { describePoint } from './describePoint';
import { getSlidingPoint, type LagrangeProblem, type PreparedConstraint } from './lagrangeProblem';

const KIND_TEXTS: Record<CandidateKind, string> = {
  maximum: 'max',
  minimum: 'min',
  neither: 'neither',
  constant: 'level',
  singular: '∇g = 0',
};

const CANDIDATE_MESSAGES: Record<CandidateKind, ReadoutMessage> = {
  maximum: { tone: 'success', title: 'Lined up', detail: 'A local maximum on the curve.' },
  minimum: { tone: 'success', title: 'Lined up', detail: 'A local minimum on the curve.' },
  neither: { tone: 'warning', title: 'Lined up', detail: 'But no maximum or minimum.' },
  constant: { tone: 'info', title: 'Lined up', detail: 'f is level along the curve here.' },
  singular: { tone: 'warning', title: 'The method fails', detail: '∇g = 0, so compare f by hand.' },
};

const MATCH_TOLERANCE = 1e-10;

/** Returns the candidate at `point`, even one that the search did not list. */
function findCandidateAt(
  { state, prepared }: LagrangeProblem,
  point: PlanePoint,
): Candidate | undefined {
  const [f, g] = [prepared.f, prepared.g].map(bindSurface);
  const listedCandidate = prepared.candidates.find(
    (candidate) => measureDistance(candidate, point) <= MATCH_TOLERANCE * measureLength(point),
  );
  const isAligned = getSlopeSign(f, g, point) === 0;
  return (
    listedCandidate ?? (isAligned ? describeCandidate(f, g, state.values.c, point) : undefined)
  );
}

function getSlopeMessage(slope: number, candidates: Candidate[]): ReadoutMessage {
  if (!Number.isFinite(slope)) {
    return { tone: 'warning', title: 'No slope', detail: 'f or a gradient is undefined here.' };
  }
  return candidates.length === 0
    ? {
        tone: 'warning',
        title: 'No candidate found',
        detail: 'Check any ends and corners of the curve.',
      }
    : { tone: 'info', title: 'Not lined up', detail: 'Sliding still changes f.' };
}

function buildCandidateTable(
  { candidates, hasUnlistedCandidates }: PreparedConstraint,
  current?: Candidate,
): ReadoutTable {
  const sorted = [...candidates].sort((first, second) => second.value - first.value);
  const subject = hasUnlistedCandidates ? `${sorted.length} of the candidates` : 'Candidates';
  return {
    title: `${subject} found, highest f first`,
    columnLabels: ['Local', 'f', 'x', 'y', 'λ'],
    rows: sorted.map(({ kind, value, x, y, multiplier }) => [
      KIND_TEXTS[kind],
      value,
      x,
      y,
      multiplier,
    ]),
    highlightedRows: current ? [sorted.indexOf(current)] : [],
  };
}

function listEquations({ f, g }: PreparedConstraint): ReadoutFigure[] {
  return [
    { label: 'Equation for x', value: `${formatExpression(f.dx)} = λ(${formatExpression(g.dx)})` },
    { label: 'Equation for y', value: `${formatExpression(f.dy)} = λ(${formatExpression(g.dy)})` },
  ];
}

function listFigures(
  value: ReadoutValue,
  slope: ReadoutValue,
  multiplier: ReadoutValue,
): ReadoutFigure[] {
  return [
    { label: 'f here', value, color: 'yellow' },
    { label: 'Slope along', value: slope },
    { label: 'λ', value: multiplier, color: 'teal' },
  ];
}

export function getLagrangeReadout(problem: LagrangeProblem): Readout {
  const { prepared } = problem;
  const [f, g] = [prepared.f, prepared.g].map(bindSurface);
  const point = getSlidingPoint(problem);
  if (!point) {
    return {
      figures: listFigures('–', '–', '–'),
      message: { tone: 'warning', title: 'No curve', detail: 'No point with g = c was found.' },
      details: listEquations(prepared),
    };
  }
  const value = f.value(point.x, point.y);
  const isDefined = Number.isFinite(value);
  const slope = isDefined ? computeSlopeAlongLevel(f, g, point) : NaN;
  const candidate = isDefined ? findCandidateAt(problem, point) : undefined;
  return {
    figures: listFigures(value, slope, candidate?.multiplier ?? '–'),
    message: candidate
      ? CANDIDATE_MESSAGES[candidate.kind]
      : getSlopeMessage(slope, prepared.candidates),
    details: [
      { label: 'Point', value: describePoint(point) },
      {
        label: '∇f',
        value: isDefined ? describePoint(evaluateGradient(f, point)) : NaN,
        color: 'yellow',
      },
      { label: '∇g', value: describePoint(evaluateGradient(g, point)), color: 'teal' },
      ...listEquations(prepared),
    ],
    tables: [buildCandidateTable(prepared, candidate)],
  };
}
