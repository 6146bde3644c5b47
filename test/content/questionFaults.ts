import { catalog } from '@/services/catalog';

import { findFormulaFaults, findMarkupFaults, findPlainTextFaults } from './markupFaults';

/** Returns the description of each rule whose value is false. */
function listBrokenRules(rules) {
  return Object.keys(rules).filter((description) => !rules[description]);
}

function findReferenceFaults(question) {
  const { topicIds, relatedVisualizerId, visualizerState, isVisualizerExample, figure } = question;
  const vertexIds = (figure?.vertices ?? []).map((vertex) => vertex.id);
  const edgeEndIds = (figure?.edges ?? []).flatMap((edge) => [edge.from, edge.to]);
  return listBrokenRules({
    'topicIds must exist': topicIds.every((id) => catalog.topicById.has(id)),
    'relatedVisualizerId must exist':
      !relatedVisualizerId || catalog.visualizerById.has(relatedVisualizerId),
    'visualizerState needs relatedVisualizerId': !visualizerState || Boolean(relatedVisualizerId),
    'isVisualizerExample needs visualizerState': !isVisualizerExample || Boolean(visualizerState),
    'figure edges must join figure vertices': edgeEndIds.every((id) => vertexIds.includes(id)),
  });
}

function findChoiceFaults({ type, choices, answerKeys }) {
  const rightChoices = choices.filter((choice) => answerKeys.includes(choice.key));
  const wrongChoices = choices.filter((choice) => !answerKeys.includes(choice.key));
  return listBrokenRules({
    'choices must be keyed A to D': choices.map((choice) => choice.key).join('') === 'ABCD',
    'choices must differ': new Set(choices.map((choice) => choice.text)).size === choices.length,
    'answerKeys must name choices': rightChoices.length === answerKeys.length,
    'a single-choice question needs one key': type === 'multi' || answerKeys.length === 1,
    'every wrong choice needs a wrongNote': wrongChoices.every((choice) => choice.wrongNote),
    'a right choice takes no wrongNote': rightChoices.every((choice) => !choice.wrongNote),
  });
}

function getExpectedTolerance(numericAnswer, decimals) {
  if (decimals > 0) {
    return Number(`1e-${decimals}`);
  }
  // For "the nearest integer", a whole unit would also accept the next integer.
  return Number.isInteger(numericAnswer) ? 0 : 0.5;
}

function findNumericFaults({ stem, numericAnswer, decimals, tolerance }) {
  const expectedTolerance = getExpectedTolerance(numericAnswer, decimals);
  const roundingPhrase =
    decimals === 0 ? /integer|whole number/ : new RegExp(`${decimals} decimal`);
  return listBrokenRules({
    [`tolerance must be ${expectedTolerance}`]: tolerance === expectedTolerance,
    [`stem must match ${roundingPhrase}`]: roundingPhrase.test(stem),
  });
}

function findTextFaults({ title, stem, choices = [], solutionSteps }) {
  const markupTexts = [
    stem,
    ...choices.flatMap((choice) => [choice.text, choice.wrongNote ?? '']),
    ...solutionSteps.map((step) => step.text),
  ];
  return [
    ...findPlainTextFaults(title),
    ...markupTexts.flatMap(findMarkupFaults),
    ...solutionSteps.flatMap((step) => findFormulaFaults(step.formula ?? '', true)),
    ...listBrokenRules({
      'steps must be numbered from 1': solutionSteps.every(
        (step, index) => step.order === index + 1,
      ),
    }),
  ];
}

export function findQuestionFaults(question) {
  const findAnswerFaults = question.type === 'numeric' ? findNumericFaults : findChoiceFaults;
  const faults = [
    ...findReferenceFaults(question),
    ...findAnswerFaults(question),
    ...findTextFaults(question),
  ];
  return faults.map((fault) => `${question.id}: ${fault}`);
}
