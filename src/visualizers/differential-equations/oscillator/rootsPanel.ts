import { getModulus } from '@/math/complex/complexNumber';
import { findCharacteristicRoots } from '@/math/ode/secondOrder';

import type { Handle, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { fitBounds } from '../../parts/fitting';
import { addTextMargins, LOWER_LEFT_FRAME } from '../../parts/panelLayout';
import { snapRoot } from '../../parts/rootDragging';
import { clampMagnitude } from '../../parts/snapping';
import {
  getEquation,
  type OscillatorPanel,
  type OscillatorProblem,
  type OscillatorState,
} from './oscillatorProblem';

/** Room to drag into on each side, as a share of the larger root's modulus. */
const DRAG_MARGIN_SHARE = 0.4;

function fitView({ state }: OscillatorProblem): ViewFit {
  const roots = findCharacteristicRoots(getEquation(state));
  const radius = Math.max(...roots.map(getModulus)) || 1;
  const margin = DRAG_MARGIN_SHARE * radius;
  const xs = [-radius - margin, Math.max(0, roots[0].re) + margin];
  return addTextMargins(fitBounds(xs, [-radius, radius]), LOWER_LEFT_FRAME);
}

function buildMarks({ state }: OscillatorProblem, view: View): Mark[] {
  'worklet';
  const secondRoot = findCharacteristicRoots(getEquation(state))[1];
  const unstableHalf = [0, view.yMin, Math.max(0, view.xMax), view.yMax];
  return [
    { kind: 'rects', coordinates: unstableHalf, color: 'coral', opacity: 0.1 },
    { kind: 'axes', y: { ticks: 'none' }, hidesGrid: true },
    { kind: 'curve', pieces: [[0, view.yMin, 0, view.yMax]], color: 'quiet', width: 1 },
    { kind: 'points', coordinates: [secondRoot.re, secondRoot.im], color: 'accent', radius: 5 },
    { kind: 'legend', entries: [{ text: 'Roots m', color: 'accent' }] },
  ];
}

function listHandles({ state }: OscillatorProblem): Handle[] {
  'worklet';
  const root = findCharacteristicRoots(getEquation(state))[0];
  return [{ id: 'root', label: 'Characteristic root', x: root.re, y: root.im, color: 'accent' }];
}

function roundCoefficient(value: number): number {
  'worklet';
  return clampMagnitude(Number(value.toPrecision(12)));
}

/** Along the real axis the larger of two real roots moves alone; otherwise the pair moves. */
function moveHandle({ state }: OscillatorProblem, move: HandleMove, view: View): OscillatorState {
  'worklet';
  const roots = findCharacteristicRoots(getEquation(state));
  const { re, im } = snapRoot(move, view);
  const movesAlone = im === 0 && roots[0].re > roots[1].re && re > roots[1].re;
  const otherRe = movesAlone ? snapRoot({ x: roots[1].re, y: 0 }, view).re : re;
  return setValues(state, {
    b: roundCoefficient(-state.values.a * (re + otherRe)),
    c: roundCoefficient(state.values.a * (re * otherRe + im * im)),
  });
}

export const rootsPanel: OscillatorPanel = {
  frame: LOWER_LEFT_FRAME,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
