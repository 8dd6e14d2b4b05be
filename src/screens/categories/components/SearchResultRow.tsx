import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemLink } from '../../../components/ItemLink';
import { PlayButton } from '../../../components/PlayButton';
import { StarButton } from '../../../components/StarButton';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { findMatchingAlternative } from '../../../domain/search';
import { useLanguages } from '../../../hooks/useLanguages';
import { useProgress } from '../../../hooks/useProgress';
import { useSourceName } from '../../../hooks/useSourceName';
import { NoteText } from './NoteText';

interface SearchResultRowProps {
  item: Item;
  query: string;
}

/** Also shows the matching alternative and the note, so that the reason for a match is visible. */
export const SearchResultRow = memo(function SearchResultRow({
  item,
  query,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const categoryName = useSourceName({ type: 'category', categoryId: item.categoryId });
  const note = useProgress((state) => state.notes[item.id]);
  const alternative = findMatchingAlternative(query, item);

  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-center gap-1">
        <ItemLink item={item}>
          <ThemedText variant="label" language={target}>
            {item[target]}
          </ThemedText>
          <ThemedText variant="detail">{item[base]}</ThemedText>
          {alternative !== undefined && (
            <ThemedText variant="detail" color="foregroundMuted">
              {t('common.item.alsoSaid', { forms: alternative })}
            </ThemedText>
          )}
          <ThemedText variant="caption" color="foregroundMuted" className="pt-0.5">
            {categoryName}
            {item.dialect !== 'neutral' && ` · ${t(`common.dialectNames.${item.dialect}`)}`}
          </ThemedText>
        </ItemLink>
        <StarButton item={item} />
        <PlayButton file={getLocalized(item, 'audio', target)} text={item[target]} />
      </View>
      {note !== undefined && <NoteText note={note} />}
    </View>
  );
});
