export interface InlineSpan {
  kind: 'text' | 'math';
  content: string;
  bold: boolean;
}

export type MarkupBlock =
  | { kind: 'paragraph' | 'heading' | 'callout'; spans: InlineSpan[] }
  | { kind: 'formula'; tex: string }
  | { kind: 'list'; ordered: boolean; items: InlineSpan[][] }
  | { kind: 'table'; header: InlineSpan[][]; rows: InlineSpan[][][] };

const DISPLAY_FORMULA = /\$\$([^]+?)\$\$/;
const INLINE_DELIMITER = /(\$[^$]+\$|\*\*)/;
const LIST_MARKER = /^(?:-|\d+\.) /;

/** Splits text at `$inline math$` and `**bold**` delimiters. */
export function parseInlineMarkup(text: string): InlineSpan[] {
  const spans: InlineSpan[] = [];
  let bold = false;
  for (const token of text.split(INLINE_DELIMITER)) {
    if (token === '**') {
      bold = !bold;
    } else if (INLINE_DELIMITER.test(token)) {
      spans.push({ kind: 'math', content: token.slice(1, -1), bold });
    } else if (token !== '') {
      spans.push({ kind: 'text', content: token, bold });
    }
  }
  return spans;
}

function parseTableRow(line: string): InlineSpan[][] {
  // A pipe inside inline math is an absolute value, not a cell border.
  const cells = line.match(/(?:\$[^$]+\$|[^|])+/g) ?? [];
  return cells.map((cell) => parseInlineMarkup(cell.trim()));
}

function parseTextBlock(text: string): MarkupBlock {
  const lines = text.split('\n').map((line) => line.trim());
  if (text.startsWith('## ')) {
    return { kind: 'heading', spans: parseInlineMarkup(text.slice(3)) };
  }
  if (text.startsWith('> ')) {
    return { kind: 'callout', spans: parseInlineMarkup(text.slice(2)) };
  }
  if (lines.every((line) => line.startsWith('|'))) {
    const [header, ...rows] = lines.map(parseTableRow);
    return { kind: 'table', header, rows };
  }
  if (lines.every((line) => LIST_MARKER.test(line))) {
    const items = lines.map((line) => parseInlineMarkup(line.replace(LIST_MARKER, '')));
    return { kind: 'list', ordered: !text.startsWith('-'), items };
  }
  return { kind: 'paragraph', spans: parseInlineMarkup(lines.join(' ')) };
}

function parseTextBlocks(text: string): MarkupBlock[] {
  return text
    .split(/\n\s*\n/)
    .map((block) => block.trim())
    .filter((block) => block !== '')
    .map(parseTextBlock);
}

/** Parses the markup of notes and stems. The grammar is in docs/content.md. */
export function parseMarkup(markup: string): MarkupBlock[] {
  // split() puts each captured formula at an odd index.
  return markup.split(DISPLAY_FORMULA).flatMap((part, index): MarkupBlock[] => {
    const isFormula = index % 2 === 1;
    return isFormula ? [{ kind: 'formula', tex: part.trim() }] : parseTextBlocks(part);
  });
}
