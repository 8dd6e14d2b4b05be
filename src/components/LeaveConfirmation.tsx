import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from './ConfirmationDialog';

interface LeaveConfirmationProps {
  /** Called when the question opens, so that a game can pause. */
  onOpen?(): void;
}

/** While mounted, asks before the close button, Android's Back or the iOS swipe leaves the screen. */
export function LeaveConfirmation({ onOpen }: LeaveConfirmationProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data }) => {
    setBlockedAction(data.action);
    onOpen?.();
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmationDialog
      isDestructive
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.leave.confirm')}
      cancelLabel={t('common.leave.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
