import type { Visualizer } from '../model/visualizer';
import { graphEditor } from './graphEditor';
import { shortestPaths } from './shortestPaths';
import { spanningTrees } from './spanningTrees';

export const graphsVisualizers: Visualizer[] = [graphEditor, shortestPaths, spanningTrees];
