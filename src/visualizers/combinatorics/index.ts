import type { Visualizer } from '../model/visualizer';
import { latticePaths } from './latticePaths';
import { linearRecurrence } from './linearRecurrence';
import { recursionTree } from './recursionTree';
import { selections } from './selections';

export const combinatoricsVisualizers: Visualizer[] = [
  selections,
  latticePaths,
  linearRecurrence,
  recursionTree,
];
