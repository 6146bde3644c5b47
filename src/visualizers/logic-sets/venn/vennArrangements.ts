// Each circle passes through the centres of the others, so all crossings lie at multiples of 30°.

/**
 * `offset` counts circles clockwise from the region's first. The angles are in degrees from that
 * circle's outward direction.
 */
interface BoundaryArc {
  offset: number;
  start: number;
  end: number;
}

interface RegionShape {
  arcs: BoundaryArc[];
  /** Polar coordinates about the diagram's centre: degrees from the first circle, and radii. */
  labelAngle: number;
  labelDistance: number;
}

/** Lengths are in radii, and angles in degrees. */
interface Arrangement {
  outwardAngles: number[];
  /** The direction from each circle's centre to its name. */
  nameAngles: number[];
  centerDistance: number;
  /** The vertical space that the diagram needs. */
  height: number;
  /** How far the diagram's centre lies below the middle of its bounding box. */
  centerShift: number;
  /** Indexed by the number of sets that contain the region. Entry 0 is a hole in the frame. */
  shapes: RegionShape[];
}

const TWO_SETS: Arrangement = {
  outwardAngles: [180, 0],
  nameAngles: [240, 300],
  centerDistance: 0.5,
  height: 2.6,
  centerShift: 0,
  shapes: [
    {
      arcs: [
        { offset: 0, start: 120, end: -120 },
        { offset: 1, start: 120, end: -120 },
      ],
      labelAngle: 0,
      labelDistance: 0,
    },
    {
      arcs: [
        { offset: 0, start: -120, end: 120 },
        { offset: 1, start: 240, end: 120 },
      ],
      labelAngle: 0,
      labelDistance: 1,
    },
    {
      arcs: [
        { offset: 0, start: 120, end: 240 },
        { offset: 1, start: 120, end: 240 },
      ],
      labelAngle: 0,
      labelDistance: 0,
    },
  ],
};

const THREE_SETS: Arrangement = {
  outwardAngles: [210, 330, 90],
  nameAngles: [236, 304, 145],
  centerDistance: 1 / Math.sqrt(3),
  height: 2 + Math.sqrt(3) / 2,
  centerShift: -1 / (4 * Math.sqrt(3)),
  shapes: [
    {
      arcs: [0, 2, 1].map((offset) => ({ offset, start: 90, end: -90 })),
      labelAngle: 0,
      labelDistance: 0,
    },
    {
      arcs: [
        { offset: 0, start: -90, end: 90 },
        { offset: 1, start: 270, end: 210 },
        { offset: 2, start: 150, end: 90 },
      ],
      labelAngle: 0,
      labelDistance: 1.08,
    },
    {
      arcs: [
        { offset: 0, start: 90, end: 150 },
        { offset: 2, start: 210, end: 150 },
        { offset: 1, start: 210, end: 270 },
      ],
      labelAngle: 60,
      labelDistance: 0.7,
    },
    {
      arcs: [0, 1, 2].map((offset) => ({ offset, start: 150, end: 210 })),
      labelAngle: 0,
      labelDistance: 0,
    },
  ],
};

export function getArrangement(setCount: number): Arrangement {
  'worklet';
  return setCount === 2 ? TWO_SETS : THREE_SETS;
}
