import type { Bounds, Frame } from '../model/view';

const UPPER_SHARE = 0.58;
const LOWER_SHARE = 1 - UPPER_SHARE;
/** Shares of the canvas height. */
const LEGEND_SHARE = 0.075;
const TICK_ROW_SHARE = 0.035;

export const UPPER_FRAME: Frame = { left: 0, top: 0, width: 1, height: UPPER_SHARE };
export const LOWER_FRAME: Frame = { left: 0, top: UPPER_SHARE, width: 1, height: LOWER_SHARE };
export const LOWER_LEFT_FRAME: Frame = { ...LOWER_FRAME, width: 0.5 };
export const LOWER_RIGHT_FRAME: Frame = { ...LOWER_FRAME, left: 0.5, width: 0.5 };

/** In a short panel, the usual padding is too little for a legend above and tick labels below. */
export function addTextMargins(bounds: Bounds, frame: Frame): Bounds {
  'worklet';
  const canvasSpan = (bounds.yMax - bounds.yMin) / (frame.height - LEGEND_SHARE - TICK_ROW_SHARE);
  return {
    ...bounds,
    yMin: bounds.yMin - TICK_ROW_SHARE * canvasSpan,
    yMax: bounds.yMax + LEGEND_SHARE * canvasSpan,
  };
}
