import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns a ref for a scroll view that goes back to its top whenever `pageKey` changes. */
export function useScrollReset(pageKey: string | number): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageKey]);
  return scrollRef;
}
