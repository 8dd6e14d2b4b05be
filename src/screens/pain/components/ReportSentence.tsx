import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Utterance } from '../../../domain/content';
import { SpokenLine } from './SpokenLine';

export function ReportSentence({ sentence }: { sentence: Utterance }): ReactElement {
  return (
    <View className="py-2">
      <SpokenLine
        utterance={sentence}
        language="en"
        variant="title"
        color="foreground"
        playingColor="primary"
      />
      <SpokenLine
        utterance={sentence}
        language="es"
        variant="heading"
        color="foregroundMuted"
        playingColor="primary"
      />
    </View>
  );
}
