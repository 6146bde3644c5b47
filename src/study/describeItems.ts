import type { Catalog } from './content/createCatalog';
import { formatPaperTitle, getTopicTitle } from './content/labels';
import { listTopicsOfQuestions } from './content/catalogQueries';
import { joinDetails } from './formatText';
import type { LastOpened, Session } from './records/recordSchemas';
import type { StudyHistory } from './records/StudyHistory';
import { listSessionQuestions } from './sessions/session';

export interface ItemDescription {
  title: string;
  details: string;
}

export function formatSessionPosition({ currentIndex, questionIds }: Session): string {
  return `Question ${currentIndex + 1} of ${questionIds.length}`;
}

/** The paper's title, or that of a topic that every question shares. */
export function formatSessionTitle(catalog: Catalog, session: Session): string {
  const paper = session.paperId === undefined ? undefined : catalog.paperById.get(session.paperId);
  if (paper) {
    return formatPaperTitle(paper);
  }
  const questions = listSessionQuestions(catalog, session);
  const sharedTopic = listTopicsOfQuestions(catalog, questions).find((topic) =>
    questions.every((question) => question.topicIds.includes(topic.id)),
  );
  return sharedTopic?.title ?? 'Mixed practice';
}

function describeSession(catalog: Catalog, session: Session): ItemDescription {
  const modeLabel = session.mode === 'timed' ? 'Timed' : 'Untimed';
  const activeDetails = joinDetails(formatSessionPosition(session), modeLabel);
  return {
    title: formatSessionTitle(catalog, session),
    details: session.status === 'active' ? activeDetails : 'Results and solutions',
  };
}

/** Returns undefined if a content update or a reset has removed the item. */
export function describeItem(
  catalog: Catalog,
  history: StudyHistory,
  { kind, id }: LastOpened,
): ItemDescription | undefined {
  const describeInTopic = (title: string, topicId: string, kindLabel: string): ItemDescription => ({
    title,
    details: joinDetails(getTopicTitle(catalog, topicId), kindLabel),
  });
  switch (kind) {
    case 'topic': {
      const topic = catalog.topicById.get(id);
      const subject = topic && catalog.subjectById.get(topic.subjectId);
      return subject && { title: topic.title, details: joinDetails(subject.title, 'Notes') };
    }
    case 'visualizer': {
      const visualizer = catalog.visualizerById.get(id);
      return visualizer && describeInTopic(visualizer.title, visualizer.topicId, 'Visualizer');
    }
    case 'question': {
      const question = catalog.questionById.get(id);
      return question && describeInTopic(question.title, question.topicIds[0], 'Question');
    }
    case 'session': {
      const session = history.getSession(id);
      return session && describeSession(catalog, session);
    }
  }
}
