import type { Catalog } from './content/createCatalog';
import type { Question } from './content/questionSchema';
import type { Records } from './records/records';
import type { Attempt, Flag } from './records/recordSchemas';

/** At least one of `wrongAnswer` and `flag` is set. */
export interface ReviewItem {
  question: Question;
  wrongAnswer?: Attempt;
  flag?: Flag;
}

type ReviewRecords = Pick<Records, 'flags' | 'dismissals'>;

function omitQuestion<Item extends { questionId: string }>(
  items: Item[],
  questionId: string,
): Item[] {
  return items.filter((item) => item.questionId !== questionId);
}

function getAddedAt({ wrongAnswer, flag }: ReviewItem): number {
  return Math.max(wrongAnswer?.answeredAt ?? 0, flag?.flaggedAt ?? 0);
}

/** Flagged questions, and those whose latest answer is wrong and not dismissed, newest first. */
export function listReviewItems(catalog: Catalog, records: Records): ReviewItem[] {
  const flagByQuestionId = new Map(records.flags.map((flag) => [flag.questionId, flag]));
  const dismissedAttemptIds = new Set(records.dismissals.map(({ attemptId }) => attemptId));
  return catalog.questions
    .map((question): ReviewItem => {
      const answer = records.history.getLatestAnswer(question.id);
      const needsReview = answer && !answer.isCorrect && !dismissedAttemptIds.has(answer.id);
      const wrongAnswer = needsReview ? answer : undefined;
      return { question, wrongAnswer, flag: flagByQuestionId.get(question.id) };
    })
    .filter((item) => item.wrongAnswer ?? item.flag)
    .sort((first, second) => getAddedAt(second) - getAddedAt(first));
}

export function isFlagged(flags: Flag[], questionId: string): boolean {
  return flags.some((flag) => flag.questionId === questionId);
}

export function toggleFlag(flags: Flag[], questionId: string, now: number): Flag[] {
  return isFlagged(flags, questionId)
    ? omitQuestion(flags, questionId)
    : [...flags, { questionId, flaggedAt: now }];
}

export function removeReviewItem(records: ReviewRecords, item: ReviewItem): ReviewRecords {
  const questionId = item.question.id;
  const flags = omitQuestion(records.flags, questionId);
  if (!item.wrongAnswer) {
    return { flags, dismissals: records.dismissals };
  }
  const dismissal = { questionId, attemptId: item.wrongAnswer.id };
  return { flags, dismissals: [...omitQuestion(records.dismissals, questionId), dismissal] };
}

export function restoreReviewItem(records: ReviewRecords, item: ReviewItem): ReviewRecords {
  const { question, flag, wrongAnswer } = item;
  return {
    flags: flag ? [...omitQuestion(records.flags, question.id), flag] : records.flags,
    dismissals: records.dismissals.filter(({ attemptId }) => attemptId !== wrongAnswer?.id),
  };
}
