import { subDays } from 'date-fns/subDays';

import { createAccuracyLine } from '@/components/progress/accuracyLine';
import { computeProgress } from '@/study/progress';

import { createAttemptRecord, START_TIME, TEST_CATALOG } from '../support/studyFixtures';

function createAttempts(correctCount, attemptCount, overrides = {}) {
  return Array.from({ length: attemptCount }, (_, index) =>
    createAttemptRecord({ isCorrect: index < correctCount, ...overrides }),
  );
}

function getProgress(attempts, now = START_TIME) {
  return computeProgress(TEST_CATALOG, attempts, now);
}

function listWeakTopicIds(attempts) {
  return getProgress(attempts).weakTopics.map(({ topic }) => topic.id);
}

describe('weak topics', () => {
  test.each([
    [0, 4, []],
    [2, 5, ['limits']],
    [3, 5, []],
    [59, 100, ['limits']],
  ])('with %d of %d correct are %j', (correctCount, attemptCount, expected) => {
    expect(listWeakTopicIds(createAttempts(correctCount, attemptCount))).toEqual(expected);
  });

  test('count attempts exactly 60 days old, and none older', () => {
    const answeredAt = subDays(START_TIME, 60).getTime();
    expect(listWeakTopicIds(createAttempts(0, 5, { answeredAt }))).toEqual(['limits']);
    expect(listWeakTopicIds(createAttempts(0, 5, { answeredAt: answeredAt - 1 }))).toEqual([]);
  });

  test('are ranked by lowest accuracy', () => {
    const attempts = [...createAttempts(2, 5), ...createAttempts(1, 5, { questionId: 'matrix' })];
    expect(listWeakTopicIds(attempts)).toEqual(['matrices', 'limits']);
  });
});

test.each([
  ['skips', { skipped: true }],
  ['attempts on removed questions', { questionId: 'removed' }],
])('%s count nowhere', (_description, overrides) => {
  expect(getProgress(createAttempts(0, 5, overrides))).toEqual(getProgress([]));
});

test('a question counts toward each of its topics, and once overall', () => {
  const progress = getProgress(createAttempts(1, 1, { questionId: 'two-topics' }));
  const tally = { attemptCount: 1, correctCount: 1 };
  expect(Object.fromEntries(progress.tallyByTopicId)).toEqual({ limits: tally, matrices: tally });
  expect(progress.overall).toEqual(tally);
});

describe('the 30-day chart', () => {
  test('splits days at local midnight across a daylight-saving change', () => {
    const dates = [
      new Date(2026, 2, 7, 23, 30),
      new Date(2026, 2, 8, 23, 30),
      new Date(2026, 2, 9, 0, 15),
    ];
    const attempts = dates.map((date) => createAttemptRecord({ answeredAt: date.getTime() }));
    const { days } = getProgress(attempts, new Date(2026, 2, 9, 0, 30).getTime());
    expect(days.map((day) => day.attemptCount)).toEqual([...Array(27).fill(0), 1, 1, 1]);
  });

  test('draws a day without attempts as a gap, not as 0%', () => {
    const days = [
      { attemptCount: 2, correctCount: 2 },
      { attemptCount: 0, correctCount: 0 },
      { attemptCount: 2, correctCount: 1 },
      { attemptCount: 2, correctCount: 0 },
    ];
    const area = { left: 0, right: 30, top: 0, bottom: 100 };
    expect(createAccuracyLine(days, area).path).toBe('M0 0M20 50L30 100');
  });
});
