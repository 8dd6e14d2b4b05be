import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import Diamond from 'lucide-react-native/icons/diamond';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ear from 'lucide-react-native/icons/ear';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { getLocalized } from '../../../domain/language';
import type { SessionType } from '../../../domain/xp';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import { useDateFormatter } from '../useDateFormatter';
import type { RecentSession } from '../useRecentSessions';

const SESSION_FORMATS = {
  training: { icon: Dumbbell, nameKey: 'progress.sessions.training', scoreUnit: 'answers' },
  driving: { icon: CarFront, nameKey: 'home.driving.title', scoreUnit: 'phrases' },
  streetball: { icon: Target, nameKey: 'games.streetball.name', scoreUnit: 'hits' },
  bases: { icon: Diamond, nameKey: 'games.bases.name', scoreUnit: 'runs' },
  derby: { icon: Timer, nameKey: 'games.derby.name', scoreUnit: 'homeRuns' },
  conversation: { icon: MessageCircle, nameKey: 'games.conversation.name', scoreUnit: 'answers' },
  life: { icon: Landmark, nameKey: 'americanLife.title', scoreUnit: 'answers' },
  listening: { icon: Ear, nameKey: 'home.listening.title', scoreUnit: 'answers' },
} as const satisfies Record<SessionType, { icon: LucideIcon; nameKey: string; scoreUnit: string }>;

export function SessionRow({ record, endDate }: RecentSession): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { base } = useLanguages();
  const formatDate = useDateFormatter();
  const { icon, nameKey, scoreUnit } = SESSION_FORMATS[record.type];
  // `getCategory` would throw for the id of a category that is no longer bundled.
  const category = catalog.categories.find(({ id }) => id === record.categoryId);
  const details = [
    formatDate(endDate),
    ...(category ? [getLocalized(category, 'name', base)] : []),
    t(`progress.sessions.scores.${scoreUnit}`, { count: record.score }),
  ];

  return (
    <View accessible className="flex-row items-center gap-4 py-3">
      <ThemedIcon icon={icon} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <ThemedText variant="label" className="shrink">
            {t(nameKey)}
          </ThemedText>
          <ThemedText variant="detailStrong" color="onRewardContainer">
            {t('progress.sessions.xpEarned', { xp: record.xpEarned })}
          </ThemedText>
        </View>
        <ThemedText variant="detail" color="foregroundMuted">
          {details.join(' · ')}
        </ThemedText>
      </View>
    </View>
  );
}
