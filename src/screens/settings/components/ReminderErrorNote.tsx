import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { useSnackbar } from '../../../components/Snackbar';
import { ThemedText } from '../../../components/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ReminderError } from '../../../reminders/reminderScheduler';

export function ReminderErrorNote({ error }: { error: ReminderError }): ReactElement {
  const { t } = useTranslation();
  const { reminderScheduler, services } = useRuntime();
  const showSnackbar = useSnackbar();
  const message = t(`settings.reminder.${error}`);
  useAnnouncement(message);

  function openSystemSettings(): void {
    services.reminders
      .openSystemSettings()
      .catch(() => showSnackbar({ text: t('settings.reminder.openFailed') }));
  }

  return (
    <View className="mt-1 gap-3 rounded-card bg-reward-container p-4">
      <ThemedText variant="detail">{message}</ThemedText>
      {error === 'permissionDenied' ? (
        <ActionButton
          variant="inverse"
          label={t('settings.reminder.openSystemSettings')}
          onPress={openSystemSettings}
        />
      ) : (
        <ActionButton
          variant="inverse"
          label={t('settings.reminder.retry')}
          onPress={reminderScheduler.retry}
        />
      )}
    </View>
  );
}
