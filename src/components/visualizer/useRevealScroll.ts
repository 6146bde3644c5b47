import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves the row above the revealed view in sight. */
const CONTEXT_HEIGHT = 28;

interface RevealScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  revealView: (view: View | null) => void;
}

/** Scrolls a descendant of `contentRef` to the top, where the keypad does not cover it. */
export function useRevealScroll(): RevealScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const revealView = useCallback((view: View | null) => {
    // The scroll range grows only after the keypad has been laid out.
    requestAnimationFrame(() => {
      if (contentRef.current) {
        view?.measureLayout(contentRef.current, (_left, top) => {
          scrollRef.current?.scrollTo({ y: top - CONTEXT_HEIGHT, animated: false });
        });
      }
    });
  }, []);

  return { scrollRef, contentRef, revealView };
}
