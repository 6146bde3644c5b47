import { renderGraphFigure } from '@/components/formula/html/renderGraphFigure';
import { renderMarkup } from '@/components/formula/html/renderMarkup';
import { renderPlotFigure } from '@/components/formula/html/renderPlotFigure';
import { renderQuestion } from '@/components/formula/html/renderQuestion';
import { renderSolution } from '@/components/formula/html/renderSolution';
import { catalog } from '@/services/catalog';

const HTML_TEXT = '"><img src=x>';
const singleQuestion = catalog.questionById.get('linear-programming-01');
const multiQuestion = catalog.questionById.get('linear-programming-10');

function listHeadings(html) {
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map((match) => match[1]);
}

function createGraph(edges, label) {
  const vertices = [
    { id: 'a', x: 0, y: 0, label },
    { id: 'b', x: 1, y: 0 },
  ];
  return { kind: 'graph', description: label ?? 'A graph', vertices, edges };
}

describe('markup', () => {
  test.each(['', '## ', '> ', '- ', '| ', '**'])('escapes text after the marker "%s"', (marker) => {
    expect(renderMarkup(marker + HTML_TEXT)).toContain('&#34;&#62;&#60;img src=x&#62;');
  });

  test('escapes the TeX of a formula', () => {
    expect(renderMarkup('$$a<b$$')).toContain('<span data-tex="display">a&#60;b</span>');
  });

  test('moves punctuation into the span of the adjacent formula', () => {
    expect(renderMarkup('So ($x$), then')).toMatch(
      /<p>So <span class="no-break">\(<span data-tex="inline">x<\/span>\),<\/span> then<\/p>/,
    );
  });
});

describe('a question', () => {
  test('has the same HTML for any key until it is graded', () => {
    expect(renderQuestion({ ...singleQuestion, answerKeys: ['A'] })).toBe(
      renderQuestion(singleQuestion),
    );
  });

  test('marks graded choices with words', () => {
    const words = renderQuestion(multiQuestion, 'A,B').match(/(?<=verdict-word">)\w+/g);
    expect(words).toEqual(['Correct', 'Wrong', 'Missed']);
  });
});

describe('a solution', () => {
  test.each([
    ['A,B', ['Why your answer is wrong', 'What you missed', 'Answer']],
    ['A', ['What you missed', 'Answer']],
    ['A,D', ['Answer']],
    ['', ['Answer']],
  ])('for the response "%s" has the panels %j', (response, expectedHeadings) => {
    expect(listHeadings(renderSolution(multiQuestion, response))).toEqual(expectedHeadings);
  });

  test.each([
    ['published', 'Matches a published key'],
    ['computed', 'Key worked out by Slopewise'],
  ])('labels a %s key', (keySource, expectedLabel) => {
    expect(renderSolution({ ...singleQuestion, exam: { keySource } }, '')).toContain(expectedLabel);
  });
});

describe('figures', () => {
  test('in the pack have only finite coordinates', () => {
    const brokenQuestions = catalog.questions.filter(
      (question) => question.figure && /NaN|Infinity/.test(renderQuestion(question)),
    );
    expect(brokenQuestions).toEqual([]);
  });

  test('escape their labels and description', () => {
    const graph = createGraph([{ from: 'a', to: 'b', label: HTML_TEXT }], HTML_TEXT);
    expect(renderGraphFigure(graph)).not.toContain('<img');
  });

  test('bend opposite edges to opposite sides', () => {
    const svg = renderGraphFigure(
      createGraph([
        { from: 'a', to: 'b' },
        { from: 'b', to: 'a' },
      ]),
    );
    const controlPoints = svg.match(/Q[\d.,-]+/g);
    expect(new Set(controlPoints).size).toBe(2);
  });
});

describe('a plot figure', () => {
  function renderPlot(curve, points) {
    return renderPlotFigure({
      kind: 'plot',
      description: 'A plot',
      xRange: [-2, 2],
      yRange: [0, 2],
      xLabel: 'x',
      yLabel: 'y',
      xTicks: [],
      yTicks: [{ value: 1, label: 'k' }],
      curves: [curve],
      points,
    });
  }

  function getTickLabelY(html) {
    return Number(html.match(/y="([\d.]+)">k</)[1]);
  }

  test('lifts a tick label off a level curve that runs through it', () => {
    const crossedHtml = renderPlot({
      points: [
        [-1, 1],
        [1, 1],
      ],
    });
    const uncrossedHtml = renderPlot({
      points: [
        [0, 1],
        [1, 1],
      ],
    });
    expect(getTickLabelY(crossedHtml)).toBeLessThan(getTickLabelY(uncrossedHtml));
  });

  test('draws no dot over an arrowhead', () => {
    const html = renderPlot(
      {
        arrow: true,
        points: [
          [0, 0],
          [1, 1],
        ],
      },
      [{ x: 1, y: 1, label: 'u' }],
    );
    expect(html).not.toContain('<circle');
  });
});
