import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

import { listQuestionsByIds } from '../content/catalogQueries';
import type { Catalog } from '../content/createCatalog';
import type { Question } from '../content/questionSchema';
import type { Grade } from '../grading';
import type { Attempt, Session, SessionMode } from '../records/recordSchemas';
import type { StudyHistory } from '../records/StudyHistory';

/** What the session rules read. They change nothing, and return a SessionUpdate. */
export interface SessionContext {
  catalog: Catalog;
  history: StudyHistory;
  now: number;
  createId: () => string;
}

export interface SessionUpdate {
  session: Session;
  /** The attempts to append to the history. */
  attempts: Attempt[];
}

export interface SessionPlan {
  questionIds: string[];
  mode: SessionMode;
  /** Applies only in timed mode. */
  timeLimitSec: number;
  paperId?: string;
}

interface AttemptDetails {
  questionId: string;
  sessionId?: string;
  /** Null for a skip. */
  grade: Grade | null;
  timeSpentMs: number;
}

export function createSession({ now, createId }: SessionContext, plan: SessionPlan): Session {
  const { timeLimitSec, ...planFields } = plan;
  return {
    id: createId(),
    ...planFields,
    status: 'active',
    currentIndex: 0,
    startedAt: now,
    touchedAt: now,
    deadlineAt: plan.mode === 'timed' ? addSeconds(now, timeLimitSec).getTime() : undefined,
  };
}

export function createAttempt(
  { now, createId }: SessionContext,
  { questionId, sessionId, grade, timeSpentMs }: AttemptDetails,
): Attempt {
  return {
    id: createId(),
    questionId,
    sessionId,
    response: grade?.response ?? '',
    isCorrect: grade?.isCorrect ?? false,
    skipped: grade === null,
    // The device clock can be set back while a question is open.
    timeSpentSec: Math.max(0, millisecondsToSeconds(timeSpentMs)),
    answeredAt: now,
  };
}

export function getCurrentQuestionId(session: Session): string {
  return session.questionIds[session.currentIndex];
}

export function isOnLastQuestion(session: Session): boolean {
  return session.currentIndex === session.questionIds.length - 1;
}

export function listSessionQuestions(catalog: Catalog, session: Session): Question[] {
  return listQuestionsByIds(catalog, session.questionIds);
}

export function getRemainingSeconds(deadlineAt: number, now: number): number {
  return Math.max(0, differenceInSeconds(deadlineAt, now, { roundingMethod: 'ceil' }));
}

export function isPastDeadline(session: Session, now: number): boolean {
  return session.deadlineAt !== undefined && now >= session.deadlineAt;
}

export function hasTimedOut(session: Session): boolean {
  return session.endedAt !== undefined && isPastDeadline(session, session.endedAt);
}

export function completeSession(session: Session, now: number): Session {
  return { ...session, status: 'completed', touchedAt: now, endedAt: now };
}

export function touchSession({ now }: SessionContext, session: Session): SessionUpdate {
  return { session: { ...session, touchedAt: now }, attempts: [] };
}
