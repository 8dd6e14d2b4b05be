import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { DeferredContent } from '../../../components/DeferredContent';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { getElement } from '../../../domain/arrays';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { Flashcard } from './Flashcard';
import { TrainingHeader } from './TrainingHeader';

interface VocabularyStepProps {
  cards: readonly Item[];
  onFinish(): void;
}

export function VocabularyStep({ cards, onFinish }: VocabularyStepProps): ReactElement {
  const { t } = useTranslation();
  const { progress, clipPlayer } = useRuntime();
  const { base, target } = useLanguages();
  const [cardIndex, setCardIndex] = useState(0);
  const [isFlipped, setIsFlipped] = useState(false);
  const [seenCount, setSeenCount] = useState(0);
  const scrollRef = useScrollReset(cardIndex);
  const item = getElement(cards, cardIndex);
  const isCardSeen = seenCount > cardIndex;
  useAnnouncement(isFlipped ? null : item[base]);

  function flipCard(): void {
    setIsFlipped(!isFlipped);
    if (!isFlipped) {
      clipPlayer.playClip(getLocalized(item, 'audio', target));
    }
    if (!isCardSeen) {
      setSeenCount(cardIndex + 1);
      progress.actions.markItemSeen(item);
    }
  }

  function showNextCard(): void {
    if (cardIndex + 1 === cards.length) {
      onFinish();
      return;
    }
    clipPlayer.stopClip();
    setCardIndex(cardIndex + 1);
    setIsFlipped(false);
  }

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      contentClassName="pb-8 pt-4"
      header={
        <DeferredContent>
          <TrainingHeader step="vocabulary" fraction={seenCount / cards.length} />
        </DeferredContent>
      }
      footer={
        <ScreenFooter>
          <ActionButton
            label={t(isCardSeen ? 'training.next' : 'training.flip')}
            onPress={isCardSeen ? showNextCard : flipCard}
          />
        </ScreenFooter>
      }
    >
      <Flashcard
        item={item}
        cardIndex={cardIndex}
        cardCount={cards.length}
        isFlipped={isFlipped}
        onFlip={flipCard}
      />
    </ScreenLayout>
  );
}
