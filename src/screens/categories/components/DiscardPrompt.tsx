import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { ThemedText } from '../../../components/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface DiscardPromptProps {
  onKeepEditing(): void;
  onDiscard(): void;
}

/** Replaces the editor's buttons, so that the draft stays in view during the question. */
export function DiscardPrompt({ onKeepEditing, onDiscard }: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  const question = t('browse.note.discardQuestion');
  useAnnouncement(question);

  return (
    <>
      <ThemedText variant="label">{question}</ThemedText>
      <ButtonRow>
        <ActionButton
          isInRow
          variant="secondary"
          label={t('browse.note.keep')}
          onPress={onKeepEditing}
        />
        <ActionButton
          isInRow
          variant="danger"
          label={t('browse.note.discard')}
          onPress={onDiscard}
        />
      </ButtonRow>
    </>
  );
}
