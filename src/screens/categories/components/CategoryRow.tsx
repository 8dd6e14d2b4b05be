import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BasePressable } from '../../../components/BasePressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { Category } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import type { MasterySummary } from '../../../domain/mastery';
import { useLanguages } from '../../../hooks/useLanguages';
import { usePendingNavigation } from '../../../hooks/usePendingNavigation';
import { CategoryRing } from './CategoryRing';

/** The summary's numbers are separate props, so that an answer re-renders only its category. */
interface CategoryRowProps extends MasterySummary {
  category: Category;
}

export const CategoryRow = memo(function CategoryRow({
  category,
  ...mastery
}: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base, target } = useLanguages();
  const [isOpening, openCategory] = usePendingNavigation(() =>
    navigation.navigate('CategoryDetail', { categoryId: category.id }),
  );
  const { masteredCount, itemCount } = mastery;
  const name = getLocalized(category, 'name', base);

  return (
    <BasePressable
      aria-label={`${name} · ${t('browse.mastered', { mastered: masteredCount, total: itemCount })}`}
      onPress={openCategory}
      className={`-mx-gutter flex-row items-center gap-3 px-gutter py-3 ${isOpening ? 'bg-muted-background' : 'bg-screen-background'}`}
    >
      <CategoryRing categoryId={category.id} mastery={mastery} />
      {/* With large text, the count wraps below the names. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink gap-0.5">
          <ThemedText variant="label">{name}</ThemedText>
          <ThemedText variant="detail" color="foregroundMuted">
            {getLocalized(category, 'name', target)}
          </ThemedText>
        </View>
        <ThemedText variant="detail" color="foregroundMuted">
          <ThemedText variant="detailStrong">{masteredCount}</ThemedText> / {itemCount}
        </ThemedText>
      </View>
      <ThemedIcon icon={ChevronRight} size={20} />
    </BasePressable>
  );
});
