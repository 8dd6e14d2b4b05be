import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectionIndicator } from '../../../components/SelectionIndicator';
import { SpringPressable } from '../../../components/SpringPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { type Direction, getLanguagePair, LOCALES } from '../../../domain/language';

interface DirectionCardProps {
  direction: Direction;
  isSelected: boolean;
  onPress(): void;
}

/** Written in the direction's own base language, whatever the interface language is. */
export function DirectionCard({
  direction,
  isSelected,
  onPress,
}: DirectionCardProps): ReactElement {
  const locale = LOCALES[getLanguagePair(direction).base];
  const t = useTranslation().i18n.getFixedT(locale);
  const stateClassName = isSelected
    ? 'border-primary bg-primary-container'
    : 'border-outline bg-card-background';

  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${t('onboarding.cardTitle')}. ${t('onboarding.cardSubtitle')}`}
      accessibilityLanguage={locale}
      onPress={onPress}
      className={`gap-4 rounded-card border-2 p-5 ${stateClassName}`}
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <ThemedText variant="heading">{t('onboarding.cardTitle')}</ThemedText>
          <ThemedText color="foregroundMuted">{t('onboarding.cardSubtitle')}</ThemedText>
        </View>
        <SelectionIndicator isSelected={isSelected} />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <View
          className={`rounded-tag px-3 py-1.5 ${isSelected ? 'bg-screen-background' : 'bg-muted-background'}`}
        >
          <ThemedText variant="detailStrong">{t('onboarding.exampleBase')}</ThemedText>
        </View>
        <ThemedIcon icon={ArrowRight} size={16} />
        <View className="rounded-tag bg-foreground px-3 py-1.5">
          <ThemedText variant="detailStrong" color="foregroundInverse">
            {t('onboarding.exampleTarget')}
          </ThemedText>
        </View>
      </View>
    </SpringPressable>
  );
}
