import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Language, LOCALES } from '../domain/language';
import { useTheme } from '../theme/ThemeProvider';
import { type ColorRole, TEXT_SIZES, type TextSize } from '../theme/tokens';

const VARIANTS = {
  poster: { size: 'poster', className: 'font-bold text-poster' },
  display: { size: 'display', className: 'font-bold text-display' },
  title: { size: 'title', className: 'font-bold text-title' },
  heading: { size: 'heading', className: 'font-bold text-heading' },
  label: { size: 'label', className: 'font-semibold text-label' },
  body: { size: 'body', className: 'font-regular text-body' },
  detail: { size: 'detail', className: 'font-regular text-detail' },
  detailStrong: { size: 'detail', className: 'font-semibold text-detail' },
  caption: { size: 'caption', className: 'font-medium text-caption' },
  headingCompact: { size: 'headingCompact', className: 'font-bold text-heading-compact' },
  labelCompact: { size: 'labelCompact', className: 'font-semibold text-label-compact' },
  detailCompact: { size: 'detailCompact', className: 'font-regular text-detail-compact' },
  compact: { size: 'compact', className: 'font-semibold text-compact' },
  scoreHuge: { size: 'scoreHuge', className: 'font-score text-score-huge' },
  scoreLarge: { size: 'scoreLarge', className: 'font-score text-score-large' },
  score: { size: 'score', className: 'font-score text-score' },
  scoreLabel: { size: 'scoreLabel', className: 'font-score text-score-label' },
} satisfies Record<string, { size: TextSize; className: string }>;

export type TextVariant = keyof typeof VARIANTS;

export interface ThemedTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorRole;
  /** Selects the screen reader's voice for text that is not in the interface language. */
  language?: Language;
}

export function ThemedText({
  variant = 'body',
  color = 'foreground',
  language,
  className = '',
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  const { size, className: variantClassName } = VARIANTS[variant];
  return (
    <Text
      accessibilityLanguage={language && LOCALES[language]}
      maxFontSizeMultiplier={TEXT_SIZES[size].maxScale}
      className={`${variantClassName} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
