import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { listTopicsOfQuestions } from '../content/catalogQueries';
import type { Catalog } from '../content/createCatalog';
import type { Topic } from '../content/packSchema';
import type { Question } from '../content/questionSchema';
import { formatMarks } from '../formatText';
import { getOutcome, type Outcome } from '../questionStatus';
import type { Attempt, Session } from '../records/recordSchemas';
import type { StudyHistory } from '../records/StudyHistory';
import { getEarnedMarks, sumMarks } from './paper';
import { listSessionQuestions } from './session';

/** In GATE marks for a paper, and at one point a question for practice. */
export interface Score {
  earned: number;
  possible: number;
}

export interface QuestionResult extends Score {
  question: Question;
  attempt?: Attempt;
  outcome: Outcome;
}

export interface TopicResult extends Score {
  topic: Topic;
}

export interface SessionResults extends Score {
  timeTakenSec: number;
  questionResults: QuestionResult[];
  topicResults: TopicResult[];
}

function sumScores(scores: Score[]): Score {
  return {
    earned: scores.reduce((total, score) => total + score.earned, 0),
    possible: scores.reduce((total, score) => total + score.possible, 0),
  };
}

export function formatScore({ earned, possible }: Score): string {
  return `${formatMarks(earned)} / ${possible}`;
}

/** Between 0 and 1, even when penalties make the score negative. */
export function getScoreRatio({ earned, possible }: Score): number {
  return possible === 0 ? 0 : Math.max(0, earned / possible);
}

function listQuestionResults(
  catalog: Catalog,
  history: StudyHistory,
  session: Session,
): QuestionResult[] {
  return listSessionQuestions(catalog, session).map((question) => {
    const attempt = history.getSessionAttempt(session.id, question.id);
    const score =
      session.paperId === undefined
        ? { earned: attempt?.isCorrect ? 1 : 0, possible: 1 }
        : { earned: getEarnedMarks(question, attempt), possible: sumMarks([question]) };
    return { question, attempt, outcome: getOutcome(attempt), ...score };
  });
}

/** A timed session's clock never stops. An untimed one leaves out the time spent away from it. */
function getTimeTakenSec(history: StudyHistory, session: Session): number {
  if (session.mode === 'timed') {
    return Math.max(
      0,
      differenceInSeconds(session.endedAt ?? session.touchedAt, session.startedAt),
    );
  }
  const attempts = history.listSessionAttempts(session.id);
  return attempts.reduce((total, attempt) => total + attempt.timeSpentSec, 0);
}

export function computeSessionResults(
  catalog: Catalog,
  history: StudyHistory,
  session: Session,
): SessionResults {
  const questionResults = listQuestionResults(catalog, history, session);
  const topics = listTopicsOfQuestions(catalog, listSessionQuestions(catalog, session));
  const topicResults = topics.map((topic) => ({
    topic,
    ...sumScores(questionResults.filter(({ question }) => question.topicIds.includes(topic.id))),
  }));
  const timeTakenSec = getTimeTakenSec(history, session);
  return { ...sumScores(questionResults), timeTakenSec, questionResults, topicResults };
}

export function computeSessionScore(
  catalog: Catalog,
  history: StudyHistory,
  session: Session,
): Score {
  return sumScores(listQuestionResults(catalog, history, session));
}

export function listWrongQuestions({ questionResults }: SessionResults): Question[] {
  return questionResults
    .filter(({ outcome }) => outcome === 'wrong')
    .map(({ question }) => question);
}

/** The most recently handed-in session of each paper, by paper id. */
export function indexLastSittings(history: StudyHistory): Map<string, Session> {
  const sessionByPaperId = new Map<string, Session>();
  for (const session of history.sessions) {
    if (session.paperId !== undefined && session.status === 'completed') {
      sessionByPaperId.set(session.paperId, session);
    }
  }
  return sessionByPaperId;
}
