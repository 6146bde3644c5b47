import { randomUUID } from 'node:crypto';

import { RecordStore } from '@/services/records/RecordStore';
import { SessionService } from '@/services/SessionService';
import { createCatalog } from '@/study/content/createCatalog';
import { planPaper } from '@/study/sessions/paper';
import { planPractice } from '@/study/sessions/selection';

import { MemoryStorage } from './MemoryStorage';

export const START_TIME = new Date(2026, 0, 15, 12).getTime();
export const CORRECT_GRADE = { response: 'A', isCorrect: true };
export const WRONG_GRADE = { response: 'B', isCorrect: false };

export function createQuestion(id, overrides = {}) {
  const defaults = { topicIds: ['limits'], source: 'practice', difficulty: 'easy', type: 'single' };
  return { id, title: id, answerKeys: ['A'], ...defaults, ...overrides };
}

export function createAttemptRecord(overrides = {}) {
  const defaults = { questionId: 'q1', skipped: false, timeSpentSec: 30, answeredAt: START_TIME };
  return { id: randomUUID(), ...CORRECT_GRADE, ...defaults, ...overrides };
}

export const PRACTICE_QUESTIONS = ['q1', 'q2', 'q3', 'q4', 'q5'].map((id) => createQuestion(id));

const MATRIX_QUESTIONS = [
  createQuestion('matrix', { topicIds: ['matrices'], difficulty: 'hard' }),
  createQuestion('two-topics', { topicIds: ['matrices', 'limits'] }),
];

const PAPER = {
  id: 'paper',
  year: 2025,
  branch: 'CS',
  set: null,
  questions: [
    createQuestion('single', { source: 'exam', marks: 1 }),
    createQuestion('multi', { source: 'exam', marks: 2, type: 'multi', answerKeys: ['A', 'C'] }),
    createQuestion('numeric', { source: 'exam', marks: 2, type: 'numeric', numericAnswer: 5 }),
  ],
};

export function createTestCatalog(practiceQuestions = PRACTICE_QUESTIONS) {
  return createCatalog({
    subjects: [
      { id: 'calculus', title: 'Calculus' },
      { id: 'algebra', title: 'Algebra' },
    ],
    topics: [
      { id: 'limits', title: 'Limits', subjectId: 'calculus', questions: practiceQuestions },
      { id: 'matrices', title: 'Matrices', subjectId: 'algebra', questions: MATRIX_QUESTIONS },
    ],
    visualizers: [],
    papers: [PAPER],
  });
}

export const TEST_CATALOG = createTestCatalog();

/** The real store and session service, over an in-memory store and a clock that tests set. */
export class StudyApp {
  static async launch(storage = new MemoryStorage(), now = START_TIME, catalog = TEST_CATALOG) {
    const app = new StudyApp(storage, now, catalog);
    await app.service.loadAndReconcile();
    await app.store.saveRecords();
    return app;
  }

  constructor(storage, now, catalog) {
    Object.assign(this, { storage, now, catalog });
    this.store = new RecordStore(storage);
    this.service = new SessionService(this.store, {
      catalog,
      getNow: () => this.now,
      createId: randomUUID,
    });
  }

  get records() {
    return this.store.getRecords();
  }

  get attempts() {
    return this.records.history.attempts;
  }

  get session() {
    return this.records.history.sessions.at(-1);
  }

  advanceClock(seconds) {
    this.now += seconds * 1000;
  }

  startPractice(mode = 'untimed') {
    this.service.startSession(planPractice(PRACTICE_QUESTIONS, mode));
  }

  startPaper(mode = 'untimed') {
    this.service.startSession(planPaper(PAPER, mode));
  }

  submitAnswer(grade = CORRECT_GRADE) {
    this.service.submitAnswer(this.session, grade);
  }

  answerQuestions(count) {
    for (let index = 0; index < count; index++) {
      this.submitAnswer();
      this.service.advancePractice(this.session);
    }
  }

  draftAnswers(inputs) {
    inputs.forEach((input, index) => {
      this.service.goToQuestion(this.session, index);
      this.service.saveDraft(this.session, input);
    });
  }

  async restart(catalog = this.catalog) {
    await this.store.saveRecords();
    return StudyApp.launch(this.storage, this.now, catalog);
  }
}

/** Accepts `remainingWriteCount` more writes and then rejects, as if the app had been killed. */
export class InterruptibleStorage extends MemoryStorage {
  remainingWriteCount = Infinity;

  assertWritable(key) {
    super.assertWritable(key);
    if (this.remainingWriteCount === 0) {
      throw new Error(`remainingWriteCount is 0 at key ${key}`);
    }
    this.remainingWriteCount -= 1;
  }
}

/** Runs `action`, kills the app after `writeCount` writes, and returns the relaunched app. */
export async function crashDuringAction(app, writeCount, action) {
  await app.store.saveRecords();
  app.storage.remainingWriteCount = writeCount;
  action();
  await app.store.saveRecords();
  app.storage.remainingWriteCount = Infinity;
  return StudyApp.launch(app.storage, app.now);
}
