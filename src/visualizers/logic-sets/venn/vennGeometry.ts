import { RADIANS_PER_DEGREE } from '@/math/angles';
import { measureDistance } from '@/math/planePoint';

import type { Coordinates, Point } from '../../model/marks';
import type { Frame, Size } from '../../model/view';
import { traceArc } from '../../parts/shapes';
import { getArrangement } from './vennArrangements';

interface VennCircle extends Point {
  name: string;
  /** The direction from the diagram's centre to the circle's, in radians. */
  outwardAngle: number;
}

export interface VennLayout {
  /** The universe. */
  frame: Frame;
  center: Point;
  radius: number;
  /** In clockwise order. */
  circles: VennCircle[];
}

const WIDTH_IN_RADII = 3;
const HORIZONTAL_MARGIN_PX = 8;
const VERTICAL_MARGIN_PX = 14;
const SET_NAME_GAP_PX = 12;
/** The label of the region outside every set is this far from the frame's bottom right corner. */
const OUTSIDE_LABEL_INSET_PX = 28;

function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  'worklet';
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

/** Lays out the diagram at `index` of `diagramCount` that stand side by side. */
export function layOutDiagram(
  size: Size,
  setNames: string[],
  index: number,
  diagramCount: number,
): VennLayout {
  'worklet';
  const { outwardAngles, centerDistance, height, centerShift } = getArrangement(setNames.length);
  const width = size.width / diagramCount;
  const frame = { left: index * width, top: 0, width, height: size.height };
  const radius = Math.min(
    (width - 2 * HORIZONTAL_MARGIN_PX) / WIDTH_IN_RADII,
    (size.height - 2 * VERTICAL_MARGIN_PX) / height,
  );
  const center = { x: frame.left + width / 2, y: size.height / 2 + centerShift * radius };
  const circles = setNames.map((name, setIndex) => {
    const outwardAngle = outwardAngles[setIndex] * RADIANS_PER_DEGREE;
    return { ...movePoint(center, outwardAngle, centerDistance * radius), name, outwardAngle };
  });
  return { frame, center, radius, circles };
}

/** Returns the index of the circle that starts the region's clockwise run of circles. */
function findFirstCircle({ circles }: VennLayout, region: string): number {
  'worklet';
  const firstIndex = circles.findIndex(({ name }, index) => {
    const previous = circles[(index + circles.length - 1) % circles.length];
    return region.includes(name) && !region.includes(previous.name);
  });
  return Math.max(0, firstIndex);
}

/** Returns the pieces of a region mark. */
export function traceRegion(layout: VennLayout, region: string): Coordinates[] {
  'worklet';
  const { frame, circles, radius } = layout;
  const firstIndex = findFirstCircle(layout, region);
  let boundary: Coordinates = [];
  for (const { offset, start, end } of getArrangement(circles.length).shapes[region.length].arcs) {
    const circle = circles[(firstIndex + offset) % circles.length];
    const startAngle = circle.outwardAngle + start * RADIANS_PER_DEGREE;
    boundary = boundary.concat(
      traceArc(circle, radius, startAngle, (end - start) * RADIANS_PER_DEGREE),
    );
  }
  if (region !== '') {
    return [boundary];
  }
  // The boundary runs against the frame's direction, so the non-zero fill rule leaves a hole.
  const right = frame.left + frame.width;
  return [[frame.left, 0, right, 0, right, frame.height, frame.left, frame.height], boundary];
}

export function getRegionAnchor(layout: VennLayout, region: string): Point {
  'worklet';
  const { frame, center, radius, circles } = layout;
  if (region === '') {
    return {
      x: frame.left + frame.width - OUTSIDE_LABEL_INSET_PX,
      y: frame.height - OUTSIDE_LABEL_INSET_PX,
    };
  }
  const { labelAngle, labelDistance } = getArrangement(circles.length).shapes[region.length];
  const { outwardAngle } = circles[findFirstCircle(layout, region)];
  return movePoint(center, outwardAngle + labelAngle * RADIANS_PER_DEGREE, labelDistance * radius);
}

export function getSetNameAnchor({ circles, radius }: VennLayout, setIndex: number): Point {
  'worklet';
  const angle = getArrangement(circles.length).nameAngles[setIndex] * RADIANS_PER_DEGREE;
  return movePoint(circles[setIndex], angle, radius + SET_NAME_GAP_PX);
}

export function findRegion({ circles, radius }: VennLayout, point: Point): string {
  return circles
    .filter((center) => measureDistance(point, center) < radius)
    .map(({ name }) => name)
    .join('');
}
