import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isResetConfirmed } from '../domain/resetConfirmation';
import { useRuntime } from '../hooks/useRuntime';
import { ConfirmationDialog } from './ConfirmationDialog';
import { TextField } from './TextField';
import { ThemedText } from './ThemedText';

export function ResetDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { progress } = useRuntime();
  const [input, setInput] = useState('');
  const fieldLabel = t('storage.resetFieldLabel', { word: t('storage.resetWord') });

  return (
    <ConfirmationDialog
      isDestructive
      showsDuringFailure
      title={t('storage.resetTitle')}
      message={t('storage.resetMessage')}
      confirmLabel={t('storage.resetConfirm')}
      isConfirmDisabled={!isResetConfirmed(input)}
      onConfirm={() => {
        onClose();
        progress.resetAll();
      }}
      onCancel={onClose}
    >
      <ThemedText variant="detailStrong">{fieldLabel}</ThemedText>
      <TextField
        label={fieldLabel}
        value={input}
        onChangeText={setInput}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmationDialog>
  );
}
