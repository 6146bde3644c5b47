import { getPresetNameError } from '@/study/presets';

test.each(['a', ` ${'a'.repeat(40)} `, '📐'.repeat(40), '<img src=x>'])(
  'accepts the name "%s"',
  (name) => {
    expect(getPresetNameError(name)).toBeNull();
  },
);

test('rejects a blank name', () => {
  expect(getPresetNameError('  ')).toBe('Give the preset a name');
});

test('rejects a name of 41 characters', () => {
  expect(getPresetNameError('a'.repeat(41))).toContain('40 characters');
});
