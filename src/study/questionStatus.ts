import type { Attempt } from './records/recordSchemas';
import type { StudyHistory } from './records/StudyHistory';

/** A question's standing over the whole history. Skips do not change it. */
export type QuestionStatus = 'new' | 'correct' | 'wrong';

/** What happened to a question in one session. */
export type Outcome = 'correct' | 'wrong' | 'skipped' | 'unreached';

export function getQuestionStatus(history: StudyHistory, questionId: string): QuestionStatus {
  const latestAnswer = history.getLatestAnswer(questionId);
  if (!latestAnswer) {
    return 'new';
  }
  return latestAnswer.isCorrect ? 'correct' : 'wrong';
}

export function getOutcome(attempt: Attempt | undefined): Outcome {
  if (!attempt) {
    return 'unreached';
  }
  if (attempt.skipped) {
    return 'skipped';
  }
  return attempt.isCorrect ? 'correct' : 'wrong';
}
