/** Points of a graph in increasing x. A non-finite y marks a gap. */
export interface Samples {
  xs: number[];
  ys: number[];
}

/** The visible world bounds, and the pixels per unit along each axis. */
export interface PlotWindow {
  xMin: number;
  xMax: number;
  yMin: number;
  yMax: number;
  xScale: number;
  yScale: number;
}

/** Merges `extra`, whose x values lie within the range of `base`, into `base`. */
export function mergeSamples(base: Samples, extra: Samples): Samples {
  'worklet';
  const { xs: baseXs, ys: baseYs } = base;
  const { xs: extraXs, ys: extraYs } = extra;
  // On Hermes, overwriting an element is several times faster than appending one.
  const xs = baseXs.concat(extraXs);
  const ys = baseYs.concat(extraYs);
  const count = xs.length;
  const extraCount = extraXs.length;
  let baseIndex = 0;
  let extraIndex = 0;
  for (let index = 0; index < count; index += 1) {
    if (extraIndex < extraCount && extraXs[extraIndex] <= baseXs[baseIndex]) {
      xs[index] = extraXs[extraIndex];
      ys[index] = extraYs[extraIndex];
      extraIndex += 1;
    } else {
      xs[index] = baseXs[baseIndex];
      ys[index] = baseYs[baseIndex];
      baseIndex += 1;
    }
  }
  return { xs, ys };
}
