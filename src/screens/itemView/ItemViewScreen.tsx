import type { StaticScreenProps } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { DialectBadge } from '../../components/DialectBadge';
import { IconButton } from '../../components/IconButton';
import { ItemRemarks } from '../../components/ItemRemarks';
import { PlayButton } from '../../components/PlayButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StarButton } from '../../components/StarButton';
import { ThemedText } from '../../components/ThemedText';
import { getLocalized, type Language } from '../../domain/language';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';

/** A longer word does not fit across a 320-point screen in the poster size. */
const MAX_POSTER_WORD_LENGTH = 11;

type ItemViewScreenProps = StaticScreenProps<{
  itemId: string;
  /** The language that is large on opening. Defaults to the target language. */
  largeLanguage?: Language;
}>;

/** One item in very large type, to hand to the other person. */
export function ItemViewScreen({ route }: ItemViewScreenProps): ReactElement {
  const { t } = useTranslation();
  const item = useRuntime().catalog.getItem(route.params.itemId);
  const { base, target } = useLanguages();
  const [largeLanguage, setLargeLanguage] = useState(route.params.largeLanguage ?? target);
  useKeepAwake();

  const smallLanguage = largeLanguage === target ? base : target;
  const text = item[largeLanguage];
  const file = getLocalized(item, 'audio', largeLanguage);
  const hasLongWord = text.split(' ').some((word) => word.length > MAX_POSTER_WORD_LENGTH);

  return (
    <ScreenLayout
      header={
        <ScreenHeader exit="close">
          <View className="flex-1" />
          <IconButton
            icon={ArrowUpDown}
            label={t('itemView.swap', { language: t(`common.languages.${smallLanguage}`) })}
            onPress={() => setLargeLanguage(smallLanguage)}
          />
          <StarButton item={item} />
        </ScreenHeader>
      }
      footer={
        <ScreenFooter>
          <ButtonRow>
            <PlayButton
              variant="wide"
              isSlow
              file={file}
              text={text}
              caption={t('itemView.slow')}
            />
            <PlayButton variant="wide" file={file} text={text} caption={t('itemView.play')} />
          </ButtonRow>
        </ScreenFooter>
      }
    >
      <View className="grow items-center justify-center gap-4 py-4">
        {item.dialect !== 'neutral' && <DialectBadge dialect={item.dialect} />}
        <ThemedText
          variant={hasLongWord ? 'display' : 'poster'}
          role="heading"
          language={largeLanguage}
          className="text-center"
        >
          {text}
        </ThemedText>
        <ThemedText
          variant="heading"
          color="foregroundMuted"
          language={smallLanguage}
          className="text-center"
        >
          {item[smallLanguage]}
        </ThemedText>
      </View>
      <ItemRemarks item={item} className="border-t border-outline pt-4" />
    </ScreenLayout>
  );
}
