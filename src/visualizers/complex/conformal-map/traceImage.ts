import type { Complex } from '@/math/complex/complexNumber';
import type { ComplexFunction } from '@/math/complex/evaluateComplex';
import { getDistance, getPathPoint, type Path } from '@/math/complex/planeShapes';

import type { Coordinates } from '../../model/marks';
import type { View } from '../../model/view';

interface Sample {
  fraction: number;
  image: Complex;
}

/** A chord is split while longer than `targetChordPx`, and omitted if longer than `maxChordPx`. */
const RESTING_QUALITY = { intervalCount: 24, targetChordPx: 4, maxChordPx: 4, maxSplitCount: 400 };
const DRAGGING_QUALITY = { intervalCount: 5, targetChordPx: 30, maxChordPx: 90, maxSplitCount: 5 };
/** A circle is longer than a segment across the same region, so it starts with more intervals. */
const CIRCLE_INTERVAL_FACTOR = 4;
/** A long chord over an interval this short is a jump across a pole or a branch cut. */
const MIN_INTERVAL = 1e-4;

function isChordOutOfView(start: Complex, end: Complex, view: View): boolean {
  'worklet';
  return (
    (start.re < view.xMin && end.re < view.xMin) ||
    (start.re > view.xMax && end.re > view.xMax) ||
    (start.im < view.yMin && end.im < view.yMin) ||
    (start.im > view.yMax && end.im > view.yMax)
  );
}

/** Traces the visible image of `path` under `map`, broken at poles and branch cuts. */
export function traceImage(map: ComplexFunction, path: Path, view: View): Coordinates[] {
  'worklet';
  const quality = view.isDragging ? DRAGGING_QUALITY : RESTING_QUALITY;
  const intervalCount =
    quality.intervalCount * (path.kind === 'circle' ? CIRCLE_INTERVAL_FACTOR : 1);
  const createSample = (fraction: number): Sample => ({
    fraction,
    image: map(getPathPoint(path, fraction)),
  });
  // A stack, with the next sample along the path on top.
  const pending: Sample[] = [];
  for (let index = intervalCount; index > 0; index -= 1) {
    pending.push(createSample(index / intervalCount));
  }
  const pieces: Coordinates[] = [];
  let start = createSample(0);
  let isPieceOpen = false;
  let splitCount = 0;
  while (pending.length > 0) {
    const end = pending[pending.length - 1];
    const isVisible = !isChordOutOfView(start.image, end.image, view);
    const chordPx = getDistance(start.image, end.image) * view.xScale;
    const isShort = chordPx <= quality.targetChordPx;
    const canSplit =
      splitCount < quality.maxSplitCount && end.fraction - start.fraction > MIN_INTERVAL;
    if (isVisible && !isShort && canSplit) {
      pending.push(createSample((start.fraction + end.fraction) / 2));
      splitCount += 1;
      continue;
    }
    const isDrawn = isVisible && chordPx <= quality.maxChordPx;
    if (isDrawn && isPieceOpen) {
      pieces[pieces.length - 1].push(end.image.re, end.image.im);
    } else if (isDrawn) {
      pieces.push([start.image.re, start.image.im, end.image.re, end.image.im]);
    }
    isPieceOpen = isDrawn;
    start = end;
    pending.pop();
  }
  return pieces;
}
