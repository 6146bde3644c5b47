import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subDays } from 'date-fns/subDays';

import type { Catalog } from './content/createCatalog';
import type { Topic } from './content/packSchema';
import type { Question } from './content/questionSchema';
import type { Attempt } from './records/recordSchemas';

export const WEAK_WINDOW_DAYS = 60;
export const WEAK_MIN_ATTEMPT_COUNT = 5;
export const WEAK_ACCURACY_LIMIT = 0.6;
export const CHART_DAY_COUNT = 30;

export interface Tally {
  attemptCount: number;
  correctCount: number;
}

export interface WeakTopic extends Tally {
  topic: Topic;
}

export interface DayTally extends Tally {
  /** The timestamp of local midnight. */
  dayStart: number;
}

export interface Progress {
  overall: Tally;
  tallyByTopicId: Map<string, Tally>;
  tallyBySubjectId: Map<string, Tally>;
  /** Lowest accuracy first. */
  weakTopics: WeakTopic[];
  /** Oldest first, ending today. */
  days: DayTally[];
}

export function getAccuracy({ attemptCount, correctCount }: Tally): number {
  return attemptCount === 0 ? 0 : correctCount / attemptCount;
}

function createTally(): Tally {
  return { attemptCount: 0, correctCount: 0 };
}

function countAnswer(tally: Tally, answer: Attempt): Tally {
  tally.attemptCount += 1;
  tally.correctCount += answer.isCorrect ? 1 : 0;
  return tally;
}

/** Counts each answer once toward each distinct key of its question. */
function tallyByKey(
  catalog: Catalog,
  answers: Attempt[],
  getKeys: (question: Question) => string[],
): Map<string, Tally> {
  const answeredIds = new Set(answers.map((answer) => answer.questionId));
  const answeredQuestions = [...answeredIds].flatMap((id) => catalog.questionById.get(id) ?? []);
  const keysByQuestionId = new Map(
    answeredQuestions.map((question) => [question.id, [...new Set(getKeys(question))]]),
  );
  const tallies = new Map<string, Tally>();
  for (const answer of answers) {
    for (const key of keysByQuestionId.get(answer.questionId) ?? []) {
      tallies.set(key, countAnswer(tallies.get(key) ?? createTally(), answer));
    }
  }
  return tallies;
}

function listWeakTopics(catalog: Catalog, answers: Attempt[], now: number): WeakTopic[] {
  const windowStart = subDays(now, WEAK_WINDOW_DAYS).getTime();
  const recentAnswers = answers.filter((answer) => answer.answeredAt >= windowStart);
  const tallies = tallyByKey(catalog, recentAnswers, (question) => question.topicIds);
  return catalog.topics
    .map((topic) => ({ topic, ...(tallies.get(topic.id) ?? createTally()) }))
    .filter((tally) => tally.attemptCount >= WEAK_MIN_ATTEMPT_COUNT)
    .filter((tally) => getAccuracy(tally) < WEAK_ACCURACY_LIMIT)
    .sort((first, second) => getAccuracy(first) - getAccuracy(second));
}

function tallyByDay(answers: Attempt[], now: number): DayTally[] {
  const dates = eachDayOfInterval({ start: subDays(now, CHART_DAY_COUNT - 1), end: now });
  const days = dates.map((date) => ({ dayStart: date.getTime(), ...createTally() }));
  for (const answer of answers.filter(({ answeredAt }) => answeredAt >= days[0].dayStart)) {
    const dayIndex = days.findLastIndex(({ dayStart }) => dayStart <= answer.answeredAt);
    countAnswer(days[dayIndex], answer);
  }
  return days;
}

/** Linear in `attempts`. Skips, and attempts on removed questions, count nowhere. */
export function computeProgress(catalog: Catalog, attempts: Attempt[], now: number): Progress {
  const answers = attempts.filter(
    (attempt) => !attempt.skipped && catalog.questionById.has(attempt.questionId),
  );
  const listSubjectIds = (question: Question): string[] =>
    question.topicIds.flatMap((topicId) => catalog.topicById.get(topicId)?.subjectId ?? []);
  return {
    overall: answers.reduce(countAnswer, createTally()),
    tallyByTopicId: tallyByKey(catalog, answers, (question) => question.topicIds),
    tallyBySubjectId: tallyByKey(catalog, answers, listSubjectIds),
    weakTopics: listWeakTopics(catalog, answers, now),
    days: tallyByDay(answers, now),
  };
}
