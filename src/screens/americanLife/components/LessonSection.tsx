import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import type { LifeSection } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { ReadAloudButton } from './ReadAloudButton';

export function LessonSection({ section }: { section: LifeSection }): ReactElement {
  const { base } = useLanguages();
  const title = getLocalized(section, 'title', base);
  return (
    <View className="gap-2 border-t border-outline pt-4">
      <View className="flex-row items-center gap-3">
        <ThemedText variant="heading" role="heading" className="flex-1">
          {title}
        </ThemedText>
        <ReadAloudButton file={section.audioEs} title={title} />
      </View>
      <ThemedText>{getLocalized(section, 'body', base)}</ThemedText>
    </View>
  );
}
