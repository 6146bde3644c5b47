import { createSpaceCamera } from '@/visualizers/parts/spaceCamera';
import { BACK_SIDE, listMeshStrips, projectMesh } from '@/visualizers/parts/spaceMesh';
import { traceMeshLines } from '@/visualizers/parts/spaceMeshLines';

import { sumBy } from '../support/enumeration';
import { PHONE_CANVAS } from './support/openVisualizer';

const CAMERA = createSpaceCamera(
  { min: [0, 0, 0], max: [3, 2, 1] },
  { yaw: 0.5, pitch: 0.5 },
  PHONE_CANVAS,
);
const FLAT_HEIGHTS = new Array(12).fill(0);

/** Projects two rows of three cells. The viewer sees their back. */
function projectHeights(heights) {
  const coordinates = heights.flatMap((z, index) => [index % 4, Math.floor(index / 4), z]);
  return projectMesh(CAMERA, { coordinates, verticesPerRow: 4 });
}

function countEdges(heights) {
  return sumBy(traceMeshLines(projectHeights(heights), BACK_SIDE), (line) => line.length / 2 - 1);
}

test('each edge is traced once', () => {
  expect(countEdges(FLAT_HEIGHTS)).toBe(3 * 3 + 4 * 2);
});

test('the edges at an undefined vertex are omitted', () => {
  expect(countEdges([NaN, ...FLAT_HEIGHTS.slice(1)])).toBe(countEdges(FLAT_HEIGHTS) - 2);
});

test('a strip ends where the key changes and where the row ends', () => {
  const strips = listMeshStrips(projectHeights(FLAT_HEIGHTS), BACK_SIDE, [1, 1, 2, 2, 2, 2, 2, 2]);
  expect(strips.map(({ key }) => key)).toEqual([1, 2, 2]);
});
