import { parseInlineMarkup, parseMarkup } from '@/study/content/parseMarkup';

const createText = (content, bold = false) => ({ kind: 'text', content, bold });
const createMath = (content, bold = false) => ({ kind: 'math', content, bold });

test('splits inline math from text', () => {
  expect(parseInlineMarkup('Let $x=1$.')).toEqual([
    createText('Let '),
    createMath('x=1'),
    createText('.'),
  ]);
});

test('carries bold across inline math', () => {
  expect(parseInlineMarkup('**not $x$**!')).toEqual([
    createText('not ', true),
    createMath('x', true),
    createText('!'),
  ]);
});

test('does not read asterisks inside math as bold', () => {
  expect(parseInlineMarkup('$A^{**}$')).toEqual([createMath('A^{**}')]);
});

test('splits a paragraph at a display formula', () => {
  expect(parseMarkup('Solve $$ x^2=4 $$ for it.')).toEqual([
    { kind: 'paragraph', spans: [createText('Solve')] },
    { kind: 'formula', tex: 'x^2=4' },
    { kind: 'paragraph', spans: [createText('for it.')] },
  ]);
});

test('joins single line breaks and splits at blank lines', () => {
  const spans = parseMarkup('One\ntwo\n\nThree').map((block) => block.spans);
  expect(spans).toEqual([[createText('One two')], [createText('Three')]]);
});

test.each([
  ['## Title', 'heading'],
  ['> Title', 'callout'],
])('reads "%s" as a %s', (markup, kind) => {
  expect(parseMarkup(markup)).toEqual([{ kind, spans: [createText('Title')] }]);
});

test.each([
  ['- a\n- b', false],
  ['1. a\n2. b', true],
])('reads %j as a list with ordered = %s', (markup, ordered) => {
  expect(parseMarkup(markup)).toEqual([
    { kind: 'list', ordered, items: [[createText('a')], [createText('b')]] },
  ]);
});

test('keeps an absolute value inside its table cell', () => {
  expect(parseMarkup('| x | $|x|$ |\n| 1 | 2 |')).toEqual([
    {
      kind: 'table',
      header: [[createText('x')], [createMath('|x|')]],
      rows: [[[createText('1')], [createText('2')]]],
    },
  ]);
});

test('returns no blocks for blank markup', () => {
  expect(parseMarkup(' \n ')).toEqual([]);
});
