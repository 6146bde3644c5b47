import { samplePath } from '@/math/fields/planePaths';
import { measureWindingAreas } from '@/math/fields/polygons';
import { sumValues } from '@/math/scalars';
import type { Vector3 } from '@/math/vector3';

import type { ReadoutMessage } from '../../model/readout';
import type { Path } from './pathModel';

const SEGMENT_COUNT = 240;
/** Where a path retraces itself, its chords enclose slivers. They stay below this share. */
const MIN_AREA_SHARE = 0.004;
const MAX_RELATIVE_AREA_ERROR = 0.1;

function measureExtent(vertices: Vector3[], axis: number): number {
  const coordinates = vertices.map((vertex) => vertex[axis]);
  return Math.max(...coordinates) - Math.min(...coordinates);
}

/** Lists the winding numbers of the enclosed parts; none if the samples do not follow the path. */
function listWindingNumbers({ curves }: Path, signedArea: number): number[] {
  const vertices = samplePath(curves, SEGMENT_COUNT).map(({ point }) => point);
  const minArea = MIN_AREA_SHARE * measureExtent(vertices, 0) * measureExtent(vertices, 1);
  const parts = [...measureWindingAreas(vertices)].filter(([, area]) => area > minArea);
  const signedAreas = parts.map(([windingNumber, area]) => windingNumber * area);
  const tolerance = MAX_RELATIVE_AREA_ERROR * sumValues(signedAreas.map(Math.abs));
  const isResolved = Math.abs(sumValues(signedAreas) - signedArea) <= tolerance;
  return isResolved ? parts.map(([windingNumber]) => windingNumber) : [];
}

/** Explains how the area counts for a closed `path` on which Green's theorem holds. */
export function describeLoop(path: Path, signedArea: number): ReadoutMessage {
  const windingNumbers = listWindingNumbers(path, signedArea);
  const hasClockwisePart = windingNumbers.some((windingNumber) => windingNumber < 0);
  if (hasClockwisePart && windingNumbers.some((windingNumber) => windingNumber > 0)) {
    return { tone: 'info', title: 'Crosses itself', detail: 'Clockwise parts count as negative.' };
  }
  if (windingNumbers.length > 1) {
    return {
      tone: 'info',
      title: 'Overlaps itself',
      detail: 'A part counts once per turn round it.',
    };
  }
  const turnCount = Math.abs(windingNumbers[0] ?? 0);
  if (turnCount > 1) {
    const title = hasClockwisePart ? `${turnCount} clockwise turns` : `${turnCount} turns`;
    return { tone: 'info', title, detail: `So the area counts ${turnCount} times.` };
  }
  return hasClockwisePart
    ? { tone: 'info', title: 'Clockwise', detail: 'So the area counts as negative.' }
    : { tone: 'success', title: 'Green’s theorem', detail: 'The sides agree.' };
}
