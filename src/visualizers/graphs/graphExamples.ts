import { createDrawing, createVertices, createWeightedDrawing } from './editor/createDrawing';
import { createRingVertices } from './editor/graphEdits';

const PENTAGON = createVertices({
  A: [50, 0],
  B: [96, 38],
  C: [79, 100],
  D: [21, 100],
  E: [4, 38],
});
const INNER_STAR = createVertices({
  F: [50, 27],
  G: [74, 46],
  H: [65, 78],
  I: [35, 78],
  J: [26, 46],
});
const SQUARE = createVertices({ A: [8, 0], B: [92, 0], C: [92, 100], D: [8, 100] });
const INNER_SQUARE = createVertices({ E: [32, 28], F: [68, 28], G: [68, 72], H: [32, 72] });
const TOP_ROW = createVertices({ A: [0, 5], B: [50, 5], C: [100, 5] });
const BOTTOM_ROW = createVertices({ D: [0, 95], E: [50, 95], F: [100, 95] });

const CENTERED_HEXAGON = createVertices({
  A: [0, 50],
  B: [25, 0],
  C: [75, 0],
  D: [100, 50],
  E: [75, 100],
  F: [25, 100],
  G: [50, 50],
});

const ROUTE_VERTICES = createVertices({
  S: [0, 50],
  A: [28, 0],
  B: [28, 100],
  C: [72, 0],
  D: [72, 100],
  T: [100, 50],
});

const ROUTE_ENDS = { source: 'S', target: 'T' };

const PETERSEN_GRAPH = createDrawing(
  [...PENTAGON, ...INNER_STAR],
  'AB BC CD DE AE AF BG CH DI EJ FH HJ GJ GI FI',
);

export const DEFAULT_PROPERTY_GRAPH = createDrawing(
  CENTERED_HEXAGON,
  'AB BC CD DE EF AF BF BG CG EG FG',
);

export const PROPERTY_EXAMPLES = {
  Petersen: PETERSEN_GRAPH,
  Cube: createDrawing([...SQUARE, ...INNER_SQUARE], 'AB BC CD AD EF FG GH EH AE BF CG DH'),
  'K₅': createDrawing(PENTAGON, 'AB AC AD AE BC BD BE CD CE DE'),
  'K₃,₃': createDrawing([...TOP_ROW, ...BOTTOM_ROW], 'AD AE AF BD BE BF CD CE CF'),
};

export const DEFAULT_PATH_GRAPH = {
  ...createWeightedDrawing(ROUTE_VERTICES, {
    SA: 7,
    SB: 2,
    AB: 3,
    AC: 2,
    AD: 6,
    BD: 4,
    CD: 5,
    CT: 3,
    DT: 8,
  }),
  ...ROUTE_ENDS,
  isDirected: false,
};

export const PATH_EXAMPLES = {
  Roads: DEFAULT_PATH_GRAPH,
  'One-way': {
    ...createWeightedDrawing(ROUTE_VERTICES, {
      SA: 9,
      SB: 4,
      AB: 2,
      BA: 3,
      AC: 1,
      BD: 2,
      DC: 6,
      CT: 2,
      DT: 7,
    }),
    ...ROUTE_ENDS,
    isDirected: true,
  },
  Maze: {
    ...createDrawing(
      createVertices({
        S: [0, 0],
        A: [33, 0],
        B: [67, 0],
        C: [100, 0],
        D: [0, 50],
        E: [33, 50],
        F: [67, 50],
        G: [100, 50],
        H: [0, 100],
        I: [33, 100],
        J: [67, 100],
        T: [100, 100],
      }),
      'SA SD AB AE BC CG DH EF FG FJ HI EI JT',
    ),
    ...ROUTE_ENDS,
    isDirected: false,
  },
};

export const DEFAULT_TREE_GRAPH = createWeightedDrawing(CENTERED_HEXAGON, {
  AB: 2,
  BC: 9,
  CD: 1,
  DE: 7,
  EF: 10,
  AF: 4,
  BG: 5,
  CG: 8,
  EG: 11,
  FG: 6,
  DG: 12,
});

export const TREE_EXAMPLES = {
  Towns: DEFAULT_TREE_GRAPH,
  Ladder: createWeightedDrawing([...TOP_ROW, ...BOTTOM_ROW], {
    AB: 6,
    BC: 2,
    AD: 1,
    BE: 3,
    CF: 4,
    DE: 7,
    EF: 5,
  }),
  Cycle: createWeightedDrawing(createRingVertices([...'ABCDEF']), {
    AB: 3,
    BC: 8,
    CD: 2,
    DE: 5,
    EF: 1,
    AF: 4,
  }),
  'K₅': createWeightedDrawing(PENTAGON, {
    AB: 4,
    BC: 7,
    CD: 3,
    DE: 9,
    AE: 6,
    AC: 2,
    AD: 5,
    BD: 8,
    BE: 1,
    CE: 10,
  }),
};
