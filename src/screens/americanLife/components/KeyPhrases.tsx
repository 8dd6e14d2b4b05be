import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemRow } from '../../../components/ItemRow';
import { MenuGroup } from '../../../components/MenuGroup';
import { ThemedText } from '../../../components/ThemedText';
import { getLanguagePair } from '../../../domain/language';
import { useRuntime } from '../../../hooks/useRuntime';

/** These phrases are said in English, whichever language the user is learning. */
const PHRASE_LANGUAGES = getLanguagePair('es_to_en');

export function KeyPhrases({ itemIds }: { itemIds: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  return (
    <View className="gap-1 pt-2">
      <ThemedText variant="heading" role="heading">
        {t('americanLife.keyPhrases')}
      </ThemedText>
      <ThemedText variant="detail" color="foregroundMuted">
        {t('americanLife.keyPhrasesHint')}
      </ThemedText>
      <MenuGroup>
        {itemIds.map((itemId) => (
          <ItemRow key={itemId} item={catalog.getItem(itemId)} languages={PHRASE_LANGUAGES} />
        ))}
      </MenuGroup>
    </View>
  );
}
