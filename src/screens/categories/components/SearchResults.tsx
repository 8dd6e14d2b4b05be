import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../theme/ThemeProvider';
import { useSearchResult } from '../useSearchResult';
import { ItemList } from './ItemList';
import { SearchEmptyState } from './SearchEmptyState';
import { SearchResultRow } from './SearchResultRow';

const INITIAL_ROW_COUNT = 7;
/** Off-screen rows would delay the next keystroke, which discards them. */
const INITIAL_VIEWPORT_COUNT = 2;

interface SearchResultsProps {
  query: string;
  onChangeQuery(query: string): void;
}

function ResultSummary({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <ThemedText variant="detailStrong" color="foregroundMuted" className="pt-3">
      {text}
    </ThemedText>
  );
}

export function SearchResults({ query, onChangeQuery }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const result = useSearchResult(query);

  if (result === null) {
    return (
      <View className="py-10">
        <ActivityIndicator aria-label={t('browse.search.loading')} color={colors.primary} />
      </View>
    );
  }
  if (!('items' in result)) {
    return <SearchEmptyState status={result.status} onChangeQuery={onChangeQuery} />;
  }
  const summary = t(`browse.search.${result.status}`, { count: result.items.length });
  return (
    <ItemList
      // A new list for each query starts at its top, and with only the initial rows.
      key={query}
      items={result.items}
      header={<ResultSummary text={summary} />}
      initialRowCount={INITIAL_ROW_COUNT}
      initialViewportCount={INITIAL_VIEWPORT_COUNT}
      renderItem={({ item }) => <SearchResultRow item={item} query={query} />}
    />
  );
}
