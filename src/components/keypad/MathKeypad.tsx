import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FUNCTION_NAMES } from '@/math/expression/expressionTree';
import type { KeypadLayout } from '@/visualizers/model/controls';

import { BACKSPACE_KEY, LEFT_KEY, RIGHT_KEY } from './keyEdits';
import { KeypadKey } from './KeypadKey';

const NUMBER_ROWS = [
  ['7', '8', '9', '(', ')', BACKSPACE_KEY],
  ['4', '5', '6', '×', '/', '√'],
  ['1', '2', '3', '+', '^', 'π'],
  ['−', '0', '.', 'e', LEFT_KEY, RIGHT_KEY],
];

const EDITING_ROW = ['(', ')', LEFT_KEY, RIGHT_KEY, BACKSPACE_KEY];

const FUNCTION_KEYS = ['²', ...FUNCTION_NAMES.filter((name) => name !== 'sqrt')];

interface MathKeypadProps {
  layout: KeypadLayout;
  onPressKey: (key: string) => void;
}

export function MathKeypad({ layout, onPressKey }: MathKeypadProps): ReactNode {
  const rows = layout.kind === 'symbols' ? [...layout.rows, EDITING_ROW] : NUMBER_ROWS;
  return (
    <View role="group" aria-label="Maths keypad">
      {layout.kind === 'expression' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          {[...layout.variables, ...FUNCTION_KEYS].map((key) => (
            <KeypadKey key={key} name={key} onPress={onPressKey} fitsLabel />
          ))}
        </ScrollView>
      )}
      {rows.map((row) => (
        <View key={row[0]} className="flex-row">
          {row.map((key) => (
            <KeypadKey key={key} name={key} onPress={onPressKey} />
          ))}
        </View>
      ))}
    </View>
  );
}
