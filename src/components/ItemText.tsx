import type { ReactElement } from 'react';

import type { Item } from '../domain/content';
import type { LanguagePair } from '../domain/language';
import { type TextVariant, ThemedText } from './ThemedText';

interface ItemTextProps {
  item: Item;
  languages: LanguagePair;
  targetVariant?: TextVariant;
}

/** An item in the target language, above its translation. */
export function ItemText({
  item,
  languages: { base, target },
  targetVariant = 'label',
}: ItemTextProps): ReactElement {
  return (
    <>
      <ThemedText variant={targetVariant} language={target}>
        {item[target]}
      </ThemedText>
      <ThemedText variant="detail" color="foregroundMuted">
        {item[base]}
      </ThemedText>
    </>
  );
}
