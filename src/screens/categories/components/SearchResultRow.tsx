import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemLink } from '../../../components/ItemLink';
import { PlayButton } from '../../../components/PlayButton';
import { StarButton } from '../../../components/StarButton';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useProgress } from '../../../hooks/useProgress';
import { useSourceName } from '../../../hooks/useSourceName';
import { NoteText } from './NoteText';

/** Shows every text that search reads, so that the reason for a match is always visible. */
export const SearchResultRow = memo(function SearchResultRow({
  item,
}: {
  item: Item;
}): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const categoryName = useSourceName({ type: 'category', categoryId: item.categoryId });
  const note = useProgress((state) => state.notes[item.id]);
  const alternatives = [target, base].flatMap(
    (language) => getLocalized(item, 'alternatives', language) ?? [],
  );

  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-center gap-1">
        <ItemLink item={item}>
          <ThemedText variant="label" language={target}>
            {item[target]}
          </ThemedText>
          <ThemedText variant="detail" color="foregroundMuted">
            {item[base]}
          </ThemedText>
        </ItemLink>
        <StarButton item={item} />
        <PlayButton file={getLocalized(item, 'audio', target)} text={item[target]} />
      </View>
      <ThemedText variant="caption" color="foregroundMuted" className="-mt-1">
        <ThemedText variant="caption">
          {categoryName}
          {item.dialect !== 'neutral' && ` · ${t(`common.dialectNames.${item.dialect}`)}`}
        </ThemedText>
        {alternatives.length > 0 &&
          ` · ${t('common.item.alsoSaid', { forms: alternatives.join(' · ') })}`}
      </ThemedText>
      {note !== undefined && <NoteText note={note} />}
    </View>
  );
});
