import { catalog } from '@/services/catalog';

import { openQuestion } from './support/openVisualizer';

test.each([
  ['graph-theory-09', 'Pairs'],
  ['graph-theory-12', 'Colours, χ'],
  ['graph-theory-13', 'Spanning trees'],
  ['gate-2024-cs1-q34', 'Spanning trees'],
  ['gate-2024-cs2-q60', 'Chromatic number χ'],
  ['gate-2026-cs1-q57', 'Matchings, with the empty one'],
  ['graph-algorithms-02', 'Total weight'],
  ['graph-algorithms-07', 'd(T) so far'],
  ['graph-algorithms-09', 'Shortest paths to T'],
  ['graph-algorithms-11', 'Minimum spanning trees'],
  ['gate-2024-cs2-q59', 'Minimum spanning trees'],
  ['counting-05', 'Paths'],
  ['counting-11', 'Paths'],
  ['recurrences-01', 'a₄'],
  ['recurrences-08', 'a₅'],
  ['recurrences-12', 'a₈'],
])('the state linked from %s shows its key as "%s"', (questionId, label) => {
  const { values } = openQuestion(questionId);
  expect(values[label]).toBe(String(catalog.questionById.get(questionId).numericAnswer));
});
