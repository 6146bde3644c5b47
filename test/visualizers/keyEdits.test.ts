import { applyKey, BACKSPACE_KEY, LEFT_KEY, RIGHT_KEY } from '@/components/keypad/keyEdits';

function pressKeys(keys) {
  let edit = { text: '', caret: 0 };
  for (const key of keys) {
    edit = applyKey(edit.text, { start: edit.caret, end: edit.caret }, key);
  }
  return edit.text;
}

test('a function after a letter is kept apart from it', () => {
  expect(pressKeys(['a', 'sin', 'x', ')'])).toBe('a sin(x)');
});

test('backspace removes a function name with its bracket', () => {
  expect(pressKeys(['2', 'cosh', BACKSPACE_KEY])).toBe('2');
});

test('the cursor keys move the insertion point, and stop at the ends', () => {
  expect(pressKeys(['1', '3', RIGHT_KEY, LEFT_KEY, '2'])).toBe('123');
});

test('a key replaces the selection', () => {
  expect(applyKey('12.5', { start: 0, end: 4 }, '7')).toEqual({ text: '7', caret: 1 });
});
