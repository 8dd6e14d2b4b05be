import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentCard } from '../../../components/ContentCard';
import { PlayButton } from '../../../components/PlayButton';
import { ThemedText } from '../../../components/ThemedText';
import type { AudioFile } from '../../../domain/content';
import { useClip } from '../../../hooks/useClip';
import { useLanguages } from '../../../hooks/useLanguages';

interface ListeningPromptProps {
  file: AudioFile;
  /** What `file` says. Hidden, also from screen readers, until it is answered or the clip fails. */
  text: string;
  isAnswered: boolean;
}

export function ListeningPrompt({ file, text, isAnswered }: ListeningPromptProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const { status } = useClip(file);
  const isTextShown = isAnswered || status === 'failed';
  const clipName = isTextShown ? text : t('listening.clipName');

  return (
    <ContentCard className="mt-2 items-center gap-4 p-5">
      <ThemedText
        variant="title"
        role="heading"
        language={isTextShown ? target : base}
        className="text-center"
      >
        {isTextShown ? text : t('listening.prompt')}
      </ThemedText>
      <View className="flex-row items-center gap-3">
        <PlayButton variant="large" file={file} text={clipName} />
        <PlayButton variant="round" isSlow file={file} text={clipName} />
      </View>
    </ContentCard>
  );
}
