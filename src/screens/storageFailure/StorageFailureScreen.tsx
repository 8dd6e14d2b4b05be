import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { ResetDialog } from '../../components/ResetDialog';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useSnackbar } from '../../components/Snackbar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import type { StorageFailure } from '../../store/progress';

const FAILURE_ICONS = { corrupt: CloudRain, newerVersion: Download };

export function StorageFailureScreen({ failure }: { failure: StorageFailure }): ReactElement {
  const { t } = useTranslation();
  const { progress, services } = useRuntime();
  const showSnackbar = useSnackbar();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const message = t(`storage.${failure}Message`);

  useAnnouncement(message);
  // A field on the covered screen may still have the focus.
  useEffect(() => Keyboard.dismiss(), []);
  // Back would otherwise close the covered screen, and with it an unsaved note or a paused drive.
  useEffect(() => services.redirectBackToExit(), [services]);

  function retryStorage(): void {
    progress.retryStorage();
    if (progress.state.getState().failure !== null) {
      showSnackbar({ text: t('storage.retryFailed') });
    }
  }

  return (
    <View className="absolute inset-0">
      <ScreenLayout
        footer={
          <ScreenFooter>
            <ActionButton label={t('storage.retry')} onPress={retryStorage} />
            <ActionButton
              variant="secondary"
              label={t('storage.reset')}
              onPress={() => setIsResetOpen(true)}
            />
          </ScreenFooter>
        }
      >
        <EmptyState
          icon={FAILURE_ICONS[failure]}
          title={t(`storage.${failure}Title`)}
          message={message}
        />
      </ScreenLayout>
      {isResetOpen && <ResetDialog onClose={() => setIsResetOpen(false)} />}
    </View>
  );
}
