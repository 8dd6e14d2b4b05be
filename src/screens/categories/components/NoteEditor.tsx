import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { ButtonRow } from '../../../components/ButtonRow';
import { TextField } from '../../../components/TextField';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import { MAX_NOTE_LENGTH } from '../../../domain/notes';
import { useLanguages } from '../../../hooks/useLanguages';
import { useNoteDraft } from '../useNoteDraft';
import { DiscardPrompt } from './DiscardPrompt';
import { NoteCounter } from './NoteCounter';

interface NoteEditorProps {
  item: Item;
  onClose(): void;
}

export function NoteEditor({ item, onClose }: NoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const draft = useNoteDraft(item, onClose);

  const footer = draft.isConfirmingDiscard ? (
    <DiscardPrompt onKeepEditing={draft.resumeEditing} onDiscard={onClose} />
  ) : (
    <>
      <NoteCounter length={draft.length} />
      <ButtonRow>
        <ActionButton
          isInRow
          variant="secondary"
          label={t('common.cancel')}
          onPress={draft.requestClose}
        />
        <ActionButton
          isInRow
          variant={draft.isDeletion ? 'danger' : 'primary'}
          label={t(draft.isDeletion ? 'browse.note.delete' : 'browse.note.save')}
          disabled={draft.length > MAX_NOTE_LENGTH}
          onPress={draft.saveDraft}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet title={t('browse.note.label')} onDismiss={draft.requestClose} footer={footer}>
      <ThemedText variant="detail" color="foregroundMuted" numberOfLines={2} className="-mt-2">
        {item[target]} · {item[base]}
      </ThemedText>
      <TextField
        autoFocus
        multiline
        textAlignVertical="top"
        label={t('browse.note.label')}
        placeholder={t('browse.note.placeholder')}
        value={draft.text}
        onChangeText={draft.changeText}
        className="h-28"
      />
    </BottomSheet>
  );
}
