import { type RefObject, useCallback, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

export interface AnchorScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The `onLayout` of a direct child of the scroll view. The latest child to report is the anchor. */
  setAnchor(event: LayoutChangeEvent): void;
  scrollToAnchor(): void;
}

/**
 * Scrolls toward the end of the content, but never past the anchor's top. With large text a turn
 * and its replies are taller than the screen, and `scrollToEnd` would hide the coach's line.
 */
export function useAnchorScroll(): AnchorScroll {
  const scrollRef = useRef<ScrollView>(null);
  const anchorY = useRef(0);

  const scrollToAnchor = useCallback(() => scrollRef.current?.scrollTo({ y: anchorY.current }), []);
  const setAnchor = useCallback(
    (event: LayoutChangeEvent) => {
      anchorY.current = event.nativeEvent.layout.y;
      scrollToAnchor();
    },
    [scrollToAnchor],
  );
  return { scrollRef, setAnchor, scrollToAnchor };
}
