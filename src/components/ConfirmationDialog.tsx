import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { ButtonRow } from './ButtonRow';
import { ThemedText } from './ThemedText';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  showsDuringFailure?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled,
  showsDuringFailure,
  onConfirm,
  onCancel,
  children,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      onDismiss={onCancel}
      showsDuringFailure={showsDuringFailure}
      footer={
        <ButtonRow>
          <ActionButton
            isInRow
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <ActionButton
            isInRow
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <ThemedText color="foregroundMuted">{message}</ThemedText>
      {children}
    </BottomSheet>
  );
}
