import { createCellHandle, parseCellHandleId } from '@/visualizers/parts/gridHandles';
import { findCell, getCellCenter, layOutGrid } from '@/visualizers/parts/gridLayout';

const AREA = { left: 10, top: 20, width: 200, height: 100 };

test('a grid shares its width by column weight', () => {
  const grid = layOutGrid(AREA, { rowCount: 1, columnCount: 3, columnWeights: { 0: 0.5 } });
  expect(grid.columnEdges).toEqual([10, 50, 130, 210]);
});

test('a grid of square cells is centred in its area', () => {
  const grid = layOutGrid(AREA, { rowCount: 2, columnCount: 2, hasSquareCells: true });
  expect(grid).toMatchObject({ columnEdges: [60, 110, 160], rowEdges: [20, 70, 120] });
});

describe('a 2×4 grid', () => {
  const grid = layOutGrid(AREA, { rowCount: 2, columnCount: 4 });
  const cell = { row: 1, column: 2 };

  test('finds the cell under a point', () => {
    expect(findCell(grid, getCellCenter(grid, cell))).toEqual(cell);
  });

  test.each([5, 215])('finds no cell at x = %d', (x) => {
    expect(findCell(grid, { x, y: 50 })).toBeNull();
  });

  test('recovers a cell from its handle', () => {
    expect(parseCellHandleId(createCellHandle(grid, cell, 'Cell').id)).toEqual(cell);
  });
});
