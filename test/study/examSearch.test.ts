import { catalog } from '@/services/catalog';
import { createExamIndex, EMPTY_EXAM_FILTER, filterExamQuestions } from '@/study/examSearch';
import { StudyHistory } from '@/study/records/StudyHistory';

import { createAttemptRecord, WRONG_GRADE } from '../support/studyFixtures';

const index = createExamIndex(catalog);

function listSortedIds(questions) {
  return questions.map((question) => question.id).sort();
}

function findIds(overrides, history = new StudyHistory()) {
  return listSortedIds(filterExamQuestions(index, history, { ...EMPTY_EXAM_FILTER, ...overrides }));
}

function listExamIds(predicate) {
  return listSortedIds(catalog.examQuestions.filter(predicate));
}

test.each([
  ['eigenvalue', 'eigenvalues'],
  ['Simplex', 'simplex-duality'],
])('"%s" finds every question of the topic %s', (query, topicId) => {
  const expectedIds = listExamIds((question) => question.topicIds.includes(topicId));
  expect(expectedIds).not.toEqual([]);
  expect(findIds({ query })).toEqual(expect.arrayContaining(expectedIds));
});

test.each([
  ['2024 cs', 'gate-2024-cs'],
  ['MA 2024', 'gate-2024-ma'],
  ['gate 2022 cs q50', 'gate-2022-cs-q50'],
])('"%s" finds exactly %s', (query, idPrefix) => {
  expect(findIds({ query })).toEqual(listExamIds((question) => question.id.startsWith(idPrefix)));
});

test.each([
  ['coins', 'coin'],
  ['linear programming', 'linear program'],
  ['eigen value', 'eigenvalues'],
  ['Eigen-vectors', 'eigenvector'],
  ['matrices', 'matrix'],
  ['vertices', 'vertex'],
  ['coloring', 'colouring'],
])('"%s" finds what "%s" finds', (query, equivalentQuery) => {
  const expectedIds = findIds({ query: equivalentQuery });
  expect(expectedIds).not.toEqual([]);
  expect(findIds({ query })).toEqual(expectedIds);
});

test.each(['linear programming', 'eigen values', 'matrices'])(
  'every prefix of "%s" has results',
  (query) => {
    const prefixes = [...query].map((_character, index) => query.slice(0, index + 1));
    expect(prefixes.filter((prefix) => findIds({ query: prefix }).length === 0)).toEqual([]);
  },
);

test('finds words of the stem in any order', () => {
  expect(findIds({ query: 'undirected weighted' })).toContain('gate-2025-cs1-q64');
});

test.each(['\\', 'mathbb', 'bmatrix', '.*'])(
  '"%s" matches neither TeX nor as a pattern',
  (query) => {
    expect(findIds({ query })).toEqual([]);
  },
);

test('"(" finds brackets in prose, but not in formulas', () => {
  const ids = findIds({ query: '(' });
  expect(ids).not.toEqual([]);
  expect(ids).not.toContain('gate-2025-cs1-q58');
});

test('combines years, topics and branches', () => {
  const filter = { years: [2025], topicIds: ['graph-algorithms'], branches: ['CS'] };
  const expectedIds = listExamIds(
    ({ id, topicIds }) => id.startsWith('gate-2025-cs') && topicIds.includes('graph-algorithms'),
  );
  expect(findIds(filter)).toEqual(expectedIds);
});

test('filters by the latest answer', () => {
  const history = new StudyHistory();
  history.addAttempt(createAttemptRecord({ questionId: 'gate-2025-cs1-q17', ...WRONG_GRADE }));
  expect(findIds({ statuses: ['wrong'] }, history)).toEqual(['gate-2025-cs1-q17']);
});
