import fc from 'fast-check';

import { CHUNK_SIZES } from '@/services/records/storedFormat';

import { InterruptibleStorage, StudyApp, WRONG_GRADE } from '../support/studyFixtures';

const RUN_OPTIONS = { seed: 20260115, numRuns: 1000 };

// Tiny chunks make most sequences write across a chunk boundary.
jest.replaceProperty(CHUNK_SIZES, 'attempts', 2);
jest.replaceProperty(CHUNK_SIZES, 'sessions', 2);

const isPaper = (app) => app.session.paperId !== undefined;

const ACTIONS = {
  startPractice: (app) => app.startPractice('timed'),
  startPaper: (app) => app.startPaper('untimed'),
  answer: (app) => (isPaper(app) ? app.draftAnswers(['B', 'A,C']) : app.submitAnswer(WRONG_GRADE)),
  advance: (app) =>
    isPaper(app) ? app.service.handInPaper(app.session) : app.service.advancePractice(app.session),
  waitMinutes: (app) => app.advanceClock(500),
  waitDay: (app) => app.advanceClock(24 * 60 * 60),
};

const writeCountArbitrary = fc.constantFrom(Infinity, 0, 1, 2, 3);

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'answer', 'advance', 'advance'),
  /** Writes after this many fail. With `restarts`, that is a crash between two writes. */
  writeCount: writeCountArbitrary,
  restarts: fc.constantFrom(false, false, true),
  launchWriteCount: writeCountArbitrary,
});

/** Remembers every attempt that was ever written, independently of the store under test. */
class AuditedStorage extends InterruptibleStorage {
  savedAttemptById = new Map();

  async set(key, value) {
    await super.set(key, value);
    if (key.includes('attempts')) {
      for (const attempt of JSON.parse(value).data) {
        this.savedAttemptById.set(attempt.id, attempt);
      }
    }
  }
}

async function runStep(app, { actionName, writeCount, restarts, launchWriteCount }) {
  app.storage.remainingWriteCount = writeCount;
  ACTIONS[actionName](app);
  await app.store.saveRecords();
  if (!restarts) {
    return app;
  }
  app.storage.remainingWriteCount = launchWriteCount;
  return StudyApp.launch(app.storage, app.now);
}

function assertInvariants(app) {
  const { attempts } = app;
  const savedAttempts = [...app.storage.savedAttemptById.values()];
  const answerKeys = attempts.map(({ sessionId, questionId }) => `${sessionId} ${questionId}`);
  const activeSessions = app.records.history.sessions.filter(({ status }) => status === 'active');
  const allowedStatuses =
    attempts.length > savedAttempts.length ? ['writeFailed'] : ['ready', 'writeFailed'];

  expect(attempts.slice(0, savedAttempts.length)).toEqual(savedAttempts);
  expect(new Set(answerKeys).size).toBe(answerKeys.length);
  expect(activeSessions.length).toBeLessThanOrEqual(1);
  expect(allowedStatuses).toContain(app.store.getStatus());
}

async function checkSequence(steps) {
  let app = await StudyApp.launch(new AuditedStorage());
  app.startPractice();
  await app.store.saveRecords();
  for (const step of steps) {
    app = await runStep(app, step);
    assertInvariants(app);
  }
}

test('no sequence of failed writes and restarts loses a saved answer or counts one twice', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 20 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSequence), RUN_OPTIONS);
});
