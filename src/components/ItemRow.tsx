import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Item } from '../domain/content';
import { getLocalized, type LanguagePair } from '../domain/language';
import { useLanguages } from '../hooks/useLanguages';
import { ItemLink } from './ItemLink';
import { ItemText } from './ItemText';
import { PlayButton } from './PlayButton';

interface ItemRowProps {
  item: Item;
  leading?: ReactNode;
  /** Replaces the languages of the learning direction. */
  languages?: LanguagePair;
}

/** An item in the target language, with its translation and its audio. */
export function ItemRow({ item, leading, languages }: ItemRowProps): ReactElement {
  const profileLanguages = useLanguages();
  const { base, target } = languages ?? profileLanguages;
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      {leading}
      <ItemLink item={item} largeLanguage={target}>
        <ItemText item={item} languages={{ base, target }} />
      </ItemLink>
      <PlayButton file={getLocalized(item, 'audio', target)} text={item[target]} />
    </View>
  );
}
