import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { MAX_QUERY_LENGTH } from '../../../domain/search';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { BrowseCategoriesButton } from './BrowseCategoriesButton';
import { Chip } from './Chip';

interface SearchEmptyStateProps {
  status: 'blank' | 'notFound' | 'tooLong';
  onChangeQuery(query: string): void;
}

export function SearchEmptyState({ status, onChangeQuery }: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`browse.search.${status}.title`);
  const examples = Object.values(t('browse.search.examples', { returnObjects: true }));
  useAnnouncement(status === 'blank' ? null : title);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-gutter">
      <EmptyState
        icon={status === 'blank' ? Search : SearchX}
        title={title}
        message={t(`browse.search.${status}.message`, { max: MAX_QUERY_LENGTH })}
      >
        {status === 'blank' ? (
          <View className="flex-row flex-wrap justify-center gap-2 self-stretch">
            {examples.map((example) => (
              <Chip key={example} label={example} onPress={() => onChangeQuery(example)} />
            ))}
          </View>
        ) : (
          <BrowseCategoriesButton />
        )}
      </EmptyState>
    </ScrollView>
  );
}
