import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DialectBadge } from '../../../components/DialectBadge';
import { IconButton } from '../../../components/IconButton';
import { ItemLink } from '../../../components/ItemLink';
import { ItemRemarks } from '../../../components/ItemRemarks';
import { PlayButton } from '../../../components/PlayButton';
import { StarButton } from '../../../components/StarButton';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useProgress } from '../../../hooks/useProgress';
import { NoteText } from './NoteText';

interface ItemDetailRowProps {
  item: Item;
  onEditNote(item: Item): void;
}

export const ItemDetailRow = memo(function ItemDetailRow({
  item,
  onEditNote,
}: ItemDetailRowProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const note = useProgress((state) => state.notes[item.id]);
  const noteLabelKey = note === undefined ? 'browse.note.add' : 'browse.note.edit';

  return (
    <View className="gap-2 py-3">
      <View className="flex-row">
        <ItemLink item={item}>
          <View className="flex-row items-center gap-3">
            <ThemedText variant="detail" color="foregroundMuted" className="flex-1">
              {item[base]}
            </ThemedText>
            <DialectBadge dialect={item.dialect} />
          </View>
          <ThemedText variant="heading" language={target}>
            {item[target]}
          </ThemedText>
        </ItemLink>
      </View>
      <ItemRemarks item={item} />
      {note !== undefined && <NoteText note={note} />}
      <View className="-mr-3 flex-row flex-wrap items-center gap-2 pt-1">
        {[base, target].map((language) => (
          <PlayButton
            key={language}
            file={getLocalized(item, 'audio', language)}
            text={item[language]}
            caption={language.toUpperCase()}
          />
        ))}
        <View className="grow flex-row justify-end">
          <IconButton
            icon={PencilLine}
            label={t(noteLabelKey, { text: item[base] })}
            onPress={() => onEditNote(item)}
          />
          <StarButton item={item} />
        </View>
      </View>
    </View>
  );
});
