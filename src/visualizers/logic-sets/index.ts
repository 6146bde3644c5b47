import type { Visualizer } from '../model/visualizer';
import { cayley } from './cayley/cayley';
import { hasse } from './hasse/hasse';
import { quantifiers } from './quantifiers/quantifiers';
import { relation } from './relation/relation';
import { truthTable } from './truth-table/truthTable';
import { venn } from './venn/venn';

export const logicSetsVisualizers: Visualizer[] = [
  truthTable,
  quantifiers,
  venn,
  relation,
  hasse,
  cayley,
];
