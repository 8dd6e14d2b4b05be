import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { TEXT_SIZES, type TextSize } from '../../theme/tokens';

/** Above this font scale, long words no longer fit a column of half the screen's width. */
const MAX_TWO_COLUMN_SCALE = 1.3;

interface LargeText {
  isLargeText: boolean;
  /** The `onLayout` handler of one line of text in `textSize`. */
  measureLine(event: LayoutChangeEvent): void;
}

/** Measures the font scale, which follows a change of the system setting without a restart. */
export function useLargeText(textSize: TextSize): LargeText {
  const [isLargeText, setIsLargeText] = useState(false);
  const maxLineHeight = TEXT_SIZES[textSize].lineHeight * MAX_TWO_COLUMN_SCALE;
  return {
    isLargeText,
    measureLine: (event) => setIsLargeText(event.nativeEvent.layout.height > maxLineHeight),
  };
}
