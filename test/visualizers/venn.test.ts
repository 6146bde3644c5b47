import { listRegions } from '@/math/logic/inclusionExclusion';
import {
  findRegion,
  getRegionAnchor,
  layOutDiagram,
  traceRegion,
} from '@/visualizers/logic-sets/venn/vennGeometry';

import { computeSignedArea } from '../support/computeSignedArea';
import { listIntegers, sumBy } from '../support/enumeration';
import { createSeededRandom } from '../support/seededRandom';
import { tapHandle } from './support/canvasInput';
import { selectOption, typeText } from './support/controlInput';
import {
  openQuestion,
  openShippedState,
  openVisualizer,
  PHONE_CANVAS,
} from './support/openVisualizer';

test.each([
  ['A∪B∪C', ({ A, B, C }) => A || B || C],
  ['(A∪B)−C', ({ A, B, C }) => (A || B) && !C],
  ['(AΔB)′∩C′', ({ A, B, C }) => A === B && !C],
])('|%s| agrees with counting the elements of random sets', (expr, isMember) => {
  const random = createSeededRandom(expr);
  const pickBoolean = () => random.pickItem([false, true]);
  for (let trial = 0; trial < 100; trial += 1) {
    const elements = listIntegers(1, 30).map(() => ({
      U: true,
      A: pickBoolean(),
      B: pickBoolean(),
      C: pickBoolean(),
    }));
    const countIntersection = (key) =>
      elements.filter((element) => [...key].every((name) => element[name])).length;
    const sizes = ['U', 'A', 'B', 'C', 'AB', 'AC', 'BC', 'ABC'].map((key) => [
      key,
      countIntersection(key),
    ]);
    const opened = openVisualizer('venn', { expr, values: Object.fromEntries(sizes) });
    expect(opened.values['|X|']).toBe(String(elements.filter(isMember).length));
  }
});

describe.each(['AB', 'ABC'])('the diagram of %s', (sets) => {
  const layout = layOutDiagram(PHONE_CANVAS, [...sets], 0, 1);
  const regions = listRegions([...sets]);
  const computeArea = (region) => sumBy(traceRegion(layout, region), computeSignedArea);

  test('labels each region at a point inside it', () => {
    expect(regions.map((region) => findRegion(layout, getRegionAnchor(layout, region)))).toEqual(
      regions,
    );
  });

  test('has regions whose areas sum to the canvas', () => {
    expect(sumBy(regions, computeArea) / (PHONE_CANVAS.width * PHONE_CANVAS.height)).toBeCloseTo(
      1,
      3,
    );
  });

  test('has regions in B whose areas sum to a disc', () => {
    const area = sumBy(
      regions.filter((region) => region.includes('B')),
      computeArea,
    );
    expect(area / (Math.PI * layout.radius ** 2)).toBeCloseTo(1, 2);
  });
});

test.each([
  [12, '–'],
  [13, '13'],
])('with 28 and 25 of 40, an overlap of %d reads %s', (overlap, expected) => {
  const state = { expr: 'A∩B', values: { U: 40, AB: overlap }, data: { sets: 'AB' } };
  expect(openVisualizer('venn', state).values['|X|']).toBe(expected);
});

test('names impossible sizes', () => {
  expect(openShippedState('venn', 'An impossible survey').readout.message.title).toBe(
    'Impossible sizes',
  );
});

test('tapping the differing regions makes the expressions equal', () => {
  const opened = tapHandle(tapHandle(openShippedState('venn', 'Brackets matter'), 'Y-AC'), 'Y-ABC');
  expect(opened.readout.message.title).toBe('Always equal');
});

test('a wrong De Morgan law differs in two regions', () => {
  expect(typeText(openShippedState('venn', 'De Morgan’s law'), 'Y', 'A′∪B′').values.Differ).toBe(
    '2',
  );
});

test('choosing two sets substitutes ∅ for C', () => {
  expect(selectOption(openVisualizer('venn'), 'Number of sets', 'AB').scene.state.expr).toBe(
    'A ∪ B',
  );
});

test.each([
  ['sets-relations-01', '|A∪B|', '33'],
  ['sets-relations-02', 'Differ', '0'],
  ['sets-relations-04', '|X|', '20'],
  ['sets-relations-15', 'In exactly 1', '9'],
  ['counting-12', '|X|', '234'],
])('question %s has "%s" = %s', (questionId, label, expected) => {
  expect(openQuestion(questionId).values[label]).toBe(expected);
});
