import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { CategoryHeading } from './components/CategoryHeading';
import { SourceLayout } from './components/SourceLayout';

export function CategoryDetailScreen({
  route,
}: StaticScreenProps<{ categoryId: string }>): ReactElement {
  const { t } = useTranslation();
  const { categoryId } = route.params;
  const items = useRuntime().catalog.getCategoryItems(categoryId);

  return (
    <SourceLayout
      source={{ type: 'category', categoryId }}
      items={items}
      heading={<CategoryHeading categoryId={categoryId} />}
      practiceLabel={t('browse.practiceCategory')}
    />
  );
}
