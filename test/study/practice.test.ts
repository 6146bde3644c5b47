import { describeItem } from '@/study/describeItems';
import { hasQuestionToShow } from '@/study/sessions/practice';
import { computeSessionResults, listWrongQuestions } from '@/study/sessions/results';
import { getRemainingSeconds } from '@/study/sessions/session';

import {
  CORRECT_GRADE,
  crashDuringAction,
  createTestCatalog,
  InterruptibleStorage,
  PRACTICE_QUESTIONS,
  START_TIME,
  StudyApp,
  WRONG_GRADE,
} from '../support/studyFixtures';

const DAY_SECONDS = 24 * 60 * 60;

let app;

beforeEach(async () => {
  app = await StudyApp.launch(new InterruptibleStorage());
});

describe('an untimed session', () => {
  beforeEach(() => app.startPractice());

  test('resumes at its current question', async () => {
    app.answerQuestions(3);
    app = await app.restart();
    expect(app.session).toMatchObject({ status: 'active', currentIndex: 3 });
  });

  test('completes on the last Submit, and still shows that result', () => {
    app.answerQuestions(4);
    app.submitAnswer();
    expect(app.session.status).toBe('completed');
    expect(hasQuestionToShow(app.records.history, app.session)).toBe(true);
  });

  test('completes on the last Skip, with no question left to show', () => {
    app.answerQuestions(4);
    app.service.advancePractice(app.session);
    expect(app.session.status).toBe('completed');
    expect(hasQuestionToShow(app.records.history, app.session)).toBe(false);
  });

  test('records one answer for a double tap on Submit', () => {
    app.submitAnswer(WRONG_GRADE);
    app.submitAnswer(CORRECT_GRADE);
    expect(app.attempts).toMatchObject([WRONG_GRADE]);
  });

  test('skips one question for a double tap on Skip', () => {
    const position = app.session;
    app.service.advancePractice(position);
    app.service.advancePractice(position);
    expect(app.attempts).toMatchObject([{ questionId: 'q1', skipped: true }]);
  });

  test('is abandoned when another starts', () => {
    app.startPractice();
    expect(app.records.history.sessions).toMatchObject([
      { status: 'abandoned' },
      { status: 'active' },
    ]);
  });

  test.each([
    [DAY_SECONDS - 1, 'active'],
    [DAY_SECONDS, 'abandoned'],
  ])('untouched for %d s is %s at launch', async (idleSeconds, expectedStatus) => {
    app.advanceClock(500);
    app.answerQuestions(1);
    app.advanceClock(idleSeconds);
    app = await app.restart();
    expect(app.session.status).toBe(expectedStatus);
  });

  test('moves on after a crash between the two writes of a skip', async () => {
    app = await crashDuringAction(app, 1, () => app.service.advancePractice(app.session));
    expect(app.session.currentIndex).toBe(1);
    expect(app.attempts).toHaveLength(1);
  });

  test('completes after a crash between the two writes of the last answer', async () => {
    app.answerQuestions(4);
    app = await crashDuringAction(app, 1, () => app.submitAnswer());
    expect(app.session.status).toBe('completed');
    expect(app.attempts).toHaveLength(5);
  });

  test('does not count time away as time spent', () => {
    app.advanceClock(3600);
    app.service.resumeSession(app.session.id);
    app.advanceClock(20);
    app.submitAnswer();
    expect(app.attempts[0].timeSpentSec).toBe(20);
  });

  test('stays readable after the clock is set back', async () => {
    app.advanceClock(-3600);
    app.submitAnswer();
    app = await app.restart();
    expect(app.attempts).toMatchObject([{ timeSpentSec: 0 }]);
  });

  test('moves to the next question when an update removes the current one', async () => {
    app.answerQuestions(1);
    app = await app.restart(createTestCatalog(PRACTICE_QUESTIONS.slice(2)));
    expect(app.session).toMatchObject({ questionIds: ['q3', 'q4', 'q5'], currentIndex: 0 });
  });

  test('completes, and keeps its attempts, when an update removes every question', async () => {
    app.answerQuestions(1);
    app = await app.restart(createTestCatalog([]));
    expect(app.session.status).toBe('completed');
    expect(app.attempts).toHaveLength(1);
  });

  test('offers wrong answers for a retry, but not skips', () => {
    app.service.advancePractice(app.session);
    app.submitAnswer(WRONG_GRADE);
    const results = computeSessionResults(app.catalog, app.records.history, app.session);
    expect(listWrongQuestions(results)).toMatchObject([{ id: 'q2' }]);
  });
});

describe('a 900 s session', () => {
  beforeEach(() => app.startPractice('timed'));

  test('has 860 s left after 40 s away', async () => {
    app.advanceClock(40);
    app = await app.restart();
    expect(getRemainingSeconds(app.session.deadlineAt, app.now)).toBe(860);
  });

  test('records one skip and completes once after 1,000 s away', async () => {
    app.advanceClock(1000);
    app = await app.restart();
    app = await app.restart();
    expect(app.attempts).toMatchObject([{ questionId: 'q1', skipped: true }]);
    expect(app.session).toMatchObject({ status: 'completed', endedAt: START_TIME + 900_000 });
  });

  test('records no skip if the current question is answered', async () => {
    app.submitAnswer();
    app.advanceClock(1000);
    app = await app.restart();
    expect(app.attempts).toMatchObject([{ skipped: false }]);
  });

  test('refuses an answer at the deadline', () => {
    app.advanceClock(900);
    app.submitAnswer();
    expect(app.attempts).toMatchObject([{ skipped: true }]);
  });

  test('is completed, not abandoned, after two days', async () => {
    app.advanceClock(2 * DAY_SECONDS);
    app = await app.restart();
    expect(app.session.status).toBe('completed');
  });
});

test('a session is still active after the 23-hour day of a daylight-saving change', async () => {
  app.now = new Date(2026, 2, 7, 12).getTime();
  app.startPractice();
  app.now = new Date(2026, 2, 8, 12).getTime();
  app = await app.restart();
  expect(app.session.status).toBe('active');
});

test('a question outside a session records one answer for a double tap', () => {
  const visit = { questionId: 'q1', openedAt: app.now };
  app.service.submitStandaloneAnswer(visit, CORRECT_GRADE);
  app.service.submitStandaloneAnswer(visit, CORRECT_GRADE);
  expect(app.attempts).toHaveLength(1);
});

test.each(['topic', 'visualizer', 'question', 'session'])(
  'a removed %s gets no Continue card',
  (kind) => {
    expect(describeItem(app.catalog, app.records.history, { kind, id: 'removed' })).toBeUndefined();
  },
);
