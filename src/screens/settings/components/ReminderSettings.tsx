import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MenuGroup } from '../../../components/MenuGroup';
import { ThemedText } from '../../../components/ThemedText';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { ReminderErrorNote } from './ReminderErrorNote';
import { SwitchItem } from './SwitchItem';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { progress, reminderScheduler, services } = useRuntime();
  const { base } = useLanguages();
  const reminderTime = useSetting('reminderTime');
  const error = useStore(reminderScheduler.state, (state) => state.error);

  function setReminderTime(time: string | null): void {
    progress.actions.updateSettings({ reminderTime: time });
  }

  return (
    <View>
      <MenuGroup title={t('settings.groups.routine')}>
        <SwitchItem
          title={t('settings.reminder.title')}
          subtitle={t('settings.reminder.subtitle')}
          isOn={reminderTime !== null}
          onChange={(isOn) => (isOn ? reminderScheduler.enable() : setReminderTime(null))}
        />
        {reminderTime !== null && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2 py-2">
            <ThemedText variant="label" className="shrink">
              {t('settings.reminder.time')}
            </ThemedText>
            <services.TimePicker
              time={reminderTime}
              label={t('settings.reminder.time')}
              language={base}
              onChange={setReminderTime}
            />
          </View>
        )}
      </MenuGroup>
      {error !== null && <ReminderErrorNote error={error} />}
    </View>
  );
}
