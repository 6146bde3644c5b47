import type { NativeSyntheticEvent } from 'react-native';

import type { Point } from '@/visualizers/model/marks';

type KeyEvent = NativeSyntheticEvent<{ key: string }>;

/** Screen directions, with y pointing down. */
export const ARROW_DIRECTIONS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** Returns the props that make a view focusable and report hardware arrow keys. */
export function createArrowKeyProps(onArrow: (direction: Point) => void): {
  tabIndex: 0;
  onKeyDown: (event: KeyEvent) => void;
} {
  return {
    tabIndex: 0,
    onKeyDown: (event) => {
      const direction = ARROW_DIRECTIONS[event.nativeEvent.key];
      if (direction) {
        event.preventDefault();
        onArrow(direction);
      }
    },
  };
}
