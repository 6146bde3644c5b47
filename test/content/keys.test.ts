import { catalog } from '@/services/catalog';

import blindSolves from './blindSolves.json';

/** A computed value must agree with the key ten times more closely than a learner's answer. */
function expectNumericKey(question, value) {
  const allowedError = question.tolerance === 0 ? 1e-3 : question.tolerance / 10;
  expect(typeof value).toBe('number');
  expect(Math.abs(value - question.numericAnswer)).toBeLessThanOrEqual(allowedError);
}

/** `verdicts` maps each choice key to whether the check found that choice correct. */
function expectChoiceKeys(question, verdicts) {
  const expectedEntries = question.choices.map(({ key }) => [
    key,
    question.answerKeys.includes(key),
  ]);
  expect(verdicts).toEqual(Object.fromEntries(expectedEntries));
}

const questionGroups = [...catalog.topics, ...catalog.papers];
const checks = Object.assign(
  {},
  ...questionGroups.map(({ id }) => jest.requireActual(`./keys/${id}`).checks),
);

test('every key has a computed check or a solve from its stem alone', () => {
  const uncheckedQuestions = catalog.questions.filter(
    ({ id }) => !(id in checks || id in blindSolves),
  );
  expect(uncheckedQuestions.map(({ id }) => id)).toEqual([]);
});

test.each(Object.keys(checks))(
  'the key of %s agrees with a computation from its data',
  async (id) => {
    const question = catalog.questionById.get(id);
    // A check receives the option texts and the figure, but never the key.
    const choices = question.choices?.map(({ key, text }) => ({ key, text }));
    const result = await checks[id]({ choices, figure: question.figure });
    if (question.type === 'numeric') {
      expectNumericKey(question, result);
    } else {
      expectChoiceKeys(question, result);
    }
  },
);

test.each(Object.entries(blindSolves))(
  'the key of %s agrees with a solve from its stem alone',
  (id, answer) => {
    const question = catalog.questionById.get(id);
    if (question.type === 'numeric') {
      expectNumericKey(question, answer);
    } else {
      expect(answer).toEqual(question.answerKeys);
    }
  },
);
