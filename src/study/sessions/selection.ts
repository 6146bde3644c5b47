import type { Catalog } from '../content/createCatalog';
import type { Difficulty, Question } from '../content/questionSchema';
import { getQuestionStatus, type QuestionStatus } from '../questionStatus';
import type { SessionMode } from '../records/recordSchemas';
import type { StudyHistory } from '../records/StudyHistory';
import { matchesTopics } from '../selectionFilters';
import type { SessionPlan } from './session';

export const MIN_QUESTION_COUNT = 5;
export const MAX_QUESTION_COUNT = 50;
export const DEFAULT_QUESTION_COUNT = 10;
export const SECONDS_PER_QUESTION = 180;

const STATUS_PRIORITY: Record<QuestionStatus, number> = { new: 0, wrong: 1, correct: 2 };

export interface PracticeFilter {
  /** Empty means every topic. */
  topicIds: string[];
  difficulty: Difficulty | 'any';
  includesExamQuestions: boolean;
}

export function listMatchingQuestions(catalog: Catalog, filter: PracticeFilter): Question[] {
  return catalog.questions.filter(
    (question) =>
      matchesTopics(question, filter.topicIds) &&
      (filter.difficulty === 'any' || question.difficulty === filter.difficulty) &&
      (filter.includesExamQuestions || question.source === 'practice'),
  );
}

/** A set chosen on another screen is taken whole if one session can hold it. */
export function getInitialQuestionCount(chosenQuestions?: Question[]): number {
  if (!chosenQuestions || chosenQuestions.length > MAX_QUESTION_COUNT) {
    return DEFAULT_QUESTION_COUNT;
  }
  return Math.max(MIN_QUESTION_COUNT, chosenQuestions.length);
}

/** Unseen questions come first, then those last answered wrongly. Each group is shuffled. */
export function pickQuestions(
  history: StudyHistory,
  questions: Question[],
  count: number,
): Question[] {
  const rankedQuestions = questions.map((question) => ({
    question,
    rank: STATUS_PRIORITY[getQuestionStatus(history, question.id)] + Math.random(),
  }));
  return rankedQuestions
    .sort((first, second) => first.rank - second.rank)
    .slice(0, count)
    .map(({ question }) => question);
}

export function planPractice(questions: Question[], mode: SessionMode): SessionPlan {
  const questionIds = questions.map((question) => question.id);
  return { questionIds, mode, timeLimitSec: questions.length * SECONDS_PER_QUESTION };
}
