import { getDraft } from '@/study/sessions/paper';
import { computeSessionScore, formatScore, indexLastSittings } from '@/study/sessions/results';

import {
  crashDuringAction,
  InterruptibleStorage,
  START_TIME,
  StudyApp,
} from '../support/studyFixtures';

let app;

function getScoreText() {
  const { history } = app.records;
  const sitting = indexLastSittings(history).get('paper');
  return formatScore(computeSessionScore(app.catalog, history, sitting));
}

beforeEach(async () => {
  app = await StudyApp.launch(new InterruptibleStorage());
});

describe('an untimed paper', () => {
  beforeEach(() => app.startPaper());

  test.each([
    ['full marks', ['A', 'A,C', '10/2'], '5 / 5'],
    ['a third off for a wrong single choice', ['B', '', ''], '−0.33 / 5'],
    ['no penalty for other wrong answers', ['', 'B', '7'], '0 / 5'],
    ['no part marks', ['A', 'A', ''], '1 / 5'],
  ])('gives %s', (_description, inputs, expectedScore) => {
    app.draftAnswers(inputs);
    app.service.handInPaper(app.session);
    expect(getScoreText()).toBe(expectedScore);
  });

  test('keeps a changed draft through a restart, without grading it', async () => {
    app.draftAnswers(['B']);
    app.draftAnswers(['C']);
    app = await app.restart();
    expect(getDraft(app.session, 'single').input).toBe('C');
    expect(app.attempts).toEqual([]);
  });

  test('hands in an unreadable number as a skip', () => {
    app.draftAnswers(['', '', '3/']);
    app.service.handInPaper(app.session);
    expect(app.attempts[2]).toMatchObject({ questionId: 'numeric', skipped: true });
  });

  test('records nothing twice when handed in twice', () => {
    app.service.handInPaper(app.session);
    app.service.handInPaper(app.session);
    expect(app.attempts).toHaveLength(3);
  });

  test('finishes a hand-in that a crash interrupted', async () => {
    app.draftAnswers(['A']);
    app = await crashDuringAction(app, 1, () => app.service.handInPaper(app.session));
    expect(app.attempts).toHaveLength(3);
    expect(getScoreText()).toBe('1 / 5');
  });

  test('is handed in when another session replaces it', () => {
    app.draftAnswers(['A']);
    app.startPractice();
    expect(getScoreText()).toBe('1 / 5');
  });

  test('is handed in after 24 idle hours', async () => {
    app.draftAnswers(['A']);
    app.advanceClock(24 * 60 * 60);
    app = await app.restart();
    expect(getScoreText()).toBe('1 / 5');
  });
});

describe('a timed paper', () => {
  beforeEach(() => app.startPaper('timed'));

  test('allows 9 minutes for 5 marks', () => {
    expect(app.session.deadlineAt).toBe(START_TIME + 9 * 60_000);
  });

  test('is handed in as it stood at the deadline', () => {
    app.draftAnswers(['A']);
    app.advanceClock(9 * 60);
    app.draftAnswers(['B']);
    expect(getScoreText()).toBe('1 / 5');
  });
});
