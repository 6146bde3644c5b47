import { StudyHistory } from '@/study/records/StudyHistory';
import { listMatchingQuestions, pickQuestions } from '@/study/sessions/selection';

import {
  createAttemptRecord,
  PRACTICE_QUESTIONS,
  TEST_CATALOG,
  WRONG_GRADE,
} from '../support/studyFixtures';

function listMatchingIds(overrides) {
  const filter = { topicIds: [], difficulty: 'any', includesExamQuestions: false, ...overrides };
  return listMatchingQuestions(TEST_CATALOG, filter).map((question) => question.id);
}

test('filters by topic and difficulty together', () => {
  expect(listMatchingIds({ topicIds: ['matrices'], difficulty: 'easy' })).toEqual(['two-topics']);
});

test('leaves exam questions out unless they are included', () => {
  expect(listMatchingIds({})).not.toContain('single');
  expect(listMatchingIds({ includesExamQuestions: true })).toContain('single');
});

test('picks unseen questions first, then those last answered wrongly', () => {
  const history = new StudyHistory();
  history.addAttempt(createAttemptRecord({ questionId: 'q1' }));
  history.addAttempt(createAttemptRecord({ questionId: 'q2', ...WRONG_GRADE }));
  const picked = pickQuestions(history, PRACTICE_QUESTIONS.slice(0, 3), 2);
  expect(picked).toMatchObject([{ id: 'q3' }, { id: 'q2' }]);
});

test('repeats no question when fewer match than were asked for', () => {
  const picked = pickQuestions(new StudyHistory(), PRACTICE_QUESTIONS, 10);
  expect(picked.map((question) => question.id).sort()).toEqual(['q1', 'q2', 'q3', 'q4', 'q5']);
});
