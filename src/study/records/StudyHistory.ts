import type { Attempt, Session } from './recordSchemas';

/**
 * Every attempt and session, oldest first, with constant-time lookups. It is mutated in place, so
 * that recording an answer costs the same whatever the length of the history.
 */
export class StudyHistory {
  readonly attempts: Attempt[] = [];
  readonly sessions: Session[] = [];

  private readonly attemptById = new Map<string, Attempt>();
  private readonly attemptsBySessionId = new Map<string, Attempt[]>();
  private readonly latestAnswerByQuestionId = new Map<string, Attempt>();
  private readonly sessionIndexById = new Map<string, number>();

  /** Appends `attempt` and returns its index. */
  addAttempt(attempt: Attempt): number {
    const { id, questionId, sessionId } = attempt;
    this.attemptById.set(id, attempt);
    if (sessionId !== undefined) {
      this.attemptsBySessionId.set(sessionId, this.listSessionAttempts(sessionId).concat(attempt));
    }
    if (!attempt.skipped) {
      this.latestAnswerByQuestionId.set(questionId, attempt);
    }
    return this.attempts.push(attempt) - 1;
  }

  /** Replaces the session with the same id, or appends `session`, and returns its index. */
  putSession(session: Session): number {
    const index = this.sessionIndexById.get(session.id) ?? this.sessions.length;
    this.sessionIndexById.set(session.id, index);
    this.sessions[index] = session;
    return index;
  }

  getAttempt(attemptId: string): Attempt | undefined {
    return this.attemptById.get(attemptId);
  }

  /** The question's most recent attempt that is not a skip. */
  getLatestAnswer(questionId: string): Attempt | undefined {
    return this.latestAnswerByQuestionId.get(questionId);
  }

  listSessionAttempts(sessionId: string): Attempt[] {
    return this.attemptsBySessionId.get(sessionId) ?? [];
  }

  getSessionAttempt(sessionId: string, questionId: string): Attempt | undefined {
    return this.listSessionAttempts(sessionId).find((attempt) => attempt.questionId === questionId);
  }

  getSession(sessionId: string): Session | undefined {
    const index = this.sessionIndexById.get(sessionId);
    return index === undefined ? undefined : this.sessions[index];
  }

  /** Starting a session closes the previous one, so only the newest can be active. */
  getActiveSession(): Session | undefined {
    const newestSession = this.sessions.at(-1);
    return newestSession?.status === 'active' ? newestSession : undefined;
  }
}
