import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { MAX_NOTE_LENGTH } from '../../../domain/notes';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export function NoteCounter({ length }: { length: number }): ReactElement {
  const { t } = useTranslation();
  const excessCount = length - MAX_NOTE_LENGTH;
  const error = excessCount > 0 ? t('browse.note.tooLong', { count: excessCount }) : null;
  useAnnouncement(error);

  return (
    <View className="flex-row flex-wrap justify-end gap-x-3">
      {error !== null && (
        <ThemedText variant="caption" color="error" className="shrink grow">
          {error}
        </ThemedText>
      )}
      <View
        accessible
        role="img"
        aria-label={t('browse.note.counter', { length, max: MAX_NOTE_LENGTH })}
      >
        <ThemedText variant="caption" color={error === null ? 'foregroundMuted' : 'error'}>
          {length} / {MAX_NOTE_LENGTH}
        </ThemedText>
      </View>
    </View>
  );
}
