import { FUNCTION_NAMES, isFunctionName } from '@/math/expression/expressionTree';

export interface Selection {
  start: number;
  end: number;
}

export interface TextEdit {
  text: string;
  caret: number;
}

export const BACKSPACE_KEY = 'Backspace';
export const LEFT_KEY = 'Cursor left';
export const RIGHT_KEY = 'Cursor right';

/** A call opening is deleted whole, as it was inserted. */
const LAST_TOKEN = new RegExp(`((${FUNCTION_NAMES.join('|')}|√)\\(|[^])$`, 'u');

function getInsertedText(key: string, textBefore: string): string {
  if (!isFunctionName(key)) {
    return key === '√' ? '√(' : key;
  }
  // The space keeps "a" then "sin" from being read as the name "asin".
  const separator = /[a-z]$/i.test(textBefore) ? ' ' : '';
  return `${separator}${key}(`;
}

export function applyKey(text: string, selection: Selection, key: string): TextEdit {
  const textBefore = text.slice(0, selection.start);
  const textAfter = text.slice(selection.end);
  const hasSelection = textBefore.length + textAfter.length < text.length;
  const caretStep = hasSelection ? 0 : 1;
  switch (key) {
    case LEFT_KEY:
      return { text, caret: Math.max(0, textBefore.length - caretStep) };
    case RIGHT_KEY:
      return { text, caret: Math.min(text.length, selection.end + caretStep) };
    case BACKSPACE_KEY: {
      const prefix = hasSelection ? textBefore : textBefore.replace(LAST_TOKEN, '');
      return { text: prefix + textAfter, caret: prefix.length };
    }
    default: {
      const prefix = textBefore + getInsertedText(key, textBefore);
      return { text: prefix + textAfter, caret: prefix.length };
    }
  }
}
