import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { ChatBubble } from '../../../components/ChatBubble';
import { EntranceView } from '../../../components/EntranceView';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { getElement } from '../../../domain/arrays';
import type { Dialogue } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import { TrainingHeader } from './TrainingHeader';

interface DialogueStepProps {
  dialogue: Dialogue;
  onFinish(): void;
}

export function DialogueStep({ dialogue, onFinish }: DialogueStepProps): ReactElement {
  const { t } = useTranslation();
  const { clipPlayer } = useRuntime();
  const { base, target } = useLanguages();
  const scrollRef = useRef<ScrollView>(null);
  const [visibleCount, setVisibleCount] = useState(1);
  const { lines } = dialogue;
  const isLastLine = visibleCount === lines.length;
  const firstSpeaker = getElement(lines, 0).speaker;
  const latestFile = getLocalized(getElement(lines, visibleCount - 1), 'audio', target);

  useEffect(() => clipPlayer.playClip(latestFile), [clipPlayer, latestFile]);

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      contentClassName="gap-3 pt-5"
      header={<TrainingHeader step="dialogue" fraction={visibleCount / lines.length} />}
      footer={
        <ScreenFooter>
          <ActionButton
            label={t(isLastLine ? 'training.startQuiz' : 'training.nextLine')}
            onPress={isLastLine ? onFinish : () => setVisibleCount(visibleCount + 1)}
          />
        </ScreenFooter>
      }
    >
      <ScreenTitle
        title={getLocalized(dialogue, 'title', base)}
        subtitle={getLocalized(dialogue, 'setting', base)}
        className="pb-2"
      />
      {lines.slice(0, visibleCount).map((line) => (
        <EntranceView key={line.audioEn}>
          <ChatBubble
            utterance={line}
            speaker={line.speaker}
            side={line.speaker === firstSpeaker ? 'left' : 'right'}
          />
        </EntranceView>
      ))}
    </ScreenLayout>
  );
}
