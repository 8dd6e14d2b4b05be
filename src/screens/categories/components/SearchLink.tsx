import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BasePressable } from '../../../components/BasePressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';

/** Looks like the search field, and opens the screen that has it. */
export function SearchLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BasePressable
      onPress={() => navigation.navigate('Search')}
      className="min-h-12 flex-row items-center gap-3 rounded-control bg-muted-background px-3 py-2"
    >
      <ThemedIcon icon={Search} size={20} />
      <ThemedText color="foregroundMuted" numberOfLines={1} className="flex-1">
        {t('browse.search.label')}
      </ThemedText>
    </BasePressable>
  );
}
