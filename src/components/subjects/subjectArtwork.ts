import type { ColorToken } from '@/theme/tokens';

export const ARTWORK_WIDTH = 72;
export const ARTWORK_HEIGHT = 48;

interface SubjectArtwork {
  color: ColorToken;
  mainPath: string;
  /** Construction lines, drawn thinner and fainter. */
  guidePath: string;
  dots: [number, number][];
}

export const ARTWORK_BY_SUBJECT_ID: Record<string, SubjectArtwork> = {
  // A curve and its tangent.
  calculus: {
    color: 'teal',
    mainPath: 'M4 40Q44 40 66 6',
    guidePath: 'M14 45.5L69 15.3',
    dots: [[39.5, 31.5]],
  },
  // The parallelogram of two vectors.
  'linear-algebra': {
    color: 'blue',
    mainPath: 'M25 13L13 41L48 35',
    guidePath: 'M25 13L60 7L48 35M19 27L54 21M30.5 38L42.5 10',
    dots: [
      [25, 13],
      [48, 35],
    ],
  },
  // A damped oscillation.
  'differential-equations': {
    color: 'coral',
    mainPath: 'M4 6C11 6 11 40 18 40S25 13 32 13S39 32 45 32S52 20 58 20S64 26 68 26',
    guidePath: 'M4 24H68',
    dots: [[4, 6]],
  },
  // A bell curve over its histogram.
  'probability-statistics': {
    color: 'yellow',
    mainPath: 'M4 41C24 41 25 7 36 7S48 41 68 41',
    guidePath: 'M18 42V34M24 42V24M30 42V12M36 42V7M42 42V12M48 42V24M54 42V34',
    dots: [],
  },
  // A point on the unit circle.
  'complex-analysis': {
    color: 'accent',
    mainPath: 'M19 24a17 17 0 1 0 34 0a17 17 0 1 0-34 0M36 24L48 12',
    guidePath: 'M10 24H62M36 2V46',
    dots: [[48, 12]],
  },
  // Two Newton steps.
  'numerical-methods': {
    color: 'teal',
    mainPath: 'M6 44Q42 40 62 5',
    guidePath: 'M4 41H68M62 41V5L41.4 41V29.4L24 41',
    dots: [
      [41.4, 29.4],
      [62, 5],
    ],
  },
  // A field that circulates about a point.
  'vector-calculus': {
    color: 'coral',
    mainPath:
      'M28 6H44m-4-3.5l4 3.5l-4 3.5M54 16V32m3.5-4l-3.5 4l-3.5-4M44 42H28m4 3.5l-4-3.5l4-3.5M18 32V16m-3.5 4l3.5-4l3.5 4',
    guidePath: 'M26 24a10 10 0 1 0 20 0a10 10 0 1 0-20 0',
    dots: [[36, 24]],
  },
  // A Fourier partial sum over its square wave.
  transforms: {
    color: 'blue',
    mainPath:
      'M4 24C6 14 7 8 10 8S13 14 15.5 14S18 10 20 10S22 14 24.5 14S27 8 30 8S34 14 36 24S39 40 42 40S45 34 47.5 34S50 38 52 38S54 34 56.5 34S59 40 62 40S66 34 68 24',
    guidePath: 'M4 24V11H36V37H68V24',
    dots: [],
  },
  // A spanning tree of a graph.
  'optimization-discrete': {
    color: 'yellow',
    mainPath: 'M8 37L24 9L34 32L52 10L64 39',
    guidePath: 'M8 37L34 32L64 39M24 9L52 10',
    dots: [
      [8, 37],
      [24, 9],
      [34, 32],
      [52, 10],
      [64, 39],
    ],
  },
};
