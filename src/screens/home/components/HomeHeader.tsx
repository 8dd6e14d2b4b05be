import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StreakFlame } from '../../../components/art/StreakFlame';
import { IconButton } from '../../../components/IconButton';
import { ThemedText } from '../../../components/ThemedText';
import { useStreak } from '../../../hooks/useStreak';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const streak = useStreak();
  const streakUnit = t('home.streak', { count: streak });

  return (
    <View className="min-h-14 flex-row items-center pl-gutter pr-2">
      <View
        accessible
        role="img"
        aria-label={`${streak} ${streakUnit}`}
        className="flex-1 flex-row flex-wrap items-center gap-x-1.5"
      >
        <StreakFlame isLit={streak > 0} />
        <ThemedText variant="heading">{streak}</ThemedText>
        <ThemedText variant="detail" color="foregroundMuted" className="shrink">
          {streakUnit}
        </ThemedText>
      </View>
      <IconButton
        icon={Search}
        color="foreground"
        label={t('home.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon={Settings}
        color="foreground"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
