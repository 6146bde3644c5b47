import { isClose, judgeChoiceTexts, readChoiceValues } from './choices';

/** Returns a verdict per choice from `predicate(f)`, where `f` takes `variableNames` in order. */
export function judgeFunctionChoices(question, variableNames, predicate) {
  return judgeChoiceTexts(question, (text) => {
    function evaluateChoice(...values) {
      const scope = Object.fromEntries(variableNames.map((name, index) => [name, values[index]]));
      return readChoiceValues(text, scope)[0];
    }
    return predicate(evaluateChoice);
  });
}

/** Returns a verdict per choice: whether it equals `computeExpected` at all of `samplePoints`. */
export function matchFunctionChoices(
  question,
  variableName,
  samplePoints,
  computeExpected,
  { tolerance } = {},
) {
  const expectedValues = samplePoints.map((point) => computeExpected(point));
  return judgeFunctionChoices(question, [variableName], (f) =>
    samplePoints.every((point, index) => isClose(f(point), expectedValues[index], tolerance)),
  );
}
