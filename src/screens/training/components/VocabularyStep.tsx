import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { Item } from '../../../domain/content';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguages } from '../../../hooks/useLanguages';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useFlashcards } from '../useFlashcards';
import { Flashcard } from './Flashcard';
import { TrainingHeader } from './TrainingHeader';

interface VocabularyStepProps {
  cards: readonly Item[];
  onFinish(): void;
}

export function VocabularyStep({ cards, onFinish }: VocabularyStepProps): ReactElement {
  const { t } = useTranslation();
  const { base } = useLanguages();
  const { item, cardIndex, isFlipped, isCardSeen, rotationDegrees, flipCard, showNextCard } =
    useFlashcards(cards, onFinish);
  const scrollRef = useScrollReset(cardIndex);
  const seenCount = isCardSeen ? cardIndex + 1 : cardIndex;
  useAnnouncement(isFlipped ? null : item[base]);

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      contentClassName="pb-8 pt-4"
      header={<TrainingHeader step="vocabulary" fraction={seenCount / cards.length} />}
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
        rotationDegrees={rotationDegrees}
        onFlip={flipCard}
      />
    </ScreenLayout>
  );
}
