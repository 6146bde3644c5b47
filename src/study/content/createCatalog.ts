import type { ContentPack, Paper, Subject, Topic } from './packSchema';
import type { Question } from './questionSchema';
import type { VisualizerInfo } from './visualizerSchema';

/** The content pack with constant-time lookups. */
export interface Catalog extends ContentPack {
  questions: Question[];
  examQuestions: Question[];
  subjectById: Map<string, Subject>;
  topicById: Map<string, Topic>;
  visualizerById: Map<string, VisualizerInfo>;
  paperById: Map<string, Paper>;
  questionById: Map<string, Question>;
  topicsBySubjectId: Map<string, Topic[]>;
  visualizersByTopicId: Map<string, VisualizerInfo[]>;
  /** Practice and exam questions. A question is listed under each of its topics. */
  questionsByTopicId: Map<string, Question[]>;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function groupByKeys<Item>(items: Item[], getKeys: (item: Item) => string[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}

export function createCatalog(pack: ContentPack): Catalog {
  const examQuestions = pack.papers.flatMap((paper) => paper.questions);
  const questions = [...pack.topics.flatMap((topic) => topic.questions), ...examQuestions];
  return {
    ...pack,
    questions,
    examQuestions,
    subjectById: indexById(pack.subjects),
    topicById: indexById(pack.topics),
    visualizerById: indexById(pack.visualizers),
    paperById: indexById(pack.papers),
    questionById: indexById(questions),
    topicsBySubjectId: groupByKeys(pack.topics, (topic) => [topic.subjectId]),
    visualizersByTopicId: groupByKeys(pack.visualizers, (visualizer) => [visualizer.topicId]),
    questionsByTopicId: groupByKeys(questions, (question) => question.topicIds),
  };
}
