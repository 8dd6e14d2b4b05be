import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import { SpokenLine } from './SpokenLine';

export function UrgentWarning(): ReactElement {
  const { warning } = useRuntime().catalog.pain;
  const { base, target } = useLanguages();
  useAnnouncement(warning[base]);
  return (
    <View className="rounded-card border-2 border-error bg-error-container px-4 py-2">
      <SpokenLine utterance={warning} language={base} variant="heading" color="error" />
      <SpokenLine utterance={warning} language={target} variant="label" color="foreground" />
    </View>
  );
}
