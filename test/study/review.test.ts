import { createEmptyRecords } from '@/study/records/records';
import { listReviewItems, removeReviewItem, restoreReviewItem, toggleFlag } from '@/study/review';

import {
  CORRECT_GRADE,
  createAttemptRecord,
  START_TIME,
  TEST_CATALOG,
  WRONG_GRADE,
} from '../support/studyFixtures';

let records;

function addAttempt(overrides) {
  records.history.addAttempt(createAttemptRecord(overrides));
}

function listQuestionIds() {
  return listReviewItems(TEST_CATALOG, records).map((item) => item.question.id);
}

function removeFirstItem() {
  const [item] = listReviewItems(TEST_CATALOG, records);
  Object.assign(records, removeReviewItem(records, item));
  return item;
}

beforeEach(() => {
  records = createEmptyRecords();
  addAttempt(WRONG_GRADE);
});

test('lists wrong and flagged questions, newest first', () => {
  records.flags = toggleFlag([], 'q2', START_TIME + 1);
  expect(listQuestionIds()).toEqual(['q2', 'q1']);
});

test('drops a question once it is answered correctly', () => {
  addAttempt(CORRECT_GRADE);
  expect(listQuestionIds()).toEqual([]);
});

test('is not changed by skips', () => {
  addAttempt({ questionId: 'q1', isCorrect: false, skipped: true });
  addAttempt({ questionId: 'q2', isCorrect: false, skipped: true });
  expect(listQuestionIds()).toEqual(['q1']);
});

test('removes a question that is both wrong and flagged', () => {
  records.flags = toggleFlag([], 'q1', START_TIME);
  removeFirstItem();
  expect(listQuestionIds()).toEqual([]);
});

test('lists a removed question again after another wrong answer', () => {
  removeFirstItem();
  addAttempt(WRONG_GRADE);
  expect(listQuestionIds()).toEqual(['q1']);
});

test('restores both the flag and the wrong answer on undo', () => {
  records.flags = toggleFlag([], 'q1', START_TIME);
  const item = removeFirstItem();
  Object.assign(records, restoreReviewItem(records, item));
  expect(listReviewItems(TEST_CATALOG, records)).toEqual([item]);
});
