import type { StaticScreenProps } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { CategoryPicker } from '../../components/CategoryPicker';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ThemedText } from '../../components/ThemedText';
import { AUDIO_RATES, DRIVING_LENGTHS_MINUTES } from '../../domain/preferences';
import type { StudySource } from '../../domain/studySource';
import { XP_AWARDS } from '../../domain/xp';
import { RoundGuide } from './components/RoundGuide';
import { SetupSection } from './components/SetupSection';
import { useDrivingSetup } from './useDrivingSetup';

const [ONE_LESSON_MINUTES] = DRIVING_LENGTHS_MINUTES;

export function DrivingSetupScreen({
  route,
}: StaticScreenProps<{ source?: StudySource } | undefined>): ReactElement {
  const { t } = useTranslation();
  const setup = useDrivingSetup(route.params?.source);
  const { source } = setup;

  return (
    <ScreenLayout
      header={<ScreenHeader />}
      contentClassName="gap-4"
      footer={
        <ScreenFooter>
          <ActionButton icon={Play} label={t('driving.setup.start')} onPress={setup.startDrive} />
        </ScreenFooter>
      }
    >
      <ScreenTitle title={t('driving.setup.title')} subtitle={t('driving.setup.subtitle')} />
      {source.type === 'category' ? (
        <CategoryPicker categoryId={source.categoryId} onSelectCategory={setup.setCategoryId} />
      ) : (
        <SetupSection title={t('driving.setup.list')}>
          <ThemedText variant="heading">{setup.sourceName}</ThemedText>
        </SetupSection>
      )}
      <SetupSection title={t('driving.setup.speed')}>
        <SegmentedControl
          label={t('driving.setup.speed')}
          options={AUDIO_RATES}
          value={setup.rate}
          getOptionLabel={(rate) => `${rate}×`}
          onChange={setup.setRate}
        />
      </SetupSection>
      <SetupSection title={t('driving.setup.length')}>
        <SegmentedControl
          label={t('driving.setup.length')}
          options={DRIVING_LENGTHS_MINUTES}
          value={setup.lengthMinutes}
          getOptionLabel={(minutes) =>
            minutes === ONE_LESSON_MINUTES
              ? t('driving.setup.oneLesson')
              : t('driving.setup.minutes', { minutes })
          }
          onChange={setup.setLengthMinutes}
        />
        <ThemedText variant="caption" color="foregroundMuted">
          {t('driving.setup.lengthHint', { xp: XP_AWARDS.drivingLesson })}
        </ThemedText>
      </SetupSection>
      <SetupSection title={t('driving.setup.rounds')}>
        <RoundGuide />
      </SetupSection>
    </ScreenLayout>
  );
}
