import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenTitle } from '../../../components/ScreenTitle';
import { summarizeMastery } from '../../../domain/mastery';
import { useProgress } from '../../../hooks/useProgress';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSourceName } from '../../../hooks/useSourceName';
import { CategoryRing } from './CategoryRing';

export function CategoryHeading({ categoryId }: { categoryId: string }): ReactElement {
  const { t } = useTranslation();
  const name = useSourceName({ type: 'category', categoryId });
  const items = useRuntime().catalog.getCategoryItems(categoryId);
  const itemProgress = useProgress((state) => state.itemProgress);
  const mastery = summarizeMastery(items, itemProgress);

  return (
    <View className="flex-row items-center gap-3">
      <ScreenTitle
        className="flex-1"
        title={name}
        subtitle={t('browse.mastered', { mastered: mastery.masteredCount, total: items.length })}
      />
      <CategoryRing size="large" categoryId={categoryId} mastery={mastery} />
    </View>
  );
}
