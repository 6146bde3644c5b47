import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { catalog } from '@/services/catalog';
import { getEntryKey, listEntries, serializeEntry } from '@/services/records/storedFormat';
import type { Question } from '@/study/content/questionSchema';
import { getKeyInput } from '@/study/grading';
import { createEmptyRecords } from '@/study/records/records';
import type { Attempt, Session } from '@/study/records/recordSchemas';

const SESSION_LENGTH = 10;
const HISTORY_SPAN_MS = 32 * millisecondsInDay;
/** Coprime with the topic count, so that sessions visit every topic. */
const TOPIC_STRIDE = 7;
const CORRECT_COUNT_CYCLE = [8, 7, 9, 6, 7, 4, 8, 7, 6, 5, 7];

function createSampleId(group: number, index: number): string {
  return `0000000${group}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function getWrongResponse(question: Question): string {
  if (question.type === 'numeric') {
    return String(Math.ceil(question.numericAnswer) + 10);
  }
  return question.choices.find((choice) => choice.wrongNote)?.key ?? 'A';
}

function createSampleAttempt(attemptIndex: number, answeredAt: number): Attempt {
  const sessionIndex = Math.floor(attemptIndex / SESSION_LENGTH);
  const questionIndex = attemptIndex % SESSION_LENGTH;
  const topic = catalog.topics[(sessionIndex * TOPIC_STRIDE) % catalog.topics.length];
  const question = topic.questions[questionIndex];
  const isCorrect = questionIndex < CORRECT_COUNT_CYCLE[sessionIndex % CORRECT_COUNT_CYCLE.length];
  return {
    id: createSampleId(1, attemptIndex),
    questionId: question.id,
    sessionId: createSampleId(2, sessionIndex),
    response: isCorrect ? getKeyInput(question) : getWrongResponse(question),
    isCorrect,
    skipped: false,
    timeSpentSec: 60,
    answeredAt,
  };
}

function createSampleSession(sessionIndex: number, attempts: Attempt[]): Session {
  const endedAt = attempts[attempts.length - 1].answeredAt;
  return {
    id: createSampleId(2, sessionIndex),
    mode: 'untimed',
    questionIds: attempts.map((attempt) => attempt.questionId),
    status: 'completed',
    currentIndex: attempts.length - 1,
    startedAt: attempts[0].answeredAt - millisecondsInMinute,
    touchedAt: endedAt,
    endedAt,
  };
}

/** Returns stored values, by key, for a deterministic history over the 32 days before `now`. */
export function createSampleValues(attemptCount: number, now: number): Record<string, string> {
  const records = createEmptyRecords();
  const sessionCount = Math.ceil(attemptCount / SESSION_LENGTH);
  for (let sessionIndex = 0; sessionIndex < sessionCount; sessionIndex++) {
    const endedAt = now - Math.round(HISTORY_SPAN_MS * (1 - (sessionIndex + 1) / sessionCount));
    const firstIndex = sessionIndex * SESSION_LENGTH;
    const length = Math.min(SESSION_LENGTH, attemptCount - firstIndex);
    const attempts = Array.from({ length }, (_, offset) =>
      createSampleAttempt(firstIndex + offset, endedAt - (length - offset) * millisecondsInMinute),
    );
    attempts.forEach((attempt) => records.history.addAttempt(attempt));
    records.history.putSession(createSampleSession(sessionIndex, attempts));
  }
  return Object.fromEntries(
    listEntries(records).map((entry) => [getEntryKey(entry), serializeEntry(records, entry)]),
  );
}
