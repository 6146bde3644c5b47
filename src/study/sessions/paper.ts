import type { Paper } from '../content/packSchema';
import type { Question } from '../content/questionSchema';
import { gradeInput } from '../grading';
import type { Attempt, Draft, Session, SessionMode } from '../records/recordSchemas';
import type { StudyHistory } from '../records/StudyHistory';
import {
  completeSession,
  createAttempt,
  getCurrentQuestionId,
  listSessionQuestions,
  type SessionContext,
  type SessionPlan,
  type SessionUpdate,
} from './session';

/** GATE allows 180 minutes for 100 marks. */
const SECONDS_PER_MARK = 108;
const PENALTY_RATIO = 1 / 3;
const EMPTY_DRAFT: Draft = { input: '', timeSpentMs: 0 };

export function sumMarks(questions: Question[]): number {
  return questions.reduce((total, question) => total + (question.marks ?? 0), 0);
}

export function planPaper(paper: Paper, mode: SessionMode): SessionPlan {
  return {
    paperId: paper.id,
    questionIds: paper.questions.map((question) => question.id),
    mode,
    timeLimitSec: sumMarks(paper.questions) * SECONDS_PER_MARK,
  };
}

/** Returns the active session if it is a paper that contains `questionId`. */
export function findActiveSitting(history: StudyHistory, questionId: string): Session | undefined {
  const session = history.getActiveSession();
  const isSitting = session?.paperId !== undefined && session.questionIds.includes(questionId);
  return isSitting ? session : undefined;
}

export function getDraft(session: Session, questionId: string): Draft {
  return session.drafts?.[questionId] ?? EMPTY_DRAFT;
}

/** False for a blank or unreadable draft, which is handed in as a skip. */
export function hasGradableDraft(session: Session, question: Question): boolean {
  return gradeInput(question, getDraft(session, question.id).input).ok;
}

/** Stores `input` for the current question, and adds the time since the last touch to it. */
export function saveDraft({ now }: SessionContext, session: Session, input: string): SessionUpdate {
  const questionId = getCurrentQuestionId(session);
  const elapsedMs = Math.max(0, now - session.touchedAt);
  const timeSpentMs = getDraft(session, questionId).timeSpentMs + elapsedMs;
  const drafts = { ...session.drafts, [questionId]: { input, timeSpentMs } };
  return { session: { ...session, drafts, touchedAt: now }, attempts: [] };
}

function addElapsedTime(context: SessionContext, session: Session): Session {
  const { input } = getDraft(session, getCurrentQuestionId(session));
  return saveDraft(context, session, input).session;
}

export function goToQuestion(
  context: SessionContext,
  session: Session,
  questionIndex: number,
): SessionUpdate {
  return {
    session: { ...addElapsedTime(context, session), currentIndex: questionIndex },
    attempts: [],
  };
}

/** Grades only questions without an attempt, so an interrupted hand-in can be repeated. */
export function handInPaper(context: SessionContext, session: Session): SessionUpdate {
  const timedSession = addElapsedTime(context, session);
  const attempts = listSessionQuestions(context.catalog, session)
    .filter((question) => !context.history.getSessionAttempt(session.id, question.id))
    .map((question) => {
      const { input, timeSpentMs } = getDraft(timedSession, question.id);
      const result = gradeInput(question, input);
      const grade = result.ok ? result.value : null;
      return createAttempt(context, {
        questionId: question.id,
        sessionId: session.id,
        grade,
        timeSpentMs,
      });
    });
  return { session: { ...completeSession(session, context.now), drafts: undefined }, attempts };
}

/** Only a wrong single-choice answer has a penalty. There are no part marks. */
export function getEarnedMarks(question: Question, attempt: Attempt | undefined): number {
  const marks = question.marks ?? 0;
  if (!attempt || attempt.skipped) {
    return 0;
  }
  if (attempt.isCorrect) {
    return marks;
  }
  return question.type === 'single' ? -marks * PENALTY_RATIO : 0;
}
