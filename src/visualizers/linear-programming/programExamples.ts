import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { Example } from '../parts/exampleControl';

export const PRODUCT_MIX: LinearProgram = {
  sense: 'max',
  objective: [3, 5],
  constraints: [
    { coefficients: [1, 0], relation: '<=', limit: 4 },
    { coefficients: [0, 2], relation: '<=', limit: 12 },
    { coefficients: [3, 2], relation: '<=', limit: 18 },
  ],
  free: [],
};

export const WORKSHOP: LinearProgram = {
  sense: 'max',
  objective: [5, 4],
  constraints: [
    { coefficients: [2, 1], relation: '<=', limit: 10 },
    { coefficients: [1, 2], relation: '<=', limit: 8 },
  ],
  free: [],
};

export const TABLEAU_EXAMPLES: Example<LinearProgram>[] = [
  { label: 'Workshop', data: WORKSHOP },
  { label: 'Product mix', data: PRODUCT_MIX },
  {
    label: 'Mixed constraints',
    data: {
      sense: 'min',
      objective: [4, 1],
      constraints: [
        { coefficients: [3, 1], relation: '=', limit: 3 },
        { coefficients: [4, 3], relation: '>=', limit: 6 },
        { coefficients: [1, 2], relation: '<=', limit: 4 },
      ],
      free: [],
    },
  },
  {
    label: 'Diet',
    data: {
      sense: 'min',
      objective: [8, 7, 6],
      constraints: [
        { coefficients: [1, 2, 1], relation: '>=', limit: 4 },
        { coefficients: [2, 1, 1], relation: '>=', limit: 5 },
      ],
      free: [],
    },
  },
  {
    label: 'Beale',
    data: {
      sense: 'max',
      objective: [0.75, -20, 0.5, -6],
      constraints: [
        { coefficients: [0.25, -8, -1, 9], relation: '<=', limit: 0 },
        { coefficients: [0.5, -12, -0.5, 3], relation: '<=', limit: 0 },
        { coefficients: [0, 0, 1, 0], relation: '<=', limit: 1 },
      ],
      free: [],
    },
  },
];
