import type { PairName } from '@/math/transforms/transformPairs';

import type { PiecewiseInput } from '../piecewiseInput';

interface StandardSignal extends PiecewiseInput {
  signalText: string;
  transformText: string;
  /** The times between which the signal is large enough to see. */
  extent: [number, number];
  /** The frequency up to which its transform is large enough to see. */
  bandwidth: number;
}

export const STANDARD_SIGNALS: Record<PairName, StandardSignal> = {
  pulse: {
    start: -1,
    pieces: [{ expr: '1', end: 1 }],
    signalText: '1 for |t| < 1',
    transformText: '2 sin(ω)/ω',
    extent: [-1, 1],
    bandwidth: Math.PI,
  },
  triangle: {
    start: -1,
    pieces: [{ expr: '1-abs(t)', end: 1 }],
    signalText: '1 − |t| for |t| < 1',
    transformText: '4 sin²(ω/2)/ω²',
    extent: [-1, 1],
    bandwidth: 4,
  },
  decay: {
    start: 0,
    pieces: [{ expr: 'exp(-t)', end: Infinity }],
    signalText: 'exp(−t) u(t)',
    transformText: '1/(1 + iω)',
    extent: [0, 2],
    bandwidth: 3,
  },
  twoSidedDecay: {
    start: -Infinity,
    pieces: [{ expr: 'exp(-abs(t))', end: Infinity }],
    signalText: 'exp(−|t|)',
    transformText: '2/(1 + ω²)',
    extent: [-2, 2],
    bandwidth: 3,
  },
  gaussian: {
    start: -Infinity,
    pieces: [{ expr: 'exp(-t^2)', end: Infinity }],
    signalText: 'exp(−t²)',
    transformText: '√π exp(−ω²/4)',
    extent: [-1.5, 1.5],
    bandwidth: 3,
  },
  sinc: {
    start: -Infinity,
    pieces: [{ expr: 'sin(t)/t', end: Infinity }],
    signalText: 'sin(t)/t',
    transformText: 'π for |ω| < 1',
    extent: [-7, 7],
    bandwidth: 2,
  },
  lorentzian: {
    start: -Infinity,
    pieces: [{ expr: '1/(1+t^2)', end: Infinity }],
    signalText: '1/(1 + t²)',
    transformText: 'π exp(−|ω|)',
    extent: [-2, 2],
    bandwidth: 2,
  },
};
