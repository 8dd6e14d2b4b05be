import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { BasePressable } from '../../../components/BasePressable';
import { ContentCard } from '../../../components/ContentCard';
import { DialectBadge } from '../../../components/DialectBadge';
import { ItemRemarks } from '../../../components/ItemRemarks';
import { PlayButton } from '../../../components/PlayButton';
import { StarButton } from '../../../components/StarButton';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import { SHADOWS } from '../../../theme/tokens';

const STACKED_CARD_CLASS_NAME =
  'h-2 rounded-t-card border-x border-t border-outline bg-card-background';

interface CardFaceProps {
  item: Item;
  onFlip(): void;
}

function CardFront({ item, onFlip }: CardFaceProps): ReactElement {
  const { t } = useTranslation();
  const { base } = useLanguages();
  return (
    <BasePressable
      onPress={onFlip}
      className="grow items-center justify-center gap-5 px-5 pb-12 pt-4"
    >
      <ThemedText variant="display" className="text-center">
        {item[base]}
      </ThemedText>
      <View className="flex-row items-center gap-2">
        <ThemedIcon icon={RotateCw} size={16} />
        <ThemedText variant="detail" color="foregroundMuted" className="shrink">
          {t('training.flipHint')}
        </ThemedText>
      </View>
    </BasePressable>
  );
}

function CardBack({ item, onFlip }: CardFaceProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const file = getLocalized(item, 'audio', target);
  return (
    <View className="grow px-5 pb-5">
      <BasePressable
        accessibilityHint={t('training.flipBackHint')}
        onPress={onFlip}
        className="grow justify-end gap-2 pb-5 pt-2"
      >
        <ThemedText color="foregroundMuted" className="text-center">
          {item[base]}
        </ThemedText>
        <ThemedText variant="display" language={target} className="text-center">
          {item[target]}
        </ThemedText>
      </BasePressable>
      <View className="grow pb-4">
        <View className="flex-row items-center justify-center gap-3">
          <PlayButton variant="large" file={file} text={item[target]} />
          <PlayButton variant="round" isSlow file={file} text={item[target]} />
        </View>
      </View>
      <ItemRemarks item={item} className="border-t border-outline pt-4" />
    </View>
  );
}

interface FlashcardProps extends CardFaceProps {
  cardIndex: number;
  cardCount: number;
  isFlipped: boolean;
  rotationDegrees: SharedValue<number>;
}

export function Flashcard({
  item,
  cardIndex,
  cardCount,
  isFlipped,
  rotationDegrees,
  onFlip,
}: FlashcardProps): ReactElement {
  const { t } = useTranslation();
  const { base } = useLanguages();
  const category = getLocalized(useRuntime().catalog.getCategory(item.categoryId), 'name', base);
  const remainingCount = cardCount - cardIndex - 1;
  const Face = isFlipped ? CardBack : CardFront;
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${rotationDegrees.get()}deg` }],
  }));

  return (
    <View className="grow">
      <View
        className={`mx-7 ${STACKED_CARD_CLASS_NAME} ${remainingCount > 1 ? '' : 'opacity-0'}`}
      />
      <View
        className={`mx-3.5 ${STACKED_CARD_CLASS_NAME} ${remainingCount > 0 ? '' : 'opacity-0'}`}
      />
      <Animated.View style={[{ flexGrow: 1 }, flipStyle]}>
        <ContentCard className="grow" style={SHADOWS.raised}>
          <View className="flex-row items-center gap-2.5 pl-5 pr-2 pt-2">
            {item.dialect !== 'neutral' && <DialectBadge dialect={item.dialect} />}
            <ThemedText variant="detail" color="foregroundMuted" className="flex-1">
              {t('training.cardPosition', { category, number: cardIndex + 1, total: cardCount })}
            </ThemedText>
            <StarButton item={item} />
          </View>
          <Face item={item} onFlip={onFlip} />
        </ContentCard>
      </Animated.View>
    </View>
  );
}
