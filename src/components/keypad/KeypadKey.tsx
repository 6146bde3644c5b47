import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

import { BACKSPACE_KEY, LEFT_KEY, RIGHT_KEY } from './keyEdits';

const KEY_ICONS: Partial<Record<string, IconName>> = {
  [BACKSPACE_KEY]: 'backspace-outline',
  [LEFT_KEY]: 'chevron-back',
  [RIGHT_KEY]: 'chevron-forward',
};

const SPOKEN_NAMES: Partial<Record<string, string>> = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '/': 'Divided by',
  '^': 'To the power',
  '²': 'Squared',
  '√': 'Square root',
  '.': 'Point',
  '(': 'Open bracket',
  ')': 'Close bracket',
  π: 'Pi',
  '¬': 'Not',
  '∧': 'And',
  '∨': 'Or',
  '⊕': 'Exclusive or',
  '→': 'Implies',
  '↔': 'If and only if',
  '∪': 'Union',
  '∩': 'Intersection',
  '′': 'Complement',
  Δ: 'Symmetric difference',
  '∅': 'Empty set',
  '∀': 'For all',
  '∃': 'There exists',
  '|': 'Divides',
  '…': 'Up to',
  '≠': 'Not equal to',
  '≤': 'At most',
  '≥': 'At least',
};

interface KeypadKeyProps {
  name: string;
  onPress: (name: string) => void;
  /** Sizes the key to its label instead of giving it an equal share of the row. */
  fitsLabel?: boolean;
}

export function KeypadKey({ name, onPress, fitsLabel = false }: KeypadKeyProps): ReactNode {
  const icon = KEY_ICONS[name];
  const colorClass = /^[\d.]$/.test(name) ? 'text-ink' : 'text-accent';
  return (
    <Pressable
      role="button"
      aria-label={SPOKEN_NAMES[name] ?? name}
      onPress={() => onPress(name)}
      className={`h-11 p-0.5 active:opacity-50 ${fitsLabel ? 'min-w-12' : 'flex-1'}`}
    >
      <View className="flex-1 items-center justify-center rounded-xl bg-page px-2.5">
        {icon ? (
          <Icon name={icon} color="quiet" />
        ) : (
          <Text maxFontSizeMultiplier={1.3} className={`font-math text-[18px] ${colorClass}`}>
            {name === '²' ? '□²' : name}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
