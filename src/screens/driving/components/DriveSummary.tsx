import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldEmblem } from '../../../components/art/FieldEmblem';
import { ResultLayout } from '../../../components/result/ResultLayout';
import { XP_AWARDS } from '../../../domain/xp';
import { useHomeAction } from '../../../hooks/useHomeAction';
import type { DrivingResult } from '../../../playback/drivingState';
import { HeardItems } from './HeardItems';

export function DriveSummary({ result }: { result: DrivingResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const homeAction = useHomeAction();
  const { endReason, completedLessonCount, xpEarned, heardItems } = result;
  const hasAudioFailed = endReason === 'audioUnavailable';
  const outcome = completedLessonCount > 0 ? endReason : 'incomplete';

  return (
    <ResultLayout
      illustration={<FieldEmblem icon={hasAudioFailed ? VolumeOff : CarFront} />}
      title={t(`driving.result.${hasAudioFailed ? endReason : outcome}.title`)}
      subtitle={t(`driving.result.${outcome}.subtitle`, { xp: XP_AWARDS.drivingLesson })}
      isCelebration={outcome === 'finished'}
      primaryStatistic={{
        label: t('driving.result.lessons', { count: completedLessonCount }),
        value: completedLessonCount,
      }}
      secondaryStatistic={{
        label: t('driving.result.heardCount', { count: heardItems.length }),
        value: heardItems.length,
      }}
      xpEarned={xpEarned}
      secondaryAction={homeAction}
      primaryAction={{ label: t('driving.result.again'), onPress: navigation.goBack }}
    >
      {heardItems.length > 0 && <HeardItems items={heardItems} />}
    </ResultLayout>
  );
}
