import { catalog } from '@/services/catalog';
import { formatAnswerKey, gradeInput, toggleChoice } from '@/study/grading';

import { createQuestion } from '../support/studyFixtures';

const multiQuestion = createQuestion('multi', { type: 'multi', answerKeys: ['C', 'A'] });

function gradeNumber(input, numericAnswer, overrides = {}) {
  return gradeInput(
    createQuestion('numeric', { type: 'numeric', numericAnswer, ...overrides }),
    input,
  );
}

describe('a numeric answer', () => {
  test.each([
    ['0.375', 0.375],
    ['.375', 0.375],
    ['3/8', 0.375],
    ['−1.5', -1.5],
    ['1e-3', 0.001],
    ['sqrt(2)/2', Math.SQRT1_2],
    ['2,75', 2.75],
  ])('reads %s as %d', (input, expected) => {
    expect(Number(gradeNumber(input, 0).value.response)).toBeCloseTo(expected, 12);
  });

  test.each([
    ['1.01', 1, true],
    ['0.99', 1, true],
    ['1.0101', 1, false],
    ['-202', -200, true],
    ['0.01', 0, true],
    ['-0.0101', 0, false],
  ])('grades %s against key %d as %s by the default tolerance', (input, key, expected) => {
    expect(gradeNumber(input, key).value.isCorrect).toBe(expected);
  });

  test.each(['NaN', '', ' ', '-', '0x0', '1/0', '1,000', '1/2pi'])(
    'does not grade "%s"',
    (input) => {
      expect(gradeNumber(input, 0)).toEqual({ ok: false, message: expect.any(String) });
    },
  );

  test('is wrong at 725 for a count of 720', () => {
    expect(gradeNumber('725', 720, { tolerance: 0 }).value.isCorrect).toBe(false);
  });

  test('is correct for an exact key despite binary rounding', () => {
    expect(gradeNumber('sqrt(2)^2', 2, { tolerance: 0 }).value.isCorrect).toBe(true);
  });

  test.each([
    ['0.3', true],
    ['0.3025', false],
  ])('grades %s as %s by the published range, not the tolerance', (input, expected) => {
    const overrides = { tolerance: 0.001, range: [0.3, 0.302] };
    expect(gradeNumber(input, 0.3016, overrides).value.isCorrect).toBe(expected);
  });
});

describe('a choice answer', () => {
  test.each([
    ['A,C', true],
    ['C,A', true],
    ['A', false],
    ['A,B,C', false],
  ])('grades the selection %s as %s', (input, expected) => {
    expect(gradeInput(multiQuestion, input).value.isCorrect).toBe(expected);
  });

  test('replaces the selection of a single-choice question', () => {
    expect(toggleChoice(createQuestion('single'), 'A', 'B')).toBe('B');
  });

  test('toggles one key of a multi-select question', () => {
    expect(toggleChoice(multiQuestion, 'C', 'A')).toBe('A,C');
    expect(toggleChoice(multiQuestion, 'A,C', 'A')).toBe('C');
  });
});

describe('every numeric question in the pack', () => {
  const numericQuestions = catalog.questions.filter((question) => question.type === 'numeric');

  function listIdsGradedAs(isCorrect, getInput) {
    return numericQuestions
      .filter((question) => gradeInput(question, getInput(question)).value.isCorrect === isCorrect)
      .map((question) => question.id);
  }

  test('accepts its key, rounded as its stem asks', () => {
    const roundKey = (question) => question.numericAnswer.toFixed(question.decimals);
    expect(listIdsGradedAs(false, roundKey)).toEqual([]);
  });

  test('accepts the answer that the app displays', () => {
    expect(listIdsGradedAs(false, formatAnswerKey)).toEqual([]);
  });

  test('rejects the next whole number', () => {
    const getNextInteger = (question) =>
      String(Math.floor(question.numericAnswer.toFixed(question.decimals)) + 1);
    expect(listIdsGradedAs(true, getNextInteger)).toEqual([]);
  });
});
