import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppLogo } from '../../components/art/AppLogo';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import { DIRECTIONS, getLanguagePair, LOCALES } from '../../domain/language';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { DirectionCard } from './components/DirectionCard';

export function OnboardingScreen(): ReactElement {
  const { actions } = useRuntime().progress;
  const deviceDirection = useSetting('direction');
  const [direction, setDirection] = useState(deviceDirection);
  const t = useTranslation().i18n.getFixedT(LOCALES[getLanguagePair(direction).base]);
  const directions = [deviceDirection, ...DIRECTIONS.filter((other) => other !== deviceDirection)];

  return (
    <ScreenLayout
      contentClassName="gap-3 pt-8"
      footer={
        <ScreenFooter>
          <ActionButton
            label={t('common.continue')}
            onPress={() => actions.createProfile(direction)}
          />
        </ScreenFooter>
      }
    >
      <AppLogo size={64} />
      <ThemedText variant="display" role="heading" className="pt-3">
        {t('onboarding.title')}
      </ThemedText>
      <ThemedText color="foregroundMuted">{t('onboarding.subtitle')}</ThemedText>
      <View role="radiogroup" className="gap-3 pt-4">
        {directions.map((option) => (
          <DirectionCard
            key={option}
            direction={option}
            isSelected={option === direction}
            onPress={() => setDirection(option)}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}
