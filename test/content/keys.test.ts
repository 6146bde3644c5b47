import { catalog } from '@/services/catalog';

import blindSolves from './blindSolves.json';

const CHECK_TIMEOUT_MS = 30_000;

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

function expectBlindSolve(question) {
  const answer = blindSolves[question.id];
  if (answer === undefined) {
    throw new Error(`${question.id} has no computed check and no entry in blindSolves.json`);
  }
  if (question.type === 'numeric') {
    expectNumericKey(question, answer);
  } else {
    expect(answer).toEqual(question.answerKeys);
  }
}

const questionGroups = [...catalog.topics, ...catalog.papers];

for (const group of questionGroups) {
  for (const question of group.questions) {
    test(
      `the key of ${question.id} agrees with its second check`,
      async () => {
        const { checks } = jest.requireActual(`./keys/${group.id}`);
        const check = checks[question.id];
        if (check === undefined) {
          expectBlindSolve(question);
        } else if (question.type === 'numeric') {
          expectNumericKey(question, await check({ figure: question.figure }));
        } else {
          // A check receives the option texts but never the key.
          const choices = question.choices.map(({ key, text }) => ({ key, text }));
          expectChoiceKeys(question, await check({ choices, figure: question.figure }));
        }
      },
      CHECK_TIMEOUT_MS,
    );
  }
}
