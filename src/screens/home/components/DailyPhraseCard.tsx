import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemLink } from '../../../components/ItemLink';
import { ItemText } from '../../../components/ItemText';
import { PlayButton } from '../../../components/PlayButton';
import { ThemedText } from '../../../components/ThemedText';
import { selectDailyPhrase } from '../../../domain/dailyPhrase';
import { getLocalized } from '../../../domain/language';
import { useCurrentCategory } from '../../../hooks/useCurrentCategory';
import { useLanguages } from '../../../hooks/useLanguages';
import { useProgress } from '../../../hooks/useProgress';
import { useRuntime } from '../../../hooks/useRuntime';

export function DailyPhraseCard(): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { base, target } = useLanguages();
  const today = useProgress((state) => state.today);
  const item = selectDailyPhrase(catalog.getCategoryItems(useCurrentCategory().id), today);

  return (
    <View className="mt-2 flex-row items-center gap-3 rounded-card bg-muted-background p-4">
      <ItemLink item={item}>
        <ThemedText variant="caption" color="foregroundMuted">
          {t('home.dailyPhrase')}
        </ThemedText>
        <ItemText item={item} languages={{ base, target }} targetVariant="heading" />
      </ItemLink>
      <PlayButton variant="raised" file={getLocalized(item, 'audio', target)} text={item[target]} />
    </View>
  );
}
