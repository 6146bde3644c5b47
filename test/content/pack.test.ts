import { rawPack } from '@content/pack';

import { catalog } from '@/services/catalog';
import { contentPackSchema, paperSchema, topicSchema } from '@/study/content/packSchema';

import { findMarkupFaults, findPlainTextFaults } from './markupFaults';
import { findQuestionFaults } from './questionFaults';

function listDistinctValues(values) {
  return [...new Set(values)].sort();
}

describe('the content pack', () => {
  test('matches its schema', () => {
    expect(contentPackSchema.safeParse(rawPack).error).toBeUndefined();
  });

  test('has 9 subjects and 44 topics', () => {
    expect(catalog.subjects).toHaveLength(9);
    expect(catalog.topics).toHaveLength(44);
  });

  test.each(['subjects', 'topics', 'visualizers', 'papers', 'questions'])(
    'has no duplicate id among its %s',
    (collection) => {
      const ids = catalog[collection].map((item) => item.id);
      expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
    },
  );
});

describe.each(catalog.topics.map((topic) => [topic.id, topic]))('topic %s', (topicId, topic) => {
  const { questions } = topic;
  const isDepthTopic = topic.subjectId === 'optimization-discrete';

  test('matches the topic schema and names a subject', () => {
    expect(topicSchema.safeParse(topic).error).toBeUndefined();
    expect(catalog.subjectById.has(topic.subjectId)).toBe(true);
  });

  test('has a visualizer', () => {
    expect(catalog.visualizersByTopicId.has(topicId)).toBe(true);
  });

  test('has notes that render', () => {
    expect(topic.notes.length).toBeGreaterThan(5);
    expect(topic.notes.flatMap(findMarkupFaults)).toEqual([]);
    expect(findPlainTextFaults(topic.summary)).toEqual([]);
  });

  test('has well-formed questions', () => {
    expect(questions.flatMap(findQuestionFaults)).toEqual([]);
  });

  test('has enough questions, and enough hard ones', () => {
    const hardQuestions = questions.filter((question) => question.difficulty === 'hard');
    expect(questions.length).toBeGreaterThanOrEqual(isDepthTopic ? 15 : 10);
    expect(hardQuestions.length).toBeGreaterThanOrEqual(isDepthTopic ? 4 : 2);
  });

  test('has every difficulty and every question type', () => {
    const difficulties = listDistinctValues(questions.map((question) => question.difficulty));
    const types = listDistinctValues(questions.map((question) => question.type));
    expect(difficulties).toEqual(['easy', 'hard', 'medium']);
    expect(types).toEqual(['multi', 'numeric', 'single']);
  });

  test('spreads single-choice keys over A to D', () => {
    const singles = questions.filter((question) => question.type === 'single');
    const keys = listDistinctValues(singles.flatMap((question) => question.answerKeys));
    expect(keys).toEqual(['A', 'B', 'C', 'D']);
  });

  test('gives no practice question an exam origin', () => {
    for (const question of questions) {
      expect(question.source).toBe('practice');
      expect(question.topicIds[0]).toBe(topicId);
      expect(question.examYear ?? question.exam ?? question.marks).toBeUndefined();
    }
  });
});

describe.each(catalog.papers.map((paper) => [paper.id, paper]))('paper %s', (paperId, paper) => {
  test('matches the paper schema', () => {
    expect(paperSchema.safeParse(paper).error).toBeUndefined();
  });

  test('has well-formed questions', () => {
    expect(paper.questions.length).toBeGreaterThan(0);
    expect(paper.questions.flatMap(findQuestionFaults)).toEqual([]);
  });

  test('labels each question with its origin', () => {
    for (const question of paper.questions) {
      expect(question).toMatchObject({ source: 'exam', examYear: paper.year, exam: { paperId } });
      expect([1, 2]).toContain(question.marks);
    }
  });

  test('lists its questions in exam order', () => {
    const numbers = paper.questions.flatMap((question) => question.exam.number ?? []);
    expect(numbers).toEqual([...numbers].sort((first, second) => first - second));
  });
});

describe('the question lint', () => {
  const validQuestion = catalog.questionById.get('linear-programming-01');

  test.each([
    ['a broken reference', { topicIds: ['astrology'] }, 'topicIds must exist'],
    ['a formula that KaTeX rejects', { stem: 'Find $\\frac{1}$.' }, 'KaTeX parse error'],
    ['a wrong option without a note', { answerKeys: ['A'] }, 'needs a wrongNote'],
  ])('reports %s', (_description, override, expectedFault) => {
    const faults = findQuestionFaults({ ...validQuestion, ...override });
    expect(faults).toContainEqual(expect.stringContaining(expectedFault));
  });
});
