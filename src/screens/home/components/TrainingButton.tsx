import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpringPressable } from '../../../components/SpringPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { getItemProgress, isSeen, type ProgressByItemId } from '../../../domain/mastery';
import { isAskable } from '../../../domain/questions';
import { useCurrentCategory } from '../../../hooks/useCurrentCategory';
import { useLanguages } from '../../../hooks/useLanguages';
import { useProgress } from '../../../hooks/useProgress';
import { useRuntime } from '../../../hooks/useRuntime';
import { SHADOWS } from '../../../theme/tokens';

function getSessionKind(
  categoryItems: readonly Item[],
  progressById: ProgressByItemId,
): 'first' | 'review' | 'reviewOnly' {
  if (!Object.values(progressById).some(isSeen)) {
    return 'first';
  }
  const hasNewItems = categoryItems.some(
    (item) => !isSeen(getItemProgress(progressById, item)) && isAskable(item),
  );
  return hasNewItems ? 'review' : 'reviewOnly';
}

export function TrainingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base } = useLanguages();
  const category = useCurrentCategory();
  const categoryItems = useRuntime().catalog.getCategoryItems(category.id);
  const itemProgress = useProgress((state) => state.itemProgress);
  const sessionKind = getSessionKind(categoryItems, itemProgress);

  return (
    <SpringPressable
      onPress={() => navigation.navigate('Training', { source: { type: 'review' } })}
      className="flex-row items-center gap-3 rounded-card bg-primary p-5"
      style={SHADOWS.primary}
    >
      <View className="flex-1 gap-0.5">
        <ThemedText variant="heading" color="onPrimary">
          {t('home.training.title')}
        </ThemedText>
        <ThemedText variant="detail" color="onPrimary">
          {t(`home.training.${sessionKind}`, { category: getLocalized(category, 'name', base) })}
        </ThemedText>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-on-primary pl-0.5">
        <ThemedIcon icon={Play} color="primary" fill="primary" size={18} />
      </View>
    </SpringPressable>
  );
}
