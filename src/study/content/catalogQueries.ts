import type { Catalog } from './createCatalog';
import type { Paper, Topic } from './packSchema';
import type { Question } from './questionSchema';

/** Leaves out ids that a content update has removed. */
export function listQuestionsByIds(catalog: Catalog, questionIds: string[]): Question[] {
  return [...new Set(questionIds)].flatMap((id) => catalog.questionById.get(id) ?? []);
}

/** In course order. */
export function listTopicsOfQuestions(catalog: Catalog, questions: Question[]): Topic[] {
  const topicIds = new Set(questions.flatMap((question) => question.topicIds));
  return catalog.topics.filter((topic) => topicIds.has(topic.id));
}

export function listPapersNewestFirst(catalog: Catalog): Paper[] {
  return [...catalog.papers].sort(
    (first, second) => second.year - first.year || first.id.localeCompare(second.id),
  );
}

export function listExamYears(catalog: Catalog): number[] {
  return [...new Set(listPapersNewestFirst(catalog).map((paper) => paper.year))];
}
