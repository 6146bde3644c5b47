import { listHeatModes } from '@/math/pde/heatSeries';
import { listIndices } from '@/math/scalars';

import type { Coordinates, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { LOWER_RIGHT_FRAME } from '../../parts/panelLayout';
import { getRod, type HeatPanel, type HeatProblem } from './heatProblem';

const BAR_COUNT = 7;
const BAR_WIDTH_SHARE = 0.64;
const INSET_PX = { side: 14, top: 30, bottom: 22 };
const NUMBER_OFFSET_PX = 10;

function buildMarks({ state, prepared }: HeatProblem, view: View): Mark[] {
  'worklet';
  const { values, data } = state;
  const modes = listHeatModes(getRod(state), prepared.coefficients.slice(0, BAR_COUNT + 1));
  const pitch = (view.width - 2 * INSET_PX.side) / BAR_COUNT;
  const baseline = view.height - INSET_PX.bottom;
  const bars = listIndices(BAR_COUNT).map((index) => {
    const number = data.ends === 'insulated' ? index : index + 1;
    const mode = modes.find((candidate) => candidate.number === number);
    const initial = Math.abs(mode?.coefficient ?? 0);
    const current = Math.min(initial * Math.exp((mode?.rate ?? 0) * values.t), Number.MAX_VALUE);
    return { number, x: INSET_PX.side + (index + 0.5) * pitch, initial, current };
  });
  const scale = Math.max(...bars.map((bar) => Math.max(bar.initial, bar.current))) || 1;
  const halfWidth = (BAR_WIDTH_SHARE * pitch) / 2;
  const traceBars = (key: 'initial' | 'current'): Coordinates =>
    bars.flatMap((bar) => {
      const height = (bar[key] / scale) * (baseline - INSET_PX.top);
      return [bar.x - halfWidth, baseline, bar.x + halfWidth, baseline - height];
    });
  const axis = [INSET_PX.side, baseline, view.width - INSET_PX.side, baseline];
  return [
    { kind: 'rects', coordinates: traceBars('initial'), color: 'quiet', opacity: 0.3 },
    { kind: 'rects', coordinates: traceBars('current'), color: 'coral' },
    { kind: 'curve', pieces: [axis], color: 'quiet', width: 1 },
    ...bars.map(({ number, x }): Mark => ({
      kind: 'text',
      text: String(number),
      x,
      y: baseline + NUMBER_OFFSET_PX,
      size: 11,
      color: 'quiet',
    })),
    { kind: 'legend', entries: [{ text: 'Size of mode n', color: 'coral' }] },
  ];
}

/** Each mode's amplitude now, in front of its initial amplitude. */
export const spectrumPanel: HeatPanel = { frame: LOWER_RIGHT_FRAME, buildMarks };
