import type { Grade } from '../grading';
import type { Attempt, Session } from '../records/recordSchemas';
import type { StudyHistory } from '../records/StudyHistory';
import {
  completeSession,
  createAttempt,
  getCurrentQuestionId,
  isOnLastQuestion,
  type SessionContext,
  type SessionUpdate,
} from './session';

export function getCurrentAttempt(history: StudyHistory, session: Session): Attempt | undefined {
  return history.getSessionAttempt(session.id, getCurrentQuestionId(session));
}

/** Returns no attempt if the current question already has one. */
function createMissingAttempt(
  context: SessionContext,
  session: Session,
  grade: Grade | null,
): Attempt[] {
  if (getCurrentAttempt(context.history, session)) {
    return [];
  }
  const questionId = getCurrentQuestionId(session);
  const timeSpentMs = context.now - session.touchedAt;
  return [createAttempt(context, { questionId, sessionId: session.id, grade, timeSpentMs })];
}

/** `currentIndex` stays, so that the result is still shown after a restart. */
export function answerQuestion(
  context: SessionContext,
  session: Session,
  grade: Grade,
): SessionUpdate {
  const attempts = createMissingAttempt(context, session, grade);
  if (isOnLastQuestion(session)) {
    return { session: completeSession(session, context.now), attempts };
  }
  return { session: { ...session, touchedAt: context.now }, attempts };
}

/** Completes the session. An unanswered current question is recorded as skipped. */
export function finishPractice(context: SessionContext, session: Session): SessionUpdate {
  const attempts = createMissingAttempt(context, session, null);
  return { session: completeSession(session, context.now), attempts };
}

/** Moves to the next question. An unanswered current question is recorded as skipped. */
export function advancePractice(context: SessionContext, session: Session): SessionUpdate {
  if (isOnLastQuestion(session)) {
    return finishPractice(context, session);
  }
  return {
    session: { ...session, currentIndex: session.currentIndex + 1, touchedAt: context.now },
    attempts: createMissingAttempt(context, session, null),
  };
}

/** Redoes the session change that is lost when the app stops right after writing an attempt. */
export function repairPractice(context: SessionContext, session: Session): SessionUpdate {
  let repairedSession = session;
  while (repairedSession.status === 'active') {
    const attempt = getCurrentAttempt(context.history, repairedSession);
    const isNewestAttempt = attempt === context.history.listSessionAttempts(session.id).at(-1);
    if (!attempt || (isNewestAttempt && !attempt.skipped && !isOnLastQuestion(repairedSession))) {
      break;
    }
    const pastContext = { ...context, now: attempt.answeredAt };
    repairedSession = advancePractice(pastContext, repairedSession).session;
  }
  return { session: repairedSession, attempts: [] };
}

/** Submitting the last answer completes the session, but its result still has to be shown. */
export function hasQuestionToShow(history: StudyHistory, session: Session): boolean {
  const isAnswered = getCurrentAttempt(history, session)?.skipped === false;
  const showsLastResult = session.paperId === undefined && isOnLastQuestion(session) && isAnswered;
  return session.status === 'active' || showsLastResult;
}
