import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { MenuItem } from '../../../components/MenuItem';
import { ThemedText } from '../../../components/ThemedText';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';

/** Written in both languages, so that a user who switched by mistake can switch back. */
export function DirectionItem(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime().progress;
  const { base, target } = useLanguages();
  const [isConfirming, setIsConfirming] = useState(false);

  function switchDirection(): void {
    setIsConfirming(false);
    actions.updateSettings({ direction: base === 'en' ? 'es_to_en' : 'en_to_es' });
  }

  return (
    <>
      <MenuItem
        title={t('settings.direction.title')}
        subtitle={t('settings.direction.current')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('settings.direction.confirmTitle')}
          message={t('settings.direction.confirmMessage')}
          confirmLabel={t('settings.direction.confirm')}
          onConfirm={switchDirection}
          onCancel={() => setIsConfirming(false)}
        >
          <ThemedText color="foregroundMuted" language={target}>
            {t('settings.direction.confirmTranslation')}
          </ThemedText>
        </ConfirmationDialog>
      )}
    </>
  );
}
