import { differenceInHours } from 'date-fns/differenceInHours';

import type { Session } from '../records/recordSchemas';
import { handInPaper } from './paper';
import { finishPractice, repairPractice } from './practice';
import {
  completeSession,
  isPastDeadline,
  type SessionContext,
  type SessionUpdate,
} from './session';

const IDLE_TIMEOUT_HOURS = 24;

/** Abandons a practice session, but hands in a paper, so that its drafts are not lost. */
export function closeSession(context: SessionContext, session: Session): SessionUpdate {
  if (session.paperId !== undefined) {
    return handInPaper({ ...context, now: session.touchedAt }, session);
  }
  return { session: { ...session, status: 'abandoned', endedAt: session.touchedAt }, attempts: [] };
}

/** Ends a timed session as of its deadline, however much later the app notices. */
export function expireSession(context: SessionContext, session: Session): SessionUpdate {
  const finishSession = session.paperId === undefined ? finishPractice : handInPaper;
  return finishSession({ ...context, now: session.deadlineAt ?? context.now }, session);
}

function dropRemovedQuestions({ catalog }: SessionContext, session: Session): Session {
  const isInCatalog = (questionId: string): boolean => catalog.questionById.has(questionId);
  const questionIds = session.questionIds.filter(isInCatalog);
  if (questionIds.length === session.questionIds.length) {
    return session;
  }
  if (questionIds.length === 0) {
    return completeSession(session, session.touchedAt);
  }
  const earlierIds = session.questionIds.slice(0, session.currentIndex).filter(isInCatalog);
  const currentIndex = Math.min(earlierIds.length, questionIds.length - 1);
  return { ...session, questionIds, currentIndex };
}

function repairSession(context: SessionContext, session: Session): SessionUpdate {
  if (session.paperId === undefined) {
    return repairPractice(context, session);
  }
  // An active paper has attempts only if its hand-in was interrupted.
  const firstAttempt = context.history.listSessionAttempts(session.id).at(0);
  return firstAttempt
    ? handInPaper({ ...context, now: firstAttempt.answeredAt }, session)
    : { session, attempts: [] };
}

/**
 * Brings an active session up to date with the content, its attempts and the clock. The update
 * holds the same `session` object if nothing changed.
 */
export function reconcileSession(context: SessionContext, session: Session): SessionUpdate {
  const repaired = repairSession(context, dropRemovedQuestions(context, session));
  if (repaired.session.status !== 'active') {
    return repaired;
  }
  if (isPastDeadline(repaired.session, context.now)) {
    return expireSession(context, repaired.session);
  }
  const isIdle = differenceInHours(context.now, repaired.session.touchedAt) >= IDLE_TIMEOUT_HOURS;
  const isReplaced = session.id !== context.history.getActiveSession()?.id;
  return isIdle || isReplaced ? closeSession(context, repaired.session) : repaired;
}
