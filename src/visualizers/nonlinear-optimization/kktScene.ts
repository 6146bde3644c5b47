import { formatPoint } from '@/math/formatNumber';
import {
  evaluateObjective,
  getObjectiveGradient,
  guessActiveSets,
  standardizeConstraint,
  type ActiveSetGuess,
  type QuadraticProgram,
} from '@/math/nonlinear/activeSets';
import { computeHessianDeterminant, computeHessianEigenvalues } from '@/math/nonlinear/surface';
import { solvePlanarProgram } from '@/math/optimize/solvePlanarProgram';
import { measureDistance, measureLength, offsetPoint } from '@/math/planePoint';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Coordinates, Mark } from '../model/marks';
import { getStepIndex } from '../model/state';
import type { View, ViewFit } from '../model/view';
import { getSeriesColor } from '../parts/seriesColors';
import { traceCircle } from '../parts/shapes';
import { fitSquare } from './fitSquare';
import { getLabelSide } from './getLabelSide';
import { getQuadraticProgram, getRegionProgram, type KktProblem } from './kktProblem';
import { buildWallMarks, listWallLabels } from './kktWalls';
import { traceArrow } from './traceArrow';

const ORIGIN = { x: 0, y: 0 };
const UNIT_CIRCLE = traceCircle(ORIGIN, 1);
const VIEW_MARGIN = 1.5;
const MAX_REACH_RATIO = 3;
const RING_SPACING_PX = 30;
const RING_INDICES = [1, 2, 3, 4];
const LONGEST_ARROW_SHARE = 0.22;

export function fitKktView({ state }: KktProblem): ViewFit {
  const program = getQuadraticProgram(state);
  const guesses = guessActiveSets(program);
  const shownPoint = guesses[getStepIndex(state, guesses.length)].point;
  const landmarks = [ORIGIN, program.center, shownPoint];
  const reach = MAX_REACH_RATIO * Math.max(...landmarks.map(measureLength)) || Infinity;
  const corners = solvePlanarProgram(getRegionProgram(state.data))
    .corners.map(([x, y]) => ({ x, y }))
    .filter((corner) => measureDistance(corner, shownPoint) <= reach);
  return fitSquare([...landmarks, ...corners], VIEW_MARGIN);
}

/** Traces f = `level` by mapping the unit circle through the Hessian's inverse Cholesky factor. */
function traceLevelEllipse({ center, hessian }: QuadraticProgram, level: number): Coordinates {
  'worklet';
  const xRadius = Math.sqrt((2 * level) / hessian.xx);
  const yRadius = Math.sqrt((2 * level * hessian.xx) / computeHessianDeterminant(hessian));
  const shear = -hessian.xy / hessian.xx;
  const coordinates: Coordinates = [];
  for (let index = 0; index < UNIT_CIRCLE.length; index += 2) {
    const dy = yRadius * UNIT_CIRCLE[index + 1];
    coordinates.push(center.x + xRadius * UNIT_CIRCLE[index] + shear * dy, center.y + dy);
  }
  return coordinates;
}

function buildContourMarks(program: QuadraticProgram, guess: ActiveSetGuess, view: View): Mark[] {
  'worklet';
  const leastCurvature = computeHessianEigenvalues(program.hessian)[0];
  const rings = RING_INDICES.map((ringIndex): Mark => {
    const radius = (ringIndex * RING_SPACING_PX) / view.xScale;
    const pieces = [traceLevelEllipse(program, (leastCurvature * radius * radius) / 2)];
    return { kind: 'curve', pieces, color: 'yellow', width: 1, opacity: 0.5 - 0.1 * ringIndex };
  });
  const touchingEllipse = traceLevelEllipse(program, evaluateObjective(program, guess.point));
  return [
    ...rings,
    { kind: 'curve', pieces: [touchingEllipse], color: 'yellow', width: 1.5, dashed: true },
  ];
}

/** Draws, to one scale, the pull −∇f and each wall's push −μ∇g. They sum to zero. */
function buildForceMarks(program: QuadraticProgram, guess: ActiveSetGuess, view: View): Mark[] {
  'worklet';
  const pushes = guess.indices.map((index, position) => {
    const { normal } = standardizeConstraint(program.constraints[index]);
    const direction = offsetPoint(ORIGIN, normal, -guess.multipliers[position]);
    return { direction, color: getSeriesColor(index), text: `μ${formatSubscript(index + 1)}` };
  });
  const pull = offsetPoint(ORIGIN, getObjectiveGradient(program, guess.point), -1);
  const longestPx = Math.min(
    LONGEST_ARROW_SHARE * Math.min(view.width, view.height),
    measureDistance(guess.point, program.center) * view.xScale,
  );
  const lengths = pushes.map(({ direction }) => measureLength(direction));
  const scale = longestPx / Math.max(measureLength(pull), ...lengths);
  const pullArrow = traceArrow(guess.point, pull, scale * measureLength(pull), view);
  const marks: Mark[] = [{ kind: 'arrows', coordinates: pullArrow, color: 'yellow', width: 3 }];
  pushes.forEach(({ direction, color, text }, index) => {
    const arrow = traceArrow(guess.point, direction, scale * lengths[index], view);
    if (arrow.length > 0) {
      marks.push(
        { kind: 'arrows', coordinates: arrow, color, width: 3 },
        { kind: 'label', text, x: arrow[2], y: arrow[3], color, side: getLabelSide(direction) },
      );
    }
  });
  return marks;
}

export function buildKktMarks({ state }: KktProblem, view: View): Mark[] {
  'worklet';
  const program = getQuadraticProgram(state);
  const region = getRegionProgram(state.data);
  const guesses = guessActiveSets(program);
  const guess = guesses[getStepIndex(state, guesses.length)];
  const { x, y } = guess.point;
  const gradient = getObjectiveGradient(program, guess.point);
  const isRejected = guess.rejection !== null;
  const text = isRejected ? `${formatPoint(x, y)} fails` : formatPoint(x, y);
  return [
    { kind: 'axes', hidesGrid: true },
    ...buildWallMarks(region, guesses[guesses.length - 1].rejection === null, view),
    ...buildContourMarks(program, guess, view),
    ...(guess.rejection?.reason === 'infeasible' ? [] : buildForceMarks(program, guess, view)),
    {
      kind: 'points',
      coordinates: [x, y],
      color: 'ink',
      radius: 6,
      open: isRejected,
      repelsLabels: true,
    },
    // Along the contour, the label is clear of the arrows.
    {
      kind: 'label',
      text,
      x,
      y,
      color: 'ink',
      side: getLabelSide({ x: -gradient.y, y: gradient.x }),
    },
    ...listWallLabels(region, view),
    { kind: 'label', text: 'free minimum', ...program.center, color: 'yellow', side: 'above' },
  ];
}
