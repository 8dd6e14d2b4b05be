import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BasePressable } from '../../../components/BasePressable';
import { getClipIcon } from '../../../components/PlayButton';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useClip } from '../../../hooks/useClip';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';

const ESSENTIAL_ITEM_IDS = [
  'first_words_slower_please',
  'first_words_i_dont_understand',
  'first_words_i_need_an_interpreter',
];

function PhraseTile({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const { status, playClip } = useClip(getLocalized(item, 'audio', target));
  const isPlaying = status === 'playing';
  const labelKey = status === 'failed' ? 'common.audio.unavailable' : 'common.audio.play';

  return (
    <BasePressable
      aria-label={t(labelKey, { text: `${item[target]} ${item[base]}` })}
      onPress={playClip}
      className={`flex-1 items-center gap-0.5 rounded-control px-1 py-2 ${isPlaying ? 'bg-primary-container' : 'bg-muted-background'}`}
    >
      <ThemedIcon
        icon={getClipIcon(status, false)}
        color={isPlaying ? 'primary' : 'foregroundMuted'}
        size={16}
      />
      <ThemedText variant="compact" language={target} className="text-center">
        {item[target]}
      </ThemedText>
      <ThemedText variant="compact" color="foregroundMuted" className="text-center">
        {item[base]}
      </ThemedText>
    </BasePressable>
  );
}

/** A screen footer with the phrases that any conversation may need. One tap plays each. */
export function EssentialPhrases(): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  return (
    <ScreenFooter className="border-t border-outline">
      <View role="toolbar" aria-label={t('quickPhrases.essentials')} className="flex-row gap-1.5">
        {ESSENTIAL_ITEM_IDS.map((itemId) => (
          <PhraseTile key={itemId} item={catalog.getItem(itemId)} />
        ))}
      </View>
    </ScreenFooter>
  );
}
