import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { createRange } from '../../../domain/arrays';

interface ReadingProps {
  label: string;
  accessibleName: string;
  children: ReactNode;
}

function Reading({ label, accessibleName, children }: ReadingProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName}
      className="shrink flex-row items-center gap-1.5"
    >
      <ThemedText
        variant="scoreLabel"
        color="foregroundMuted"
        numberOfLines={1}
        className="shrink uppercase"
      >
        {label}
      </ThemedText>
      {children}
    </View>
  );
}

interface ScoreReadingProps {
  label: string;
  value: number | string;
}

export function ScoreReading({ label, value }: ScoreReadingProps): ReactElement {
  return (
    <Reading label={label} accessibleName={`${label}: ${value}`}>
      <ThemedText variant="score" color="reward">
        {value}
      </ThemedText>
    </Reading>
  );
}

interface CountLightsProps {
  label: string;
  value: number;
  total: number;
}

/** A lit light is filled and an unlit one is a ring, so that color is not the only difference. */
export function CountLights({ label, value, total }: CountLightsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Reading label={label} accessibleName={t('games.countOfTotal', { label, value, total })}>
      <View className="flex-row gap-1">
        {createRange(total).map((index) => (
          <View
            key={index}
            className={`h-3 w-3 rounded-full border ${index < value ? 'border-error bg-error' : 'border-foreground-muted'}`}
          />
        ))}
      </View>
    </Reading>
  );
}
