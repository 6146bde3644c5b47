import { FULL_TURN } from '../angles';
import { interpolateValue } from '../scalars';
import type { Vector3 } from '../vector3';

/** A point, and the differential there per unit of the parameters. */
export interface Element {
  point: Vector3;
  /** dr on a curve and n dS on a surface. An area or a volume element has a single entry. */
  measure: number[];
}

/** A smooth piece of a curve. `t` runs from 0 to 1. */
export type Curve = (t: number) => Element;

/** A smooth piece of a surface or of a solid. Each parameter runs from 0 to 1. */
export interface Patch {
  dimension: 2 | 3;
  /** Whether `v` makes one full turn. */
  isPeriodic: boolean;
  /** A surface ignores `w`, and its normal is along the u-tangent cross the v-tangent. */
  getElement: (u: number, v: number, w: number) => Element;
  /** Returns the `u` at a share of the distance across the patch. The default is that share. */
  getEvenlySpacedU?: (share: number) => number;
}

/** A horizontal circle, anticlockwise when seen from above. */
export function createCircle(center: Vector3, radius: number): Curve {
  'worklet';
  return (t) => {
    const xOffset = radius * Math.cos(FULL_TURN * t);
    const yOffset = radius * Math.sin(FULL_TURN * t);
    return {
      point: [center[0] + xOffset, center[1] + yOffset, center[2]],
      measure: [-FULL_TURN * yOffset, FULL_TURN * xOffset, 0],
    };
  };
}

export function createSegment(start: Vector3, end: Vector3): Curve {
  'worklet';
  const measure = [end[0] - start[0], end[1] - start[1], end[2] - start[2]];
  return (t) => ({
    point: [
      interpolateValue(start[0], end[0], t),
      interpolateValue(start[1], end[1], t),
      interpolateValue(start[2], end[2], t),
    ],
    measure,
  });
}

/** Replaces dr by n ds, where n points outwards from an anticlockwise plane curve. */
export function toNormalElement({ point, measure }: Element): Element {
  return { point, measure: [measure[1], -measure[0], 0] };
}

/** Replaces dr by ds, or n dS by dS. */
export function toScalarElement({ point, measure }: Element): Element {
  return { point, measure: [Math.hypot(...measure)] };
}
