import type { Catalog } from '@/study/content/createCatalog';
import type { Grade } from '@/study/grading';
import type { Session } from '@/study/records/recordSchemas';
import { closeSession, expireSession, reconcileSession } from '@/study/sessions/lifecycle';
import { goToQuestion, handInPaper, saveDraft } from '@/study/sessions/paper';
import { advancePractice, answerQuestion } from '@/study/sessions/practice';
import {
  createAttempt,
  createSession,
  isPastDeadline,
  touchSession,
  type SessionContext,
  type SessionPlan,
  type SessionUpdate,
} from '@/study/sessions/session';

import type { RecordStore } from './records/RecordStore';

interface SessionDependencies {
  catalog: Catalog;
  getNow: () => number;
  createId: () => string;
}

/** The session and question that the learner saw when they acted. */
type SessionPosition = Pick<Session, 'id' | 'currentIndex'>;

/** One opening of a question outside any session. */
export interface QuestionVisit {
  questionId: string;
  openedAt: number;
  /** The id of the question's latest answer at `openedAt`. */
  previousAnswerId?: string;
}

type SessionRule = (context: SessionContext, session: Session) => SessionUpdate;

/** Applies the pure session rules to the record store. */
export class SessionService {
  constructor(
    private readonly store: RecordStore,
    private readonly dependencies: SessionDependencies,
  ) {}

  async loadAndReconcile(): Promise<void> {
    await this.store.loadRecords();
    this.reconcileSessions();
  }

  reconcileSessions(): void {
    const { sessions } = this.store.getRecords().history;
    for (const session of sessions.filter(({ status }) => status === 'active')) {
      this.applyRule(session, reconcileSession);
    }
  }

  /** Closes any active session first. */
  startSession(plan: SessionPlan): Session {
    const activeSession = this.store.getRecords().history.getActiveSession();
    if (activeSession) {
      this.applyAtPosition(activeSession, closeSession);
    }
    const session = createSession(this.createContext(), plan);
    this.store.updateHistory([], session);
    return session;
  }

  resumeSession(sessionId: string): void {
    // Touching first would hide an idle session from the 24-hour rule.
    this.reconcileSessions();
    const session = this.store.getRecords().history.getSession(sessionId);
    if (session) {
      this.applyAtPosition(session, touchSession);
    }
  }

  submitAnswer(position: SessionPosition, grade: Grade): void {
    this.applyAtPosition(position, (context, session) => answerQuestion(context, session, grade));
  }

  /** Serves both Skip and Next. */
  advancePractice(position: SessionPosition): void {
    this.applyAtPosition(position, advancePractice);
  }

  saveDraft(position: SessionPosition, input: string): void {
    this.applyAtPosition(position, (context, session) => saveDraft(context, session, input));
  }

  goToQuestion(position: SessionPosition, index: number): void {
    this.applyAtPosition(position, (context, session) => goToQuestion(context, session, index));
  }

  handInPaper(position: SessionPosition): void {
    this.applyAtPosition(position, handInPaper);
  }

  /** Records an answer given outside any session, at most once for each `visit`. */
  submitStandaloneAnswer(visit: QuestionVisit, grade: Grade): void {
    const { questionId, openedAt, previousAnswerId } = visit;
    const context = this.createContext();
    if (context.history.getLatestAnswer(questionId)?.id === previousAnswerId) {
      const timeSpentMs = context.now - openedAt;
      this.store.updateHistory([createAttempt(context, { questionId, grade, timeSpentMs })]);
    }
  }

  /** Ignores an out-of-date `position`, such as that of the second tap of a double tap. */
  private applyAtPosition(position: SessionPosition, rule: SessionRule): void {
    const session = this.store.getRecords().history.getActiveSession();
    if (session?.id === position.id && session.currentIndex === position.currentIndex) {
      const isExpired = isPastDeadline(session, this.dependencies.getNow());
      this.applyRule(session, isExpired ? expireSession : rule);
    }
  }

  private applyRule(session: Session, rule: SessionRule): void {
    const update = rule(this.createContext(), session);
    if (update.session !== session) {
      this.store.updateHistory(update.attempts, update.session);
    }
  }

  private createContext(): SessionContext {
    const { catalog, getNow, createId } = this.dependencies;
    return { catalog, createId, now: getNow(), history: this.store.getRecords().history };
  }
}
