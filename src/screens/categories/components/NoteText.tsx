import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';

export function NoteText({ note }: { note: string }): ReactElement {
  return (
    <View className="rounded-tag bg-muted-background px-3 py-2">
      <ThemedText variant="detail">{note}</ThemedText>
    </View>
  );
}
